"""Whether a recording has a pulse, and its approximate period."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from scipy.signal import find_peaks

from sixstem.analysis.rhythm.network import FRAME_RATE, PEAK_RADIUS_FRAMES
from sixstem.analysis.signals import FloatArray

# The tempo stays within this ratio of the prevailing one, which excludes half and double time.
MAX_TEMPO_RATIO = 1.5

_PEAK_PROBABILITY = 0.5
_MIN_BPM = 30
_MAX_BPM = 300

# A log-normal prior decides between tempos if the network alternates between them.
_PRIOR_BPM = 120
_PRIOR_DEVIATION_OCTAVES = 0.7

# The network also fires on the syllables of speech, with peaks that are both weak and irregular.
_MIN_MEAN_PEAK_PROBABILITY = 0.8
_MIN_STEADY_FRACTION = 0.5
_STEADY_INTERVAL_COUNT = 4
_MAX_STEADY_RATIO = 1.2


def estimate_beat_interval(probabilities: FloatArray) -> float | None:
    """Return the prevailing beat interval in frames, or None if there is no pulse."""
    peak_frames, _ = find_peaks(probabilities, _PEAK_PROBABILITY, distance=PEAK_RADIUS_FRAMES + 1)
    if len(peak_frames) < 2:
        return None
    intervals = np.diff(peak_frames)
    prior_octaves = np.log2(60 * FRAME_RATE / intervals / _PRIOR_BPM)
    weights = np.exp(-0.5 * (prior_octaves / _PRIOR_DEVIATION_OCTAVES) ** 2)
    interval = float(np.quantile(intervals, 0.5, weights=weights, method="inverted_cdf"))
    if not _MIN_BPM <= 60 * FRAME_RATE / interval <= _MAX_BPM:
        return None
    is_confident = probabilities[peak_frames].mean() >= _MIN_MEAN_PEAK_PROBABILITY
    return interval if is_confident or _is_steady(probabilities, interval) else None


def _is_steady(probabilities: FloatArray, interval: float) -> bool:
    """Return whether the peaks about interval frames apart are mostly equidistant."""
    min_distance = interval / MAX_TEMPO_RATIO
    peak_frames, _ = find_peaks(probabilities, _PEAK_PROBABILITY, distance=min_distance)
    if len(peak_frames) <= _STEADY_INTERVAL_COUNT:
        return False
    sequences = sliding_window_view(np.diff(peak_frames), _STEADY_INTERVAL_COUNT)
    ratios = sequences.max(axis=1) / sequences.min(axis=1)
    return bool(np.mean(ratios <= _MAX_STEADY_RATIO) >= _MIN_STEADY_FRACTION)
