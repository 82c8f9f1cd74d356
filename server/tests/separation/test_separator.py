import itertools
import tracemalloc

import numpy as np
import pytest
import soundfile
from numpy.testing import assert_allclose, assert_array_equal

from sixstem.audio.wav import PCM16_MAX_AMPLITUDE, PCM16_STEP, write_float_wav
from sixstem.result_files import get_stem_path
from sixstem.separation.separator import Separator
from sixstem.stems import StemKind
from tests.audio.signals import SAMPLE_RATE, create_noise, create_tone
from tests.separation.stem_files import (
    FAKE_STEM_GAINS,
    assert_stems_sum_to_mix,
    create_fake_network,
    read_stems,
)

FAKE_NETWORK = create_fake_network()


def raise_network_error(segment):
    raise RuntimeError("network failed")


@pytest.fixture
def separate_samples(tmp_path):
    def separate(samples, sample_rate=SAMPLE_RATE, network=FAKE_NETWORK, thread_count=2):
        mix = write_float_wav(tmp_path / "mix.wav", [samples], sample_rate)
        Separator(network, thread_count).write_stems(mix, tmp_path, lambda *_: None)
        return read_stems(tmp_path)

    return separate


@pytest.mark.parametrize("sample_rate", [44_100, 48_000])
@pytest.mark.parametrize("seconds", [1 / 44_100, 0.05, 7.8, 7.81, 15.5])
def test_stems_sum_to_mix(separate_samples, sample_rate, seconds):
    mix = create_noise(seconds, sample_rate)

    assert_stems_sum_to_mix(separate_samples(mix, sample_rate), mix)


def test_stem_files_are_16_bit_stereo_at_the_sample_rate_of_the_mix(separate_samples, tmp_path):
    separate_samples(create_noise(), 48_000)

    for kind in StemKind:
        info = soundfile.info(get_stem_path(tmp_path, kind))
        assert (info.subtype, info.channels, info.samplerate) == ("PCM_16", 2, 48_000)


@pytest.mark.parametrize(
    "mix",
    [create_tone(), create_tone(channel_gains=[0.5, -0.5]), create_tone(channel_gains=[1e-3, 0])],
    ids=["ordinary", "opposite_polarity", "quiet"],
)
def test_stems_keep_the_proportions_of_the_estimates(separate_samples, mix):
    expected = np.multiply.outer(FAKE_STEM_GAINS / FAKE_STEM_GAINS.sum(), mix)

    assert_allclose(separate_samples(mix), expected, atol=2 * PCM16_STEP)


def test_stems_of_constant_signal_sum_to_mix(separate_samples):
    mix = create_tone(8, channel_gains=[0.5, 0.5], frequency=0)

    assert_stems_sum_to_mix(separate_samples(mix), mix)


def test_one_gain_scales_all_stems_when_one_would_clip(separate_samples):
    mix = create_tone(channel_gains=[1, 1])
    stem_gains = np.array([2, -1.5, 0.5, 0, 0, 0])

    stems = separate_samples(mix, network=create_fake_network(stem_gains))

    expected = np.multiply.outer(stem_gains * PCM16_MAX_AMPLITUDE / 2, mix)
    assert_allclose(stems, expected, atol=PCM16_STEP)


def test_silence_gives_silent_stems_without_running_the_network(separate_samples):
    silence = np.zeros((2, 10 * SAMPLE_RATE), np.float32)

    stems = separate_samples(silence, network=raise_network_error)

    assert_array_equal(stems, [silence] * 6)


def test_segments_that_disagree_join_without_a_click(separate_samples):
    mix = create_tone(15.4, frequency=50)
    networks = itertools.cycle(map(create_fake_network, np.eye(6)))

    stems = separate_samples(mix, network=lambda segment: next(networks)(segment), thread_count=1)

    assert np.abs(np.diff(stems)).max() < 1.1 * np.abs(np.diff(mix)).max()


def test_stems_do_not_depend_on_thread_count(separate_samples):
    mix = create_noise(25)

    assert_array_equal(separate_samples(mix, thread_count=1), separate_samples(mix, thread_count=3))


def test_network_error_propagates(separate_samples):
    with pytest.raises(RuntimeError, match="network failed"):
        separate_samples(create_noise(), network=raise_network_error)


def test_peak_memory_is_a_fraction_of_the_size_of_the_stems(tmp_path):
    block = create_noise(10)
    mix = write_float_wav(tmp_path / "mix.wav", [block] * 15, SAMPLE_RATE)
    tracemalloc.start()

    Separator(FAKE_NETWORK, thread_count=1).write_stems(mix, tmp_path, lambda *_: None)

    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert peak_bytes < 0.5 * len(StemKind) * 15 * block.nbytes
