"""Viterbi decoding of the class probabilities into chord segments."""

from collections.abc import Sequence
from itertools import pairwise

import numpy as np

from sixstem.analysis.chords.boundaries import Span
from sixstem.analysis.chords.key import estimate_key
from sixstem.analysis.chords.network import CHORD_CLASSES, FRAME_RATE, NO_CHORD_CLASSES
from sixstem.analysis.chords.vocabulary import CHORDS, Chord, ChordSegment
from sixstem.analysis.signals import FloatArray, IndexArray
from sixstem.analysis.windows import split_range

# The states are the indices of CHORDS, followed by this one.
_NO_CHORD_STATE = len(CHORDS)

# Limits the evidence of a single frame, so that a passing note cannot outvote a bar.
_PROBABILITY_FLOOR = 0.01

# Priors, as log probabilities per frame. The networks were trained with rare classes weighted up.
_COMPLEX_CHORD_COST = 0.5
_NO_CHORD_COST = 2
# Decides where the audio is ambiguous, as for a power chord. A clearly played third outweighs it.
_CHROMATIC_CHORD_COST = 1.5
# The key of the prior is estimated per section, since a song can modulate.
_MAX_SECTION_MS = 60_000


def decode_chords(probabilities: FloatArray, spans: Sequence[Span]) -> list[ChordSegment]:
    """Assign a chord or none to each of spans, from the (frame, class) probabilities."""
    start_times_ms = np.array([span.start_ms for span in spans])
    start_frames = np.ceil(start_times_ms / 1000 * FRAME_RATE).astype(np.intp)
    frame_counts = np.diff(start_frames, append=len(probabilities)).astype(np.float32)
    class_scores = np.add.reduceat(np.log(probabilities + _PROBABILITY_FLOOR), start_frames)
    scores = class_scores @ np.vstack([CHORD_CLASSES, NO_CHORD_CLASSES]).T

    scores[:, _NO_CHORD_STATE] -= _NO_CHORD_COST * frame_counts
    chord_scores = scores[:, :_NO_CHORD_STATE]
    complexity_costs = [_COMPLEX_CHORD_COST * _is_complex(chord) for chord in CHORDS]
    chord_scores -= np.outer(frame_counts, complexity_costs)
    for section_ms in split_range(spans[-1].end_ms, _MAX_SECTION_MS):
        section = slice(*np.searchsorted(start_times_ms, [section_ms.start, section_ms.stop]))
        if segments := _decode_segments(scores[section], spans[section]):
            key = estimate_key(segments)
            is_chromatic = [key.count_chromatic_notes(chord) >= 1 for chord in CHORDS]
            section_costs = _CHROMATIC_CHORD_COST * np.outer(frame_counts[section], is_chromatic)
            chord_scores[section] -= section_costs
    return _decode_segments(scores, spans)


def _is_complex(chord: Chord) -> bool:
    return chord.quality.shorthand not in ("maj", "min") or chord.bass_degree != "1"


def _decode_segments(scores: FloatArray, spans: Sequence[Span]) -> list[ChordSegment]:
    states = _decode_states(scores, spans)
    change_indices = [0, *(np.flatnonzero(np.diff(states)) + 1), len(states)]
    return [
        ChordSegment(spans[start].start_ms, spans[stop - 1].end_ms, CHORDS[states[start]])
        for start, stop in pairwise(change_indices)
        if states[start] != _NO_CHORD_STATE
    ]


def _decode_states(scores: FloatArray, spans: Sequence[Span]) -> IndexArray:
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
