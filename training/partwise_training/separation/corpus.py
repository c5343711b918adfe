"""Decoded training audio: one int16 array and an index of the recordings in it."""

import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch import Tensor

SAMPLES_FILE_NAME = "samples.int16"
INDEX_FILE_NAME = "index.json"
ACTIVITY_BLOCK_LENGTH = 2**15
RELATIVE_ACTIVITY_THRESHOLD = 0.1
MINIMUM_ACTIVE_RMS = 10.0


@dataclass(frozen=True)
class Recording:
    """One stem. Recordings with the same `song` are time-aligned; `song` is None for a solo."""

    label: str
    song: str | None
    source: str
    sample_rate: int
    offset: int
    frame_count: int
    active_rms: float
    active_blocks: list[int]


@dataclass(frozen=True)
class Corpus:
    samples: Tensor  # int16, [frame_count, 2]
    recordings: list[Recording]


def measure_activity(samples: Tensor) -> tuple[float, list[int]]:
    """Return the RMS and the indices of the audible blocks of int16 `samples`."""
    block_count = max(1, len(samples) // ACTIVITY_BLOCK_LENGTH)
    blocks = samples[: block_count * ACTIVITY_BLOCK_LENGTH].reshape(block_count, -1)
    rms = blocks.float().square().mean(dim=1).sqrt().cpu()
    is_active = rms > max(RELATIVE_ACTIVITY_THRESHOLD * float(rms.max()), MINIMUM_ACTIVE_RMS)
    active_rms = float(rms[is_active].square().mean().sqrt().nan_to_num())
    return active_rms, is_active.nonzero().flatten().tolist()


def load_corpus(directory: Path, device: torch.device) -> Corpus:
    """Load the output of `prepare_corpus`. On the CPU the samples stay memory-mapped."""
    samples = np.memmap(directory / SAMPLES_FILE_NAME, np.int16, mode="c").reshape(-1, 2)
    entries = json.loads((directory / INDEX_FILE_NAME).read_text())
    return Corpus(torch.from_numpy(samples).to(device), [Recording(**entry) for entry in entries])
