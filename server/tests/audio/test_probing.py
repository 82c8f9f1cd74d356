import subprocess
import sys

import pytest

from sixstem.audio.probing import AudioInfo, probe_audio
from tests.audio.signals import CODEC_BY_SUFFIX, create_tone, write_audio

ENCODER_PADDING_MS = 60


@pytest.mark.parametrize("suffix", CODEC_BY_SUFFIX)
def test_probe_audio_returns_duration_and_sample_rate(tmp_path, suffix):
    path = write_audio(tmp_path / f"song{suffix}", create_tone(2, 48_000), 48_000)

    info = probe_audio(path)

    assert info == AudioInfo(pytest.approx(2000, abs=ENCODER_PADDING_MS), 48_000)


@pytest.mark.parametrize("file_name", ["source", "song.mp3", "song.m3u8", "concat:a|b"])
def test_probe_audio_ignores_file_name(tmp_path, file_name):
    path = write_audio(tmp_path / "song.wav", create_tone(1)).rename(tmp_path / file_name)

    assert probe_audio(path).duration_ms == 1000


def test_probe_audio_ignores_excessive_duration_in_header(tmp_path):
    path = write_audio(tmp_path / "song.mp3", create_tone(2))
    content = bytearray(path.read_bytes())
    frame_count_offset = content.index(b"Info") + 8
    content[frame_count_offset : frame_count_offset + 4] = (1_000_000).to_bytes(4)
    path.write_bytes(content)

    assert probe_audio(path).duration_ms == pytest.approx(2000, abs=ENCODER_PADDING_MS)


def test_probe_audio_accepts_exactly_15_minutes(tmp_path):
    path = write_audio(tmp_path / "song.wav", create_tone(900, 4000, [0.5]), 4000, "pcm_u8")

    assert probe_audio(path).duration_ms == 900_000


def test_probe_audio_accepts_tags_that_are_not_utf8(tmp_path):
    path = write_audio(tmp_path / "song.wav", create_tone(1))
    before_tag, after_tag = path.read_bytes().split(b"Lavf")
    path.write_bytes(before_tag + "Café".encode("latin-1") + after_tag)

    assert probe_audio(path).duration_ms == 1000


def test_probing_does_not_import_torch():
    script = "import sys, sixstem.audio.probing; print('torch' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "False\n"
