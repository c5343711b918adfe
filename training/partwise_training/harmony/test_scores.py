import numpy as np
import pytest

from partwise_training.harmony.rendering import MELODY_CHANNEL
from partwise_training.harmony.scores import arrange_score, parse_harmony, parse_local_key
from partwise_training.harmony.vocabulary import UNLABELLED, encode_chord

DOMINANT_IN_C = {
    "quarterbeats": "0",
    "globalkey": "C",
    "localkey": "I",
    "chord_type": "M",
    "root": "1",
    "bass_note": "1",
    "changes": "",
}


def write_table(path, rows):
    path.parent.mkdir()
    path.write_text("\n".join(map("\t".join, [rows[0], *(row.values() for row in rows)])))


@pytest.mark.parametrize(
    ("global_key", "local_key", "expected"),
    [
        ("Bb", "I", (10, False)),
        ("b", "III", (2, False)),
        ("f#", "v", (1, True)),
        ("C", "bVI", (8, False)),
        ("C", "iv/vi", (2, True)),
    ],
)
def test_local_key_is_relative_to_the_global_key(global_key, local_key, expected):
    assert parse_local_key(global_key, local_key) == expected


def test_inverted_dominant_seventh_keeps_its_bass():
    segment = parse_harmony(DOMINANT_IN_C | {"chord_type": "Mm7", "bass_note": "5"}, 0)

    assert (segment.chord, segment.bass) == (encode_chord(7, "7"), 11)


@pytest.mark.parametrize(("chord_tones", "quality"), [("1, 0, 4", "maj"), ("1, 0, -3", "min")])
def test_cadential_six_four_is_the_tonic_triad(chord_tones, quality):
    segment = parse_harmony(DOMINANT_IN_C | {"changes": "64", "chord_tones": chord_tones}, 0)

    assert (segment.chord, segment.bass) == (encode_chord(0, quality), 7)


def test_chord_outside_the_vocabulary_is_unlabelled():
    assert parse_harmony(DOMINANT_IN_C | {"chord_type": "Fr"}, 0).chord == UNLABELLED


def test_tied_notes_are_struck_once(tmp_path):
    note = {"mn_onset": "0", "timesig": "4/4", "duration_qb": "4"}
    notes = [
        note | {"quarterbeats": str(4 * bar), "midi": pitch, "tied": tied}
        for bar, (pitch, tied) in enumerate([("67", "1"), ("67", "-1"), ("71", ""), ("74", "")])
    ]
    harmonies_path = tmp_path / "harmonies/piece.harmonies.tsv"
    write_table(tmp_path / "notes/piece.notes.tsv", notes)
    write_table(harmonies_path, [DOMINANT_IN_C])

    arrangement = arrange_score(harmonies_path, np.random.default_rng(0))

    assert [note.pitch for note in arrangement.notes if note.channel != MELODY_CHANNEL] == [67, 71]
