import torch
from torch.testing import assert_close

from partwise_training.separation.low_band import LOW_BIN_COUNT, LowBandFilter
from partwise_training.separation.transform import BIN_COUNT, get_row_bins

SPECTRUM_SHAPE = (1, 2, BIN_COUNT, 2, 4)


def test_low_bins_are_selected_in_ascending_order():
    spectrum = get_row_bins()[:, None, None].expand(SPECTRUM_SHAPE)

    bins = LowBandFilter().select_bins(spectrum)

    assert bins[0, 0, :, 0, 0].tolist() == list(range(LOW_BIN_COUNT))


def test_subtracting_the_selected_bins_leaves_only_the_high_rows():
    low_band_filter, spectrum = LowBandFilter(), torch.randn(SPECTRUM_SHAPE)

    remainder = low_band_filter.add_to_bins(spectrum, -low_band_filter.select_bins(spectrum))

    assert_close(remainder, spectrum * (get_row_bins() >= LOW_BIN_COUNT)[:, None, None])


def test_corrections_move_signal_between_tracks(separator):
    _, corrections = separator.estimate_filters(torch.randn(SPECTRUM_SHAPE))

    assert corrections.sum(dim=1).norm() < 1e-4 * corrections.norm()
