from dataclasses import replace

import torch

from partwise_training.separation.base_task import BASE_TASK, HARMONIC_LABEL
from partwise_training.separation.features import BAND_COUNT
from partwise_training.separation.loss import compute_error_power, compute_loss, reduce_error_power
from partwise_training.separation.mixer import plan_batch
from partwise_training.separation.sampler import CropSampler, Origin


def test_error_power_equals_that_of_the_masked_spectra(separator):
    targets = separator.transform.compute_spectrum(torch.randn(12, 2, 6144)).unflatten(0, (2, 6))
    mixture = targets.sum(dim=1)
    masks, _ = separator.estimate_filters(mixture)
    error = separator.apply_mask(mixture, masks, track_index=1) - targets[:, 1]

    power = compute_error_power(separator, masks, mixture, targets)

    expected = separator.features.pool_rows(error.square().sum(dim=(1, 3)))
    torch.testing.assert_close(power[:, 1], expected, atol=1e-3, rtol=1e-3)


def test_tracks_of_an_ambiguous_label_share_one_target(corpus):
    recordings = [replace(corpus.recordings[0], label=HARMONIC_LABEL)]
    sampler = CropSampler(recordings, BASE_TASK.parts, {Origin.RECORDED: 1}, frame_count=8192)

    _, routing = plan_batch(sampler, BASE_TASK, batch_size=1)

    assert routing[0, BASE_TASK.tracks.index("guitar")].tolist() == [0, 0, 0, 1, 1, 1]


def test_loss_is_at_its_floor_when_the_estimates_are_the_targets(separator):
    mixture = separator.transform.compute_spectrum(torch.randn(1, 2, 6144))
    targets = torch.stack(list(separator.estimate_spectra(mixture)), dim=1)

    loss = compute_loss(separator, targets, routing=torch.eye(6)[None])

    expected = reduce_error_power(torch.zeros(1, 6, BAND_COUNT, 1), separator.features.band_shares)
    torch.testing.assert_close(loss, expected, atol=1e-3, rtol=0)
