import base64

import numpy as np
import pytest

from sixstem.analysis.waveforms import calculate_waveforms
from sixstem.stems import StemKind

INTERVAL_SAMPLES = 882


def decode_peaks(text):
    return list(base64.b64decode(text))


def test_waveforms_share_one_linear_scale(write_stems):
    ones = np.ones(INTERVAL_SAMPLES)

    waveforms = calculate_waveforms(
        write_stems({StemKind.VOCALS: 0.1 * ones, StemKind.BASS: 0.4 * ones})
    )

    assert decode_peaks(waveforms.mix) == [255]
    assert decode_peaks(waveforms.stems[StemKind.BASS]) == [204]
    assert decode_peaks(waveforms.stems[StemKind.VOCALS]) == [51]
    assert decode_peaks(waveforms.stems[StemKind.PIANO]) == [0]


def test_full_scale_stems_do_not_overflow(write_stems):
    samples = -np.ones(INTERVAL_SAMPLES)

    waveforms = calculate_waveforms(write_stems({StemKind.DRUMS: samples, StemKind.BASS: samples}))

    assert decode_peaks(waveforms.mix) == [255]
    assert decode_peaks(waveforms.stems[StemKind.DRUMS]) == [128]


@pytest.mark.parametrize("sample_rate", [44_100, 48_000])
def test_impulse_appears_in_its_interval(write_stems, sample_rate):
    samples = np.zeros(3 * sample_rate)
    samples[round(2.51 * sample_rate)] = -0.5

    waveforms = calculate_waveforms(write_stems({StemKind.DRUMS: samples}, sample_rate))

    expected_index = int(2.51 * waveforms.peaks_per_second)
    assert np.flatnonzero(decode_peaks(waveforms.mix)).tolist() == [expected_index]


@pytest.mark.parametrize(("sample_count", "peak_count"), [(0, 0), (1, 1), (44_101, 51)])
def test_silence_has_one_zero_per_started_interval(write_stems, sample_count, peak_count):
    waveforms = calculate_waveforms(write_stems({StemKind.DRUMS: np.zeros(sample_count)}))

    assert decode_peaks(waveforms.mix) == [0] * peak_count
