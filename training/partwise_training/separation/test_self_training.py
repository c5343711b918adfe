import pytest
import torch

from partwise_training.separation.conftest import SMALL_TASK
from partwise_training.separation.prepare import find_stem_files
from partwise_training.separation.self_training import (
    get_harmonic_label,
    label_mixtures,
    measure_overlap,
)
from partwise_training.separation.separator import BaseSeparator


def create_teacher(*tracks):
    """Return a model that splits every mixture about equally between `tracks`."""
    teacher = BaseSeparator(SMALL_TASK.tracks, SMALL_TASK.size).eval()
    teacher.network.pitch_gains.data.zero_()
    for track in tracks:
        teacher.network.bands.output.bias.data[SMALL_TASK.tracks.index(track) :: 6] = 10
    return teacher


def test_only_the_stems_that_the_teacher_finds_are_written(stems_directory, tmp_path):
    label_mixtures(create_teacher("drums"), [stems_directory], tmp_path / "labelled")

    files = find_stem_files(tmp_path / "labelled")
    assert [(file.label, file.source) for file in files] == [("drums", "model-labelled")]


def test_undecided_estimates_are_rejected(stems_directory, tmp_path):
    with pytest.raises(ValueError, match="confident estimate"):
        label_mixtures(create_teacher("drums", "bass"), [stems_directory], tmp_path / "labelled")


def test_source_name_overrides_the_instrument_of_the_teacher(stems_directory, tmp_path):
    mixtures_directory = stems_directory / "solo/mixture"
    (mixtures_directory / "band").rename(mixtures_directory / "band-guitar")

    label_mixtures(create_teacher("piano"), [stems_directory], tmp_path / "labelled")

    assert [file.label for file in find_stem_files(tmp_path / "labelled")] == ["guitar"]


@pytest.mark.parametrize("source", ["band", "live-band", "band-drums"])
def test_source_without_a_harmonic_suffix_keeps_the_ambiguous_label(source):
    assert get_harmonic_label(source) == "guitar_piano_other"


@pytest.mark.parametrize(("mask", "expected"), [([1.0, 0.0], 0), ([0.5, 0.5], 1)])
def test_overlap_measures_how_undecided_a_mask_is(mask, expected):
    mixture = torch.tensor([0.3, -0.2])

    assert measure_overlap(torch.tensor(mask) * mixture, mixture) == pytest.approx(expected)


def test_output_directory_with_earlier_stems_is_rejected(stems_directory, tmp_path):
    label_mixtures(create_teacher("drums"), [stems_directory], tmp_path / "labelled")

    with pytest.raises(FileExistsError, match="not empty"):
        label_mixtures(create_teacher("bass"), [stems_directory], tmp_path / "labelled")


def test_directory_without_mixes_is_rejected(separator, tmp_path):
    with pytest.raises(ValueError, match="No solo/mixture"):
        label_mixtures(separator, [tmp_path], tmp_path / "labelled")
