"""Sings a melody with a source-filter voice: vowels, consonants, portamento and vibrato."""

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import gaussian_filter1d

from partwise_training.audio import SAMPLE_RATE, Samples
from partwise_training.harmony.rendering import RENDER_SECONDS, Note
from partwise_training.rendering.distributions import choose_item, draw_smooth_noise

CONTROL_RATE = 900
VOWEL_FORMANTS_HZ = (
    (700, 1150, 2600, 3000),
    (450, 1800, 2500, 3100),
    (300, 2100, 2700, 3200),
    (450, 800, 2550, 2900),
    (330, 700, 2400, 2900),
)
FORMANT_BANDWIDTHS_HZ = np.array([100, 120, 170, 220])
HIGHEST_HARMONIC_HZ = 8000
WAVETABLE_LENGTH = 4096
CONSONANT_LENGTH = SAMPLE_RATE // 15


def _compute_pitch_contour(notes: list[Note], random: np.random.Generator) -> NDArray[np.float64]:
    """Return MIDI pitches at CONTROL_RATE."""
    times = np.arange(RENDER_SECONDS * CONTROL_RATE) / CONTROL_RATE
    starts = np.array([note.start for note in notes])
    indices = (np.searchsorted(starts, times, side="right") - 1).clip(0)
    note_times = (times - starts[indices]).clip(0)
    pitches = random.normal([note.pitch for note in notes], random.uniform(0.03, 0.22))
    scoops = random.exponential(0.6, len(notes))[indices] * np.exp(-note_times / 0.06)
    contour = gaussian_filter1d(
        pitches[indices] - scoops, random.uniform(0.01, 0.04) * CONTROL_RATE
    )

    rate_noise, depth_noise, drift = (
        draw_smooth_noise(random, len(times), CONTROL_RATE / 3) for _ in range(3)
    )
    phases = 2 * np.pi * random.uniform(4.8, 6.8) * times + 1.5 * rate_noise
    depths = (
        random.uniform(0.05, 0.95) * (1 + 0.4 * depth_noise) * (0.3 + 3 * note_times).clip(0, 1)
    )
    return np.asarray(contour + depths * np.sin(phases) + 0.12 * drift)


def _create_wavetable(frequency_hz: float, tilt: float, random: np.random.Generator) -> Samples:
    """Return one period of a random vowel at unit RMS. Harmonic n of the source is n ** -tilt."""
    numbers = np.arange(1, HIGHEST_HARMONIC_HZ // frequency_hz)
    harmonics_hz = frequency_hz * numbers[:, None]
    formants_hz = np.array(choose_item(random, VOWEL_FORMANTS_HZ)) * random.uniform(0.88, 1.2, 4)
    resonances = formants_hz**2 / (
        formants_hz**2 - harmonics_hz**2 + 1j * harmonics_hz * FORMANT_BANDWIDTHS_HZ
    )
    period = np.fft.irfft([0, *(resonances.prod(1) * numbers**-tilt)], WAVETABLE_LENGTH)
    return np.asarray(period / period.std(), dtype=np.float32)


def sing_notes(notes: list[Note], random: np.random.Generator) -> Samples:
    """Return RENDER_SECONDS of mono audio. `notes` are in seconds and in order."""
    frequencies_hz = 440 * np.exp2((_compute_pitch_contour(notes, random) - 69) / 12)
    increments = frequencies_hz * WAVETABLE_LENGTH / SAMPLE_RATE
    positions = np.repeat(increments, SAMPLE_RATE // CONTROL_RATE).cumsum().astype(np.int64)
    positions &= WAVETABLE_LENGTH - 1
    output = np.zeros(len(positions), dtype=np.float32)
    tilt = random.uniform(0.8, 1.7)
    for note in notes:
        start = max(0, round(random.normal(note.start, 0.02) * SAMPLE_RATE))
        note_positions = positions[start:][: round((note.duration + 0.04) * SAMPLE_RATE)]
        wavetable = _create_wavetable(440 * 2 ** ((note.pitch - 69) / 12), tilt, random)
        times = np.arange(len(note_positions), dtype=np.float32) / SAMPLE_RATE
        ramps = np.minimum(times / random.uniform(0.02, 0.12), times[::-1] / 0.07).clip(max=1)
        gains = np.exp(
            random.normal(0, 0.3) + random.normal(0, 0.4) / (note.duration + 0.2) * times
        )
        output[start:][: len(times)] += wavetable[note_positions] * ramps * gains

        consonant = output[max(0, start - CONSONANT_LENGTH) : start]
        consonant += random.exponential(0.06) * np.diff(random.normal(size=len(consonant) + 1))
    return output
