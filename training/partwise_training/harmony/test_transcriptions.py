import numpy as np
import pytest

from partwise_training.harmony.transcriptions import parse_chord, read_transcription
from partwise_training.harmony.vocabulary import UNLABELLED, encode_key


def read_song_in_a(directory, bars):
    path = directory / "salami_chords.txt"
    path.write_text(
        f"# title: Mr. Song\n# tonic: A\n\n0.0\tsilence\n0.5\tA, intro, {bars}, (voice\n"
    )
    return read_transcription(path)


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("Bb:maj/9", (10, "maj", 0)),
        ("C:maj/b7", (0, "maj", 10)),
        ("E:7(#9)", (4, "7", 4)),
        ("D:min9", (2, "min7", 2)),
        ("B:hdim7", (11, "dim", 11)),
        ("G:sus4(b7,9)", (7, "sus4", 7)),
        ("E:5", None),
        ("N", None),
    ],
)
def test_label_is_reduced_to_the_vocabulary(label, expected):
    assert parse_chord(label) == expected


def test_dot_holds_a_chord_and_a_bar_without_chords_is_skipped(tmp_path):
    transcription = read_song_in_a(tmp_path, "| N | A:min . . G:maj |")

    chart = transcription.choose_excerpt(2, 4, np.random.default_rng(0))

    assert [chord.root for chord in chart.chords] == [9, 9, 9, 7] * 2


@pytest.mark.parametrize(
    ("bars", "expected"),
    [
        ("| A:min7 | C:maj | C:maj |", encode_key(9, is_minor=True)),
        ("| A:7 | E:min |", encode_key(9, is_minor=False)),
        ("| A:min | A:maj |", UNLABELLED),
    ],
)
def test_mode_follows_the_tonic_chords(tmp_path, bars, expected):
    assert read_song_in_a(tmp_path, bars).key == expected


def test_name_has_no_dot_since_a_dot_ends_a_piece_name(tmp_path):
    assert read_song_in_a(tmp_path, "| A:min |").name == "mr-song"
