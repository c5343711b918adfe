"""Derives other singers and harmony voices from a recorded take with Praat's PSOLA."""

import numpy as np
import parselmouth
from numpy.random import Generator
from numpy.typing import NDArray
from parselmouth.praat import call
from scipy.ndimage import median_filter, uniform_filter1d

from partwise_training.audio import SAMPLE_RATE, Samples
from partwise_training.rendering.chart import MAJOR_SCALE, Chart
from partwise_training.rendering.distributions import draw_smooth_noise
from partwise_training.rendering.sampler import interpolate_samples

CONTOUR_RATE = 100
PITCH_RANGE_HZ = (75, 900)
UNVOICED_PITCH = 55.0
# Filter lengths in contour frames.
VIBRATO_PERIOD, SHORTEST_NOTE, NOTE_TRANSITION = 19, 15, 7
FORMANT_RATIO_PER_SCALE_STEP = 1.012

Contour = NDArray[np.float64]
"""MIDI pitches at `CONTOUR_RATE`, interpolated through unvoiced frames."""


class VocalTake:
    """A mono recording of one singer, analysed once for any number of resyntheses."""

    def __init__(self, samples: Samples) -> None:
        sound = parselmouth.Sound(samples, SAMPLE_RATE)
        pitch = sound.to_pitch(1 / CONTOUR_RATE, *PITCH_RANGE_HZ)
        self.samples = samples
        self.contour = _interpolate_contour(pitch)
        self._manipulation = call([sound, pitch], "To Manipulation")

    def sing_contour(self, contour: Contour, formant_ratio: float) -> Samples:
        """Return the take at the pitches `contour`, with formants scaled by `formant_ratio`."""
        # Resampling scales formants, pitch and speed. PSOLA first compensates for the last two.
        frequencies = 440 * np.exp2((contour - 69) / 12) / formant_ratio
        matrix = call(parselmouth.Sound(frequencies, CONTOUR_RATE), "Down to Matrix")
        pitch_tier = call(call(matrix, "To Pitch"), "Down to PitchTier")
        duration_tier = call("Create DurationTier", "stretch", 0, len(self.samples) / SAMPLE_RATE)
        call(duration_tier, "Add point", 0, formant_ratio)
        call([self._manipulation, pitch_tier], "Replace pitch tier")
        call([self._manipulation, duration_tier], "Replace duration tier")
        stretched = call(self._manipulation, "Get resynthesis (overlap-add)").values[0]
        positions = np.arange(len(self.samples), dtype=np.float64) * formant_ratio
        return interpolate_samples(stretched, positions)


def _interpolate_contour(pitch: parselmouth.Pitch) -> Contour:
    times = np.arange(0.5, pitch.duration * CONTOUR_RATE) / CONTOUR_RATE
    frequencies = pitch.selected_array["frequency"]
    is_voiced = frequencies > 0
    if not is_voiced.any():
        return np.full(len(times), UNVOICED_PITCH)
    pitches = 69 + 12 * np.log2(frequencies[is_voiced] / 440)
    return np.asarray(np.interp(times, pitch.xs()[is_voiced], pitches))


def estimate_key(contour: Contour) -> float:
    """Return the fractional pitch class of the major scale that lies nearest to `contour`."""
    keys = np.arange(0, 12, 0.1)
    intervals = contour[:, None, None] - keys[:, None] - MAJOR_SCALE
    distances = np.abs((intervals + 6) % 12 - 6).min(axis=2)
    return float(keys[distances.mean(axis=0).argmin()])


def harmonize_contour(contour: Contour, chart: Chart, scale_steps: int) -> Contour:
    """Return the notes of the chart's scale that lie `scale_steps` from the sung notes."""
    scale = np.asarray(chart.list_scale(0, 127), dtype=np.float64)
    indices = np.abs(median_filter(contour, VIBRATO_PERIOD)[:, None] - scale).argmin(axis=1)
    notes = scale[median_filter(indices, SHORTEST_NOTE) + scale_steps]
    return np.asarray(uniform_filter1d(notes, NOTE_TRANSITION))


def sing_harmony(rng: Generator, chart: Chart, take: VocalTake, scale_steps: int) -> Samples:
    """Return a second singer with independent intonation, vibrato, timing and dynamics."""
    length, frame_count = len(take.contour), len(take.samples)
    ornaments = np.clip(take.contour - median_filter(take.contour, VIBRATO_PERIOD), -2, 2)
    vibrato = np.sin(2 * np.pi * rng.uniform(4.5, 6.5) * np.arange(length) / CONTOUR_RATE)
    contour = (
        harmonize_contour(take.contour, chart, scale_steps)
        + rng.uniform(0.3, 1) * ornaments
        + rng.uniform(0, 0.3) * vibrato * draw_smooth_noise(rng, length, 60)
        + 0.2 * draw_smooth_noise(rng, length, 14)
    )
    formant_ratio = rng.uniform(0.92, 1.08) * FORMANT_RATIO_PER_SCALE_STEP**scale_steps
    voice = take.sing_contour(contour, formant_ratio)
    delays = rng.normal(0, 0.02) + 0.012 * draw_smooth_noise(rng, frame_count, 1.5 * SAMPLE_RATE)
    voice = interpolate_samples(voice, np.arange(frame_count) - delays * SAMPLE_RATE)
    voice *= 1 + 0.35 * draw_smooth_noise(rng, frame_count, 0.3 * SAMPLE_RATE)
    return voice
