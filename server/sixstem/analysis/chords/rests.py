"""Detection of the frames in which no chord can sound.

The networks normalize their input, so they would find chords in dither, in the leakage of drums
and vocals into the other stems, and in the side lobes of a pure tone.
"""

import numpy as np
from scipy.ndimage import maximum_filter1d

from sixstem.analysis.chords.network import FRAME_RATE, HOP_LENGTH
from sixstem.analysis.signals import FloatArray, IndexArray, MonoSignal
from sixstem.analysis.windows import WindowRunner, split_range

_SILENCE_LEVEL = 10 ** (-70 / 20)
_LEAKAGE_RATIO = 10 ** (-20 / 20)
_MIN_SECOND_CHROMA_RATIO = 0.2
_HOLD_FRAMES = round(FRAME_RATE)
_WINDOW_FRAMES = 500


def find_rest_frames(
    accompaniment: MonoSignal, drums_and_vocals: MonoSignal, thread_count: int
) -> IndexArray:
    min_levels = _SILENCE_LEVEL + _LEAKAGE_RATIO * _measure_levels(drums_and_vocals, thread_count)
    return np.flatnonzero(_measure_levels(accompaniment, thread_count) < min_levels)


def find_pure_tone_frames(chroma: FloatArray) -> IndexArray:
    *_, second_highest, highest = np.sort(_hold_peaks(chroma)).T
    return np.flatnonzero(second_highest < _MIN_SECOND_CHROMA_RATIO * highest)


def _measure_levels(signal: MonoSignal, thread_count: int) -> FloatArray:
    def measure_rms(window: range) -> FloatArray:
        frames = signal.read_frames(window, HOP_LENGTH).reshape(len(window), HOP_LENGTH)
        return np.asarray(frames.std(axis=1, keepdims=True))

    windows = split_range(signal.count_frames(HOP_LENGTH), _WINDOW_FRAMES)
    return _hold_peaks(WindowRunner(thread_count).map_windows(measure_rms, windows))


def _hold_peaks(values: FloatArray) -> FloatArray:
    """Return the maximum over the last _HOLD_FRAMES frames, which joins staccato and arpeggios."""
    origin = (_HOLD_FRAMES - 1) // 2
    return maximum_filter1d(values, _HOLD_FRAMES, axis=0, mode="constant", origin=origin)
