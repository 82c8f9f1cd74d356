import errno
import resource
from contextlib import contextmanager
from pathlib import Path

import numpy as np
import pytest
from numpy.testing import assert_allclose, assert_array_equal

from sixstem.audio.wav import PCM16_STEP, write_float_wav, write_pcm16_wav
from tests.audio.signals import SAMPLE_RATE, create_noise, read_audio

FULL_DEVICE = Path("/dev/full")


@contextmanager
def limit_file_size(byte_count):
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (byte_count, hard_limit))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, (soft_limit, hard_limit))


def test_write_pcm16_wav_rounds_to_nearest_step(tmp_path):
    noise = create_noise()

    write_pcm16_wav(tmp_path / "stem.wav", np.array_split(noise, 3, axis=1), SAMPLE_RATE)

    assert_allclose(read_audio(tmp_path / "stem.wav"), noise, atol=PCM16_STEP / 2)


def test_read_samples_stops_at_end_of_file(tmp_path):
    noise = create_noise()
    wav_file = write_float_wav(tmp_path / "mix.wav", [noise], SAMPLE_RATE)

    assert_array_equal(wav_file.read_samples(40_000, 10_000), noise[:, 40_000:])


@pytest.mark.skipif(not FULL_DEVICE.exists(), reason="this system has no /dev/full")
@pytest.mark.parametrize("write_wav", [write_float_wav, write_pcm16_wav])
def test_full_disk_raises_enospc(write_wav):
    with pytest.raises(OSError, check=lambda error: error.errno == errno.ENOSPC):
        write_wav(FULL_DEVICE, [create_noise()] * 3, SAMPLE_RATE)


@pytest.mark.parametrize("write_wav", [write_float_wav, write_pcm16_wav])
def test_write_error_after_the_header_keeps_its_errno(write_wav, tmp_path):
    with (
        pytest.raises(OSError, check=lambda error: error.errno == errno.EFBIG),
        limit_file_size(1_000_000),
    ):
        write_wav(tmp_path / "song.wav", [create_noise()] * 10, SAMPLE_RATE)
