import torch

from partwise_training.harmony.network import HarmonyNetwork
from partwise_training.harmony.training import compute_losses, load_network, train_network
from partwise_training.harmony.vocabulary import UNLABELLED


def test_unlabelled_frames_have_no_loss(dataset):
    batch = dataset.sample_batch(1)
    classes = torch.full_like(batch.chord, UNLABELLED)
    batch = batch._replace(
        beat_weight=0 * batch.beat_weight, chord=classes, bass=classes, key=0 * batch.key
    )

    losses = compute_losses(HarmonyNetwork()(batch.rhythm, batch.pitch), batch)

    assert {loss.item() for loss in losses.values()} == {0}


def test_training_saves_updated_finite_weights(dataset, tmp_path):
    network = HarmonyNetwork()
    initial_bias = network.chord_head.bias.clone()

    train_network(
        network,
        dataset,
        tmp_path / "harmony.pt",
        duration_seconds=1e-6,
        batch_size=2,
        learning_rate=0.01,
    )

    saved_network = load_network(tmp_path / "harmony.pt")
    assert not saved_network.chord_head.bias.equal(initial_bias)
    assert all(parameter.isfinite().all() for parameter in saved_network.parameters())
