import numpy as np
from numpy.testing import assert_allclose

from sixstem.separation.consistency import distribute_residual
from tests.audio.signals import create_noise, create_tone


def test_silent_stems_sum_to_mix_afterwards():
    mix = create_noise()
    stems = np.zeros((3, *mix.shape), np.float32)

    distribute_residual(stems, mix)

    assert_allclose(stems.sum(axis=0), mix, atol=1e-6)


def test_residual_goes_to_the_stem_with_its_frequency():
    low_tone, high_tone = create_tone(frequency=100), create_tone(frequency=5000)
    stems = np.stack([0.8 * low_tone, high_tone])

    distribute_residual(stems, low_tone + high_tone)

    assert np.std(stems - [low_tone, high_tone]) < 1e-3


def test_correction_is_not_amplified_at_the_end():
    # One frame less than a multiple of the hop size ends at the edge of an STFT window.
    frame_count = 2**15 - 1
    residual = create_noise()[:, :frame_count]
    estimates = np.random.default_rng(1).standard_normal((2, 2, frame_count), np.float32)
    stems = estimates.copy()

    distribute_residual(stems, estimates.sum(axis=0) + residual)

    assert np.abs(stems - estimates).max() < 2 * np.abs(residual).max()
