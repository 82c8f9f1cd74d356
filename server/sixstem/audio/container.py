"""Restricted access to the audio packets of an untrusted file."""

import re
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import BinaryIO, TypeAlias

import av
from av.container import InputContainer

from sixstem.audio.errors import CorruptFileError, DurationExceededError, UnsupportedFormatError

AudioPacket: TypeAlias = "av.Packet[av.AudioStream]"

MAX_DURATION_SECONDS = 15 * 60
# Encoder delay and frame padding lengthen a song that was cut at exactly the limit.
_DURATION_TOLERANCE_SECONDS = 0.5
_SUPPORTED_SAMPLE_RATES = range(4_000, 768_001)

_CONTAINER_OPTIONS = {
    "format_whitelist": "mp3,wav,mov,aiff",
    # No protocol has this name, so a demuxer cannot open another file or a URL.
    "protocol_whitelist": "none",
}
_CONTAINER_SIGNATURE = re.compile(rb"ID3|(RIFF|RF64)....WAVE|....ftyp|FORM....AIF[FC]", re.DOTALL)
_SIGNATURE_BYTE_COUNT = 12


@contextmanager
def open_audio_packets(path: Path) -> Iterator[Iterator[AudioPacket]]:
    """Open path and provide the packets of its first audio stream."""
    # FFmpeg's format detection uses the file's name. A file opened by descriptor has none.
    with (
        path.open("rb") as named_file,
        open(named_file.fileno(), "rb", closefd=False) as file,
        _open_container(file) as container,
    ):
        if not container.streams.audio:
            raise CorruptFileError("container has no audio stream")
        if container.streams.audio[0].codec_context is None:
            raise UnsupportedFormatError("audio codec has no decoder")
        yield _read_packets(container)


def decode_packets(packets: Iterable[AudioPacket]) -> Iterator[av.AudioFrame]:
    """Yield the decoded frames, skipping damaged packets as a player does.

    Raises CorruptFileError after the last packet unless most packets were decodable.
    """
    frame_count = damaged_packet_count = 0
    for packet in packets:
        try:
            frames = packet.decode()
        except av.FFmpegError:
            damaged_packet_count += 1
            continue
        for frame in frames:
            if frame.sample_rate not in _SUPPORTED_SAMPLE_RATES:
                raise UnsupportedFormatError(f"sample_rate {frame.sample_rate} is not supported")
            frame_count += 1
            yield frame
    if frame_count <= damaged_packet_count:
        raise CorruptFileError(
            f"stream has {frame_count} decodable frames and {damaged_packet_count} damaged packets"
        )


def check_duration(duration_seconds: float) -> None:
    if duration_seconds > MAX_DURATION_SECONDS + _DURATION_TOLERANCE_SECONDS:
        raise DurationExceededError(f"duration exceeds {MAX_DURATION_SECONDS} s")


def _open_container(file: BinaryIO) -> InputContainer:
    has_supported_signature = _CONTAINER_SIGNATURE.match(file.read(_SIGNATURE_BYTE_COUNT))
    file.seek(0)
    try:
        return av.open(file, "r", container_options=_CONTAINER_OPTIONS)
    except av.FFmpegError as error:
        if has_supported_signature:
            raise CorruptFileError(f"container is unreadable: {error.strerror}") from error
        raise UnsupportedFormatError("container is not MP3, WAV, M4A or AIFF") from error


def _read_packets(container: InputContainer) -> Iterator[AudioPacket]:
    # A truncated file ends at its last readable packet.
    with suppress(av.InvalidDataError):
        yield from container.demux(container.streams.audio[0])
