"""Arranges a chart for a band with MMA (Musical MIDI Accompaniment), plus a melody."""

import math
import re
import subprocess
import tempfile
from collections.abc import Callable
from pathlib import Path
from typing import NamedTuple

import mido
import numpy as np

from partwise_training.harmony.charts import Chart, ChartChord
from partwise_training.harmony.rendering import (
    DRUM_CHANNEL,
    MELODY_CHANNEL,
    RENDER_SECONDS,
    Arrangement,
    Note,
    Segment,
)
from partwise_training.harmony.vocabulary import (
    PITCH_NAMES,
    QUALITY_INTERVALS,
    encode_chord,
)

EXCLUDED_STYLES = re.compile("metronome|none|count$|ending|intro|teamtechno")
EXCLUDED_GROOVES = re.compile("intro|end|fill", re.IGNORECASE)
TEMPO_RANGES = {
    "slow|bal+a?d|128|68|lullaby|trip|hip|reggae": (62, 100),
    "fast|bebop|quick|jive|vien|punk|twist|swing|dixie": (125, 195),
    "dance|house|techno|trance|disco|rave": (112, 140),
    "": (82, 150),
}
MMA_QUALITIES = {"maj": "", "min": "m", "dim": "mb5", "maj7": "M7", "min7": "m7"}
MELODY_PROGRAMS = (0, 22, 26, 27, 29, 30, 40, 52, 53, 54, 56, 65, 66, 71, 73, 80, 81, 85)
CHORD_PROGRAMS = (0, 0, 4, 5, 16, 18, 19, 24, 25, 25, 26, 27, 29, 30, 48, 50, 79, 80, 81, 89)
BASS_PROGRAMS = (32, 33, 34, 35, 36, 38, 39)
# Onsets in beats from 1, and the note length in MMA's notation.
RHYTHMS = (
    ((1, 2, 3, 4), "4"),
    ((1, 2, 3, 4), "4"),
    ((1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5), "8"),
    ((1.5, 2.5, 3.5, 4.5), "16"),
    ((1, 2.5, 4), "4"),
    ((1, 3), "2"),
)

ChartSource = Callable[[int, int, np.random.Generator], Chart]
"""Returns a chart, given its bar count and its beats per bar."""


class Style(NamedTuple):
    path: Path
    beats_per_bar: int
    grooves: list[str]
    has_harmony: bool


def list_styles(library_directory: Path) -> list[Style]:
    """Return the styles in 3/4 and 4/4 of MMA's library."""
    styles = []
    for path in sorted(library_directory.glob("*/*.mma")):
        text = path.read_text(encoding="latin-1")
        meter = re.search(r"(?im)^\s*Time\s+([34])\b", text)
        names = re.findall(r"(?im)^\s*DefGroove\s+(\S+)", text)
        grooves = [name for name in names if not EXCLUDED_GROOVES.search(name)]
        has_harmony = bool(re.search(r"(?im)^\s*Begin\s+(Chord|Plectrum|Arpeggio|Bass)", text))
        if meter and grooves and not EXCLUDED_STYLES.search(path.stem):
            styles.append(Style(path, int(meter[1]), grooves, has_harmony))
    return styles


def _format_chord(chord: ChartChord) -> str:
    slash = "" if chord.bass == chord.root else f"/{PITCH_NAMES[chord.bass]}"
    return PITCH_NAMES[chord.root] + MMA_QUALITIES.get(chord.quality, chord.quality) + slash


def _define_track(name: str, program: int, octave: int, sequence: str) -> list[str]:
    return [f"{name} Voice {program}", f"{name} Octave {octave}", f"{name} Sequence {{{sequence}}}"]


def _define_harmony_tracks(beats_per_bar: int, random: np.random.Generator) -> list[str]:
    """Return a plain chord track and bass track, for a style that has only drums."""
    lines = []
    for name, programs, octave, degree in (
        ("Chord", CHORD_PROGRAMS, int(random.integers(4, 6)), ""),
        ("Bass", BASS_PROGRAMS, 3, "1"),
    ):
        onsets, length = RHYTHMS[random.integers(len(RHYTHMS))]
        events = [f"{onset} {length} {degree} 95" for onset in onsets if onset < beats_per_bar + 1]
        lines += _define_track(name, random.choice(programs), octave, "; ".join(events))
    return lines


def _run_mma(lines: list[str]) -> tuple[list[Note], dict[int, int]]:
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory, "chart.mma")
        path.write_text("\n".join(lines) + "\n")
        subprocess.run(["mma", path], check=True, capture_output=True)
        midi = mido.MidiFile(path.with_suffix(".mid"))
    notes, programs = [], {}
    for track in midi.tracks:
        beat = 0.0
        sounding: dict[int, Note] = {}
        for message in track:
            beat += message.time / midi.ticks_per_beat
            if message.type == "program_change":
                programs[message.channel] = message.program
            if message.type in ("note_on", "note_off") and message.note in sounding:
                note = sounding.pop(message.note)
                notes.append(note._replace(duration=beat - note.start))
            if message.type == "note_on" and message.velocity > 0:
                pitch = message.note
                sounding[pitch] = Note(beat, 0, pitch, message.velocity, message.channel)
    return notes, programs


def generate_melody(chart: Chart, random: np.random.Generator) -> list[Note]:
    """Return a random walk over the scale that prefers chord tones on long notes."""
    notes = []
    start, pitch = 0.0, 67
    velocity = int(random.integers(55, 105))
    while start < len(chart.chords):
        duration = float(random.choice([0.5, 0.5, 0.5, 1, 1, 1.5, 2]))
        root, quality, _ = chart.chords[int(start)]
        chord_tones = [(root + interval) % 12 for interval in QUALITY_INTERVALS[quality]]
        pitch_classes = chord_tones if random.random() < 0.4 * duration + 0.1 else chart.scale
        candidates = np.array([note for note in range(55, 82) if note % 12 in pitch_classes])
        pitch = int(candidates[np.abs(candidates - random.normal(pitch, 3)).argmin()])
        if random.random() < 0.8:
            notes.append(Note(start, duration, pitch, velocity, MELODY_CHANNEL))
        start += duration
    return notes


def count_bars(beats_per_minute: float, beats_per_bar: int) -> int:
    return math.ceil(RENDER_SECONDS * beats_per_minute / 60 / beats_per_bar) + 1


def list_segments(chart: Chart) -> list[Segment]:
    return [
        Segment(beat, encode_chord(root, quality), bass, chart.key)
        for beat, (root, quality, bass) in enumerate(chart.chords)
    ]


def arrange_chart(
    style: Style, create_chart: ChartSource, random: np.random.Generator
) -> Arrangement:
    tempo_pattern = next(name for name in TEMPO_RANGES if re.search(name, style.path.stem.lower()))
    beats_per_minute = random.uniform(*TEMPO_RANGES[tempo_pattern])
    beats_per_bar = style.beats_per_bar
    bar_count = count_bars(beats_per_minute, beats_per_bar)
    chart = create_chart(bar_count, beats_per_bar, random)

    lines = [f"RndSeed {random.integers(1 << 30)}", f"Use {style.path}"]
    lines.append(f"Groove {random.choice(style.grooves)}")
    if not style.has_harmony and random.random() < 0.8:
        lines += _define_harmony_tracks(beats_per_bar, random)
    for start in range(0, len(chart.chords), beats_per_bar):
        lines.append(" ".join(map(_format_chord, chart.chords[start : start + beats_per_bar])))
    notes, programs = _run_mma(lines)

    for channel, program in programs.items():
        if channel != DRUM_CHANNEL and program not in BASS_PROGRAMS and random.random() < 0.3:
            programs[channel] = int(random.choice(CHORD_PROGRAMS))
    pitched_notes = [note for note in notes if note.channel != DRUM_CHANNEL]
    segments = []
    if pitched_notes:
        notes = pitched_notes if random.random() < 0.25 else notes
        notes += generate_melody(chart, random) if random.random() < 0.7 else []
        programs[MELODY_CHANNEL] = int(random.choice(MELODY_PROGRAMS))
        segments = list_segments(chart)
    positions = list(range(1, beats_per_bar + 1)) * bar_count
    rubato = random.choice([0, 0.01, 0.03])
    return Arrangement(notes, programs, positions, segments, beats_per_minute, rubato)
