import numpy as np
import pytest

from partwise_training.audio import write_audio
from partwise_training.separation.detail_tasks import GUITAR_TASK, VOCALS_TASK
from partwise_training.separation.evaluate_details import (
    pair_stems,
    read_recordings,
    score_clips,
    score_separated_songs,
)

FIRST, SECOND = np.random.default_rng(0).normal(0, 0.1, (2, 40_000, 2)).astype(np.float32)
LEAD, ACOUSTIC = ("lead_guitar",), ("acoustic_guitar",)
ELECTRIC = ("lead_guitar", "remaining_other")


def score_estimates(references, *estimates):
    tracks = dict(zip(GUITAR_TASK.tracks, estimates, strict=True))
    return score_clips([references], lambda _: iter([tracks]))


def test_equal_split_gains_nothing():
    scores = score_estimates({LEAD: FIRST, ACOUSTIC: SECOND}, *[(FIRST + SECOND) / 3] * 3)

    assert scores.gains["lead_guitar"] == pytest.approx([0], abs=1e-3)


def test_absent_share_is_relative_to_the_parent_energy():
    scores = score_estimates({LEAD: FIRST}, 0.7 * FIRST, 0.2 * FIRST, 0.1 * FIRST)

    assert scores.absent_shares == {
        "acoustic_guitar": pytest.approx([0.04]),
        "remaining_other": pytest.approx([0.01]),
    }


def test_clip_with_one_part_has_no_gain():
    assert not score_estimates({LEAD: FIRST}, FIRST, 0 * FIRST, 0 * FIRST).gains


def test_ambiguous_stem_is_compared_with_the_sum_of_its_tracks():
    scores = score_estimates({ELECTRIC: FIRST, ACOUSTIC: SECOND}, FIRST / 4, SECOND, FIRST * 3 / 4)

    assert scores.gains["lead_guitar + remaining_other"][0] > 60


def test_pairs_exclude_stems_of_one_song_and_overlapping_parts():
    pairs = pair_stems([{ELECTRIC: FIRST, ACOUSTIC: FIRST}, {LEAD: SECOND}])

    assert [set(pair) for pair in pairs] == [{ACOUSTIC, LEAD}]


def test_reads_only_the_stems_of_the_task(tmp_path):
    for name in ("first/rhythm_guitar.wav", "first/bass.wav", "second/drums.wav"):
        write_audio(tmp_path / name, FIRST)

    recordings = read_recordings(GUITAR_TASK, tmp_path)

    assert [list(references) for references in recordings] == [[("remaining_other",)]]


def test_label_of_two_parts_belongs_to_the_first(tmp_path):
    write_audio(tmp_path / "song/lead_vocal.wav", FIRST)

    assert list(read_recordings(VOCALS_TASK, tmp_path)[0]) == [("lead_vocal",)]


def test_separated_song_is_scored_against_its_clean_stems(tmp_path):
    for label, stem in {"lead_vocal": FIRST, "back_vocal": SECOND, "bass": FIRST}.items():
        write_audio(tmp_path / f"song/{label}.wav", stem / 4)

    scores = score_separated_songs(
        VOCALS_TASK,
        tmp_path,
        lambda mixtures: iter([{"vocals": mixtures[0]}]),
        lambda parents: iter([{"lead_vocal": parents[0] - SECOND / 4, "back_vocal": SECOND / 4}]),
    )

    # The error is the leaked bass, with four times the energy of an equal split's error.
    assert scores.gains["lead_vocal"] == pytest.approx([-6], abs=0.1)
