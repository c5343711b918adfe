"""Trains the base model on the spectra of a SpectrumCache."""

import torch
from torch import Tensor

from partwise_training.separation.batches import BatchOptions
from partwise_training.separation.corpus import Corpus
from partwise_training.separation.loss import compute_loss
from partwise_training.separation.separator import BaseSeparator
from partwise_training.separation.spectrum_cache import SpectrumCache
from partwise_training.separation.task import Task
from partwise_training.separation.train import Trainer


class BaseTrainer(Trainer[BaseSeparator]):
    """Trains `separator` on the device of `corpus`."""

    def __init__(
        self, separator: BaseSeparator, task: Task, corpus: Corpus, options: BatchOptions
    ) -> None:
        super().__init__(separator.to(corpus.samples.device), task, separator)
        self._batches = SpectrumCache(corpus, task, options, separator)
        # On a CPU, compilation takes longer than it saves.
        self._compiled_loss = torch.compile(compute_loss, disable=not corpus.samples.is_cuda)

    def _compute_batch_loss(self) -> Tensor:
        return self._compiled_loss(self._separator, *self._batches.draw_batch())
