"""Holds all examples on the training device and samples batches of crops at random speeds."""

import zlib
from collections import Counter
from collections.abc import Sequence
from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor

from partwise_training.harmony.examples import QUANTIZATION_SCALE, Example, load_example
from partwise_training.harmony.spectrograms import (
    FRAME_RATE_RATIO,
    PITCH_FRAME_RATE,
    RHYTHM_FRAME_RATE,
)
from partwise_training.harmony.vocabulary import NO_BASS, NO_CHORD

SOURCE_WEIGHTS = {"recordings": 0.4, "charts": 0.14, "comping": 0.16, "scores": 0.3}
HELD_OUT_PERCENT = 7
CROP_SECONDS = 16
CROP_OVERHANG = 0.1
SHORT_CROP_PROBABILITY = 0.06
LOG_SPEED_DEVIATION = 0.14
BEAT_TARGET_DEVIATION_SECONDS = 0.022


class Frames(NamedTuple):
    """Inputs and targets per frame. The first four fields are at the rhythm frame rate."""

    rhythm: Tensor
    beat: Tensor
    downbeat: Tensor
    """Whether the nearest beat is a downbeat."""
    beat_weight: Tensor
    pitch: Tensor
    chord: Tensor
    bass: Tensor
    key: Tensor


def list_examples(directory: Path, is_held_out: bool) -> list[Path]:
    """Files are named `SOURCE/PIECE.INDEX.npz`. All excerpts of a piece are on the same side."""
    return [
        path
        for source in SOURCE_WEIGHTS
        for path in sorted(directory.glob(f"{source}/*.npz"))
        if (zlib.crc32(path.name.split(".")[0].encode()) % 100 < HELD_OUT_PERCENT) == is_held_out
    ]


def convert_to_frames(example: Example) -> Frames:
    """Sample the labels at each frame. One frame of silence follows, for crops past either end."""
    labels = example.labels
    frame_count = len(example.pitch)
    rhythm = example.rhythm[: frame_count * FRAME_RATE_RATIO]
    rhythm = np.pad(rhythm, ((0, FRAME_RATE_RATIO), (0, 0)))
    pitch = np.pad(example.pitch, ((0, 1), (0, 0)))

    rhythm_times = np.arange(len(rhythm)) / RHYTHM_FRAME_RATE
    beat_times = np.append(labels.beat_times, np.inf)
    nearest = np.searchsorted((beat_times[:-1] + beat_times[1:]) / 2, rhythm_times)
    beat = np.exp(
        -0.5 * ((rhythm_times - beat_times[nearest]) / BEAT_TARGET_DEVIATION_SECONDS) ** 2
    )
    downbeat = np.append(labels.beat_positions, 0)[nearest] == 1
    beat_weight = np.full(len(rhythm), labels.beat_weight)

    pitch_times = np.arange(len(pitch)) / PITCH_FRAME_RATE
    segments = np.searchsorted(labels.segment_times, pitch_times, side="right") - 1
    chord, bass = labels.chords[segments], labels.basses[segments]
    beat[-FRAME_RATE_RATIO:], chord[-1], bass[-1] = 0, NO_CHORD, NO_BASS
    key = labels.keys[segments] * (chord != NO_CHORD)[:, None]

    tensors = map(torch.from_numpy, (rhythm, beat, downbeat, beat_weight, pitch, chord, bass, key))
    return Frames(*(tensor.float() if tensor.is_floating_point() else tensor for tensor in tensors))


def dequantize_magnitudes(values: Tensor) -> Tensor:
    return (values / QUANTIZATION_SCALE).expm1()


class Dataset:
    def __init__(self, paths: Sequence[Path], device: torch.device) -> None:
        examples = [convert_to_frames(load_example(path)) for path in paths]
        source_counts = Counter(path.parent.name for path in paths)
        weights = [
            SOURCE_WEIGHTS[path.parent.name] / source_counts[path.parent.name] for path in paths
        ]
        self._frames = Frames(
            *(torch.cat(field).to(device) for field in zip(*examples, strict=True))
        )
        self._weights = torch.tensor(weights, device=device)
        self._lengths = torch.tensor([len(example.pitch) for example in examples], device=device)
        self._offsets = self._lengths.cumsum(0) - self._lengths

    def sample_batch(self, batch_size: int) -> Frames:
        """Return crops of CROP_SECONDS, with the spectrograms as linear magnitudes."""
        choices = torch.multinomial(self._weights, batch_size, replacement=True)[:, None]
        lengths = self._lengths[choices] * FRAME_RATE_RATIO
        crop_length = CROP_SECONDS * RHYTHM_FRAME_RATE
        speeds = (LOG_SPEED_DEVIATION * torch.randn_like(lengths.float()).clamp(-2, 2)).exp()
        # Some crops overhang an end of the example, as the chunk of a short recording does.
        positions = torch.empty_like(speeds).uniform_(-CROP_OVERHANG, 1 + CROP_OVERHANG)
        is_short = torch.rand_like(speeds) < SHORT_CROP_PROBABILITY
        starts = positions * (lengths - speeds * crop_length * ~is_short)
        frames = (starts + speeds * torch.arange(crop_length, device=speeds.device)).round().long()

        silent_frames = lengths - FRAME_RATE_RATIO
        frames = frames.where((frames >= 0) & (frames < silent_frames), silent_frames)
        rhythm_indices = frames + self._offsets[choices] * FRAME_RATE_RATIO
        pitch_indices = rhythm_indices[:, ::FRAME_RATE_RATIO] + FRAME_RATE_RATIO // 2
        pitch_indices //= FRAME_RATE_RATIO
        batch = Frames(
            *(field[rhythm_indices] for field in self._frames[:4]),
            *(field[pitch_indices] for field in self._frames[4:]),
        )
        return batch._replace(
            rhythm=dequantize_magnitudes(batch.rhythm), pitch=dequantize_magnitudes(batch.pitch)
        )
