"""Fixed features of the note network: per band, per candidate fundamental and per frame."""

import math
from collections.abc import Sequence
from typing import NamedTuple

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from partwise_training.separation.harmonic_filters import (
    ENVELOPE_WIDTH,
    STACK_OFFSETS,
    STEPS_PER_OCTAVE,
    build_axis_filters,
    build_filters,
    build_harmonic_combs,
    build_salience_weights,
    compute_dominance,
    list_pitch_frequencies,
)

STEPS_PER_SEMITONE = STEPS_PER_OCTAVE // 12
SEMITONE_COUNT = 56
PITCH_COUNT = STEPS_PER_SEMITONE * SEMITONE_COUNT
# One step below B1, so that every third candidate is a note of the A440 scale.
LOWEST_PITCH_HZ = 60.56
COMB_WIDTH = 0.016
POOLED_HARMONIC_GROUPS = (range(1, 2), range(2, 4), range(4, 11))
ENVELOPE_POINT_COUNT = 24
ENVELOPE_RANGE_HZ = (70, 12_000)
# Pan, inter-channel phase, width, instability, pitch slope and onset position.
BAND_CUE_COUNT = 6
PITCH_FEATURE_COUNT = len(STACK_OFFSETS) + len(POOLED_HARMONIC_GROUPS) * BAND_CUE_COUNT + 2
FRAME_FEATURE_COUNT = (BAND_CUE_COUNT + 2) * ENVELOPE_POINT_COUNT


class PitchFeatures(NamedTuple):
    band_cues: Tensor  # [batch, cue, frame, band]
    magnitudes: Tensor  # [batch, 1, frame, band]
    pitches: Tensor  # [batch, frame, pitch, PITCH_FEATURE_COUNT]
    dominance: Tensor  # [batch, frame, pitch]: the salience relative to its frame's peak
    pans: Tensor  # [batch, frame, pitch]: from -2 (right) to 2 (left)
    frames: Tensor  # [batch, frame, FRAME_FEATURE_COUNT]


def build_combs(harmonic_groups: Sequence[range]) -> Tensor:
    """Return filters [group, pitch, band] for the note network's candidates."""
    fundamentals = list_pitch_frequencies(LOWEST_PITCH_HZ, PITCH_COUNT)
    return build_harmonic_combs(fundamentals, harmonic_groups, COMB_WIDTH)


def build_envelope_filters() -> Tensor:
    """Return wide filters [point, band] at logarithmically spaced frequencies."""
    lowest, highest = map(math.log10, ENVELOPE_RANGE_HZ)
    return build_filters(torch.logspace(lowest, highest, ENVELOPE_POINT_COUNT), ENVELOPE_WIDTH)


def _create_pooling(filters: Tensor) -> Tensor:
    return nn.Buffer(F.normalize(filters, 1).T.contiguous(), persistent=False)


def _compute_band_cues(features: Tensor) -> Tensor:
    """Map FeatureExtractor's channels, as [batch, feature, frame, band], to BAND_CUE_COUNT cues.

    The phase advance of a partial is constant while its frequency is. The rotation between two
    consecutive advances therefore shows vibrato and glides far smaller than a bin.
    """
    mid, side, pan, phase, _, onset, real, imaginary = features.unbind(1)
    next_real, next_imaginary = (F.pad(part[:, 1:], (0, 0, 0, 1)) for part in (real, imaginary))
    cosine = next_real * real + next_imaginary * imaginary
    sine = next_imaginary * real - next_real * imaginary
    instability = 0.5 * (1.01 - cosine).log() + 0.7
    width = 3 * (2 * (side - mid)).sigmoid() - 0.5
    return torch.stack([2 * pan, 2 * phase, width, instability, 2 * sine, 2 * onset], dim=1)


class PitchFeatureExtractor(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.axis_pooling = _create_pooling(build_axis_filters(LOWEST_PITCH_HZ, PITCH_COUNT))
        self.comb_pooling = _create_pooling(build_combs(POOLED_HARMONIC_GROUPS).flatten(0, 1))
        self.envelope_pooling = _create_pooling(build_envelope_filters())
        weights = build_salience_weights()
        self.salience_weights = nn.Buffer(2 * weights[:, None, None], persistent=False)

    def forward(self, features: Tensor) -> PitchFeatures:
        """`features` is the [batch, feature, band, frame] output of FeatureExtractor."""
        features = features.mT.contiguous()
        level = torch.maximum(features[:, :1], features[:, 1:2])
        loudness = level.exp()  # The fourth root of the power.
        cues, magnitudes = _compute_band_cues(features), loudness * loudness
        weighted_cues = cues * magnitudes
        comb_cues, envelope_cues = (
            (weighted_cues @ pooling) / (magnitudes @ pooling)
            for pooling in (self.comb_pooling, self.envelope_pooling)
        )
        group_cues = comb_cues.chunk(len(POOLED_HARMONIC_GROUPS), dim=3)
        harmonics, dominance = self._stack_harmonics(loudness)
        envelope = level @ self.envelope_pooling
        peakiness = (loudness @ self.envelope_pooling).log() - envelope
        return PitchFeatures(
            cues,
            magnitudes,
            torch.cat([*harmonics, *group_cues], dim=1).permute(0, 2, 3, 1),
            dominance[:, 0],
            0.5 * (group_cues[0][:, 0] + group_cues[1][:, 0]),
            torch.cat([envelope, 8 * peakiness, envelope_cues], dim=1).transpose(1, 2).flatten(2),
        )

    def _stack_harmonics(self, loudness: Tensor) -> tuple[list[Tensor], Tensor]:
        """Return the levels at and between the harmonics, and the dominance."""
        axis = loudness @ self.axis_pooling
        stack = [axis[..., offset : offset + PITCH_COUNT] for offset in STACK_OFFSETS]
        troughs, peaks = torch.cat(stack[0::2], dim=1), torch.cat(stack[1::2], dim=1)
        salience = ((peaks - troughs) * self.salience_weights).mean(dim=1, keepdim=True)
        dominance = compute_dominance(salience)
        levels = [peaks.log() - 1, 2 * (peaks / troughs).log(), 0.5 * salience, 2 * dominance]
        return levels, dominance
