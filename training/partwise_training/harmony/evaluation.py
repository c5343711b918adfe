"""Scores estimates with mir_eval against the `.beats`, `.lab` and `.key` files beside the audio."""

import json
import subprocess
from collections import defaultdict
from collections.abc import Iterable, Sequence
from pathlib import Path
from typing import Any, NamedTuple

import mir_eval
import numpy as np
from numpy.typing import NDArray

from partwise_training.paths import REPOSITORY_DIRECTORY

BASS_DEGREES = ("1", "b2", "2", "b3", "3", "4", "b5", "5", "b6", "6", "b7", "7")
CHORD_METRICS = ("majmin", "majmin_inv", "sevenths")


class Estimate(NamedTuple):
    beat_times: NDArray[np.float64]
    downbeat_times: NDArray[np.float64] | None
    chord_times: NDArray[np.float64]
    """Each chord lasts until the next one, and the last until the end of the reference."""
    chords: list[str]
    """Harte labels."""
    key: str | None


def format_harte_label(beat: dict[str, Any]) -> str:
    if beat["quality"] == "N":
        return "N"
    root, bass = map(
        mir_eval.chord.pitch_class_to_semitone, (beat["root"], beat["bass"] or beat["root"])
    )
    return f"{beat['root']}:{beat['quality']}/{BASS_DEGREES[(bass - root) % 12]}"


def parse_analysis(line: str) -> Estimate:
    """Parse one line of the output of `npm run analyze`."""
    analysis = json.loads(line)
    beats = analysis["beats"]
    times = np.array([beat["timeMs"] / 1000 for beat in beats])
    downbeat_times = times[[beat["beatInBar"] == 1 for beat in beats]]
    chords = list(map(format_harte_label, beats))
    return Estimate(times, downbeat_times, times, chords, analysis["key"])


def estimate_with_app(paths: Sequence[Path]) -> list[Estimate]:
    command = ["npm", "run", "--silent", "analyze", "--", *(str(path.resolve()) for path in paths)]
    output = subprocess.check_output(command, cwd=REPOSITORY_DIRECTORY, text=True)
    return list(map(parse_analysis, output.splitlines()))


def _score_beats(reference: NDArray[np.float64], estimated: NDArray[np.float64]) -> float:
    """Return the F-measure without the first 5 s, as `mir_eval.beat.evaluate` does."""
    return float(mir_eval.beat.f_measure(*map(mir_eval.beat.trim_beats, (reference, estimated))))


def _score_chords(reference_path: Path, estimate: Estimate) -> dict[str, float]:
    intervals, labels = mir_eval.io.load_labeled_intervals(str(reference_path))
    end_time = max([intervals.max(), *estimate.chord_times]) + 1
    boundaries = np.array([-1, *estimate.chord_times, end_time])
    estimated_intervals = np.column_stack([boundaries[:-1], boundaries[1:]])
    estimated_intervals = estimated_intervals.clip(intervals.min(), intervals.max())
    is_inside = estimated_intervals[:, 0] < estimated_intervals[:, 1]
    estimated_labels = np.array(["N", *estimate.chords])[is_inside].tolist()
    scores = mir_eval.chord.evaluate(
        intervals, labels, estimated_intervals[is_inside], estimated_labels
    )
    return {metric: scores[metric] for metric in CHORD_METRICS}


def score_estimate(audio_path: Path, estimate: Estimate) -> dict[str, float]:
    """Return the metrics for which `audio_path` has a reference."""
    scores = {}
    if (path := audio_path.with_suffix(".beats")).exists():
        reference = np.loadtxt(path, ndmin=2)
        scores["beat"] = _score_beats(reference[:, 0], estimate.beat_times)
        if reference.shape[1] > 1 and estimate.downbeat_times is not None:
            downbeat_times = reference[reference[:, 1] == 1, 0]
            scores["downbeat"] = _score_beats(downbeat_times, estimate.downbeat_times)
    if (path := audio_path.with_suffix(".lab")).exists():
        scores |= _score_chords(path, estimate)
    if (path := audio_path.with_suffix(".key")).exists():
        scores["key"] = mir_eval.key.weighted_score(path.read_text().strip(), estimate.key or "X")
    return scores


def summarize_scores(file_scores: Iterable[dict[str, float]]) -> str:
    """Return one line per metric, with its mean over the files that have it."""
    values_by_metric = defaultdict(list)
    for scores in file_scores:
        for metric, value in scores.items():
            values_by_metric[metric].append(value)
    return "\n".join(
        f"{metric}: {np.mean(values):.3f} ({len(values)} files)"
        for metric, values in sorted(values_by_metric.items())
    )
