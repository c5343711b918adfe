"""A mask network that labels pitches instead of frequency bands.

It is one branch of the base model. It scores each candidate fundamental for each track, and fixed
harmonic combs turn the scores into masks. It therefore does not have to learn which partials belong
together, and needs far fewer examples than the U-Net.
"""

import math
from dataclasses import dataclass

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from partwise_training.separation.features import BAND_WIDTHS
from partwise_training.separation.harmonic_filters import (
    ENVELOPE_WIDTH,
    STACK_OFFSETS,
    STACKED_HARMONIC_COUNT,
    build_axis_filters,
    build_filters,
    build_harmonic_combs,
    build_salience_weights,
    compute_dominance,
    list_pitch_frequencies,
)

LOWEST_PITCH_HZ = 78.0
PITCH_COUNT = 148
HARMONIC_GROUPS = (range(1, 2), range(2, 5), range(5, 25))
ATTENTION_SHARPNESS = 8
COMB_WIDTH = 0.022
ENVELOPE_POINT_COUNT = 20
REGISTER_COMPONENT_COUNT = 6
CONTEXT_FRAME_COUNT = 25
INPUT_FEATURE_COUNT = 3
REFINEMENT_CHANNEL_COUNT = 8
SCORE_LIMIT = 25.0


@dataclass(frozen=True)
class PitchNetworkSize:
    """Channel counts per candidate pitch and per frame."""

    pitch_channel_count: int
    frame_channel_count: int


def build_register_encoding(pitch_count: int, component_count: int) -> Tensor:
    """Return cosines [pitch, component] that encode each pitch's position in the range."""
    orders = torch.arange(1, component_count + 1)
    angles = torch.linspace(0, math.pi, pitch_count)[:, None] * orders
    return angles.cos() / orders


def _average_frames(values: Tensor) -> Tensor:
    """Return the moving average of [batch, frame, channel], with zeros past the ends."""
    padded = F.pad(values, (0, 0, CONTEXT_FRAME_COUNT // 2, CONTEXT_FRAME_COUNT // 2))
    return F.avg_pool2d(padded.unsqueeze(1), (CONTEXT_FRAME_COUNT, 1), stride=1).squeeze(1)


class PitchNetwork(nn.Module):
    """Maps [batch, feature, band, frame] to mid, side and pan logits [batch, 3 * track, ...].

    It reads the first `INPUT_FEATURE_COUNT` features: mid level, side level and pan.
    """

    def __init__(self, size: PitchNetworkSize, track_count: int) -> None:
        super().__init__()
        fundamentals = list_pitch_frequencies(LOWEST_PITCH_HZ, PITCH_COUNT)
        combs = build_harmonic_combs(fundamentals, HARMONIC_GROUPS, COMB_WIDTH)
        envelope_filters = build_filters(
            torch.logspace(1.9, 4.1, ENVELOPE_POINT_COUNT), ENVELOPE_WIDTH
        )
        self.axis_filters = self._create_constant(
            F.normalize(build_axis_filters(LOWEST_PITCH_HZ, PITCH_COUNT), 1).T
        )
        self.combs = self._create_constant(combs.transpose(0, 1).flatten(0, 1))
        self.envelope_filters = self._create_constant(F.normalize(envelope_filters, 1).T)
        self.envelope_shapes = self._create_constant(envelope_filters + 1e-3)
        self.salience_weights = self._create_constant(build_salience_weights())

        width, frame_width = size.pitch_channel_count, size.frame_channel_count
        self.pitch_input = nn.Linear(2 * STACKED_HARMONIC_COUNT + 4, width)
        self.register_input = nn.Linear(REGISTER_COMPONENT_COUNT, width)
        self.register_encoding = self._create_constant(
            build_register_encoding(PITCH_COUNT, REGISTER_COMPONENT_COUNT)
        )
        self.convolutions = nn.ModuleList(
            nn.Conv2d(width, width, 3, padding=(dilation, 1), dilation=(dilation, 1))
            for dilation in (1, 3)
        )
        self.frame_input = nn.Linear(2 * ENVELOPE_POINT_COUNT + 2 * width, frame_width)
        self.frame_hidden = nn.Linear(2 * frame_width, frame_width)
        self.frame_output = nn.Linear(frame_width, width)
        self.pitch_output = nn.Linear(width, len(HARMONIC_GROUPS) * track_count)
        self.noise_output = nn.Linear(frame_width, track_count * ENVELOPE_POINT_COUNT)
        self.presence_output = nn.Linear(frame_width, track_count)
        self.refinement = nn.Sequential(
            nn.Conv2d(track_count + 3, REFINEMENT_CHANNEL_COUNT, 1),
            nn.ReLU(),
            nn.Conv2d(REFINEMENT_CHANNEL_COUNT, 2 * track_count, 1),
        )
        self.dominance_gain = nn.Parameter(torch.tensor([4.0]))
        self.agreement_gain = nn.Parameter(torch.tensor([3.0]))
        self.pan_gains = nn.Parameter(torch.ones(len(BAND_WIDTHS)))

    @staticmethod
    def _create_constant(values: Tensor) -> Tensor:
        return nn.Buffer(values.contiguous(), persistent=False)

    def forward(self, features: Tensor, context: Tensor) -> Tensor:
        """`context` [batch, frame, pitch, channel] is added to the candidates' descriptions."""
        mid, side, pan = features[:, :INPUT_FEATURE_COUNT].transpose(2, 3).unbind(1)
        level = torch.maximum(mid, side)
        loudness = level.exp()  # The fourth root of the power.
        envelope = level @ self.envelope_filters
        peakiness = (loudness @ self.envelope_filters).log() - envelope

        pitches, dominance = self._describe_pitches(loudness, side - mid)
        pitches = self._convolve(0, pitches + context)
        attention = (ATTENTION_SHARPNESS * dominance).softmax(dim=2).unsqueeze(2)
        summary = [envelope, 8 * peakiness, pitches.mean(dim=2), (attention @ pitches).squeeze(2)]
        frames = self.frame_input(torch.cat(summary, dim=2)).relu()
        frames = self.frame_hidden(torch.cat([frames, _average_frames(frames)], dim=2)).relu()
        pitches = self._convolve(1, pitches + self.frame_output(frames).unsqueeze(2))

        amplitudes = self._model_tracks(pitches, dominance, frames)
        cues = torch.stack([level, side - mid, pan.abs()], dim=1)
        return self._compute_logits(amplitudes, cues, pan.unsqueeze(1), loudness.unsqueeze(1)).mT

    def _describe_pitches(self, loudness: Tensor, stereo_width: Tensor) -> tuple[Tensor, Tensor]:
        """Return [batch, frame, pitch, channel], and each salience relative to its frame's peak."""
        axis = loudness @ self.axis_filters
        stack = [axis[:, :, offset : offset + PITCH_COUNT] for offset in STACK_OFFSETS]
        troughs, peaks = torch.stack(stack[0::2], dim=3), torch.stack(stack[1::2], dim=3)
        salience = 2 * ((peaks - troughs) * self.salience_weights).mean(dim=3)
        dominance = compute_dominance(salience)
        widths = (loudness * stereo_width) @ self.axis_filters / axis
        first, second = (
            widths[:, :, start : start + PITCH_COUNT] for start in STACK_OFFSETS[1:4:2]
        )
        cues = torch.stack([salience, 2 * dominance, first, second], dim=3)
        values = self.pitch_input(torch.cat([peaks.log(), 2 * (peaks / troughs).log(), cues], 3))
        return (values + self.register_input(self.register_encoding)).relu(), dominance

    def _convolve(self, index: int, pitches: Tensor) -> Tensor:
        update: Tensor = self.convolutions[index](pitches.permute(0, 3, 1, 2))
        return pitches + update.relu().permute(0, 2, 3, 1)

    def _model_tracks(self, pitches: Tensor, dominance: Tensor, frames: Tensor) -> Tensor:
        """Return each track's harmonic combs plus noise, as [batch, track, frame, band]."""
        batch_size, frame_count, _ = frames.shape
        scores = self.pitch_output(pitches) + self.dominance_gain * dominance.unsqueeze(3)
        tones = scores.reshape(batch_size, frame_count, len(self.combs), -1).permute(0, 3, 1, 2)
        noise = self.noise_output(frames).unflatten(2, (-1, ENVELOPE_POINT_COUNT)).transpose(1, 2)
        presence = self.presence_output(frames).mT.unsqueeze(3)
        tones, noise = (
            (values.contiguous() + presence).clamp(-SCORE_LIMIT, SCORE_LIMIT).exp()
            for values in (tones, noise)
        )
        amplitudes: Tensor = tones @ self.combs + noise @ self.envelope_shapes
        return amplitudes

    def _compute_logits(
        self, amplitudes: Tensor, cues: Tensor, pan: Tensor, loudness: Tensor
    ) -> Tensor:
        """Add per-band `cues`, and favor the track whose stereo position a band agrees with."""
        shares = amplitudes / amplitudes.mean(dim=1, keepdim=True)
        energy = shares * loudness.square().square()
        pan_moments, energies = (
            _average_frames(values.mean(dim=3).mT) for values in (energy * pan, energy)
        )
        positions = (pan_moments / (energies + 1e-5)).mT.unsqueeze(3)
        center = positions.mean(dim=1, keepdim=True)
        offsets = positions - center
        logits = amplitudes.log() + self.agreement_gain * offsets * (pan - center)
        mid, side = self.refinement(torch.cat([shares, cues], dim=1)).chunk(2, dim=1)
        return torch.cat([logits + mid, logits + side, offsets * self.pan_gains], dim=1)
