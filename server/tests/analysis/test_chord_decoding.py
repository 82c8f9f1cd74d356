"""Chord decoding from constructed network output."""

import numpy as np
import pytest

from sixstem.analysis.chords.boundaries import split_into_spans
from sixstem.analysis.chords.decoding import decode_chords
from sixstem.analysis.chords.network import CHORD_CLASSES, FRAME_RATE
from sixstem.analysis.chords.vocabulary import CHORDS
from sixstem.analysis.schemas import Analysis
from tests.analysis.chord_labels import parse_chord

RHYTHM = Analysis(
    beat_times_ms=list(range(0, 8000, 500)), downbeat_times_ms=list(range(0, 8000, 2000))
)


def create_frames(duration_seconds, probabilities_by_label):
    classes = sum(
        probability * CHORD_CLASSES[CHORDS.index(parse_chord(label))]
        for label, probability in probabilities_by_label.items()
    )
    return np.tile(classes, (round(duration_seconds * FRAME_RATE), 1))


def decode_frames(*frame_blocks, sounding_pitch_classes=()):
    probabilities = np.vstack(frame_blocks)
    duration_ms = int((len(probabilities) - 1) / FRAME_RATE * 1000)
    chroma = np.zeros((len(probabilities), 12))
    chroma[:, sounding_pitch_classes] = 1
    return decode_chords(probabilities, chroma, split_into_spans(RHYTHM, duration_ms))


def test_early_change_moves_to_downbeat():
    segments = decode_frames(create_frames(3.85, {"C:maj": 1}), create_frames(4.15, {"G:maj": 1}))

    assert [segment.start_ms for segment in segments] == [0, 4000]


def test_change_after_last_beat_keeps_its_time():
    segments = decode_frames(create_frames(11.3, {"C:maj": 1}), create_frames(3, {"G:maj": 1}))

    assert segments[1].start_ms == pytest.approx(11_300, abs=50)


def test_chord_shorter_than_half_beat_is_dropped():
    segments = decode_frames(
        create_frames(3, {"C:maj": 1}),
        create_frames(0.2, {"G:maj": 1}),
        create_frames(4.8, {"C:maj": 1}),
    )

    assert [segment.chord for segment in segments] == [parse_chord("C:maj")]


def test_chord_of_one_beat_is_kept():
    segments = decode_frames(
        create_frames(3.5, {"C:maj": 1}),
        create_frames(0.5, {"G:maj": 1}),
        create_frames(4, {"C:maj": 1}),
    )

    assert [segment.start_ms for segment in segments] == [0, 3500, 4000]


@pytest.mark.parametrize(("major_probability", "expected"), [(0.6, "A:min"), (0.9, "A:maj")])
def test_key_decides_only_ambiguous_third(major_probability, expected):
    segments = decode_frames(
        create_frames(2, {"C:maj": 1}),
        create_frames(2, {"A:maj": major_probability, "A:min": 1 - major_probability}),
        create_frames(2, {"F:maj": 1}),
        create_frames(2, {"G:maj": 1}),
    )

    assert segments[1].chord == parse_chord(expected)


@pytest.mark.parametrize(
    ("predicted_label", "sounding_label", "expected"),
    [
        pytest.param("C:maj", "C:aug", "C:aug", id="quality changes"),
        pytest.param("C:maj", "A:min", "C:maj", id="root is kept"),
        pytest.param("C:min", "C:maj", "C:min", id="third is kept"),
    ],
)
def test_sounding_notes_refine_predicted_chord(predicted_label, sounding_label, expected):
    segments = decode_frames(
        create_frames(8, {predicted_label: 0.8, sounding_label: 0.2}),
        sounding_pitch_classes=parse_chord(sounding_label).pitch_classes,
    )

    assert [segment.chord for segment in segments] == [parse_chord(expected)]
