"""Random frequency responses: equalizers, speaker cabinets, rooms and echoes.

Curves are in decibels on a logarithmic frequency grid, shaped [crop, 1, GRID_POINT_COUNT].
"""

import math

import torch
import torch.nn.functional as F
from torch import Tensor

from partwise_training.audio import SAMPLE_RATE
from partwise_training.separation.effects import convert_db_to_gain, draw_flags, draw_uniform

GRID_POINT_COUNT = 512
LOWEST_OCTAVE, HIGHEST_OCTAVE = math.log2(10), math.log2(SAMPLE_RATE / 2)
# (lowest frequency, highest frequency, decay time relative to the lowest band)
REVERB_BANDS = ((0, 1_000, 1.0), (1_000, 4_000, 0.8), (4_000, SAMPLE_RATE, 0.45))
ECHO_COUNT = 4


def _draw_ripple(like: Tensor, point_count: int, deviation_db: Tensor | float) -> Tensor:
    points = deviation_db * torch.randn(len(like), 1, point_count, device=like.device)
    curve: Tensor = F.interpolate(points, GRID_POINT_COUNT, mode="linear", align_corners=True)
    return curve


def _list_grid_octaves(device: torch.device) -> Tensor:
    return torch.linspace(LOWEST_OCTAVE, HIGHEST_OCTAVE, GRID_POINT_COUNT, device=device)


def _draw_cut(like: Tensor, low_hz: float, high_hz: float, order: int) -> Tensor:
    """Return a Butterworth low-pass curve, or a high-pass curve for a negative `order`."""
    octaves = _list_grid_octaves(like.device)
    cutoff = draw_uniform(like, math.log2(low_hz), math.log2(high_hz))
    return -10 / math.log(10) * F.softplus(2 * order * math.log(2) * (octaves - cutoff))


def draw_equalizer_curve(like: Tensor) -> Tensor:
    curve = _draw_ripple(like, 5, draw_uniform(like, 0.0, 7.0))
    curve = curve + _draw_ripple(like, 14, draw_uniform(like, 0.0, 5.0))
    curve = curve + _draw_ripple(like, 60, draw_uniform(like, 0.0, 2.5))
    curve = curve + _draw_cut(like, 2_500, 16_000, 2) * draw_flags(like, 0.1)
    return curve + _draw_cut(like, 15, 45, -3)


def draw_cabinet_curve(like: Tensor) -> Tensor:
    return _draw_cut(like, 3_000, 6_500, 4) + _draw_ripple(like, 120, 2.5)


def compute_deemphasis_curve(emphasis: Tensor) -> Tensor:
    """Return the inverse of the bass cut x[n] - `emphasis` * x[n - 1]."""
    angles = math.tau / SAMPLE_RATE * _list_grid_octaves(emphasis.device).exp2()
    return -10 * (1 + emphasis * (emphasis - 2 * angles.cos())).log10()


def draw_codec_curve(like: Tensor) -> Tensor:
    return _draw_cut(like, 14_000, 20_000, 60) * draw_flags(like, 0.5)


def draw_phone_microphone_curve(like: Tensor) -> Tensor:
    return _draw_cut(like, 50, 200, -2) + _draw_ripple(like, 30, 3.0)


def convert_curve_to_response(curve: Tensor, frame_count: int) -> Tensor:
    """Return the linear gain at each bin of a real FFT of `frame_count` frames."""
    octaves = torch.fft.rfftfreq(frame_count, 1 / SAMPLE_RATE, device=curve.device).log2()
    positions = ((octaves - LOWEST_OCTAVE) / (HIGHEST_OCTAVE - LOWEST_OCTAVE)).clamp(0, 1)
    positions = positions * (GRID_POINT_COUNT - 1)
    indices = positions.long().clamp(max=GRID_POINT_COUNT - 2)
    gains = convert_db_to_gain(curve)
    return torch.lerp(gains[..., indices], gains[..., indices + 1], positions - indices)


def draw_reverb_responses(count: int, frame_count: int, device: torch.device) -> Tensor:
    """Return the spectra [count, 2, bin] of unit-energy reverb tails, some with echoes."""
    noise = torch.fft.rfft(torch.randn(count, 2, frame_count, device=device))
    frequencies = torch.fft.rfftfreq(frame_count, 1 / SAMPLE_RATE, device=device)
    seconds = torch.arange(frame_count, device=device) / SAMPLE_RATE
    seconds = seconds - draw_uniform(noise, 0.05, 0.25) ** 2
    decay_seconds = draw_uniform(noise, math.log(0.2), math.log(3.0)).exp()
    tails = torch.zeros(count, 2, frame_count, device=device)
    for low_hz, high_hz, decay_factor in REVERB_BANDS:
        band = torch.fft.irfft(noise * ((frequencies >= low_hz) & (frequencies < high_hz)))
        envelope = convert_db_to_gain(-60 * seconds.abs() / (decay_factor * decay_seconds))
        tails += band * envelope * (seconds > 0)
    responses = torch.fft.rfft(tails / tails.norm(dim=2, keepdim=True))

    echo_seconds = draw_uniform(noise, 0.08, 0.45) * (1 + torch.rand(count, 2, 1, device=device))
    echo = torch.exp(-1j * math.tau * frequencies * echo_seconds)
    echoes = sum(0.4**index * echo ** (index + 1) for index in range(ECHO_COUNT))
    responses = torch.where(draw_flags(noise, 0.2), 0.6 * (responses + echoes), responses)
    tone = _draw_cut(noise, 60, 400, -1) + _draw_cut(noise, 3_000, 14_000, 1)
    return responses * convert_curve_to_response(tone, frame_count)
