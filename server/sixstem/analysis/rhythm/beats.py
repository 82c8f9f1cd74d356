"""Beats and downbeats from the frame probabilities of the network."""

import math

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from sixstem.analysis.rhythm.grid import fit_grid
from sixstem.analysis.rhythm.network import FRAME_RATE, PEAK_RADIUS_FRAMES
from sixstem.analysis.rhythm.pulses import decode_pulses
from sixstem.analysis.rhythm.tempo import MAX_TEMPO_RATIO, estimate_beat_interval
from sixstem.analysis.schemas import Analysis
from sixstem.analysis.signals import FloatArray, IndexArray

# The unit of all costs is probability: a pulse of which the network is certain earns 1.
_BEAT_COST = 0.15
_BEAT_RUN_COST = 3
_TEMPO_CHANGE_COST = 60  # Per squared log ratio of consecutive intervals.
_DOWNBEAT_COST = 0.4
_METER_CHANGE_COST = 1
_BEATS_PER_BAR = np.arange(2, 8)

# The peaks of the network follow the onsets by 0 to 16 ms, depending on the instrument.
_PEAK_LATENCY_SECONDS = 0.008


def decode_rhythm(probabilities: FloatArray) -> Analysis:
    """Return the rhythm fields for the (frame, 2) beat and downbeat probabilities."""
    beat_probabilities, downbeat_probabilities = probabilities.T
    beat_frames = _decode_beat_frames(beat_probabilities)
    if len(beat_frames) == 0:
        return Analysis()
    peak_times = _interpolate_peaks(beat_probabilities, beat_frames) / FRAME_RATE
    beat_times = np.maximum(peak_times - _PEAK_LATENCY_SECONDS, 0)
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
    interval = estimate_beat_interval(probabilities)
    if interval is None:
        return np.array([], dtype=np.intp)
    intervals = np.arange(
        math.ceil(interval / MAX_TEMPO_RATIO), math.ceil(interval * MAX_TEMPO_RATIO)
    )
    change_costs = _TEMPO_CHANGE_COST * np.log(intervals[:, np.newaxis] / intervals) ** 2
    frames = decode_pulses(probabilities - _BEAT_COST, intervals, change_costs, _BEAT_RUN_COST)
    # A peak in the last frames anticipates a beat that the recording does not contain.
    return frames[frames <= len(probabilities) - PEAK_RADIUS_FRAMES]


def _decode_downbeat_indices(probabilities: FloatArray, beat_frames: IndexArray) -> IndexArray:
    rewards = _get_neighborhoods(probabilities, beat_frames).max(axis=1) - _DOWNBEAT_COST
    change_costs = _METER_CHANGE_COST * (1 - np.eye(len(_BEATS_PER_BAR)))
    return decode_pulses(rewards, _BEATS_PER_BAR, change_costs, run_cost=_METER_CHANGE_COST)


def _interpolate_peaks(probabilities: FloatArray, frames: IndexArray) -> FloatArray:
    """Move each of frames to the centroid of its peak. A frame with no peak barely moves."""
    weights = _get_neighborhoods(probabilities, frames)
    offsets = np.arange(-PEAK_RADIUS_FRAMES, PEAK_RADIUS_FRAMES + 1)
    centroids: FloatArray = frames + weights @ offsets / np.maximum(weights.sum(axis=1), 1)
    return centroids


def _get_neighborhoods(probabilities: FloatArray, frames: IndexArray) -> FloatArray:
    """Return the probabilities within PEAK_RADIUS_FRAMES of each of frames, one row per frame."""
    padded_probabilities = np.pad(probabilities, PEAK_RADIUS_FRAMES)
    return sliding_window_view(padded_probabilities, 2 * PEAK_RADIUS_FRAMES + 1)[frames]
