from partwise_training.separation.conftest import SMALL_BATCH
from partwise_training.separation.detail_tasks import VOCALS_TASK
from partwise_training.separation.harmonic_filters import BIN_HZ
from partwise_training.separation.stem_cache import StemCache


def test_leakage_comes_from_the_accompaniment(corpus, separator):
    cache = StemCache(corpus, VOCALS_TASK, SMALL_BATCH, separator)

    for _ in range(2):
        cache.render_mixtures()

    leakage = max(cache.leakages, key=lambda stem: stem.gain)
    assert BIN_HZ * leakage.statistics[:2].sum(dim=(0, 2)).argmax() < 400
