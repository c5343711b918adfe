"""Performs an arrangement with tempo drift and a singer, and returns its exact labels."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import gaussian_filter1d

from partwise_training.audio import Samples
from partwise_training.harmony.examples import Labels
from partwise_training.harmony.vocabulary import KEY_COUNT, NO_BASS, NO_CHORD, UNLABELLED

RENDER_SECONDS = 30
DRUM_CHANNEL = 9
MELODY_CHANNEL = 0
ACCOMPANIMENT_CHANNEL = 1
RITARDANDO_PROBABILITY = 0.04
SINGER_LEVEL_RANGE_DB = (-6, 9)


class Note(NamedTuple):
    """`start` and `duration` are in beats until `schedule_notes` converts them to seconds."""

    start: float
    duration: float
    pitch: int
    velocity: int
    channel: int


Instrument = Callable[[list[Note], np.random.Generator], Samples]
"""Maps notes in seconds to RENDER_SECONDS of mono audio."""


class Segment(NamedTuple):
    """Class indices that hold from the beat `start` until the next segment."""

    start: float
    chord: int
    bass: int
    key: int


@dataclass(frozen=True)
class Arrangement:
    notes: list[Note]
    programs: dict[int, int]
    """The General MIDI program of each channel."""
    beat_positions: list[int]
    segments: list[Segment]
    beats_per_minute: float
    rubato: float
    """The standard deviation of the log tempo."""


def compute_beat_times(
    arrangement: Arrangement, random: np.random.Generator
) -> NDArray[np.float64]:
    """Return the time of each beat, followed by the time at which the last beat ends."""
    beat_count = len(arrangement.beat_positions)
    drift = 3 * gaussian_filter1d(random.normal(size=beat_count), 3)
    ritardandos = gaussian_filter1d(9.0 * (random.random(beat_count) < RITARDANDO_PROBABILITY), 0.8)
    log_ratios = arrangement.rubato * (drift + ritardandos + 0.35 * random.normal(size=beat_count))
    intervals = 60 / arrangement.beats_per_minute * np.exp(log_ratios)
    return np.cumsum([random.uniform(0.05, 0.8), *intervals])


def create_labels(arrangement: Arrangement, beat_times: NDArray[np.float64]) -> Labels:
    lead_in = Segment(-1, NO_CHORD, NO_BASS, UNLABELLED)
    decay = Segment(len(beat_times), UNLABELLED, UNLABELLED, UNLABELLED)
    segments = [lead_in, *arrangement.segments, decay]
    starts, chords, basses, keys = map(np.array, zip(*segments, strict=True))
    return Labels(
        beat_times=beat_times[:-1],
        beat_positions=np.array(arrangement.beat_positions),
        beat_weight=1.0,
        segment_times=np.interp(starts, np.arange(len(beat_times)), beat_times, left=0),
        chords=chords,
        basses=basses,
        keys=(keys[:, None] == np.arange(KEY_COUNT)).astype(np.float64),
    )


def schedule_notes(
    notes: list[Note], beat_times: NDArray[np.float64], random: np.random.Generator
) -> list[Note]:
    """Return the notes that start within RENDER_SECONDS, in seconds and with timing jitter."""
    scheduled_notes = []
    beat_indices = np.arange(len(beat_times))
    for note in notes:
        beats = [note.start, note.start + note.duration]
        start, end = np.interp(beats, beat_indices, beat_times).tolist()
        start += random.uniform(-0.008, 0.008)
        if start < RENDER_SECONDS:
            duration = max(end - start - 0.01, 0.02)
            scheduled_notes.append(note._replace(start=start, duration=duration))
    return scheduled_notes


def render_arrangement(
    arrangement: Arrangement,
    instrument: Instrument,
    singer: Instrument | None,
    random: np.random.Generator,
) -> tuple[Samples, Labels]:
    """Return mono audio and its labels. If `singer` is None, `instrument` plays the melody too."""
    beat_times = compute_beat_times(arrangement, random)
    labels = create_labels(arrangement, beat_times)
    notes = schedule_notes(arrangement.notes, beat_times, random)
    melody = [note for note in notes if note.channel == MELODY_CHANNEL]
    if singer is None or not melody:
        return instrument(notes, random), labels
    accompaniment = instrument([note for note in notes if note.channel != MELODY_CHANNEL], random)
    gain = accompaniment.std() * 10 ** (random.uniform(*SINGER_LEVEL_RANGE_DB) / 20)
    return accompaniment + gain * singer(melody, random), labels


def mix_singing(samples: Samples, singing: Samples, random: np.random.Generator) -> Samples:
    """Add unrelated real `singing`, so that the network learns to follow the accompaniment."""
    looped = np.resize(np.roll(singing, random.integers(len(singing)), axis=0), samples.shape)
    gain = random.uniform(0.2, 0.8) * samples.std() / singing.std()
    return np.asarray(samples + gain * looped, dtype=np.float32)
