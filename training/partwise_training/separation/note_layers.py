"""Layers of the note network. Sums are written as means, which XNNPACK supports."""

import torch
from torch import Tensor, nn

from partwise_training.separation.masks import compute_track_shares
from partwise_training.separation.pitch_features import BAND_CUE_COUNT

CLUSTER_COUNT = 8
INITIAL_PAN_SLOPE = 8.0
WEIGHT_FLOOR = 1e-4
CUE_VARIANCE_FLOOR = 0.01
# One row per iteration of BandRefiner, and one column per band cue.
INITIAL_AGREEMENT_GAINS = ((3.0, 0.0, 2.5, 0.0, 0.0, 0.0), (2.0, 0.0, 1.5, 0.0, 0.0, 0.0))


class NoteBlock(nn.Module):
    """A residual convolution over semitones, then over frames."""

    def __init__(self, width: int, semitone_dilation: int, frame_dilation: int) -> None:
        super().__init__()
        self.norm = nn.LayerNorm(width)
        self.layers = nn.Sequential(
            nn.Conv2d(width, width, (1, 3), padding="same", dilation=(1, semitone_dilation)),
            nn.ReLU(inplace=True),
            nn.Conv2d(width, width, (3, 1), padding="same", dilation=(frame_dilation, 1)),
        )

    def forward(self, notes: Tensor) -> Tensor:
        update: Tensor = self.layers(self.norm(notes).permute(0, 3, 1, 2))
        return notes + update.permute(0, 2, 3, 1)


def _create_layer(input_count: int, output_count: int) -> nn.Sequential:
    return nn.Sequential(nn.LayerNorm(input_count), nn.Linear(input_count, output_count), nn.ReLU())


class ChunkContext(nn.Module):
    """Adds to each note a summary of its frame, and one of the similar notes in the whole chunk.

    One note rarely identifies its instrument. Notes are therefore softly clustered by timbre and
    stereo position, and the evidence is averaged within each cluster.
    """

    def __init__(self, width: int) -> None:
        super().__init__()
        self.evidence = _create_layer(width, width)
        self.membership = nn.Linear(width, CLUSTER_COUNT, bias=False)
        self.pan_slopes = nn.Parameter(INITIAL_PAN_SLOPE * torch.linspace(-1, 1, CLUSTER_COUNT))
        self.cluster_hidden = _create_layer(width, 2 * width)
        self.summary = _create_layer(4 * width, width)
        self.cluster_output = nn.Linear(2 * width, width)
        self.frame_hidden = _create_layer(3 * width, width)
        self.frame_output = nn.Linear(width, width)

    def forward(
        self, notes: Tensor, frames: Tensor, weights: Tensor, pans: Tensor
    ) -> tuple[Tensor, Tensor, Tensor]:
        """Return the updated `notes` and `frames`, and a chunk summary [batch, channel].

        `weights` and `pans` are notes with one channel.
        """
        evidence = self.evidence(notes)
        logits = (self.membership(evidence) + pans * self.pan_slopes).flatten(1, 2)
        # Centering keeps one cluster from taking all the notes of a chunk.
        memberships = (logits - _average_weighted(weights.flatten(1, 2).mT, logits)).softmax(dim=2)
        frame_evidence = _average_weighted(weights.mT, evidence).squeeze(2)
        cluster_weights = (memberships * weights.flatten(1, 2)).mT
        clusters = self.cluster_hidden(_average_weighted(cluster_weights, evidence.flatten(1, 2)))
        frames = torch.cat([frames, frame_evidence], dim=2)
        pooled = [
            _average_weighted((cluster_weights.mean(2)[:, None] + WEIGHT_FLOOR).sqrt(), clusters),
            _average_weighted(weights.mean(dim=2).mT, frames),
        ]
        summary = self.summary(torch.cat(pooled, dim=2))
        frames = self.frame_hidden(torch.cat([frames, summary.expand_as(frame_evidence)], dim=2))
        update = (memberships @ self.cluster_output(clusters)).view_as(notes)
        return notes + update + self.frame_output(frames).unsqueeze(2), frames, summary[:, 0]


def _average_weighted(weights: Tensor, values: Tensor) -> Tensor:
    """Average `values` [..., item, channel] once per row of `weights` [..., row, item]."""
    totals = weights.shape[-1] * (weights.mean(dim=-1, keepdim=True) + WEIGHT_FLOOR)
    return (weights @ values) / totals


class BandRefiner(nn.Module):
    """Biases each band toward the track whose mean cues, such as stereo position, it shares.

    As in expectation-maximization, each iteration estimates the means from the current masks.
    """

    def __init__(self, track_count: int) -> None:
        super().__init__()
        self.agreement_gains = nn.Parameter(torch.tensor(INITIAL_AGREEMENT_GAINS))
        self.track_coefficients = nn.Parameter(torch.zeros(track_count, BAND_CUE_COUNT))
        self.side_biases = nn.Parameter(torch.zeros(track_count, 1))
        self.stereo_output = nn.Linear(BAND_CUE_COUNT, 2, bias=False)
        nn.init.zeros_(self.stereo_output.weight)

    def forward(self, amplitudes: Tensor, cues: Tensor, magnitudes: Tensor) -> Tensor:
        """Return mid, side and pan logits. All tensors are [batch, channel, frame, band]."""
        shape = amplitudes.shape[2:]
        amplitudes, cues = amplitudes.flatten(2), cues.flatten(2)
        weights = (magnitudes * magnitudes.sqrt()).flatten(2)
        cues = cues - _average_weighted(weights, cues.mT).mT
        scales = (_average_weighted(weights, cues.square().mT) + CUE_VARIANCE_FLOOR).rsqrt()
        mid = amplitudes.log() + self.track_coefficients.expand(len(cues), -1, -1) @ cues
        for gains in self.agreement_gains:
            shares = compute_track_shares(mid.unsqueeze(2)).squeeze(2)
            offsets = scales * _average_weighted(weights * shares, cues.mT)
            # The log likelihood of a Gaussian around each track's offset is linear in the cues.
            slopes = gains * offsets
            biases = -0.5 * BAND_CUE_COUNT * (slopes * offsets).mean(dim=2, keepdim=True)
            mid = mid + (scales * slopes) @ cues + biases
        side, pan = self.stereo_output(offsets).chunk(2, dim=2)
        logits = [mid, mid + (side + self.side_biases), pan.expand_as(mid)]
        return torch.unflatten(torch.cat(logits, dim=1), 2, shape)
