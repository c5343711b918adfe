import json

import pytest

from partwise_training.harmony.evaluation import parse_analysis, score_estimate


@pytest.fixture
def audio_path(tmp_path):
    (tmp_path / "song.beats").write_text("6\t1\n7\t2\n8\t3\n")
    (tmp_path / "song.lab").write_text("5\t6\tN\n6\t9\tA#:7/3\n")
    (tmp_path / "song.key").write_text("D# major\n")
    return tmp_path / "song.opus"


def format_analysis(key, bass):
    chord = {"root": "Bb", "quality": "7", "bass": bass}
    beats = [{"timeMs": 5000 + 1000 * beat, "beatInBar": beat, **chord} for beat in (1, 2, 3)]
    return json.dumps({"key": key, "beats": beats})


def test_exact_analysis_scores_one_in_any_spelling(audio_path):
    scores = score_estimate(audio_path, parse_analysis(format_analysis("Eb major", "D")))

    assert list(scores.values()) == [1] * 6


def test_missing_bass_affects_only_the_inversion_score(audio_path):
    scores = score_estimate(audio_path, parse_analysis(format_analysis("Eb major", None)))

    assert [metric for metric, score in scores.items() if score < 1] == ["majmin_inv"]


@pytest.mark.filterwarnings("ignore:Estimated beats are empty")
def test_empty_analysis_matches_only_the_silence(audio_path):
    scores = score_estimate(audio_path, parse_analysis('{"key": null, "beats": []}'))

    assert (scores["beat"], scores["majmin"], scores["key"]) == (0, 0.25, 0)
