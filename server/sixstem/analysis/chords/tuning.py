"""The deviation of a recording from A = 440 Hz."""

import librosa
import numpy as np

from sixstem.analysis.signals import SAMPLE_RATE, MonoSignal

_FFT_LENGTH = 8192
_EXCERPT_COUNT = 16
_EXCERPT_FRAMES = 4


def estimate_tuning(signal: MonoSignal) -> float:
    """Return the deviation in semitones, in [-0.5, 0.5], from excerpts across the signal."""
    starts = np.linspace(0, signal.count_frames(_FFT_LENGTH), _EXCERPT_COUNT, False, dtype=int)
    excerpts = [
        signal.read_frames(range(start, start + _EXCERPT_FRAMES), _FFT_LENGTH) for start in starts
    ]
    frequencies, magnitudes = librosa.piptrack(
        y=np.array(excerpts),
        sr=SAMPLE_RATE,
        n_fft=_FFT_LENGTH,
        hop_length=_FFT_LENGTH // 2,
        center=False,
    )
    is_peak = frequencies > 0
    # The mean is circular because +0.5 and -0.5 semitones are the same tuning.
    phasors = np.exp(2j * np.pi * librosa.hz_to_midi(frequencies[is_peak]))
    return float(np.angle(magnitudes[is_peak] @ phasors) / (2 * np.pi))
