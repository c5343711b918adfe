import pytest

from partwise_training.separation.base_task import BASE_TASK
from partwise_training.separation.conftest import create_sine
from partwise_training.separation.evaluate import CONDITIONS, measure_sdr, read_songs, score_songs


def split_equally(mixtures):
    return (dict.fromkeys(BASE_TASK.tracks, mixture / 6) for mixture in mixtures)


def test_sdr_of_a_ten_percent_error_is_20_db():
    reference = create_sine(440, seconds=1)

    assert measure_sdr(reference, 0.9 * reference) == pytest.approx(20)


def test_absent_stem_is_scored_by_its_share_of_the_energy(stems_directory):
    scores = score_songs(read_songs(stems_directory / "songs"), split_equally, "original")

    assert scores.six_stem_sdr.keys() == {"bass", "vocals"}
    assert scores.absent_energy_share["piano"] == pytest.approx([1 / 36])


def test_four_stem_song_is_compared_with_the_sum_of_three_tracks():
    songs = [{"guitar_piano_other": create_sine(440, seconds=1)}]

    scores = score_songs(songs, split_equally, "original")

    assert scores.four_stem_sdr["guitar_piano_other"] == pytest.approx([6.02], abs=0.01)


def test_mp3_copy_stays_aligned_with_its_references():
    mixture, references = CONDITIONS["mp3"]({"vocals": create_sine(440, seconds=1)})

    assert measure_sdr(references["vocals"], mixture) > 20
