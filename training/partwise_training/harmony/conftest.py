import numpy as np
import pytest
import torch

from partwise_training.audio import SAMPLE_RATE
from partwise_training.harmony.dataset import Dataset
from partwise_training.harmony.examples import create_example, save_example
from partwise_training.harmony.rendering import Arrangement, Segment, create_labels
from partwise_training.harmony.vocabulary import encode_chord, encode_key


@pytest.fixture
def dataset(tmp_path):
    """One example: an A struck twice a second, labelled A minor."""
    times = np.arange(8 * SAMPLE_RATE) / SAMPLE_RATE
    mono = np.sin(2 * np.pi * 440 * times) * np.exp(-20 * (times % 0.5)) * (times >= 0.5)
    segment = Segment(0, encode_chord(9, "min"), 9, encode_key(9, is_minor=True))
    arrangement = Arrangement([], {}, [1, 2, 3] * 5, [segment], 120, 0)
    labels = create_labels(arrangement, np.arange(1, 17) / 2)
    path = tmp_path / "charts/tone.0.npz"
    save_example(path, create_example(mono.astype(np.float32), labels))
    torch.manual_seed(0)
    return Dataset([path], torch.device("cpu"))
