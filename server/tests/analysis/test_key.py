import pytest

from sixstem.analysis.chords.key import estimate_key
from sixstem.analysis.chords.spelling import format_key
from tests.analysis.chord_labels import parse_segments


@pytest.mark.parametrize(
    ("labels", "expected"),
    [
        ("C:maj A:min F:maj G:maj", "C major"),
        ("A:min F:maj C:maj G:maj", "A minor"),
        ("D:min7 G:7 C:maj7 C:maj7", "C major"),
        ("C#:hdim7 F#:7 B:min B:min", "B minor"),
        ("A:7 A:7 D:7 A:7 E:7 D:7 A:7", "A major"),
        ("A#:maj D#:maj F:7 A#:maj", "Bb major"),
        ("Db:min Gb:min Ab:maj Db:min", "C# minor"),
        ("E:min", "E minor"),
    ],
)
def test_estimate_key(labels, expected):
    assert format_key(estimate_key(parse_segments(labels))) == expected
