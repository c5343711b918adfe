"""Plays notes on a soundfont or on a bank of samples.

Note times are in seconds. Both functions return RENDER_SECONDS of mono audio.
"""

import subprocess
import tempfile
from pathlib import Path

import mido
import numpy as np

from partwise_training.audio import SAMPLE_RATE, Samples, read_audio
from partwise_training.harmony.rendering import MELODY_CHANNEL, RENDER_SECONDS, Note
from partwise_training.rendering.sampler import SampleBank, interpolate_samples

RENDER_LENGTH = RENDER_SECONDS * SAMPLE_RATE
TICKS_PER_SECOND = 960
PITCH_WHEEL_SEMITONE = 4096


def _write_midi(
    path: Path, notes: list[Note], programs: dict[int, int], random: np.random.Generator
) -> None:
    """The melody channel gets vibrato."""
    events = [
        (0.0, mido.Message("program_change", channel=channel, program=program))
        for channel, program in programs.items()
    ]
    for start, duration, pitch, velocity, channel in notes:
        note_on = mido.Message("note_on", channel=channel, note=pitch, velocity=velocity)
        note_off = mido.Message("note_off", channel=channel, note=pitch)
        events += [(start, note_on), (start + duration, note_off)]
    depth = random.uniform(0, 0.7) * PITCH_WHEEL_SEMITONE
    for time in np.arange(0, RENDER_SECONDS, 0.025):
        bend = round(depth * np.sin(2 * np.pi * 5.7 * time))
        events.append((float(time), mido.Message("pitchwheel", channel=MELODY_CHANNEL, pitch=bend)))

    events.sort(key=lambda event: event[0])
    ticks = np.rint([TICKS_PER_SECOND * time for time, _ in events])
    for (_, message), delta in zip(events, np.diff(ticks, prepend=0), strict=True):
        message.time = int(delta)
    mido.MidiFile(tracks=[mido.MidiTrack(message for _, message in events)]).save(path)


def play_soundfont(
    soundfont_path: Path, programs: dict[int, int], notes: list[Note], random: np.random.Generator
) -> Samples:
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
        _write_midi(midi_path, notes, programs, random)
        command = ["fluidsynth", "-niq", *options, f"-F{audio_path}"]
        subprocess.run([*command, soundfont_path, midi_path], check=True, capture_output=True)
        left, right = read_audio(audio_path)[:RENDER_LENGTH].T
    return np.pad(left + right, (0, RENDER_LENGTH - len(left)))


def play_samples(bank: SampleBank, notes: list[Note], random: np.random.Generator) -> Samples:
    """Each pitch is resampled once, with its own tuning error, as on a piano or a guitar."""
    output = np.zeros(RENDER_LENGTH, dtype=np.float32)
    release = np.geomspace(
        1, 0.01, round(random.uniform(0.05, 0.3) * SAMPLE_RATE), dtype=np.float32
    )
    for pitch in {note.pitch for note in notes}:
        pitch_notes = [note for note in notes if note.pitch == pitch]
        lengths = [round(note.duration * SAMPLE_RATE) + len(release) for note in pitch_notes]
        root_pitch, sample = bank.choose_nearest(random, pitch)
        speed = 2 ** (random.normal(pitch - root_pitch, 0.04) / 12)
        tone = interpolate_samples(sample, speed * np.arange(max(lengths), dtype=np.float64))
        for note, length in zip(pitch_notes, lengths, strict=True):
            audio = tone[:length] * (note.velocity / 127) ** 2
            audio[-len(release) :] *= release
            destination = output[round(note.start * SAMPLE_RATE) :][:length]
            destination += audio[: len(destination)]
    return output
