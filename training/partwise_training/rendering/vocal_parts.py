"""Renders the lead and backing vocal stems from a song's recorded take."""

import numpy as np
import pedalboard
from numpy.random import Generator

from partwise_training.audio import SAMPLE_RATE, Samples
from partwise_training.rendering import accompaniment, effects
from partwise_training.rendering.arrangement import BOWED, Arrangement, play_lines
from partwise_training.rendering.distributions import (
    choose_item,
    draw_smooth_noise,
)
from partwise_training.rendering.vocals import sing_harmony

FORMANT_RATIO_PER_SEMITONE = 1.0155
HARMONY_SCALE_STEPS = ((2,), (2,), (-2,), (-3,), (2, 2), (2, 4), (2, -3), (-2, 2), (2, 4, -3, 7))


def render_lead_vocal(rng: Generator, song: Arrangement) -> Samples:
    audio, semitones = song.take.samples, song.vocal_semitones
    if semitones:
        formant_ratio = FORMANT_RATIO_PER_SEMITONE**semitones
        audio = song.take.sing_contour(song.take.contour + semitones, formant_ratio)
    if rng.random() < 0.2:
        audio = effects.saturate_audio(rng, audio, rng.uniform(8, 22))
    return _brighten_vocal(rng, audio)


def render_back_vocal(rng: Generator, song: Arrangement) -> Samples:
    if rng.random() < 0.12:
        lines = [accompaniment.compose_pad(rng, song.chart)] * 2
        return play_lines(rng, song, song.library.choose_bank(rng, "choir"), lines, BOWED)
    activity = draw_smooth_noise(rng, len(song.take.samples), 1.5 * SAMPLE_RATE)
    threshold = np.quantile(activity[::1000], choose_item(rng, (0, 0.2, 0.45)))
    gate = np.clip(12 * (activity - threshold) + 1, 0, 1).astype(np.float32)
    voices = [
        gate * sing_harmony(rng, song.chart, song.take, scale_steps)
        for scale_steps in choose_item(rng, HARMONY_SCALE_STEPS)
    ]
    return _brighten_vocal(rng, effects.spread_takes(rng, voices))


def _brighten_vocal(rng: Generator, audio: Samples) -> Samples:
    return effects.apply_plugins(
        audio,
        pedalboard.HighpassFilter(rng.uniform(60, 220)),
        pedalboard.HighShelfFilter(rng.uniform(2000, 6000), rng.uniform(0, 8)),
    )
