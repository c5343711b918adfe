"""Random time-domain effects on batches of stereo crops, shaped [crop, 2, frame]."""

import math

import torch
import torch.nn.functional as F
from torch import Tensor

from partwise_training.audio import SAMPLE_RATE

INTERPOLATION_TAP_COUNT = 4
ENVELOPE_BLOCK_LENGTH = 256
ENVELOPE_BLOCK_COUNT = 16


def draw_uniform(like: Tensor, low: float, high: float) -> Tensor:
    """Return one value per row of `like`, shaped [crop, 1, 1]."""
    return low + (high - low) * torch.rand(len(like), 1, 1, device=like.device)


def draw_flags(like: Tensor, probability: Tensor | float) -> Tensor:
    return draw_uniform(like, 0, 1) < probability


def convert_db_to_gain(decibels: Tensor) -> Tensor:
    return torch.exp(decibels * (math.log(10) / 20))


def measure_rms(audio: Tensor) -> Tensor:
    return (audio.square().mean(dim=(1, 2), keepdim=True) + 1e-10).sqrt()


def read_crops(
    samples: Tensor, offsets: Tensor, frame_counts: Tensor, starts: Tensor, positions: Tensor
) -> Tensor:
    """Interpolate each looped recording of `samples` at fractional `positions` after `starts`."""
    whole = positions.int()
    fraction = positions - whole
    frames = (whole + starts.int()) % (frame_counts.int() - (INTERPOLATION_TAP_COUNT - 1))
    channels = torch.arange(2, device=samples.device)[:, None]
    indices = torch.add(2 * offsets + channels, frames, alpha=2).flatten()
    before, start, end, after = (
        samples[tap:].flatten().index_select(0, indices).view_as(positions).float()
        for tap in range(INTERPOLATION_TAP_COUNT)
    )
    # A Catmull-Rom spline: the straight line from start to end, bent by the curvature at both.
    slope = end - start
    curvature = torch.lerp(slope - start + before, after - end - slope, fraction)
    return start.addcmul_(fraction, slope.addcmul_(fraction - 1, curvature, value=0.5))


def draw_doubling_delays(probability: Tensor, frame_count: int) -> Tensor:
    """Return a drifting delay of the right channel, in frames, that imitates a second take."""
    seconds = torch.arange(frame_count, device=probability.device) / SAMPLE_RATE
    phase = draw_uniform(probability, 1.0, 4.0) * seconds + draw_uniform(probability, 0, math.tau)
    delay_seconds = draw_uniform(probability, 0.008, 0.035) + 0.003 * phase.sin()
    delays = delay_seconds * SAMPLE_RATE * draw_flags(probability, probability)
    return delays * torch.arange(2, device=probability.device)[:, None]


def draw_emphasis(maximum_drive_db: Tensor) -> Tensor:
    """Return the coefficient of the bass cut before a drive. An amplifier's cut is deeper."""
    maximum_emphasis = torch.where(maximum_drive_db > 0, 0.95, 0.7)
    return maximum_emphasis * draw_uniform(maximum_drive_db, 0, 1).sqrt()


def apply_drive(audio: Tensor, maximum_db: Tensor, emphasis: Tensor) -> Tensor:
    """Saturate asymmetrically after a bass cut, as an amplifier's input stage does."""
    emphasized = audio - emphasis * audio.roll(1, dims=2)
    drive = convert_db_to_gain(-12 + (maximum_db + 12) * draw_uniform(audio, 0, 1))
    bias = draw_uniform(audio, 0.0, 0.3)
    return torch.tanh(drive * emphasized / measure_rms(emphasized) + bias) - bias.tanh()


def draw_compression_gain(audio: Tensor, probability: float, threshold: float) -> Tensor:
    """Return a compressor's gain curve. `threshold` is relative to the RMS of each crop."""
    power = (audio / measure_rms(audio)).square()
    fast = power.unflatten(2, (-1, ENVELOPE_BLOCK_LENGTH)).mean(dim=(1, 3)).unsqueeze(1)
    history = F.pad(fast, (ENVELOPE_BLOCK_COUNT - 1, 0), mode="replicate")
    slow = F.avg_pool1d(history, ENVELOPE_BLOCK_COUNT, stride=1)
    peak = F.max_pool1d(history, ENVELOPE_BLOCK_COUNT, stride=1)
    envelope = torch.lerp(slow, peak, draw_uniform(audio, 0, 1))
    amount = draw_uniform(audio, 0.1, 0.8) * draw_flags(audio, probability)
    gain = (envelope + threshold**2) ** (-0.5 * amount)
    curve: Tensor = F.interpolate(gain, scale_factor=ENVELOPE_BLOCK_LENGTH, mode="linear")
    return curve


def draw_padding_gate(audio: Tensor, probability: float) -> Tensor:
    """Return a gain that silences the end of some crops, like the app's zero-padded last chunk."""
    positions = torch.linspace(0, 1, audio.shape[2], device=audio.device)
    return (positions < draw_uniform(audio, 0.4, 1.0)) | ~draw_flags(audio, probability)


def apply_stereo_position(audio: Tensor, pan_deviation: Tensor) -> Tensor:
    """Change the width, the channel order, the pan and the polarity."""
    mid = audio.mean(dim=1, keepdim=True)
    width = draw_uniform(audio, -0.2, 1.8).clamp(0, 1.1)
    width = torch.where(draw_flags(audio, 0.5), width, -width)
    pan = (pan_deviation * torch.randn_like(pan_deviation)).clamp(-1, 1)
    pan = pan * draw_flags(audio, 0.75)
    polarity = torch.where(draw_flags(audio, 0.5), 1.0, -1.0)
    return (mid + width * (audio - mid)) * torch.cat([1 - pan, 1 + pan], dim=1) * polarity
