from dataclasses import replace

import pytest

from partwise_training.rendering.chart import compose_chart


def test_swing_delays_off_beats_only(chart):
    swung = replace(chart, swing=0.5)

    assert [swung.get_time(step) for step in (0, 2, 4)] == [0, 0.3125, 0.5]


def test_rhythm_onsets_follow_the_chords(chart):
    onsets = list(chart.repeat_rhythm("x......."))

    assert [onset.start for onset in onsets] == [0, 1, 2, 3]
    assert [onset.chord.get_root(40) for onset in onsets] == [48, 48, 45, 45]


def test_fractional_key_splits_into_tonic_and_tuning(rng):
    chart = compose_chart(rng, seconds=4, tempo=100, key=11.8)

    assert (chart.tonic, chart.tuning) == (0, pytest.approx(-0.2))
