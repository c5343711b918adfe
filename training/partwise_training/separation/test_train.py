from dataclasses import replace

import pytest

from partwise_training.separation.batches import BatchOptions, BatchSource
from partwise_training.separation.conftest import SMALL_TASK
from partwise_training.separation.self_training import label_mixtures
from partwise_training.separation.separator import CHUNK_FRAME_COUNT, Separator
from partwise_training.separation.train import Trainer

OPTIONS = BatchOptions(batch_size=2, hop_count=4, rendered_share=0.3, self_training_share=0.0)


def test_batch_routes_each_label_to_its_track(corpus):
    tracks, _ = BatchSource(corpus, SMALL_TASK, replace(OPTIONS, batch_size=8)).draw_batch()

    is_audible = tracks.abs().amax(dim=(0, 2, 3)) > 0
    assert is_audible.tolist() == [track in ("vocals", "bass") for track in SMALL_TASK.tracks]


def test_training_steps_reduce_the_loss(corpus):
    trainer = Trainer(Separator(SMALL_TASK.tracks, SMALL_TASK.size), SMALL_TASK, corpus, OPTIONS)
    batches = BatchSource(corpus, SMALL_TASK, OPTIONS)

    losses = [trainer.run_step(batches, learning_rate=0.03) for _ in range(40)]

    assert sum(losses[-5:]) < 0.5 * sum(losses[:5])


def test_checkpoint_of_another_task_is_rejected(corpus):
    with pytest.raises(ValueError, match="checkpoint has tracks"):
        Trainer(Separator(("first", "second"), SMALL_TASK.size), SMALL_TASK, corpus, OPTIONS)


def test_self_training_keeps_only_the_stems_that_the_teacher_finds(corpus):
    teacher = Separator(SMALL_TASK.tracks, SMALL_TASK.size).eval()
    teacher.network.bands.output.bias.data[SMALL_TASK.tracks.index("drums") :: 6] = 10

    recordings = label_mixtures(teacher, corpus).recordings

    assert [(each.label, each.frame_count) for each in recordings] == [("drums", CHUNK_FRAME_COUNT)]
