import numpy as np
import pytest
import soundfile
from numpy.testing import assert_allclose, assert_array_equal

from sixstem.audio.decoding import decode_audio
from tests.audio.signals import SAMPLE_RATE, create_noise, create_tone, read_audio, write_audio


def decode_samples(source_path):
    return read_audio(decode_audio(source_path, source_path.with_name("mix.wav")).path)


def test_stereo_float_source_is_unchanged(tmp_path):
    noise = 5 * create_noise(4)

    assert_array_equal(decode_samples(write_audio(tmp_path / "song.wav", noise)), noise)


@pytest.mark.parametrize(
    ("suffix", "codec"),
    [
        (".wav", "pcm_u8"),
        (".wav", "pcm_s24le"),
        (".wav", "pcm_f64le"),
        (".aiff", "pcm_s16be"),
        (".m4a", "alac"),
    ],
)
def test_lossless_source_keeps_its_level(tmp_path, suffix, codec):
    path = write_audio(tmp_path / f"song{suffix}", create_tone(), codec=codec)

    assert_allclose(decode_samples(path), create_tone(), atol=2**-7)


@pytest.mark.parametrize("suffix", [".mp3", ".m4a"])
def test_encoder_delay_is_removed(tmp_path, suffix):
    impulse = np.zeros((2, SAMPLE_RATE), np.float32)
    impulse[:, 5000] = 0.9

    decoded = decode_samples(write_audio(tmp_path / f"song{suffix}", impulse))

    assert decoded[0].argmax() == 5000


def test_mono_is_copied_to_both_channels(tmp_path):
    path = write_audio(tmp_path / "song.wav", create_tone(channel_gains=[0.5]))

    assert_array_equal(decode_samples(path), create_tone(channel_gains=[0.5, 0.5]))


def test_surround_center_is_mixed_into_both_channels_at_equal_power(tmp_path):
    path = write_audio(tmp_path / "song.wav", create_tone(channel_gains=[0, 0, 1, 0, 0, 0]))

    assert_allclose(decode_samples(path), create_tone(channel_gains=[0.707, 0.707]), atol=1e-3)


@pytest.mark.parametrize("channel_count", [3, 4, 6, 8])
def test_multichannel_wav_without_layout_keeps_front_channels(tmp_path, channel_count):
    tone = create_tone(channel_gains=[0.5, 0.25] + [0] * (channel_count - 2))
    soundfile.write(tmp_path / "song.wav", tone.T, SAMPLE_RATE)

    assert_allclose(decode_samples(tmp_path / "song.wav"), tone[:2], atol=1e-4)


@pytest.mark.parametrize(
    ("source_rate", "expected_rate"),
    [(8000, 44_100), (32_000, 44_100), (48_000, 48_000), (88_200, 44_100), (96_000, 48_000)],
)
def test_resampling_keeps_pitch_phase_and_duration(tmp_path, source_rate, expected_rate):
    path = write_audio(tmp_path / "song.wav", create_tone(2, source_rate), source_rate)

    error = decode_samples(path) - create_tone(2, expected_rate)

    # The filter rings at the abrupt start and end of the tone.
    assert np.abs(error[:, 1000:-1000]).max() < 1e-3


def test_non_finite_samples_become_finite(tmp_path):
    tone = create_tone()
    tone[0, 100:103] = [np.nan, np.inf, -np.inf]

    assert np.isfinite(decode_samples(write_audio(tmp_path / "song.wav", tone))).all()


def test_damaged_last_frame_is_skipped(tmp_path):
    path = write_audio(tmp_path / "song.m4a", create_noise(2), movflags="faststart")
    path.write_bytes(path.read_bytes()[:-500])

    assert decode_audio(path, tmp_path / "mix.wav").duration_ms == pytest.approx(2000, abs=80)


def test_truncated_mp3_is_decoded_up_to_its_end(tmp_path):
    path = write_audio(tmp_path / "song.mp3", create_noise(2))
    path.write_bytes(path.read_bytes()[:-500] + b"\xff" * 100)

    assert decode_audio(path, tmp_path / "mix.wav").duration_ms == pytest.approx(2000, abs=80)


def test_stream_that_changes_sample_rate_and_channel_count_is_decoded_whole(tmp_path):
    options = {"write_xing": "0", "id3v2_version": "0"}
    stereo_path = write_audio(tmp_path / "stereo.mp3", create_tone(2), **options)
    mono_path = write_audio(tmp_path / "mono.mp3", create_tone(3, 32_000, [0.5]), 32_000, **options)
    path = tmp_path / "song.mp3"
    path.write_bytes(stereo_path.read_bytes() + mono_path.read_bytes())

    assert decode_audio(path, tmp_path / "mix.wav").duration_ms == pytest.approx(5000, abs=150)
