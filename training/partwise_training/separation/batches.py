"""The stream of training batches for one task."""

from dataclasses import dataclass, replace

import torch
from torch import Tensor

from partwise_training.separation.base_task import BASE_TASK
from partwise_training.separation.corpus import Corpus
from partwise_training.separation.filters import draw_reverb_responses
from partwise_training.separation.mixer import plan_batch, render_tracks
from partwise_training.separation.sampler import CropSampler, Origin, get_origin
from partwise_training.separation.task import Part, Task
from partwise_training.separation.transform import HOP_LENGTH

REVERB_COUNT_PER_MIXTURE = 8


@dataclass(frozen=True)
class BatchOptions:
    """`hop_count` must be even. The shares are of all crops; recorded stems take the rest."""

    batch_size: int
    hop_count: int
    rendered_share: float
    self_training_share: float

    def __post_init__(self) -> None:
        if self.hop_count % 2:
            raise ValueError(f"hop_count is {self.hop_count}; expected an even number")
        if self.rendered_share + self.self_training_share >= 1:
            raise ValueError("rendered_share + self_training_share must be less than 1")


def list_accompaniment_parts(task: Task) -> list[Part]:
    """Return the base parts that a detail task's parent is separated from. They have no track."""
    if task.parent is None:
        return []
    return [replace(part, tracks=()) for part in BASE_TASK.parts if task.parent not in part.tracks]


class BatchSource:
    def __init__(self, corpus: Corpus, task: Task, options: BatchOptions) -> None:
        origins = set(map(get_origin, corpus.recordings))
        if options.self_training_share > 0 and Origin.MODEL_LABELLED not in origins:
            raise ValueError("self_training_share needs stems from the label command in the corpus")
        self._samples, self._task, self._batch_size = corpus.samples, task, options.batch_size
        frame_count = options.hop_count * HOP_LENGTH
        shares = {
            Origin.RECORDED: 1 - options.rendered_share - options.self_training_share,
            Origin.RENDERED: options.rendered_share,
            Origin.MODEL_LABELLED: options.self_training_share,
        }
        parts = [*task.parts, *list_accompaniment_parts(task)]
        self._sampler = CropSampler(corpus.recordings, parts, shares, frame_count, task.solo_weight)
        reverb_count = REVERB_COUNT_PER_MIXTURE * options.batch_size
        reverbs = draw_reverb_responses(reverb_count, frame_count, corpus.samples.device)
        self._reverbs = torch.view_as_real(reverbs).clone()
        self._render_tracks = torch.compile(render_tracks, disable=not corpus.samples.is_cuda)

    @torch.no_grad()
    def draw_batch(self) -> tuple[Tensor, Tensor]:
        """Return tracks [batch, track, 2, frame] and the routing matrix of `plan_batch`.

        A detail task's accompaniment is an additional last track.
        """
        rows, routing = (
            tensor.to(self._samples.device, non_blocking=True)
            for tensor in plan_batch(self._sampler, self._task, self._batch_size)
        )
        track_count = len(self._task.tracks) + (self._task.parent is not None)
        tracks = self._render_tracks(
            self._samples, rows, self._reverbs, self._batch_size, track_count
        )
        return tracks[..., :-HOP_LENGTH], routing
