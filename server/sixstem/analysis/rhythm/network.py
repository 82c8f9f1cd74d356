"""Inference with the small Beat This! model."""

from functools import partial
from pathlib import Path

import numpy as np
import onnxruntime
from scipy.ndimage import maximum_filter1d
from scipy.special import expit

from sixstem.analysis.signals import SAMPLE_RATE, FloatArray, MonoSignal
from sixstem.analysis.windows import WindowRunner, split_range
from sixstem.weights import BEAT_WEIGHTS, MEL_WEIGHTS, fetch_weight_file

FRAME_RATE = 50
# The network was trained to peak within this distance of a beat.
PEAK_RADIUS_FRAMES = 3

_HOP_LENGTH = SAMPLE_RATE // FRAME_RATE
# Attention is quadratic in the window length: the 1,500 frames used in training need about 1 GB
# per thread, and are no more accurate.
_WINDOW_FRAMES = 750
_OVERLAP_FRAMES = 50
# Covers half of the 1,024-sample FFT, so that no retained frame contains reflected samples.
_MARGIN_FRAMES = 2
# On the log1p scale of the mel spectrogram, on which digital silence is 0.
_SILENCE_LEVEL = 0.5
_SILENCE_LOGIT = -10


class BeatNetwork:
    def __init__(self, model_directory: Path) -> None:
        self._mel_session = _create_session(fetch_weight_file(MEL_WEIGHTS, model_directory))
        self._beat_session = _create_session(fetch_weight_file(BEAT_WEIGHTS, model_directory))

    def predict_probabilities(self, signal: MonoSignal, runner: WindowRunner) -> FloatArray:
        """Return the (frame, 2) probabilities of a beat and of a downbeat, at FRAME_RATE."""
        windows = split_range(signal.count_frames(_HOP_LENGTH), _WINDOW_FRAMES, _OVERLAP_FRAMES)
        return expit(runner.map_windows(partial(self._predict_logits, signal), windows))

    def _predict_logits(self, signal: MonoSignal, window: range) -> FloatArray:
        samples = signal.read_frames(window, _HOP_LENGTH, _MARGIN_FRAMES)
        (spectrogram,) = self._mel_session.run(None, {"audio_pcm": samples[np.newaxis]})
        spectrogram = spectrogram[:, _MARGIN_FRAMES : _MARGIN_FRAMES + len(window)]
        logits = self._beat_session.run(["beat", "downbeat"], {"spectrogram": spectrogram})
        # The network extrapolates the pulse into silence, such as that before the first note.
        levels = maximum_filter1d(spectrogram[0].max(axis=1), 2 * PEAK_RADIUS_FRAMES + 1)
        return np.where(levels > _SILENCE_LEVEL, np.concatenate(logits), _SILENCE_LOGIT).T


def _create_session(model_path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    # An arena would hold on to its memory, which separation and the other steps can reuse.
    options.enable_cpu_mem_arena = False
    options.enable_mem_pattern = False
    return onnxruntime.InferenceSession(model_path, options, providers=["CPUExecutionProvider"])
