import numpy as np
import pytest

from partwise_training.harmony.charts import generate_chart
from partwise_training.harmony.vocabulary import QUALITIES, UNLABELLED


@pytest.fixture(scope="module")
def charts():
    return [generate_chart(10, 3, np.random.default_rng(seed)) for seed in range(100)]


def test_chart_has_one_chord_per_beat(charts):
    assert {len(chart.chords) for chart in charts} == {30}


def test_charts_cover_every_quality(charts):
    assert {chord.quality for chart in charts for chord in chart.chords} == set(QUALITIES)


def test_chart_with_a_key_contains_its_tonic(charts):
    charts_with_key = [chart for chart in charts if chart.key != UNLABELLED]

    assert all(
        chart.key % 12 in {chord.root for chord in chart.chords} for chart in charts_with_key
    )
