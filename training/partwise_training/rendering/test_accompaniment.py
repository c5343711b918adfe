import pytest

from partwise_training.rendering.accompaniment import find_guitar_voicing
from partwise_training.rendering.chart import Chord


@pytest.mark.parametrize(
    ("pitch_classes", "position", "expected"),
    [
        pytest.param((0, 4, 7), 0, [48, 52, 55, 60, 64], id="open C"),
        pytest.param((7, 11, 2), 0, [43, 47, 50, 55, 59, 67], id="open G"),
        pytest.param((2, 6, 9), 0, [50, 57, 62, 66], id="open D"),
        pytest.param((9, 0, 4), 5, [45, 52, 57, 60, 64, 69], id="barre A minor"),
    ],
)
def test_finds_the_standard_chord_shape(pitch_classes, position, expected):
    assert find_guitar_voicing(Chord(pitch_classes), position) == expected
