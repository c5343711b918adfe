import numpy as np
import pytest
import soundfile

from partwise_training.audio import SAMPLE_RATE, quantize_samples, read_audio


def test_mono_file_is_read_as_stereo_at_the_model_rate(tmp_path):
    soundfile.write(tmp_path / "mono.wav", np.zeros(48_000), 48_000)

    assert read_audio(tmp_path / "mono.wav").shape == (SAMPLE_RATE, 2)


def test_surround_file_is_rejected(tmp_path):
    soundfile.write(tmp_path / "surround.wav", np.zeros((10, 6)), SAMPLE_RATE)

    with pytest.raises(ValueError, match="6 channels"):
        read_audio(tmp_path / "surround.wav")


def test_quantization_saturates():
    assert quantize_samples(np.array([-2.0, 0.5, 2.0])).tolist() == [-32_768, 16_384, 32_767]
