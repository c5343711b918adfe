"""Averages of weights: over the steps of a run, and over separate models."""

import copy
from collections.abc import Sequence
from typing import Generic, TypeVar

import torch
from torch import Tensor, nn

Model = TypeVar("Model", bound=nn.Module)


def _list_float_tensors(model: nn.Module) -> list[Tensor]:
    return [tensor for tensor in model.state_dict().values() if tensor.is_floating_point()]


def average_models(models: Sequence[Model]) -> Model:
    """Return a model with the mean weights of `models`, which must descend from one checkpoint."""
    average = copy.deepcopy(models[0])
    for target, *sources in zip(*map(_list_float_tensors, (average, *models)), strict=True):
        target.copy_(torch.stack(sources).mean(dim=0))
    return average


class WeightAverage(Generic[Model]):
    """Keeps in `model` an averaged copy of `source`, normalization statistics included.

    Create it after `source` has moved to its device.
    """

    def __init__(self, source: Model, decay: float = 0.999) -> None:
        self.model = copy.deepcopy(source).eval().requires_grad_(False)
        self._decay = decay
        self._update_count = 0
        self._source_tensors = _list_float_tensors(source)
        self._averaged_tensors = _list_float_tensors(self.model)

    def update(self) -> None:
        """Call after each optimizer step. The decay ramps up, so short runs are not biased."""
        self._update_count += 1
        decay = min(self._decay, self._update_count / (self._update_count + 9))
        torch._foreach_lerp_(self._averaged_tensors, self._source_tensors, 1 - decay)
