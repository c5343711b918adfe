"""Typed random draws that `numpy.random.Generator` lacks."""

from collections.abc import Sequence
from typing import TypeVar

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

Item = TypeVar("Item")


def choose_item(rng: Generator, items: Sequence[Item]) -> Item:
    return items[int(rng.integers(len(items)))]


def draw_log_uniform(rng: Generator, low: float, high: float) -> float:
    return float(np.exp(rng.uniform(np.log(low), np.log(high))))


def draw_smooth_noise(rng: Generator, length: int, knot_spacing: float) -> NDArray[np.float64]:
    """Return `length` values in [-1, 1], interpolated between knots `knot_spacing` apart."""
    knots = rng.uniform(-1, 1, int(length / knot_spacing) + 2)
    return np.interp(np.arange(length), np.arange(len(knots)) * knot_spacing, knots)
