"""Faster CPU evaluation of the HTDemucs layers, with the same weights and results."""

from collections.abc import Callable

import torch
from demucs.htdemucs import HTDemucs
from torch import Tensor, nn

_CHUNK_ELEMENT_COUNT = 2**18


class CpuHTDemucs(HTDemucs):
    """Converts the output spectrograms to waveforms with less memory traffic."""

    def _mask(self, z: Tensor, m: Tensor) -> Tensor:
        # m is (batch, source, channel, frequency, time) in channels-last order. Transposing it
        # within each frequency row first keeps both copies in the CPU cache.
        rows = m.movedim(3, 1).contiguous().movedim(1, 3)
        spectra: Tensor = super()._mask(z, rows)  # type: ignore[no-untyped-call]
        return spectra

    def _ispec(self, z: Tensor, length: int | None = None, scale: int = 0) -> Tensor:
        # Inverting the STFT of all sources at once would be the memory peak of the network.
        invert_stft: Callable[..., Tensor] = super()._ispec
        return torch.stack([invert_stft(source, length, scale) for source in z.unbind(1)], dim=1)


class _MatmulConv1d(nn.Module):
    """A stride-1, same-length Conv1d as one matrix product.

    oneDNN pads channels to multiples of 16 and reorders its input and output, which costs more
    than the arithmetic of a convolution with as few as 6 channels.
    """

    def __init__(self, convolution: nn.Conv1d) -> None:
        super().__init__()
        self._kernel_size = convolution.kernel_size[0]
        self._dilation = convolution.dilation[0]
        # Shape: (kernel_size * output channel, input channel).
        self._weight = convolution.weight.detach().permute(2, 0, 1).flatten(end_dim=1)
        assert convolution.bias is not None
        self._bias = convolution.bias.detach().unsqueeze(1)

    def forward(self, inputs: Tensor) -> Tensor:
        products = torch.bmm(self._weight.expand(len(inputs), -1, -1), inputs)
        taps = products.chunk(self._kernel_size, dim=1)
        center_index = self._kernel_size // 2
        outputs = taps[center_index].add_(self._bias)
        for distance in range(1, center_index + 1):
            shift = distance * self._dilation
            outputs[..., shift:].add_(taps[center_index - distance][..., :-shift])
            outputs[..., :-shift].add_(taps[center_index + distance][..., shift:])
        return outputs


class _ChunkedBatch(nn.Module):
    """Applies a shape-preserving module in place, to batch chunks that fit in the CPU cache."""

    def __init__(self, module: nn.Module) -> None:
        super().__init__()
        self._module = module

    def forward(self, inputs: Tensor) -> Tensor:
        for chunk in torch.split(inputs, max(1, _CHUNK_ELEMENT_COUNT // inputs[0].numel())):
            chunk.copy_(self._module(chunk.contiguous()))
        return inputs


def optimize_layers(model: HTDemucs) -> None:
    """Modify model in place, for inference only. Its weights must already be loaded."""
    model.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    for layer in [*model.encoder, *model.decoder, *model.tencoder, *model.tdecoder]:
        dconv = layer.get_submodule("dconv")
        for name, module in list(dconv.named_modules()):
            if isinstance(module, nn.Conv1d):
                dconv.set_submodule(name, _MatmulConv1d(module))
    # The spectral layers pass their frequency rows to dconv as a batch.
    for layer in [*model.encoder, *model.decoder]:
        layer.dconv = _ChunkedBatch(layer.get_submodule("dconv"))
