"""Training examples on disk: 8-bit log spectrograms and labels, one `.npz` file each."""

from dataclasses import asdict, dataclass
from functools import cache
from pathlib import Path

import numpy as np
import torch
from numpy.typing import NDArray

from partwise_training.audio import Samples
from partwise_training.harmony.spectrograms import Spectrograms, compress_magnitudes

QUANTIZATION_SCALE = 34.0


@dataclass(frozen=True)
class Labels:
    """Times are in seconds. Row i of `chords`, `basses` and `keys` starts at `segment_times[i]`."""

    beat_times: NDArray[np.float64]
    beat_positions: NDArray[np.int64]
    """1-based position in the bar."""
    beat_weight: float
    """The loss weight of the beat labels, from 0 (unlabelled) to 1 (exact)."""
    segment_times: NDArray[np.float64]
    chords: NDArray[np.int64]
    basses: NDArray[np.int64]
    keys: NDArray[np.float64]
    """Probabilities of shape [segment, KEY_COUNT]. An all-zero row is unlabelled."""


@dataclass(frozen=True)
class Example:
    rhythm: NDArray[np.uint8]
    pitch: NDArray[np.uint8]
    labels: Labels


@cache
def _get_spectrograms() -> Spectrograms:
    return Spectrograms()


def create_example(mono: Samples, labels: Labels) -> Example:
    rhythm, pitch = (
        (compress_magnitudes(magnitudes) * QUANTIZATION_SCALE).round().byte().numpy()
        for magnitudes in _get_spectrograms()(torch.from_numpy(mono))
    )
    return Example(rhythm, pitch, labels)


def save_example(path: Path, example: Example) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    np.savez(path, rhythm=example.rhythm, pitch=example.pitch, **asdict(example.labels))


def load_example(path: Path) -> Example:
    with np.load(path) as archive:
        arrays = dict(archive)
    rhythm, pitch, beat_weight = (arrays.pop(name) for name in ("rhythm", "pitch", "beat_weight"))
    return Example(rhythm, pitch, Labels(beat_weight=float(beat_weight), **arrays))
