"""The training loop, for the base task and the detail tasks."""

import logging
import time
from pathlib import Path

import torch
from torch import Tensor

from partwise_training.averaging import WeightAverage
from partwise_training.muon import Muon
from partwise_training.schedule import get_learning_rate_factor
from partwise_training.separation.batches import BatchOptions, BatchSource
from partwise_training.separation.corpus import Corpus
from partwise_training.separation.loss import (
    compute_loss,
    compute_track_spectra,
)
from partwise_training.separation.self_training import label_mixtures
from partwise_training.separation.separator import Separator, save_separator
from partwise_training.separation.task import Task

CHECKPOINT_INTERVAL_SECONDS = 30
SELF_TRAINING_ROUND_COUNT = 2
MAXIMUM_GRADIENT_NORM = 2.0

logger = logging.getLogger(__name__)


class Trainer:
    """Trains `separator` on the device of `corpus`."""

    def __init__(
        self,
        separator: Separator,
        task: Task,
        corpus: Corpus,
        options: BatchOptions,
    ) -> None:
        if separator.tracks != task.tracks:
            raise ValueError(
                f"The checkpoint has tracks {separator.tracks}; expected {task.tracks}"
            )
        device = corpus.samples.device
        self._separator = separator.to(device).train()
        self._task, self._corpus, self._options = task, corpus, options
        self._optimizer = Muon(separator, learning_rate=0.0)
        self._average = WeightAverage(separator)
        self._compiled_loss = torch.compile(self._compute_loss, disable=device.type != "cuda")

    def train(self, seconds: float, learning_rate: float, checkpoint_path: Path) -> None:
        """Run one learning-rate cycle, saving the averaged weights to `checkpoint_path`."""
        batches = self._create_batch_source()
        # The first step compiles on CUDA, so the clock starts after it.
        losses = [self.run_step(batches, learning_rate=0.0)]
        start_time = save_time = time.monotonic()
        step_count, round_index = 1, 0
        while (progress := (time.monotonic() - start_time) / seconds) < 1:
            if int(progress * SELF_TRAINING_ROUND_COUNT) > round_index:
                round_index += 1
                del batches  # Frees the previous round's stems before the next are allocated.
                batches = self._create_batch_source()
            losses.append(
                self.run_step(batches, learning_rate * get_learning_rate_factor(progress))
            )
            step_count += 1
            if time.monotonic() - save_time > CHECKPOINT_INTERVAL_SECONDS:
                self._save_progress(checkpoint_path, step_count, losses)
                save_time, losses = time.monotonic(), losses[-1:]
        self._save_progress(checkpoint_path, step_count, losses)

    def _create_batch_source(self) -> BatchSource:
        corpus = self._corpus
        if self._options.self_training_share > 0:
            corpus = corpus.concatenate(label_mixtures(self._average.model, corpus))
            torch.cuda.empty_cache()
        return BatchSource(corpus, self._task, self._options)

    def _compute_loss(self, tracks: Tensor, routing: Tensor) -> Tensor:
        with torch.no_grad():
            targets = compute_track_spectra(self._separator, tracks)
        return compute_loss(self._separator, targets, routing)

    def run_step(self, batches: BatchSource, learning_rate: float) -> Tensor:
        """Update the weights on one batch, and return its loss."""
        self._optimizer.learning_rate = learning_rate
        loss = self._compiled_loss(*batches.draw_batch())
        self._optimizer.zero_grad()
        loss.backward()
        torch.nn.utils.clip_grad_norm_(self._separator.parameters(), MAXIMUM_GRADIENT_NORM)
        self._optimizer.step()
        self._average.update()
        return loss.detach()

    def _save_progress(self, path: Path, step_count: int, losses: list[Tensor]) -> None:
        mean_loss = torch.stack(losses).mean()
        if not mean_loss.isfinite():
            raise FloatingPointError(f"The loss diverged by step {step_count}; {path} is unchanged")
        save_separator(path, self._average.model)
        logger.info("step %d, loss %.4f", step_count, mean_loss)
