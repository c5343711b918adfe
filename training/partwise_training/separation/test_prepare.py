import numpy as np
import pytest

from partwise_training.audio import write_audio
from partwise_training.separation.prepare import prepare_corpus


def prepare_labels(directory, **options):
    recordings = prepare_corpus([directory], directory.parent / "corpus", **options)
    return sorted(recording.label for recording in recordings)


def test_labelled_songs_and_solo_recordings_are_indexed(stems_directory):
    assert prepare_labels(stems_directory) == ["back_vocal", "bass", "lead_vocal"]


def test_flag_excludes_non_commercial_sources(stems_directory):
    (stems_directory / "manifest.csv").write_text(
        "path,source,license\n"
        "songs/song/bass.wav,band,CC BY-NC-SA 4.0\n"
        "songs/song/lead_vocal.wav,band,CC BY 4.0\n"
        "solo/back_vocal/choir/take.wav,choir,CC0 1.0\n"
        "solo/mixture/band/take.wav,band,educational use only\n",
        encoding="utf-8-sig",
    )

    labels = prepare_labels(stems_directory, exclude_non_commercial=True)

    assert labels == ["back_vocal", "lead_vocal"]


def test_flag_rejects_a_file_of_unknown_license(stems_directory):
    with pytest.raises(ValueError, match="has no license"):
        prepare_labels(stems_directory, exclude_non_commercial=True)


def test_silent_stem_is_left_out(stems_directory):
    write_audio(stems_directory / "songs/song/piano.wav", np.zeros((1000, 2)))

    assert "piano" not in prepare_labels(stems_directory)


def test_unknown_label_is_rejected(stems_directory):
    (stems_directory / "songs/song/kazoo.wav").touch()

    with pytest.raises(ValueError, match="label 'kazoo'"):
        prepare_labels(stems_directory)


def test_directory_without_stems_is_rejected(tmp_path):
    with pytest.raises(ValueError, match="No usable"):
        prepare_labels(tmp_path)
