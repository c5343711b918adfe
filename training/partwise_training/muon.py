"""The Muon optimizer (Jordan et al., 2024), with Adam for the parameters that it does not suit.

`torch.optim.Muon` rejects convolution kernels and orthogonalizes one matrix at a time, which
makes a small network's step launch-bound on a GPU. This version batches equal shapes.
"""

from collections import defaultdict

import torch
from torch import Tensor, nn

MOMENTUM = 0.95
MINIMUM_MATRIX_SIDE = 16
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 5
ADAM_UPDATE_RMS = 0.2


def orthogonalize_matrices(matrices: Tensor) -> Tensor:
    """Move the singular values of each matrix in [count, rows, columns] close to 1."""
    if matrices.shape[1] > matrices.shape[2]:
        return orthogonalize_matrices(matrices.mT).mT
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    result: Tensor = matrices / (matrices.norm(dim=(1, 2), keepdim=True) + 1e-12)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = torch.bmm(result, result.mT)
        polynomial = torch.baddbmm(gram, gram, gram, beta=cubic, alpha=quintic)
        result = torch.baddbmm(result, polynomial, result, beta=linear)
    return result


def _is_weight_matrix(name: str, parameter: Tensor) -> bool:
    return (
        "weight" in name
        and parameter.ndim >= 2
        and min(parameter.flatten(1).shape) >= MINIMUM_MATRIX_SIDE
    )


class Muon:
    """Updates every parameter of `model`. Assign `learning_rate` to follow a schedule.

    Matrix updates are scaled to Adam's typical RMS, so one learning rate serves both rules.
    """

    def __init__(self, model: nn.Module, learning_rate: float, weight_decay: float = 0.05) -> None:
        self.learning_rate = learning_rate
        self._weight_decay = weight_decay
        self._model = model
        matrices_by_shape: dict[torch.Size, list[Tensor]] = defaultdict(list)
        other_parameters = []
        for name, parameter in model.named_parameters():
            if _is_weight_matrix(name, parameter):
                matrices_by_shape[parameter.shape].append(parameter)
            else:
                other_parameters.append(parameter)
        self._matrix_groups = list(matrices_by_shape.values())
        self._momenta = [torch.zeros_like(torch.stack(group)) for group in self._matrix_groups]
        self._adam = torch.optim.Adam(other_parameters, betas=(0.9, 0.99), fused=True)

    def zero_grad(self) -> None:
        self._model.zero_grad()

    @torch.no_grad()
    def step(self) -> None:
        self._adam.param_groups[0]["lr"] = self.learning_rate
        self._adam.step()
        for group, momentum in zip(self._matrix_groups, self._momenta, strict=True):
            gradients = torch.stack(
                [
                    torch.zeros_like(matrix) if matrix.grad is None else matrix.grad
                    for matrix in group
                ]
            )
            momentum.lerp_(gradients, 1 - MOMENTUM)
            updates = orthogonalize_matrices(gradients.lerp(momentum, MOMENTUM).flatten(2))
            step_size = self.learning_rate * ADAM_UPDATE_RMS * max(updates.shape[1:]) ** 0.5
            torch._foreach_mul_(group, 1 - self.learning_rate * self._weight_decay)
            torch._foreach_add_(group, updates.reshape(momentum.shape).unbind(), alpha=-step_size)
