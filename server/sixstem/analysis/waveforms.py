"""Peak amplitudes of the mix and of each stem."""

import base64
from collections.abc import Iterator, Mapping, Sequence
from contextlib import ExitStack
from pathlib import Path

import numpy as np
import soundfile

from sixstem.analysis.schemas import Waveforms
from sixstem.analysis.signals import FloatArray
from sixstem.stems import StemKind

PEAKS_PER_SECOND = 50

EMPTY_WAVEFORMS = Waveforms(
    peaks_per_second=PEAKS_PER_SECOND, mix="", stems=dict.fromkeys(StemKind, "")
)


def calculate_waveforms(stem_paths: Mapping[StemKind, Path]) -> Waveforms:
    """Return the waveforms of the 16-bit files in stem_paths and of their sum."""
    peak_blocks = list(_read_peak_blocks(list(stem_paths.values())))
    if not peak_blocks:
        return EMPTY_WAVEFORMS
    peaks = np.concatenate(peak_blocks, axis=1)
    quantized_peaks = np.round(peaks * 255 / max(peaks.max(), 1)).astype(np.uint8)
    mix, *stems = (base64.b64encode(row.tobytes()).decode() for row in quantized_peaks)
    return Waveforms(
        peaks_per_second=PEAKS_PER_SECOND, mix=mix, stems=dict(zip(stem_paths, stems, strict=True))
    )


def _read_peak_blocks(paths: Sequence[Path]) -> Iterator[FloatArray]:
    """Yield the (1 + file, interval) peaks of each second. Row 0 is the sum of the files."""
    with ExitStack() as stack:
        files = [stack.enter_context(soundfile.SoundFile(path)) for path in paths]
        sample_rate, channel_count = files[0].samplerate, files[0].channels
        interval_starts = np.arange(PEAKS_PER_SECOND) * sample_rate // PEAKS_PER_SECOND
        sample_indices = interval_starts * channel_count
        for _ in range(0, files[0].frames, sample_rate):
            stems = [file.read(sample_rate, dtype="int16").ravel() for file in files]
            samples = np.array([np.sum(stems, axis=0, dtype=np.float32), *stems], dtype=np.float32)
            block_indices = sample_indices[sample_indices < samples.shape[1]]
            yield np.maximum.reduceat(np.abs(samples), block_indices, axis=1)
