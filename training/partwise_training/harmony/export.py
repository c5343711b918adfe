"""The app's model contract: one int16 chunk in, float32 probabilities per frame out."""

from pathlib import Path

import torch
from torch import Tensor, nn

from partwise_training.audio import INT16_SCALE, SAMPLE_RATE
from partwise_training.harmony.network import HarmonyNetwork, Logits
from partwise_training.harmony.spectrograms import Spectrograms
from partwise_training.tflite import export_tflite

CHUNK_FRAME_COUNT = 32 * SAMPLE_RATE


class ChunkAnalyzer(nn.Module):
    """Maps interleaved int16 stereo to one [frame, class] tensor per field of `Logits`."""

    def __init__(self, network: HarmonyNetwork) -> None:
        super().__init__()
        self.spectrograms = Spectrograms()
        self.network = network

    def forward(self, audio: Tensor) -> tuple[Tensor, ...]:
        rhythm, pitch = self.spectrograms(audio.float().sum(1) / INT16_SCALE)
        beat, downbeat, *classes = self.network(rhythm[None], pitch[None])
        return beat.T.sigmoid(), downbeat.T.sigmoid(), *(logits[0].softmax(1) for logits in classes)


def export_network(
    network: HarmonyNetwork, path: Path, frame_count: int = CHUNK_FRAME_COUNT
) -> None:
    audio = torch.zeros(frame_count, 2, dtype=torch.int16)
    export_tflite(ChunkAnalyzer(network), {"audio": audio}, Logits._fields, path)
