"""A U-Net over bands and frames with axial attention at the bottleneck.

Batch normalization and ReLU fold into the convolutions at export, so they cost nothing there.
"""

from dataclasses import dataclass
from itertools import pairwise

import torch
import torch.nn.functional as F
from torch import Tensor, nn

# (band, frame) downsampling factors between consecutive levels.
STRIDES = ((2, 1), (2, 2), (4, 1))
HEAD_WIDTH = 32


@dataclass(frozen=True)
class NetworkSize:
    """The channel count of each level, from the finest, and the number of bottleneck blocks."""

    channel_counts: tuple[int, int, int, int]
    block_count: int


def _append_activation(convolution: nn.Conv2d) -> nn.Sequential:
    return nn.Sequential(convolution, nn.BatchNorm2d(convolution.out_channels), nn.ReLU())


class ResidualConvolution(nn.Module):
    def __init__(self, channel_count: int) -> None:
        super().__init__()
        self.layers = _append_activation(
            nn.Conv2d(channel_count, channel_count, 3, padding=1, bias=False)
        )

    def forward(self, values: Tensor) -> Tensor:
        update: Tensor = self.layers(values)
        return values + update


class Upsampler(nn.Module):
    """A sub-pixel convolution. XNNPACK rejects transposed convolutions with float16 weights."""

    def __init__(self, input_count: int, output_count: int, stride: tuple[int, int]) -> None:
        super().__init__()
        self.stride = stride
        self.layers = _append_activation(
            nn.Conv2d(input_count, stride[0] * stride[1] * output_count, 1, bias=False)
        )

    def forward(self, values: Tensor) -> Tensor:
        batch_size, _, band_count, frame_count = values.shape
        band_stride, frame_stride = self.stride
        values = self.layers(values).permute(0, 2, 3, 1)
        values = values.reshape(batch_size * band_count, frame_count, band_stride, -1)
        shape = (batch_size, band_count * band_stride, frame_count * frame_stride, -1)
        return values.transpose(1, 2).reshape(shape).permute(0, 3, 1, 2)


class SelfAttention(nn.Module):
    """Attention along the third axis of [batch, row, position, channel]."""

    def __init__(self, channel_count: int) -> None:
        super().__init__()
        self.head_count = max(1, channel_count // (2 * HEAD_WIDTH))
        width = self.head_count * HEAD_WIDTH
        self.norm = nn.BatchNorm1d(channel_count)
        self.projections = nn.ModuleList(nn.Linear(channel_count, width) for _ in range(3))
        self.output = nn.Linear(width, channel_count)

    def forward(self, values: Tensor) -> Tensor:
        tokens = self.norm(values.flatten(0, 2))
        query, key, value = (
            projection(tokens)
            .view(-1, values.shape[2], self.head_count, HEAD_WIDTH)
            .transpose(1, 2)
            for projection in self.projections
        )
        attended = F.scaled_dot_product_attention(query, key, value).transpose(1, 2)
        update: Tensor = self.output(attended.reshape(*values.shape[:3], -1))
        return values + update


class BottleneckBlock(nn.Module):
    """Attention over frames, attention over bands, and a convolutional feed-forward layer."""

    def __init__(self, channel_count: int) -> None:
        super().__init__()
        hidden_count = 2 * channel_count
        self.frame_attention = SelfAttention(channel_count)
        self.band_attention = SelfAttention(channel_count)
        self.feed_forward = nn.Sequential(
            _append_activation(nn.Conv2d(channel_count, hidden_count, 1, bias=False)),
            _append_activation(
                nn.Conv2d(hidden_count, hidden_count, 3, padding=1, groups=hidden_count, bias=False)
            ),
            nn.Conv2d(hidden_count, channel_count, 1),
        )

    def forward(self, values: Tensor) -> Tensor:
        values = self.frame_attention(values.permute(0, 2, 3, 1))
        values = self.band_attention(values.transpose(1, 2)).transpose(1, 2)
        values = values.contiguous().permute(0, 3, 1, 2)
        update: Tensor = self.feed_forward(values)
        return values + update


class MaskNetwork(nn.Module):
    """Maps [batch, input_count, band, frame] to [batch, output_count, band, frame].

    The frame count must be even.
    """

    def __init__(
        self, size: NetworkSize, band_count: int, input_count: int, output_count: int
    ) -> None:
        super().__init__()
        first_count, *_, last_count = size.channel_counts
        self.input = _append_activation(
            nn.Conv2d(input_count, first_count, 3, padding=1, bias=False)
        )
        self.encoders, self.downsamplers = nn.ModuleList(), nn.ModuleList()
        self.upsamplers, self.decoders = nn.ModuleList(), nn.ModuleList()
        self.band_embeddings = nn.ParameterList()
        for (outer, inner), stride in zip(pairwise(size.channel_counts), STRIDES, strict=True):
            is_first_level = not self.encoders
            band_count //= stride[0]
            self.encoders.append(nn.Identity() if is_first_level else ResidualConvolution(outer))
            self.downsamplers.append(
                _append_activation(nn.Conv2d(outer, inner, stride, stride, bias=False))
            )
            self.band_embeddings.append(nn.Parameter(0.1 * torch.randn(inner, band_count, 1)))
            self.upsamplers.insert(0, Upsampler(inner, outer, stride))
            self.decoders.insert(0, ResidualConvolution(outer))
        self.bottleneck = nn.Sequential(
            *(BottleneckBlock(last_count) for _ in range(size.block_count))
        )
        self.output = nn.Conv2d(first_count, output_count, 1)
        nn.init.normal_(self.output.weight, std=0.01)

    def forward(self, features: Tensor) -> Tensor:
        values = self.input(features)
        skips = []
        for encoder, downsampler, embedding in zip(
            self.encoders, self.downsamplers, self.band_embeddings, strict=True
        ):
            skips.append(encoder(values))
            values = downsampler(skips[-1]) + embedding
        values = self.bottleneck(values)
        for upsampler, decoder in zip(self.upsamplers, self.decoders, strict=True):
            values = decoder(upsampler(values) + skips.pop())
        logits: Tensor = self.output(values)
        return logits
