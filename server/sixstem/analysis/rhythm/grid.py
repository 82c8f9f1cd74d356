"""The constant-tempo grid that matches the most beats."""

from dataclasses import dataclass

import numpy as np
from scipy.fft import rfft, rfftfreq
from scipy.optimize import least_squares

from sixstem.analysis.signals import FloatArray

_IMPULSE_RATE = 100
_SPECTRUM_OVERSAMPLING = 8
# The search stays this close to the median tempo, which excludes its harmonics.
_MAX_TEMPO_RATIO = 1.25
# Beats further than about this from the grid lose their influence on the fit.
_INLIER_SECONDS = 0.05
# A grid whose first beat precedes the recording by less than this is delayed to start at 0.
_MAX_DELAY_SECONDS = 0.015


@dataclass(frozen=True)
class Grid:
    period_seconds: float
    offset_seconds: float


def fit_grid(beat_times: FloatArray) -> Grid:
    """Fit a grid to two or more beat_times, in seconds, starting near the first of them.

    The beats are not numbered consecutively, so missing and spurious beats cause no drift.
    """
    period, offset = _find_spectral_peak(beat_times)
    beat_numbers = np.round((beat_times - offset) / period)

    def calculate_errors(coefficients: FloatArray) -> FloatArray:
        return np.polyval(coefficients, beat_numbers) - beat_times

    fit = least_squares(calculate_errors, [period, offset], loss="arctan", f_scale=_INLIER_SECONDS)
    period, offset = fit.x
    offset += beat_numbers[0] * period
    if offset < -_MAX_DELAY_SECONDS:
        offset %= period
    return Grid(float(period), max(float(offset), 0.0))


def _find_spectral_peak(beat_times: FloatArray) -> tuple[float, float]:
    """Return the period and offset of the strongest sinusoid in the impulse train of the beats."""
    impulses = np.bincount(np.round(beat_times * _IMPULSE_RATE).astype(np.intp))
    fft_length = len(impulses) * _SPECTRUM_OVERSAMPLING
    spectrum = rfft(impulses, fft_length)
    frequencies = rfftfreq(fft_length, 1 / _IMPULSE_RATE)
    tempo_ratios = frequencies * np.quantile(np.diff(beat_times), 0.5, method="lower")
    is_candidate = (tempo_ratios > 1 / _MAX_TEMPO_RATIO) & (tempo_ratios < _MAX_TEMPO_RATIO)
    peak_index = np.argmax(np.abs(spectrum) * is_candidate)
    period = 1 / frequencies[peak_index]
    return period, -np.angle(spectrum[peak_index]) / (2 * np.pi) * period
