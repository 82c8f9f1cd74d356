"""Frame-wise chord evidence from the stems of a song."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

from sixstem.analysis.chords.network import HOP_LENGTH, NO_CHORD_CLASSES, ChordNetwork
from sixstem.analysis.chords.rests import find_pure_tone_frames, find_rest_frames
from sixstem.analysis.chords.templates import calculate_chroma
from sixstem.analysis.chords.tuning import estimate_tuning
from sixstem.analysis.constant_q import calculate_cqt
from sixstem.analysis.signals import FloatArray, MonoSignal
from sixstem.analysis.windows import WindowRunner
from sixstem.stems import StemKind

_ACCOMPANIMENT_KINDS = (StemKind.BASS, StemKind.GUITAR, StemKind.PIANO, StemKind.OTHER)
_MIN_DURATION_MS = 500


@dataclass(frozen=True)
class ChordFrames:
    """The networks' class probabilities and the chroma, each of shape (frame, feature)."""

    probabilities: FloatArray
    chroma: FloatArray
    duration_ms: int


def predict_chord_frames(
    network: ChordNetwork, stem_paths: Mapping[StemKind, Path], runner: WindowRunner
) -> ChordFrames | None:
    """Return the frames of the accompaniment, or None if it is too short to hold a chord."""
    accompaniment = MonoSignal([stem_paths[kind] for kind in _ACCOMPANIMENT_KINDS])
    duration_ms = int(accompaniment.duration_seconds * 1000)
    if duration_ms < _MIN_DURATION_MS:
        return None
    tuning_semitones = estimate_tuning(accompaniment)
    cqt = calculate_cqt(accompaniment, HOP_LENGTH, tuning_semitones, runner.thread_count)
    chroma = calculate_chroma(cqt)
    probabilities = network.predict_probabilities(cqt, runner)

    drums_and_vocals = MonoSignal([stem_paths[StemKind.DRUMS], stem_paths[StemKind.VOCALS]])
    rest_frames = find_rest_frames(accompaniment, drums_and_vocals, runner.thread_count)
    probabilities[rest_frames] = NO_CHORD_CLASSES
    probabilities[find_pure_tone_frames(chroma)] = NO_CHORD_CLASSES
    return ChordFrames(probabilities, chroma, duration_ms)
