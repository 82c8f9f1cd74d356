"""The constant-Q spectrogram on which the chord networks were trained."""

import librosa
import numpy as np

from sixstem.analysis.signals import SAMPLE_RATE, FloatArray, MonoSignal

HOP_LENGTH = 2048
FRAME_RATE = SAMPLE_RATE / HOP_LENGTH
BINS_PER_SEMITONE = 3
BIN_COUNT = 252

# Covers half of the longest filter, so that adjacent windows join without a discontinuity.
_MARGIN_FRAMES = 10


def calculate_cqt(signal: MonoSignal, window: range) -> FloatArray:
    """Return the (frame, bin) magnitudes of the frames in window."""
    samples = signal.read_samples(
        (window.start - _MARGIN_FRAMES) * HOP_LENGTH, (window.stop + _MARGIN_FRAMES) * HOP_LENGTH
    )
    cqt = librosa.cqt(
        samples,
        sr=SAMPLE_RATE,
        hop_length=HOP_LENGTH,
        n_bins=BIN_COUNT,
        bins_per_octave=12 * BINS_PER_SEMITONE,
    )
    return np.abs(cqt.T[_MARGIN_FRAMES : _MARGIN_FRAMES + len(window)])
