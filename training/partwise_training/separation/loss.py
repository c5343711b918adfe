"""The training objective, and the input that a detail model is trained on."""

import torch
from torch import Tensor

from partwise_training.separation.separator import Separator

SPECTRUM_DIMENSIONS = (-4, -3, -2, -1)
MAGNITUDE_LOSS_WEIGHT = 2.0
LEAKAGE_PROBABILITY = 0.5


def compute_track_spectra(separator: Separator, tracks: Tensor) -> Tensor:
    """Transform [batch, track, 2, frame], keeping the two leading dimensions."""
    spectra = separator.transform.compute_spectrum(tracks.flatten(0, 1))
    return torch.unflatten(spectra, 0, tracks.shape[:2])


def add_parent_leakage(spectra: Tensor, base: Separator, parent: str) -> Tensor:
    """Return a detail task's targets from `spectra`, whose last track is the accompaniment.

    For some of the batch, the targets become shares of the base model's estimate of `parent`,
    in proportion to each child's power, so that they include its leakage and its gaps.
    """
    mixture, children = spectra.sum(dim=1), spectra[:, :-1]
    estimate = base.apply_mask(mixture, base.estimate_masks(mixture), base.tracks.index(parent))
    power = children.square().sum(dim=2, keepdim=True)
    power = power + 1e-3 * power.mean(dim=SPECTRUM_DIMENSIONS, keepdim=True) + 1e-12
    leaky = estimate.unsqueeze(1) * power / power.sum(dim=1, keepdim=True)
    is_leaky = torch.rand(len(spectra), 1, 1, 1, 1, 1, device=spectra.device) < LEAKAGE_PROBABILITY
    parent_power = (
        children.sum(dim=1, keepdim=True).square().mean(SPECTRUM_DIMENSIONS, keepdim=True)
    )
    return torch.where(is_leaky, leaky, children) / (2 * parent_power + 0.01).sqrt()


def compute_loss(separator: Separator, targets: Tensor, is_merged: Tensor) -> Tensor:
    """Return the RMS plus the mean magnitude of each track's error, summed over the tracks.

    The RMS term follows the SDR metric and drives an absent track to silence. The magnitude term
    gives quiet high frequencies more weight. Tracks flagged in `is_merged` share one error.
    """
    mixture = targets.sum(dim=1)
    errors = separator.apply_masks(mixture, separator.estimate_masks(mixture)) - targets
    flags = is_merged[:, :, None, None, None, None]
    merged_count = flags.sum(dim=1, keepdim=True).clamp(min=1)
    errors = torch.where(flags, (errors * flags).sum(dim=1, keepdim=True) / merged_count, errors)
    power = errors.square().sum(dim=2).flatten(2)
    rms = (power.mean(dim=2) + 1e-4).sqrt()
    magnitude = (power + 1e-6).sqrt().mean(dim=2)
    return (rms + MAGNITUDE_LOSS_WEIGHT * magnitude).sum(dim=1).mean()
