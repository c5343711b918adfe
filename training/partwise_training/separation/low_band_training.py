"""Trains only the base model's low-band U-Net, on cached outputs of the networks before it."""

import random
from collections import deque
from typing import NamedTuple

import torch
from torch import Tensor

from partwise_training.separation import loss
from partwise_training.separation.batches import BatchOptions
from partwise_training.separation.corpus import Corpus
from partwise_training.separation.low_band import LOW_BIN_COUNT
from partwise_training.separation.masks import convert_logits_to_masks
from partwise_training.separation.separator import BaseSeparator
from partwise_training.separation.spectrum_cache import SpectrumCache
from partwise_training.separation.task import Task
from partwise_training.separation.train import Trainer

CACHED_BATCH_COUNT = 100
BATCHES_PER_REFILL = 2


class LowBandExample(NamedTuple):
    features: Tensor
    logits: Tensor
    stereo_width: Tensor
    target_bins: Tensor
    routing: Tensor
    high_band_error_power: Tensor


class LowBandTrainer(Trainer[BaseSeparator]):
    def __init__(
        self, separator: BaseSeparator, task: Task, corpus: Corpus, options: BatchOptions
    ) -> None:
        super().__init__(separator.to(corpus.samples.device), task, separator.network.low_band)
        self._spectra = SpectrumCache(corpus, task, options, separator)
        self._examples: deque[tuple[Tensor, ...]] = deque(
            maxlen=CACHED_BATCH_COUNT * options.batch_size
        )
        self._batch_size, self._batch_count = options.batch_size, 0

    @torch.no_grad()
    def _create_examples(self) -> LowBandExample:
        separator = self._separator
        targets, routing = self._spectra.draw_batch()
        mixture = targets.sum(dim=1)
        features, stereo_width = separator.features(mixture)
        logits = separator.network.compute_full_band_logits(features)
        masks = loss.route_masks(routing, convert_logits_to_masks(logits, stereo_width))
        correlations = loss.measure_correlations(separator, mixture, targets)
        power = loss.compute_error_power(separator, masks, mixture, correlations).mean(dim=3)
        return LowBandExample(
            features[:, :, :LOW_BIN_COUNT].clone(),
            logits[:, :, :LOW_BIN_COUNT].contiguous(),
            stereo_width[:, :LOW_BIN_COUNT].clone(),
            separator.low_band_filter.select_bins(targets),
            routing,
            (power * separator.features.band_shares)[:, :, LOW_BIN_COUNT:].sum(dim=2),
        )

    def _draw_batch(self) -> LowBandExample:
        if self._batch_count % BATCHES_PER_REFILL == 0:
            self._examples.extend(zip(*self._create_examples(), strict=True))
        self._batch_count += 1
        examples = random.sample(self._examples, self._batch_size)
        return LowBandExample(*map(torch.stack, zip(*examples, strict=True)))

    def _compute_batch_loss(self) -> Tensor:
        separator, batch = self._separator, self._draw_batch()
        update, coefficients = separator.network.refine_low_band(batch.features, batch.logits)
        masks = convert_logits_to_masks(batch.logits + update, batch.stereo_width)
        corrections = separator.low_band_filter(batch.target_bins.sum(dim=1), masks, coefficients)
        power = loss.compute_low_band_error_power(
            loss.route_masks(batch.routing, masks),
            loss.route_tracks(batch.routing, corrections),
            batch.target_bins,
        )
        band_shares = separator.features.band_shares[:LOW_BIN_COUNT]
        return loss.reduce_error_power(power, band_shares, batch.high_band_error_power)
