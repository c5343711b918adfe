"""The training loop, for the base task and the detail tasks."""

import logging
import time
from abc import ABC, abstractmethod
from pathlib import Path
from typing import Generic, TypeVar

import torch
from torch import Tensor, nn

from partwise_training import distributed
from partwise_training.averaging import WeightAverage
from partwise_training.muon import Muon
from partwise_training.schedule import get_learning_rate_factor
from partwise_training.separation.separator import Separator, save_separator
from partwise_training.separation.task import Task

CHECKPOINT_INTERVAL_SECONDS = 30
MAXIMUM_GRADIENT_NORM = 2.0

Model = TypeVar("Model", bound=Separator)

logger = logging.getLogger(__name__)


class Trainer(ABC, Generic[Model]):
    """Updates `trained_module`, which is `separator` or a part of it, on its current device."""

    def __init__(self, separator: Model, task: Task, trained_module: nn.Module) -> None:
        if separator.tracks != task.tracks:
            raise ValueError(
                f"The checkpoint has tracks {separator.tracks}; expected {task.tracks}"
            )
        distributed.copy_from_main_process(list(separator.state_dict().values()))
        self._separator = separator.eval()
        trained_module.train()
        self._optimizer = Muon(trained_module, learning_rate=0.0)
        self._average = WeightAverage(separator)

    @abstractmethod
    def _compute_batch_loss(self) -> Tensor:
        """Draw the next batch, and return its loss."""

    def freeze_normalization(self) -> None:
        """Use the stored batch-normalization statistics, since a small batch's own are noisy."""
        self._separator.eval()

    def train(self, seconds: float, learning_rate: float, checkpoint_path: Path) -> None:
        """Run one learning-rate cycle, saving the averaged weights to `checkpoint_path`."""
        # The first step compiles on CUDA, so the clock starts after it.
        losses = [self.run_step(learning_rate=0.0)]
        start_time = save_time = time.monotonic()
        step_count = 1
        while (progress := _measure_elapsed_seconds(start_time) / seconds) < 1:
            losses.append(self.run_step(learning_rate * get_learning_rate_factor(progress)))
            step_count += 1
            if time.monotonic() - save_time > CHECKPOINT_INTERVAL_SECONDS:
                self._save_progress(checkpoint_path, step_count, losses)
                save_time, losses = time.monotonic(), losses[-1:]
        self._save_progress(checkpoint_path, step_count, losses)

    def run_step(self, learning_rate: float) -> Tensor:
        """Update the weights on one batch per process, and return the mean loss."""
        self._optimizer.learning_rate = learning_rate
        loss = self._compute_batch_loss()
        self._optimizer.zero_grad()
        loss.backward()
        parameters, mean_loss = list(self._separator.parameters()), loss.detach()
        gradients = [each.grad for each in parameters if each.grad is not None]
        distributed.average_across_processes([mean_loss, *gradients])
        torch.nn.utils.clip_grad_norm_(parameters, MAXIMUM_GRADIENT_NORM)
        self._optimizer.step()
        self._average.update()
        return mean_loss

    def _save_progress(self, path: Path, step_count: int, losses: list[Tensor]) -> None:
        mean_loss = torch.stack(losses).mean()
        if not mean_loss.isfinite():
            raise FloatingPointError(f"The loss diverged by step {step_count}; {path} is unchanged")
        if distributed.is_main_process():
            save_separator(path, self._average.model)
            logger.info("step %d, loss %.4f", step_count, mean_loss)


def _measure_elapsed_seconds(start_time: float) -> float:
    """Return the main process's time, so that all processes take the same steps."""
    seconds = torch.tensor(time.monotonic() - start_time)
    distributed.copy_from_main_process([seconds])
    return float(seconds)
