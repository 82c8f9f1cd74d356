"""Beats and downbeats from the frame probabilities of the network."""

import numpy as np
from scipy.ndimage import maximum_filter1d

from sixstem.analysis.rhythm.grid import fit_grid
from sixstem.analysis.rhythm.network import FRAME_RATE
from sixstem.analysis.rhythm.pulses import decode_pulses
from sixstem.analysis.schemas import Analysis
from sixstem.analysis.signals import FloatArray, IndexArray

_BEAT_INTERVALS = np.arange(11, 76)
_BEATS_PER_BAR = np.arange(2, 8)


def decode_rhythm(probabilities: FloatArray) -> Analysis:
    """Return the rhythm fields for the (frame, 2) beat and downbeat probabilities."""
    beat_probabilities, downbeat_probabilities = probabilities.T
    beat_frames = _decode_beat_frames(beat_probabilities)
    if len(beat_frames) == 0:
        return Analysis()
    beat_times = beat_frames / FRAME_RATE
    grid = fit_grid(beat_times)
    beat_times_ms = [round(time * 1000) for time in beat_times]
    downbeat_indices = _decode_downbeat_indices(downbeat_probabilities, beat_frames)
    return Analysis(
        bpm=60 / grid.period_seconds,
        beat_offset_ms=round(grid.offset_seconds * 1000),
        beat_times_ms=beat_times_ms,
        downbeat_times_ms=[beat_times_ms[index] for index in downbeat_indices],
    )


def _decode_beat_frames(probabilities: FloatArray) -> IndexArray:
    log_ratios = np.log(_BEAT_INTERVALS[:, np.newaxis] / _BEAT_INTERVALS, dtype=np.float32)
    return decode_pulses(probabilities - 0.15, _BEAT_INTERVALS, 40 * log_ratios**2, run_cost=4)


def _decode_downbeat_indices(probabilities: FloatArray, beat_frames: IndexArray) -> IndexArray:
    rewards = maximum_filter1d(probabilities, 7)[beat_frames] - 0.25
    return decode_pulses(rewards, _BEATS_PER_BAR, 1 - np.eye(len(_BEATS_PER_BAR)), run_cost=1.4)
