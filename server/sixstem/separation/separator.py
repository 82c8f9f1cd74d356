"""Separation of a whole song, one segment per thread."""

from collections import deque
from collections.abc import Callable, Generator
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import closing
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import soxr

from sixstem.audio.samples import Samples
from sixstem.audio.wav import PCM16_STEP, WavFile
from sixstem.separation.consistency import distribute_residual
from sixstem.separation.network import NETWORK_SAMPLE_RATE, SEGMENT_SECONDS, Network
from sixstem.separation.segments import calculate_start_frames, join_segments
from sixstem.separation.stem_buffer import open_stem_buffer
from sixstem.stems import StemKind

SegmentCallback = Callable[[int, int], None]
"""Receives the counts of completed segments and of all segments."""


@dataclass(frozen=True)
class Separator:
    network: Network
    thread_count: int

    def write_stems(
        self, mix: WavFile, result_directory: Path, on_segment: SegmentCallback
    ) -> None:
        """Write the six stem files of mix. on_segment runs on the calling thread."""
        start_frames = calculate_start_frames(
            mix.frame_count, _get_segment_frame_count(mix.sample_rate)
        )
        on_segment(0, len(start_frames))
        with (
            open_stem_buffer(result_directory) as stem_buffer,
            closing(self._separate_segments(mix, start_frames)) as segments,
        ):
            for index, block in enumerate(join_segments(segments, start_frames)):
                stem_buffer.append_block(block)
                on_segment(index + 1, len(start_frames))
            stem_buffer.write_wav_files(result_directory, mix.sample_rate)

    def _separate_segments(self, mix: WavFile, start_frames: list[int]) -> Generator[Samples]:
        """Yield the stems of each segment in order, holding a bounded number in memory."""
        executor = ThreadPoolExecutor(self.thread_count, thread_name_prefix="separation")
        futures: deque[Future[Samples]] = deque()
        try:
            for start_frame in start_frames:
                futures.append(executor.submit(self._separate_segment, mix, start_frame))
                if len(futures) == 2 * self.thread_count:
                    yield futures.popleft().result()
            while futures:
                yield futures.popleft().result()
        finally:
            executor.shutdown(cancel_futures=True)

    def _separate_segment(self, mix: WavFile, start_frame: int) -> Samples:
        segment_frame_count = _get_segment_frame_count(mix.sample_rate)
        samples = mix.read_samples(start_frame, segment_frame_count)
        if np.abs(samples).max() < PCM16_STEP / 2:
            return np.zeros((len(StemKind), *samples.shape), np.float32)

        frame_count = samples.shape[-1]
        segment = np.pad(samples, [(0, 0), (0, segment_frame_count - frame_count)])
        stems = self._estimate_stems(segment, mix.sample_rate)
        distribute_residual(stems, segment)
        return stems[..., :frame_count]

    def _estimate_stems(self, segment: Samples, sample_rate: int) -> Samples:
        # Demucs scales by the deviation of the mono mix, which is 0 when left equals minus right.
        scale = max(float(segment.std()), PCM16_STEP)
        normalized = (segment - float(segment.mean())) / scale
        stems = self.network(_resample(normalized, sample_rate, NETWORK_SAMPLE_RATE))
        return _resample(stems * scale, NETWORK_SAMPLE_RATE, sample_rate)


def _get_segment_frame_count(sample_rate: int) -> int:
    return int(SEGMENT_SECONDS * sample_rate)


def _resample(samples: Samples, input_sample_rate: int, output_sample_rate: int) -> Samples:
    if input_sample_rate == output_sample_rate:
        return samples
    return np.apply_along_axis(soxr.resample, -1, samples, input_sample_rate, output_sample_rate)
