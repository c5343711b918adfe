"""Compact checkpoints: float16 weight matrices and plain metadata in one file."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any, NamedTuple

import torch
from torch import Tensor, nn


class Checkpoint(NamedTuple):
    weights: dict[str, Tensor]
    metadata: dict[str, Any]


def save_checkpoint(path: Path, model: nn.Module, metadata: Mapping[str, Any]) -> None:
    """Replace `path` atomically. Vectors keep their type, since variances can overflow float16."""
    weights = {
        name: (tensor.half() if tensor.ndim >= 2 else tensor).cpu().contiguous()
        for name, tensor in model.state_dict().items()
    }
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".partial")
    torch.save({"weights": weights, "metadata": dict(metadata)}, temporary_path)
    temporary_path.replace(path)


def load_checkpoint(path: Path) -> Checkpoint:
    """Read `path`. `load_state_dict` converts the weights back to float32."""
    return Checkpoint(**torch.load(path, map_location="cpu", weights_only=True))
