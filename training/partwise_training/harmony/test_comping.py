import numpy as np
import pytest

from partwise_training.harmony.charts import SCALES, Chart, ChartChord
from partwise_training.harmony.comping import add_sevenths, play_pattern
from partwise_training.harmony.vocabulary import QUALITY_INTERVALS
from partwise_training.harmony.voicings import choose_voicing

C_MAJOR, G_MAJOR, A_MINOR = (
    ChartChord(0, "maj", 0),
    ChartChord(7, "maj", 7),
    ChartChord(9, "min", 9),
)


def create_chart_in_c(chords):
    return Chart(chords, 0, list(SCALES[False]))


@pytest.mark.parametrize("quality", QUALITY_INTERVALS)
def test_voicing_omits_no_chord_tone_but_a_perfect_fifth(quality):
    expected = set(QUALITY_INTERVALS[quality]) - {7}
    random = np.random.default_rng(0)

    voicings = [choose_voicing(ChartChord(0, quality, 0), 40, 0.5, random) for _ in range(30)]

    assert all(expected <= {pitch % 12 for pitch in voicing} for voicing in voicings)


def test_voicing_starts_with_the_slash_bass():
    assert choose_voicing(ChartChord(0, "maj", 4), 40, 0, np.random.default_rng(0))[0] == 40


def test_added_sevenths_are_diatonic():
    chart = add_sevenths(create_chart_in_c([C_MAJOR, G_MAJOR, A_MINOR]))

    assert [chord.quality for chord in chart.chords] == ["maj7", "7", "min7"]


def test_strummed_notes_end_when_the_chord_changes():
    chart = create_chart_in_c([C_MAJOR] * 4 + [G_MAJOR] * 4)

    notes = play_pattern(chart, "D...", np.random.default_rng(0))

    assert max(note.start + note.duration for note in notes if note.start < 3.4) < 4.001
