"""Renders an arrangement through FluidSynth, with tempo drift, and returns its exact labels."""

import subprocess
import tempfile
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

import mido
import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import gaussian_filter1d

from partwise_training.audio import SAMPLE_RATE, Samples, read_audio
from partwise_training.harmony.examples import Labels
from partwise_training.harmony.vocabulary import KEY_COUNT, NO_BASS, NO_CHORD, UNLABELLED

RENDER_SECONDS = 30
DRUM_CHANNEL = 9
MELODY_CHANNEL = 0
TICKS_PER_SECOND = 960
PITCH_WHEEL_SEMITONE = 4096


class Note(NamedTuple):
    """`start` and `duration` are in beats."""

    start: float
    duration: float
    pitch: int
    velocity: int
    channel: int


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
    log_ratios = arrangement.rubato * (drift + 0.35 * random.normal(size=beat_count))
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


def _write_midi(
    path: Path,
    arrangement: Arrangement,
    beat_times: NDArray[np.float64],
    random: np.random.Generator,
) -> None:
    """Write the notes with timing jitter, and the melody channel with vibrato."""
    events = [
        (0.0, mido.Message("program_change", channel=channel, program=program))
        for channel, program in arrangement.programs.items()
    ]
    beat_indices = np.arange(len(beat_times))
    for start, duration, pitch, velocity, channel in arrangement.notes:
        onset, offset = np.interp([start, start + duration], beat_indices, beat_times)
        onset += random.uniform(-0.008, 0.008)
        note_on = mido.Message("note_on", channel=channel, note=pitch, velocity=velocity)
        note_off = mido.Message("note_off", channel=channel, note=pitch)
        if onset < RENDER_SECONDS:
            events += [(onset, note_on), (max(offset - 0.01, onset + 0.02), note_off)]
    depth = random.uniform(0, 0.7) * PITCH_WHEEL_SEMITONE
    for time in np.arange(0, RENDER_SECONDS, 0.025):
        bend = round(depth * np.sin(2 * np.pi * 5.7 * time))
        events.append((float(time), mido.Message("pitchwheel", channel=MELODY_CHANNEL, pitch=bend)))

    events.sort(key=lambda event: event[0])
    ticks = np.rint([TICKS_PER_SECOND * time for time, _ in events])
    for (_, message), delta in zip(events, np.diff(ticks, prepend=0), strict=True):
        message.time = int(delta)
    mido.MidiFile(tracks=[mido.MidiTrack(message for _, message in events)]).save(path)


def render_arrangement(
    arrangement: Arrangement, soundfont_path: Path, random: np.random.Generator
) -> tuple[Samples, Labels]:
    beat_times = compute_beat_times(arrangement, random)
    settings = {
        "synth.dynamic-sample-loading": 1,
        "synth.chorus.active": 0,
        "synth.polyphony": 64,
        "synth.sample-rate": SAMPLE_RATE // 2,
        "audio.file.format": "float",
    }
    options = [f"-o{name}={value}" for name, value in settings.items()]
    with tempfile.TemporaryDirectory() as directory:
        midi_path, audio_path = Path(directory, "input.mid"), Path(directory, "output.wav")
        _write_midi(midi_path, arrangement, beat_times, random)
        command = ["fluidsynth", "-niq", *options, f"-F{audio_path}"]
        subprocess.run([*command, soundfont_path, midi_path], check=True, capture_output=True)
        samples = read_audio(audio_path)[: RENDER_SECONDS * SAMPLE_RATE]
    return samples, create_labels(arrangement, beat_times)


def mix_singing(samples: Samples, singing: Samples, random: np.random.Generator) -> Samples:
    """Add unrelated real `singing`, so that the network learns to follow the accompaniment."""
    looped = np.resize(np.roll(singing, random.integers(len(singing)), axis=0), samples.shape)
    gain = random.uniform(0.2, 0.8) * samples.std() / singing.std()
    return np.asarray(samples + gain * looped, dtype=np.float32)
