import numpy as np
import pytest

from sixstem.analysis.rhythm.grid import fit_grid

PERIOD_SECONDS = 60 / 120.5
BEAT_TIMES = 3.25 + PERIOD_SECONDS * np.arange(480)


def calculate_max_error(grid):
    grid_times = grid.offset_seconds + grid.period_seconds * np.arange(len(BEAT_TIMES))
    return np.abs(grid_times - BEAT_TIMES).max()


def test_frame_quantization_causes_no_drift():
    grid = fit_grid(np.round(BEAT_TIMES * 50) / 50)

    assert calculate_max_error(grid) < 0.001


def test_missing_and_spurious_beats_cause_no_drift():
    spurious_times = BEAT_TIMES[300:340] + PERIOD_SECONDS / 2

    grid = fit_grid(np.sort([*BEAT_TIMES[:100], *BEAT_TIMES[137:], *spurious_times]))

    assert calculate_max_error(grid) < 0.001


def test_final_ritardando_does_not_move_grid():
    slow_times = BEAT_TIMES[-1] + np.cumsum(np.linspace(0.52, 0.8, 16))

    grid = fit_grid(np.append(BEAT_TIMES, slow_times))

    assert calculate_max_error(grid) < 0.002


def test_negative_offset_within_tolerance_becomes_zero():
    grid = fit_grid(np.maximum(0.5 * np.arange(100) - 0.005, 0))

    assert grid.offset_seconds == 0


def test_negative_offset_beyond_tolerance_moves_to_next_beat():
    grid = fit_grid(np.maximum(0.5 * np.arange(100) - 0.1, 0))

    assert grid.offset_seconds == pytest.approx(0.4, abs=0.002)
