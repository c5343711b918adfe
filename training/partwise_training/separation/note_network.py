"""The mask network of the detail models. It labels notes instead of frequency bands.

A note is one semitone of two frames. Notes are [batch, frame / 2, semitone, channel].
"""

from dataclasses import dataclass

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from partwise_training.separation.note_layers import BandRefiner, ChunkContext, NoteBlock
from partwise_training.separation.pitch_features import (
    ENVELOPE_POINT_COUNT,
    FRAME_FEATURE_COUNT,
    PITCH_FEATURE_COUNT,
    SEMITONE_COUNT,
    STEPS_PER_SEMITONE,
    PitchFeatureExtractor,
    build_combs,
    build_envelope_filters,
)
from partwise_training.separation.pitch_network import build_register_encoding

FRAMES_PER_NOTE = 2
PITCHES_PER_NOTE = FRAMES_PER_NOTE * STEPS_PER_SEMITONE
HARMONIC_GROUPS = (range(1, 2), range(2, 3), range(3, 6), range(6, 25))
# (semitone, frame) dilations of each stage's blocks. 7, 12 and 19 are intervals between harmonics.
STAGE_DILATIONS = (((12, 1), (1, 1)), ((19, 2), (7, 4)))
REGISTER_COMPONENT_COUNT = 8
FRAME_DROPOUT = 0.15
SCORE_LIMIT = 20.0
NOISE_FLOOR = 1e-3


@dataclass(frozen=True)
class NoteNetworkSize:
    """Channel counts per candidate pitch and per note."""

    pitch_channel_count: int
    note_channel_count: int


def _group_pitches(pitches: Tensor) -> Tensor:
    """Map [batch, frame, pitch, channel] to notes with PITCHES_PER_NOTE times the channels."""
    batch_size, frame_count, _, channel_count = pitches.shape
    notes = pitches.reshape(-1, FRAMES_PER_NOTE, SEMITONE_COUNT, STEPS_PER_SEMITONE * channel_count)
    shape = (batch_size, frame_count // FRAMES_PER_NOTE, SEMITONE_COUNT, -1)
    return notes.transpose(1, 2).reshape(shape)


def _ungroup_frames(notes: Tensor) -> Tensor:
    """Invert `_group_pitches`, but merge the pitch and channel axes."""
    pitches = torch.unflatten(notes.flatten(0, 1), 2, (FRAMES_PER_NOTE, -1)).transpose(1, 2)
    return pitches.reshape(len(notes), notes.shape[1] * FRAMES_PER_NOTE, -1)


def _average_pitches(values: Tensor) -> Tensor:
    """Map [batch, frame, pitch] to notes with one channel."""
    return F.avg_pool2d(values[:, None], (FRAMES_PER_NOTE, STEPS_PER_SEMITONE))[:, 0, :, :, None]


class NoteNetwork(nn.Module):
    """Maps [batch, feature, band, frame] to mid, side and pan logits [batch, 3 * track, ...].

    The frame count must be even.
    """

    def __init__(self, size: NoteNetworkSize, track_count: int) -> None:
        super().__init__()
        pitch_width, width = size.pitch_channel_count, size.note_channel_count
        group_count = len(HARMONIC_GROUPS)
        self.size, self.track_count = size, track_count
        self.extractor = PitchFeatureExtractor()
        combs = build_combs(HARMONIC_GROUPS).transpose(0, 1).flatten(0, 1)
        self.combs = nn.Buffer(combs, persistent=False)
        self.noise_shapes = nn.Buffer(build_envelope_filters() + NOISE_FLOOR, persistent=False)
        encoding = build_register_encoding(SEMITONE_COUNT, REGISTER_COMPONENT_COUNT)
        self.register_encoding = nn.Buffer(encoding, persistent=False)

        self.pitch_input = nn.Linear(PITCH_FEATURE_COUNT, pitch_width)
        self.note_input = nn.Linear(PITCHES_PER_NOTE * pitch_width, width)
        self.register_input = nn.Linear(REGISTER_COMPONENT_COUNT, width)
        self.frame_input = nn.Sequential(
            nn.Linear(FRAMES_PER_NOTE * FRAME_FEATURE_COUNT, width),
            nn.ReLU(),
            nn.Dropout(FRAME_DROPOUT),
        )
        self.stages = nn.ModuleList(
            nn.Sequential(*(NoteBlock(width, *dilation) for dilation in dilations))
            for dilations in STAGE_DILATIONS
        )
        self.contexts = nn.ModuleList(ChunkContext(width) for _ in STAGE_DILATIONS)
        self.head = nn.Sequential(nn.LayerNorm(width), nn.Linear(width, width), nn.ReLU())
        self.pitch_output = nn.Linear(pitch_width, group_count)
        self.note_output = nn.Linear(width, PITCHES_PER_NOTE * group_count)
        self.dominance_gain = nn.Parameter(torch.tensor([4.0]))
        self.track_output = nn.Linear(width, track_count * group_count)
        self.noise_output = nn.Linear(width, track_count * ENVELOPE_POINT_COUNT)
        self.presence_output = nn.Linear(width, track_count)
        self.refiner = BandRefiner(track_count)

    def forward(self, band_features: Tensor) -> Tensor:
        features = self.extractor(band_features)
        pitches = self.pitch_input(features.pitches).relu()
        notes = self.note_input(_group_pitches(pitches))
        notes = notes + self.register_input(self.register_encoding)
        frames = self.frame_input(features.frames.reshape(*notes.shape[:2], -1))
        weights = _average_pitches(
            features.dominance.square() * features.magnitudes[:, 0].mean(dim=2, keepdim=True)
        )
        pans = _average_pitches(features.pans)
        for stage, context in zip(self.stages, self.contexts, strict=True):
            notes, frames, summary = context(stage(notes), frames, weights, pans)
        notes = self.head(notes)

        presence = self.presence_output(summary)[:, :, None, None]
        scores = self.pitch_output(pitches) + self.dominance_gain * features.dominance[..., None]
        scores = scores.flatten(2) + _ungroup_frames(self.note_output(notes))
        amplitudes = self._model_tones(notes, scores, presence) + self._model_noise(
            frames, presence
        )
        logits: Tensor = self.refiner(amplitudes, features.band_cues, features.magnitudes)
        return logits.mT

    def _model_tones(self, notes: Tensor, scores: Tensor, presence: Tensor) -> Tensor:
        """Share each comb's amplitude between the tracks, as [batch, track, frame, band]."""
        batch_size, frame_count, _ = scores.shape
        logits = self.track_output(notes).reshape(
            batch_size, -1, self.track_count, len(HARMONIC_GROUPS)
        )
        odds = _exponentiate(logits.transpose(1, 2).contiguous() + presence)
        shares = odds / odds.mean(dim=1, keepdim=True)
        shares = torch.cat([shares] * STEPS_PER_SEMITONE, dim=3).view(-1, len(self.combs))
        shares = torch.cat([shares] * FRAMES_PER_NOTE, dim=1)
        shares = shares.view(batch_size, self.track_count, frame_count, -1)
        return (shares * _exponentiate(scores)[:, None]) @ self.combs

    def _model_noise(self, frames: Tensor, presence: Tensor) -> Tensor:
        """Return each track's smooth unpitched spectrum, as [batch, track, frame, band]."""
        scores = torch.cat([self.noise_output(frames)] * FRAMES_PER_NOTE, dim=2)
        scores = scores.view(len(frames), -1, self.track_count, ENVELOPE_POINT_COUNT)
        return _exponentiate(scores.transpose(1, 2).contiguous() + presence) @ self.noise_shapes


def _exponentiate(scores: Tensor) -> Tensor:
    return F.hardtanh(scores, -SCORE_LIMIT, SCORE_LIMIT).exp()
