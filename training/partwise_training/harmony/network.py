"""The network: a transposition-equivariant branch for pitch, and a temporal branch for beats.

Tensors are [batch, channel, frame, band]. Every layer is a 2-D convolution or element-wise, so
the exported graph needs no layout changes.
"""

from typing import NamedTuple

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from partwise_training.harmony.spectrograms import (
    BANDS_PER_SEMITONE,
    FRAME_RATE_RATIO,
    OCTAVE_COUNT,
    RHYTHM_BAND_COUNT,
    compress_magnitudes,
)
from partwise_training.harmony.vocabulary import QUALITIES

PITCH_CHANNEL_COUNT = 64
RHYTHM_CHANNEL_COUNT = 80
RHYTHM_DILATIONS = (1, 2, 4, 8, 16, 32, 64, 1, 3, 9, 27, 81, 2)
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
    return nn.Sequential(convolution, nn.BatchNorm2d(convolution.out_channels), nn.ReLU())


class PitchClassConvolution(nn.Conv2d):
    """A circular convolution over all 12 pitch classes."""

    def __init__(self, input_channel_count: int, output_channel_count: int) -> None:
        super().__init__(input_channel_count, output_channel_count, (1, 12))

    def forward(self, input: Tensor) -> Tensor:
        return super().forward(torch.cat([input, input[..., :11]], dim=3))


class ResidualBlock(nn.Module):
    """A dilated convolution over time, followed by `mixer`."""

    def __init__(self, kernel_size: int, dilation: int, mixer: nn.Conv2d) -> None:
        super().__init__()
        temporal = nn.Conv2d(
            mixer.out_channels,
            mixer.in_channels,
            (kernel_size, 1),
            padding=(dilation * (kernel_size // 2), 0),
            dilation=(dilation, 1),
        )
        output_norm = nn.BatchNorm2d(mixer.out_channels)
        nn.init.constant_(output_norm.weight, 0.3)
        self.layers = nn.Sequential(
            _add_activation(temporal), nn.Dropout2d(DROPOUT), mixer, output_norm
        )

    def forward(self, features: Tensor) -> Tensor:
        return features.add(self.layers(features))


def _build_pitch_blocks(dilations: tuple[int, ...]) -> nn.Sequential:
    width = PITCH_CHANNEL_COUNT
    blocks = [ResidualBlock(3, step, PitchClassConvolution(width, width)) for step in dilations]
    return nn.Sequential(*blocks)


def _stack_harmonics(features: Tensor) -> Tensor:
    """Give each semitone the channels of its harmonics."""
    lowest, semitone_count = min(HARMONIC_SEMITONES), features.shape[3]
    padded = F.pad(features, (-lowest, max(HARMONIC_SEMITONES)))
    shifted = [padded.narrow(3, offset - lowest, semitone_count) for offset in HARMONIC_SEMITONES]
    return torch.cat(shifted, dim=1)


def _flatten_classes(logits: Tensor) -> Tensor:
    return logits.transpose(1, 2).flatten(2)


def _flatten_classes_with_none(logits: Tensor) -> Tensor:
    """The last channel, averaged over pitch classes, is the class NO_CHORD or NO_BASS."""
    return torch.cat([_flatten_classes(logits[:, :-1]), logits[:, -1].mean(2, keepdim=True)], dim=2)


class PitchEncoder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        width = PITCH_CHANNEL_COUNT
        self.semitones = nn.Sequential(
            _add_activation(nn.Conv2d(1, 24, (3, 9), (1, BANDS_PER_SEMITONE), (1, 3))),
            _add_activation(nn.Conv2d(24, 24, 3, padding=1)),
        )
        self.notes = _add_activation(nn.Conv2d(24 * len(HARMONIC_SEMITONES), 32, 1))
        self.voicing = _add_activation(nn.Conv2d(32, 32, (1, 15), padding=(0, 7)))
        self.octaves = _add_activation(nn.Conv2d(32, width, (1, OCTAVE_COUNT), dilation=(1, 12)))
        self.local_blocks = _build_pitch_blocks((1, 2, 4, 8))
        self.context = nn.Sequential(
            PitchClassConvolution(width, width), nn.ReLU(), PitchClassConvolution(width, width)
        )
        self.context_blocks = _build_pitch_blocks((16, 3, 1))

    def forward(self, spectrogram: Tensor) -> Tensor:
        notes = self.notes(_stack_harmonics(self.semitones(spectrogram)))
        features = self.local_blocks(self.octaves(notes + self.voicing(notes)))
        # Weighting by loudness keeps silence and padding out of the mean over time.
        loudness = spectrogram.mean(3, keepdim=True) + 1e-3
        summary = (features.relu() * loudness).mean(2, keepdim=True) / loudness.mean(
            2, keepdim=True
        )
        return F.relu(self.context_blocks(features + self.context(summary)))


class HarmonyNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        width = RHYTHM_CHANNEL_COUNT
        self.pitch_encoder = PitchEncoder()
        self.chord_head = nn.Conv2d(PITCH_CHANNEL_COUNT, len(QUALITIES) + 1, 1)
        self.bass_head = nn.Conv2d(PITCH_CHANNEL_COUNT, 2, 1)
        self.key_head = nn.Conv2d(PITCH_CHANNEL_COUNT, 2, 1)
        self.chord_changes = _add_activation(
            nn.Conv2d(PITCH_CHANNEL_COUNT, 32, (5, 1), padding=(2, 0))
        )
        self.chord_change_projection = nn.Conv2d(32, width, 1)
        self.rhythm_encoder = nn.Sequential(
            _add_activation(nn.Conv2d(1, 16, (5, 4), (1, 2), (2, 1))),
            _add_activation(nn.Conv2d(16, 32, (3, 4), (1, 2), (1, 1))),
            nn.MaxPool2d((1, 2)),
            _add_activation(nn.Conv2d(32, width, (1, RHYTHM_BAND_COUNT // 8))),
        )
        self.beat_head = nn.Sequential(
            *(ResidualBlock(5, step, nn.Conv2d(width, width, 1)) for step in RHYTHM_DILATIONS),
            nn.ReLU(),
            nn.Conv2d(width, 2, 1),
        )

    def forward(self, rhythm: Tensor, pitch: Tensor) -> Logits:
        """`rhythm` and `pitch` are magnitudes of shape [batch, frame, band], at any level."""
        pitch_features = self.pitch_encoder(compress_magnitudes(pitch)[:, None])
        changes = self.chord_changes(pitch_features).mean(3, keepdim=True)
        changes = self.chord_change_projection(changes)
        changes = torch.cat([changes] * FRAME_RATE_RATIO, dim=3).flatten(2)[..., None]
        beats = self.beat_head(self.rhythm_encoder(compress_magnitudes(rhythm)[:, None]) + changes)
        return Logits(
            beat=beats[:, 0, :, 0],
            downbeat=beats[:, 1, :, 0],
            chord=_flatten_classes_with_none(self.chord_head(pitch_features)),
            bass=_flatten_classes_with_none(self.bass_head(pitch_features)),
            key=_flatten_classes(self.key_head(pitch_features)),
        )
