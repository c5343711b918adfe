"""Writes training examples from rendered charts, rendered scores and real recordings."""

from collections.abc import Callable, Iterator
from pathlib import Path

import numpy as np

from partwise_training.audio import SAMPLE_RATE, Samples, read_audio
from partwise_training.harmony.accompaniment import Style, arrange_chart
from partwise_training.harmony.examples import Labels, create_example, save_example
from partwise_training.harmony.rendering import mix_singing, render_arrangement
from partwise_training.harmony.scores import arrange_score

EXCERPT_SECONDS = 45
MINIMUM_EXCERPT_SECONDS = 20
MAXIMUM_EXCERPT_COUNT = 3
SINGING_PROBABILITY = 0.3


def render_examples(
    styles: list[Style],
    score_paths: list[Path],
    soundfont_paths: list[Path],
    singing_paths: list[Path],
    example_count: int,
    output_directory: Path,
) -> None:
    """Alternate between scores and charts. Each example's index is its random seed."""
    for index in range(example_count):
        random = np.random.default_rng(index)
        if index % 2:
            style = styles[random.integers(len(styles))]
            name, arrangement = f"charts/{style.path.stem}", arrange_chart(style, random)
        else:
            path = score_paths[random.integers(len(score_paths))]
            name, arrangement = f"scores/{path.name.split('.')[0]}", arrange_score(path, random)
        soundfont_path = soundfont_paths[random.integers(len(soundfont_paths))]
        samples, labels = render_arrangement(arrangement, soundfont_path, random)
        if arrangement.segments and random.random() < SINGING_PROBABILITY:
            singing = read_audio(singing_paths[random.integers(len(singing_paths))])
            samples = mix_singing(samples, singing, random)
        save_example(output_directory / f"{name}.{index}.npz", create_example(samples, labels))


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
        for index, excerpt in enumerate(iterate_excerpts(read_audio(path))):
            name = f"recordings/{path.parent.name}-{path.stem}.{index}.npz"
            save_example(output_directory / name, create_example(excerpt, label_excerpt(excerpt)))
