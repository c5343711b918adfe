"""Finds labelled stems in directories and decodes them into a corpus."""

import csv
import json
import re
from collections.abc import Iterator, Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import asdict
from pathlib import Path
from typing import NamedTuple

import torch
from torch import Tensor

from partwise_training.audio import decode_audio, quantize_samples
from partwise_training.separation.base_task import BASE_TASK
from partwise_training.separation.corpus import (
    INDEX_FILE_NAME,
    SAMPLES_FILE_NAME,
    Recording,
    measure_activity,
)

AUDIO_SUFFIXES = {".aif", ".aiff", ".flac", ".mp3", ".ogg", ".opus", ".wav"}
UNLABELLED = "mixture"
KNOWN_LABELS = {UNLABELLED} | {label for part in BASE_TASK.parts for label in part.labels}
NON_COMMERCIAL_PATTERN = re.compile(r"\bNC\b|non-?commercial|educational", re.IGNORECASE)


class StemFile(NamedTuple):
    path: Path
    label: str
    song: str | None
    source: str
    license: str


def list_audio_files(directory: Path, pattern: str) -> list[Path]:
    return sorted(
        path
        for path in directory.glob(pattern)
        if path.suffix.lower() in AUDIO_SUFFIXES and not path.name.startswith(".")
    )


def _read_manifest(directory: Path) -> dict[Path, dict[str, str]]:
    """Return the rows of manifest.csv in `directory` or its parent, by absolute path."""
    rows = {}
    for path in (*directory.parent.glob("manifest.csv"), *directory.glob("manifest.csv")):
        with path.open(encoding="utf-8-sig", newline="") as file:
            rows.update({path.parent / row["path"]: row for row in csv.DictReader(file)})
    return rows


def append_manifest_row(directory: Path, row: Mapping[str, object]) -> None:
    """Append to manifest.csv in `directory`. A new file gets the keys of `row` as its header."""
    with (directory / "manifest.csv").open("a", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, list(row))
        if not file.tell():
            writer.writeheader()
        writer.writerow(row)


def find_stem_files(directory: Path) -> Iterator[StemFile]:
    """Yield the files songs/SONG/LABEL.* and solo/LABEL/SOURCE/* of `directory`."""
    directory = directory.resolve()
    manifest = _read_manifest(directory)
    song_paths = list_audio_files(directory, "songs/*/*")
    solo_paths = list_audio_files(directory, "solo/*/*/*")
    for path, label, song in (
        *((path, path.stem.lower(), str(path.parent)) for path in song_paths),
        *((path, path.parts[-3].lower(), None) for path in solo_paths),
    ):
        if label not in KNOWN_LABELS:
            raise ValueError(f"{path} has label {label!r}; expected one of {sorted(KNOWN_LABELS)}")
        row = manifest.get(path, {"source": path.parent.name, "license": ""})
        yield StemFile(path, label, song, row["source"], row["license"])


def list_labelled_files(directories: Sequence[Path]) -> list[StemFile]:
    files = (file for directory in directories for file in find_stem_files(directory))
    return [file for file in files if file.label != UNLABELLED]


def _allows_commercial_use(file: StemFile) -> bool:
    if not file.license:
        raise ValueError(f"{file.path} has no license in manifest.csv")
    return NON_COMMERCIAL_PATTERN.search(file.license) is None


def _decode_stem(file: StemFile) -> tuple[Tensor, int]:
    samples, sample_rate = decode_audio(file.path)
    return torch.from_numpy(quantize_samples(samples)), sample_rate


def prepare_corpus(
    directories: Sequence[Path], output_directory: Path, exclude_non_commercial: bool = False
) -> list[Recording]:
    """Decode every audible stem of `directories` into `output_directory`."""
    files = list_labelled_files(directories)
    if exclude_non_commercial:
        files = list(filter(_allows_commercial_use, files))
    if not files:
        names = ", ".join(map(str, directories))
        raise ValueError(f"No usable songs/SONG/LABEL.* or solo/LABEL/SOURCE/* files in {names}")
    output_directory.mkdir(parents=True, exist_ok=True)
    recordings, offset = [], 0
    temporary_path = output_directory / "samples.partial"
    with temporary_path.open("wb") as output, ThreadPoolExecutor() as executor:
        for file, (samples, rate) in zip(files, executor.map(_decode_stem, files), strict=True):
            rms, blocks = measure_activity(samples)
            if blocks:
                identity = file.label, file.song, file.source
                recordings.append(Recording(*identity, rate, offset, len(samples), rms, blocks))
                output.write(samples.numpy().data)
                offset += len(samples)
    temporary_path.replace(output_directory / SAMPLES_FILE_NAME)
    (output_directory / INDEX_FILE_NAME).write_text(json.dumps(list(map(asdict, recordings))))
    return recordings
