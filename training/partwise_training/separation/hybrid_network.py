"""The base model's network: a full-band U-Net, a pitch network and a low-band U-Net in series."""

from dataclasses import dataclass

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from partwise_training.separation.features import BAND_COUNT, FEATURE_COUNT
from partwise_training.separation.low_band import COEFFICIENTS_PER_TRACK, LOW_BIN_COUNT
from partwise_training.separation.masks import LOGITS_PER_TRACK, compute_track_shares
from partwise_training.separation.network import MaskNetwork, NetworkSize
from partwise_training.separation.pitch_network import (
    HARMONIC_GROUPS,
    PITCH_COUNT,
    PitchNetwork,
    PitchNetworkSize,
)

PITCH_NETWORK_SIZE = PitchNetworkSize(pitch_channel_count=16, frame_channel_count=64)
INITIAL_PITCH_GAIN = 0.3
LOGIT_FEATURE_SCALE = 0.2


@dataclass(frozen=True)
class HybridNetworkSize:
    full_band: NetworkSize
    low_band: NetworkSize


class HybridNetwork(nn.Module):
    """Each stage adds to the logits of the one before.

    A U-Net alone is slow to learn harmonic grouping, which the pitch network supplies. About three
    quarters of the remaining error is in the lowest bins, so they get a wider U-Net of their own.
    """

    def __init__(self, size: HybridNetworkSize, track_count: int) -> None:
        super().__init__()
        self.track_count = track_count
        logit_count = LOGITS_PER_TRACK * track_count
        self.bands = MaskNetwork(size.full_band, BAND_COUNT, FEATURE_COUNT, logit_count)
        self.pitches = PitchNetwork(PITCH_NETWORK_SIZE, track_count)
        self.pitch_context = nn.Linear(
            len(HARMONIC_GROUPS) * track_count, PITCH_NETWORK_SIZE.pitch_channel_count, bias=False
        )
        self.pitch_gains = nn.Parameter(torch.full((logit_count, 1, 1), INITIAL_PITCH_GAIN))
        self.low_band = MaskNetwork(
            size.low_band,
            LOW_BIN_COUNT,
            input_count=FEATURE_COUNT + logit_count + track_count,
            output_count=logit_count + COEFFICIENTS_PER_TRACK * track_count,
        )

    def forward(self, features: Tensor) -> tuple[Tensor, Tensor]:
        """Return the mask logits and the coefficients of a LowBandFilter."""
        logits = self.compute_full_band_logits(features)
        update, coefficients = self.refine_low_band(
            features[:, :, :LOW_BIN_COUNT], logits[:, :, :LOW_BIN_COUNT]
        )
        return logits + F.pad(update, (0, 0, 0, BAND_COUNT - LOW_BIN_COUNT)), coefficients

    def compute_full_band_logits(self, features: Tensor) -> Tensor:
        logits: Tensor = self.bands(features.contiguous(memory_format=torch.channels_last))
        context = self.pitch_context(self._pool_harmonics(features, logits.detach()))
        update: Tensor = self.pitches(features, context)
        return logits + self.pitch_gains * update

    def refine_low_band(self, features: Tensor, logits: Tensor) -> tuple[Tensor, Tensor]:
        """Return an update of the low bins' `logits`, and the filter coefficients."""
        shares = compute_track_shares(logits[:, : self.track_count])
        inputs = torch.cat([features, LOGIT_FEATURE_SCALE * logits, 2 * shares], dim=1)
        outputs = self.low_band(inputs.contiguous(memory_format=torch.channels_last))
        outputs, logit_count = outputs.float().contiguous(), logits.shape[1]
        return outputs[:, :logit_count], outputs[:, logit_count:]

    def _pool_harmonics(self, features: Tensor, logits: Tensor) -> Tensor:
        """Return each track's share of each pitch's partials, as [batch, frame, pitch, channel]."""
        magnitudes = (2 * features[:, :1]).exp()
        shares = compute_track_shares(logits[:, : self.track_count])
        sums = (shares * magnitudes).mT @ self.pitches.combs.T
        ratios = sums / (sums.mean(dim=1, keepdim=True) + 1e-6) - 1
        return ratios.permute(0, 2, 3, 1).reshape(len(sums), sums.shape[2], PITCH_COUNT, -1)
