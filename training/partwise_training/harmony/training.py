"""The loss and the training loop, which runs for a given wall time on a GPU or a CPU."""

import time
from pathlib import Path

import torch
import torch.nn.functional as F
from torch import Tensor
from torch.nn.utils import clip_grad_norm_

from partwise_training.averaging import WeightAverage
from partwise_training.checkpoint import load_checkpoint, save_checkpoint
from partwise_training.harmony.augmentation import augment_batch
from partwise_training.harmony.dataset import Dataset, Frames
from partwise_training.harmony.network import HarmonyNetwork, Logits
from partwise_training.harmony.vocabulary import UNLABELLED
from partwise_training.muon import Muon
from partwise_training.schedule import get_learning_rate_factor

LOSS_WEIGHTS = {"beat": 6.0, "downbeat": 1.0, "chord": 1.0, "bass": 0.4, "key": 0.5}
WEIGHT_DECAY = 0.1
MAXIMUM_GRADIENT_NORM = 10.0
REPORT_INTERVAL_SECONDS = 30


def load_network(checkpoint_path: Path) -> HarmonyNetwork:
    network = HarmonyNetwork()
    network.load_state_dict(load_checkpoint(checkpoint_path).weights)
    return network


def _compute_class_loss(logits: Tensor, classes: Tensor) -> Tensor:
    """Return the mean over all frames, in which unlabelled frames count as zero."""
    return F.cross_entropy(
        logits.flatten(0, 1), classes.flatten(), ignore_index=UNLABELLED, reduction="none"
    ).mean()


def compute_losses(logits: Logits, batch: Frames) -> dict[str, Tensor]:
    beat, downbeat, chord, bass, key = (tensor.float() for tensor in logits)
    beat_weights = batch.beat_weight.square()
    downbeat_weights = beat_weights * batch.beat / batch.beat.mean().clamp(min=0.01)
    return {
        "beat": F.binary_cross_entropy_with_logits(beat, batch.beat, beat_weights),
        "downbeat": F.binary_cross_entropy_with_logits(
            downbeat, batch.downbeat.float(), downbeat_weights
        ),
        "chord": _compute_class_loss(chord, batch.chord),
        "bass": _compute_class_loss(bass, batch.bass),
        "key": F.cross_entropy(key.flatten(0, 1), batch.key.flatten(0, 1)),
    }


def train_network(
    network: HarmonyNetwork,
    dataset: Dataset,
    checkpoint_path: Path,
    duration_seconds: float,
    batch_size: int,
    learning_rate: float,
) -> None:
    """Train in place. The averaged weights are saved at every report and at the end."""
    is_on_gpu = next(network.parameters()).is_cuda
    optimizer = Muon(network, learning_rate, WEIGHT_DECAY)
    average = WeightAverage(network, decay=0.998)
    start_time = report_time = time.monotonic()
    recent_losses, step_count, progress = [], 0, 0.0
    while progress < 1:
        optimizer.learning_rate = learning_rate * get_learning_rate_factor(progress)
        batch = augment_batch(dataset.sample_batch(batch_size))
        with torch.autocast("cuda", torch.bfloat16, enabled=is_on_gpu):
            logits = network(batch.rhythm, batch.pitch)
        losses = compute_losses(logits, batch)
        optimizer.zero_grad()
        torch.stack([LOSS_WEIGHTS[name] * loss for name, loss in losses.items()]).sum().backward()
        clip_grad_norm_(network.parameters(), MAXIMUM_GRADIENT_NORM, error_if_nonfinite=True)
        optimizer.step()
        average.update()

        step_count += 1
        recent_losses.append(torch.stack(list(losses.values())).detach())
        progress = (time.monotonic() - start_time) / duration_seconds
        if progress >= 1 or time.monotonic() - report_time >= REPORT_INTERVAL_SECONDS:
            means = zip(losses, torch.stack(recent_losses).mean(0).tolist(), strict=True)
            print(f"step {step_count}", *(f"{name} {mean:.3f}" for name, mean in means), flush=True)
            save_checkpoint(checkpoint_path, average.model, {"step_count": step_count})
            recent_losses, report_time = [], time.monotonic()
