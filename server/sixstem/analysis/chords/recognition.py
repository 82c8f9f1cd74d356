"""Chord recognition on the stems of a song."""

from collections.abc import Mapping
from pathlib import Path

from sixstem.analysis.chords.boundaries import split_into_spans
from sixstem.analysis.chords.decoding import decode_chords
from sixstem.analysis.chords.network import HOP_LENGTH, NO_CHORD_CLASSES, ChordNetwork
from sixstem.analysis.chords.rests import find_pure_tone_frames, find_rest_frames
from sixstem.analysis.chords.templates import calculate_chroma
from sixstem.analysis.chords.tuning import estimate_tuning
from sixstem.analysis.chords.vocabulary import ChordSegment
from sixstem.analysis.constant_q import calculate_cqt
from sixstem.analysis.schemas import Analysis
from sixstem.analysis.signals import MonoSignal
from sixstem.analysis.windows import WindowRunner
from sixstem.stems import StemKind

_ACCOMPANIMENT_KINDS = (StemKind.BASS, StemKind.GUITAR, StemKind.PIANO, StemKind.OTHER)
_MIN_DURATION_MS = 500


def recognize_chords(
    network: ChordNetwork,
    stem_paths: Mapping[StemKind, Path],
    rhythm: Analysis,
    runner: WindowRunner,
) -> list[ChordSegment]:
    """Return the chords of the accompaniment, with their changes on the beats of rhythm."""
    accompaniment = MonoSignal([stem_paths[kind] for kind in _ACCOMPANIMENT_KINDS])
    duration_ms = int(accompaniment.duration_seconds * 1000)
    if duration_ms < _MIN_DURATION_MS:
        return []
    tuning_semitones = estimate_tuning(accompaniment)
    cqt = calculate_cqt(accompaniment, HOP_LENGTH, tuning_semitones, runner.thread_count)
    chroma = calculate_chroma(cqt)
    probabilities = network.predict_probabilities(cqt, runner)

    drums_and_vocals = MonoSignal([stem_paths[StemKind.DRUMS], stem_paths[StemKind.VOCALS]])
    rest_frames = find_rest_frames(accompaniment, drums_and_vocals, runner.thread_count)
    probabilities[rest_frames] = NO_CHORD_CLASSES
    probabilities[find_pure_tone_frames(chroma)] = NO_CHORD_CLASSES
    return decode_chords(probabilities, chroma, split_into_spans(rhythm, duration_ms))
