import math

import pytest
import torch

from partwise_training.audio import SAMPLE_RATE
from partwise_training.separation.features import FeatureExtractor
from partwise_training.separation.harmonic_filters import BIN_HZ, STEPS_PER_OCTAVE
from partwise_training.separation.pitch_features import LOWEST_PITCH_HZ, PitchFeatureExtractor
from partwise_training.separation.transform import HOP_LENGTH, ShortTimeTransform

FREQUENCY = 220
PITCH_INDEX = round(STEPS_PER_OCTAVE * math.log2(FREQUENCY / LOWEST_PITCH_HZ))
INSTABILITY_INDEX = 3


def extract_tone_features(vibrato_hz=0.0, right_gain=1.0):
    seconds = torch.arange(15 * HOP_LENGTH, dtype=torch.float64) / SAMPLE_RATE
    phases = math.tau * FREQUENCY * seconds + vibrato_hz / 5 * (math.tau * 5 * seconds).sin()
    tone = sum((number * phases).sin() / number for number in range(1, 9)).float()
    spectrum = ShortTimeTransform().compute_spectrum(torch.stack([tone, right_gain * tone])[None])
    return PitchFeatureExtractor()(FeatureExtractor()(spectrum)[0])


def test_dominance_peaks_at_the_fundamental():
    assert extract_tone_features().dominance[0, 8].argmax() == PITCH_INDEX


def test_pan_of_a_tone_in_the_left_channel_is_the_maximum():
    features = extract_tone_features(right_gain=0)

    assert features.pans[0, 8, PITCH_INDEX] == pytest.approx(2, abs=0.01)


def test_vibrato_narrower_than_a_bin_raises_the_instability():
    index = (0, INSTABILITY_INDEX, slice(3, -3), int(FREQUENCY / BIN_HZ))

    steady = extract_tone_features().band_cues[index].mean()
    vibrating = extract_tone_features(vibrato_hz=BIN_HZ / 4).band_cues[index].mean()

    assert vibrating > steady + 0.5
