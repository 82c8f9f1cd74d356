"""Disk storage of floating-point stems until their common gain is known."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO

import numpy as np

from sixstem.audio.samples import CHANNEL_COUNT, Samples
from sixstem.audio.wav import PCM16_MAX_AMPLITUDE, write_pcm16_wav
from sixstem.result_files import get_stem_path
from sixstem.stems import StemKind

_READ_BYTE_COUNT = 2**19


class StemBuffer:
    def __init__(self, files: dict[StemKind, IO[bytes]]) -> None:
        self._files = files
        self._peak_amplitude = 0.0

    def append_block(self, stems: Samples) -> None:
        """Append stems of shape (stem, channel, frame)."""
        for file, samples in zip(self._files.values(), stems, strict=True):
            self._peak_amplitude = max(self._peak_amplitude, float(np.abs(samples).max()))
            file.write(np.column_stack(tuple(samples)).data)

    def write_wav_files(self, result_directory: Path, sample_rate: int) -> None:
        """Write the 16-bit stem files. If one would clip, the same gain attenuates all."""
        gain = PCM16_MAX_AMPLITUDE / max(self._peak_amplitude, PCM16_MAX_AMPLITUDE)

        def write_stem(kind: StemKind) -> None:
            blocks = (gain * block for block in self._read_blocks(kind))
            write_pcm16_wav(get_stem_path(result_directory, kind), blocks, sample_rate)

        with ThreadPoolExecutor(thread_name_prefix="stem-output") as executor:
            list(executor.map(write_stem, StemKind))

    def _read_blocks(self, kind: StemKind) -> Iterator[Samples]:
        with self._files[kind] as file:
            file.seek(0)
            while data := file.read(_READ_BYTE_COUNT):
                yield np.frombuffer(data, np.float32).reshape(-1, CHANNEL_COUNT).T


@contextmanager
def open_stem_buffer(directory: Path) -> Iterator[StemBuffer]:
    """Provide a buffer of unnamed files in directory, so that a killed process leaves none."""
    with ExitStack() as stack:
        yield StemBuffer(
            {kind: stack.enter_context(TemporaryFile(dir=directory)) for kind in StemKind}
        )
