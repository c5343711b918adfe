import torch

from partwise_training.harmony.augmentation import transpose_batch
from partwise_training.harmony.dataset import list_examples
from partwise_training.harmony.vocabulary import NO_CHORD, encode_chord, encode_key


def test_excerpts_of_a_piece_are_on_one_side_of_the_split(tmp_path):
    (tmp_path / "recordings").mkdir()
    for index in range(200):
        (tmp_path / f"recordings/song-{index // 2}.{index % 2}.npz").touch()

    training_pieces, held_out_pieces = (
        {path.name.split(".")[0] for path in list_examples(tmp_path, is_held_out)}
        for is_held_out in (False, True)
    )

    assert held_out_pieces
    assert training_pieces.isdisjoint(held_out_pieces)


def test_beat_targets_stay_on_the_onsets_at_any_speed(dataset):
    batch = dataset.sample_batch(16)
    strongest_onsets = batch.rhythm.sum(2).diff().argmax(1, keepdim=True) + 1

    assert batch.beat.gather(1, strongest_onsets).min() > 0.5


def test_frames_outside_the_example_have_no_chord_and_no_key(dataset):
    batch = dataset.sample_batch(16)
    is_silent = batch.pitch.sum(2) == 0

    assert batch.chord[is_silent].unique().tolist() == [NO_CHORD]
    assert not batch.key[is_silent].any()


def test_transposition_moves_the_spectrogram_and_the_labels_together(dataset):
    batch = transpose_batch(dataset.sample_batch(1), torch.tensor([[[4.0]]]))

    assert batch.pitch.sum(1).argmax() // 3 % 12 == 1
    assert batch.chord.unique().tolist() == [encode_chord(1, "min"), NO_CHORD]
    assert batch.bass.min() == 1
    assert batch.key.sum(1).argmax() == encode_key(1, is_minor=True)
