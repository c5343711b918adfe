from functools import partial

import numpy as np
import pytest

from partwise_training.audio import SAMPLE_RATE
from partwise_training.harmony.instruments import play_samples
from partwise_training.harmony.rendering import (
    ACCOMPANIMENT_CHANNEL,
    MELODY_CHANNEL,
    Arrangement,
    Note,
    render_arrangement,
)
from partwise_training.harmony.singer import sing_notes
from partwise_training.rendering.sampler import SampleBank

A440_SAMPLE = np.sin(2 * np.pi * 440 * np.arange(4 * SAMPLE_RATE) / SAMPLE_RATE).astype(np.float32)
SINE_BANK = SampleBank([69], lambda _: A440_SAMPLE)


def compute_spectrum(mono, start_seconds):
    """Return the magnitudes of one second, so that an index is a frequency in hertz."""
    return np.abs(np.fft.rfft(mono[start_seconds * SAMPLE_RATE :][:SAMPLE_RATE]))


def test_sample_is_transposed_to_the_note():
    note = Note(2, 1, 76, 100, ACCOMPANIMENT_CHANNEL)

    mono = play_samples(SINE_BANK, [note], np.random.default_rng(0))

    assert compute_spectrum(mono, 2).argmax() == pytest.approx(659, rel=0.01)


def test_fundamental_of_the_singer_is_within_a_semitone_of_the_note():
    mono = sing_notes([Note(1, 3, 57, 100, MELODY_CHANNEL)], np.random.default_rng(0))

    assert compute_spectrum(mono, 2)[:330].argmax() == pytest.approx(220, rel=0.06)


def test_note_starts_on_its_labelled_beat_despite_rubato():
    arrangement = Arrangement(
        [Note(9, 1, 69, 100, ACCOMPANIMENT_CHANNEL)], {}, [1] * 12, [], 90, 0.1
    )

    mono, labels = render_arrangement(
        arrangement, partial(play_samples, SINE_BANK), None, np.random.default_rng(0)
    )

    assert np.flatnonzero(mono)[0] / SAMPLE_RATE == pytest.approx(labels.beat_times[9], abs=0.01)
