"""Mixture consistency: correction of estimated stems so that they sum to the mix."""

import torch
from torch import Tensor

from sixstem.audio.samples import Samples

_FFT_SIZE = 8192
_HOP_SIZE = _FFT_SIZE // 2
_WINDOW = torch.hann_window(_FFT_SIZE).sqrt()
_MAGNITUDE_FLOOR = 1e-12


def distribute_residual(stems: Samples, mix: Samples) -> None:
    """Add the part of mix that stems omit to stems, in proportion to their STFT magnitudes.

    stems is (stem, channel, frame) and mix is (channel, frame).
    """
    residual_spectra = _calculate_stft(mix - stems.sum(axis=0))
    magnitudes = [_calculate_magnitudes(stem) + _MAGNITUDE_FLOOR for stem in stems]
    residual_per_magnitude = residual_spectra / sum(magnitudes)
    for stem, stem_magnitudes in zip(stems, magnitudes, strict=True):
        stem += _invert_stft(residual_per_magnitude * stem_magnitudes, mix.shape[-1])


def _calculate_stft(samples: Samples) -> Tensor:
    # Without padding, only the tail of one window covers the last frames, and the inverse
    # transform amplifies the correction there to a click.
    padded = torch.nn.functional.pad(torch.from_numpy(samples), (0, _HOP_SIZE))
    return torch.stft(padded, _FFT_SIZE, _HOP_SIZE, window=_WINDOW, return_complex=True)


def _calculate_magnitudes(samples: Samples) -> Tensor:
    # NumPy's complex absolute value is several times faster than PyTorch's.
    return torch.from_numpy(abs(_calculate_stft(samples).numpy()))


def _invert_stft(spectra: Tensor, frame_count: int) -> Samples:
    return torch.istft(spectra, _FFT_SIZE, _HOP_SIZE, window=_WINDOW, length=frame_count).numpy()
