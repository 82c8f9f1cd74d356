"""Faster CPU evaluation of the HTDemucs layers, with the same weights and results."""

import torch
from demucs.demucs import DConv
from demucs.htdemucs import HTDemucs
from torch import Tensor, nn

_CHUNK_ELEMENT_COUNT = 2**18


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
        for chunk in inputs.split(max(1, _CHUNK_ELEMENT_COUNT // inputs[0].numel())):
            chunk.copy_(self._module(chunk.contiguous()))
        return inputs


def optimize_for_cpu(model: HTDemucs) -> None:
    """Modify model in place, for inference only."""
    model.to(memory_format=torch.channels_last)
    for layer in [*model.encoder, *model.decoder, *model.tencoder, *model.tdecoder]:
        _replace_convolutions(layer.dconv)
    # The spectral layers pass their frequency rows to dconv as a batch.
    for layer in [*model.encoder, *model.decoder]:
        layer.dconv = _ChunkedBatch(layer.dconv)


def _replace_convolutions(dconv: DConv) -> None:
    for block in dconv.layers:
        for index, module in enumerate(block):
            if isinstance(module, nn.Conv1d):
                block[index] = _MatmulConv1d(module)
