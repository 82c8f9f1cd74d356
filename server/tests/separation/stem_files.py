"""A fake network, and assertions about stem files."""

import numpy as np
from numpy.testing import assert_allclose

from sixstem.audio.wav import PCM16_MAX_AMPLITUDE, PCM16_STEP
from sixstem.result_files import get_stem_path
from sixstem.stems import StemKind
from tests.audio.signals import read_audio

# Half a step for each of the six files, and a margin for float32 arithmetic.
SUM_TOLERANCE = 3.1 * PCM16_STEP
# As with the real network, the estimates do not add up to the input.
FAKE_STEM_GAINS = np.float32([0.3, 0.25, 0.15, 0.1, 0.06, 0.04])


def create_fake_network(stem_gains=FAKE_STEM_GAINS):
    def run_network(segment):
        assert segment.shape == (2, 343_980)
        return np.multiply.outer(np.float32(stem_gains), segment)

    return run_network


def read_stems(result_directory):
    """Return an array of shape (stem, channel, frame)."""
    return np.stack([read_audio(get_stem_path(result_directory, kind)) for kind in StemKind])


def assert_stems_sum_to_mix(stems, mix):
    """Allow for 16-bit rounding and, if a stem reaches full scale, for one common gain."""
    stem_sum = stems.sum(axis=0, dtype=np.float64)
    gain = 1
    if np.abs(stems).max() == PCM16_MAX_AMPLITUDE:
        gain = np.linalg.norm(stem_sum) / np.linalg.norm(mix.astype(np.float64))
    assert_allclose(stem_sum, gain * mix, rtol=0, atol=SUM_TOLERANCE)
