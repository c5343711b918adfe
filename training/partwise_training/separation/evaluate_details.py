"""Scores of a detail model on songs with labelled stems."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from itertools import combinations
from pathlib import Path
from statistics import median

import numpy as np

from partwise_training.audio import SAMPLE_RATE, Samples, read_audio
from partwise_training.separation.backends import (
    Backend,
    Tracks,
)
from partwise_training.separation.evaluate import (
    MAXIMUM_PEAK,
    measure_energy,
    measure_sdr,
    sum_tracks,
)
from partwise_training.separation.prepare import list_audio_files
from partwise_training.separation.separator import CHUNK_FRAME_COUNT
from partwise_training.separation.task import Task

PAIRED_STEM_RMS = 0.03
# The key of the stems that belong to no track of the task.
ACCOMPANIMENT: tuple[str, ...] = ()

References = dict[tuple[str, ...], Samples]
"""Stems by the tracks that they belong to. An ambiguous label has several tracks."""


def read_recordings(
    task: Task, songs_directory: Path, include_accompaniment: bool = False
) -> list[References]:
    """Return the stems of each song that has a part of `task`.

    A label that several parts draw from in training belongs to the first of them.
    """
    tracks_by_label = {label: part.tracks for part in reversed(task.parts) for label in part.labels}
    songs: dict[Path, dict[tuple[str, ...], list[Path]]] = defaultdict(lambda: defaultdict(list))
    for path in list_audio_files(songs_directory, "*/*"):
        tracks = tracks_by_label.get(path.stem.lower(), ACCOMPANIMENT)
        if tracks or include_accompaniment:
            songs[path.parent][tracks].append(path)
    recordings = [
        _fit_stems({tracks: _read_sum(paths) for tracks, paths in song.items()})
        for song in songs.values()
        if song.keys() != {ACCOMPANIMENT}
    ]
    if not recordings:
        raise ValueError(f"No song has a stem with a label in {sorted(tracks_by_label)}")
    return recordings


def _read_sum(paths: Sequence[Path]) -> Samples:
    stems = list(map(read_audio, paths))
    frame_count = min(map(len, stems))
    return sum_tracks(stem[:frame_count] for stem in stems)


def pair_stems(recordings: Sequence[References]) -> Iterator[References]:
    """Yield every two stems of different parts and different songs, at equal levels."""
    for first_song, second_song in combinations(recordings, 2):
        for first_tracks, first in first_song.items():
            for second_tracks, second in second_song.items():
                if set(first_tracks).isdisjoint(second_tracks):
                    yield _fit_stems(
                        {first_tracks: _cut_excerpt(first), second_tracks: _cut_excerpt(second)}
                    )


def _fit_stems(references: References) -> References:
    """Truncate to a common length, and attenuate if the sum would clip."""
    frame_count = min(map(len, references.values()))
    peak = np.abs(sum_tracks(stem[:frame_count] for stem in references.values())).max()
    gain = np.float32(MAXIMUM_PEAK / max(peak, MAXIMUM_PEAK))
    return {tracks: gain * stem[:frame_count] for tracks, stem in references.items()}


def _cut_excerpt(stem: Samples) -> Samples:
    """Return the loudest chunk of `stem` at `PAIRED_STEM_RMS`."""
    starts = range(0, max(1, len(stem) - CHUNK_FRAME_COUNT), 5 * SAMPLE_RATE)
    excerpt = max((stem[start : start + CHUNK_FRAME_COUNT] for start in starts), key=measure_energy)
    return excerpt * np.float32(PAIRED_STEM_RMS / np.sqrt(measure_energy(excerpt) / excerpt.size))


@dataclass
class DetailScores:
    """Per-clip figures by part. A gain is the SDR above that of an equal split, in dB."""

    gains: dict[str, list[float]] = field(default_factory=lambda: defaultdict(list))
    absent_shares: dict[str, list[float]] = field(default_factory=lambda: defaultdict(list))

    def add_clip(self, references: References, parent: Samples, estimates: Tracks) -> None:
        if len(references) > 1:
            for tracks, reference in references.items():
                estimate = sum_tracks(estimates[track] for track in tracks)
                equal_split = parent * np.float32(len(tracks) / len(estimates))
                gain = measure_sdr(reference, estimate) - measure_sdr(reference, equal_split)
                self.gains[" + ".join(tracks)].append(gain)
        for track in set(estimates).difference(*references):
            share = measure_energy(estimates[track]) / measure_energy(parent)
            self.absent_shares[track].append(share)

    def format_report(self) -> str:
        gain_lines = [
            f"{name}: median gain {median(gains):.2f} dB, minimum {min(gains):.2f} dB"
            f" ({len(gains)} clips)"
            for name, gains in sorted(self.gains.items())
        ]
        share_lines = [
            f"absent {name}: median {median(shares):.1%}, maximum {max(shares):.1%}"
            f" ({len(shares)} clips)"
            for name, shares in sorted(self.absent_shares.items())
        ]
        return "\n".join(gain_lines + share_lines)


def score_clips(clips: Sequence[References], backend: Backend) -> DetailScores:
    scores = DetailScores()
    parents = [sum_tracks(references.values()) for references in clips]
    for references, parent, estimates in zip(clips, parents, backend(parents), strict=True):
        scores.add_clip(references, parent, estimates)
    return scores


def score_separated_songs(
    task: Task, songs_directory: Path, base_backend: Backend, backend: Backend
) -> DetailScores:
    """Split the parent that `base_backend` estimates from each whole song, as the app does."""
    songs = read_recordings(task, songs_directory, include_accompaniment=True)
    mixtures = [sum_tracks(song.values()) for song in songs]
    parents = [tracks[task.name] for tracks in base_backend(mixtures)]
    scores = DetailScores()
    for song, parent, estimates in zip(songs, parents, backend(parents), strict=True):
        song.pop(ACCOMPANIMENT, None)
        scores.add_clip(song, parent, estimates)
    return scores
