"""A short-time Fourier transform made of matrix products, since TFLite has no inverse FFT.

Bin k is centred on (k + 1/2) cycles per window, so a real window of 4096 samples has exactly
2048 complex bins. With sample n = 64 * n1 + n2 and bin k = k1 + 64 * k2, the DFT factors into
a stage over n1 (which includes the window and the twiddle factors) and a stage over n2. The
constant is always the right operand, which XNNPACK multiplies about four times faster.

Only k1 < 32 is computed. Row 32 * k2 + k1 of a spectrum therefore holds bin k when k < 2048, and
otherwise the conjugate of bin 4095 - k. Real masks are applied directly in this row order.
"""

import math

import torch
import torch.nn.functional as F
from torch import Tensor, nn

RADIX = 64
WINDOW_LENGTH = RADIX * RADIX
HOP_LENGTH = WINDOW_LENGTH // 2
BIN_COUNT = WINDOW_LENGTH // 2


def get_row_bins() -> Tensor:
    """Return the bin index of each spectrum row. The second half of the rows is conjugated."""
    bins = (RADIX * torch.arange(RADIX)[:, None] + torch.arange(RADIX // 2)).flatten()
    return torch.minimum(bins, WINDOW_LENGTH - 1 - bins)


def get_hop_phase_signs(bin_count: int) -> Tensor:
    """Return each bin's sign of the phase advance over one hop, which alternates between bins."""
    return 1.0 - 2 * (torch.arange(bin_count) % 2)


def _build_first_stage() -> Tensor:
    """Return matrices of shape [n2, (k1, real/imaginary), n1]."""
    indices = torch.arange(RADIX, dtype=torch.float64)
    sample = indices[:, None, None] + RADIX * indices
    angle = -2 * math.pi * (indices[: RADIX // 2, None] + 0.5) * sample / WINDOW_LENGTH
    window = torch.sin(math.pi * (sample + 0.5) / WINDOW_LENGTH)
    phasors = torch.stack([angle.cos(), angle.sin()], dim=2).flatten(1, 2)
    return (phasors * window * math.sqrt(2 / RADIX)).float()


def _build_second_stage() -> Tensor:
    """Return a matrix of shape [(real/imaginary, k2), (real/imaginary, n2)]."""
    indices = torch.arange(RADIX, dtype=torch.float64)
    angle = -2 * math.pi * indices[:, None] * indices / RADIX
    real_rows = torch.cat([angle.cos(), -angle.sin()], dim=1)
    imaginary_rows = torch.cat([angle.sin(), angle.cos()], dim=1)
    return (torch.cat([real_rows, imaginary_rows]) / math.sqrt(RADIX)).float()


class ShortTimeTransform(nn.Module):
    """An energy-preserving transform between audio and spectra.

    Audio is [batch, channel, hop_count * HOP_LENGTH].
    A spectrum is [batch, real/imaginary, row, channel, hop_count + 1].
    """

    def __init__(self) -> None:
        super().__init__()
        self.first_stage = nn.Buffer(_build_first_stage(), persistent=False)
        self.second_stage = nn.Buffer(_build_second_stage(), persistent=False)

    def compute_spectrum(self, audio: Tensor) -> Tensor:
        batch_size, channel_count, _ = audio.shape
        hops = audio.reshape(batch_size * channel_count, -1, RADIX // 2, RADIX).permute(3, 0, 1, 2)
        windows = torch.cat([F.pad(hops, (0, 0, 1, 0)), F.pad(hops, (0, 0, 0, 1))], dim=3)
        partial = windows.flatten(1, 2) @ self.first_stage.mT
        spectrum = F.linear(partial.permute(1, 2, 0).reshape(-1, 2 * RADIX), self.second_stage)
        spectrum = spectrum.reshape(batch_size, -1, RADIX // 2, 2 * RADIX).permute(0, 3, 2, 1)
        return spectrum.reshape(batch_size, 2, BIN_COUNT, channel_count, -1).contiguous()

    def compute_audio(self, spectrum: Tensor) -> Tensor:
        batch_size, _, _, channel_count, _ = spectrum.shape
        spectrum = spectrum.reshape(batch_size, 2 * RADIX, RADIX // 2, -1).permute(0, 3, 2, 1)
        partial = F.linear(spectrum.reshape(-1, 2 * RADIX), self.second_stage.T)
        windows = partial.reshape(-1, RADIX, RADIX).permute(2, 0, 1) @ self.first_stage
        windows = windows.reshape(RADIX, batch_size * channel_count, -1, RADIX)
        hops = windows[:, :, 1:, : RADIX // 2] + windows[:, :, :-1, RADIX // 2 :]
        return hops.permute(1, 2, 3, 0).reshape(batch_size, channel_count, -1)
