import pytest
import torch

from partwise_training.audio import SAMPLE_RATE
from partwise_training.harmony.spectrograms import Spectrograms, compress_magnitudes


@pytest.mark.parametrize("name", ["rhythm", "pitch"])
def test_factored_transform_matches_the_fft(name):
    transform = getattr(Spectrograms(), name)
    samples = torch.randn(SAMPLE_RATE, generator=torch.Generator().manual_seed(0))
    spectrum = torch.stft(
        samples,
        transform.window_length,
        transform.hop_length,
        window=transform.window,
        pad_mode="constant",
        return_complex=True,
    )
    expected = spectrum.abs().T[:-1, : len(transform.filterbank)] @ transform.filterbank

    torch.testing.assert_close(transform(samples), expected, rtol=1e-3, atol=1e-2)


def test_a440_peaks_in_the_middle_band_of_its_semitone():
    sine = torch.sin(2 * torch.pi * 440 * torch.arange(SAMPLE_RATE) / SAMPLE_RATE)
    semitones_above_c1 = 45

    assert Spectrograms().pitch(sine)[5].argmax() == 3 * semitones_above_c1 + 1


def test_compression_ignores_the_level():
    magnitudes = torch.rand(10, 8)

    torch.testing.assert_close(
        compress_magnitudes(magnitudes / 100), compress_magnitudes(magnitudes)
    )


def test_silence_compresses_to_zero():
    assert not compress_magnitudes(torch.zeros(10, 8)).any()
