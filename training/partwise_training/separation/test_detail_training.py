from dataclasses import replace

import pytest
import torch

from partwise_training.separation.batches import BatchOptions
from partwise_training.separation.conftest import create_sine
from partwise_training.separation.detail_tasks import VOCALS_TASK
from partwise_training.separation.detail_training import (
    DetailTrainer,
    compute_expected_error,
    simulate_features,
)
from partwise_training.separation.loss import compute_error_power
from partwise_training.separation.pitch_network import INPUT_FEATURE_COUNT
from partwise_training.separation.remixer import Remixer, measure_statistics
from partwise_training.separation.separator import DetailSeparator, load_separator
from partwise_training.separation.transform import HOP_LENGTH

OPTIONS = BatchOptions(batch_size=4, hop_count=4, rendered_share=0.3, self_training_share=0.0)


@pytest.fixture
def detail():
    return DetailSeparator(VOCALS_TASK.tracks, VOCALS_TASK.size)


def create_panned_noise(gains):
    return torch.randn(len(gains), 1, 15 * HOP_LENGTH) * torch.tensor(gains)[:, :, None]


def test_simulated_features_of_one_stem_match_the_extractor(detail):
    spectrum = detail.transform.compute_spectrum(create_panned_noise([[1.0, 0.4]]))
    expected, _ = detail.features(spectrum)

    features, _ = simulate_features(measure_statistics(detail, spectrum)[None])

    torch.testing.assert_close(features, expected[:, :INPUT_FEATURE_COUNT], atol=1e-3, rtol=0)


def test_expected_error_matches_the_error_of_the_masked_spectra(detail):
    spectra = detail.transform.compute_spectrum(create_panned_noise([[1.0, 0.4], [0.2, 0.9]]))
    mixture = spectra.sum(dim=0, keepdim=True)
    masks = detail.predict_masks(*detail.features(mixture))
    expected = compute_error_power(detail, masks, mixture, spectra[None])

    errors = compute_expected_error(masks, measure_statistics(detail, spectra)[None])

    assert errors.mean().item() == pytest.approx(expected.mean().item(), rel=0.05)


def test_ambiguous_label_routes_both_tracks_to_one_target(corpus, separator):
    part = replace(VOCALS_TASK.parts[0], tracks=VOCALS_TASK.tracks)
    remixer = Remixer(corpus, replace(VOCALS_TASK, parts=(part,)), OPTIONS, separator)

    statistics, routing = remixer.draw_batch()

    assert routing.tolist() == [[[1, 1], [0, 0]]] * OPTIONS.batch_size
    assert not statistics[:, 1].any()


def test_training_assigns_a_tone_to_its_track(corpus, separator, detail):
    trainer = DetailTrainer(detail, VOCALS_TASK, corpus, OPTIONS, separator)
    lead = torch.from_numpy(create_sine(1500, seconds=1)[: 3 * HOP_LENGTH]).T

    for _ in range(20):
        trainer.run_step(learning_rate=0.01)

    assert detail(lead[None])[0, 1].norm() < 0.2 * lead.norm()


def test_checkpoint_restores_the_pitch_network(corpus, separator, detail, tmp_path):
    trainer = DetailTrainer(detail, VOCALS_TASK, corpus, OPTIONS, separator)

    trainer.train(seconds=0.01, learning_rate=0.01, checkpoint_path=tmp_path / "vocals.pt")

    assert load_separator(tmp_path / "vocals.pt").size == VOCALS_TASK.size
