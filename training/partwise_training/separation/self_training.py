"""Self-training: a model's estimates for unlabelled mixes become a stem directory to train on."""

import csv
from collections.abc import Iterator, Sequence
from pathlib import Path

import torch
from torch import Tensor

from partwise_training.audio import read_audio, write_audio
from partwise_training.separation.base_task import HARMONIC_LABEL, HARMONIC_TRACKS
from partwise_training.separation.prepare import UNLABELLED, find_stem_files
from partwise_training.separation.sampler import MODEL_LABELLED_SOURCE
from partwise_training.separation.separator import CHUNK_FRAME_COUNT, Separator
from partwise_training.separation.transform import HOP_LENGTH

# The teacher often confuses guitar, piano and other, so only their sum is kept.
LABELS = ("vocals", "drums", "bass", HARMONIC_LABEL)
# An estimate with less than this share of the mixture's energy is mostly leakage.
MINIMUM_ENERGY_SHARE = 0.02
# An estimate can peak above its mixture.
HEADROOM_GAIN = 0.5


@torch.no_grad()
def _estimate_stems(teacher: Separator, mixture: Tensor) -> dict[str, Tensor]:
    """Average two passes, the second with swapped channels and shifted by half a hop."""
    shift = HOP_LENGTH // 2
    first, second = teacher(torch.stack([mixture, mixture.flip(0).roll(shift, dims=1)]))
    tracks = 0.5 * (first + second.flip(1).roll(-shift, dims=2))
    stems = dict(zip(teacher.tracks, tracks, strict=True))
    stems[HARMONIC_LABEL] = sum(stems[track] for track in HARMONIC_TRACKS)
    minimum_energy = MINIMUM_ENERGY_SHARE * mixture.square().sum()
    return {label: stems[label] for label in LABELS if stems[label].square().sum() > minimum_energy}


def _read_whole_chunks(path: Path) -> Iterator[Tensor]:
    audio = HEADROOM_GAIN * torch.from_numpy(read_audio(path)).T
    chunks = audio.split(CHUNK_FRAME_COUNT, dim=1)
    return (chunk for chunk in chunks if chunk.shape[1] == CHUNK_FRAME_COUNT)


def label_mixtures(teacher: Separator, directories: Sequence[Path], output_directory: Path) -> None:
    """Write one model-labelled song per 10 s of the unlabelled mixes in `directories`."""
    files = [
        file
        for directory in directories
        for file in find_stem_files(directory)
        if file.label == UNLABELLED
    ]
    rows = []
    for file_index, file in enumerate(files):
        for chunk_index, mixture in enumerate(_read_whole_chunks(file.path)):
            for label, stem in _estimate_stems(teacher, mixture).items():
                path = Path("songs", f"{file_index}-{chunk_index}", f"{label}.flac")
                write_audio(output_directory / path, stem.T.numpy())
                rows.append((path.as_posix(), MODEL_LABELLED_SOURCE, file.license))
    if not rows:
        names = ", ".join(map(str, directories))
        raise ValueError(f"No solo/{UNLABELLED}/SOURCE/* files of 10 s or more in {names}")
    with (output_directory / "manifest.csv").open("w", newline="") as manifest:
        csv.writer(manifest).writerows([("path", "source", "license"), *rows])
