"""Self-training: a model's estimates for unlabelled mixes become stems to remix."""

import torch
from torch import Tensor

from partwise_training.audio import INT16_SCALE, SAMPLE_RATE
from partwise_training.separation.base_task import HARMONIC_LABEL, HARMONIC_TRACKS
from partwise_training.separation.corpus import Corpus, Recording, measure_activity
from partwise_training.separation.effects import read_crops
from partwise_training.separation.prepare import UNLABELLED
from partwise_training.separation.sampler import MODEL_LABELLED_SOURCE
from partwise_training.separation.separator import CHUNK_FRAME_COUNT, Separator
from partwise_training.separation.transform import HOP_LENGTH

# The teacher often confuses guitar, piano and other, so only their sum is kept.
LABELS = ("vocals", "drums", "bass", HARMONIC_LABEL)
# An estimate with less than this share of the mixture's energy is mostly leakage.
MINIMUM_ENERGY_SHARE = 0.04
BATCH_SIZE = 16


def _estimate_stems(teacher: Separator, mixtures: Tensor) -> Tensor:
    """Average two passes, the second with swapped channels and shifted by half a hop."""
    shift = HOP_LENGTH // 2
    second_pass = teacher(mixtures.flip(1).roll(shift, dims=2)).flip(2).roll(-shift, dims=3)
    tracks = 0.5 * (teacher(mixtures) + second_pass)
    stems = dict(zip(teacher.tracks, tracks.unbind(1), strict=True))
    stems[HARMONIC_LABEL] = sum(stems[track] for track in HARMONIC_TRACKS)
    return torch.stack([stems[label] for label in LABELS], dim=1)


def _read_chunks(samples: Tensor, chunks: list[tuple[Recording, int]]) -> Tensor:
    rows = [(each.offset, each.frame_count, each.sample_rate, start) for each, start in chunks]
    offsets, frame_counts, rates, starts = torch.tensor(rows).to(samples.device).T[:, :, None, None]
    frames = torch.arange(CHUNK_FRAME_COUNT, device=samples.device, dtype=torch.float64)
    return read_crops(samples, offsets, frame_counts, (starts + frames) * rates / SAMPLE_RATE)


@torch.no_grad()
def label_mixtures(teacher: Separator, corpus: Corpus) -> Corpus:
    """Return one model-labelled song per whole chunk of the unlabelled mixes in `corpus`."""
    chunks = [
        (each, index * CHUNK_FRAME_COUNT)
        for each in corpus.recordings
        if each.label == UNLABELLED
        for index in range(each.frame_count * SAMPLE_RATE // each.sample_rate // CHUNK_FRAME_COUNT)
    ]
    if not chunks:
        raise ValueError(f"Self-training needs recordings of 10 s or more labelled {UNLABELLED!r}")
    stems: list[Tensor] = []
    recordings = []
    for first_index in range(0, len(chunks), BATCH_SIZE):
        mixtures = _read_chunks(corpus.samples, chunks[first_index : first_index + BATCH_SIZE])
        estimates = _estimate_stems(teacher, mixtures)
        shares = estimates.square().sum(dim=(2, 3)) / mixtures.square().sum(dim=(1, 2))[:, None]
        quantized = estimates.mT.round().clamp(-INT16_SCALE, INT16_SCALE - 1).short().contiguous()
        for index, label_index in (shares > MINIMUM_ENERGY_SHARE).nonzero().tolist():
            rms, blocks = measure_activity(quantized[index, label_index])
            if blocks:
                identity = (
                    LABELS[label_index],
                    f"chunk-{first_index + index}",
                    MODEL_LABELLED_SOURCE,
                )
                extent = SAMPLE_RATE, len(stems) * CHUNK_FRAME_COUNT, CHUNK_FRAME_COUNT
                recordings.append(Recording(*identity, *extent, rms, blocks))
                stems.append(quantized[index, label_index])
    return Corpus(torch.cat(stems), recordings)
