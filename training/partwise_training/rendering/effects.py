"""Amplifier and studio processing. Mono audio is [frame_count], stereo [frame_count, 2]."""

from collections.abc import Sequence

import numpy as np
import pedalboard
from numpy.random import Generator
from scipy.signal import oaconvolve, resample_poly

from partwise_training.audio import SAMPLE_RATE, Samples
from partwise_training.rendering.distributions import choose_item, draw_log_uniform

OVERSAMPLING_FACTOR = 2
CABINET_FRAME_COUNT = 4096


def normalize_rms(audio: Samples, rms: float = 0.1) -> Samples:
    return audio * np.float32(rms / (np.sqrt(np.mean(audio**2)) + 1e-9))


def apply_plugins(audio: Samples, *plugins: pedalboard.Plugin) -> Samples:
    return np.asarray(pedalboard.Pedalboard(list(plugins))(audio, SAMPLE_RATE))


def equalize_audio(rng: Generator, audio: Samples, deviation_db: float = 3.5) -> Samples:
    bands = [
        pedalboard.PeakFilter(
            center_hz * rng.uniform(0.6, 1.6), rng.normal(0, deviation_db), rng.uniform(0.5, 1.6)
        )
        for center_hz in (150, 450, 1400, 4000)
    ]
    return apply_plugins(audio, *bands, pedalboard.HighShelfFilter(6000, rng.normal(1, 3)))


def compress_audio(rng: Generator, audio: Samples) -> Samples:
    compressor = pedalboard.Compressor(
        threshold_db=rng.uniform(-32, -12),
        ratio=rng.uniform(1.5, 6),
        attack_ms=draw_log_uniform(rng, 1, 30),
        release_ms=rng.uniform(50, 250),
    )
    return apply_plugins(normalize_rms(audio), compressor)


def saturate_audio(rng: Generator, audio: Samples, drive_db: float) -> Samples:
    """Clip asymmetrically. At a `drive_db` of 20, the RMS level reaches the clipping point."""
    driven = resample_poly(normalize_rms(audio) * 10 ** (drive_db / 20), OVERSAMPLING_FACTOR, 1)
    bias = np.float32(rng.uniform(0, 0.4))
    clipped = np.tanh(driven + bias) - np.tanh(bias)
    return normalize_rms(resample_poly(clipped, 1, OVERSAMPLING_FACTOR))


def amplify_guitar(rng: Generator, audio: Samples, cabinet: Samples, drive_db: float) -> Samples:
    """Apply a pickup resonance, a preamplifier, a tone stack and the `cabinet` response."""
    shaped = apply_plugins(
        audio,
        pedalboard.HighpassFilter(40 + max(drive_db, 0) * rng.uniform(1, 12)),
        pedalboard.PeakFilter(rng.uniform(1200, 4200), rng.uniform(0, 9), 1),
    )
    tone_control = pedalboard.HighShelfFilter(800, rng.uniform(min(drive_db - 28, -4), 2))
    saturated = apply_plugins(saturate_audio(rng, shaped, drive_db), tone_control)
    miked = oaconvolve(saturated, cabinet[:CABINET_FRAME_COUNT])[: len(audio)]
    return apply_plugins(
        equalize_audio(rng, miked),
        pedalboard.HighpassFilter(rng.uniform(50, 120)),
        pedalboard.LowpassFilter(draw_log_uniform(rng, 700 + 80 * max(drive_db, 0), 12_000)),
    )


def modulate_audio(rng: Generator, audio: Samples) -> Samples:
    """Apply a chorus, a phaser or a delay."""
    rate_hz = draw_log_uniform(rng, 0.3, 5)
    pedals = (
        pedalboard.Chorus(rate_hz, depth=rng.uniform(0.05, 0.25) / max(rate_hz, 1), mix=0.4),
        pedalboard.Phaser(rate_hz, feedback=rng.uniform(0, 0.6)),
        pedalboard.Delay(rng.uniform(0.08, 0.45), rng.uniform(0, 0.4), rng.uniform(0.1, 0.35)),
    )
    return apply_plugins(audio, choose_item(rng, pedals))


def pan_audio(audio: Samples, position: float) -> Samples:
    """Return mono `audio` at constant power, with `position` from -1 (left) to 1 (right)."""
    angle = (position + 1) * np.pi / 4
    return np.stack([audio * np.float32(np.cos(angle)), audio * np.float32(np.sin(angle))], axis=1)


def spread_takes(rng: Generator, takes: Sequence[Samples]) -> Samples:
    """Return the mono `takes` spread evenly about the center. A single take stays mono."""
    if len(takes) == 1:
        return takes[0]
    positions = rng.permutation(np.linspace(-1, 1, len(takes))) * rng.uniform(0.3, 1)
    panned = map(pan_audio, map(normalize_rms, takes), positions)
    return np.asarray(sum(panned))


def add_reverb(rng: Generator, audio: Samples, decay_seconds: float, wet_db: float) -> Samples:
    """Return stereo audio with a diffuse tail that falls 60 dB in `decay_seconds`."""
    dry = pan_audio(audio, 0) if audio.ndim == 1 else audio
    progress = np.linspace(0, 1, round(decay_seconds * SAMPLE_RATE), dtype=np.float32)[:, None]
    noise = rng.standard_normal((len(progress), 2), dtype=np.float32)
    damped = apply_plugins(noise, pedalboard.LowpassFilter(rng.uniform(1500, 5000)))
    response = damped * 1e-3**progress + 0.3 * noise * 1e-7**progress
    response[: round(rng.uniform(0.003, 0.03) * SAMPLE_RATE)] = 0
    wet = oaconvolve(dry.T, response.T, axes=1).T[: len(dry)]
    return normalize_rms(dry) + normalize_rms(wet, 0.1 * 10 ** (wet_db / 20))
