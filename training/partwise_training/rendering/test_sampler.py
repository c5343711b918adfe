import numpy as np
import pytest

from partwise_training.audio import SAMPLE_RATE
from partwise_training.rendering.chart import Note
from partwise_training.rendering.conftest import create_tone, measure_pitch
from partwise_training.rendering.sampler import Envelope, SampleBank, play_notes

BANK = SampleBank([60], lambda _: create_tone(60, 4))


def test_transposes_the_sample_to_the_note(rng, chart):
    audio = play_notes(rng, chart, BANK, [Note(0, 1, 67)], Envelope())

    assert measure_pitch(audio[:SAMPLE_RATE]) == pytest.approx(67, abs=0.15)


def test_bend_rises_to_the_note(rng, chart):
    audio = play_notes(rng, chart, BANK, [Note(0, 2, 64, glide=-2, glide_seconds=1)], Envelope())

    assert measure_pitch(audio[: SAMPLE_RATE // 10]) == pytest.approx(62, abs=0.15)
    assert measure_pitch(audio[SAMPLE_RATE : 2 * SAMPLE_RATE]) == pytest.approx(64, abs=0.15)


def test_note_sounds_from_its_start_to_the_end_of_its_release(rng, chart):
    audio = play_notes(rng, chart, BANK, [Note(1, 1, 60)], Envelope(release=0.5))

    assert np.flatnonzero(audio)[[0, -1]] / SAMPLE_RATE == pytest.approx([1, 2.5], abs=0.02)


def test_notes_past_the_end_are_truncated(rng, chart):
    audio = play_notes(rng, chart, BANK, [Note(3.5, 2, 60), Note(4.5, 2, 60)], Envelope())

    assert len(audio) == 4 * SAMPLE_RATE
