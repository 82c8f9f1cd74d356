"""Block-wise WAV input and output.

soundfile is used only for input, since it does not report a full disk as OSError with errno ENOSPC.
"""

import wave
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

import av
import numpy as np
import soundfile

from sixstem.audio.samples import CHANNEL_COUNT, Samples

PCM16_STEP = 2**-15
PCM16_MAX_AMPLITUDE = 1 - PCM16_STEP


@dataclass(frozen=True)
class WavFile:
    path: Path
    sample_rate: int
    frame_count: int

    @property
    def duration_ms(self) -> int:
        return round(1000 * self.frame_count / self.sample_rate)

    def read_samples(self, start_frame: int, frame_count: int) -> Samples:
        """Return at most frame_count frames. Thread-safe."""
        samples: Samples = soundfile.read(self.path, frame_count, start_frame, dtype="float32")[0]
        return np.ascontiguousarray(samples.T)


def write_float_wav(path: Path, blocks: Iterable[Samples], sample_rate: int) -> WavFile:
    frame_count = 0
    with av.open(path.absolute(), "w", format="wav") as container:
        stream = container.add_stream("pcm_f32le", sample_rate, layout="stereo")
        for block in blocks:
            frame = av.AudioFrame.from_ndarray(block.T.ravel()[np.newaxis], "flt", "stereo")
            frame.sample_rate = sample_rate
            container.mux(stream.encode(frame))
            frame_count += frame.samples
    return WavFile(path, sample_rate, frame_count)


def write_pcm16_wav(path: Path, blocks: Iterable[Samples], sample_rate: int) -> None:
    """Write blocks, whose amplitude must not exceed PCM16_MAX_AMPLITUDE."""
    with path.open("wb") as file, wave.open(file, "wb") as writer:
        writer.setnchannels(CHANNEL_COUNT)
        writer.setsampwidth(np.dtype(np.int16).itemsize)
        writer.setframerate(sample_rate)
        for block in blocks:
            writer.writeframesraw(np.rint(block.T / PCM16_STEP).astype(np.int16).tobytes())
