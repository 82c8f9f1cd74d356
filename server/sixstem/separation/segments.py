"""Division of a song into overlapping segments, and the crossfade that joins them."""

import math
from collections.abc import Iterable, Iterator

import numpy as np

from sixstem.audio.samples import Samples

# The network's error is elevated only within about 25 ms of a segment's ends; this is 156 ms.
MIN_OVERLAP_RATIO = 0.02


def calculate_start_frames(song_frame_count: int, segment_frame_count: int) -> list[int]:
    """Return the start frames of the fewest evenly spaced segments that cover the song."""
    last_start_frame = max(0, song_frame_count - segment_frame_count)
    max_stride = int(segment_frame_count * (1 - MIN_OVERLAP_RATIO))
    segment_count = math.ceil(last_start_frame / max_stride) + 1
    return [round(frame) for frame in np.linspace(0, last_start_frame, segment_count)]


def join_segments(segments: Iterable[Samples], start_frames: list[int]) -> Iterator[Samples]:
    """Yield one block per segment; the blocks are consecutive and cover the song.

    Overlaps are crossfaded linearly, in place. The weights add up to 1, so stems that sum to the
    mix in every segment still do afterwards.
    """
    strides = [*np.diff(start_frames), None]
    previous_tail = None
    for segment, stride in zip(segments, strides, strict=True):
        if previous_tail is not None:
            overlap_frame_count = previous_tail.shape[-1]
            head = segment[..., :overlap_frame_count]
            fade_out = np.linspace(1, 0, overlap_frame_count, dtype=np.float32)
            head += fade_out * (previous_tail - head)
        previous_tail = segment[..., stride:]
        yield segment[..., :stride]
