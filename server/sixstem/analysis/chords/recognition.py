"""Chord recognition on the stems of a song."""

from collections.abc import Mapping
from pathlib import Path

from sixstem.analysis.chords.decoding import decode_chords
from sixstem.analysis.chords.features import HOP_LENGTH, calculate_cqt
from sixstem.analysis.chords.network import ChordNetwork
from sixstem.analysis.chords.vocabulary import ChordSegment
from sixstem.analysis.schemas import Analysis
from sixstem.analysis.signals import MonoSignal
from sixstem.analysis.windows import WindowRunner, split_frames
from sixstem.stems import StemKind


def recognize_chords(
    network: ChordNetwork,
    stem_paths: Mapping[StemKind, Path],
    rhythm: Analysis,
    runner: WindowRunner,
) -> list[ChordSegment]:
    signal = MonoSignal([path for kind, path in stem_paths.items() if kind != StemKind.DRUMS])
    if signal.duration_seconds < 1:
        return []
    scores = runner.map_windows(
        lambda window: network.predict_log_probabilities(calculate_cqt(signal, window)),
        split_frames(signal.count_frames(HOP_LENGTH), 400, 20),
    )
    return decode_chords(scores, signal.duration_seconds)
