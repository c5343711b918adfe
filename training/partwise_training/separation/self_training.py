"""Self-training: a model's estimates for unlabelled mixes become a stem directory to train on."""

from collections.abc import Iterator, Sequence
from pathlib import Path

import torch
from torch import Tensor

from partwise_training.audio import read_audio, write_audio
from partwise_training.separation.base_task import BASE_TASK, HARMONIC_LABEL, HARMONIC_TRACKS
from partwise_training.separation.prepare import UNLABELLED, append_manifest_row, find_stem_files
from partwise_training.separation.sampler import MODEL_LABELLED_SOURCE
from partwise_training.separation.separator import CHUNK_FRAME_COUNT, Separator
from partwise_training.separation.transform import HOP_LENGTH

# The teacher often confuses guitar, piano and other, so only their sum is kept.
# These limits on `measure_overlap` together reject about half of the estimates.
MAXIMUM_OVERLAPS = {"vocals": 0.28, "drums": 0.28, "bass": 0.28, HARMONIC_LABEL: 0.63}
INSTRUMENT_LABELS = {
    label
    for part in BASE_TASK.parts
    if set(part.tracks).issubset(HARMONIC_TRACKS)
    for label in part.labels
}
# An estimate with less than this share of the mixture's energy is mostly leakage.
MINIMUM_ENERGY_SHARE = 0.02
# An estimate can peak above its mixture.
HEADROOM_GAIN = 0.5


def measure_overlap(estimate: Tensor, mixture: Tensor) -> float:
    """Return the correlation of `estimate` with the rest of `mixture`, over its own energy.

    It is 0 where the teacher's mask is 0 or 1, and 1 where an undecided mask is 0.5.
    """
    return float((estimate * (mixture - estimate)).sum() / estimate.square().sum())


def get_harmonic_label(source: str) -> str:
    """Return LABEL for a source named *-LABEL, whose mixes have no other harmonic instrument."""
    suffix = source.rpartition("-")[2]
    return suffix if suffix in INSTRUMENT_LABELS else HARMONIC_LABEL


@torch.no_grad()
def _estimate_stems(teacher: Separator, mixture: Tensor) -> dict[str, Tensor]:
    """Average two passes, the second with swapped channels and shifted by half a hop."""
    shift = HOP_LENGTH // 2
    first, second = teacher(torch.stack([mixture, mixture.flip(0).roll(shift, dims=1)]))
    tracks = 0.5 * (first + second.flip(1).roll(-shift, dims=2))
    stems = dict(zip(teacher.tracks, tracks, strict=True))
    stems[HARMONIC_LABEL] = sum(stems[track] for track in HARMONIC_TRACKS)
    minimum_energy = MINIMUM_ENERGY_SHARE * mixture.square().sum()
    return {
        label: stems[label]
        for label, maximum_overlap in MAXIMUM_OVERLAPS.items()
        if stems[label].square().sum() > minimum_energy
        and measure_overlap(stems[label], mixture) < maximum_overlap
    }


def _read_whole_chunks(path: Path) -> Iterator[Tensor]:
    audio = HEADROOM_GAIN * torch.from_numpy(read_audio(path)).T
    chunks = audio.split(CHUNK_FRAME_COUNT, dim=1)
    return (chunk for chunk in chunks if chunk.shape[1] == CHUNK_FRAME_COUNT)


def label_mixtures(teacher: Separator, directories: Sequence[Path], output_directory: Path) -> None:
    """Write one model-labelled song per 10 s of the unlabelled mixes in `directories`.

    `output_directory` must be empty, or a song could hold the stems of two different mixes.
    """
    if any(output_directory.glob("*")):
        raise FileExistsError(f"output_directory {output_directory} is not empty")
    files = [
        file
        for directory in directories
        for file in find_stem_files(directory)
        if file.label == UNLABELLED
    ]
    stem_count = 0
    for file_index, file in enumerate(files):
        for chunk_index, mixture in enumerate(_read_whole_chunks(file.path)):
            stems = _estimate_stems(teacher, mixture)
            if HARMONIC_LABEL in stems:
                stems[get_harmonic_label(file.source)] = stems.pop(HARMONIC_LABEL)
            for label, stem in stems.items():
                path = f"songs/{file_index}-{chunk_index}/{label}.flac"
                write_audio(output_directory / path, stem.T.numpy())
                row = {"path": path, "source": MODEL_LABELLED_SOURCE, "license": file.license}
                append_manifest_row(output_directory, row)
            stem_count += len(stems)
    if not stem_count:
        names = ", ".join(map(str, directories))
        raise ValueError(
            f"No solo/{UNLABELLED}/SOURCE/* file in {names} has 10 s with a confident estimate"
        )
