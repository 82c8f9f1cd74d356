"""Conversion of a source file to stereo floating-point audio."""

from collections.abc import Iterable, Iterator
from itertools import chain, groupby
from pathlib import Path

import av
import numpy as np
import soxr

from sixstem.audio.container import check_duration, decode_packets, open_audio_packets
from sixstem.audio.errors import CorruptFileError, UnsupportedFormatError
from sixstem.audio.samples import CHANNEL_COUNT, Samples
from sixstem.audio.wav import WavFile, write_float_wav

_BLOCK_FRAME_COUNT = 2**16
# Admits float files on the 16-bit integer scale, and keeps sums of squares finite.
_MAX_AMPLITUDE = 2.0**16


def decode_audio(source_path: Path, output_path: Path) -> WavFile:
    """Decode source_path to a stereo float WAV file at the sample rate of its stems.

    Raises an AudioError subclass for a rejected file, and stops at the duration limit.
    """
    with open_audio_packets(source_path) as packets:
        frames = _limit_duration(decode_packets(packets))
        first_frame = next(frames)
        sample_rate = select_output_sample_rate(first_frame.sample_rate)
        blocks = _convert_frames(chain([first_frame], frames), sample_rate)
        mix = write_float_wav(output_path, (block for block in blocks if block.size), sample_rate)
    if mix.frame_count == 0:
        raise CorruptFileError("stream has no samples")
    return mix


def select_output_sample_rate(source_sample_rate: int) -> int:
    return 48_000 if source_sample_rate % 48_000 == 0 else 44_100


def _limit_duration(frames: Iterable[av.AudioFrame]) -> Iterator[av.AudioFrame]:
    duration_seconds = 0.0
    for frame in frames:
        duration_seconds += frame.samples / frame.sample_rate
        check_duration(duration_seconds)
        yield frame


def _convert_frames(frames: Iterable[av.AudioFrame], output_sample_rate: int) -> Iterator[Samples]:
    # MP3 and AAC streams can change their parameters between frames.
    frame_groups = groupby(
        frames, key=lambda frame: (frame.sample_rate, frame.layout.nb_channels, frame.format.name)
    )
    for (sample_rate, channel_count, _), frame_group in frame_groups:
        blocks = _convert_to_stereo(frame_group, channel_count)
        yield from _resample_blocks(blocks, sample_rate, output_sample_rate)


def _convert_to_stereo(frames: Iterable[av.AudioFrame], channel_count: int) -> Iterator[Samples]:
    # FFmpeg's conversion of mono to stereo attenuates by 3 dB, so mono is duplicated instead.
    layout = "mono" if channel_count == 1 else "stereo"
    converter = av.AudioResampler("fltp", layout, frame_size=_BLOCK_FRAME_COUNT)
    for frame in chain(frames, [None]):
        try:
            converted_frames = converter.resample(frame)
        except av.FFmpegError as error:
            raise UnsupportedFormatError(f"no downmix for {channel_count} channels") from error
        for converted_frame in converted_frames:
            block = converted_frame.to_ndarray().clip(-_MAX_AMPLITUDE, _MAX_AMPLITUDE)
            yield np.broadcast_to(np.nan_to_num(block), (CHANNEL_COUNT, converted_frame.samples))


def _resample_blocks(
    blocks: Iterable[Samples], input_sample_rate: int, output_sample_rate: int
) -> Iterator[Samples]:
    resampler = soxr.ResampleStream(input_sample_rate, output_sample_rate, CHANNEL_COUNT)
    for block in blocks:
        yield resampler.resample_chunk(block.T).T
    yield resampler.resample_chunk(np.empty((0, CHANNEL_COUNT), np.float32), last=True).T
