"""Trains a detail model on the band statistics of a Remixer."""

import math

import torch
from torch import Tensor

from partwise_training.separation.batches import BatchOptions
from partwise_training.separation.corpus import Corpus
from partwise_training.separation.features import BAND_WIDTHS, describe_levels
from partwise_training.separation.masks import StereoMasks
from partwise_training.separation.remixer import Remixer
from partwise_training.separation.separator import DetailSeparator, Separator
from partwise_training.separation.task import Task
from partwise_training.separation.train import Trainer

# Errors below this share of the parent's energy are penalized quadratically, so an uncertain
# model splits a sound between tracks instead of giving all of it to the likeliest one.
ERROR_FLOOR = 0.1
PARENT_ENERGY_FLOOR = 0.02
# A crop is shorter than the app's chunk, so it is not always at the chunk's mean level.
LEVEL_FEATURE_DEVIATION = 0.2


def simulate_features(statistics: Tensor) -> tuple[Tensor, Tensor]:
    """Return a pitch network's features and the stereo width of the sum of the tracks.

    Overlapping tracks interfere with a random phase, as they do in a real mixture.
    """
    powers = statistics[:, :, 0] + statistics[:, :, 1]
    overlap = 1 - powers.square().sum(dim=1) / (powers.sum(dim=1).square() + 1e-20)
    variance = overlap.relu() / powers.new_tensor(BAND_WIDTHS)[:, None]
    interference = 1 + (2 * variance).sqrt() * (math.pi * torch.rand_like(variance)).cos()
    left, right, product = (statistics.sum(dim=1) * interference.abs().unsqueeze(1)).unbind(1)
    mid, side = (left + right + 2 * product).relu(), (left + right - 2 * product).relu()
    levels, stereo_width, floor = describe_levels(mid, side)
    pan = (left - right) / (left + right + floor)
    return torch.stack([*levels, pan], dim=1), stereo_width


def compute_expected_error(masks: StereoMasks, statistics: Tensor) -> Tensor:
    """Return the error power [batch, track, band, frame] for uncorrelated tracks."""
    total_left, total_right, total_product = statistics.sum(dim=1, keepdim=True).unbind(2)
    left_power, right_power, product = statistics.unbind(2)
    left, right = masks.direct.unbind(3)
    cross = masks.cross.squeeze(3)
    cross_terms = cross * (total_left + total_right) + (left + right) * (2 * total_product)
    return (
        left * (left * total_left - 2 * left_power)
        + right * (right * total_right - 2 * right_power)
        + cross * (cross_terms - 4 * product)
        + (left_power + right_power)
    )


class DetailTrainer(Trainer[DetailSeparator]):
    """The frozen `base` model adds its leakage to some of the mixtures."""

    def __init__(
        self,
        separator: DetailSeparator,
        task: Task,
        corpus: Corpus,
        options: BatchOptions,
        base: Separator,
    ) -> None:
        device = corpus.samples.device
        super().__init__(separator.to(device), task, separator)
        self._remixer = Remixer(corpus, task, options, base.to(device))

    def _compute_batch_loss(self) -> Tensor:
        tracks, routing = self._remixer.draw_batch()
        features, stereo_width = simulate_features(tracks)
        features[:, :2] += LEVEL_FEATURE_DEVIATION * torch.randn_like(features[:, :1, :1, :1])
        masks = self._separator.predict_masks(features, stereo_width)
        masks = StereoMasks(*((routing @ mask.flatten(2)).view(mask.shape) for mask in masks))
        band_shares = self._separator.features.band_shares
        errors = compute_expected_error(masks, tracks).mean(dim=3) @ band_shares
        energies = tracks[:, :, :2].mean(dim=4).sum(dim=(1, 2)) @ band_shares
        shares = errors / (energies.unsqueeze(1) + PARENT_ENERGY_FLOOR)
        return ((shares + ERROR_FLOOR).sqrt() - math.sqrt(ERROR_FLOOR)).sum(dim=1).mean()
