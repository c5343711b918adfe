"""Scores of a base model on a directory of songs with labelled stems."""

import io
from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from pathlib import Path
from statistics import mean, median

import numpy as np
import soundfile

from partwise_training.audio import SAMPLE_RATE, Samples, read_audio
from partwise_training.separation.backends import Backend, Tracks
from partwise_training.separation.base_task import BASE_TASK, HARMONIC_LABEL, HARMONIC_TRACKS
from partwise_training.separation.prepare import list_audio_files

REFERENCE_NAMES = {
    label: part.tracks[0] if len(part.tracks) == 1 else label
    for part in BASE_TASK.parts
    for label in part.labels
}
MAXIMUM_PEAK = 0.95
# libsndfile maps compression levels 0 to 1 linearly to 320 to 32 kbit/s.
MP3_128_KBPS_COMPRESSION_LEVEL = (320 - 128) / (320 - 32)


def measure_energy(samples: Samples) -> float:
    return float(np.square(samples, dtype=np.float64).sum()) + 1e-12


def measure_sdr(reference: Samples, estimate: Samples) -> float:
    return float(10 * np.log10(measure_energy(reference) / measure_energy(reference - estimate)))


def sum_tracks(tracks: Iterable[Samples]) -> Samples:
    return np.asarray(np.sum(list(tracks), axis=0), dtype=np.float32)


def read_references(song_directory: Path) -> Tracks:
    """Return a song's stems summed per base track, scaled so that the mixture does not clip."""
    stems = {path.stem.lower(): read_audio(path) for path in list_audio_files(song_directory, "*")}
    if not stems or not stems.keys() <= REFERENCE_NAMES.keys():
        expected = sorted(REFERENCE_NAMES)
        raise ValueError(
            f"{song_directory} has labels {sorted(stems)}; expected some of {expected}"
        )
    frame_count = min(map(len, stems.values()))
    references: Tracks = defaultdict(lambda: np.zeros((frame_count, 2), np.float32))
    for label, samples in stems.items():
        references[REFERENCE_NAMES[label]] += samples[:frame_count]
    gain = MAXIMUM_PEAK / max(float(np.abs(sum_tracks(references.values())).max()), MAXIMUM_PEAK)
    return {name: samples * np.float32(gain) for name, samples in references.items()}


def _make_original_copy(references: Tracks) -> tuple[Samples, Tracks]:
    return sum_tracks(references.values()), references


def _make_mono_copy(references: Tracks) -> tuple[Samples, Tracks]:
    downmix = np.full((2, 2), 0.5, np.float32)
    return _make_original_copy({name: samples @ downmix for name, samples in references.items()})


def _make_quiet_copy(references: Tracks) -> tuple[Samples, Tracks]:
    gain = np.float32(0.1)
    return _make_original_copy({name: samples * gain for name, samples in references.items()})


def _make_mp3_copy(references: Tracks) -> tuple[Samples, Tracks]:
    mixture, file = sum_tracks(references.values()), io.BytesIO()
    soundfile.write(
        file,
        mixture,
        SAMPLE_RATE,
        format="MP3",
        bitrate_mode="CONSTANT",
        compression_level=MP3_128_KBPS_COMPRESSION_LEVEL,
    )
    file.seek(0)
    return soundfile.read(file, dtype="float32")[0], references


CONDITIONS: dict[str, Callable[[Tracks], tuple[Samples, Tracks]]] = {
    "original": _make_original_copy,
    "mono": _make_mono_copy,
    "quiet": _make_quiet_copy,
    "mp3": _make_mp3_copy,
}


@dataclass
class Scores:
    """Per-song figures by stem. Four-stem songs are those with a `guitar_piano_other` stem."""

    four_stem_sdr: dict[str, list[float]] = field(default_factory=lambda: defaultdict(list))
    six_stem_sdr: dict[str, list[float]] = field(default_factory=lambda: defaultdict(list))
    absent_energy_share: dict[str, list[float]] = field(default_factory=lambda: defaultdict(list))

    def add_song(self, mixture: Samples, references: Tracks, estimates: Tracks) -> None:
        if HARMONIC_LABEL in references:
            harmonic = sum_tracks(estimates[track] for track in HARMONIC_TRACKS)
            estimates, sdr = estimates | {HARMONIC_LABEL: harmonic}, self.four_stem_sdr
        else:
            sdr = self.six_stem_sdr
            for name in estimates.keys() - references.keys():
                share = measure_energy(estimates[name]) / measure_energy(mixture)
                self.absent_energy_share[name].append(share)
        for name, reference in references.items():
            sdr[name].append(measure_sdr(reference, estimates[name]))

    def format_report(self) -> str:
        lines = []
        if self.four_stem_sdr:
            lines.append(f"four-stem mean: {mean(map(median, self.four_stem_sdr.values())):.2f} dB")
        for title, scores in (("four-stem", self.four_stem_sdr), ("six-stem", self.six_stem_sdr)):
            lines += [
                f"{title} {name}: {median(values):.2f} dB ({len(values)} songs)"
                for name, values in sorted(scores.items())
            ]
        lines += [
            f"absent {name}: median {median(values):.2%}, maximum {max(values):.2%}"
            f" ({len(values)} songs)"
            for name, values in sorted(self.absent_energy_share.items())
        ]
        return "\n".join(lines)


def read_songs(directory: Path) -> list[Tracks]:
    songs = [read_references(path) for path in sorted(directory.iterdir()) if path.is_dir()]
    if not songs:
        raise ValueError(f"{directory} has no song directories")
    return songs


def score_songs(songs: Iterable[Tracks], backend: Backend, condition: str) -> Scores:
    copies = list(map(CONDITIONS[condition], songs))
    scores = Scores()
    for copy, estimates in zip(copies, backend([mixture for mixture, _ in copies]), strict=True):
        scores.add_song(*copy, estimates)
    return scores
