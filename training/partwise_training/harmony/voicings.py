"""Chooses guitar and keyboard voicings, with the added tones that a chart does not name."""

import numpy as np

from partwise_training.harmony.charts import ChartChord
from partwise_training.harmony.vocabulary import QUALITY_INTERVALS

LOWEST_GUITAR_PITCH = 40
# Ninths, elevenths and sixths, in semitones above the root.
EXTENSIONS = {
    "maj": (2, 9, 9),
    "maj7": (2, 2, 9),
    "7": (2, 2, 9, 9, 1, 3, 8),
    "min": (2,),
    "min7": (2, 2, 5),
    "dim": (10, 10, 9),
    "sus4": (10, 2),
}
PERFECT_FIFTH = 7


def choose_voicing(
    chord: ChartChord, lowest_bass: int, extension_probability: float, random: np.random.Generator
) -> list[int]:
    """Return ascending MIDI pitches: the bass, then at least three upper notes."""
    intervals = list(QUALITY_INTERVALS[chord.quality])
    if chord.quality in EXTENSIONS and random.random() < extension_probability:
        intervals.append(int(random.choice(EXTENSIONS[chord.quality])))
    for optional_interval in ((chord.bass - chord.root) % 12, PERFECT_FIFTH):
        if len(intervals) > 3 and optional_interval in intervals and random.random() < 0.6:
            intervals.remove(optional_interval)

    bass = lowest_bass + (chord.bass - lowest_bass) % 12
    lowest_upper = max(bass + int(random.integers(4, 13)), 47)
    upper = sorted(lowest_upper + (chord.root + step - lowest_upper) % 12 for step in intervals)
    # Raising the second note by an octave gives the open spacing of barre and drop-2 chords.
    doubled = [pitch + 12 for pitch in upper[: random.integers(6 - len(upper))]]
    if random.random() < 0.5:
        upper[1] += 12
    return sorted({bass, *upper, *doubled})
