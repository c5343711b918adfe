import torch
from torch.testing import assert_close

from partwise_training.separation.separator import load_separator, save_separator
from partwise_training.separation.transform import HOP_LENGTH

SHAPE = (1, 2, 7 * HOP_LENGTH)


def test_tracks_sum_to_the_mixture(separator):
    mixture = torch.randn(SHAPE)

    assert_close(separator(mixture).sum(dim=1), mixture, atol=1e-4, rtol=0)


def test_output_does_not_depend_on_the_input_level(separator):
    mixture = torch.randn(SHAPE)

    assert_close(1000 * separator(mixture / 1000), separator(mixture), atol=1e-3, rtol=0)


def test_mono_input_gives_mono_tracks(separator):
    left, right = separator(torch.randn(SHAPE[2]).expand(SHAPE)).unbind(2)

    assert_close(left, right)


def test_checkpoint_restores_the_model(separator, tmp_path):
    mixture = torch.randn(SHAPE)

    save_separator(tmp_path / "model.pt", separator)
    restored = load_separator(tmp_path / "model.pt")

    assert_close(restored(mixture), separator(mixture), atol=0.01, rtol=0)
