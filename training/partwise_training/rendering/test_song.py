import numpy as np
import pytest

from partwise_training.rendering.conftest import create_tone
from partwise_training.rendering.library import Library
from partwise_training.rendering.song import PLAYERS, arrange_song, render_song, render_stem

SINGING = create_tone(57, 2)


@pytest.mark.parametrize("label", PLAYERS)
def test_stem_is_audible_and_as_long_as_the_singing(rng, library, label):
    stem = render_stem(rng, arrange_song(rng, library, SINGING), PLAYERS[label])

    assert stem.shape in {SINGING.shape, (*SINGING.shape, 2)}
    assert stem.dtype == np.float32
    assert stem.std() > 0.1


def test_stems_do_not_clip(rng, library):
    stems = render_song(rng, library, SINGING)

    assert max(np.abs(stem).max() for stem in stems.values()) < 1


def test_labels_select_the_stems(rng, library):
    assert set(render_song(rng, library, SINGING, ["brass", "sax"])) == {"brass", "sax"}


def test_incomplete_library_error_names_the_missing_files(rng, tmp_path):
    with pytest.raises(FileNotFoundError, match="grooves"):
        render_song(rng, Library(tmp_path), SINGING)
