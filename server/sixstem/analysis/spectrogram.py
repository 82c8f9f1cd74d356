"""An image of the whole song, with time from left to right and pitch from bottom to top."""

import math

import librosa
import numpy as np
from PIL import Image, ImageColor

from sixstem.analysis.constant_q import BIN_COUNT, BINS_PER_OCTAVE, calculate_cqt
from sixstem.analysis.signals import FloatArray, MonoSignal

# The largest texture that every phone can display.
MAX_WIDTH = 4096

# The transform halves the hop length once per octave.
_HOP_LENGTH_STEP = 256

# Offsets the falling spectrum of music, so that the melody is as visible as the bass.
_TILT_DB_PER_OCTAVE = 4
_DYNAMIC_RANGE_DB = 45
# Darkens the noise between the notes of a dense mix.
_GAMMA = 1.8
_BRIGHTEST_PERCENTILE = 99.9
_MIN_REFERENCE_MAGNITUDE = 0.01
_COLORS = ("#08090A", "#16123A", "#43288F", "#A445AE", "#FF7FA8", "#FFB56E", "#FFF4D6")


def render_spectrogram(signal: MonoSignal) -> Image.Image:
    """Return a palette image with one row per constant-Q bin and at most MAX_WIDTH columns."""
    hop_length = _HOP_LENGTH_STEP * math.ceil(signal.count_frames(_HOP_LENGTH_STEP) / MAX_WIDTH)
    magnitudes = calculate_cqt(signal, hop_length)
    octaves = np.arange(BIN_COUNT) / BINS_PER_OCTAVE
    magnitudes *= librosa.db_to_amplitude(_TILT_DB_PER_OCTAVE * octaves)
    brightest_magnitude = float(np.percentile(magnitudes, _BRIGHTEST_PERCENTILE))
    reference = max(brightest_magnitude, _MIN_REFERENCE_MAGNITUDE)
    decibels = librosa.amplitude_to_db(magnitudes, ref=reference, top_db=None)
    return _create_image(np.clip(1 + decibels / _DYNAMIC_RANGE_DB, 0, 1) ** _GAMMA)


def render_empty_spectrogram() -> Image.Image:
    return _create_image(np.zeros((1, BIN_COUNT)))


def _create_image(levels: FloatArray) -> Image.Image:
    """Map (frame, bin) levels in [0, 1] to _COLORS."""
    stops = np.linspace(0, 255, len(_COLORS))
    channels = np.array([ImageColor.getrgb(color) for color in _COLORS]).T
    palette = np.column_stack([np.interp(range(256), stops, channel) for channel in channels])
    image = Image.fromarray(np.round(levels.T[::-1] * 255).astype(np.uint8))
    image.putpalette(palette.astype(np.uint8).tobytes())
    return image
