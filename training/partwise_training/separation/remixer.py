"""Training batches for a detail task, remixed from the stems of a StemCache."""

import math
import random
from typing import NamedTuple

import torch
import torch.nn.functional as F
from torch import Tensor

from partwise_training.separation.batches import BatchOptions
from partwise_training.separation.corpus import Corpus
from partwise_training.separation.features import BAND_COUNT
from partwise_training.separation.sampler import draw_gain
from partwise_training.separation.separator import BaseSeparator
from partwise_training.separation.stem_cache import Stem, StemCache
from partwise_training.separation.task import Task

WARMUP_BATCH_COUNT = 20
MIXTURES_PER_RENDER = 32
MONO_PROBABILITY = 0.45
LEAKAGE_PROBABILITY = 0.35
MAXIMUM_LEAKAGE_GAIN = 0.55
PART_LEVEL_DEVIATION_DB = 2.0
EQUALIZER_POINT_COUNT = 10
# Standard deviations of the natural logarithm of the gain.
EQUALIZER_DEVIATION = 0.3
LEVEL_DEVIATION = 0.25
BALANCE_PER_PAN_DEVIATION = 0.5


class DetailBatch(NamedTuple):
    """The network's input, and the statistics of the targets, which exclude the leakage."""

    features: Tensor
    stereo_width: Tensor
    statistics: Tensor  # [batch, track, 3, band, frame]
    routing: Tensor  # [batch, target, track]


def _draw_channel_gains(stem: Stem) -> Tensor:
    """Return a random equalizer, level and balance as gains [band, channel]."""
    points = EQUALIZER_DEVIATION * torch.randn(1, 1, EQUALIZER_POINT_COUNT)
    curve: Tensor = F.interpolate(points, BAND_COUNT, mode="linear")[0].T
    pan_deviation = stem.part.production.pan_deviation if stem.part else 0
    balance = random.gauss(0, BALANCE_PER_PAN_DEVIATION * pan_deviation)
    log_gains = curve + random.gauss(0, LEVEL_DEVIATION) + torch.tensor([balance, -balance])
    return stem.gain * log_gains.exp().to(stem.statistics)


class Remixer:
    """Uses each cached stem in many mixtures, since rendering costs as much as training."""

    def __init__(
        self, corpus: Corpus, task: Task, options: BatchOptions, base: BaseSeparator
    ) -> None:
        self._task, self._batch_size, self._base = task, options.batch_size, base
        self._cache = StemCache(corpus, task, options, base)
        self._batches_per_render = math.ceil(MIXTURES_PER_RENDER / options.batch_size)
        self._batch_count = 0

    @torch.no_grad()
    def draw_batch(self) -> DetailBatch:
        is_warmup = self._batch_count < WARMUP_BATCH_COUNT
        if is_warmup or self._batch_count % self._batches_per_render == 0:
            self._cache.render_mixtures()
        self._batch_count += 1
        mixtures = [self._mix_stems(self._draw_stems()) for _ in range(self._batch_size)]
        return DetailBatch(*map(torch.cat, zip(*mixtures, strict=True)))

    def _draw_stems(self) -> list[Stem]:
        """Return stems whose powers sum to 1, sometimes followed by leakage."""
        is_aligned = random.random() < self._task.aligned_share
        stems = random.choice(self._cache.mixtures) if is_aligned else []
        while not stems:
            stems = self._draw_unrelated_stems()
        total_gain = math.hypot(*(stem.gain for stem in stems))
        stems = [stem._replace(gain=stem.gain / total_gain) for stem in stems]
        if self._cache.leakages and random.random() < LEAKAGE_PROBABILITY:
            leakage = random.choice(self._cache.leakages)
            stems.append(leakage._replace(gain=min(leakage.gain, MAXIMUM_LEAKAGE_GAIN)))
        return stems

    def _draw_unrelated_stems(self) -> list[Stem]:
        return [
            random.choice(stems)._replace(gain=draw_gain(part.level_db, PART_LEVEL_DEVIATION_DB))
            for part in self._task.parts
            if random.random() < part.probability and (stems := self._cache.list_stems(part))
        ]

    def _mix_stems(self, stems: list[Stem]) -> DetailBatch:
        """Return a batch of one mixture."""
        tracks = self._task.tracks
        # The tracks of an ambiguous label share the target of the first of them.
        targets = {track: index for index, track in enumerate(tracks)}
        for part in (stem.part for stem in stems if stem.part):
            targets.update(dict.fromkeys(part.tracks, targets[part.tracks[0]]))
        spectrum = torch.zeros_like(stems[0].spectrum, dtype=torch.float32)
        statistics = spectrum.new_zeros(len(tracks), *stems[0].statistics.shape)
        for stem in stems:
            gains = _draw_channel_gains(stem)
            spectrum.addcmul_(stem.spectrum.float(), gains[self._base.row_bands, :, None])
            if stem.part:
                left, right = gains.T
                products = torch.stack([left * left, right * right, left * right]).unsqueeze(2)
                statistics[targets[stem.part.tracks[0]]].addcmul_(stem.statistics, products)
        if random.random() < MONO_PROBABILITY:
            left, right, product = statistics.split(1, dim=1)
            statistics = ((left + right + 2 * product) / 4).expand_as(statistics)
            spectrum = 0.5 * (spectrum + spectrum.flip(3))
        routing = torch.eye(len(tracks))[list(targets.values())].T.to(spectrum)
        features, stereo_width = self._base.features(spectrum)
        return DetailBatch(features, stereo_width, statistics[None], routing[None])
