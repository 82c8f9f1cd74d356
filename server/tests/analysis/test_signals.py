import numpy as np
import pytest

from sixstem.analysis.signals import SAMPLE_RATE, MonoSignal


@pytest.mark.parametrize("file_sample_rate", [44_100, 48_000])
def test_read_frames_preserves_timing(write_mix, file_sample_rate):
    impulse = np.zeros(3 * file_sample_rate)
    impulse[2 * file_sample_rate] = 1
    signal = MonoSignal([write_mix(impulse, file_sample_rate)])

    samples = signal.read_frames(range(80, 100), hop_length=512)

    assert 80 * 512 + samples.argmax() == 2 * SAMPLE_RATE


def test_read_frames_pads_margins_outside_file(write_mix):
    signal = MonoSignal([write_mix(np.ones(200), SAMPLE_RATE)])

    samples = signal.read_frames(range(2), hop_length=100, margin=1)

    assert samples == pytest.approx(np.repeat([0, 1, 1, 0], 100))


def test_read_frames_averages_channels_and_sums_files(write_mix):
    path = write_mix(np.tile([0.1, 0.3], (100, 1)), SAMPLE_RATE)

    samples = MonoSignal([path, path]).read_frames(range(1), hop_length=100)

    assert samples == pytest.approx(0.4)
