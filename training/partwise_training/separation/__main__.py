"""Command line: python -m partwise_training.separation --help

Commands import the TFLite tools only when they run, so a training machine does not need them.
"""

import logging
from functools import partial
from pathlib import Path
from typing import Annotated

import torch
import typer

from partwise_training.separation.backends import Backend, separate_with_app, separate_with_pytorch
from partwise_training.separation.base_task import BASE_TASK
from partwise_training.separation.batches import BatchOptions
from partwise_training.separation.corpus import load_corpus
from partwise_training.separation.detail_tasks import DETAIL_TASKS
from partwise_training.separation.evaluate import CONDITIONS, read_songs, score_songs
from partwise_training.separation.prepare import prepare_corpus
from partwise_training.separation.separator import load_separator
from partwise_training.separation.train import Trainer, create_separator

TASKS = {task.name: task for task in (BASE_TASK, *DETAIL_TASKS)}

InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
InputDirectory = Annotated[Path, typer.Argument(exists=True, file_okay=False)]
OptionalFile = Annotated[Path | None, typer.Option(exists=True, dir_okay=False)]
Share = Annotated[float, typer.Option(min=0, max=1)]

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def select_device() -> torch.device:
    return torch.device("cuda" if torch.cuda.is_available() else "cpu")


@app.command("prepare")
def run_preparation(
    directories: Annotated[list[Path], typer.Argument(exists=True, file_okay=False)],
    output_directory: Annotated[Path, typer.Option()],
    exclude_non_commercial: bool = False,
) -> None:
    """Decode songs/SONG/LABEL.* and solo/LABEL/SOURCE/* of each directory into a corpus."""
    recordings = prepare_corpus(directories, output_directory, exclude_non_commercial)
    hours = sum(each.frame_count / each.sample_rate for each in recordings) / 3600
    print(f"{len(recordings)} recordings, {hours:.1f} hours")


@app.command("train")
def run_training(
    corpus_directory: InputDirectory,
    output_checkpoint: Path,
    task: Annotated[str, typer.Option(help=", ".join(TASKS))] = BASE_TASK.name,
    minutes: Annotated[float, typer.Option(min=0.001)] = 9.0,
    resume_from: OptionalFile = None,
    base_checkpoint: OptionalFile = None,
    learning_rate: float = 0.004,
    batch_size: Annotated[int, typer.Option(min=1)] = 24,
    hop_count: Annotated[int, typer.Option(min=4, help="Crop length in 46 ms hops.")] = 128,
    rendered_share: Share = 0.35,
    self_training_share: Share = 0.0,
) -> None:
    """Train for a fixed wall time, on CUDA when it is available."""
    if task not in TASKS:
        raise typer.BadParameter(f"expected one of {list(TASKS)}", param_hint="--task")
    torch.set_float32_matmul_precision("high")
    definition = TASKS[task]
    base = load_separator(base_checkpoint) if base_checkpoint else None
    separator = load_separator(resume_from) if resume_from else create_separator(definition, base)
    options = BatchOptions(batch_size, hop_count, rendered_share, self_training_share)
    corpus = load_corpus(corpus_directory, select_device())
    trainer = Trainer(separator, definition, corpus, options, base)
    trainer.train(60 * minutes, learning_rate, output_checkpoint)


@app.command("export")
def run_export(checkpoint: InputFile, output_file: Path) -> None:
    """Write a checkpoint as a TFLite file for the app."""
    from partwise_training.separation.export import export_separator

    export_separator(load_separator(checkpoint), output_file)


@app.command("evaluate")
def run_evaluation(
    songs_directory: InputDirectory, checkpoint: OptionalFile = None, degraded_copies: bool = True
) -> None:
    """Score models/base.tflite through the app's code, or a checkpoint through PyTorch."""
    backend: Backend = separate_with_app
    if checkpoint:
        backend = partial(separate_with_pytorch, load_separator(checkpoint).to(select_device()))
    songs = read_songs(songs_directory)
    for condition in CONDITIONS if degraded_copies else ["original"]:
        print(
            f"[{condition}]\n{score_songs(songs, backend, condition).format_report()}", flush=True
        )


if __name__ == "__main__":
    logging.basicConfig(format="%(asctime)s %(message)s")
    logging.getLogger("partwise_training").setLevel(logging.INFO)
    app()
