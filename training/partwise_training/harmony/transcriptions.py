"""Reads the chord charts of real songs, in the McGill Billboard corpus's format."""

import re
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import mir_eval
import numpy as np

from partwise_training.harmony.charts import SCALES, Chart, ChartChord
from partwise_training.harmony.vocabulary import QUALITY_INTERVALS, UNLABELLED, encode_key

QUALITY_PRECEDENCE = ("7", "maj7", "min7", "maj", "min", "sus4", "sus2", "dim", "aug")
MINIMUM_MODE_SHARE = 0.8


@dataclass(frozen=True)
class Transcription:
    name: str
    bars: list[list[ChartChord]]
    """The chords of a bar divide it equally."""
    key: int
    scale: list[int]

    def choose_excerpt(
        self, bar_count: int, beats_per_bar: int, random: np.random.Generator
    ) -> Chart:
        """Return `bar_count` bars from a random bar. The song repeats after its last bar."""
        indices = (random.integers(len(self.bars)) + np.arange(bar_count)) % len(self.bars)
        chords = [
            self.bars[index][beat * len(self.bars[index]) // beats_per_bar]
            for index in indices
            for beat in range(beats_per_bar)
        ]
        return Chart(chords, self.key, self.scale)


@cache
def parse_chord(label: str) -> ChartChord | None:
    """Reduce a Harte label to the vocabulary. Return None if it contains no triad."""
    if not re.match("[A-G]", label):
        return None
    chord_label, _, bass_degree = label.partition("/")
    root, has_interval, _ = mir_eval.chord.encode(chord_label)
    bass = root + mir_eval.chord.scale_degree_to_semitone(bass_degree or "1")
    for quality in QUALITY_PRECEDENCE:
        if has_interval[list(QUALITY_INTERVALS[quality])].all():
            return ChartChord(root, quality, bass % 12)
    return None


def _parse_bars(text: str) -> list[list[ChartChord]]:
    """A dot repeats the previous chord. Bars with any other symbol than a chord are skipped."""
    bars = []
    for bar_text in re.findall(r"\| ([^|\n]+)(?= \|)", text):
        chords: list[ChartChord | None] = []
        for label in bar_text.split():
            chords.append(chords[-1] if label == "." else parse_chord(label))
        if all(chords):
            bars.append(list(filter(None, chords)))
    return bars


def read_transcription(path: Path) -> Transcription:
    """Read the longest section with one tonic. The chords on that tonic determine the mode."""
    header, *sections = path.read_text(encoding="utf-8").split("# tonic: ")
    section = max(sections, key=len)
    tonic = mir_eval.chord.pitch_class_to_semitone(section.split()[0])
    bars = _parse_bars(section)
    thirds = [
        QUALITY_INTERVALS[chord.quality][1] for bar in bars for chord in bar if chord.root == tonic
    ]
    minor_count, major_count = thirds.count(3), thirds.count(4)
    is_minor = minor_count > major_count
    has_mode = max(minor_count, major_count) > MINIMUM_MODE_SHARE * (minor_count + major_count)
    title = header.splitlines()[0].removeprefix("# title: ")
    return Transcription(
        name=re.sub(r"\W+", "-", title.lower()),
        bars=bars,
        key=encode_key(tonic, is_minor) if has_mode else UNLABELLED,
        scale=[(tonic + step) % 12 for step in SCALES[is_minor]],
    )
