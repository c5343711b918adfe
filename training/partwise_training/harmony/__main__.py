"""Commands for the analysis model. Each imports its own dependencies, which differ widely."""

from pathlib import Path
from typing import Annotated, Literal

import typer

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)


@app.command("render")
def render_corpus(
    examples_directory: Path,
    scores_directory: Annotated[Path, typer.Option(help="One DCML corpus per subdirectory.")],
    charts_directory: Annotated[Path, typer.Option(help="The McGill Billboard chord charts.")],
    library_directory: Annotated[Path, typer.Option(help="Sampled pianos and guitars.")],
    singing_directory: Annotated[Path, typer.Option(help="Unaccompanied singing, as Opus files.")],
    soundfonts: Annotated[list[Path], typer.Option("--soundfont")],
    style_directory: Path = Path("/usr/share/mma/lib"),
    example_count: int = 2400,
) -> None:
    """Render chord charts and classical scores into exactly labelled examples."""
    from partwise_training.harmony.accompaniment import list_styles
    from partwise_training.harmony.preparation import RenderInputs, render_example
    from partwise_training.harmony.transcriptions import read_transcription
    from partwise_training.rendering.library import Library

    inputs = RenderInputs(
        list_styles(style_directory),
        list(map(read_transcription, sorted(charts_directory.glob("*/salami_chords.txt")))),
        sorted(scores_directory.glob("*/harmonies/*.tsv")),
        soundfonts,
        sorted(singing_directory.rglob("*.opus")),
        Library(library_directory),
    )
    for index in range(example_count):
        render_example(index, inputs, examples_directory)


@app.command("label")
def label_corpus(
    examples_directory: Path,
    recordings: list[Path],
    content: Literal["popular", "classical", "drums"] = "popular",
) -> None:
    """Turn real recordings into model-labelled examples.

    The chord labeller knows only popular music, so classical chords are left unlabelled.
    """
    from partwise_training.harmony.labelling import Labeller
    from partwise_training.harmony.preparation import label_recordings

    label_recordings(recordings, Labeller(content).label_excerpt, examples_directory)


@app.command("train")
def train_model(
    examples_directory: Path,
    checkpoint: Path,
    minutes: float = 9,
    batch_size: Annotated[int | None, typer.Option(help="32 on CUDA, 6 on the CPU.")] = None,
    learning_rate: Annotated[float, typer.Option(help="The peak of the schedule.")] = 5e-3,
    resume_from: Path | None = None,
) -> None:
    """Train on the examples that are not held out, for a fixed wall time."""
    import torch

    from partwise_training.harmony.dataset import Dataset, list_examples
    from partwise_training.harmony.network import HarmonyNetwork
    from partwise_training.harmony.training import load_network, train_network

    paths = list_examples(examples_directory, is_held_out=False)
    if not paths:
        raise typer.BadParameter(f"examples_directory {examples_directory} has no examples")
    network = load_network(resume_from) if resume_from else HarmonyNetwork()
    device, default_batch_size = ("cuda", 32) if torch.cuda.is_available() else ("cpu", 6)
    torch.backends.cudnn.benchmark = True
    torch.set_flush_denormal(True)
    torch.nn.utils.convert_conv2d_weight_memory_format(network.to(device), torch.channels_last)
    dataset = Dataset(paths, torch.device(device))
    batch_size = batch_size or default_batch_size
    train_network(network, dataset, checkpoint, 60 * minutes, batch_size, learning_rate)


@app.command("export")
def export_model(checkpoint: Path, model: Path) -> None:
    """Write the TFLite file that the app bundles."""
    from partwise_training.harmony.export import export_network
    from partwise_training.harmony.training import load_network

    export_network(load_network(checkpoint), model)


@app.command("evaluate")
def evaluate_system(
    recordings: list[Path], system: Literal["partwise", "librosa", "madmom"] = "partwise"
) -> None:
    """Score a system against the .beats, .lab and .key files beside the recordings."""
    from partwise_training.harmony import evaluation

    if system == "partwise":
        estimates = iter(evaluation.estimate_with_app(recordings))
    else:
        from partwise_training.harmony.peers import estimate_with_librosa, estimate_with_madmom

        estimate_with_peer = estimate_with_librosa if system == "librosa" else estimate_with_madmom
        estimates = estimate_with_peer(recordings)
    print(evaluation.summarize_scores(map(evaluation.score_estimate, recordings, estimates)))


if __name__ == "__main__":
    app()
