"""Command line: python -m partwise_training.rendering --help"""

import tempfile
from pathlib import Path
from typing import Annotated

import numpy as np
import typer
from numpy.random import Generator

from partwise_training.audio import SAMPLE_RATE, Samples
from partwise_training.opus import write_opus
from partwise_training.rendering.distributions import choose_item
from partwise_training.rendering.library import Library, read_mono
from partwise_training.rendering.song import PLAYERS, render_song
from partwise_training.separation.prepare import append_manifest_row, list_labelled_files
from partwise_training.separation.sampler import RENDERED_SOURCE_PREFIX

INSTRUMENT_LICENSE = "Open sample libraries"


def render_corpus(
    library_directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
    stem_directories: Annotated[list[Path], typer.Argument(exists=True, file_okay=False)],
    output_directory: Annotated[Path, typer.Option()],
    song_count: int = 400,
    first_seed: int = 0,
    seconds: Annotated[float, typer.Option(min=2)] = 12,
    labels: Annotated[
        list[str] | None, typer.Option("--label", help="Render these stems, not a random band.")
    ] = None,
) -> None:
    """Render songs around the lead_vocal stems of STEM_DIRECTORIES. Existing songs are kept."""
    if unknown_labels := sorted(set(labels or ()).difference(PLAYERS)):
        message = f"got {unknown_labels}; expected any of {sorted(PLAYERS)}"
        raise typer.BadParameter(message, param_hint="--label")
    stem_files = list_labelled_files(stem_directories)
    takes = [file for file in stem_files if file.label == "lead_vocal" and not file.song]
    if not takes:
        raise typer.BadParameter("no solo/lead_vocal/SOURCE/* files", param_hint="STEM_DIRECTORIES")
    for seed in range(first_seed, first_seed + song_count):
        song_path = f"songs/{RENDERED_SOURCE_PREFIX}-{seed:04}"
        if not (output_directory / song_path).exists():
            rng = np.random.default_rng(seed)
            take = choose_item(rng, takes)
            singing = _read_excerpt(rng, take.path, seconds)
            stems = render_song(rng, Library(library_directory), singing, labels)
            _write_song(output_directory, song_path, stems, take.license)


def _read_excerpt(rng: Generator, path: Path, seconds: float) -> Samples:
    """Return a random excerpt of `path`, looped if the file is shorter than `seconds`."""
    samples, frame_count = read_mono(path), round(seconds * SAMPLE_RATE)
    start = rng.integers(max(1, len(samples) - frame_count))
    return np.resize(samples[start:], frame_count)


def _write_song(
    output_directory: Path, song_path: str, stems: dict[str, Samples], vocal_license: str
) -> None:
    """Append to the manifest and publish the song by a rename, so no reader sees part of it."""
    (output_directory / song_path).parent.mkdir(parents=True, exist_ok=True)
    with tempfile.TemporaryDirectory(dir=output_directory) as staging_directory:
        for label, stem in stems.items():
            path = f"{song_path}/{label}.opus"
            write_opus(Path(staging_directory, path), stem)
            row = {
                "path": path,
                "seconds": len(stem) / SAMPLE_RATE,
                "source": RENDERED_SOURCE_PREFIX,
                "license": vocal_license if label.endswith("_vocal") else INSTRUMENT_LICENSE,
            }
            append_manifest_row(output_directory, row)
        Path(staging_directory, song_path).rename(output_directory / song_path)


if __name__ == "__main__":
    typer.run(render_corpus)
