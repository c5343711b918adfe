"""Reference systems for the evaluation: librosa's signal processing and madmom's networks."""

from collections.abc import Iterator, Sequence
from pathlib import Path

import librosa
import numpy as np
import onnxruntime
from madmom.audio.signal import Signal
from madmom.features.chords import CNNChordFeatureProcessor, CRFChordRecognitionProcessor
from madmom.features.downbeats import DBNDownBeatTrackingProcessor, RNNDownBeatProcessor
from madmom.features.key import CNNKeyRecognitionProcessor, key_prediction_to_label
from numpy.typing import ArrayLike, NDArray

from partwise_training.audio import SAMPLE_RATE, read_audio
from partwise_training.harmony.evaluation import Estimate
from partwise_training.harmony.vocabulary import PITCH_NAMES, QUALITY_INTERVALS

LIBROSA_SAMPLE_RATE = 22_050
TRIADS = ("maj", "min")
# Krumhansl and Kessler (1982)
KEY_PROFILES = {
    "major": (6.35, 2.23, 3.48, 2.33, 4.38, 4.09, 2.52, 5.19, 2.39, 3.66, 2.29, 2.88),
    "minor": (6.33, 2.68, 3.52, 5.38, 2.60, 3.53, 2.54, 4.75, 3.98, 2.69, 3.34, 3.17),
}


def _transpose_templates(templates: Sequence[ArrayLike]) -> NDArray[np.float64]:
    return np.array([np.roll(row, root) for row in templates for root in range(12)], dtype=float)


def estimate_with_librosa(paths: Sequence[Path]) -> Iterator[Estimate]:
    """Use `beat_track`, triad templates with Viterbi smoothing, and key profiles. No downbeats."""
    chord_names = [f"{root}:{quality}" for quality in TRIADS for root in PITCH_NAMES]
    key_names = [f"{tonic} {mode}" for mode in KEY_PROFILES for tonic in PITCH_NAMES]
    triads = _transpose_templates([np.isin(range(12), QUALITY_INTERVALS[name]) for name in TRIADS])
    profiles = _transpose_templates(list(KEY_PROFILES.values()))
    transitions = librosa.sequence.transition_loop(len(chord_names), 0.9)
    for path in paths:
        mono = read_audio(path, LIBROSA_SAMPLE_RATE).mean(1)
        _, beat_times = librosa.beat.beat_track(y=mono, units="time")
        chroma = librosa.feature.chroma_cqt(y=mono)
        likelihoods = np.exp(triads @ chroma)
        states = librosa.sequence.viterbi_discriminative(
            likelihoods / likelihoods.sum(0), transitions
        )
        chords = [chord_names[state] for state in states]
        key = key_names[np.corrcoef(chroma.mean(1), profiles)[0, 1:].argmax()]
        yield Estimate(beat_times, None, librosa.times_like(states), chords, key)


def estimate_with_madmom(paths: Sequence[Path]) -> Iterator[Estimate]:
    onnxruntime.set_default_logger_severity(3)
    beat_network = RNNDownBeatProcessor()
    beat_tracker = DBNDownBeatTrackingProcessor(beats_per_bar=[3, 4], fps=100)
    chord_network, chord_decoder = CNNChordFeatureProcessor(), CRFChordRecognitionProcessor()
    key_network = CNNKeyRecognitionProcessor()
    for path in paths:
        signal = Signal(read_audio(path).mean(1), sample_rate=SAMPLE_RATE)
        times, positions = beat_tracker(beat_network(signal)).T
        chords = chord_decoder(chord_network(signal))
        key = key_prediction_to_label(key_network(signal))
        yield Estimate(times, times[positions == 1], chords["start"], list(chords["label"]), key)
