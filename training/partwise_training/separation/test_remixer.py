from dataclasses import replace

import torch

from partwise_training.separation.conftest import SMALL_BATCH
from partwise_training.separation.detail_tasks import VOCALS_TASK
from partwise_training.separation.features import describe_levels
from partwise_training.separation.remixer import Remixer

LEAD_PART = VOCALS_TASK.parts[0]


def draw_first_batch(corpus, base, part):
    return Remixer(corpus, replace(VOCALS_TASK, parts=(part,)), SMALL_BATCH, base).draw_batch()


def test_statistics_of_a_single_stem_match_the_features(corpus, separator):
    batch = draw_first_batch(corpus, separator, LEAD_PART)

    left, right, product = batch.statistics[:, 0].unbind(1)
    (mid_level, _), _, _ = describe_levels(left + right + 2 * product, left + right - 2 * product)
    torch.testing.assert_close(mid_level, batch.features[:, 0], atol=0.02, rtol=0)


def test_ambiguous_label_routes_both_tracks_to_one_target(corpus, separator):
    batch = draw_first_batch(corpus, separator, replace(LEAD_PART, tracks=VOCALS_TASK.tracks))

    assert batch.routing.tolist() == [[[1, 1], [0, 0]]] * SMALL_BATCH.batch_size
    assert not batch.statistics[:, 1].any()
