"""The network's two inputs, computed with matrix products so that they export to TFLite.

Frame i of either spectrogram is centred on the time i / frame_rate.
"""

import math

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from partwise_training.audio import SAMPLE_RATE

RHYTHM_FRAME_RATE = 50
RHYTHM_BAND_COUNT = 64
PITCH_FRAME_RATE = 10
BANDS_PER_SEMITONE = 3
OCTAVE_COUNT = 7
PITCH_BAND_COUNT = 12 * BANDS_PER_SEMITONE * OCTAVE_COUNT
LOWEST_PITCH_HZ = 32.703
FRAME_RATE_RATIO = RHYTHM_FRAME_RATE // PITCH_FRAME_RATE
COMPRESSION_GAIN = 100.0


def _build_filterbank(edges_hz: Tensor, bin_width_hz: float, bin_count: int) -> Tensor:
    """Return triangular filters of shape [bin_count, band], each at least two bins wide."""
    centres = edges_hz[1:-1] / bin_width_hz
    half_widths = ((edges_hz[2:] - edges_hz[:-2]) / (2 * bin_width_hz)).clamp(min=1)
    filters = (1 - (torch.arange(bin_count)[:, None] - centres).abs() / half_widths).relu()
    return filters / filters.sum(0).sqrt()


def _get_dft_angles(row_count: int, column_count: int, period: int) -> Tensor:
    products = torch.outer(torch.arange(row_count), torch.arange(column_count))
    return -2 * math.pi * (products % period) / period


class BandSpectrogram(nn.Module):
    """Hann-windowed magnitudes pooled into bands. Maps [sample] to [frame, band].

    The DFT of length `radices[0] * radices[1]`, a multiple of the hop length, is factored into
    two stages (Cooley-Tukey). The second stage computes only the bins below `edges_hz[-1]`.
    """

    def __init__(self, frame_rate: int, radices: tuple[int, int], edges_hz: Tensor) -> None:
        super().__init__()
        self.radices = first_radix, second_radix = radices
        self.hop_length = SAMPLE_RATE // frame_rate
        self.window_length = first_radix * second_radix
        bin_width_hz = SAMPLE_RATE / self.window_length
        block_count = math.ceil(float(edges_hz[-1]) / bin_width_hz / first_radix)

        first = _get_dft_angles(first_radix, first_radix, first_radix)
        twiddle = _get_dft_angles(first_radix, second_radix, self.window_length)
        second = _get_dft_angles(second_radix, block_count, second_radix)
        from_real = torch.cat([second.cos(), second.sin()], dim=1)
        from_imaginary = torch.cat([-second.sin(), second.cos()], dim=1)
        filterbank = _build_filterbank(edges_hz, bin_width_hz, block_count * first_radix)

        self.window = nn.Buffer(torch.hann_window(self.window_length), persistent=False)
        self.first_stage = nn.Buffer(torch.cat([first.cos(), first.sin()], dim=1), persistent=False)
        self.twiddle_cos = nn.Buffer(twiddle.cos(), persistent=False)
        self.twiddle_sin = nn.Buffer(twiddle.sin(), persistent=False)
        self.second_stage = nn.Buffer(torch.cat([from_real, from_imaginary]), persistent=False)
        self.filterbank = nn.Buffer(filterbank, persistent=False)

    def forward(self, samples: Tensor) -> Tensor:
        first_radix, second_radix = self.radices
        frame_count = samples.shape[0] // self.hop_length
        padding = (self.window_length // 2, self.window_length // 2)
        hops = F.pad(samples[: frame_count * self.hop_length], padding).reshape(-1, self.hop_length)
        offsets = range(self.window_length // self.hop_length)
        frames = torch.cat([hops[offset : offset + frame_count] for offset in offsets], dim=1)

        columns = (frames * self.window).reshape(frame_count, first_radix, second_radix).mT
        real, imaginary = (columns @ self.first_stage).mT.chunk(2, dim=1)
        rotated_real = real * self.twiddle_cos - imaginary * self.twiddle_sin
        rotated_imaginary = real * self.twiddle_sin + imaginary * self.twiddle_cos
        spectrum = torch.cat([rotated_real, rotated_imaginary], dim=2) @ self.second_stage
        real_power, imaginary_power = (spectrum * spectrum).chunk(2, dim=2)
        magnitudes = (real_power + imaginary_power).sqrt().mT.flatten(1)
        return magnitudes @ self.filterbank


class Spectrograms(nn.Module):
    """Maps mono samples to a mel spectrogram (40 ms window) and a pitch spectrogram (300 ms)."""

    def __init__(self) -> None:
        super().__init__()
        mel_limits = math.log1p(20 / 700), math.log1p(10_000 / 700)
        mel_edges = 700 * torch.linspace(*mel_limits, RHYTHM_BAND_COUNT + 2).expm1()
        # The middle band of each semitone is in tune with A = 440 Hz.
        octaves = torch.arange(-2, PITCH_BAND_COUNT) / (12 * BANDS_PER_SEMITONE)
        self.rhythm = BandSpectrogram(RHYTHM_FRAME_RATE, (42, 42), mel_edges)
        self.pitch = BandSpectrogram(PITCH_FRAME_RATE, (105, 126), LOWEST_PITCH_HZ * 2**octaves)

    def forward(self, samples: Tensor) -> tuple[Tensor, Tensor]:
        return self.rhythm(samples), self.pitch(samples)


def normalize_level(magnitudes: Tensor) -> Tensor:
    """Scale [..., frame, band] so that the loudest frame has an RMS of 1. Zeros stay zeros."""
    frame_powers = (magnitudes * magnitudes).mean(dim=-1, keepdim=True)
    return magnitudes * (frame_powers.amax(dim=-2, keepdim=True) + 1e-12).rsqrt()


def compress_magnitudes(magnitudes: Tensor) -> Tensor:
    """Return level-independent log magnitudes between 0 and about 7."""
    return (1 + COMPRESSION_GAIN * normalize_level(magnitudes)).log()
