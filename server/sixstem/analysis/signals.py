"""Random access to audio files in the format that the analysis models expect."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np
import soundfile
import soxr
from numpy.typing import NDArray

SAMPLE_RATE = 22_050

FloatArray = NDArray[np.floating]
IndexArray = NDArray[np.intp]


class MonoSignal:
    """The sum of audio files of equal rate and length, as one channel at SAMPLE_RATE."""

    def __init__(self, paths: Sequence[Path]) -> None:
        file_info = soundfile.info(paths[0])
        self._paths = paths
        self._file_sample_rate: int = file_info.samplerate
        self.duration_seconds: float = file_info.duration

    def count_frames(self, hop_length: int) -> int:
        """Return the number of frames if frame i is centred on sample i * hop_length."""
        return int(self.duration_seconds * SAMPLE_RATE) // hop_length + 1

    def read_frames(self, window: range, hop_length: int, margin: int = 0) -> FloatArray:
        """Return the samples of window and of margin frames either side, zero outside the files."""
        start, stop = (window.start - margin) * hop_length, (window.stop + margin) * hop_length
        rate_ratio = self._file_sample_rate / SAMPLE_RATE
        file_start = round(start * rate_ratio)
        total = np.zeros(round((stop - start + 1) * rate_ratio) + 1, dtype=np.float32)
        destination = total[max(-file_start, 0) :]
        for path in self._paths:
            block, _ = soundfile.read(
                path, len(destination), max(file_start, 0), dtype="float32", always_2d=True
            )
            channel_weights = np.full(block.shape[1], 1 / block.shape[1], dtype=np.float32)
            destination[: len(block)] += block @ channel_weights
        samples: FloatArray = soxr.resample(total, self._file_sample_rate, SAMPLE_RATE)
        return samples[: stop - start]
