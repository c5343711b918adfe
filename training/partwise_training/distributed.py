"""Data-parallel training under `torchrun`. Without it, these functions have nothing to share."""

from collections.abc import Sequence

import torch
import torch.distributed as dist
from torch import Tensor


def join_process_group() -> None:
    if dist.is_torchelastic_launched():
        dist.init_process_group("gloo")


def is_main_process() -> bool:
    return not dist.is_initialized() or dist.get_rank() == 0


@torch.no_grad()
def average_across_processes(tensors: Sequence[Tensor]) -> None:
    """Replace the values of each tensor by their mean over the processes."""
    if not dist.is_initialized():
        return
    values = torch.cat([tensor.flatten() for tensor in tensors]) / dist.get_world_size()
    dist.all_reduce(values)
    means = values.split([tensor.numel() for tensor in tensors])
    for tensor, mean in zip(tensors, means, strict=True):
        tensor.copy_(mean.view(tensor.shape))


def copy_from_main_process(tensors: Sequence[Tensor]) -> None:
    if dist.is_initialized():
        for tensor in tensors:
            dist.broadcast(tensor, src=0)
