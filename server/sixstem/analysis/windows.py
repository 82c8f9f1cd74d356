"""Frame-wise processing of a long signal in overlapping windows of bounded length."""

import math
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from sixstem.analysis.signals import FloatArray
from sixstem.progress import FractionCallback


def ignore_progress(fraction: float) -> None:
    """The default FractionCallback."""


def split_range(total_length: int, max_length: int, overlap_length: int = 0) -> list[range]:
    """Cover range(total_length) with the fewest windows. Their lengths differ by at most 1."""
    stride_total = total_length - overlap_length
    window_count = max(1, math.ceil(stride_total / (max_length - overlap_length)))
    starts = [index * stride_total // window_count for index in range(window_count + 1)]
    return [range(start, next_start + overlap_length) for start, next_start in pairwise(starts)]


@dataclass(frozen=True)
class WindowRunner:
    thread_count: int = 1
    on_progress: FractionCallback = ignore_progress

    def map_windows(
        self, process_window: Callable[[range], FloatArray], windows: list[range]
    ) -> FloatArray:
        """Join the (frame, feature) outputs of process_window, cross-fading where they overlap."""
        outputs = []
        executor = ThreadPoolExecutor(self.thread_count)
        try:
            for output in executor.map(process_window, windows):
                outputs.append(output)
                self.on_progress(len(outputs) / len(windows))
        finally:
            executor.shutdown(cancel_futures=True)
        return _join_outputs(outputs, windows)


def _join_outputs(outputs: list[FloatArray], windows: list[range]) -> FloatArray:
    weighted_sum = np.zeros((windows[-1].stop, outputs[0].shape[1]), dtype=np.float32)
    weight_sum = np.zeros((windows[-1].stop, 1), dtype=np.float32)
    for output, window in zip(outputs, windows, strict=True):
        weights = np.bartlett(len(window) + 2)[1:-1, np.newaxis]
        weighted_sum[window.start : window.stop] += weights * output
        weight_sum[window.start : window.stop] += weights
    weighted_sum /= weight_sum
    return weighted_sum
