"""Viterbi decoding of frame scores into chord segments."""

from itertools import pairwise

import numpy as np

from sixstem.analysis.chords.features import FRAME_RATE
from sixstem.analysis.chords.vocabulary import CHORDS, ChordSegment
from sixstem.analysis.signals import FloatArray, IndexArray


def decode_chords(scores: FloatArray, duration_seconds: float) -> list[ChordSegment]:
    boundary_times = np.maximum((np.arange(len(scores) + 1) - 0.5) / FRAME_RATE, 0)
    boundary_times[-1] = duration_seconds
    states = _decode_states(scores, np.full(len(scores), 7.5))
    change_frames = [0, *(np.flatnonzero(np.diff(states)) + 1), len(states)]
    return [
        ChordSegment(boundary_times[start], boundary_times[stop], CHORDS[states[start]])
        for start, stop in pairwise(change_frames)
        if states[start] < len(CHORDS)
    ]


def _decode_states(scores: FloatArray, change_costs: FloatArray) -> IndexArray:
    """Return the best state of each frame, if a change before frame i costs change_costs[i]."""
    totals = np.zeros(scores.shape[1])
    best_previous_states = np.zeros(len(scores), dtype=np.intp)
    is_change = np.zeros(scores.shape, dtype=bool)
    for frame, frame_scores in enumerate(scores):
        best_previous_states[frame] = totals.argmax()
        change_total = totals.max() - change_costs[frame]
        is_change[frame] = change_total > totals
        totals = np.maximum(totals, change_total) + frame_scores

    states = np.zeros(len(scores), dtype=np.intp)
    state = totals.argmax()
    for frame in reversed(range(len(scores))):
        states[frame] = state
        if is_change[frame, state]:
            state = best_previous_states[frame]
    return states
