"""The chords that the recognizer can return.

Notes and intervals are positions on the line of fifths (F = -1, C = 0, G = 1, F# = 6), which,
unlike a pitch class, distinguishes F# from Gb.
"""

from dataclasses import dataclass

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


@dataclass(frozen=True)
class Quality:
    shorthand: str
    suffix: str
    degrees: tuple[str, ...]
    bass_degrees: tuple[str, ...] = ("1",)


QUALITIES = (
    Quality("maj", "", ("1", "3", "5"), bass_degrees=("1", "3", "5", "b7", "2")),
    Quality("min", "m", ("1", "b3", "5"), bass_degrees=("1", "b3", "5", "b7", "2")),
    Quality("7", "7", ("1", "3", "5", "b7")),
    Quality("maj7", "maj7", ("1", "3", "5", "7")),
    Quality("min7", "m7", ("1", "b3", "5", "b7")),
    Quality("dim", "dim", ("1", "b3", "b5")),
    Quality("dim7", "dim7", ("1", "b3", "b5", "bb7")),
    Quality("hdim7", "m7b5", ("1", "b3", "b5", "b7")),
    Quality("aug", "aug", ("1", "3", "#5")),
    Quality("sus2", "sus2", ("1", "2", "5")),
    Quality("sus4", "sus4", ("1", "4", "5")),
    Quality("sus4(b7)", "7sus4", ("1", "4", "5", "b7")),
    Quality("9", "9", ("1", "3", "5", "b7", "2")),
    Quality("maj9", "maj9", ("1", "3", "5", "7", "2")),
    Quality("min9", "m9", ("1", "b3", "5", "b7", "2")),
    Quality("11", "11", ("1", "3", "5", "b7", "2", "4")),
    Quality("13", "13", ("1", "3", "5", "b7", "2", "4", "6")),
)


@dataclass(frozen=True)
class Chord:
    root_pitch_class: int
    quality: Quality
    bass_degree: str = "1"


@dataclass(frozen=True)
class ChordSegment:
    start_seconds: float
    end_seconds: float
    chord: Chord


CHORDS = tuple(
    Chord(root_pitch_class, quality, bass_degree)
    for root_pitch_class in range(12)
    for quality in QUALITIES
    for bass_degree in quality.bass_degrees
)
