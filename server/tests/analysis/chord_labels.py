"""Construction of chords from Harte labels."""

import mir_eval

from sixstem.analysis.chords.vocabulary import QUALITIES, Chord, ChordSegment


def parse_chord(label):
    root, _, description = label.partition(":")
    shorthand, _, bass_degree = description.partition("/")
    quality = next(quality for quality in QUALITIES if quality.shorthand == shorthand)
    return Chord(mir_eval.chord.pitch_class_to_semitone(root), quality, bass_degree or "1")


def parse_segments(labels):
    """Return one segment of 2 s for each of the space-separated labels."""
    return [
        ChordSegment(2000 * index, 2000 * (index + 1), parse_chord(label))
        for index, label in enumerate(labels.split())
    ]
