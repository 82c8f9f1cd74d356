"""The times at which a chord may change, and the cost of a change at each."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from sixstem.analysis.schemas import Analysis

# Costs are log probabilities summed over frames. A clear chord earns about 200 per second.
_DOWNBEAT_COST = 10
_MID_BAR_COST = 30
_BEAT_COST = 60
_OFFBEAT_COST = 100
_UNMETERED_COST = 30

_UNMETERED_STEP_MS = 50
# A gap of more median beat intervals than this is a passage with no pulse.
_MAX_GAP_RATIO = 2


@dataclass(frozen=True)
class Span:
    """The interval between two consecutive boundaries."""

    start_ms: int
    end_ms: int
    change_cost: float


def split_into_spans(rhythm: Analysis, duration_ms: int) -> list[Span]:
    """Cover [0, duration_ms) with half beats, or with short steps where there is no pulse."""
    beats = rhythm.beat_times_ms
    max_gap_ms = _MAX_GAP_RATIO * np.median(np.diff(beats)) if beats else 0
    costs: dict[int, float] = {}
    for start_ms, end_ms in pairwise([0, *beats, duration_ms]):
        if end_ms - start_ms > max_gap_ms:
            times_ms = range(start_ms, end_ms - _UNMETERED_STEP_MS, _UNMETERED_STEP_MS)
            costs |= dict.fromkeys(times_ms, _UNMETERED_COST)
        else:
            costs[(start_ms + end_ms) // 2] = _OFFBEAT_COST
    costs |= dict.fromkeys(beats, _BEAT_COST)
    costs |= dict.fromkeys(_find_mid_bar_times(rhythm), _MID_BAR_COST)
    costs |= dict.fromkeys(rhythm.downbeat_times_ms, _DOWNBEAT_COST)

    inner_times_ms = [
        time_ms
        for time_ms in sorted(costs)
        if _UNMETERED_STEP_MS <= time_ms <= duration_ms - _UNMETERED_STEP_MS
    ]
    return [
        Span(start_ms, end_ms, costs.get(start_ms, 0))
        for start_ms, end_ms in pairwise([0, *inner_times_ms, duration_ms])
    ]


def _find_mid_bar_times(rhythm: Analysis) -> list[int]:
    downbeat_indices = np.searchsorted(rhythm.beat_times_ms, rhythm.downbeat_times_ms)
    return [
        rhythm.beat_times_ms[(start + stop) // 2]
        for start, stop in pairwise(downbeat_indices)
        if (stop - start) % 2 == 0
    ]
