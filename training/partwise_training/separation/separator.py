"""The whole separation models: transform, features, network and stereo masks."""

from abc import ABC, abstractmethod
from collections.abc import Iterator, Sequence
from dataclasses import asdict
from pathlib import Path

import torch
from torch import Tensor, nn

from partwise_training.checkpoint import load_checkpoint, save_checkpoint
from partwise_training.separation.features import FeatureExtractor, get_row_bands
from partwise_training.separation.hybrid_network import HybridNetwork, HybridNetworkSize
from partwise_training.separation.low_band import LowBandFilter
from partwise_training.separation.masks import StereoMasks, convert_logits_to_masks
from partwise_training.separation.network import NetworkSize
from partwise_training.separation.note_network import NoteNetwork, NoteNetworkSize
from partwise_training.separation.transform import HOP_LENGTH, ShortTimeTransform

CHUNK_FRAME_COUNT = 215 * HOP_LENGTH

SeparatorSize = HybridNetworkSize | NoteNetworkSize


def _enable_mixed_precision(features: Tensor) -> torch.autocast:
    return torch.autocast(features.device.type, torch.bfloat16, enabled=features.is_cuda)


class Separator(nn.Module, ABC):
    def __init__(self, tracks: Sequence[str], size: SeparatorSize) -> None:
        super().__init__()
        self.tracks = tuple(tracks)
        self.size = size
        self.transform = ShortTimeTransform()
        self.features = FeatureExtractor()
        self.row_bands = nn.Buffer(get_row_bands().int(), persistent=False)

    @abstractmethod
    def estimate_spectra(self, spectrum: Tensor) -> Iterator[Tensor]:
        """Yield the spectrum of each track. One at a time keeps the exported graph's memory low."""

    def apply_mask(self, spectrum: Tensor, masks: StereoMasks, track_index: int) -> Tensor:
        direct, cross = (
            mask[:, track_index].index_select(1, self.row_bands).unsqueeze(1) for mask in masks
        )
        return direct * spectrum + cross * spectrum.flip(3)

    def forward(self, mixture: Tensor) -> Tensor:
        """Separate [batch, 2, frame_count] into [batch, track, 2, frame_count].

        `frame_count` must be an odd multiple of HOP_LENGTH.
        """
        spectra = self.estimate_spectra(self.transform.compute_spectrum(mixture))
        return torch.stack(list(map(self.transform.compute_audio, spectra)), dim=1)


class BaseSeparator(Separator):
    def __init__(self, tracks: Sequence[str], size: HybridNetworkSize) -> None:
        super().__init__(tracks, size)
        self.network = HybridNetwork(size, len(tracks))
        self.low_band_filter = LowBandFilter()

    def estimate_filters(self, spectrum: Tensor) -> tuple[StereoMasks, Tensor]:
        """Return the masks, and the corrections to add to the low bins of the masked spectrum."""
        features, stereo_width = self.features(spectrum)
        with _enable_mixed_precision(features):
            logits, coefficients = self.network(features)
        masks = convert_logits_to_masks(logits, stereo_width)
        bins = self.low_band_filter.select_bins(spectrum)
        return masks, self.low_band_filter(bins, masks, coefficients)

    def estimate_spectra(self, spectrum: Tensor) -> Iterator[Tensor]:
        masks, corrections = self.estimate_filters(spectrum)
        for index in range(len(self.tracks)):
            masked = self.apply_mask(spectrum, masks, index)
            yield self.low_band_filter.add_to_bins(masked, corrections[:, index])


class DetailSeparator(Separator):
    def __init__(self, tracks: Sequence[str], size: NoteNetworkSize) -> None:
        super().__init__(tracks, size)
        self.network = NoteNetwork(size, len(tracks))

    def predict_masks(self, features: Tensor, stereo_width: Tensor) -> StereoMasks:
        with _enable_mixed_precision(features):
            logits = self.network(features)
        return convert_logits_to_masks(logits, stereo_width)

    def estimate_spectra(self, spectrum: Tensor) -> Iterator[Tensor]:
        masks = self.predict_masks(*self.features(spectrum))
        return (self.apply_mask(spectrum, masks, index) for index in range(len(self.tracks)))


def create_separator(tracks: Sequence[str], size: SeparatorSize) -> Separator:
    if isinstance(size, HybridNetworkSize):
        return BaseSeparator(tracks, size)
    return DetailSeparator(tracks, size)


def save_separator(path: Path, separator: Separator) -> None:
    save_checkpoint(path, separator, {"tracks": separator.tracks, "size": asdict(separator.size)})


def load_separator(path: Path) -> Separator:
    weights, metadata = load_checkpoint(path)
    fields = metadata["size"]
    size = (
        HybridNetworkSize(**{name: NetworkSize(**each) for name, each in fields.items()})
        if "low_band" in fields
        else NoteNetworkSize(**fields)
    )
    separator = create_separator(metadata["tracks"], size)
    separator.load_state_dict(weights)
    return separator.eval()
