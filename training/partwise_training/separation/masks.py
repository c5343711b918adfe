"""Stereo masks, and their computation from a network's logits."""

from typing import NamedTuple

import torch
from torch import Tensor

LOGITS_PER_TRACK = 3


class StereoMasks(NamedTuple):
    """A symmetric 2 x 2 channel matrix per track, band and frame. The tracks sum to identity.

    Unlike one gain per channel, a matrix can cancel a source by its stereo position.
    """

    direct: Tensor  # [batch, track, band, 2, frame]: left to left, right to right
    cross: Tensor  # [batch, track, band, 1, frame]: each channel to the opposite one


def compute_track_shares(logits: Tensor) -> Tensor:
    """Return the softmax over the tracks of [batch, track, band, frame]."""
    if logits.requires_grad and logits.is_cpu:
        # PyTorch's CPU softmax is slow over a short last axis.
        return logits.softmax(dim=1)
    # XNNPACK in TFLite 2.17 has no sum, and a softmax over the last axis only.
    return logits.permute(0, 2, 3, 1).softmax(dim=3).permute(0, 3, 1, 2).contiguous()


def convert_logits_to_masks(logits: Tensor, stereo_width: Tensor) -> StereoMasks:
    """Convert mid, side and pan logits [batch, LOGITS_PER_TRACK * track, band, frame]."""
    mid, side, pan = logits.float().contiguous().chunk(LOGITS_PER_TRACK, dim=1)
    mid, side = compute_track_shares(mid), compute_track_shares(side)
    gain = 0.5 * (mid + side)
    pan = pan.tanh() * gain * stereo_width[:, None]
    pan = pan - gain * (pan.shape[1] * pan.mean(dim=1, keepdim=True))
    return StereoMasks(torch.stack([gain + pan, gain - pan], dim=3), (mid - gain).unsqueeze(3))
