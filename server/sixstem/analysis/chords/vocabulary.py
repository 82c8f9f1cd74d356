"""The chords that the recognizer can return.

Notes and intervals are positions on the line of fifths (F = -1, C = 0, G = 1, F# = 6), which,
unlike a pitch class, distinguishes F# from Gb.
"""

from dataclasses import dataclass

DEGREE_FIFTHS = {"1": 0, "2": 2, "b3": -3, "3": 4, "4": -1, "b5": -6, "5": 1, "#5": 8, "b7": -2}

MAJOR_TRIAD = ("1", "3", "5")
MINOR_TRIAD = ("1", "b3", "5")
_DIMINISHED_TRIAD = ("1", "b3", "b5")
_SUSPENDED_FOURTH_TRIAD = ("1", "4", "5")


@dataclass(frozen=True)
class Quality:
    shorthand: str
    suffix: str
    triad_degrees: tuple[str, str, str]
    bass_degrees: tuple[str, ...] = ("1",)

    @property
    def triad_fifths(self) -> list[int]:
        return [DEGREE_FIFTHS[degree] for degree in self.triad_degrees]


QUALITIES = (
    Quality("maj", "", MAJOR_TRIAD, bass_degrees=("1", "3", "5", "b7", "2")),
    Quality("min", "m", MINOR_TRIAD, bass_degrees=("1", "b3", "5", "b7", "2")),
    Quality("7", "7", MAJOR_TRIAD),
    Quality("maj7", "maj7", MAJOR_TRIAD),
    Quality("min7", "m7", MINOR_TRIAD),
    Quality("dim", "dim", _DIMINISHED_TRIAD),
    Quality("dim7", "dim7", _DIMINISHED_TRIAD),
    Quality("hdim7", "m7b5", _DIMINISHED_TRIAD),
    Quality("aug", "aug", ("1", "3", "#5")),
    Quality("sus2", "sus2", ("1", "2", "5")),
    Quality("sus4", "sus4", _SUSPENDED_FOURTH_TRIAD),
    Quality("sus4(b7)", "7sus4", _SUSPENDED_FOURTH_TRIAD),
    Quality("9", "9", MAJOR_TRIAD),
    Quality("maj9", "maj9", MAJOR_TRIAD),
    Quality("min9", "m9", MINOR_TRIAD),
    Quality("11", "11", MAJOR_TRIAD),
    Quality("13", "13", MAJOR_TRIAD),
)


@dataclass(frozen=True)
class Chord:
    root_pitch_class: int
    quality: Quality
    bass_degree: str = "1"

    @property
    def triad_pitch_classes(self) -> list[int]:
        return [(self.root_pitch_class + 7 * fifths) % 12 for fifths in self.quality.triad_fifths]


@dataclass(frozen=True)
class ChordSegment:
    start_ms: int
    end_ms: int
    chord: Chord


CHORDS = tuple(
    Chord(root_pitch_class, quality, bass_degree)
    for root_pitch_class in range(12)
    for quality in QUALITIES
    for bass_degree in quality.bass_degrees
)
