"""Compresses stem directories into small ones, for a training machine with a transfer limit."""

import random
import tempfile
from collections import defaultdict
from collections.abc import Sequence
from pathlib import Path

from partwise_training.audio import read_audio
from partwise_training.opus import write_opus
from partwise_training.separation.prepare import StemFile, append_manifest_row, list_labelled_files


def _group_songs(directories: Sequence[Path]) -> list[list[StemFile]]:
    """Return each song's stems and each solo, shuffled so that a pack samples every source."""
    files_by_song: dict[str, list[StemFile]] = defaultdict(list)
    for file in list_labelled_files(directories):
        files_by_song[file.song or str(file.path)].append(file)
    songs = list(files_by_song.values())
    random.Random(0).shuffle(songs)
    return songs


def _get_packed_path(file: StemFile, song_index: int) -> str:
    if file.song:
        return f"songs/{song_index}/{file.label}.opus"
    return f"solo/{file.label}/{file.path.parent.name}/{song_index}.opus"


def _move_into_pack(files: dict[str, StemFile], staging_directory: Path, pack: Path) -> None:
    for path, file in files.items():
        (pack / path).parent.mkdir(parents=True, exist_ok=True)
        (staging_directory / path).rename(pack / path)
        append_manifest_row(pack, {"path": path, "source": file.source, "license": file.license})


def write_packs(
    directories: Sequence[Path], output_directory: Path, maximum_bytes: int
) -> list[Path]:
    """Return new stem directories with at most `maximum_bytes` of Opus audio. No song is split."""
    output_directory.mkdir(parents=True)
    packs: list[Path] = []
    free_bytes = 0
    with tempfile.TemporaryDirectory(dir=output_directory) as staging_directory:
        for song_index, song in enumerate(_group_songs(directories)):
            files = {_get_packed_path(file, song_index): file for file in song}
            for path, file in files.items():
                write_opus(Path(staging_directory, path), read_audio(file.path))
            size = sum(Path(staging_directory, path).stat().st_size for path in files)
            if size > maximum_bytes:
                name = song[0].song or song[0].path
                raise ValueError(f"{name} takes {size} bytes; maximum_bytes is {maximum_bytes}")
            if size > free_bytes:
                packs.append(output_directory / f"pack-{len(packs):02}")
                free_bytes = maximum_bytes
            _move_into_pack(files, Path(staging_directory), packs[-1])
            free_bytes -= size
    return packs
