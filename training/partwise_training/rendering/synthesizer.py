"""Random subtractive and FM patches, exposed as sample banks."""

from collections.abc import Callable
from functools import cache

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from partwise_training.audio import SAMPLE_RATE, Samples
from partwise_training.rendering.distributions import choose_item, draw_log_uniform
from partwise_training.rendering.sampler import SampleBank

ROOT_PITCHES = range(30, 103, 12)
TABLE_SIZE = 8192
HIGHEST_PARTIAL_HZ = 15_000
TIMES = np.arange(4 * SAMPLE_RATE) / SAMPLE_RATE

Signal = NDArray[np.float64]
Oscillator = Callable[[float, Signal], Signal]
"""Maps a frequency in hertz and a brightness in [0, 1] at each of `TIMES` to audio."""


def design_synthesizer(rng: Generator, is_bass: bool = False) -> SampleBank:
    oscillate = _design_fm(rng) if rng.random() < 0.2 else _design_subtractive(rng, is_bass)
    voice_count = choose_item(rng, (1, 1, 1, 2) if is_bass else (1, 2, 3, 5))
    detunings = rng.normal(0, rng.uniform(0.03, 0.14), voice_count)
    brightness = np.exp(-TIMES / draw_log_uniform(rng, 0.05, 6))
    if rng.random() < 0.25:
        brightness = np.sin(np.pi * draw_log_uniform(rng, 0.2, 5) * TIMES) ** 2
    decay = np.exp(-TIMES / draw_log_uniform(rng, 0.25, 30))

    def synthesize_sample(index: int) -> Samples:
        frequencies = 440 * np.exp2((ROOT_PITCHES[index] + detunings - 69) / 12)
        audio = decay * sum(oscillate(frequency, brightness) for frequency in frequencies)
        return np.asarray(audio / np.abs(audio).max(), dtype=np.float32)

    return SampleBank(ROOT_PITCHES, cache(synthesize_sample))


def _design_fm(rng: Generator) -> Oscillator:
    ratio = choose_item(rng, (1, 1, 2, 3, 4))
    modulation_index = rng.uniform(0.5, 4)

    def oscillate(frequency: float, brightness: Signal) -> Signal:
        phases = 2 * np.pi * frequency * TIMES
        return np.asarray(np.sin(phases + modulation_index * brightness * np.sin(ratio * phases)))

    return oscillate


def _design_subtractive(rng: Generator, is_bass: bool) -> Oscillator:
    """Approximate a filter sweep by crossfading the wavetables of a closed and an open filter."""
    harmonics = np.arange(1, TABLE_SIZE // 2)
    sawtooth = 1 / harmonics
    square = sawtooth * (harmonics % 2)
    pulse = sawtooth * np.sin(np.pi * rng.uniform(0.1, 0.45) * harmonics)
    amplitudes = choose_item(rng, (sawtooth, sawtooth, square, pulse, square / harmonics))
    closed_cutoff = draw_log_uniform(rng, 1, 5 if is_bass else 12)
    open_cutoff = closed_cutoff * draw_log_uniform(rng, 1, 8)
    resonance = draw_log_uniform(rng, 0.6, 2)

    def build_table(frequency: float, cutoff_harmonic: float) -> Signal:
        ratios = harmonics / cutoff_harmonic
        spectrum = amplitudes / (1 - ratios**2 + 1j * ratios / resonance) ** 2
        spectrum[harmonics * frequency > HIGHEST_PARTIAL_HZ] = 0
        return np.fft.irfft(np.r_[0, 1j * spectrum], TABLE_SIZE)

    def oscillate(frequency: float, brightness: Signal) -> Signal:
        indices = ((frequency * TIMES + rng.random()) * TABLE_SIZE).astype(np.intp) % TABLE_SIZE
        closed = build_table(frequency, closed_cutoff)[indices]
        return closed + brightness * (build_table(frequency, open_cutoff)[indices] - closed)

    return oscillate
