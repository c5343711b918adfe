import pytest
from torch import nn

from partwise_training.averaging import WeightAverage, average_models


def test_average_settles_between_alternating_weights():
    model = nn.Linear(1, 1)
    average = WeightAverage(model, decay=0.99)

    for step in range(1000):
        nn.init.constant_(model.weight, 4 + 2 * (step % 2))
        average.update()

    assert average.model.weight.item() == pytest.approx(5, abs=0.02)


def test_average_of_models_has_their_mean_weights():
    models = [nn.Linear(1, 1) for _ in range(3)]
    for model, weight in zip(models, (1, 2, 6), strict=True):
        nn.init.constant_(model.weight, weight)

    assert average_models(models).weight.item() == 3


def test_average_of_models_has_their_mean_normalization_statistics():
    models = [nn.BatchNorm1d(1) for _ in range(2)]
    models[1].running_var.fill_(3)

    assert average_models(models).running_var.item() == 2
