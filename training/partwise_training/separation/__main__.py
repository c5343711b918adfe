"""Command line: python -m partwise_training.separation --help

Commands import the TFLite tools only when they run, so a training machine does not need them.
"""

import logging
from functools import partial
from pathlib import Path
from typing import Annotated

import torch
import typer

from partwise_training.averaging import average_models
from partwise_training.distributed import join_process_group
from partwise_training.separation.backends import Backend, separate_with_app, separate_with_pytorch
from partwise_training.separation.base_task import BASE_TASK
from partwise_training.separation.base_training import BaseTrainer
from partwise_training.separation.batches import BatchOptions
from partwise_training.separation.corpus import load_corpus
from partwise_training.separation.detail_tasks import DETAIL_TASKS, DetailTaskName
from partwise_training.separation.detail_training import DetailTrainer, transfer_separator
from partwise_training.separation.evaluate import CONDITIONS, read_songs, score_songs
from partwise_training.separation.evaluate_details import (
    pair_stems,
    read_recordings,
    score_clips,
    score_separated_songs,
)
from partwise_training.separation.low_band_training import LowBandTrainer
from partwise_training.separation.packs import write_packs
from partwise_training.separation.prepare import prepare_corpus
from partwise_training.separation.self_training import label_mixtures
from partwise_training.separation.separator import (
    BaseSeparator,
    DetailSeparator,
    create_separator,
    load_separator,
    save_separator,
)
from partwise_training.separation.task import Task
from partwise_training.separation.train import Model

DEFAULT_BATCH_SIZE, DEFAULT_HOP_COUNT = (24, 128) if torch.cuda.is_available() else (4, 64)
DETAIL_HOP_COUNT = 48
RESUME_LEARNING_RATE = 0.001

InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
InputFiles = Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)]
InputDirectory = Annotated[Path, typer.Argument(exists=True, file_okay=False)]
InputDirectories = Annotated[list[Path], typer.Argument(exists=True, file_okay=False)]
OptionalFile = Annotated[Path | None, typer.Option(exists=True, dir_okay=False)]
Share = Annotated[float, typer.Option(min=0, max=1)]

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def select_device() -> torch.device:
    return torch.device("cuda" if torch.cuda.is_available() else "cpu")


def open_separator(task: Task, checkpoint: Path | None, model_type: type[Model]) -> Model:
    """Return the model in `checkpoint`, or an untrained model for `task`."""
    model = load_separator(checkpoint) if checkpoint else create_separator(task.tracks, task.size)
    if not isinstance(model, model_type):
        raise typer.BadParameter(f"{checkpoint} is not a checkpoint of the {task.name} model")
    return model


def select_backend(task: Task, checkpoint: Path | None) -> Backend:
    if checkpoint:
        return partial(separate_with_pytorch, load_separator(checkpoint).to(select_device()))
    return partial(separate_with_app, parent=task.parent)


@app.command("prepare")
def run_preparation(
    directories: InputDirectories,
    output_directory: Annotated[Path, typer.Option()],
    exclude_non_commercial: bool = False,
) -> None:
    """Decode songs/SONG/LABEL.* and solo/LABEL/SOURCE/* of each directory into a corpus."""
    recordings = prepare_corpus(directories, output_directory, exclude_non_commercial)
    hours = sum(each.frame_count / each.sample_rate for each in recordings) / 3600
    print(f"{len(recordings)} recordings, {hours:.1f} hours")


@app.command("pack")
def run_packing(
    directories: InputDirectories,
    output_directory: Annotated[Path, typer.Option(help="Must not exist.")],
    megabytes: Annotated[int, typer.Option(min=1)] = 40,
) -> None:
    """Compress the stems of each directory into stem directories of a limited size."""
    packs = write_packs(directories, output_directory, megabytes * 10**6)
    print(f"{len(packs)} packs in {output_directory}")


@app.command("label")
def run_labelling(
    checkpoint: InputFile,
    directories: InputDirectories,
    output_directory: Annotated[Path, typer.Option(help="Must be new or empty.")],
) -> None:
    """Separate solo/mixture/SOURCE/* of each directory into model-labelled stems."""
    label_mixtures(load_separator(checkpoint), directories, output_directory)


@app.command("train")
def run_training(
    corpus_directory: InputDirectory,
    output_checkpoint: Path,
    minutes: Annotated[float, typer.Option(min=0.001)] = 9.0,
    resume_from: OptionalFile = None,
    learning_rate: float = 0.003,
    batch_size: Annotated[int, typer.Option(min=1)] = DEFAULT_BATCH_SIZE,
    hop_count: Annotated[
        int, typer.Option(min=4, help="Crop length in 46 ms hops.")
    ] = DEFAULT_HOP_COUNT,
    rendered_share: Share = 0.22,
    self_training_share: Share = 0.0,
    low_band_only: Annotated[bool, typer.Option(help="Freeze the full-band networks.")] = False,
    freeze_normalization: bool = False,
) -> None:
    """Train the base model for a fixed wall time, on CUDA when it is available."""
    separator = open_separator(BASE_TASK, resume_from, BaseSeparator)
    options = BatchOptions(batch_size, hop_count, rendered_share, self_training_share)
    corpus = load_corpus(corpus_directory, select_device())
    trainer_type = LowBandTrainer if low_band_only else BaseTrainer
    trainer = trainer_type(separator, BASE_TASK, corpus, options)
    if freeze_normalization:
        trainer.freeze_normalization()
    trainer.train(60 * minutes, learning_rate, output_checkpoint)


@app.command("train-detail")
def run_detail_training(
    task_name: DetailTaskName,
    corpus_directory: InputDirectory,
    base_checkpoint: InputFile,
    output_checkpoint: Path,
    minutes: Annotated[float, typer.Option(min=0.001)] = 9.0,
    resume_from: OptionalFile = None,
    learning_rate: float = 0.002,
    batch_size: Annotated[int, typer.Option(min=1)] = 6,
    rendered_share: Share = 0.5,
    self_training_share: Share = 0.0,
) -> None:
    """Train a detail model on inputs with the leakage of BASE_CHECKPOINT.

    --resume-from also accepts the checkpoint of another detail task.
    """
    task = DETAIL_TASKS[task_name]
    separator = transfer_separator(open_separator(task, resume_from, DetailSeparator), task)
    base = open_separator(BASE_TASK, base_checkpoint, BaseSeparator)
    options = BatchOptions(batch_size, DETAIL_HOP_COUNT, rendered_share, self_training_share)
    corpus = load_corpus(corpus_directory, select_device())
    trainer = DetailTrainer(separator, task, corpus, options, base)
    trainer.train(60 * minutes, learning_rate, output_checkpoint)


@app.command("average")
def run_averaging(
    checkpoints: InputFiles, output_checkpoint: Annotated[Path, typer.Option()]
) -> None:
    """Write the mean weights of checkpoints that descend from one checkpoint."""
    separators = list(map(load_separator, checkpoints))
    architectures = {(each.tracks, each.size) for each in separators}
    if len(architectures) > 1:
        raise typer.BadParameter(f"checkpoints differ in their tracks or size: {architectures}")
    save_separator(output_checkpoint, average_models(separators))


@app.command("export")
def run_export(checkpoint: InputFile, output_file: Path) -> None:
    """Write a checkpoint as a TFLite file for the app."""
    from partwise_training.separation.export import export_separator

    export_separator(load_separator(checkpoint), output_file)


@app.command("build")
def run_build(
    directories: InputDirectories,
    output_directory: Annotated[Path, typer.Option()],
    minutes: Annotated[float, typer.Option(min=0.001)],
    resume_from: OptionalFile = None,
    exclude_non_commercial: bool = False,
) -> None:
    """Run prepare, train and export in one process, and write base.pt and base.tflite."""
    corpus_directory, checkpoint = output_directory / "corpus", output_directory / "base.pt"
    run_preparation(directories, corpus_directory, exclude_non_commercial)
    if resume_from:
        run_training(
            corpus_directory,
            checkpoint,
            minutes,
            resume_from,
            RESUME_LEARNING_RATE,
            freeze_normalization=True,
        )
    else:
        run_training(corpus_directory, checkpoint, minutes)
    run_export(checkpoint, checkpoint.with_suffix(".tflite"))


@app.command("evaluate")
def run_evaluation(
    songs_directory: InputDirectory, checkpoint: OptionalFile = None, degraded_copies: bool = True
) -> None:
    """Score models/base.tflite through the app's code, or a checkpoint through PyTorch."""
    backend = select_backend(BASE_TASK, checkpoint)
    songs = read_songs(songs_directory)
    for condition in CONDITIONS if degraded_copies else ["original"]:
        print(
            f"[{condition}]\n{score_songs(songs, backend, condition).format_report()}", flush=True
        )


@app.command("evaluate-detail")
def run_detail_evaluation(
    task_name: DetailTaskName, songs_directory: InputDirectory, checkpoint: OptionalFile = None
) -> None:
    """Score a file of models/detail through the app's code, or a checkpoint through PyTorch."""
    task = DETAIL_TASKS[task_name]
    backend, recordings = select_backend(task, checkpoint), read_recordings(task, songs_directory)
    for title, clips in (("songs", recordings), ("paired stems", list(pair_stems(recordings)))):
        if clips:
            print(f"[{title}]\n{score_clips(clips, backend).format_report()}", flush=True)
    if not checkpoint:
        scores = score_separated_songs(task, songs_directory, separate_with_app, backend)
        print(f"[songs separated by the base model]\n{scores.format_report()}")


if __name__ == "__main__":
    logging.basicConfig(format="%(asctime)s %(message)s")
    logging.getLogger("partwise_training").setLevel(logging.INFO)
    torch.set_float32_matmul_precision("high")
    torch.set_flush_denormal(True)
    join_process_group()
    app()
