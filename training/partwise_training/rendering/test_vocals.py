import numpy as np
import pytest

from partwise_training.audio import SAMPLE_RATE
from partwise_training.rendering.conftest import create_tone, measure_pitch
from partwise_training.rendering.vocals import VocalTake, estimate_key, sing_harmony


def test_estimates_a_detuned_key():
    d_major = np.array([62, 64, 66, 67, 69, 71, 73])

    assert estimate_key(d_major + 0.3) == pytest.approx(2.3)


def test_harmony_is_a_diatonic_third_above_the_take(rng, chart):
    harmony = sing_harmony(rng, chart, VocalTake(create_tone(57, 1)), scale_steps=2)

    assert measure_pitch(harmony) == pytest.approx(60, abs=0.4)


def test_formant_shift_keeps_the_timing():
    take = VocalTake(np.pad(create_tone(57, 1), (0, SAMPLE_RATE)))

    audio = take.sing_contour(take.contour, formant_ratio=0.8)

    assert np.flatnonzero(np.abs(audio) > 0.01)[-1] / SAMPLE_RATE == pytest.approx(1, abs=0.03)


def test_silent_take_gives_a_silent_harmony(rng, chart):
    take = VocalTake(np.zeros(SAMPLE_RATE, dtype=np.float32))

    assert not sing_harmony(rng, chart, take, scale_steps=2).any()
