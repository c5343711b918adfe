"""The network's input: level-independent features of a stereo spectrum, pooled into bands."""

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from partwise_training.separation.transform import BIN_COUNT, get_hop_phase_signs, get_row_bins

# (band count, bins per band), from low to high frequency. Bands are single bins below 2067 Hz.
BAND_LAYOUT = ((192, 1), (64, 2), (48, 4), (32, 8), (16, 16), (32, 32))
BAND_WIDTHS = tuple(width for count, width in BAND_LAYOUT for _ in range(count))
BAND_COUNT = len(BAND_WIDTHS)
FEATURE_COUNT = 8
RELATIVE_POWER_FLOOR = 1e-5
ABSOLUTE_POWER_FLOOR = 1e-14
LOG_POWER_SCALE = 0.25
# The ratio of side to mid power at which the stereo width is 0.5.
HALF_WIDTH_SIDE_RATIO = 0.003

Complex = tuple[Tensor, Tensor]


def get_row_bands() -> Tensor:
    """Return the band index of each spectrum row."""
    return torch.repeat_interleave(torch.tensor(BAND_WIDTHS))[get_row_bins()]


def _pool_bands(values: Tensor) -> Tensor:
    """Average [batch, bin, frame] into [batch, band, frame]."""
    sections = values.split([count * width for count, width in BAND_LAYOUT], dim=1)
    bands = [
        section.unflatten(1, shape).mean(dim=2)
        for section, shape in zip(sections, BAND_LAYOUT, strict=True)
    ]
    return torch.cat(bands, dim=1)


def _pool_power(values: Complex) -> Tensor:
    return _pool_bands(values[0] * values[0] + values[1] * values[1])


def _pool_correlation(first: Complex, second: Complex) -> Complex:
    """Return the band averages of `first` times the conjugate of `second`."""
    return (
        _pool_bands(first[0] * second[0] + first[1] * second[1]),
        _pool_bands(first[1] * second[0] - first[0] * second[1]),
    )


def _shift_bins(values: Tensor) -> Tensor:
    return F.pad(values[:, :-1], (0, 0, 1, 0))


def _shift_frames(values: Tensor) -> Tensor:
    return F.pad(values[:, :, :-1], (1, 0))


def describe_levels(mid_power: Tensor, side_power: Tensor) -> tuple[list[Tensor], Tensor, Tensor]:
    """Return the two log powers, the stereo width and the power floor of [batch, band, frame]."""
    level = (mid_power + side_power).mean(dim=(1, 2), keepdim=True) + ABSOLUTE_POWER_FLOOR
    floor = RELATIVE_POWER_FLOOR * level
    features = [
        LOG_POWER_SCALE * torch.log((power + floor) / level) + 1
        for power in (mid_power, side_power)
    ]
    stereo_width = side_power / (side_power + HALF_WIDTH_SIDE_RATIO * mid_power + floor)
    return features, stereo_width, floor


class FeatureExtractor(nn.Module):
    """Computes mid and side log powers and three normalized complex correlations.

    Mid with side gives the stereo position. Mid with the bin below gives the time of an onset
    within the window. Mid with the previous frame gives the frequency of a partial within its bin.
    """

    def __init__(self) -> None:
        super().__init__()
        bin_rows = get_row_bins().argsort()
        conjugation_signs = torch.where(bin_rows < BIN_COUNT // 2, 1.0, -1.0)
        hop_phase_signs = get_hop_phase_signs(BIN_COUNT)
        self.band_shares = nn.Buffer(torch.tensor(BAND_WIDTHS) / BIN_COUNT, persistent=False)
        self.bin_rows = nn.Buffer(bin_rows.int(), persistent=False)
        self.conjugation_signs = nn.Buffer(conjugation_signs[:, None], persistent=False)
        self.hop_phase_signs = nn.Buffer(hop_phase_signs[:, None], persistent=False)

    def pool_rows(self, values: Tensor) -> Tensor:
        """Average [..., row, frame] into [..., band, frame]."""
        bands = _pool_bands(values.flatten(0, -3).index_select(1, self.bin_rows))
        return bands.view(*values.shape[:-2], BAND_COUNT, -1)

    def _sort_bins(self, rows: Tensor) -> Complex:
        real, imaginary = (part.index_select(1, self.bin_rows) for part in rows.unbind(1))
        return real, imaginary * self.conjugation_signs

    def forward(self, spectrum: Tensor) -> tuple[Tensor, Tensor]:
        """Return features [batch, feature, band, frame] and a stereo width that is 0 for mono."""
        left, right = spectrum.flatten(3).chunk(2, dim=3)
        mid, side = self._sort_bins(left + right), self._sort_bins(left - right)
        mid_power, side_power = _pool_power(mid), _pool_power(side)
        features, stereo_width, floor = describe_levels(mid_power, side_power)

        lower_bin = _shift_bins(mid[0]), _shift_bins(mid[1])
        previous_frame = (
            _shift_frames(mid[0]) * self.hop_phase_signs,
            _shift_frames(mid[1]) * self.hop_phase_signs,
        )
        for other, other_power in (
            (side, side_power),
            (lower_bin, _pool_power(lower_bin)),
            (previous_frame, _shift_frames(mid_power)),
        ):
            mean_power = 0.5 * (mid_power + other_power) + floor
            features += [part / mean_power for part in _pool_correlation(mid, other)]
        return torch.stack(features, dim=1), stereo_width
