"""Quick validation of an uploaded file."""

from dataclasses import dataclass
from pathlib import Path

from sixstem.audio.container import check_duration, decode_packets, open_audio_packets


@dataclass(frozen=True)
class AudioInfo:
    duration_ms: int
    sample_rate: int


def probe_audio(path: Path) -> AudioInfo:
    """Validate the file at path by decoding one frame and reading all packets.

    The duration is the sum of the packet durations, so it includes encoder padding and ignores
    the total that the header declares. Raises an AudioError subclass for a rejected file.
    """
    with open_audio_packets(path) as packets:
        sample_rate = next(decode_packets(packets)).sample_rate

    duration_seconds = 0.0
    with open_audio_packets(path) as packets:
        for packet in packets:
            if packet.duration and packet.time_base:
                duration_seconds += packet.duration * float(packet.time_base)
                check_duration(duration_seconds)
    return AudioInfo(duration_ms=round(duration_seconds * 1000), sample_rate=sample_rate)
