"""Combination of the network output, the priors and the templates into chord segments."""

from collections.abc import Sequence

import numpy as np

from sixstem.analysis.chords.boundaries import Span
from sixstem.analysis.chords.key import Key, estimate_key
from sixstem.analysis.chords.network import CHORD_CLASSES, FRAME_RATE, NO_CHORD_CLASSES
from sixstem.analysis.chords.templates import is_refinement, score_templates
from sixstem.analysis.chords.viterbi import NO_CHORD_STATE, decode_segments, decode_states
from sixstem.analysis.chords.vocabulary import CHORDS, Chord, ChordSegment
from sixstem.analysis.signals import FloatArray
from sixstem.analysis.windows import split_range

# Limits the evidence of a single frame, so that a passing note cannot outweigh a bar.
_PROBABILITY_FLOOR = 0.01

# Priors, as log probabilities per frame.
_COMPLEX_CHORD_COST = 0.5
_NO_CHORD_COST = 2
# Decides where the audio is ambiguous, as for a power chord. A clearly played third outweighs it.
_CHROMATIC_CHORD_COST = 1.5
# The key of that prior is estimated per section, since a song can modulate.
_MAX_SECTION_MS = 60_000


def decode_chords(
    probabilities: FloatArray, chroma: FloatArray, spans: Sequence[Span]
) -> list[ChordSegment]:
    """Assign a chord or none to each of spans. probabilities and chroma have one row per frame."""
    start_frames = np.ceil([span.start_ms / 1000 * FRAME_RATE for span in spans]).astype(np.intp)
    frame_counts = np.diff(start_frames, append=len(chroma)).astype(np.float32)[:, np.newaxis]
    class_scores = np.add.reduceat(np.log(probabilities + _PROBABILITY_FLOOR), start_frames)
    scores = class_scores @ np.vstack([CHORD_CLASSES, NO_CHORD_CLASSES]).T
    scores -= frame_counts * [*map(_get_complexity_cost, CHORDS), _NO_CHORD_COST]

    for section in _split_into_sections(spans):
        if segments := decode_segments(scores[section], spans[section]):
            key = estimate_key(segments)
            key_costs = [_get_key_cost(chord, key) for chord in CHORDS]
            scores[section, :NO_CHORD_STATE] -= frame_counts[section] * key_costs

    _restrict_to_refinements(scores, spans)
    template_scores = score_templates(np.add.reduceat(chroma, start_frames))
    scores[:, :NO_CHORD_STATE] += frame_counts * template_scores
    return decode_segments(scores, spans)


def _get_complexity_cost(chord: Chord) -> float:
    is_plain_triad = chord.quality.shorthand in ("maj", "min") and chord.bass_degree == "1"
    return 0 if is_plain_triad else _COMPLEX_CHORD_COST


def _get_key_cost(chord: Chord, key: Key) -> float:
    # No major scale contains an augmented triad, so the key is no evidence against one.
    is_in_key = key.count_chromatic_notes(chord) < 1 or chord.quality.shorthand == "aug"
    return 0 if is_in_key else _CHROMATIC_CHORD_COST


def _split_into_sections(spans: Sequence[Span]) -> list[slice]:
    start_times_ms = [span.start_ms for span in spans]
    return [
        slice(*np.searchsorted(start_times_ms, [section_ms.start, section_ms.stop]))
        for section_ms in split_range(spans[-1].end_ms, _MAX_SECTION_MS)
    ]


def _restrict_to_refinements(scores: FloatArray, spans: Sequence[Span]) -> None:
    """Set to -inf the scores of the chords that do not refine the best chord of their span."""
    states = decode_states(scores, spans)
    for state in np.setdiff1d(states, NO_CHORD_STATE):
        is_allowed = [is_refinement(candidate, CHORDS[state]) for candidate in CHORDS]
        scores[states == state, :NO_CHORD_STATE] += np.where(is_allowed, 0, -np.inf)
