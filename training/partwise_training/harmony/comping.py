"""Arranges a chart for one guitar or keyboard: strumming, picking and jazz or funk comping."""

from dataclasses import replace

import numpy as np

from partwise_training.harmony.accompaniment import (
    ChartSource,
    count_bars,
    generate_melody,
    list_segments,
)
from partwise_training.harmony.charts import Chart, ChartChord
from partwise_training.harmony.rendering import (
    ACCOMPANIMENT_CHANNEL,
    Arrangement,
    Note,
)
from partwise_training.harmony.vocabulary import QUALITY_INTERVALS
from partwise_training.harmony.voicings import LOWEST_GUITAR_PITCH, choose_voicing
from partwise_training.rendering.distributions import choose_item

STEPS_PER_BEAT = 4
# One stroke per sixteenth note: [D]ownstroke, [U]pstroke, [B]ass, [F]ifth in the bass, upper
# [C]hord, [S]ingle chord tone, [P]assing tone, [M]uted stroke, "." to hold and "-" to damp.
PATTERNS_BY_TEMPO_RANGE = {
    (65, 165): ("D...D.U...U.D.U.", "D.U.", "D...D.U.", "D.....D.....D...", "B...C.U.F...C.U."),
    (60, 110): ("D...D..UDU.UD.DU", "B.CUD.DU", "D.......", "BSSS", "D..D..D.", "B.SSC.S."),
    (65, 150): ("B.S.S.S.S.S.S.S.", "B.S.C.S.F.S.C.S.", "D...C...C...C...", "D.......S.P.S.P."),
    (90, 190): ("D..-", "D..-..C.-.......", "B...C.-.F...C.-.", "D...M.U.", "D.D.", "D-D-"),
    (105, 180): ("D...C.-.F.C...-.B.C...-.F...C.-.", "D...C..-F.C...C.B.C..-C.F...C..-"),
    (80, 125): ("D-MMC-MC-MC-MMC-", "B.-BC-.C-.B.C-PP", "D..U-.MUM.U-D-MU", "B-C-", "DUMUC-MM"),
}
VARIATION_STROKES = "DUCSP.-"
ANTICIPATION_STEP_COUNT = 2
MUTED_BEATS = 0.02


def add_sevenths(chart: Chart) -> Chart:
    """Give each major and minor triad the seventh that the chart's scale suggests."""

    def add_seventh(chord: ChartChord) -> ChartChord:
        major_quality = "maj7" if (chord.root + 11) % 12 in chart.scale else "7"
        qualities = {"maj": major_quality, "min": "min7"}
        return chord._replace(quality=qualities.get(chord.quality, chord.quality))

    return replace(chart, chords=list(map(add_seventh, chart.chords)))


def _select_pitches(
    stroke: str,
    chord: ChartChord,
    voicing: list[int],
    scale: list[int],
    random: np.random.Generator,
) -> list[int]:
    """Return the pitches of `stroke` in the order in which they are struck."""
    match stroke:
        case "D":
            return voicing
        case "U":
            return voicing[:0:-1][: random.integers(2, 5)]
        case "B":
            return voicing[:1]
        case "F":
            fifth = chord.root + QUALITY_INTERVALS[chord.quality][2]
            return [LOWEST_GUITAR_PITCH + (fifth - LOWEST_GUITAR_PITCH) % 12]
        case "C" | "M":
            return voicing[1:][-4:]
        case "S":
            return [choose_item(random, voicing[1:])]
        case "P":
            pitches = range(voicing[0], voicing[-1] + 3)
            return [choose_item(random, [pitch for pitch in pitches if pitch % 12 in scale])]
    return []


def play_pattern(chart: Chart, pattern: str, random: np.random.Generator) -> list[Note]:
    """Repeat `pattern` with variations. A note lasts until it is damped or the chord changes."""
    lowest_bass = LOWEST_GUITAR_PITCH + int(random.choice([-4, 0, 0, 0, 2, 4, 7]))
    extension_probability = random.choice([0, 0.15, 0.7])
    variation_probability, anticipation_probability = random.choice([0, 0.1, 0.3], 2)
    swing = random.choice([0, 0, 0, random.uniform(0.08, 0.18)])
    string_delay, bass_accent = random.uniform(0, 0.025), random.uniform(-20, 15)
    is_anticipated = random.random(len(chart.chords)) < anticipation_probability

    notes: list[Note] = []
    sounding: dict[int, Note] = {}
    chord = chart.chords[0]
    voicing = choose_voicing(chord, lowest_bass, extension_probability, random)
    for step in range(STEPS_PER_BEAT * len(chart.chords)):
        beat, stroke = step // STEPS_PER_BEAT, pattern[step % len(pattern)]
        if step % 2 == 0 and random.random() < variation_probability:
            stroke = choose_item(random, VARIATION_STROKES)
        chord_index = (step + ANTICIPATION_STEP_COUNT * is_anticipated[beat]) // STEPS_PER_BEAT
        previous_chord, chord = chord, chart.chords[min(chord_index, len(chart.chords) - 1)]
        if chord != previous_chord:
            voicing = choose_voicing(chord, lowest_bass, extension_probability, random)
        pitches = _select_pitches(stroke, chord, voicing, chart.scale, random)

        start = step / STEPS_PER_BEAT + swing * (0, 0.5, 1, 0.5)[step % STEPS_PER_BEAT]
        is_damped = stroke in "M-" or chord != previous_chord
        for pitch in [pitch for pitch in sounding if is_damped or pitch in pitches]:
            note = sounding.pop(pitch)
            notes.append(note._replace(duration=min(note.duration, start - note.start)))
        loudness = random.normal(88 if step % STEPS_PER_BEAT == 0 else 76, 7)
        duration = MUTED_BEATS if stroke == "M" else len(chart.chords) - start
        for index, pitch in enumerate(pitches):
            velocity = min(127, random.normal(loudness + bass_accent * (pitch < voicing[1]), 8))
            onset = start + string_delay * (index - len(pitches) // 3)
            sounding[pitch] = Note(onset, duration, pitch, int(velocity), ACCOMPANIMENT_CHANNEL)
    return [*notes, *sounding.values()]


def arrange_comping(create_chart: ChartSource, random: np.random.Generator) -> Arrangement:
    tempo_range, patterns = choose_item(random, list(PATTERNS_BY_TEMPO_RANGE.items()))
    beats_per_minute, pattern = random.uniform(*tempo_range), choose_item(random, patterns)
    beats_per_bar = 3 if random.random() < 0.1 else 4
    if beats_per_bar == 3:
        pattern = (3 * pattern)[: 3 * STEPS_PER_BEAT]
    bar_count = count_bars(beats_per_minute, beats_per_bar)
    chart = create_chart(bar_count, beats_per_bar, random)
    chart = add_sevenths(chart) if random.random() < 0.3 else chart

    notes = play_pattern(chart, pattern, random)
    notes += generate_melody(chart, random) if random.random() < 0.45 else []
    positions = list(range(1, beats_per_bar + 1)) * bar_count
    rubato = random.choice([0, 0.01, 0.03])
    return Arrangement(notes, {}, positions, list_segments(chart), beats_per_minute, rubato)
