"""The in-memory representation of audio."""

import numpy as np
from numpy.typing import NDArray

CHANNEL_COUNT = 2

Samples = NDArray[np.float32]
"""Audio whose last two axes are (channel, frame). Full scale is 1, and may be exceeded."""
