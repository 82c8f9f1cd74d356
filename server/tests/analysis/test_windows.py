import numpy as np
import pytest

from sixstem.analysis.windows import WindowRunner, split_range


def get_frame_indices(window):
    return np.array(window, dtype=np.float32)[:, np.newaxis]


def test_split_range_returns_equal_overlapping_windows():
    assert split_range(220, 100, 10) == [range(80), range(70, 150), range(140, 220)]


@pytest.mark.parametrize("frame_count", [1, 10, 100, 101, 997])
def test_map_windows_reconstructs_every_frame(frame_count):
    windows = split_range(frame_count, 100, 10)

    output = WindowRunner(thread_count=2).map_windows(get_frame_indices, windows)

    assert output[:, 0] == pytest.approx(np.arange(frame_count))


def test_map_windows_reports_progress_per_window():
    fractions = []

    WindowRunner(on_progress=fractions.append).map_windows(get_frame_indices, split_range(40, 10))

    assert fractions == [0.25, 0.5, 0.75, 1]
