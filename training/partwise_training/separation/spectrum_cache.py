"""Training batches for the base task, remixed from cached spectra.

Rendering a mixture costs a third of a training step on it, so each one is used several times, with
new equalization and with some of its tracks taken from other mixtures.
"""

import random
from collections import deque

import torch
import torch.nn.functional as F
from torch import Tensor

from partwise_training.separation.base_task import HARMONIC_TRACKS
from partwise_training.separation.batches import BatchOptions, BatchSource
from partwise_training.separation.corpus import Corpus
from partwise_training.separation.separator import Separator
from partwise_training.separation.task import Task
from partwise_training.separation.transform import BIN_COUNT, get_row_bins

CACHED_BATCH_COUNT = 24
# The network memorizes mixtures that it sees much more often.
BATCHES_PER_RENDER = 3
REMIX_PROBABILITY = 0.6
# The probability that a remix takes these tracks from another mixture.
SWAP_PROBABILITIES = {
    ("vocals",): 0.65,
    ("drums",): 0.45,
    ("bass",): 0.25,
    HARMONIC_TRACKS: 0.2,
    ("guitar",): 0.15,
}
CHANNEL_SWAP_PROBABILITY = 0.3
EQUALIZER_POINT_COUNT = 12
EQUALIZER_GRID_SIZE = 256
# Standard deviations of the natural logarithm of the gain.
EQUALIZER_DEVIATION = 0.12
LEVEL_DEVIATION = 0.15


class SpectrumCache(BatchSource):
    def __init__(
        self, corpus: Corpus, task: Task, options: BatchOptions, separator: Separator
    ) -> None:
        super().__init__(corpus, task, options)
        self._separator = separator
        # Per cached mixture: the tracks' spectra, and the index of each track's target.
        self._mixtures: deque[tuple[list[Tensor], list[int]]] = deque(
            maxlen=CACHED_BATCH_COUNT * options.batch_size
        )
        self._batch_count = 0
        octaves = (get_row_bins() + 2).log2() - 1
        self._row_points = (octaves / octaves.max() * (EQUALIZER_GRID_SIZE - 1)).long()

    @torch.no_grad()
    def draw_batch(self) -> tuple[Tensor, Tensor]:
        """Return the spectra [batch, track, ...] and routing [batch, target, track]."""
        if self._batch_count < CACHED_BATCH_COUNT or self._batch_count % BATCHES_PER_RENDER == 0:
            self._render_mixtures()
        self._batch_count += 1
        mixtures = [self._draw_mixture() for _ in range(self._batch_size)]
        spectra = torch.stack(
            [
                spectrum.flip(2) if random.random() < CHANNEL_SWAP_PROBABILITY else spectrum
                for tracks, _ in mixtures
                for spectrum in tracks
            ]
        )
        routing = F.one_hot(
            torch.tensor([targets for _, targets in mixtures]), len(self._task.tracks)
        )
        spectra = self._vary_tracks(spectra.unflatten(0, (self._batch_size, -1)))
        return spectra, routing.mT.to(spectra).contiguous()

    def _render_mixtures(self) -> None:
        tracks, routing = super().draw_batch()
        spectra = [list(map(self._compute_spectrum, mixture)) for mixture in tracks]
        self._mixtures.extend(zip(spectra, routing.argmax(dim=1).tolist(), strict=True))

    def _compute_spectrum(self, track: Tensor) -> Tensor:
        """One track at a time stays within a CPU's cache, which is faster than a batch."""
        return self._separator.transform.compute_spectrum(track[None])[0]

    def _draw_mixture(self) -> tuple[list[Tensor], list[int]]:
        cached_spectra, cached_targets = random.choice(self._mixtures)
        spectra, targets = list(cached_spectra), list(cached_targets)
        if random.random() > REMIX_PROBABILITY:
            return spectra, targets
        for tracks, probability in SWAP_PROBABILITIES.items():
            indices = {self._task.tracks.index(track) for track in tracks}
            other_spectra, other_targets = random.choice(self._mixtures)
            can_swap = is_separable(indices, targets) and is_separable(indices, other_targets)
            if can_swap and random.random() < probability:
                for index in indices:
                    spectra[index], targets[index] = other_spectra[index], other_targets[index]
        return spectra, targets

    def _vary_tracks(self, spectra: Tensor) -> Tensor:
        """Give each track a random equalizer, level and polarity."""
        shape = spectra.shape[:2]
        points = EQUALIZER_DEVIATION * torch.randn(*shape, EQUALIZER_POINT_COUNT)
        points += LEVEL_DEVIATION * torch.randn(*shape, 1)
        curves = F.interpolate(points, EQUALIZER_GRID_SIZE, mode="linear", align_corners=True)
        gains = curves.exp()[:, :, self._row_points] * torch.randn(*shape, 1).sign()
        return spectra.mul_(gains.to(spectra.device).view(*shape, 1, BIN_COUNT, 1, 1))


def is_separable(indices: set[int], targets: list[int]) -> bool:
    """Return whether no track in `indices` shares a target with a track outside of it."""
    return all((index in indices) == (target in indices) for index, target in enumerate(targets))
