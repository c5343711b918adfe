"""Renders sampled crops into the tracks of training mixtures, on the training device."""

import random
from collections.abc import Mapping
from typing import NamedTuple

import torch
from torch import Tensor

from partwise_training.audio import SAMPLE_RATE
from partwise_training.separation import effects, filters
from partwise_training.separation.effects import draw_flags, draw_uniform, measure_rms
from partwise_training.separation.sampler import Crop, CropSampler
from partwise_training.separation.task import Task

DIRECT_INPUT_SUFFIX = "-di"
DIRECT_INPUT_DRIVE_PROBABILITY = 0.8
DIRECT_INPUT_DRIVE_FACTOR = 1.5
MONO_PROBABILITY = 0.15
REHEARSAL_PROBABILITY = 0.05
PADDING_PROBABILITY = 0.15


class CropTable(NamedTuple):
    """The settings of a batch's crops. Each field is [crop, 1, 1]."""

    mixture_index: Tensor
    track_index: Tensor
    offset: Tensor
    frame_count: Tensor
    start: Tensor
    step: Tensor
    gain: Tensor
    drive_probability: Tensor
    maximum_drive_db: Tensor
    doubling_probability: Tensor
    reverb_probability: Tensor
    pan_deviation: Tensor


def _describe_crop(crop: Crop, mixture_index: int, targets: Mapping[str, int]) -> list[float]:
    """Return a row of a CropTable. Accompaniment goes to the index after the last track."""
    recording, production = crop.recording, crop.part.production
    is_direct = recording.source.endswith(DIRECT_INPUT_SUFFIX)
    return [
        mixture_index,
        targets[crop.part.tracks[0]] if crop.part.tracks else len(targets),
        recording.offset,
        recording.frame_count,
        crop.start_seconds * recording.sample_rate,
        crop.speed * recording.sample_rate / SAMPLE_RATE,
        crop.gain,
        DIRECT_INPUT_DRIVE_PROBABILITY if is_direct else production.drive_probability,
        production.maximum_drive_db * (DIRECT_INPUT_DRIVE_FACTOR if is_direct else 1),
        production.doubling_probability,
        production.reverb_probability,
        production.pan_deviation,
    ]


def plan_batch(sampler: CropSampler, task: Task, batch_size: int) -> tuple[Tensor, Tensor]:
    """Return CropTable rows, and a routing matrix [batch, target, track].

    The tracks of an ambiguous label are all routed to one target, that of the first of them.
    The row count is fixed, so that a compiled renderer sees static shapes. Surplus crops are
    dropped from the fullest mixtures, and missing rows are filled with silent crops.
    """
    ranked_crops = []
    for mixture_index in range(batch_size):
        crops = sampler.draw_mixture(is_aligned=random.random() < task.aligned_share)
        crops.sort(key=lambda crop: (not crop.part.tracks, random.random()))
        ranked_crops += [(rank, mixture_index, crop) for rank, crop in enumerate(crops)]
    capacity = round(task.mean_crop_capacity * batch_size)
    kept_crops = sorted(ranked_crops)[:capacity]
    targets = [{track: index for index, track in enumerate(task.tracks)} for _ in range(batch_size)]
    for _, index, crop in sorted(kept_crops, key=lambda entry: len(entry[2].part.tracks)):
        for track in crop.part.tracks:
            targets[index][track] = task.tracks.index(crop.part.tracks[0])
    rows = [_describe_crop(crop, index, targets[index]) for _, index, crop in kept_crops]
    silent_crop = kept_crops[0][2]._replace(gain=0.0)
    rows += [_describe_crop(silent_crop, 0, targets[0])] * (capacity - len(rows))
    routing = torch.eye(len(task.tracks))[torch.tensor([list(each.values()) for each in targets])]
    return torch.tensor(rows, dtype=torch.float64), routing.mT.contiguous()


def _render_sources(samples: Tensor, table: CropTable, frame_count: int) -> tuple[Tensor, ...]:
    """Return driven and compressed crops, their target RMS, and the curve to follow the drive."""
    frames = torch.arange(frame_count, device=samples.device)
    delays = effects.draw_doubling_delays(table.doubling_probability, frame_count)
    positions = table.step * (frames + delays)
    audio = effects.read_crops(samples, table.offset, table.frame_count, table.start, positions)
    target_rms = table.gain * measure_rms(audio)
    is_driven = draw_flags(audio, table.drive_probability)
    emphasis = effects.draw_emphasis(table.maximum_drive_db)
    driven_audio = effects.apply_drive(audio, table.maximum_drive_db, emphasis)
    audio = torch.where(is_driven, driven_audio, audio)
    audio = audio * effects.draw_compression_gain(audio, probability=0.5, threshold=0.4)
    cabinet_curve = filters.draw_cabinet_curve(audio) * (table.maximum_drive_db > 0)
    drive_curve = filters.compute_deemphasis_curve(emphasis) + cabinet_curve
    return audio, target_rms, drive_curve * is_driven


def _apply_filters(audio: Tensor, curve: Tensor, reverb: Tensor, wet_gain: Tensor) -> Tensor:
    """Convolve circularly: the wrapped tail stands for the reverb of the preceding music.

    The complex product is written out, because torch.compile fuses only real arithmetic.
    """
    response = filters.convert_curve_to_response(curve, audio.shape[2])
    real, imaginary = torch.view_as_real(torch.fft.rfft(audio)).unbind(3)
    cosine, sine = response * (1 + wet_gain * reverb[..., 0]), response * wet_gain * reverb[..., 1]
    product = torch.stack([real * cosine - imaginary * sine, real * sine + imaginary * cosine], 3)
    filtered: Tensor = torch.fft.irfft(torch.view_as_complex(product))
    return filtered


def render_tracks(
    samples: Tensor, rows: Tensor, reverbs: Tensor, batch_size: int, track_count: int
) -> Tensor:
    """Return tracks [batch, track, 2, frame] whose mixtures have an RMS of 1.

    `rows` comes from `plan_batch`; `reverbs` is the real view of `draw_reverb_responses`.
    """
    columns = rows.T[:, :, None, None]
    table = CropTable(*columns[:5].long(), *columns[5:].float())
    mixture_indices = table.mixture_index.flatten()
    audio, target_rms, drive_curve = _render_sources(samples, table, 2 * (reverbs.shape[2] - 1))

    mixtures = audio[:batch_size]
    is_rehearsal = draw_flags(mixtures, REHEARSAL_PROBABILITY)
    is_mono = is_rehearsal | draw_flags(mixtures, MONO_PROBABILITY)
    mixture_curve = filters.draw_codec_curve(mixtures)
    mixture_curve = mixture_curve + filters.draw_phone_microphone_curve(mixtures) * is_rehearsal
    curve = filters.draw_equalizer_curve(audio) + drive_curve
    wet_gain = torch.where(
        is_rehearsal[mixture_indices],
        draw_uniform(audio, 0.3, 1.0),
        draw_uniform(audio, 0.2, 0.7) ** 2 * draw_flags(audio, table.reverb_probability),
    )
    reverb = reverbs[torch.randint(len(reverbs), (len(audio),), device=audio.device)]
    audio = effects.apply_stereo_position(audio, table.pan_deviation)
    audio = _apply_filters(audio, curve + mixture_curve[mixture_indices], reverb, wet_gain)
    audio = torch.where(is_mono[mixture_indices], audio.mean(dim=1, keepdim=True), audio)
    audio = audio * (target_rms / measure_rms(audio))

    destinations = mixture_indices * track_count + table.track_index.flatten()
    routing = torch.arange(batch_size * track_count, device=audio.device)[:, None] == destinations
    tracks = (routing.float() @ audio.flatten(1)).view(batch_size, track_count, 2, -1)
    mixture = tracks.sum(dim=1)
    master_gain = effects.draw_compression_gain(mixture, probability=0.3, threshold=1.0)
    master_gain = master_gain * effects.draw_padding_gate(mixture, PADDING_PROBABILITY)
    return tracks * (master_gain / measure_rms(mixture * master_gain)).unsqueeze(1)
