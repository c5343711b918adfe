"""Chordal playing on guitar and keyboard."""

from dataclasses import replace

from numpy.random import Generator

from partwise_training.rendering.chart import Chart, Chord, Note
from partwise_training.rendering.distributions import choose_item
from partwise_training.rendering.melody import compose_riff, draw_rhythm

OPEN_STRINGS = (40, 45, 50, 55, 59, 64)
HAND_SPAN_FRETS = 5
STRUM_RHYTHMS = (
    *("x...x.x...x.x.x.", "x...x.xx", "x.", "x...", "x.xx", "x..x..x.", "x...x.x."),
    *("x...x..xxx.xx.xx", "x.....x.", "x......."),
)
STAB_RHYTHMS = ("..x.", "....x...", "x.....x.........", "..xx", "x..x..x...x.x...", "x.xx.x.x")


def find_guitar_voicing(chord: Chord, position: int) -> list[int]:
    """Return the pitches of the chord shape at fret `position`, from its lowest root upward."""
    fretted = [chord.list_pitches(string + position, 1)[0] for string in OPEN_STRINGS]
    for index, string in enumerate(OPEN_STRINGS):
        root = chord.get_root(string + position)
        if root < string + position + HAND_SPAN_FRETS:
            return [root, *fretted[index + 1 :]]
    raise ValueError(f"No voicing of {chord} at position {position}")


def compose_strumming(rng: Generator, chart: Chart) -> list[Note]:
    position = choose_item(rng, (0, 0, 0, 2, 3, 5))
    string_delay = rng.uniform(0.003, 0.014)
    notes = []
    for onset in chart.repeat_rhythm(choose_item(rng, STRUM_RHYTHMS)):
        voicing = find_guitar_voicing(onset.chord, position)
        is_upstroke = onset.step % 4 != 0
        velocity = rng.uniform(0.45, 0.8) if is_upstroke else rng.uniform(0.75, 1)
        duration = 0.015 if rng.random() < 0.06 else onset.duration
        for index, pitch in enumerate(voicing[::-1] if is_upstroke else voicing):
            start = onset.start + index * string_delay
            notes.append(Note(start, duration, pitch, velocity * 0.9**index))
    return notes


def compose_picking(rng: Generator, chart: Chart) -> list[Note]:
    """Return a repeating string pattern. A note lasts until its chord changes."""
    position = choose_item(rng, (0, 0, 2, 5, 7))
    string_indices = [0, *rng.integers(1, 6, choose_item(rng, (3, 7)))]
    rhythm = choose_item(rng, ("x.", "x" if chart.tempo < 105 else "x."))
    notes = []
    for index, onset in enumerate(chart.repeat_rhythm(rhythm)):
        voicing = find_guitar_voicing(onset.chord, position)
        pitch = voicing[string_indices[index % len(string_indices)] % len(voicing)]
        duration = min(chart.get_chord_end(onset.step) - onset.start, 4 * onset.duration)
        notes.append(Note(onset.start, duration, pitch, rng.uniform(0.5, 1)))
    return notes


def compose_power_chords(rng: Generator, chart: Chart) -> list[Note]:
    rhythm = choose_item(rng, ("x.", "x.", "x.xx", "x.......", draw_rhythm(rng, 0.7)))
    intervals = choose_item(rng, ((0, 7), (0, 7, 12), (0, 7, 12), (0,)))
    return [
        replace(note, start=note.start + 0.004 * index, pitch=note.pitch + interval)
        for note in compose_riff(rng, chart, choose_item(rng, (38, 40, 40, 43)), rhythm)
        for index, interval in enumerate(intervals)
    ]


def compose_stabs(rng: Generator, chart: Chart) -> list[Note]:
    lowest, count = int(rng.integers(50, 65)), int(rng.integers(3, 5))
    duration = rng.uniform(0.07, 0.3)
    return [
        Note(onset.start, min(duration, 0.7 * onset.duration), pitch, rng.uniform(0.6, 1))
        for onset in chart.repeat_rhythm(choose_item(rng, STAB_RHYTHMS))
        for pitch in onset.chord.list_pitches(lowest, count)
    ]


def compose_pad(rng: Generator, chart: Chart) -> list[Note]:
    lowest, count = int(rng.integers(45, 64)), int(rng.integers(3, 5))
    spacing = choose_item(rng, (1, 1, 2))
    return [
        Note(onset.start, onset.duration, pitch, rng.uniform(0.6, 1))
        for onset in chart.repeat_rhythm("x".ljust(chart.steps_per_chord, "."))
        for pitch in onset.chord.list_pitches(lowest, count * spacing)[::spacing]
    ]


def compose_arpeggio(rng: Generator, chart: Chart) -> list[Note]:
    lowest = int(rng.integers(50, 70))
    order = rng.permutation(choose_item(rng, (3, 4, 6)))
    articulation = choose_item(rng, (0.5, 1, 3))
    return [
        Note(
            onset.start,
            onset.duration * articulation,
            onset.chord.list_pitches(lowest, len(order))[order[index % len(order)]],
            rng.uniform(0.6, 1),
        )
        for index, onset in enumerate(chart.repeat_rhythm(choose_item(rng, ("x", "x.", "x."))))
    ]


def compose_comping(rng: Generator, chart: Chart) -> list[Note]:
    lowest = int(rng.integers(52, 64))
    notes = []
    for onset in chart.repeat_rhythm(choose_item(rng, ("x...", "x.", draw_rhythm(rng, 0.4)))):
        velocity = rng.uniform(0.5, 1)
        pitches = onset.chord.list_pitches(lowest + int(rng.integers(4)), int(rng.integers(3, 5)))
        notes += [Note(onset.start, onset.duration, pitch, velocity) for pitch in pitches]
    return notes


def compose_left_hand(rng: Generator, chart: Chart) -> list[Note]:
    lowest = int(rng.integers(33, 46))
    intervals = choose_item(rng, ((0,), (0, 7), (0, 12)))
    return [
        Note(onset.start, onset.duration, onset.chord.get_root(lowest) + interval, 0.8)
        for onset in chart.repeat_rhythm("x".ljust(chart.steps_per_chord, "."))
        for interval in intervals
    ]
