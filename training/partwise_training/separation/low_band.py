"""Complex filters for the lowest bins, where sources overlap too much for a real mask.

Each track's estimate gains a weighted sum of the mixture's bin and its four neighbours. Adjacent
bins vary the gain within a window, which isolates a drum's attack. Adjacent frames vary it within
a bin, which separates partials of nearly the same frequency.
"""

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from partwise_training.separation.masks import StereoMasks
from partwise_training.separation.transform import BIN_COUNT, RADIX, get_hop_phase_signs

LOW_BIN_COUNT = RADIX  # Up to 689 Hz. Each of these bins is also a band.
# A spectrum's first rows hold the lower half of these bins. Its last rows hold the upper half,
# reversed and conjugated.
ROW_SECTIONS = [LOW_BIN_COUNT // 2, BIN_COUNT - LOW_BIN_COUNT, LOW_BIN_COUNT // 2]
TAP_COUNT = 5
COEFFICIENTS_PER_TRACK = 2 * TAP_COUNT


class LowBandFilter(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        signs = torch.ones(2, LOW_BIN_COUNT, 1, 1)
        signs[1, LOW_BIN_COUNT // 2 :] = -1
        hop_phase_signs = get_hop_phase_signs(LOW_BIN_COUNT)
        self.conjugation_signs = nn.Buffer(signs, persistent=False)
        self.hop_phase_signs = nn.Buffer(hop_phase_signs[:, None, None], persistent=False)

    def select_bins(self, spectrum: Tensor) -> Tensor:
        """Return the low bins of [..., real/imaginary, row, channel, frame], in ascending order."""
        first_rows, _, last_rows = spectrum.split(ROW_SECTIONS, dim=-3)
        return (
            torch.cat([first_rows, last_rows.flip(spectrum.ndim - 3)], dim=-3)
            * self.conjugation_signs
        )

    def add_to_bins(self, spectrum: Tensor, correction: Tensor) -> Tensor:
        """Return `spectrum` with `correction` added to the bins that `select_bins` returns."""
        first_rows, middle_rows, last_rows = spectrum.split(ROW_SECTIONS, dim=2)
        lower, upper = (correction * self.conjugation_signs).chunk(2, dim=2)
        return torch.cat([first_rows + lower, middle_rows, last_rows + upper.flip(2)], dim=2)

    def _list_taps(self, values: Tensor) -> list[Tensor]:
        """Return [batch, bin, channel, frame] and its neighbours, each with a track axis added."""
        bins = F.pad(values, (0, 0, 0, 0, 1, 1))
        frames = F.pad(values * self.hop_phase_signs, (1, 1))
        taps = values, bins[:, :-2], bins[:, 2:], frames[..., :-2], frames[..., 2:]
        return [tap.unsqueeze(1) for tap in taps]

    def forward(self, bins: Tensor, masks: StereoMasks, coefficients: Tensor) -> Tensor:
        """Return corrections [batch, track, real/imaginary, bin, channel, frame].

        They sum to zero over the tracks, and vanish where a track's mask does.
        """
        parts = [each.unsqueeze(3) for each in coefficients.chunk(COEFFICIENTS_PER_TRACK, dim=1)]
        real_taps, imaginary_taps = map(self._list_taps, bins.unbind(1))
        terms = list(zip(parts[0::2], parts[1::2], real_taps, imaginary_taps, strict=True))
        filtered = (
            sum(cosine * real - sine * imaginary for cosine, sine, real, imaginary in terms),
            sum(cosine * imaginary + sine * real for cosine, sine, real, imaginary in terms),
        )
        shares = masks.direct[:, :, :LOW_BIN_COUNT]
        weighted = [shares * each for each in filtered]
        track_count = shares.shape[1]
        corrections = [
            each - shares * (track_count * each.mean(dim=1, keepdim=True)) for each in weighted
        ]
        return torch.stack(corrections, dim=2)
