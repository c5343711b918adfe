"""Training batches for a detail task, remixed from cached band statistics.

Rendering a crop costs more than a training step on it. A pitch network and its loss need only
the left power, right power and left-right product of each band, which add up across uncorrelated
stems. So each rendered stem is cached as those statistics and used in many mixtures.
"""

import random
from collections import deque
from dataclasses import replace
from typing import NamedTuple

import torch
import torch.nn.functional as F
from torch import Tensor

from partwise_training.separation.batches import BatchOptions, BatchSource
from partwise_training.separation.corpus import Corpus
from partwise_training.separation.features import BAND_COUNT
from partwise_training.separation.loss import add_parent_leakage, compute_track_spectra
from partwise_training.separation.separator import Separator
from partwise_training.separation.task import Task

CACHE_CAPACITY = 2_000
CLEAN_CROP_CAPACITY = 1.8
WARMUP_BATCH_COUNT = 20
BATCHES_PER_RENDER = 14
RENDERS_PER_LEAKAGE_RENDER = 6
REMIX_STEM_COUNTS = (2, 2, 3)
MONO_PROBABILITY = 0.45
EQUALIZER_POINT_COUNT = 10
# Standard deviations of the natural logarithm of the power gain.
EQUALIZER_DEVIATION = 0.8
LEVEL_DEVIATION = 0.4


class Stem(NamedTuple):
    """`track_indices` has several entries when only the sum of those tracks is known."""

    track_indices: list[int]
    statistics: Tensor  # [3, band, frame]


def measure_statistics(separator: Separator, spectra: Tensor) -> Tensor:
    """Return the left power, right power and left-right product, as [stem, 3, band, frame]."""
    left, right = spectra.unbind(3)
    products = torch.stack([left * left, right * right, left * right], dim=1)
    return separator.features.pool_rows(products.sum(dim=2))


class Remixer(BatchSource):
    """Renders clean mixtures and, at intervals, mixtures that went through the `base` model."""

    def __init__(self, corpus: Corpus, task: Task, options: BatchOptions, base: Separator) -> None:
        super().__init__(corpus, task, options)
        clean_task = replace(task, parent=None, mean_crop_capacity=CLEAN_CROP_CAPACITY)
        self._clean_source = BatchSource(corpus, clean_task, options)
        self._base = base
        self._mixtures: deque[list[Stem]] = deque(maxlen=CACHE_CAPACITY)
        self._batch_count = self._render_count = 0

    @torch.no_grad()
    def draw_batch(self) -> tuple[Tensor, Tensor]:
        """Return statistics [batch, track, 3, band, frame] and routing [batch, target, track]."""
        is_warmup = self._batch_count < WARMUP_BATCH_COUNT
        if is_warmup or self._batch_count % BATCHES_PER_RENDER == 0:
            self._render_mixtures()
        self._batch_count += 1
        mixtures = [self._mix_stems(self._draw_stems()) for _ in range(self._batch_size)]
        statistics, routing = map(torch.stack, zip(*mixtures, strict=True))
        points = statistics.new_empty(*statistics.shape[:2], EQUALIZER_POINT_COUNT)
        curves = F.interpolate(points.normal_(0, EQUALIZER_DEVIATION), BAND_COUNT, mode="linear")
        curves += LEVEL_DEVIATION * torch.randn_like(curves[..., :1])
        return statistics * curves.exp()[:, :, None, :, None], routing

    def _render_mixtures(self) -> None:
        parent = None if self._render_count % RENDERS_PER_LEAKAGE_RENDER else self._task.parent
        self._render_count += 1
        tracks, routing = super().draw_batch() if parent else self._clean_source.draw_batch()
        spectra = compute_track_spectra(self._base, tracks)
        if parent:
            spectra = add_parent_leakage(spectra, self._base, parent)
        for audio, spectrum, routes in zip(tracks, spectra, routing, strict=True):
            is_present = audio[: len(routes)].flatten(1).any(dim=1)
            indices = [row.nonzero().flatten().tolist() for row in routes[is_present]]
            if indices:
                statistics = measure_statistics(self._base, spectrum[is_present])
                self._mixtures.append(list(map(Stem, indices, statistics)))

    def _draw_stems(self) -> list[Stem]:
        if random.random() < self._task.aligned_share:
            return random.choice(self._mixtures)
        mixtures = random.choices(self._mixtures, k=random.choice(REMIX_STEM_COUNTS))
        return list({stem.track_indices[0]: stem for stem in map(random.choice, mixtures)}.values())

    def _mix_stems(self, stems: list[Stem]) -> tuple[Tensor, Tensor]:
        track_count, first = len(self._task.tracks), stems[0].statistics
        targets = torch.arange(track_count)
        for stem in sorted(stems, key=lambda stem: len(stem.track_indices)):
            targets[stem.track_indices] = stem.track_indices[0]
        statistics = first.new_zeros(track_count, *first.shape)
        for stem in stems:
            statistics[int(targets[stem.track_indices[0]])] += stem.statistics
        if random.random() < MONO_PROBABILITY:
            left, right, product = statistics.split(1, dim=1)
            statistics = ((left + right + 2 * product) / 4).expand_as(statistics)
        return statistics, torch.eye(track_count)[targets].T.to(first.device)
