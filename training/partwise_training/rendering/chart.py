"""The key, tempo and chords that all parts of a song share. Pitches are MIDI note numbers."""

from collections.abc import Iterator
from dataclasses import dataclass
from math import ceil

import numpy as np
from numpy.random import Generator

from partwise_training.rendering.distributions import choose_item

STEPS_PER_BEAT = BEATS_PER_BAR = 4
STEPS_PER_BAR = STEPS_PER_BEAT * BEATS_PER_BAR
MAJOR_SCALE = (0, 2, 4, 5, 7, 9, 11)
PENTATONIC_SCALE = (0, 2, 4, 7, 9)
DEGREE_PROBABILITIES = (0.24, 0.12, 0.08, 0.2, 0.18, 0.18)


@dataclass(frozen=True)
class Note:
    """Times are in seconds. The pitch glides from `pitch + glide` during `glide_seconds`."""

    start: float
    duration: float
    pitch: int
    velocity: float = 1.0
    glide: float = 0.0
    glide_seconds: float = 0.05
    vibrato_depth: float = 0.0
    is_legato: bool = False


@dataclass(frozen=True)
class Chord:
    """`pitch_classes` are in stacked thirds, root first."""

    pitch_classes: tuple[int, ...]

    def get_root(self, lowest: int) -> int:
        """Return the lowest root at or above the pitch `lowest`."""
        return lowest + (self.pitch_classes[0] - lowest) % 12

    def list_pitches(self, lowest: int, count: int) -> list[int]:
        """Return the `count` lowest chord tones at or above the pitch `lowest`."""
        return [pitch for pitch in range(lowest, 128) if pitch % 12 in self.pitch_classes][:count]


@dataclass(frozen=True)
class Onset:
    """One onset of a rhythm. `step` counts sixteenths; `duration` reaches the next onset."""

    step: int
    start: float
    duration: float
    chord: Chord


@dataclass(frozen=True)
class Chart:
    """`tuning` is in semitones; `swing` delays off-beat eighths by that many sixteenths."""

    seconds: float
    tempo: float
    tonic: int
    tuning: float
    swing: float
    steps_per_chord: int
    chords: tuple[Chord, ...]

    @property
    def step_seconds(self) -> float:
        return 60 / self.tempo / STEPS_PER_BEAT

    @property
    def step_count(self) -> int:
        return ceil(self.seconds / self.step_seconds)

    def get_time(self, step: float) -> float:
        beat, position = divmod(step, STEPS_PER_BEAT)
        swung_position = np.interp(position, (0, 2, 4), (0, 2 + self.swing, 4))
        return float(beat * STEPS_PER_BEAT + swung_position) * self.step_seconds

    def get_chord(self, step: float) -> Chord:
        return self.chords[int(step // self.steps_per_chord) % len(self.chords)]

    def get_chord_end(self, step: int) -> float:
        return self.get_time((step // self.steps_per_chord + 1) * self.steps_per_chord)

    def list_scale(
        self, lowest: int, highest: int, scale: tuple[int, ...] = MAJOR_SCALE
    ) -> list[int]:
        return [pitch for pitch in range(lowest, highest + 1) if (pitch - self.tonic) % 12 in scale]

    def repeat_rhythm(self, rhythm: str) -> Iterator[Onset]:
        """Yield an onset for each `x` of `rhythm`, which has one character per sixteenth."""
        steps = [step for step in range(self.step_count) if rhythm[step % len(rhythm)] == "x"]
        for step, next_step in zip(steps, [*steps[1:], self.step_count], strict=True):
            start = self.get_time(step)
            yield Onset(step, start, self.get_time(next_step) - start, self.get_chord(step))


def compose_chart(rng: Generator, seconds: float, tempo: float, key: float) -> Chart:
    """Return a diatonic progression. `key` is the tonic's pitch class plus the tuning."""
    tonic = round(key)
    tone_count = choose_item(rng, (3, 3, 4))
    chords = tuple(
        Chord(tuple((tonic + MAJOR_SCALE[(degree + 2 * i) % 7]) % 12 for i in range(tone_count)))
        for degree in rng.choice(len(DEGREE_PROBABILITIES), 8, p=DEGREE_PROBABILITIES)
    )
    return Chart(
        seconds=seconds,
        tempo=tempo,
        tonic=tonic % 12,
        tuning=key - tonic,
        swing=rng.uniform(0.3, 0.7) if rng.random() < 0.15 else 0.0,
        steps_per_chord=choose_item(rng, (8, 16, 16)),
        chords=chords,
    )
