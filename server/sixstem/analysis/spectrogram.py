"""A picture of the whole song with time from left to right and pitch from bottom to top."""

import math
from functools import partial

import librosa
import numpy as np
from PIL import Image, ImageColor

from sixstem.analysis.signals import SAMPLE_RATE, FloatArray, MonoSignal
from sixstem.analysis.windows import WindowRunner, split_frames

# The largest texture that every phone can display.
MAX_WIDTH = 4096
ROWS_PER_OCTAVE = 36
HEIGHT = 7 * ROWS_PER_OCTAVE
MIN_FREQUENCY_HZ = 32.703  # C1

_MIN_HOP_LENGTH = 256
_WINDOW_SAMPLES = 30 * SAMPLE_RATE
_DYNAMIC_RANGE_DB = 42
_SILENCE_MAGNITUDE = 1e-3
_COLORS = ("#08090A", "#1B1740", "#4B2E9E", "#B04BB0", "#FF7FA8", "#FFB56E", "#FFF4D6")


def render_spectrogram(signal: MonoSignal) -> Image.Image:
    samples_per_column = signal.duration_seconds * SAMPLE_RATE / MAX_WIDTH
    hop_length = (int(samples_per_column) // _MIN_HOP_LENGTH + 1) * _MIN_HOP_LENGTH
    windows = split_frames(signal.count_frames(hop_length), _WINDOW_SAMPLES // hop_length, 0)
    magnitudes = WindowRunner().map_windows(partial(_calculate_cqt, signal, hop_length), windows)
    magnitudes *= 2 ** (0.6 * np.arange(HEIGHT) / ROWS_PER_OCTAVE)
    reference = max(float(np.percentile(magnitudes, 99.9)), _SILENCE_MAGNITUDE)
    decibels = librosa.amplitude_to_db(magnitudes, ref=reference, amin=1e-9, top_db=None)
    return _create_image(np.clip(1 + decibels / _DYNAMIC_RANGE_DB, 0, 1))


def render_empty_spectrogram() -> Image.Image:
    return _create_image(np.zeros((1, HEIGHT)))


def _calculate_cqt(signal: MonoSignal, hop_length: int, window: range) -> FloatArray:
    margin = math.ceil(1.5 * SAMPLE_RATE / hop_length)
    samples = signal.read_samples(
        (window.start - margin) * hop_length, (window.stop + margin) * hop_length
    )
    cqt = librosa.cqt(
        samples, hop_length=hop_length, n_bins=HEIGHT, bins_per_octave=ROWS_PER_OCTAVE
    )
    return np.abs(cqt.T[margin : margin + len(window)])


def _create_image(levels: FloatArray) -> Image.Image:
    """Map (frame, bin) levels in [0, 1] to _COLORS."""
    stops = np.linspace(0, 255, len(_COLORS))
    channels = np.array([ImageColor.getrgb(color) for color in _COLORS]).T
    palette = np.column_stack([np.interp(range(256), stops, channel) for channel in channels])
    image = Image.fromarray(np.round(levels.T[::-1] * 255).astype(np.uint8))
    image.putpalette(palette.astype(np.uint8).tobytes())
    return image
