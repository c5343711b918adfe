import torch

from partwise_training.harmony.pitch_class_convolution import PitchClassConvolution

FEATURES = torch.randn(2, 8, 12, 5, generator=torch.Generator().manual_seed(0))


def test_training_and_evaluation_give_the_same_output():
    convolution = PitchClassConvolution(8)

    torch.testing.assert_close(convolution.train()(FEATURES), convolution.eval()(FEATURES))


def test_transposed_input_gives_transposed_output():
    convolution = PitchClassConvolution(8).eval()

    torch.testing.assert_close(convolution(FEATURES.roll(5, 2)), convolution(FEATURES).roll(5, 2))
