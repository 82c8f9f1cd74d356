"""Mixture consistency: correction of estimated stems so that they sum to the mix."""

import torch

from sixstem.audio.samples import Samples

_FFT_SIZE = 2048
_HOP_SIZE = _FFT_SIZE // 2
_MAGNITUDE_FLOOR = 1e-12


def distribute_residual(stems: Samples, mix: Samples) -> Samples:
    """Add the part of mix that stems omit, in proportion to each stem's STFT magnitude.

    stems is (stem, channel, frame) and mix is (channel, frame).
    """
    stem_tensor = torch.from_numpy(stems)
    residual = torch.from_numpy(mix) - stem_tensor.sum(dim=0)
    magnitudes = _calculate_stft(stem_tensor).abs() + _MAGNITUDE_FLOOR
    corrections = magnitudes / magnitudes.sum(dim=0) * _calculate_stft(residual)
    return (stem_tensor + _invert_stft(corrections, mix.shape[-1])).numpy()


def _calculate_stft(samples: torch.Tensor) -> torch.Tensor:
    window = torch.hann_window(_FFT_SIZE)
    spectra = torch.stft(
        samples.flatten(end_dim=-2), _FFT_SIZE, _HOP_SIZE, window=window, return_complex=True
    )
    return spectra.reshape(*samples.shape[:-1], *spectra.shape[-2:])


def _invert_stft(spectra: torch.Tensor, frame_count: int) -> torch.Tensor:
    window = torch.hann_window(_FFT_SIZE)
    samples: torch.Tensor = torch.istft(
        spectra.flatten(end_dim=-3), _FFT_SIZE, _HOP_SIZE, window=window, length=frame_count
    )
    return samples.reshape(*spectra.shape[:-2], frame_count)
