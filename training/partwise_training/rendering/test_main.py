import pytest
import typer

from partwise_training.audio import SAMPLE_RATE, read_audio, write_audio
from partwise_training.rendering.__main__ import render_corpus
from partwise_training.rendering.conftest import create_tone
from partwise_training.separation.prepare import find_stem_files


@pytest.fixture
def render_one_song(library, tmp_path):
    take_path, stem_directory = "solo/lead_vocal/singer/take.wav", tmp_path / "stems"
    write_audio(stem_directory / take_path, create_tone(57, 1))
    manifest = f"path,source,license\n{take_path},singer,CC BY-NC 4.0\n"
    (stem_directory / "manifest.csv").write_text(manifest)

    def render():
        output_directory = tmp_path / "output"
        render_corpus(library.directory, [stem_directory], output_directory, 1, seconds=2)
        return output_directory

    return render


def test_stems_decode_to_the_requested_length(render_one_song):
    files = find_stem_files(render_one_song())

    assert {round(len(read_audio(file.path)) / SAMPLE_RATE, 2) for file in files} == {2}


def test_vocal_stem_keeps_the_license_of_its_take(render_one_song):
    licenses = {file.label: file.license for file in find_stem_files(render_one_song())}

    assert licenses["lead_vocal"] == "CC BY-NC 4.0"


def test_second_run_skips_existing_songs(render_one_song):
    expected = (render_one_song() / "manifest.csv").read_text()

    assert (render_one_song() / "manifest.csv").read_text() == expected


def test_rejects_directories_without_singing(library, tmp_path):
    with pytest.raises(typer.BadParameter, match="lead_vocal"):
        render_corpus(library.directory, [tmp_path], tmp_path / "output")


def test_rejects_an_unknown_label(library, tmp_path):
    with pytest.raises(typer.BadParameter, match="kazoo"):
        render_corpus(library.directory, [tmp_path], tmp_path / "output", labels=["kazoo"])
