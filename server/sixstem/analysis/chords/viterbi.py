"""The best sequence of chords for a matrix of (span, state) scores."""

from collections.abc import Sequence
from itertools import pairwise

import numpy as np

from sixstem.analysis.chords.boundaries import Span
from sixstem.analysis.chords.vocabulary import CHORDS, ChordSegment
from sixstem.analysis.signals import FloatArray, IndexArray

# The states are the indices of CHORDS, followed by this one.
NO_CHORD_STATE = len(CHORDS)


def decode_segments(scores: FloatArray, spans: Sequence[Span]) -> list[ChordSegment]:
    states = decode_states(scores, spans)
    change_indices = [0, *(np.flatnonzero(np.diff(states)) + 1), len(states)]
    return [
        ChordSegment(spans[start].start_ms, spans[stop - 1].end_ms, CHORDS[states[start]])
        for start, stop in pairwise(change_indices)
        if states[start] != NO_CHORD_STATE
    ]


def decode_states(scores: FloatArray, spans: Sequence[Span]) -> IndexArray:
    """Return the states that maximize the (span, state) scores minus the change costs."""
    totals = np.zeros(scores.shape[1])
    best_previous_states = np.zeros(len(spans), dtype=np.intp)
    is_change = np.zeros(scores.shape, dtype=bool)
    for index, span in enumerate(spans):
        best_previous_states[index] = totals.argmax()
        change_total = totals.max() - span.change_cost
        is_change[index] = change_total > totals
        totals = np.maximum(totals, change_total) + scores[index]

    states = np.zeros(len(spans), dtype=np.intp)
    state = totals.argmax()
    for index in reversed(range(len(spans))):
        states[index] = state
        if is_change[index, state]:
            state = best_previous_states[index]
    return states
