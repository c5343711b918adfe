"""The training objective."""

import torch
from torch import Tensor

from partwise_training.separation.low_band import LOW_BIN_COUNT
from partwise_training.separation.masks import StereoMasks
from partwise_training.separation.separator import BaseSeparator, Separator

MAGNITUDE_LOSS_WEIGHT = 2.0
CROSS_ENTROPY_WEIGHT = 0.6
# Powers relative to the mixture's. Errors below these floors give little gradient.
RMS_POWER_FLOOR = 1e-4
MAGNITUDE_POWER_FLOOR = 1e-6
# These keep the cross-entropy finite for a zero mask and for silence.
SHARE_FLOOR = 1e-4
TOTAL_POWER_FLOOR = 1e-9


def measure_correlations(separator: Separator, mixture: Tensor, targets: Tensor) -> list[Tensor]:
    """Return four band averages [batch, track, band, frame] of products with each target.

    They are: left by left, right by right, both opposite channels, and the target's own power.
    """
    left, right = mixture.unsqueeze(1).unbind(4)
    target_left, target_right = targets.unbind(4)
    products = (
        left * target_left,
        right * target_right,
        right * target_left + left * target_right,
        target_left.square() + target_right.square(),
    )
    return [separator.features.pool_rows(each[:, :, 0] + each[:, :, 1]) for each in products]


def compute_error_power(
    separator: Separator, masks: StereoMasks, mixture: Tensor, correlations: list[Tensor]
) -> Tensor:
    """Return |masked mixture - target|^2 as [batch, track, band, frame], summed over channels.

    Masks are constant within a band, so the square is expanded and only band averages carry
    gradients. That is many times cheaper than differentiating the masked spectra.
    `correlations` comes from `measure_correlations` on `mixture` and the targets.
    """
    left_power, right_power, cross_power, power = measure_correlations(
        separator, mixture, mixture.unsqueeze(1)
    )
    left_match, right_match, cross_match, target_power = correlations
    left, right = masks.direct.unbind(3)
    cross = masks.cross.squeeze(3)
    return (
        left * (left * left_power - 2 * left_match)
        + right * (right * right_power - 2 * right_match)
        + cross * (cross * power + (left + right) * cross_power - 2 * cross_match)
        + target_power
    ).clamp(min=0)


def route_tracks(routing: Tensor, values: Tensor) -> Tensor:
    """Sum the tracks of `values` [batch, track, ...] that share a target."""
    return (routing @ values.flatten(2)).view(values.shape)


def route_masks(routing: Tensor, masks: StereoMasks) -> StereoMasks:
    return StereoMasks(*(route_tracks(routing, mask) for mask in masks))


def compute_low_band_error_power(
    masks: StereoMasks, corrections: Tensor, target_bins: Tensor
) -> Tensor:
    """Return the error power of the low bins, whose estimates include `corrections`."""
    mixture = target_bins.sum(dim=1, keepdim=True)
    direct, cross = (mask[:, :, None, :LOW_BIN_COUNT] for mask in masks)
    errors = direct * mixture + cross * mixture.flip(4) + corrections - target_bins
    return errors.square().sum(dim=(2, 4))


def reduce_error_power(
    power: Tensor, band_shares: Tensor, remaining_power: Tensor | float = 0.0
) -> Tensor:
    """Return the RMS plus the mean magnitude of each track's error, summed over the tracks.

    The RMS term follows the SDR metric and drives an absent track to silence. The magnitude term
    gives quiet high frequencies more weight. `remaining_power` [batch, track] is the weighted
    error of any bands that `power` [batch, track, band, frame] leaves out.
    """
    rms = (0.5 * (power.mean(dim=3) @ band_shares + remaining_power) + RMS_POWER_FLOOR).sqrt()
    magnitude = (0.5 * power + MAGNITUDE_POWER_FLOOR).sqrt().mean(dim=3) @ band_shares
    return (rms + MAGNITUDE_LOSS_WEIGHT * magnitude).sum(dim=1).mean()


def compute_cross_entropy(masks: StereoMasks, target_power: Tensor, band_shares: Tensor) -> Tensor:
    """Return the cross-entropy of the mid masks against each track's share of `target_power`.

    The error terms lose their gradient where the softmax saturates on the wrong track. This term
    keeps it. Each band and frame of [batch, track, band, frame] is weighted by its magnitude.
    """
    total_power = target_power.sum(dim=1, keepdim=True) + TOTAL_POWER_FLOOR
    weights = total_power.sqrt()
    weights = weights / (weights.mean(dim=3) @ band_shares)[:, :, None, None]
    shares = masks.direct.mean(dim=3) + masks.cross.squeeze(3)
    entropy = -target_power / total_power * (shares + SHARE_FLOOR).log()
    return ((weights * entropy).mean(dim=3) @ band_shares).sum(dim=1).mean()


def compute_loss(separator: BaseSeparator, targets: Tensor, routing: Tensor) -> Tensor:
    """`routing` [batch, target, track] sums the estimates that share a target."""
    mixture = targets.sum(dim=1)
    masks, corrections = separator.estimate_filters(mixture)
    masks, corrections = route_masks(routing, masks), route_tracks(routing, corrections)
    target_bins = separator.low_band_filter.select_bins(targets)
    low_power = compute_low_band_error_power(masks, corrections, target_bins)
    correlations = measure_correlations(separator, mixture, targets)
    high_power = compute_error_power(separator, masks, mixture, correlations)[:, :, LOW_BIN_COUNT:]
    power = torch.cat([low_power, high_power], dim=2)
    band_shares = separator.features.band_shares
    *_, target_power = correlations
    cross_entropy = compute_cross_entropy(masks, target_power, band_shares)
    return reduce_error_power(power, band_shares) + CROSS_ENTROPY_WEIGHT * cross_entropy
