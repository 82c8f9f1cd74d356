import re

import mir_eval
import pytest

from sixstem.analysis.chords.key import Key, Mode
from sixstem.analysis.chords.spelling import create_chord_event
from sixstem.analysis.chords.vocabulary import CHORDS, ChordSegment
from sixstem.analysis.schemas import ChordEvent
from tests.analysis.chord_labels import parse_chord


def spell_chord(label, key_name):
    tonic, mode = key_name.split()
    key = Key(mir_eval.chord.pitch_class_to_semitone(tonic), Mode(mode))
    return create_chord_event(ChordSegment(100, 900, parse_chord(label)), key)


@pytest.mark.parametrize(
    ("label", "key_name", "expected"),
    [
        ("A#:maj", "F major", "Bb"),
        ("D:maj/3", "G major", "D/F#"),
        ("D:maj/3", "G minor", "D/F#"),
        ("G#:maj", "C major", "Ab"),
        ("G#:dim", "C major", "G#dim"),
        ("G#:min", "E major", "G#m"),
        ("G#:7", "C# minor", "G#7"),
        ("C:min/b3", "G major", "Cm/Eb"),
        ("F#:hdim7", "E minor", "F#m7b5"),
        ("F#:maj7", "Db major", "Gbmaj7"),
        ("B:maj", "Eb minor", "B"),
        ("C#:maj/3", "F# major", "C#/F"),
    ],
)
def test_symbol_is_spelled_by_key(label, key_name, expected):
    assert spell_chord(label, key_name).symbol == expected


def test_quality_excludes_bass():
    assert spell_chord("A#:min/5", "F minor") == ChordEvent(
        start_ms=100, end_ms=900, symbol="Bbm/F", root="Bb", quality="min"
    )


def test_symbols_use_only_17_note_names():
    keys = [Key(tonic, mode) for tonic in range(12) for mode in Mode]

    events = [
        create_chord_event(ChordSegment(0, 1, chord), key) for chord in CHORDS for key in keys
    ]

    note_names = {name for event in events for name in re.findall("[A-G][#b]*", event.symbol)}
    assert " ".join(sorted(note_names)) == "A A# Ab B Bb C C# D D# Db E Eb F F# G G# Gb"
