"""Viterbi decoding of the class probabilities into chord segments."""

from collections.abc import Sequence
from itertools import pairwise

import numpy as np

from sixstem.analysis.chords.boundaries import Span
from sixstem.analysis.chords.key import Key, estimate_key
from sixstem.analysis.chords.network import CHORD_CLASSES, FRAME_RATE, NO_CHORD_CLASSES
from sixstem.analysis.chords.templates import score_templates
from sixstem.analysis.chords.vocabulary import CHORDS, Chord, ChordSegment
from sixstem.analysis.signals import FloatArray, IndexArray
from sixstem.analysis.windows import split_range

# The states are the indices of CHORDS, followed by this one.
_NO_CHORD_STATE = len(CHORDS)
_STATE_CLASSES = np.vstack([CHORD_CLASSES, NO_CHORD_CLASSES])
_STATE_ROOTS = np.array([*(chord.root_pitch_class for chord in CHORDS), -1])

# Limits the evidence of a single frame, so that a passing note cannot outvote a bar.
_PROBABILITY_FLOOR = 0.01

# Priors, as log probabilities per frame. The networks were trained with rare classes weighted up.
_COMPLEX_CHORD_COST = 0.5
_NO_CHORD_COST = 2
# Decides where the audio is ambiguous, as for a power chord. A clearly played third outweighs it.
_CHROMATIC_CHORD_COST = 1.5
# The key of the prior is estimated per section, since a song can modulate.
_MAX_SECTION_MS = 60_000


def decode_chords(
    probabilities: FloatArray, chroma: FloatArray, spans: Sequence[Span]
) -> list[ChordSegment]:
    """Assign a chord or none to each of spans. probabilities and chroma have one row per frame."""
    start_frames = np.ceil([span.start_ms / 1000 * FRAME_RATE for span in spans]).astype(np.intp)
    frame_counts = np.diff(start_frames, append=len(chroma)).astype(np.float32)[:, np.newaxis]
    class_scores = np.add.reduceat(np.log(probabilities + _PROBABILITY_FLOOR), start_frames)
    scores = class_scores @ _STATE_CLASSES.T
    scores -= frame_counts * _calculate_quality_costs()

    for section in _split_into_sections(spans):
        if segments := _decode_segments(scores[section], spans[section]):
            key_costs = _calculate_key_costs(estimate_key(segments))
            scores[section, :_NO_CHORD_STATE] -= frame_counts[section] * key_costs

    # The networks find the root reliably but simplify rare qualities, such as aug and sus2, to a
    # major triad. The templates therefore cannot change a root that the networks have found.
    states = _decode_states(scores, spans)[:, np.newaxis]
    scores[(states != _NO_CHORD_STATE) & (_STATE_ROOTS[states] != _STATE_ROOTS)] = -np.inf
    template_scores = score_templates(np.add.reduceat(chroma, start_frames))
    scores[:, :_NO_CHORD_STATE] += frame_counts * template_scores
    return _decode_segments(scores, spans)


def _split_into_sections(spans: Sequence[Span]) -> list[slice]:
    start_times_ms = [span.start_ms for span in spans]
    return [
        slice(*np.searchsorted(start_times_ms, [section_ms.start, section_ms.stop]))
        for section_ms in split_range(spans[-1].end_ms, _MAX_SECTION_MS)
    ]


def _calculate_quality_costs() -> FloatArray:
    chord_costs = [_COMPLEX_CHORD_COST * _is_complex(chord) for chord in CHORDS]
    return np.array([*chord_costs, _NO_CHORD_COST], dtype=np.float32)


def _calculate_key_costs(key: Key) -> FloatArray:
    return np.array([_CHROMATIC_CHORD_COST * _is_chromatic(chord, key) for chord in CHORDS])


def _is_chromatic(chord: Chord, key: Key) -> bool:
    # No major scale contains an augmented triad, so the key is no evidence against one.
    return key.count_chromatic_notes(chord) >= 1 and chord.quality.shorthand != "aug"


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
