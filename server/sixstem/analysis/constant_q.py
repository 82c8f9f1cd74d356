"""The constant-Q transform of a window of a signal: seven octaves from C1."""

import math

import librosa
import numpy as np

from sixstem.analysis.signals import SAMPLE_RATE, FloatArray, MonoSignal

BINS_PER_OCTAVE = 36
BIN_COUNT = 7 * BINS_PER_OCTAVE

# Half of the FFT of the lowest octave, so that adjacent windows join without a discontinuity.
_MARGIN_SAMPLES = 2**15


def calculate_cqt(
    signal: MonoSignal, window: range, hop_length: int, tuning_semitones: float = 0
) -> FloatArray:
    """Return the (frame, bin) magnitudes of the frames in window."""
    margin = math.ceil(_MARGIN_SAMPLES / hop_length)
    samples = signal.read_frames(window, hop_length, margin)
    coefficients = librosa.cqt(
        samples,
        sr=SAMPLE_RATE,
        hop_length=hop_length,
        fmin=librosa.note_to_hz("C1"),
        n_bins=BIN_COUNT,
        bins_per_octave=BINS_PER_OCTAVE,
        tuning=tuning_semitones * BINS_PER_OCTAVE / 12,
    )
    return np.ascontiguousarray(np.abs(coefficients).T[margin : margin + len(window)])
