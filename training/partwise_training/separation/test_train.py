from copy import deepcopy
from dataclasses import replace

import pytest
import torch
from torch.testing import assert_close

from partwise_training.separation.base_training import BaseTrainer
from partwise_training.separation.batches import BatchSource
from partwise_training.separation.conftest import SMALL_BATCH, SMALL_TASK, create_sine
from partwise_training.separation.low_band_training import LowBandTrainer
from partwise_training.separation.separator import BaseSeparator
from partwise_training.separation.transform import HOP_LENGTH


@pytest.fixture
def untrained_separator():
    return BaseSeparator(SMALL_TASK.tracks, SMALL_TASK.size)


def test_batch_routes_each_label_to_its_track(corpus):
    tracks, _ = BatchSource(corpus, SMALL_TASK, replace(SMALL_BATCH, batch_size=8)).draw_batch()

    is_audible = tracks.abs().amax(dim=(0, 2, 3)) > 0
    assert is_audible.tolist() == [track in ("vocals", "bass") for track in SMALL_TASK.tracks]


@pytest.mark.parametrize("trainer_type", [BaseTrainer, LowBandTrainer])
def test_training_assigns_a_low_tone_to_the_bass(trainer_type, untrained_separator, corpus):
    trainer = trainer_type(untrained_separator, SMALL_TASK, corpus, SMALL_BATCH)
    tone = torch.from_numpy(create_sine(80, seconds=1)[: 3 * HOP_LENGTH]).T

    for _ in range(40):
        trainer.run_step(learning_rate=0.02)

    bass = untrained_separator.eval()(tone[None])[0, SMALL_TASK.tracks.index("bass")]
    assert (bass - tone).norm() < 0.3 * tone.norm()


def test_low_band_training_leaves_the_full_band_network_unchanged(untrained_separator, corpus):
    network = untrained_separator.network.bands
    expected = deepcopy(network.state_dict())
    trainer = LowBandTrainer(untrained_separator, SMALL_TASK, corpus, SMALL_BATCH)

    trainer.run_step(learning_rate=0.02)

    assert_close(network.state_dict(), expected, atol=0, rtol=0)


def test_checkpoint_of_another_task_is_rejected(corpus):
    separator = BaseSeparator(("first", "second"), SMALL_TASK.size)

    with pytest.raises(ValueError, match="checkpoint has tracks"):
        BaseTrainer(separator, SMALL_TASK, corpus, SMALL_BATCH)


def test_self_training_without_model_labelled_stems_is_rejected(corpus):
    with pytest.raises(ValueError, match="stems from the label command"):
        BatchSource(corpus, SMALL_TASK, replace(SMALL_BATCH, self_training_share=0.2))
