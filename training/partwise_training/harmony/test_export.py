import numpy as np
import torch

from partwise_training.audio import SAMPLE_RATE
from partwise_training.harmony.export import CHUNK_FRAME_COUNT, ChunkAnalyzer, export_network
from partwise_training.harmony.network import HarmonyNetwork
from partwise_training.harmony.training import load_network
from partwise_training.paths import CHECKPOINTS_DIRECTORY, MODELS_DIRECTORY
from partwise_training.tflite import TfliteModel


def assert_outputs_match(model_path, network, frame_count):
    generator = torch.Generator().manual_seed(0)
    audio = torch.randint(-8000, 8000, (frame_count, 2), dtype=torch.int16, generator=generator)
    outputs = TfliteModel(model_path).run({"audio": audio.numpy()})
    names = ["beat", "downbeat", "chord", "bass", "key"]
    for name, expected in zip(names, ChunkAnalyzer(network).eval()(audio), strict=True):
        np.testing.assert_allclose(outputs[name], expected.detach().numpy(), rtol=0.02, atol=1e-6)


def test_each_named_output_matches_pytorch(tmp_path):
    network = HarmonyNetwork()

    export_network(network, tmp_path / "harmony.tflite", 2 * SAMPLE_RATE)

    assert_outputs_match(tmp_path / "harmony.tflite", network, 2 * SAMPLE_RATE)


def test_bundled_model_matches_the_checkpoint():
    network = load_network(CHECKPOINTS_DIRECTORY / "harmony.pt")

    assert_outputs_match(MODELS_DIRECTORY / "harmony.tflite", network, CHUNK_FRAME_COUNT)
