"""Audio file I/O. Samples are float32 arrays of shape [frame_count, 2]."""

from pathlib import Path

import numpy as np
import soundfile
from numpy.typing import NDArray
from scipy.signal import resample_poly

SAMPLE_RATE = 44_100
INT16_SCALE = 32_768

Samples = NDArray[np.float32]


def decode_audio(path: Path) -> tuple[Samples, int]:
    """Return the stereo samples of `path` at the file's own sample rate, and that rate."""
    samples, sample_rate = soundfile.read(path, dtype="float32", always_2d=True)
    channel_count = samples.shape[1]
    if channel_count > 2:
        raise ValueError(f"{path} has {channel_count} channels; expected 1 or 2")
    return np.repeat(samples, 2 // channel_count, axis=1), sample_rate


def read_audio(path: Path, sample_rate: int = SAMPLE_RATE) -> Samples:
    """Return the stereo samples of `path`, resampled to `sample_rate`."""
    samples, file_sample_rate = decode_audio(path)
    return np.asarray(resample_poly(samples, sample_rate, file_sample_rate), dtype=np.float32)


def write_audio(path: Path, samples: Samples, sample_rate: int = SAMPLE_RATE) -> None:
    """Write 16-bit PCM in the container that the suffix of `path` names."""
    path.parent.mkdir(parents=True, exist_ok=True)
    soundfile.write(path, quantize_samples(samples), sample_rate)


def quantize_samples(samples: Samples) -> NDArray[np.int16]:
    """Round to int16, saturating at full scale."""
    scaled = np.rint(samples * INT16_SCALE)
    return np.asarray(np.clip(scaled, -INT16_SCALE, INT16_SCALE - 1), dtype=np.int16)
