"""Plays notes on a bank of mono samples."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from partwise_training.audio import SAMPLE_RATE, Samples
from partwise_training.rendering.chart import Chart, Note
from partwise_training.rendering.distributions import draw_smooth_noise

LEGATO_SKIP_SECONDS = 0.06
LEGATO_ATTACK_SECONDS = 0.012
VIBRATO_ONSET_SECONDS = 0.35
TIMING_DEVIATION_SECONDS = 0.005


@dataclass(frozen=True)
class SampleBank:
    """Sample `index` has the pitch `root_pitches[index]` and comes from `get_sample(index)`."""

    root_pitches: Sequence[int]
    get_sample: Callable[[int], Samples]

    def choose_nearest(self, rng: Generator, pitch: int) -> tuple[int, Samples]:
        """Return the root pitch and audio of one of the samples nearest to `pitch`."""
        distances = np.abs(np.asarray(self.root_pitches) - pitch)
        index = int(rng.choice(np.flatnonzero(distances == distances.min())))
        return self.root_pitches[index], self.get_sample(index)


@dataclass(frozen=True)
class Envelope:
    """`attack` and `release` are in seconds; `swell` is the depth of slow level changes."""

    attack: float = 0.001
    release: float = 0.04
    swell: float = 0.0


def interpolate_samples(samples: Samples, positions: NDArray[np.float64]) -> Samples:
    """Read `samples` at fractional `positions`. Positions out of range give zero."""
    indices = np.floor(positions).astype(np.intp)
    fractions = (positions - indices).astype(np.float32)
    left, right = samples.take(indices, mode="clip"), samples.take(indices + 1, mode="clip")
    is_in_range = (indices >= 0) & (indices < len(samples))
    return np.asarray((left + (right - left) * fractions) * is_in_range, dtype=np.float32)


def play_notes(
    rng: Generator, chart: Chart, bank: SampleBank, notes: Iterable[Note], envelope: Envelope
) -> Samples:
    """Return `chart.seconds` of mono audio. Each call varies timing, level and samples."""
    output = np.zeros(round(chart.seconds * SAMPLE_RATE), dtype=np.float32)
    tuning = chart.tuning + rng.normal(0, 0.03)
    for note in notes:
        start = max(0, round(rng.normal(note.start, TIMING_DEVIATION_SECONDS) * SAMPLE_RATE))
        audio = _play_note(rng, bank, note, envelope, tuning)[: max(0, len(output) - start)]
        output[start : start + len(audio)] += audio
    output *= 1 + rng.uniform(0, 0.4) * draw_smooth_noise(rng, len(output), SAMPLE_RATE)
    return output


def _play_note(
    rng: Generator, bank: SampleBank, note: Note, envelope: Envelope, tuning: float
) -> Samples:
    root_pitch, sample = bank.choose_nearest(rng, note.pitch)
    frame_count = round((note.duration + envelope.release) * SAMPLE_RATE)
    times = np.arange(frame_count, dtype=np.float32) / np.float32(SAMPLE_RATE)
    semitones = note.pitch - root_pitch + tuning + _compute_pitch_offsets(rng, note, times)
    positions = np.cumsum(np.exp2(semitones / 12), dtype=np.float64)
    attack = envelope.attack
    if note.is_legato:
        positions += LEGATO_SKIP_SECONDS * SAMPLE_RATE
        attack = LEGATO_ATTACK_SECONDS
    gains = np.minimum(times / attack, 1) * np.minimum(times[::-1] / envelope.release, 1) ** 2
    if envelope.swell:
        gains *= 1 + envelope.swell * draw_smooth_noise(rng, frame_count, 0.4 * SAMPLE_RATE)
    audio = interpolate_samples(sample, positions)
    audio *= gains * (note.velocity * rng.uniform(0.8, 1))
    return audio


def _compute_pitch_offsets(rng: Generator, note: Note, times: Samples) -> Samples:
    """Return the glide, vibrato and intonation error at `times`, in semitones."""
    progress = np.minimum(times / note.glide_seconds, 1)
    offsets = note.glide * (1 - progress**2 * (3 - 2 * progress)) + rng.normal(0, 0.02)
    if note.vibrato_depth:
        phase_noise = draw_smooth_noise(rng, len(times), 0.25 * SAMPLE_RATE).astype(np.float32)
        depths = note.vibrato_depth * np.minimum(times / VIBRATO_ONSET_SECONDS, 1) ** 2
        offsets += depths * np.sin(2 * np.pi * rng.uniform(4.5, 6.8) * times + phase_noise)
    return np.asarray(offsets, dtype=np.float32)
