from itertools import pairwise

from partwise_training.rendering.chart import Note
from partwise_training.rendering.melody import center_line, compose_solo, harmonize_line


def test_solo_stays_in_the_key_and_range(rng, chart):
    pitches = {note.pitch for _ in range(20) for note in compose_solo(rng, chart, 60, 72, 1)}

    assert pitches == {60, 62, 64, 65, 67, 69, 71, 72}


def test_solo_is_monophonic(rng, chart):
    notes = compose_solo(rng, chart, 60, 80, 1)

    assert min(right.start - left.start - left.duration for left, right in pairwise(notes)) > -1e-9


def test_harmony_uses_the_thirds_of_the_key(chart):
    harmony = harmonize_line(chart, [Note(0, 1, 60), Note(1, 1, 62)], scale_steps=2)

    assert [note.pitch for note in harmony] == [64, 65]


def test_centered_line_stays_in_the_key(chart):
    line = center_line(chart, [Note(0, 1, 60), Note(1, 1, 62), Note(2, 1, 64)], center=71)

    assert [note.pitch for note in line] == [69, 71, 72]
