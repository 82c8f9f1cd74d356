"""Files that both probing and decoding reject."""

import random

import pytest

from sixstem.audio.decoding import decode_audio
from sixstem.audio.errors import CorruptFileError, DurationExceededError, UnsupportedFormatError
from sixstem.audio.probing import probe_audio
from tests.audio.signals import create_tone, write_audio


@pytest.fixture(params=["probe_audio", "decode_audio"])
def read_source(request, tmp_path):
    output_path = tmp_path / "output.wav"
    readers = {
        "probe_audio": probe_audio,
        "decode_audio": lambda path: decode_audio(path, output_path),
    }
    yield readers[request.param]
    output_path.unlink(missing_ok=True)


@pytest.mark.parametrize(
    "content",
    [b"", b"not audio\n" * 1000, random.Random(0).randbytes(50_000)],
    ids=["empty", "text", "random"],
)
def test_non_audio_content_is_unsupported(read_source, tmp_path, content):
    path = tmp_path / "song.mp3"
    path.write_bytes(content)

    with pytest.raises(UnsupportedFormatError):
        read_source(path)


@pytest.mark.parametrize(("suffix", "codec"), [(".flac", "flac"), (".mka", "aac"), (".aac", "aac")])
def test_other_container_is_unsupported(read_source, tmp_path, suffix, codec):
    path = write_audio(tmp_path / f"song{suffix}", create_tone(), codec=codec)

    with pytest.raises(UnsupportedFormatError):
        read_source(path.rename(tmp_path / "song.mp3"))


@pytest.mark.parametrize(
    "playlist",
    [
        "ffconcat version 1.0\nfile other.mp3\n",
        "#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nother.mp3\n#EXT-X-ENDLIST\n",
    ],
    ids=["concat", "hls"],
)
def test_playlist_of_another_file_is_unsupported(read_source, tmp_path, monkeypatch, playlist):
    monkeypatch.chdir(tmp_path)
    write_audio(tmp_path / "other.mp3", create_tone())
    path = tmp_path / "song.m3u8"
    path.write_text(playlist)

    with pytest.raises(UnsupportedFormatError):
        read_source(path)


def test_unknown_codec_is_unsupported(read_source, tmp_path):
    path = write_audio(tmp_path / "song.m4a", create_tone(), codec="alac")
    path.write_bytes(path.read_bytes().replace(b"alac", b"zzzz"))

    with pytest.raises(UnsupportedFormatError):
        read_source(path)


def test_extreme_sample_rate_is_unsupported(read_source, tmp_path):
    path = write_audio(tmp_path / "song.wav", create_tone(800, 1), sample_rate=1)

    with pytest.raises(UnsupportedFormatError):
        read_source(path)


def test_m4a_without_index_is_corrupt(read_source, tmp_path):
    path = write_audio(tmp_path / "song.m4a", create_tone())
    path.write_bytes(path.read_bytes().partition(b"moov")[0])

    with pytest.raises(CorruptFileError):
        read_source(path)


def test_wav_without_samples_is_corrupt(read_source, tmp_path):
    path = write_audio(tmp_path / "song.wav", create_tone())
    content = path.read_bytes()
    path.write_bytes(content[: content.index(b"data") + 8])

    with pytest.raises(CorruptFileError):
        read_source(path)


def test_m4a_with_undecodable_packets_is_corrupt(read_source, tmp_path):
    path = write_audio(tmp_path / "song.m4a", create_tone())
    content = path.read_bytes()
    packets = content[content.index(b"mdat") + 4 : content.index(b"moov") - 4]
    path.write_bytes(content.replace(packets, bytes(len(packets))))

    with pytest.raises(CorruptFileError):
        read_source(path)


def test_long_mp3_with_short_duration_in_header_exceeds_limit(read_source, tmp_path):
    tone = create_tone(10, 8000, [0.5])
    path = write_audio(tmp_path / "song.mp3", tone, 8000)
    frames_path = write_audio(
        tmp_path / "frames.mp3", tone, 8000, write_xing="0", id3v2_version="0"
    )
    path.write_bytes(path.read_bytes() + 90 * frames_path.read_bytes())

    with pytest.raises(DurationExceededError):
        read_source(path)
