"""The app's model contract: one int16 chunk in, one int16 chunk out per track."""

from itertools import islice
from pathlib import Path

import torch
from torch import Tensor, nn

from partwise_training.audio import INT16_SCALE
from partwise_training.separation.separator import CHUNK_FRAME_COUNT, Separator
from partwise_training.tflite import export_tflite

INT16_MINIMUM, INT16_MAXIMUM = -float(INT16_SCALE), INT16_SCALE - 1.0


class ChunkSeparator(nn.Module):
    """Separates interleaved int16 stereo into int16 tracks that sum to it exactly.

    Each track is clamped so that it and the remainder both fit in int16. The last track is the
    remainder, which also saves one inverse transform.
    """

    def __init__(self, separator: Separator) -> None:
        super().__init__()
        self.separator = separator

    def forward(self, mixture: Tensor) -> tuple[Tensor, ...]:
        remainder = mixture.float()
        spectrum = self.separator.transform.compute_spectrum(remainder.T[None])
        spectra = self.separator.estimate_spectra(spectrum)
        tracks = []
        for track_spectrum in islice(spectra, len(self.separator.tracks) - 1):
            estimate = self.separator.transform.compute_audio(track_spectrum)[0].T
            estimate = estimate.round().clamp(INT16_MINIMUM, INT16_MAXIMUM)
            next_remainder = (remainder - estimate).clamp(INT16_MINIMUM, INT16_MAXIMUM)
            tracks.append(remainder - next_remainder)
            remainder = next_remainder
        return tuple(track.to(torch.int16) for track in (*tracks, remainder))


def export_separator(
    separator: Separator, path: Path, frame_count: int = CHUNK_FRAME_COUNT
) -> None:
    mixture = torch.zeros(frame_count, 2, dtype=torch.int16)
    export_tflite(ChunkSeparator(separator), {"mixture": mixture}, separator.tracks, path)
