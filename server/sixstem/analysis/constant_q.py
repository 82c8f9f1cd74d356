"""The constant-Q transform of a signal: seven octaves from C1."""

import math

import librosa

from sixstem.analysis.signals import SAMPLE_RATE, FloatArray, MonoSignal
from sixstem.analysis.windows import WindowRunner, split_range

BINS_PER_OCTAVE = 36
BIN_COUNT = 7 * BINS_PER_OCTAVE

# Long windows amortize the filters, which librosa rebuilds on each call.
_WINDOW_SAMPLES = 45 * SAMPLE_RATE
# Half of the FFT of the lowest octave, so that adjacent windows join without a discontinuity.
_MARGIN_SAMPLES = 2**15


def calculate_cqt(
    signal: MonoSignal, hop_length: int, tuning_semitones: float = 0, thread_count: int = 1
) -> FloatArray:
    """Return the (frame, bin) magnitudes."""
    margin = math.ceil(_MARGIN_SAMPLES / hop_length)

    def transform_window(window: range) -> FloatArray:
        magnitudes = librosa.hybrid_cqt(
            signal.read_frames(window, hop_length, margin),
            sr=SAMPLE_RATE,
            hop_length=hop_length,
            fmin=librosa.note_to_hz("C1"),
            n_bins=BIN_COUNT,
            bins_per_octave=BINS_PER_OCTAVE,
            tuning=tuning_semitones * BINS_PER_OCTAVE / 12,
        )
        return magnitudes.T[margin : margin + len(window)]

    windows = split_range(signal.count_frames(hop_length), _WINDOW_SAMPLES // hop_length)
    return WindowRunner(thread_count).map_windows(transform_window, windows)
