from dataclasses import replace

import pytest

from partwise_training.separation.base_task import BASE_TASK
from partwise_training.separation.corpus import Recording
from partwise_training.separation.sampler import CropSampler, Origin, RecordingPool

SHARES = {Origin.RECORDED: 0.75, Origin.RENDERED: 0.25}


def create_recording(label="bass", song=None, source="band"):
    return Recording(label, song, source, 48_000, 0, 480_000, 1000.0, active_blocks=[3, 9])


def test_rendered_share_does_not_depend_on_the_amount_rendered():
    pool = RecordingPool([create_recording(), *[create_recording(source="rendered")] * 50], SHARES)

    sources = [pool.draw_recording().source for _ in range(2000)]

    assert sources.count("rendered") / len(sources) == pytest.approx(0.25, abs=0.03)


def test_stems_of_an_aligned_mixture_share_their_timing():
    recordings = [create_recording(label, song="song") for label in ("synth", "brass", "sax")]
    sampler = CropSampler(recordings, BASE_TASK.parts, SHARES, frame_count=8192)

    crops = max((sampler.draw_mixture(is_aligned=True) for _ in range(10)), key=len)

    assert len(crops) == 3
    assert len({(crop.start_seconds, crop.speed) for crop in crops}) == 1


def test_corpus_without_a_label_of_the_task_is_rejected():
    with pytest.raises(ValueError, match="no recording with a label"):
        CropSampler([create_recording("mixture")], BASE_TASK.parts, SHARES, frame_count=8192)


def test_solo_weight_favors_a_solo_source_over_a_song():
    stem = replace(create_recording(), song="song")
    pool = RecordingPool([stem, replace(stem, song=None)], SHARES, solo_weight=3)

    solo_count = sum(pool.draw_recording().song is None for _ in range(2000))

    assert solo_count / 2000 == pytest.approx(0.75, abs=0.03)
