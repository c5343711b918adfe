import pytest
import torch

from partwise_training.separation.conftest import SMALL_BATCH, create_sine
from partwise_training.separation.detail_tasks import GUITAR_TASK, VOCALS_TASK
from partwise_training.separation.detail_training import (
    DetailTrainer,
    compute_detail_loss,
    compute_expected_error,
    transfer_separator,
)
from partwise_training.separation.loss import compute_error_power, measure_correlations
from partwise_training.separation.masks import StereoMasks
from partwise_training.separation.separator import DetailSeparator, load_separator
from partwise_training.separation.stem_cache import measure_statistics
from partwise_training.separation.transform import HOP_LENGTH


@pytest.fixture
def detail():
    return DetailSeparator(VOCALS_TASK.tracks, VOCALS_TASK.size)


def compute_constant_loss(gains, powers):
    """Return the loss of one band and frame, for centered tracks."""
    direct = torch.tensor(gains).view(1, -1, 1, 1, 1).expand(-1, -1, -1, 2, -1)
    statistics = torch.tensor(powers).view(1, -1, 1, 1, 1).expand(-1, -1, 3, -1, -1)
    masks = StereoMasks(direct, torch.zeros_like(direct[:, :, :, :1]))
    return compute_detail_loss(masks, statistics, band_shares=torch.ones(1))


def test_expected_error_matches_the_error_of_the_masked_spectra(detail):
    channel_gains = torch.tensor([[1.0, 0.4], [0.2, 0.9]])[:, :, None]
    spectra = detail.transform.compute_spectrum(torch.randn(2, 1, 15 * HOP_LENGTH) * channel_gains)
    mixture = spectra.sum(dim=0, keepdim=True)
    masks = detail.predict_masks(*detail.features(mixture))
    correlations = measure_correlations(detail, mixture, spectra[None])
    expected = compute_error_power(detail, masks, mixture, correlations)

    errors = compute_expected_error(masks, measure_statistics(detail, spectra)[None])

    assert errors.mean().item() == pytest.approx(expected.mean().item(), rel=0.05)


def test_loss_prefers_a_split_to_a_guess_between_equally_likely_tracks():
    cases = ([1.0, 0.0], [0.0, 1.0])

    split_loss = sum(compute_constant_loss([0.5, 0.5], powers) for powers in cases)
    guess_loss = sum(compute_constant_loss([0.9, 0.1], powers) for powers in cases)

    assert split_loss < guess_loss


def test_transfer_keeps_the_shared_weights(detail):
    guitar = transfer_separator(detail, GUITAR_TASK)

    assert guitar.tracks == GUITAR_TASK.tracks
    assert guitar.network.note_input.weight.equal(detail.network.note_input.weight)


def test_training_assigns_a_tone_to_its_track(corpus, separator, detail):
    trainer = DetailTrainer(detail, VOCALS_TASK, corpus, SMALL_BATCH, separator)
    tone = torch.from_numpy(create_sine(1500, seconds=1)[: 3 * HOP_LENGTH]).T

    for _ in range(30):
        trainer.run_step(learning_rate=0.005)

    lead, backing = detail.eval()(tone[None])[0]
    assert backing.norm() < 0.5 * lead.norm()


def test_checkpoint_restores_the_note_network(corpus, separator, detail, tmp_path):
    trainer = DetailTrainer(detail, VOCALS_TASK, corpus, SMALL_BATCH, separator)

    trainer.train(seconds=0.01, learning_rate=0.01, checkpoint_path=tmp_path / "vocals.pt")

    assert load_separator(tmp_path / "vocals.pt").size == VOCALS_TASK.size
