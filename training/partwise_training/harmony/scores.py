"""Arranges excerpts of harmonically analysed scores, in the DCML corpora's TSV format."""

import csv
import re
from fractions import Fraction
from pathlib import Path

import numpy as np

from partwise_training.harmony.charts import SCALES
from partwise_training.harmony.rendering import (
    ACCOMPANIMENT_CHANNEL,
    MELODY_CHANNEL,
    RENDER_SECONDS,
    Arrangement,
    Note,
    Segment,
)
from partwise_training.harmony.vocabulary import UNLABELLED, encode_chord, encode_key

Row = dict[str, str]

CHORD_TYPE_QUALITIES = {
    "M": "maj",
    "m": "min",
    "o": "dim",
    "o7": "dim",
    "%7": "dim",
    "+": "aug",
    "+7": "aug",
    "Mm7": "7",
    "MM7": "maj7",
    "mm7": "min7",
}
NUMERALS = ("i", "ii", "iii", "iv", "v", "vi", "vii")
MINIMUM_NOTE_COUNT = 250
ONSETS_PER_SECOND_RANGE = (1.8, 7)
TEMPO_RANGE = (60, 180)
SHORTEST_SUNG_BEATS = 0.45
PHRASE_BEATS = 6
ACCOMPANIMENT_PROGRAMS = (0, 0, 0, 0, 0, 0, 0, 1, 6, 24, 48, 48)
VOICE_PROGRAMS = (52, 53, 53, 54, 85, 40, 42, 66, 68, 70)


def _read_rows(path: Path) -> list[Row]:
    """First endings have no `quarterbeats` and are skipped."""
    with path.open(encoding="utf-8") as file:
        rows = [row for row in csv.DictReader(file, delimiter="\t") if row["quarterbeats"]]
    return sorted(rows, key=_get_onset)


def _get_onset(row: Row) -> float:
    numerator, _, denominator = row["quarterbeats"].partition("/")
    return int(numerator) / int(denominator or 1)


def _count_accidentals(text: str) -> int:
    return text.count("#") - text.count("b")


def parse_local_key(global_key: str, local_key: str) -> tuple[int, bool]:
    """Return (tonic, is_minor) of a numeral such as `bVI` or `V/iii` in a key such as `f#`."""
    tonic = SCALES[False]["cdefgab".index(global_key[0].lower())]
    tonic += _count_accidentals(global_key[1:])
    is_minor = global_key[0].islower()
    for symbol in reversed(local_key.split("/")):
        numeral = re.sub("[#b]", "", symbol)
        tonic += SCALES[is_minor][NUMERALS.index(numeral.lower())] + _count_accidentals(symbol)
        is_minor = numeral.islower()
    return tonic % 12, is_minor


def parse_harmony(row: Row, start: float) -> Segment:
    """`root` and `bass_note` count fifths above the local tonic."""
    tonic, is_minor = parse_local_key(row["globalkey"], row["localkey"])
    key = encode_key(tonic, is_minor)
    if row["chord_type"] not in CHORD_TYPE_QUALITIES:
        return Segment(start, UNLABELLED, UNLABELLED, key)
    root, quality = tonic + 7 * int(row["root"]), CHORD_TYPE_QUALITIES[row["chord_type"]]
    if row["changes"] == "64":
        # A chart names a cadential six-four after the triad that sounds: C/G, not G.
        has_minor_sixth = int(row["root"]) - 4 in map(int, row["chord_tones"].split(","))
        root, quality = root + 5, "min" if has_minor_sixth else "maj"
    elif row["changes"] == "4" and quality in ("maj", "min", "7"):
        quality = "sus4"
    bass = (tonic + 7 * int(row["bass_note"])) % 12
    return Segment(start, encode_chord(root, quality), bass, key)


def _choose_beat_length(time_signature: str, quarters_per_minute: float) -> float:
    """Return, in quarter notes, the metrical level whose tempo is nearest to 105 per minute."""
    numerator, denominator = map(int, time_signature.split("/"))
    lengths = 4 / denominator * np.array([0.5, 1, 3 if numerator % 3 == 0 else 2])
    lengths = lengths[lengths < 4 * numerator / denominator]
    return float(lengths[np.abs(np.log(quarters_per_minute / lengths / 105)).argmin()])


def _apply_pedal(notes: list[Note], segments: list[Segment]) -> list[Note]:
    """Hold each note until the next harmony or until it is struck again, for at most 3 beats."""
    boundaries = np.array([*(segment.start for segment in segments), np.inf])
    next_starts: dict[int, float] = {}
    held_notes = []
    for note in reversed(notes):
        boundary = boundaries[np.searchsorted(boundaries, note.start, side="right")]
        end = min(boundary, next_starts.get(note.pitch, np.inf), note.start + 3)
        held_notes.append(note._replace(duration=max(note.duration, end - note.start)))
        next_starts[note.pitch] = note.start
    return held_notes[::-1]


def _choose_articulation(
    notes: list[Note], segments: list[Segment], random: np.random.Generator
) -> list[Note]:
    """Return `notes` with the pedal, staccato or as written."""
    articulation = random.choice(["pedal", "staccato", "written"], p=[0.4, 0.25, 0.35])
    if articulation == "staccato":
        ratio = random.uniform(0.25, 0.6)
        return [
            note._replace(duration=ratio * note.duration) if note.duration <= 1 else note
            for note in notes
        ]
    return _apply_pedal(notes, segments) if articulation == "pedal" else notes


def _select_melody(notes: list[Note]) -> list[Note]:
    """Return the highest line of `notes`, thinned to a speed that a voice can sing."""
    melody: list[Note] = []
    next_start = 0.0
    for note in sorted(notes, key=lambda note: (note.start, -note.pitch)):
        if note.start >= next_start and 60 <= note.pitch <= 84:
            melody.append(note)
            next_start = note.start + max(note.duration, SHORTEST_SUNG_BEATS) - 1e-6
    return melody


def _split_voice(notes: list[Note], random: np.random.Generator) -> tuple[list[Note], list[Note]]:
    """Return an accompaniment, which may double the melody, and a voice that rests at times."""
    is_phrase_sung = random.random(int(notes[-1].start / PHRASE_BEATS) + 1) < 0.8
    melody = [
        note for note in _select_melody(notes) if is_phrase_sung[int(note.start / PHRASE_BEATS)]
    ]
    transposition = int(random.choice([0, -12, -12]))
    voice = [
        Note(
            start,
            max(duration, SHORTEST_SUNG_BEATS),
            pitch + transposition,
            velocity,
            MELODY_CHANNEL,
        )
        for start, duration, pitch, velocity, _ in melody
    ]
    is_doubled = random.random() < 0.4
    return [note for note in notes if is_doubled or note not in melody], voice


def arrange_score(harmonies_path: Path, random: np.random.Generator) -> Arrangement:
    """Arrange from a random downbeat. The corpora give no tempo, so it follows the note density."""
    notes_name = harmonies_path.name.replace("harmonies", "notes")
    rows = _read_rows(harmonies_path.parent.with_name("notes") / notes_name)
    onsets = np.array([_get_onset(row) for row in rows])
    first_row = rows[random.integers(max(1, len(rows) - MINIMUM_NOTE_COUNT))]
    origin = _get_onset(first_row) - 4 * float(Fraction(first_row["mn_onset"]))
    quarters_per_onset = np.diff(np.unique(onsets[onsets >= origin])[:100]).mean()
    quarters_per_minute = (
        60 * quarters_per_onset * np.exp(random.uniform(*np.log(ONSETS_PER_SECOND_RANGE)))
    )
    beat_length = _choose_beat_length(first_row["timesig"], quarters_per_minute)
    beats_per_minute = float(np.clip(quarters_per_minute / beat_length, *TEMPO_RANGE))
    beat_count = int(
        min(RENDER_SECONDS * beats_per_minute / 50, (onsets[-1] - origin) / beat_length)
    )

    segments: list[Segment] = []
    for row in _read_rows(harmonies_path):
        start = max(0, (_get_onset(row) - origin) / beat_length)
        if start < beat_count:
            segments = [*(segments if start > 0 else []), parse_harmony(row, start)]

    notes: list[Note] = []
    loudness = random.uniform(45, 85)
    for row, start in zip(rows, (onsets - origin) / beat_length, strict=True):
        if not 0 <= start < beat_count:
            continue
        pitch, duration = int(row["midi"]), float(row["duration_qb"]) / beat_length
        tied_indices = [index for index, note in enumerate(notes) if note.pitch == pitch]
        if row["tied"] in ("0", "-1") and tied_indices:
            tied_note = notes[tied_indices[-1]]
            notes[tied_indices[-1]] = tied_note._replace(duration=tied_note.duration + duration)
        else:
            velocity = int(loudness + 12 * np.sin(start / 5) + random.uniform(-10, 10))
            notes.append(Note(start, duration, pitch, velocity, ACCOMPANIMENT_CHANNEL))

    notes, voice = _split_voice(notes, random) if random.random() < 0.7 else (notes, [])
    accompaniment = _choose_articulation(notes, segments, random)
    programs = {
        ACCOMPANIMENT_CHANNEL: int(random.choice(ACCOMPANIMENT_PROGRAMS)),
        MELODY_CHANNEL: int(random.choice(VOICE_PROGRAMS)),
    }
    beats_per_bar = round(4 * Fraction(first_row["timesig"]) / beat_length)
    positions = [beat % beats_per_bar + 1 for beat in range(beat_count)]
    rubato = random.uniform(0.02, 0.1)
    return Arrangement(
        accompaniment + voice, programs, positions, segments, beats_per_minute, rubato
    )
