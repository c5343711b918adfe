import torch
import torch.nn.functional as F
from torch import nn

from partwise_training.muon import Muon, orthogonalize_matrices


def test_orthogonalization_moves_singular_values_near_one():
    torch.manual_seed(0)
    matrices = torch.randn(2, 64, 24) * torch.linspace(1, 10, 24)

    singular_values = torch.linalg.svdvals(orthogonalize_matrices(matrices))

    assert 0.6 < singular_values.min() < singular_values.max() < 1.25


def test_optimizer_fits_a_convolution_kernel_and_its_bias():
    torch.manual_seed(0)
    model, inputs = nn.Conv1d(16, 16, 3), torch.randn(8, 16, 32)
    expected = nn.Conv1d(16, 16, 3)(inputs).detach()
    optimizer = Muon(model, learning_rate=0.01)

    for _ in range(150):
        optimizer.zero_grad()
        F.mse_loss(model(inputs), expected).backward()
        optimizer.step()

    assert F.mse_loss(model(inputs), expected) < 0.002
