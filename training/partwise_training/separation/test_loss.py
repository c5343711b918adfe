from dataclasses import replace

import pytest
import torch

from partwise_training.separation import loss
from partwise_training.separation.base_task import BASE_TASK, HARMONIC_LABEL
from partwise_training.separation.features import BAND_COUNT
from partwise_training.separation.masks import convert_logits_to_masks
from partwise_training.separation.mixer import plan_batch
from partwise_training.separation.sampler import CropSampler, Origin


def test_error_power_equals_that_of_the_masked_spectra(separator):
    targets = separator.transform.compute_spectrum(torch.randn(12, 2, 6144)).unflatten(0, (2, 6))
    mixture = targets.sum(dim=1)
    masks, _ = separator.estimate_filters(mixture)
    error = separator.apply_mask(mixture, masks, track_index=1) - targets[:, 1]

    correlations = loss.measure_correlations(separator, mixture, targets)
    power = loss.compute_error_power(separator, masks, mixture, correlations)

    expected = separator.features.pool_rows(error.square().sum(dim=(1, 3)))
    torch.testing.assert_close(power[:, 1], expected, atol=1e-3, rtol=1e-3)


def test_tracks_of_an_ambiguous_label_share_one_target(corpus):
    recordings = [replace(corpus.recordings[0], label=HARMONIC_LABEL)]
    sampler = CropSampler(recordings, BASE_TASK.parts, {Origin.RECORDED: 1}, frame_count=8192)

    _, routing = plan_batch(sampler, BASE_TASK, batch_size=1)

    assert routing[0, BASE_TASK.tracks.index("guitar")].tolist() == [0, 0, 0, 1, 1, 1]


def test_error_terms_are_at_their_floor_when_the_estimates_are_the_targets(separator, monkeypatch):
    monkeypatch.setattr(loss, "CROSS_ENTROPY_WEIGHT", 0)
    mixture = separator.transform.compute_spectrum(torch.randn(1, 2, 6144))
    targets = torch.stack(list(separator.estimate_spectra(mixture)), dim=1)

    actual = loss.compute_loss(separator, targets, routing=torch.eye(6)[None])

    no_error = torch.zeros(1, 6, BAND_COUNT, 1)
    expected = loss.reduce_error_power(no_error, separator.features.band_shares)
    torch.testing.assert_close(actual, expected, atol=1e-3, rtol=0)


def compute_logit_gradient(mid_logits, target_powers):
    """Return the cross-entropy's gradient for one band and frame."""
    mid = torch.tensor(mid_logits, requires_grad=True)
    logits = torch.cat([mid, torch.zeros(2 * len(mid))]).view(1, -1, 1, 1)
    masks = convert_logits_to_masks(logits, stereo_width=torch.ones(1, 1, 1))
    target_power = torch.tensor(target_powers).view(1, -1, 1, 1)
    loss.compute_cross_entropy(masks, target_power, band_shares=torch.ones(1)).backward()
    return mid.grad.tolist()


def test_cross_entropy_has_no_gradient_when_the_masks_are_the_power_shares():
    assert compute_logit_gradient([0.0, 0.0], [3.0, 3.0]) == pytest.approx([0, 0], abs=1e-6)


def test_cross_entropy_keeps_its_gradient_when_a_mask_saturates_on_the_wrong_track():
    assert compute_logit_gradient([0.0, 5.0], [1.0, 0.0]) == pytest.approx([-1, 1], abs=0.05)


def test_cross_entropy_has_no_gradient_for_silence():
    assert compute_logit_gradient([0.0, 5.0], [0.0, 0.0]) == [0, 0]
