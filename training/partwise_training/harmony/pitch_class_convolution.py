"""A circular convolution over pitch classes, which trains in the frequency domain."""

import math

import torch
from torch import Tensor, nn

# The (frequency in cycles per octave, phase in cycles, inverse gain) of a real transform's rows.
# Over three equally spaced phases p, cos(a + p) cos(b + p) cos(c + p) sums to 3/4 cos(a + b + c),
# so three real products replace the complex product of a DFT bin. Bins 0 and 6 are real.
SINUSOIDS = (
    (0, 0, 1 / 12),
    (6, 0, 1 / 12),
    *((frequency, third / 3, 2 / 9) for frequency in range(1, 6) for third in range(3)),
)


class PitchClassConvolution(nn.Conv2d):
    """Maps [batch, channel, 12, frame] to the same shape, with a kernel that spans the octave.

    Training takes 17 matrix products per frame instead of 144. In evaluation mode, and therefore
    in the exported graph, this is one ordinary convolution.
    """

    def __init__(self, channel_count: int) -> None:
        super().__init__(channel_count, channel_count, (12, 1), bias=False)
        frequencies, phases, gains = torch.tensor(SINUSOIDS).T[..., None]
        cycles = frequencies * torch.arange(12) / 12
        self.input_transform = nn.Buffer((math.tau * (phases - cycles)).cos(), persistent=False)
        self.kernel_transform = nn.Buffer((math.tau * (phases + cycles)).cos(), persistent=False)
        self.inverse_transform = nn.Buffer((gains * self.kernel_transform).T, persistent=False)

    def forward(self, input: Tensor) -> Tensor:
        if self.training:
            return self._multiply_spectra(input.permute(0, 2, 3, 1)).permute(0, 3, 1, 2)
        return super().forward(torch.cat([input, input[:, :, :11]], dim=2))

    def _multiply_spectra(self, features: Tensor) -> Tensor:
        """`features` and the result are [batch, 12, frame, channel]."""
        batch_size = len(features)
        spectra = self.input_transform.expand(batch_size, -1, -1).bmm(features.flatten(2))
        kernels = torch.einsum("sk,oik->sio", self.kernel_transform, self.weight[..., 0])
        products = spectra.view(batch_size, -1, *features.shape[2:]) @ kernels
        output = self.inverse_transform.expand(batch_size, -1, -1).bmm(products.flatten(2))
        return output.view(features.shape)
