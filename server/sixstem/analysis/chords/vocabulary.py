"""The chords that the recognizer can return."""

from dataclasses import dataclass

# Positions on the line of fifths (F = -1, C = 0, G = 1, F# = 6) relative to the root. Unlike a
# pitch class, a position distinguishes F# from Gb.
DEGREE_FIFTHS = {
    "1": 0,
    "2": 2,
    "b3": -3,
    "3": 4,
    "4": -1,
    "b5": -6,
    "5": 1,
    "#5": 8,
    "6": 3,
    "bb7": -9,
    "b7": -2,
    "7": 5,
}

MAJOR_TRIAD = ("1", "3", "5")
MINOR_TRIAD = ("1", "b3", "5")


def get_pitch_class(fifths: int) -> int:
    return 7 * fifths % 12


@dataclass(frozen=True)
class Quality:
    shorthand: str
    suffix: str
    triad_degrees: tuple[str, ...]
    extension_degrees: tuple[str, ...] = ()
    bass_degrees: tuple[str, ...] = ("1",)


QUALITIES = (
    Quality("maj", "", MAJOR_TRIAD, bass_degrees=("1", "3", "5", "b7", "2")),
    Quality("min", "m", MINOR_TRIAD, bass_degrees=("1", "b3", "5", "b7", "2")),
    Quality("7", "7", MAJOR_TRIAD, ("b7",)),
    Quality("maj7", "maj7", MAJOR_TRIAD, ("7",)),
    Quality("min7", "m7", MINOR_TRIAD, ("b7",)),
    Quality("dim", "dim", ("1", "b3", "b5")),
    Quality("dim7", "dim7", ("1", "b3", "b5"), ("bb7",)),
    Quality("hdim7", "m7b5", ("1", "b3", "b5"), ("b7",)),
    Quality("aug", "aug", ("1", "3", "#5")),
    Quality("sus2", "sus2", ("1", "2", "5")),
    Quality("sus4", "sus4", ("1", "4", "5")),
    Quality("sus4(b7)", "7sus4", ("1", "4", "5"), ("b7",)),
    Quality("9", "9", MAJOR_TRIAD, ("b7", "2")),
    Quality("maj9", "maj9", MAJOR_TRIAD, ("7", "2")),
    Quality("min9", "m9", MINOR_TRIAD, ("b7", "2")),
    Quality("11", "11", MAJOR_TRIAD, ("b7", "2", "4")),
    Quality("13", "13", MAJOR_TRIAD, ("b7", "2", "4", "6")),
)


@dataclass(frozen=True)
class Chord:
    root_pitch_class: int
    quality: Quality
    bass_degree: str = "1"

    @property
    def triad_pitch_classes(self) -> list[int]:
        return self._transpose_degrees(self.quality.triad_degrees)

    @property
    def pitch_classes(self) -> list[int]:
        """All notes, possibly with the bass note repeated."""
        other_degrees = (*self.quality.extension_degrees, self.bass_degree)
        return self.triad_pitch_classes + self._transpose_degrees(other_degrees)

    def _transpose_degrees(self, degrees: tuple[str, ...]) -> list[int]:
        intervals = [get_pitch_class(DEGREE_FIFTHS[degree]) for degree in degrees]
        return [(self.root_pitch_class + interval) % 12 for interval in intervals]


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
