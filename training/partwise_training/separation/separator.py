"""The whole separation model: transform, features, network and stereo masks."""

from collections.abc import Sequence
from contextlib import nullcontext
from dataclasses import asdict
from pathlib import Path
from typing import NamedTuple

import torch
from torch import Tensor, nn

from partwise_training.checkpoint import load_checkpoint, save_checkpoint
from partwise_training.separation.features import FeatureExtractor, get_row_bands
from partwise_training.separation.hybrid_network import HybridNetwork
from partwise_training.separation.network import NetworkSize
from partwise_training.separation.pitch_network import PitchNetwork, PitchNetworkSize
from partwise_training.separation.transform import HOP_LENGTH, ShortTimeTransform

CHUNK_FRAME_COUNT = 215 * HOP_LENGTH


class StereoMasks(NamedTuple):
    """A symmetric 2 x 2 channel matrix per track, band and frame. The tracks sum to identity.

    Unlike one gain per channel, a matrix can cancel a source by its stereo position.
    """

    direct: Tensor  # [batch, track, band, 2, frame]: left to left, right to right
    cross: Tensor  # [batch, track, band, 1, frame]: each channel to the opposite one


class Separator(nn.Module):
    def __init__(self, tracks: Sequence[str], size: NetworkSize | PitchNetworkSize) -> None:
        super().__init__()
        self.tracks = tuple(tracks)
        self.size = size
        self.transform = ShortTimeTransform()
        self.features = FeatureExtractor()
        self.network = (
            HybridNetwork(size, len(tracks))
            if isinstance(size, NetworkSize)
            else PitchNetwork(size, len(tracks))
        )
        self.row_bands = nn.Buffer(get_row_bands().int(), persistent=False)

    def estimate_masks(self, spectrum: Tensor) -> StereoMasks:
        return self.predict_masks(*self.features(spectrum))

    def predict_masks(self, features: Tensor, stereo_width: Tensor) -> StereoMasks:
        with torch.autocast("cuda", torch.bfloat16) if features.is_cuda else nullcontext():
            logits = self.network(features.contiguous(memory_format=torch.channels_last))
        if logits.requires_grad and logits.is_cpu:
            # PyTorch's CPU softmax is slow over a short last axis.
            mid, side, pan = logits.chunk(3, dim=1)
            mid, side, pan = mid.softmax(dim=1), side.softmax(dim=1), pan.tanh()
        else:
            # XNNPACK in TFLite 2.17 has no sum, and a softmax over the last axis only.
            mid, side, pan = logits.float().permute(0, 2, 3, 1).chunk(3, dim=3)
            mid, side, pan = (
                values.permute(0, 3, 1, 2).contiguous()
                for values in (mid.softmax(dim=3), side.softmax(dim=3), pan.tanh())
            )
        gain = 0.5 * (mid + side)
        pan = pan * gain * stereo_width[:, None]
        pan = pan - gain * (len(self.tracks) * pan.mean(dim=1, keepdim=True))
        return StereoMasks(torch.stack([gain + pan, gain - pan], dim=3), (mid - gain).unsqueeze(3))

    def apply_mask(self, spectrum: Tensor, masks: StereoMasks, track_index: int) -> Tensor:
        """Return the spectrum of one track."""
        direct, cross = (
            mask[:, track_index].index_select(1, self.row_bands).unsqueeze(1) for mask in masks
        )
        return direct * spectrum + cross * spectrum.flip(3)

    def forward(self, mixture: Tensor) -> Tensor:
        """Separate [batch, 2, frame_count] into [batch, track, 2, frame_count].

        `frame_count` must be an odd multiple of HOP_LENGTH.
        """
        spectrum = self.transform.compute_spectrum(mixture)
        masks = self.estimate_masks(spectrum)
        tracks = [
            self.transform.compute_audio(self.apply_mask(spectrum, masks, index))
            for index in range(len(self.tracks))
        ]
        return torch.stack(tracks, dim=1)


def save_separator(path: Path, separator: Separator) -> None:
    save_checkpoint(path, separator, {"tracks": separator.tracks, "size": asdict(separator.size)})


def load_separator(path: Path) -> Separator:
    weights, metadata = load_checkpoint(path)
    size_type = NetworkSize if "block_count" in metadata["size"] else PitchNetworkSize
    separator = Separator(metadata["tracks"], size_type(**metadata["size"]))
    separator.load_state_dict(weights)
    return separator.eval()
