import numpy as np
import pytest
import torch

from partwise_training.paths import CHECKPOINTS_DIRECTORY, MODELS_DIRECTORY
from partwise_training.separation.evaluate import measure_sdr
from partwise_training.separation.export import export_separator
from partwise_training.separation.separator import CHUNK_FRAME_COUNT, load_separator
from partwise_training.separation.transform import HOP_LENGTH
from partwise_training.tflite import TfliteModel

FRAME_COUNT = 7 * HOP_LENGTH


@pytest.fixture(scope="module")
def exported_model(separator, tmp_path_factory):
    path = tmp_path_factory.mktemp("export") / "model.tflite"
    export_separator(separator, path, FRAME_COUNT)
    return TfliteModel(path)


def measure_parity_db(model, separator, frame_count):
    mixture = (3000 * torch.randn(frame_count, 2)).short()
    expected = separator(mixture.T[None].float())[0].mT.detach().numpy()
    tracks = model.run({"mixture": mixture.numpy()})
    return measure_sdr(expected, np.stack([tracks[name] for name in separator.tracks]))


def test_named_outputs_match_pytorch(exported_model, separator):
    assert measure_parity_db(exported_model, separator, FRAME_COUNT) > 50


@pytest.mark.parametrize("name", ["base", "detail/guitar", "detail/other", "detail/vocals"])
def test_shipped_model_matches_the_committed_checkpoint(name):
    path = MODELS_DIRECTORY / f"{name}.tflite"
    model = TfliteModel(path)
    separator = load_separator(CHECKPOINTS_DIRECTORY / f"{path.stem}.pt")

    assert measure_parity_db(model, separator, CHUNK_FRAME_COUNT) > 40


def test_tracks_of_a_full_scale_input_sum_to_it(exported_model):
    mixture = (32_767 * torch.randn(FRAME_COUNT, 2).sign()).short().numpy()

    tracks = exported_model.run({"mixture": mixture})

    np.testing.assert_array_equal(np.sum(list(tracks.values()), axis=0), mixture)


def test_silence_gives_silence(exported_model):
    tracks = exported_model.run({"mixture": np.zeros((FRAME_COUNT, 2), np.int16)})

    assert not np.any(list(tracks.values()))
