import pytest

from partwise_training.rendering.drums import read_groove


def test_short_groove_loops_at_the_bar_line(library):
    groove = read_groove(library.directory / "grooves" / "backbeat.mid", seconds=3)

    assert [hit.start for hit in groove.hits] == pytest.approx([0, 0.5, 1, 1.5, 2, 2.5])
    assert [hit.pitch for hit in groove.hits] == [36, 38] * 3
