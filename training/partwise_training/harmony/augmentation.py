"""Transposition, detuning, dynamics, filters, reverb and noise, on magnitude spectrograms."""

import torch
import torch.nn.functional as F
from torch import Tensor

from partwise_training.harmony.dataset import Frames
from partwise_training.harmony.spectrograms import (
    BANDS_PER_SEMITONE,
    FRAME_RATE_RATIO,
    PITCH_FRAME_RATE,
    RHYTHM_FRAME_RATE,
    normalize_level,
)
from partwise_training.harmony.vocabulary import KEY_COUNT, NO_BASS, NO_CHORD, UNLABELLED
from partwise_training.separation.effects import draw_uniform

MAXIMUM_TRANSPOSITION = 4
MAXIMUM_DETUNING = 0.45
MEL_BANDS_PER_SEMITONE = 0.25
EQUALIZER_POINT_COUNT = 7
DYNAMICS_POINT_COUNT = 6
NOISE_ONLY_PROBABILITY = 0.01


def shift_bands(magnitudes: Tensor, shifts: Tensor) -> Tensor:
    """Move [batch, frame, band] up by a fractional number of bands. Vacated bands are zero."""
    bands = torch.arange(magnitudes.shape[2], device=magnitudes.device)
    return magnitudes @ (1 - (bands - bands[:, None] - shifts).abs()).relu()


def _transpose_classes(classes: Tensor, semitones: Tensor, none_class: int) -> Tensor:
    transposed = classes - classes % 12 + (classes + semitones) % 12
    return classes.where((classes == none_class) | (classes == UNLABELLED), transposed)


def transpose_batch(batch: Frames, semitones: Tensor) -> Frames:
    """`semitones` is [batch, 1, 1]. Labels move by its nearest integer; the rest is detuning."""
    steps = semitones.round().long()
    source_keys = _transpose_classes(
        torch.arange(KEY_COUNT, device=steps.device), -steps, KEY_COUNT
    )
    return batch._replace(
        rhythm=shift_bands(batch.rhythm, semitones * MEL_BANDS_PER_SEMITONE),
        pitch=shift_bands(batch.pitch, semitones * BANDS_PER_SEMITONE),
        chord=_transpose_classes(batch.chord, steps[:, 0], NO_CHORD),
        bass=_transpose_classes(batch.bass, steps[:, 0], NO_BASS),
        key=batch.key.gather(2, source_keys.expand_as(batch.key)),
    )


def _sample_gain_curve(magnitudes: Tensor, log_deviation: float) -> Tensor:
    points = torch.randn(len(magnitudes), 1, EQUALIZER_POINT_COUNT, device=magnitudes.device)
    curve = F.interpolate(points, magnitudes.shape[2], mode="linear", align_corners=True)
    return (log_deviation * curve).exp()


def _vary_dynamics(batch: Frames) -> Frames:
    """Give half of the crops a level that drifts by up to 26 dB."""
    points = torch.rand(len(batch.pitch), 1, DYNAMICS_POINT_COUNT, device=batch.pitch.device)
    curve = F.interpolate(points, batch.rhythm.shape[1], mode="linear").mT
    gains = (draw_uniform(curve, -3, 3).relu() * curve).exp()
    return batch._replace(
        rhythm=batch.rhythm * gains, pitch=batch.pitch * gains[:, ::FRAME_RATE_RATIO]
    )


def _filter_pitch_bands(magnitudes: Tensor) -> Tensor:
    """Apply a room's narrow resonances, and at times the bass roll-off of a small microphone."""
    octaves = torch.arange(magnitudes.shape[2], device=magnitudes.device) / (
        12 * BANDS_PER_SEMITONE
    )
    roll_off = (draw_uniform(magnitudes, -4, 2.7) - octaves).relu()
    resonances = torch.randn_like(magnitudes[:, :1]) * draw_uniform(magnitudes, 0, 0.2)
    return magnitudes * (resonances - 1.5 * roll_off).exp()


def _degrade_magnitudes(magnitudes: Tensor, frame_rate: int) -> Tensor:
    """Add an exponential reverb tail and a noise floor, then equalize and compress or expand."""
    power = normalize_level(magnitudes).square()
    frame_count = power.shape[1]
    times = torch.arange(frame_count, device=power.device)[:, None] / frame_rate
    response = (-times / draw_uniform(power, 0.04, 0.25)).softmax(1)
    spectra = [torch.fft.rfft(signal, 2 * frame_count, dim=1) for signal in (power, response)]
    tail = torch.fft.irfft(spectra[0] * spectra[1], dim=1)[:, :frame_count].relu()
    power = power + tail * draw_uniform(power, -1, 1).relu()

    noise_level = 10 ** draw_uniform(power, -8, -3) * (draw_uniform(power, 0, 1) < 0.7)
    noise = torch.empty_like(power).exponential_() * _sample_gain_curve(power, 1.5)
    jitter = (torch.randn_like(power) * draw_uniform(power, 0, 0.15)).exp()
    magnitudes = (power + noise_level * noise) ** draw_uniform(power, 0.42, 0.58)
    return magnitudes * _sample_gain_curve(power, 0.5) * jitter


def _silence_items(batch: Frames, is_kept: Tensor) -> Frames:
    return batch._replace(
        rhythm=batch.rhythm * is_kept,
        beat=batch.beat * is_kept[:, 0],
        pitch=batch.pitch * is_kept,
        chord=batch.chord.where(is_kept[:, 0], NO_CHORD),
        bass=batch.bass.where(is_kept[:, 0], NO_BASS),
        key=batch.key * is_kept,
    )


def augment_batch(batch: Frames) -> Frames:
    limit = MAXIMUM_TRANSPOSITION + 0.5
    detuning = MAXIMUM_DETUNING * draw_uniform(batch.pitch, -1, 1) ** 3
    batch = transpose_batch(batch, draw_uniform(batch.pitch, -limit, limit).round() + detuning)
    batch = _vary_dynamics(batch)
    batch = _silence_items(batch, draw_uniform(batch.pitch, 0, 1) > NOISE_ONLY_PROBABILITY)
    return batch._replace(
        rhythm=_degrade_magnitudes(batch.rhythm, RHYTHM_FRAME_RATE),
        pitch=_degrade_magnitudes(_filter_pitch_bands(batch.pitch), PITCH_FRAME_RATE),
    )
