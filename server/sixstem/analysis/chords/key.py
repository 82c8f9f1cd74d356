"""Key estimation from the chord sequence."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

import numpy as np

from sixstem.analysis.chords.vocabulary import DEGREE_FIFTHS, ChordSegment


class Mode(StrEnum):
    MAJOR = "major"
    MINOR = "minor"


@dataclass(frozen=True)
class Key:
    tonic_pitch_class: int
    mode: Mode


_PROFILES = {
    Mode.MAJOR: (3, 0, 1, 0, 2, 1, 0, 2, 0, 1, 0, 1),
    Mode.MINOR: (3, 0, 1, 2, 0, 1, 0, 2, 1, 0, 0.7, 0.3),
}


def estimate_key(segments: Sequence[ChordSegment]) -> Key:
    durations = np.zeros(12)
    for segment in segments:
        for degree in segment.chord.quality.degrees[:3]:
            pitch_class = (segment.chord.root_pitch_class + 7 * DEGREE_FIFTHS[degree]) % 12
            durations[pitch_class] += segment.end_seconds - segment.start_seconds
    return max(
        (Key(tonic, mode) for tonic in range(12) for mode in Mode),
        key=lambda key: durations @ np.roll(_PROFILES[key.mode], key.tonic_pitch_class),
    )
