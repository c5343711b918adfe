"""Writes training examples from rendered arrangements and real recordings."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import partial
from pathlib import Path

import numpy as np

from partwise_training.audio import SAMPLE_RATE, Samples, read_audio
from partwise_training.harmony.accompaniment import ChartSource, Style, arrange_chart
from partwise_training.harmony.charts import generate_chart
from partwise_training.harmony.comping import arrange_comping
from partwise_training.harmony.examples import Labels, create_example, save_example
from partwise_training.harmony.instruments import play_samples, play_soundfont
from partwise_training.harmony.rendering import (
    Arrangement,
    Instrument,
    mix_singing,
    render_arrangement,
)
from partwise_training.harmony.scores import arrange_score
from partwise_training.harmony.singer import sing_notes
from partwise_training.harmony.transcriptions import Transcription
from partwise_training.rendering.distributions import choose_item
from partwise_training.rendering.library import Library, read_mono

EXCERPT_SECONDS = 45
MINIMUM_EXCERPT_SECONDS = 20
MAXIMUM_EXCERPT_COUNT = 3
SOURCE_CYCLE = ("scores", "comping", "scores", "charts", "scores", "comping")
COMPING_FAMILIES = ("acoustic_guitar",) * 3 + ("electric_guitar", "piano")
RANDOM_CHART_PROBABILITY = 0.25
MINIMUM_BAR_COUNT = 24
MINOR_KEY_WEIGHT = 3
"""Few of the transcribed songs are in a minor key."""
SAMPLED_PIANO_PROBABILITY = 0.5
SYNTHETIC_SINGER_PROBABILITY = 0.8
RECORDED_SINGING_PROBABILITY = 0.15


@dataclass(frozen=True)
class RenderInputs:
    styles: list[Style]
    transcriptions: list[Transcription]
    score_paths: list[Path]
    soundfont_paths: list[Path]
    singing_paths: list[Path]
    library: Library


def _choose_chart_source(
    transcriptions: list[Transcription], random: np.random.Generator
) -> tuple[str, ChartSource]:
    if random.random() < RANDOM_CHART_PROBABILITY:
        return f"random-{random.integers(1 << 30)}", generate_chart
    candidates = [
        transcription
        for transcription in transcriptions
        if len(transcription.bars) >= MINIMUM_BAR_COUNT
        for _ in range(MINOR_KEY_WEIGHT if transcription.key >= 12 else 1)
    ]
    transcription = choose_item(random, candidates)
    return transcription.name, transcription.choose_excerpt


def _arrange_piece(
    source: str, inputs: RenderInputs, random: np.random.Generator
) -> tuple[str, Arrangement]:
    """Return a random piece's name and its arrangement."""
    if source == "scores":
        path = choose_item(random, inputs.score_paths)
        return path.name.split(".")[0], arrange_score(path, random)
    name, create_chart = _choose_chart_source(inputs.transcriptions, random)
    if source == "comping":
        return name, arrange_comping(create_chart, random)
    return name, arrange_chart(choose_item(random, inputs.styles), create_chart, random)


def _choose_instrument(
    source: str, arrangement: Arrangement, inputs: RenderInputs, random: np.random.Generator
) -> Instrument:
    if source == "comping":
        family = choose_item(random, COMPING_FAMILIES)
        return partial(play_samples, inputs.library.choose_bank(random, family))
    if source == "scores" and random.random() < SAMPLED_PIANO_PROBABILITY:
        return partial(play_samples, inputs.library.choose_bank(random, "piano"))
    soundfont_path = choose_item(random, inputs.soundfont_paths)
    return partial(play_soundfont, soundfont_path, arrangement.programs)


def render_example(index: int, inputs: RenderInputs, output_directory: Path) -> None:
    """`index` selects the source and is the random seed."""
    random = np.random.default_rng(index)
    source = SOURCE_CYCLE[index % len(SOURCE_CYCLE)]
    name, arrangement = _arrange_piece(source, inputs, random)
    instrument = _choose_instrument(source, arrangement, inputs, random)
    singer = sing_notes if random.random() < SYNTHETIC_SINGER_PROBABILITY else None
    mono, labels = render_arrangement(arrangement, instrument, singer, random)
    if arrangement.segments and random.random() < RECORDED_SINGING_PROBABILITY:
        mono = mix_singing(mono, read_mono(choose_item(random, inputs.singing_paths)), random)
    save_example(output_directory / f"{source}/{name}.{index}.npz", create_example(mono, labels))


def iterate_excerpts(samples: Samples) -> Iterator[Samples]:
    """Split `samples` into parts of at least twice EXCERPT_SECONDS and yield the middle of each."""
    length = EXCERPT_SECONDS * SAMPLE_RATE
    part_count = np.clip(len(samples) // (2 * length), 1, MAXIMUM_EXCERPT_COUNT)
    for part in np.array_split(samples, part_count):
        if len(part) >= MINIMUM_EXCERPT_SECONDS * SAMPLE_RATE:
            yield part[max(0, (len(part) - length) // 2) :][:length]


def label_recordings(
    paths: list[Path], label_excerpt: Callable[[Samples], Labels], output_directory: Path
) -> None:
    for path in paths:
        for index, excerpt in enumerate(iterate_excerpts(read_audio(path).mean(1))):
            name = f"recordings/{path.parent.name}-{path.stem}.{index}.npz"
            save_example(output_directory / name, create_example(excerpt, label_excerpt(excerpt)))
