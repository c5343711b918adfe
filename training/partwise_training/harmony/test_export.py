import numpy as np
import torch

from partwise_training.audio import SAMPLE_RATE
from partwise_training.harmony.export import ChunkAnalyzer, export_network
from partwise_training.harmony.network import HarmonyNetwork
from partwise_training.tflite import TfliteModel


def test_each_named_output_matches_pytorch(tmp_path):
    torch.manual_seed(0)
    network = HarmonyNetwork().eval()
    audio = torch.randint(-8000, 8000, (2 * SAMPLE_RATE, 2), dtype=torch.int16)
    export_network(network, tmp_path / "harmony.tflite", len(audio))

    outputs = TfliteModel(tmp_path / "harmony.tflite").run({"audio": audio.numpy()})

    names = ["beat", "downbeat", "chord", "bass", "key"]
    for name, expected in zip(names, ChunkAnalyzer(network)(audio), strict=True):
        np.testing.assert_allclose(outputs[name], expected.detach().numpy(), rtol=2e-3)
