"""Generates random chord charts in a major key, a minor key or as a blues."""

from dataclasses import dataclass
from typing import NamedTuple, TypeVar

import numpy as np

from partwise_training.harmony.vocabulary import QUALITY_INTERVALS, UNLABELLED, encode_key
from partwise_training.rendering.chart import MAJOR_SCALE

Item = TypeVar("Item")

# (semitones above the tonic, triad, seventh chord): relative frequency
MAJOR_DEGREES = {
    (0, "maj", "maj7"): 20,
    (5, "maj", "maj7"): 20,
    (7, "maj", "7"): 17,
    (7, "7", "7"): 6,
    (9, "min", "min7"): 12,
    (2, "min", "min7"): 10,
    (4, "min", "min7"): 5,
    (10, "maj", "7"): 4,
    (2, "maj", "7"): 2,
    (4, "maj", "7"): 2,
    (9, "7", "7"): 1,
    (0, "7", "7"): 2,
    (5, "min", "min7"): 1.5,
    (8, "maj", "maj7"): 1,
    (11, "dim", "dim"): 1.5,
    (6, "dim", "dim"): 1,
    (0, "aug", "aug"): 1.5,
}
MINOR_DEGREES = {
    (0, "min", "min7"): 22,
    (5, "min", "min7"): 14,
    (8, "maj", "maj7"): 15,
    (10, "maj", "7"): 14,
    (3, "maj", "maj7"): 9,
    (7, "maj", "7"): 7,
    (7, "7", "7"): 5,
    (7, "min", "min7"): 6,
    (5, "maj", "7"): 4,
    (2, "dim", "dim"): 4,
    (1, "maj", "maj7"): 1.5,
    (7, "aug", "aug"): 1.5,
}
BLUES_DEGREES = (0, 0, 0, 0, 5, 5, 0, 0, 7, 5, 0, 7)
MINOR_SCALE = (0, 2, 3, 5, 7, 8, 10)
SCALES = {False: MAJOR_SCALE, True: MINOR_SCALE}
"""Keyed by whether the key is minor."""
BLUES_SCALE = (0, 3, 5, 7, 10)


class ChartChord(NamedTuple):
    root: int
    quality: str
    bass: int


@dataclass(frozen=True)
class Chart:
    chords: list[ChartChord]
    """One chord per beat."""
    key: int
    scale: list[int]


def choose_weighted(weights: dict[Item, float], random: np.random.Generator) -> Item:
    probabilities = np.array(list(weights.values())) / sum(weights.values())
    return list(weights)[random.choice(len(weights), p=probabilities)]


def _generate_phrase(
    tonic: int, is_minor: bool, beats_per_bar: int, random: np.random.Generator
) -> list[ChartChord]:
    """Return four bars that contain the tonic chord, usually first."""
    degrees = MINOR_DEGREES if is_minor else MAJOR_DEGREES
    seventh_probability = random.choice([0, 0, 0.25, 0.9])
    chords: list[ChartChord] = []
    degree, triad, seventh = next(iter(degrees))
    while len(chords) < 4 * beats_per_bar:
        quality = seventh if random.random() < seventh_probability else triad
        if degree in (0, 7) and random.random() < 0.12:
            quality = str(random.choice(["sus2", "sus4"]))
        inversion = random.choice(QUALITY_INTERVALS[quality][1:]) if random.random() < 0.12 else 0
        root = (tonic + degree) % 12
        remaining = beats_per_bar - len(chords) % beats_per_bar
        lengths = [remaining, remaining + beats_per_bar, min(2, remaining), 1]
        length = random.choice(lengths, p=[0.62, 0.12, 0.22, 0.04])
        chords += [ChartChord(root, quality, int(root + inversion) % 12)] * length
        degree, triad, seventh = choose_weighted(degrees, random)
    rotation = beats_per_bar * random.choice(4, p=[0.7, 0.1, 0.1, 0.1])
    return chords[rotation : 4 * beats_per_bar] + chords[:rotation]


def generate_chart(bar_count: int, beats_per_bar: int, random: np.random.Generator) -> Chart:
    """A blues mixes both modes, so its key is unlabelled."""
    tonic, is_minor = int(random.integers(12)), random.random() < 0.45
    beat_count = bar_count * beats_per_bar
    if random.random() < 0.06:
        bars = np.arange(beat_count) // beats_per_bar + random.integers(12)
        roots = [(tonic + BLUES_DEGREES[bar % 12]) % 12 for bar in bars]
        chords = [ChartChord(root, "7", root) for root in roots]
        return Chart(chords, UNLABELLED, [(tonic + step) % 12 for step in BLUES_SCALE])

    chords = []
    while len(chords) < beat_count:
        phrase = _generate_phrase(tonic, is_minor, beats_per_bar, random)
        chords += phrase * int(random.integers(1, 3))
    scale = [(tonic + step) % 12 for step in SCALES[is_minor]]
    return Chart(chords[:beat_count], encode_key(tonic, is_minor), scale)
