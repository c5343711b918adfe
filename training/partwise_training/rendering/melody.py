"""Single-note lines: solos, section harmonies, riffs and bass lines."""

from collections.abc import Iterator
from dataclasses import replace
from statistics import median

import numpy as np
from numpy.random import Generator

from partwise_training.rendering.chart import (
    MAJOR_SCALE,
    PENTATONIC_SCALE,
    STEPS_PER_BAR,
    Chart,
    Note,
)
from partwise_training.rendering.distributions import choose_item

PHRASE_STEP_LENGTHS = ((1,), (1, 1, 2), (2,), (4 / 3,), (1, 2, 2, 3, 4), (2, 2, 4, 6), (4, 6, 8))
MELODIC_MOVES = (-3, -2, -1, -1, -1, 0, 1, 1, 1, 2, 3)
BASS_RHYTHMS = ("x.", "x.", "x...", "x.....x.", "x..x..x.", "x.......", "x.....x.x.......", "..x.")


def draw_rhythm(rng: Generator, density: float) -> str:
    """Return one bar that starts on the downbeat; `density` is the chance of each eighth."""
    probabilities = [1.0, *(density / (1 + 2 * (step % 2)) for step in range(1, STEPS_PER_BAR))]
    return "".join("x" if rng.random() < probability else "." for probability in probabilities)


def compose_solo(
    rng: Generator, chart: Chart, lowest: int, highest: int, expression: float
) -> list[Note]:
    """Return phrases with rests. `expression` in [0, 1] scales bends, slides and vibrato."""
    scale = chart.list_scale(lowest, highest, choose_item(rng, (MAJOR_SCALE, PENTATONIC_SCALE)))
    index = int(rng.integers(len(scale)))
    articulation = choose_item(rng, (1, 1, 1, 0.9, 0.6))
    notes: list[Note] = []
    for step, length in _draw_phrasing(rng, chart.step_count):
        index = abs(index + choose_item(rng, MELODIC_MOVES))
        index = min(index, 2 * (len(scale) - 1) - index)
        start = chart.get_time(step)
        duration = (chart.get_time(step + length) - start) * articulation
        note = Note(start, duration, scale[index], velocity=rng.uniform(0.55, 1))
        interval = notes[-1].pitch - note.pitch if notes else 0
        notes.append(_add_expression(rng, note, interval, expression))
    return notes


def _draw_phrasing(rng: Generator, step_count: int) -> Iterator[tuple[float, float]]:
    """Yield each note's step and length. A phrase ends on a long note."""
    step = float(rng.integers(3))
    while True:
        lengths = rng.choice(choose_item(rng, PHRASE_STEP_LENGTHS), rng.integers(2, 11))
        for length in [*lengths.tolist(), choose_item(rng, (3, 4, 6, 8, 12))]:
            if step >= step_count:
                return
            yield step, length
            step += length
        step = 2 * np.ceil(step / 2) + choose_item(rng, (0, 0, 2, 2, 4))


def _add_expression(rng: Generator, note: Note, interval: int, expression: float) -> Note:
    """`interval` is the previous note's pitch relative to `note`."""
    note = replace(note, vibrato_depth=expression * rng.uniform(0, 0.6))
    if note.duration > 0.2 and rng.random() < 0.4 * expression:
        bend = choose_item(rng, (1, 2, 2)) * expression
        return replace(note, glide=-bend, glide_seconds=rng.uniform(0.08, 0.25))
    if 0 < abs(interval) <= 4 and expression and rng.random() < 0.4:
        return replace(note, glide=interval, glide_seconds=rng.uniform(0.005, 0.06), is_legato=True)
    return note


def harmonize_line(chart: Chart, notes: list[Note], scale_steps: int) -> list[Note]:
    """Return the diatonic line `notes` moved by `scale_steps`."""
    scale = chart.list_scale(0, 127)
    return [replace(note, pitch=scale[scale.index(note.pitch) + scale_steps]) for note in notes]


def center_line(chart: Chart, notes: list[Note], center: int) -> list[Note]:
    """Move the diatonic line `notes` along the scale, to a median pitch near `center`."""
    octaves = (center - median(note.pitch for note in notes)) / 12
    return harmonize_line(chart, notes, round(octaves * len(MAJOR_SCALE)))


def compose_riff(rng: Generator, chart: Chart, lowest: int, rhythm: str) -> list[Note]:
    """Return a one-bar figure in `rhythm` that follows the chord roots."""
    scale = chart.list_scale(0, 127)
    is_moving = rng.random(STEPS_PER_BAR) < choose_item(rng, (0, 0.3, 0.6, 0.9))
    scale_steps = [0, *(rng.choice((-1, 1, 2, 3, 4, 4, 6, 7), STEPS_PER_BAR) * is_moving)]
    articulation = choose_item(rng, (1, 1, 0.9, 0.8, 0.55))
    notes = []
    for onset in chart.repeat_rhythm(rhythm):
        index = scale.index(onset.chord.get_root(lowest)) + scale_steps[onset.step % STEPS_PER_BAR]
        note = Note(onset.start, onset.duration * articulation, scale[index], rng.uniform(0.7, 1))
        is_slide = rng.random() < 0.05
        notes.append(replace(note, glide=-2, glide_seconds=0.1) if is_slide else note)
    return notes


def compose_bass_line(rng: Generator, chart: Chart) -> list[Note]:
    is_syncopated = rng.random() < 0.4
    rhythm = draw_rhythm(rng, 0.6) if is_syncopated else choose_item(rng, BASS_RHYTHMS)
    return compose_riff(rng, chart, choose_item(rng, (26, 28, 28, 28, 31, 33, 36)), rhythm)
