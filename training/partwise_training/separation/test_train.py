from dataclasses import replace

import pytest
import torch

from partwise_training.separation.batches import BatchOptions, BatchSource
from partwise_training.separation.conftest import SMALL_TASK
from partwise_training.separation.detail_tasks import VOCALS_TASK
from partwise_training.separation.loss import compute_loss, compute_track_spectra
from partwise_training.separation.self_training import label_mixtures
from partwise_training.separation.separator import CHUNK_FRAME_COUNT, load_separator
from partwise_training.separation.train import Trainer, create_separator

DETAIL_TASK = replace(VOCALS_TASK, size=SMALL_TASK.size)
OPTIONS = BatchOptions(batch_size=2, hop_count=4, rendered_share=0.3, self_training_share=0.0)


def test_detail_model_starts_from_the_base_weights(separator):
    detail = create_separator(DETAIL_TASK, base=separator)

    assert torch.equal(detail.network.input[0].weight, separator.network.input[0].weight)


def test_batch_routes_each_label_to_its_track(corpus):
    tracks, _ = BatchSource(corpus, SMALL_TASK, replace(OPTIONS, batch_size=8)).draw_batch()

    is_audible = tracks.abs().amax(dim=(0, 2, 3)) > 0
    assert is_audible.tolist() == [track in ("vocals", "bass") for track in SMALL_TASK.tracks]


def test_loss_ignores_the_division_between_merged_tracks(separator):
    targets = compute_track_spectra(separator, torch.randn(1, 6, 2, 6144))
    is_merged = torch.tensor([[False, False, False, True, True, True]])

    permuted_loss = compute_loss(separator, targets[:, [0, 1, 2, 5, 3, 4]], is_merged)

    torch.testing.assert_close(permuted_loss, compute_loss(separator, targets, is_merged))


def test_training_steps_reduce_the_loss(corpus):
    trainer = Trainer(create_separator(SMALL_TASK), SMALL_TASK, corpus, OPTIONS)
    batches = BatchSource(corpus, SMALL_TASK, OPTIONS)

    losses = [trainer.run_step(batches, learning_rate=0.03) for _ in range(40)]

    assert sum(losses[-5:]) < 0.5 * sum(losses[:5])


def test_detail_training_writes_a_checkpoint(corpus, separator, tmp_path):
    trainer = Trainer(create_separator(DETAIL_TASK), DETAIL_TASK, corpus, OPTIONS, base=separator)

    trainer.train(seconds=0.01, learning_rate=0.01, checkpoint_path=tmp_path / "vocals.pt")

    assert load_separator(tmp_path / "vocals.pt").tracks == ("lead_vocal", "back_vocal")


def test_checkpoint_of_another_task_is_rejected(corpus):
    with pytest.raises(ValueError, match="checkpoint has tracks"):
        Trainer(create_separator(DETAIL_TASK), SMALL_TASK, corpus, OPTIONS)


def test_self_training_keeps_only_the_stems_that_the_teacher_finds(corpus):
    teacher = create_separator(SMALL_TASK).eval()
    teacher.network.output.bias.data[SMALL_TASK.tracks.index("drums") :: 6] = 10

    recordings = label_mixtures(teacher, corpus).recordings

    assert [(each.label, each.frame_count) for each in recordings] == [("drums", CHUNK_FRAME_COUNT)]
