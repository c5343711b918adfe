import pytest
from torch import nn

from partwise_training.averaging import WeightAverage


def test_average_settles_between_alternating_weights():
    model = nn.Linear(1, 1)
    average = WeightAverage(model, decay=0.99)

    for step in range(1000):
        nn.init.constant_(model.weight, 4 + 2 * (step % 2))
        average.update()

    assert average.model.weight.item() == pytest.approx(5, abs=0.02)
