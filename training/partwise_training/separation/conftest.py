import random
from dataclasses import replace

import numpy as np
import pytest
import torch

from partwise_training.audio import SAMPLE_RATE, write_audio
from partwise_training.separation.base_task import BASE_TASK
from partwise_training.separation.batches import BatchOptions
from partwise_training.separation.corpus import load_corpus
from partwise_training.separation.hybrid_network import HybridNetworkSize
from partwise_training.separation.network import NetworkSize
from partwise_training.separation.prepare import prepare_corpus
from partwise_training.separation.separator import BaseSeparator

SMALL_NETWORK = NetworkSize((8, 8, 16, 16), block_count=1)
SMALL_TASK = replace(BASE_TASK, size=HybridNetworkSize(SMALL_NETWORK, SMALL_NETWORK))
SMALL_BATCH = BatchOptions(batch_size=2, hop_count=4, rendered_share=0.3, self_training_share=0.0)
STEM_FREQUENCIES = {
    "songs/song/bass.wav": 80,
    "songs/song/lead_vocal.wav": 1500,
    "solo/back_vocal/choir/take.wav": 3000,
    "solo/mixture/band/take.wav": 440,
}


def create_sine(frequency, seconds):
    phases = 2 * np.pi * frequency * np.arange(int(seconds * SAMPLE_RATE)) / SAMPLE_RATE
    return (np.sin(phases)[:, None] * [0.3, 0.2]).astype(np.float32)


@pytest.fixture(autouse=True)
def seed_generators():
    random.seed(0)
    torch.manual_seed(0)


@pytest.fixture
def stems_directory(tmp_path):
    for name, frequency in STEM_FREQUENCIES.items():
        write_audio(tmp_path / "stems" / name, create_sine(frequency, seconds=10))
    return tmp_path / "stems"


@pytest.fixture
def corpus(stems_directory, tmp_path):
    prepare_corpus([stems_directory], tmp_path / "corpus")
    return load_corpus(tmp_path / "corpus", torch.device("cpu"))


@pytest.fixture(scope="module")
def separator():
    """An untrained model whose masks differ strongly between tracks."""
    torch.manual_seed(0)
    model = BaseSeparator(SMALL_TASK.tracks, SMALL_TASK.size)
    torch.nn.init.normal_(model.network.bands.output.weight, std=2.0)
    torch.nn.init.normal_(model.network.low_band.output.weight, std=0.5)
    return model.eval().requires_grad_(False)
