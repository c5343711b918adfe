"""Fixed filters between frequency bands and candidate fundamentals."""

import math
from collections.abc import Sequence

import torch
from torch import Tensor

from partwise_training.audio import SAMPLE_RATE
from partwise_training.separation.features import BAND_WIDTHS
from partwise_training.separation.transform import WINDOW_LENGTH

BIN_HZ = SAMPLE_RATE / WINDOW_LENGTH
STEPS_PER_OCTAVE = 36
STACKED_HARMONIC_COUNT = 8
# Offsets on the logarithmic axis of the multiples 0.5, 1, 1.5, ... of a fundamental.
STACK_OFFSETS = tuple(
    round(STEPS_PER_OCTAVE * math.log2(index + 1)) for index in range(2 * STACKED_HARMONIC_COUNT)
)
SALIENCE_DECAY = 0.85
SALIENCE_FLOOR = 0.05
# Half-widths of the triangular filters, relative to their frequency.
AXIS_WIDTH, ENVELOPE_WIDTH = 0.02, 0.3


def list_pitch_frequencies(lowest_hz: float, pitch_count: int) -> Tensor:
    frequencies: Tensor = lowest_hz * 2 ** (torch.arange(pitch_count) / STEPS_PER_OCTAVE)
    return frequencies


def build_filters(frequencies: Tensor, relative_width: float) -> Tensor:
    """Return triangular filters [..., band] with a peak of 1 at `frequencies`."""
    band_widths = BIN_HZ * torch.tensor(BAND_WIDTHS)
    centers = band_widths.cumsum(0) - band_widths / 2
    half_widths = torch.maximum(band_widths + 0.6 * BIN_HZ, relative_width * centers)
    return (1 - (centers - frequencies[..., None]).abs() / half_widths).clamp(min=0)


def build_axis_filters(lowest_hz: float, pitch_count: int) -> Tensor:
    """Return filters [step, band] for a logarithmic axis that holds all of STACK_OFFSETS."""
    frequencies = list_pitch_frequencies(lowest_hz / 2, pitch_count + STACK_OFFSETS[-1])
    return build_filters(frequencies, AXIS_WIDTH)


def build_harmonic_combs(
    fundamentals: Tensor, harmonic_groups: Sequence[range], relative_width: float
) -> Tensor:
    """Return filters [group, pitch, band] that weight each harmonic by 1 / its number."""
    combs = []
    for harmonics in map(torch.tensor, harmonic_groups):
        partials = build_filters(fundamentals[:, None] * harmonics, relative_width)
        combs.append((partials / harmonics[:, None]).sum(dim=1))
    return torch.stack(combs)


def build_salience_weights() -> Tensor:
    weights: Tensor = SALIENCE_DECAY ** torch.arange(STACKED_HARMONIC_COUNT)
    return weights


def compute_dominance(salience: Tensor) -> Tensor:
    """Return `salience` [..., pitch] relative to the peak of its frame."""
    peak = salience.amax(dim=salience.ndim - 1, keepdim=True)
    return salience.relu() / (peak.relu() + SALIENCE_FLOOR)
