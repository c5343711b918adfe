import math

import torch

from partwise_training.separation.transform import (
    BIN_COUNT,
    HOP_LENGTH,
    WINDOW_LENGTH,
    ShortTimeTransform,
    get_row_bins,
)


def test_round_trip_restores_audio():
    transform = ShortTimeTransform()
    audio = torch.randn(3, 2, 5 * HOP_LENGTH)

    restored = transform.compute_audio(transform.compute_spectrum(audio))

    torch.testing.assert_close(restored, audio, atol=1e-4, rtol=0)


def test_spectrum_matches_an_odd_frequency_fft():
    audio = torch.randn(1, 1, WINDOW_LENGTH)
    window = torch.sin(math.pi * (torch.arange(WINDOW_LENGTH) + 0.5) / WINDOW_LENGTH)
    expected = torch.fft.rfft(audio[0, 0] * window, 2 * WINDOW_LENGTH)[1::2][get_row_bins()]
    expected.imag[BIN_COUNT // 2 :] *= -1

    spectrum = torch.complex(*ShortTimeTransform().compute_spectrum(audio)[0, :, :, 0, 1])

    torch.testing.assert_close(spectrum, expected / math.sqrt(BIN_COUNT), atol=1e-4, rtol=0)
