"""The base model's mask network: the U-Net and the pitch network, trained together."""

import torch
from torch import Tensor, nn

from partwise_training.separation.network import MaskNetwork, NetworkSize
from partwise_training.separation.pitch_network import PitchNetwork, PitchNetworkSize

LOGITS_PER_TRACK = 3
PITCH_NETWORK_SIZE = PitchNetworkSize(pitch_channel_count=16, frame_channel_count=64)
INITIAL_PITCH_GAIN = 0.3


class HybridNetwork(nn.Module):
    """Adds the logits of both networks. The U-Net alone is slow to learn harmonic grouping."""

    def __init__(self, size: NetworkSize, track_count: int) -> None:
        super().__init__()
        output_count = LOGITS_PER_TRACK * track_count
        self.bands = MaskNetwork(size, output_count)
        self.pitches = PitchNetwork(PITCH_NETWORK_SIZE, track_count)
        self.pitch_gains = nn.Parameter(torch.full((output_count, 1, 1), INITIAL_PITCH_GAIN))

    def forward(self, features: Tensor) -> Tensor:
        logits: Tensor = self.bands(features) + self.pitch_gains * self.pitches(features)
        return logits
