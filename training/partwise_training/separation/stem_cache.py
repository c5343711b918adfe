"""A rolling cache of rendered stems of a detail task, and of the base model's leakage."""

from collections import deque
from dataclasses import replace
from typing import NamedTuple

import torch
from torch import Tensor

from partwise_training.separation.batches import BatchOptions, BatchSource
from partwise_training.separation.corpus import Corpus
from partwise_training.separation.separator import BaseSeparator, Separator
from partwise_training.separation.task import Part, Task

MIXTURE_CAPACITY = 240
LEAKAGE_CAPACITY = 60
RENDER_BATCH_SIZE = 3
CLEAN_CROP_CAPACITY = 2
RENDERS_PER_LEAKAGE_RENDER = 14
# Relative to the power of the rendered mixture.
MINIMUM_STEM_POWER = 1e-3


class Stem(NamedTuple):
    """`spectrum` and `statistics` have unit power. `part` is None for leakage."""

    part: Part | None
    spectrum: Tensor  # float16, with a batch of one
    statistics: Tensor  # [3, band, frame]
    gain: float


def measure_statistics(separator: Separator, spectra: Tensor) -> Tensor:
    """Return the left power, right power and left-right product, as [stem, 3, band, frame]."""
    left, right = spectra.unbind(3)
    products = torch.stack([left * left, right * right, left * right], dim=1)
    return separator.features.pool_rows(products.sum(dim=2))


def _measure_rms(spectrum: Tensor) -> float:
    return float(spectrum.square().mean().sqrt().clamp(min=1e-9))


class StemCache:
    """Renders clean mixtures and, at intervals, full bands that go through the `base` model."""

    def __init__(
        self, corpus: Corpus, task: Task, options: BatchOptions, base: BaseSeparator
    ) -> None:
        self.mixtures: deque[list[Stem]] = deque(maxlen=MIXTURE_CAPACITY)
        self.leakages: deque[Stem] = deque(maxlen=LEAKAGE_CAPACITY)
        options = replace(options, batch_size=RENDER_BATCH_SIZE)
        clean_task = replace(task, parent=None, mean_crop_capacity=CLEAN_CROP_CAPACITY)
        self._clean_source = BatchSource(corpus, clean_task, options)
        self._band_source = BatchSource(corpus, task, options)
        self._base, self._parent_index = base, base.tracks.index(task.parent)
        self._parts_by_route = {
            tuple(track in part.tracks for track in task.tracks): part for part in task.parts
        }
        self._render_count = 0

    def list_stems(self, part: Part) -> list[Stem]:
        """Return the cached stems that have the tracks of `part`."""
        stems = (stem for mixture in self.mixtures for stem in mixture)
        return [stem for stem in stems if stem.part and stem.part.tracks == part.tracks]

    def render_mixtures(self) -> None:
        """Add up to RENDER_BATCH_SIZE mixtures. The first render is a clean one."""
        has_band = self._render_count % RENDERS_PER_LEAKAGE_RENDER == 1
        self._render_count += 1
        source = self._band_source if has_band else self._clean_source
        for tracks, routing in zip(*source.draw_batch(), strict=True):
            children = tracks[: len(routing)]
            is_audible = children.square().mean(dim=(1, 2)) > MINIMUM_STEM_POWER
            routes = routing[is_audible].bool().tolist()
            if not routes:
                continue
            spectra = self._base.transform.compute_spectrum(children[is_audible])
            if has_band:
                spectra = self._separate_parent(spectra, accompaniment=tracks[-1:])
            parts = [self._parts_by_route[tuple(route)] for route in routes]
            self.mixtures.append(list(map(self._create_stem, parts, spectra.split(1))))

    def _separate_parent(self, spectra: Tensor, accompaniment: Tensor) -> Tensor:
        """Apply the parent's mask to `spectra`, and cache what it keeps of `accompaniment`."""
        base, parent = self._base, spectra.sum(dim=0, keepdim=True)
        rest = base.transform.compute_spectrum(accompaniment)
        masks, _ = base.estimate_filters(parent + rest)
        leakage = base.apply_mask(rest, masks, self._parent_index)
        self.leakages.append(self._create_stem(None, leakage / _measure_rms(parent)))
        return base.apply_mask(spectra, masks, self._parent_index)

    def _create_stem(self, part: Part | None, spectrum: Tensor) -> Stem:
        gain = _measure_rms(spectrum)
        spectrum = spectrum / gain
        return Stem(part, spectrum.half(), measure_statistics(self._base, spectrum)[0], gain)
