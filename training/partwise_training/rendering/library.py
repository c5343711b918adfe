"""Reads a sample library; docs/training-data.md describes its directory layout."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from numpy.random import Generator

from partwise_training.audio import Samples, read_audio
from partwise_training.rendering.distributions import choose_item
from partwise_training.rendering.sampler import SampleBank


def read_mono(path: Path) -> Samples:
    """Return the left channel, since summing spaced microphones would comb-filter the sound."""
    return np.ascontiguousarray(read_audio(path)[:, 0])


@dataclass(frozen=True)
class Library:
    directory: Path

    def choose_path(self, rng: Generator, pattern: str) -> Path:
        paths = sorted(self.directory.glob(pattern))
        if not paths:
            raise FileNotFoundError(f"No path matches {pattern} in {self.directory}")
        return choose_item(rng, paths)

    def choose_bank(self, rng: Generator, family: str) -> SampleBank:
        paths = sorted(self.choose_path(rng, f"instruments/{family}/*").iterdir())
        return SampleBank(
            root_pitches=[int(path.stem.partition("-")[0]) for path in paths],
            get_sample=cache(lambda index: read_mono(paths[index])),
        )

    def choose_cabinet(self, rng: Generator) -> Samples:
        return read_mono(self.choose_path(rng, "cabinets/*"))
