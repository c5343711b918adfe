import pytest

from partwise_training.separation.packs import write_packs
from partwise_training.separation.prepare import find_stem_files, prepare_corpus

ALL_STEMS_BYTES = 1_000_000


def measure_audio_bytes(directory):
    return sum(path.stat().st_size for path in directory.rglob("*.opus"))


def test_packs_are_valid_stem_directories(stems_directory, tmp_path):
    packs = write_packs([stems_directory], tmp_path / "packs", ALL_STEMS_BYTES)

    recordings = prepare_corpus(packs, tmp_path / "corpus")

    assert sorted(each.label for each in recordings) == ["back_vocal", "bass", "lead_vocal"]


def test_size_limit_starts_another_pack_between_songs(stems_directory, tmp_path):
    (whole,) = write_packs([stems_directory], tmp_path / "whole", ALL_STEMS_BYTES)

    packs = write_packs([stems_directory], tmp_path / "packs", measure_audio_bytes(whole) - 1)

    labels = sorted([file.label for file in find_stem_files(pack)] for pack in packs)
    assert labels == [["back_vocal"], ["bass", "lead_vocal"]]


def test_source_and_license_are_kept(stems_directory, tmp_path):
    (stems_directory / "manifest.csv").write_text(
        "path,source,license\nsongs/song/bass.wav,band,CC BY 4.0\n"
    )

    (pack,) = write_packs([stems_directory], tmp_path / "packs", ALL_STEMS_BYTES)

    (bass,) = (file for file in find_stem_files(pack) if file.label == "bass")
    assert (bass.source, bass.license) == ("band", "CC BY 4.0")


def test_song_larger_than_a_pack_is_rejected(stems_directory, tmp_path):
    with pytest.raises(ValueError, match="maximum_bytes is 100"):
        write_packs([stems_directory], tmp_path / "packs", 100)
