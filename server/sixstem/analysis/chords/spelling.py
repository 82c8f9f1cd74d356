"""Names of chords and keys, with sharps or flats according to the key."""

from statistics import fmean

from sixstem.analysis.chords.key import Key, Mode
from sixstem.analysis.chords.vocabulary import DEGREE_FIFTHS, ChordSegment, get_pitch_class
from sixstem.analysis.schemas import ChordEvent

# Gb to A#. Charts write B, E, F and C for the Cb, Fb, E# and B# beyond this range.
_PRINTABLE_FIFTHS = range(-6, 11)
_TONIC_FIFTHS = {Mode.MAJOR: range(-5, 7), Mode.MINOR: range(-3, 9)}  # Db to F#; Eb to G#
# The middle of the seven notes of the scale, relative to the tonic.
_SCALE_CENTER_FIFTHS = {Mode.MAJOR: 2, Mode.MINOR: -1}


def format_key(key: Key) -> str:
    return f"{_format_note(_get_tonic_fifths(key))} {key.mode}"


def create_chord_event(segment: ChordSegment, key: Key) -> ChordEvent:
    """Name the chord by the spelling whose notes are nearest to key on the line of fifths."""
    chord = segment.chord
    scale_center = _get_tonic_fifths(key) + _SCALE_CENTER_FIFTHS[key.mode]
    triad_center = fmean(DEGREE_FIFTHS[degree] for degree in chord.quality.triad_degrees)
    root_fifths = min(
        _list_spellings(chord.root_pitch_class, _PRINTABLE_FIFTHS),
        key=lambda fifths: abs(fifths + triad_center - scale_center),
    )
    root = _format_note(root_fifths)
    bass = _format_note(root_fifths + DEGREE_FIFTHS[chord.bass_degree])
    return ChordEvent(
        start_ms=segment.start_ms,
        end_ms=segment.end_ms,
        symbol=root + chord.quality.suffix + ("" if bass == root else f"/{bass}"),
        root=root,
        quality=chord.quality.shorthand,
    )


def _get_tonic_fifths(key: Key) -> int:
    (fifths,) = _list_spellings(key.tonic_pitch_class, _TONIC_FIFTHS[key.mode])
    return fifths


def _list_spellings(pitch_class: int, candidate_fifths: range) -> list[int]:
    return [fifths for fifths in candidate_fifths if get_pitch_class(fifths) == pitch_class]


def _format_note(fifths: int) -> str:
    if fifths not in _PRINTABLE_FIFTHS:
        fifths += 12 if fifths < 0 else -12
    sharp_count, letter_index = divmod(fifths + 1, 7)
    return "FCGDAEB"[letter_index] + {-1: "b", 0: "", 1: "#"}[sharp_count]
