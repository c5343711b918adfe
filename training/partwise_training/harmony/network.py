"""The network: a transposition-equivariant branch for pitch, and a temporal branch for beats.

Tensors are [batch, channel, band, frame], since CPU convolutions are fastest on a long last axis.
"""

from typing import NamedTuple

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from partwise_training.harmony.pitch_class_convolution import PitchClassConvolution
from partwise_training.harmony.spectrograms import (
    BANDS_PER_SEMITONE,
    FRAME_RATE_RATIO,
    OCTAVE_COUNT,
    PITCH_BAND_COUNT,
    RHYTHM_BAND_COUNT,
    compress_magnitudes,
)
from partwise_training.harmony.vocabulary import QUALITIES

PITCH_CHANNEL_COUNT = 64
RHYTHM_CHANNEL_COUNT = 64
RHYTHM_DILATIONS = (1, 2, 4, 8, 16, 32, 1, 3, 9, 27, 2)
HARMONIC_SEMITONES = (-12, 0, 12, 19, 24, 28)
DROPOUT = 0.1


class Logits(NamedTuple):
    """Shapes are [batch, frame] for `beat` and `downbeat`, and otherwise [batch, frame, class]."""

    beat: Tensor
    downbeat: Tensor
    """Conditional on a beat in the frame."""
    chord: Tensor
    bass: Tensor
    key: Tensor


def _add_activation(convolution: nn.Conv2d) -> nn.Sequential:
    """The normalization's offset replaces the bias of `convolution`."""
    convolution.bias = None
    norm = nn.BatchNorm2d(convolution.out_channels)
    return nn.Sequential(convolution, norm, nn.ReLU(inplace=True))


class ResidualBlock(nn.Module):
    """A dilated convolution over time, followed by `mixer`."""

    def __init__(self, kernel_size: int, dilation: int, mixer: nn.Conv2d) -> None:
        super().__init__()
        temporal = nn.Conv2d(
            mixer.out_channels,
            mixer.in_channels,
            (1, kernel_size),
            padding=(0, dilation * (kernel_size // 2)),
            dilation=(1, dilation),
        )
        output_norm = nn.BatchNorm2d(mixer.out_channels)
        nn.init.constant_(output_norm.weight, 0.3)
        self.layers = nn.Sequential(
            _add_activation(temporal), nn.Dropout2d(DROPOUT), mixer, output_norm
        )

    def forward(self, features: Tensor) -> Tensor:
        return features.add(self.layers(features))


class HalfRate(nn.Sequential):
    """Runs residual layers on means of frame pairs, and adds their result at the full rate."""

    def forward(self, input: Tensor) -> Tensor:
        features = pooled = F.avg_pool2d(input, (1, 2))
        for layer in self:
            features = layer(features)
        return input + _repeat_frames(features - pooled, 2)


class GlobalContext(nn.Module):
    """Adds a summary of all frames to each, which tells the following layers about the key."""

    def __init__(self) -> None:
        super().__init__()
        self.attention = nn.Conv2d(PITCH_CHANNEL_COUNT, 1, 1)
        self.mixers = nn.Sequential(
            PitchClassConvolution(PITCH_CHANNEL_COUNT),
            nn.ReLU(),
            PitchClassConvolution(PITCH_CHANNEL_COUNT),
        )

    def forward(self, features: Tensor) -> Tensor:
        activations = features.relu()
        weights = self.attention(activations.mean(2, keepdim=True)).sigmoid() + 1e-3
        summary = (activations * weights).mean(3, keepdim=True) / weights.mean(3, keepdim=True)
        return features.add(self.mixers(summary))


def _repeat_frames(features: Tensor, count: int) -> Tensor:
    return F.interpolate(features, (features.shape[2], count * features.shape[3]))


def _build_pitch_block(dilation: int) -> ResidualBlock:
    return ResidualBlock(3, dilation, PitchClassConvolution(PITCH_CHANNEL_COUNT))


def _build_rhythm_block(dilation: int) -> ResidualBlock:
    mixer = nn.Conv2d(RHYTHM_CHANNEL_COUNT, RHYTHM_CHANNEL_COUNT, 1, bias=False)
    return ResidualBlock(5, dilation, mixer)


def _stack_harmonics(features: Tensor) -> Tensor:
    """Give each semitone the channels of its harmonics."""
    lowest, semitone_count = min(HARMONIC_SEMITONES), features.shape[2]
    padded = F.pad(features.permute(0, 2, 3, 1), (0, 0, 0, 0, -lowest, max(HARMONIC_SEMITONES)))
    shifted = [padded.narrow(1, offset - lowest, semitone_count) for offset in HARMONIC_SEMITONES]
    return torch.cat(shifted, dim=3).permute(0, 3, 1, 2)


def _prepare_input(*spectrograms: Tensor) -> Tensor:
    """Return one compressed channel per [batch, frame, band], in channels-last memory format."""
    channels = [compress_magnitudes(magnitudes).mT for magnitudes in spectrograms]
    return torch.stack(channels, dim=3).permute(0, 3, 1, 2)


def _flatten_classes(logits: Tensor) -> Tensor:
    return logits.flatten(1, 2).mT


def _flatten_classes_with_none(logits: Tensor) -> Tensor:
    """The last channel, averaged over pitch classes, is the class NO_CHORD or NO_BASS."""
    return torch.cat([_flatten_classes(logits[:, :-1]), logits[:, -1].mean(1)[..., None]], dim=2)


class PitchEncoder(nn.Module):
    """Maps magnitudes of shape [batch, frame, band] to features of the 12 pitch classes."""

    def __init__(self) -> None:
        super().__init__()
        self.is_lower_band = nn.Buffer(
            torch.ones(PITCH_BAND_COUNT, PITCH_BAND_COUNT).triu(BANDS_PER_SEMITONE),
            persistent=False,
        )
        self.semitones = nn.Sequential(
            _add_activation(nn.Conv2d(2, 16, (9, 3), (BANDS_PER_SEMITONE, 1), (3, 1))),
            _add_activation(nn.Conv2d(16, 16, 3, padding=1)),
        )
        self.notes = _add_activation(nn.Conv2d(16 * len(HARMONIC_SEMITONES), 32, 1))
        self.octaves = _add_activation(
            nn.Conv2d(32, PITCH_CHANNEL_COUNT, (OCTAVE_COUNT, 1), dilation=(12, 1))
        )
        self.blocks = nn.Sequential(
            _build_pitch_block(1),
            HalfRate(
                *map(_build_pitch_block, (1, 2, 4)),
                GlobalContext(),
                *map(_build_pitch_block, (12, 6, 3, 1)),
            ),
            _build_pitch_block(1),
        )

    def forward(self, magnitudes: Tensor) -> Tensor:
        # The level of all lower bands identifies the bass note before the octaves are folded.
        lower_levels = ((magnitudes * magnitudes) @ self.is_lower_band).sqrt()
        semitones = self.semitones(_prepare_input(magnitudes, lower_levels))
        return F.relu(self.blocks(self.octaves(self.notes(_stack_harmonics(semitones)))))


class HarmonyNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        width = RHYTHM_CHANNEL_COUNT
        self.pitch_encoder = PitchEncoder()
        self.chord_head = nn.Conv2d(PITCH_CHANNEL_COUNT, len(QUALITIES) + 1, 1)
        self.bass_head = nn.Conv2d(PITCH_CHANNEL_COUNT, 2, 1)
        self.key_head = nn.Conv2d(PITCH_CHANNEL_COUNT, 2, 1)
        self.chord_changes = _add_activation(
            nn.Conv2d(PITCH_CHANNEL_COUNT, 32, (1, 3), padding=(0, 2), dilation=(1, 2))
        )
        self.chord_change_projection = nn.Conv2d(32, width, 1)
        self.rhythm_encoder = nn.Sequential(
            _add_activation(nn.Conv2d(1, 16, (6, 5), (4, 1), (1, 2))),
            _add_activation(nn.Conv2d(16, 32, 3, (2, 1), padding=1)),
            _add_activation(nn.Conv2d(32, width, (RHYTHM_BAND_COUNT // 8, 1))),
        )
        self.beat_head = nn.Sequential(
            _build_rhythm_block(1),
            HalfRate(*map(_build_rhythm_block, RHYTHM_DILATIONS)),
            _build_rhythm_block(1),
            nn.ReLU(),
            nn.Conv2d(width, 2, 1),
        )

    def forward(self, rhythm: Tensor, pitch: Tensor) -> Logits:
        """`rhythm` and `pitch` are magnitudes of shape [batch, frame, band], at any level."""
        pitch_features = self.pitch_encoder(pitch)
        changes = self.chord_changes(pitch_features).mean(2, keepdim=True)
        changes = _repeat_frames(self.chord_change_projection(changes), FRAME_RATE_RATIO)
        beats = self.beat_head(self.rhythm_encoder(_prepare_input(rhythm)) + changes)
        return Logits(
            beat=beats[:, 0, 0],
            downbeat=beats[:, 1, 0],
            chord=_flatten_classes_with_none(self.chord_head(pitch_features)),
            bass=_flatten_classes_with_none(self.bass_head(pitch_features)),
            key=_flatten_classes(self.key_head(pitch_features)),
        )
