"""Plays Groove MIDI performances on sampled kits."""

from dataclasses import dataclass
from pathlib import Path

import mido
import numpy as np
from numpy.random import Generator

from partwise_training.audio import Samples
from partwise_training.rendering import effects
from partwise_training.rendering.chart import BEATS_PER_BAR, Chart, Note
from partwise_training.rendering.sampler import Envelope, SampleBank, play_notes

MAXIMUM_VELOCITY = 127
VELOCITY_EXPONENT = 1.3


@dataclass(frozen=True)
class KitPiece:
    """`pitch` is the General MIDI note; `groove_pitches` are the Groove MIDI notes it plays."""

    pitch: int
    groove_pitches: tuple[int, ...]
    level_db: float
    pan: float
    duration: float


KIT_PIECES = (
    KitPiece(36, (36,), 2, 0, 0.6),  # Kick
    KitPiece(38, (38, 40), 0, 0, 0.6),  # Snare
    KitPiece(37, (37,), -5, 0, 0.3),  # Side stick
    KitPiece(42, (22, 42, 44), -10, 0.5, 0.25),  # Closed hi-hat
    KitPiece(46, (26, 46), -10, 0.5, 0.4),  # Open hi-hat
    KitPiece(43, (43, 58), -2, -0.7, 1),  # Floor tom
    KitPiece(47, (45, 47), -2, -0.2, 1),  # Middle tom
    KitPiece(50, (48, 50), -2, 0.4, 1),  # High tom
    KitPiece(49, (49, 52, 55, 57), -7, 0.7, 2.5),  # Crash
    KitPiece(51, (51, 53, 59), -11, -0.6, 2),  # Ride
)


@dataclass(frozen=True)
class Groove:
    tempo: float
    hits: list[Note]


def read_groove(path: Path, seconds: float) -> Groove:
    """Return the first `seconds` of a 4/4 performance, looped at a bar line if it is shorter."""
    tempo, time = 120.0, 0.0
    hits = []
    for message in mido.MidiFile(path):
        time += message.time
        if message.type == "set_tempo":
            tempo = mido.tempo2bpm(message.tempo)
        elif message.type == "note_on" and message.velocity:
            hits.append(
                (time, message.note, (message.velocity / MAXIMUM_VELOCITY) ** VELOCITY_EXPONENT)
            )
    bar_seconds = BEATS_PER_BAR * 60 / tempo
    loop_seconds = max(1, round(time / bar_seconds)) * bar_seconds
    looped_hits = [
        Note(float(offset + start), 0, pitch, velocity)
        for offset in np.arange(0, seconds, loop_seconds)
        for start, pitch, velocity in hits
        if offset + start < seconds
    ]
    return Groove(tempo, looped_hits)


def play_groove(rng: Generator, chart: Chart, kit: SampleBank, groove: Groove) -> Samples:
    """Return a stereo mix in which each piece has its own tuning, level and equalization."""
    width = rng.uniform(-1, 1)
    tracks = []
    for piece in KIT_PIECES:
        hits = [hit for hit in groove.hits if hit.pitch in piece.groove_pitches]
        if hits:
            track = effects.equalize_audio(rng, _play_piece(rng, chart, kit, piece, hits))
            tracks.append(effects.pan_audio(track, piece.pan * width))
    return np.asarray(sum(tracks))


def _play_piece(
    rng: Generator, chart: Chart, kit: SampleBank, piece: KitPiece, hits: list[Note]
) -> Samples:
    _, sample = kit.choose_nearest(rng, piece.pitch)
    semitones = int(rng.integers(-2, 3))
    gain = 10 ** (rng.normal(piece.level_db, 2.5) / 20) / max(hit.velocity for hit in hits)
    notes = [Note(hit.start, piece.duration, semitones, hit.velocity * gain) for hit in hits]
    envelope = Envelope(attack=1e-4, release=0.15)
    return play_notes(rng, chart, SampleBank([0], lambda _: sample), notes, envelope)
