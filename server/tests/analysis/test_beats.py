"""Beat decoding from constructed network output."""

import numpy as np
import pytest

from sixstem.analysis.rhythm.beats import decode_rhythm
from sixstem.analysis.schemas import Analysis

# 120 bpm at 50 frames per second.
BEAT_FRAMES = 10 + 25 * np.arange(64)


def create_probabilities(beat_frames, downbeat_frames=(), peak_probability=1):
    probabilities = np.zeros((max(beat_frames) + 10, 2))
    probabilities[beat_frames, 0] = peak_probability
    probabilities[list(downbeat_frames), 1] = peak_probability
    return probabilities


def get_intervals(times_ms):
    return np.diff(times_ms).tolist()


def test_missing_beats_are_inserted():
    rhythm = decode_rhythm(create_probabilities(np.delete(BEAT_FRAMES, [20, 21, 22, 40])))

    assert get_intervals(rhythm.beat_times_ms) == [500] * 63


def test_spurious_peak_is_removed():
    rhythm = decode_rhythm(create_probabilities([*BEAT_FRAMES, BEAT_FRAMES[30] + 12]))

    assert get_intervals(rhythm.beat_times_ms) == [500] * 63


def test_half_time_passage_keeps_tempo():
    rhythm = decode_rhythm(create_probabilities([*BEAT_FRAMES[:31], *BEAT_FRAMES[31::2]]))

    assert get_intervals(rhythm.beat_times_ms) == [500] * 63


def test_long_pause_has_no_beats():
    rhythm = decode_rhythm(create_probabilities([*BEAT_FRAMES, *(BEAT_FRAMES + 3000)]))

    assert get_intervals(rhythm.beat_times_ms) == [500] * 63 + [28_500] + [500] * 63


def test_peak_between_two_frames_is_interpolated():
    frame_aligned_rhythm = decode_rhythm(create_probabilities(BEAT_FRAMES))

    rhythm = decode_rhythm(create_probabilities([*BEAT_FRAMES, *(BEAT_FRAMES + 1)]))

    assert rhythm.beat_offset_ms == frame_aligned_rhythm.beat_offset_ms + 10


def test_weak_irregular_peaks_have_no_tempo():
    syllable_frames = np.cumsum(np.random.default_rng(0).integers(9, 45, size=100))

    assert decode_rhythm(create_probabilities(syllable_frames, peak_probability=0.7)) == Analysis()


def test_weak_regular_peaks_have_tempo():
    rhythm = decode_rhythm(create_probabilities(BEAT_FRAMES, peak_probability=0.7))

    assert rhythm.bpm == pytest.approx(120)


@pytest.mark.parametrize("peak_frames", [[10], [10, 35], [10, 400, 790, 1180, 1570]])
def test_isolated_peaks_have_no_tempo(peak_frames):
    assert decode_rhythm(create_probabilities(peak_frames)) == Analysis()


def test_missing_downbeat_is_inserted():
    downbeat_frames = np.delete(BEAT_FRAMES[::4], 7)

    rhythm = decode_rhythm(create_probabilities(BEAT_FRAMES, downbeat_frames))

    assert rhythm.downbeat_times_ms == rhythm.beat_times_ms[::4]


def test_downbeats_follow_meter_change():
    downbeat_frames = [*BEAT_FRAMES[:32:4], *BEAT_FRAMES[32::3]]

    rhythm = decode_rhythm(create_probabilities(BEAT_FRAMES, downbeat_frames))

    assert get_intervals(rhythm.downbeat_times_ms) == [2000] * 8 + [1500] * 10
