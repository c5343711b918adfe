from dataclasses import replace

from partwise_training.separation.base_task import HARMONIC_LABEL
from partwise_training.separation.conftest import SMALL_BATCH, SMALL_TASK
from partwise_training.separation.spectrum_cache import SpectrumCache


def test_every_audible_target_of_a_remix_has_a_track_routed_to_it(corpus, separator):
    labels = ("accompaniment", HARMONIC_LABEL, "guitar", "piano", "bass")
    recordings = [replace(corpus.recordings[0], label=label, song=None) for label in labels]
    corpus = replace(corpus, recordings=recordings)
    cache = SpectrumCache(corpus, SMALL_TASK, replace(SMALL_BATCH, batch_size=64), separator)

    spectra, routing = cache.draw_batch()

    is_audible = spectra.flatten(2).any(dim=2)
    assert routing.any(dim=2)[is_audible].all()
