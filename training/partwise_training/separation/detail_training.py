"""Trains a detail model on the mixtures of a Remixer."""

import math

from torch import Tensor

from partwise_training.separation.batches import BatchOptions
from partwise_training.separation.corpus import Corpus
from partwise_training.separation.loss import route_masks
from partwise_training.separation.masks import StereoMasks
from partwise_training.separation.remixer import Remixer
from partwise_training.separation.separator import BaseSeparator, DetailSeparator
from partwise_training.separation.task import Task
from partwise_training.separation.train import Trainer

# Errors below this share of the parent's energy are penalized quadratically, so an uncertain
# model splits a sound between tracks instead of giving all of it to the likeliest one.
ERROR_FLOOR = 0.1
CROSS_ENTROPY_WEIGHT = 0.3
MASK_FLOOR = 2e-3
POWER_FLOOR = 1e-9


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


def compute_detail_loss(masks: StereoMasks, statistics: Tensor, band_shares: Tensor) -> Tensor:
    """Return the tracks' relative RMS errors, plus the cross-entropy of masks and power shares.

    The error follows the SDR metric. The cross-entropy keeps its gradient where a mask is
    confidently wrong, and weights bands by magnitude, so that quiet partials also count.
    """
    powers = statistics[:, :, 0] + statistics[:, :, 1]
    parent_power = powers.sum(dim=1, keepdim=True).clamp(min=POWER_FLOOR)
    errors = compute_expected_error(masks, statistics).mean(dim=3) @ band_shares
    error_shares = errors / (parent_power.mean(dim=3) @ band_shares)
    error_loss = (error_shares + ERROR_FLOOR).sqrt() - math.sqrt(ERROR_FLOOR)

    magnitudes = (parent_power * band_shares[:, None]).sqrt()
    weights = powers * (magnitudes / magnitudes.sum(dim=(2, 3), keepdim=True) / parent_power)
    cross_entropy = -(weights * (masks.direct.mean(dim=3) + MASK_FLOOR).log()).sum(dim=(2, 3))
    return (error_loss + CROSS_ENTROPY_WEIGHT * cross_entropy).sum(dim=1).mean()


def transfer_separator(source: DetailSeparator, task: Task) -> DetailSeparator:
    """Return a model for `task` with every weight of `source` that fits its track count."""
    separator = DetailSeparator(task.tracks, source.network.size)
    shapes = {name: tensor.shape for name, tensor in separator.state_dict().items()}
    weights = {
        name: each for name, each in source.state_dict().items() if each.shape == shapes[name]
    }
    separator.load_state_dict(weights, strict=False)
    return separator


class DetailTrainer(Trainer[DetailSeparator]):
    """The frozen `base` model adds its leakage to some of the mixtures."""

    def __init__(
        self,
        separator: DetailSeparator,
        task: Task,
        corpus: Corpus,
        options: BatchOptions,
        base: BaseSeparator,
    ) -> None:
        device = corpus.samples.device
        super().__init__(separator.to(device), task, separator)
        self._remixer = Remixer(corpus, task, options, base.to(device))

    def _compute_batch_loss(self) -> Tensor:
        features, stereo_width, statistics, routing = self._remixer.draw_batch()
        masks = route_masks(routing, self._separator.predict_masks(features, stereo_width))
        return compute_detail_loss(masks, statistics, self._separator.features.band_shares)
