import numpy as np
import pytest
from numpy.testing import assert_array_equal

from sixstem.separation.segments import MIN_OVERLAP_RATIO, calculate_start_frames, join_segments

SEGMENT_FRAME_COUNT = 1000
MIN_OVERLAP_FRAME_COUNT = round(MIN_OVERLAP_RATIO * SEGMENT_FRAME_COUNT)
TWO_SEGMENT_FRAME_COUNT = 2 * SEGMENT_FRAME_COUNT - MIN_OVERLAP_FRAME_COUNT


@pytest.mark.parametrize(
    ("song_frame_count", "expected_count"),
    [(1, 1), (1000, 1), (1001, 2), (TWO_SEGMENT_FRAME_COUNT, 2), (TWO_SEGMENT_FRAME_COUNT + 1, 3)],
)
def test_calculate_start_frames_uses_fewest_segments(song_frame_count, expected_count):
    assert len(calculate_start_frames(song_frame_count, SEGMENT_FRAME_COUNT)) == expected_count


def test_calculate_start_frames_spaces_segments_evenly():
    assert calculate_start_frames(3400, SEGMENT_FRAME_COUNT) == [0, 800, 1600, 2400]


@pytest.mark.parametrize("song_frame_count", [1, 1000, 1001, TWO_SEGMENT_FRAME_COUNT + 1, 54_321])
def test_join_segments_restores_the_song(song_frame_count):
    song = np.arange(song_frame_count, dtype=np.float32)
    start_frames = calculate_start_frames(song_frame_count, SEGMENT_FRAME_COUNT)
    segments = [song[start : start + SEGMENT_FRAME_COUNT].copy() for start in start_frames]

    assert_array_equal(np.concatenate([*join_segments(segments, start_frames)]), song)


def test_join_segments_crossfades_the_overlap():
    segments = [np.zeros(7, np.float32), np.ones(7, np.float32)]

    joined = np.concatenate([*join_segments(segments, [0, 2])])

    assert_array_equal(joined, [0, 0, 0, 0.25, 0.5, 0.75, 1, 1, 1])
