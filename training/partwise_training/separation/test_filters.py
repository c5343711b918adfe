import pytest
import torch

from partwise_training.separation.filters import (
    compute_deemphasis_curve,
    convert_curve_to_response,
)

FRAME_COUNT = 4096


@pytest.mark.parametrize("emphasis", [0.0, 0.7, 0.95])
def test_deemphasis_inverts_the_bass_cut(emphasis):
    bass_cut = torch.fft.rfft(torch.tensor([1.0, -emphasis]), FRAME_COUNT).abs()

    curve = compute_deemphasis_curve(torch.full((1, 1, 1), emphasis))

    gains = bass_cut * convert_curve_to_response(curve, FRAME_COUNT)[0, 0]
    assert gains.tolist() == pytest.approx([1.0] * len(gains), abs=0.01)
