"""Chord recognition on the stems of a song."""

from collections.abc import Mapping
from pathlib import Path

from scipy.ndimage import maximum_filter1d

from sixstem.analysis.chords.boundaries import split_into_spans
from sixstem.analysis.chords.decoding import decode_chords
from sixstem.analysis.chords.network import FRAME_RATE, HOP_LENGTH, NO_CHORD_CLASSES, ChordNetwork
from sixstem.analysis.chords.tuning import estimate_tuning
from sixstem.analysis.chords.vocabulary import ChordSegment
from sixstem.analysis.constant_q import calculate_cqt
from sixstem.analysis.schemas import Analysis
from sixstem.analysis.signals import FloatArray, MonoSignal
from sixstem.analysis.windows import WindowRunner, split_range
from sixstem.stems import StemKind

_ACCOMPANIMENT_KINDS = (StemKind.BASS, StemKind.GUITAR, StemKind.PIANO, StemKind.OTHER)
_EXCLUDED_KINDS = (StemKind.VOCALS, StemKind.DRUMS)

_MIN_DURATION_MS = 500
_WINDOW_FRAMES = 500
_OVERLAP_FRAMES = 20

# The networks normalize their input, so they find chords in dither and in what leaks from the
# excluded stems. Accompaniment below either of these levels counts as silence.
_SILENCE_LEVEL = 10 ** (-70 / 20)
_LEAKAGE_RATIO = 10 ** (-20 / 20)
_LEVEL_HOLD_FRAMES = round(2 * FRAME_RATE)


def recognize_chords(
    network: ChordNetwork,
    stem_paths: Mapping[StemKind, Path],
    rhythm: Analysis,
    runner: WindowRunner,
) -> list[ChordSegment]:
    """Return the chords of the accompaniment, with their changes on the beats of rhythm."""
    accompaniment = MonoSignal([stem_paths[kind] for kind in _ACCOMPANIMENT_KINDS])
    excluded_signal = MonoSignal([stem_paths[kind] for kind in _EXCLUDED_KINDS])
    duration_ms = int(accompaniment.duration_seconds * 1000)
    if duration_ms < _MIN_DURATION_MS:
        return []
    cqt = calculate_cqt(
        accompaniment, HOP_LENGTH, estimate_tuning(accompaniment), runner.thread_count
    )

    def predict_window(window: range) -> FloatArray:
        probabilities = network.predict_probabilities(cqt[window])
        min_levels = _SILENCE_LEVEL + _LEAKAGE_RATIO * _measure_levels(excluded_signal, window)
        probabilities[_measure_levels(accompaniment, window) < min_levels] = NO_CHORD_CLASSES
        return probabilities

    windows = split_range(len(cqt), _WINDOW_FRAMES, _OVERLAP_FRAMES)
    probabilities = runner.map_windows(predict_window, windows)
    return decode_chords(probabilities, split_into_spans(rhythm, duration_ms))


def _measure_levels(signal: MonoSignal, window: range) -> FloatArray:
    """Return the highest RMS level near each frame, so that a short rest is not silence."""
    frames = signal.read_frames(window, HOP_LENGTH).reshape(len(window), HOP_LENGTH)
    return maximum_filter1d(frames.std(axis=1), _LEVEL_HOLD_FRAMES)
