import torch

from partwise_training.separation.note_layers import BandRefiner
from partwise_training.separation.pitch_features import BAND_CUE_COUNT

SHARES = torch.tensor([0.8, 0.5, 0.2, 0.5])


def refine_shares(pans):
    """Return the first of two tracks' refined share of each band."""
    cues = torch.zeros(1, BAND_CUE_COUNT, 1, len(SHARES))
    cues[0, 0, 0] = torch.tensor(pans)
    amplitudes = torch.stack([SHARES, 1 - SHARES])[None, :, None]
    logits = BandRefiner(track_count=2)(amplitudes, cues, torch.ones_like(cues[:, :1]))
    return logits[0, :2, 0].softmax(dim=0)[0]


def test_undecided_band_goes_to_the_track_at_its_stereo_position():
    shares = refine_shares([1.0, 1.0, -1.0, -1.0])

    assert shares[1] > 0.9
    assert shares[3] < 0.1


def test_mono_input_keeps_its_shares():
    torch.testing.assert_close(refine_shares([0.0] * len(SHARES)), SHARES)
