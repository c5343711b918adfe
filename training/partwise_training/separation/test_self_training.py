import pytest

from partwise_training.separation.conftest import SMALL_TASK
from partwise_training.separation.prepare import find_stem_files
from partwise_training.separation.self_training import label_mixtures
from partwise_training.separation.separator import BaseSeparator


def test_only_the_stems_that_the_teacher_finds_are_written(stems_directory, tmp_path):
    teacher = BaseSeparator(SMALL_TASK.tracks, SMALL_TASK.size).eval()
    teacher.network.bands.output.bias.data[SMALL_TASK.tracks.index("drums") :: 6] = 10

    label_mixtures(teacher, [stems_directory], tmp_path / "labelled")

    files = find_stem_files(tmp_path / "labelled")
    assert [(file.label, file.source) for file in files] == [("drums", "model-labelled")]


def test_directory_without_mixes_is_rejected(separator, tmp_path):
    with pytest.raises(ValueError, match="No solo/mixture"):
        label_mixtures(separator, [tmp_path], tmp_path / "labelled")
