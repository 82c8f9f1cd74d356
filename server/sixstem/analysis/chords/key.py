"""Key estimation from the chord sequence."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from statistics import fmean

from sixstem.analysis.chords.vocabulary import MAJOR_TRIAD, MINOR_TRIAD, Chord, ChordSegment


class Mode(StrEnum):
    MAJOR = "major"
    MINOR = "minor"


# Scale membership by semitones above the tonic. The leading note of a minor key counts half.
_SCALE_WEIGHTS = {
    Mode.MAJOR: (1, 0, 1, 0, 1, 1, 0, 1, 0, 1, 0, 1),
    Mode.MINOR: (1, 0, 1, 1, 0, 1, 0, 1, 1, 0, 1, 0.5),
}
_TONIC_TRIADS = {Mode.MAJOR: MAJOR_TRIAD, Mode.MINOR: MINOR_TRIAD}

# Relative keys share their notes, so the tonic chord decides between them.
_TONIC_WEIGHT = 0.5
_FIRST_OR_LAST_TONIC_WEIGHT = 0.05


@dataclass(frozen=True)
class Key:
    tonic_pitch_class: int
    mode: Mode

    def count_chromatic_notes(self, chord: Chord) -> float:
        """Return how many notes of the triad of chord are outside the scale."""
        weights = _SCALE_WEIGHTS[self.mode]
        return sum(
            1 - weights[(pitch_class - self.tonic_pitch_class) % 12]
            for pitch_class in chord.triad_pitch_classes
        )

    def is_tonic(self, chord: Chord) -> bool:
        return (
            chord.root_pitch_class == self.tonic_pitch_class
            and chord.quality.triad_degrees == _TONIC_TRIADS[self.mode]
        )


def estimate_key(segments: Sequence[ChordSegment]) -> Key:
    """Return the key that best explains one or more segments."""
    keys = [Key(tonic_pitch_class, mode) for mode in Mode for tonic_pitch_class in range(12)]
    return max(keys, key=lambda key: _score_key(key, segments))


def _score_key(key: Key, segments: Sequence[ChordSegment]) -> float:
    chord_scores = [
        _TONIC_WEIGHT * key.is_tonic(segment.chord) - key.count_chromatic_notes(segment.chord)
        for segment in segments
    ]
    durations_ms = [segment.end_ms - segment.start_ms for segment in segments]
    outer_tonic_count = key.is_tonic(segments[0].chord) + key.is_tonic(segments[-1].chord)
    return fmean(chord_scores, durations_ms) + _FIRST_OR_LAST_TONIC_WEIGHT * outer_tonic_count
