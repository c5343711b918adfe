from typer.testing import CliRunner

from partwise_training.separation import export
from partwise_training.separation.__main__ import app
from partwise_training.separation.separator import BaseSeparator, load_separator, save_separator


def test_build_exports_weights_trained_on_the_stems(
    stems_directory, separator, tmp_path, monkeypatch
):
    exported = {}
    monkeypatch.setattr(
        export, "export_separator", lambda model, path: exported.update({path: model})
    )
    save_separator(tmp_path / "start.pt", separator)
    options = ["--output-directory", tmp_path / "run", "--resume-from", tmp_path / "start.pt"]

    arguments = ["build", stems_directory, *options, "--minutes", 0.001]
    CliRunner().invoke(app, list(map(str, arguments)), catch_exceptions=False)

    bias = exported[tmp_path / "run/base.tflite"].network.bands.output.bias
    assert not bias.equal(separator.network.bands.output.bias)


def average_checkpoints(separators, directory):
    paths = [directory / f"{index}.pt" for index in range(len(separators))]
    for path, separator in zip(paths, separators, strict=True):
        save_separator(path, separator)
    arguments = ["average", *paths, "--output-checkpoint", directory / "average.pt"]
    return CliRunner().invoke(app, list(map(str, arguments)), catch_exceptions=False)


def test_average_writes_the_mean_of_the_checkpoints(separator, tmp_path):
    separators = [separator, BaseSeparator(separator.tracks, separator.size)]

    average_checkpoints(separators, tmp_path)

    first, second = (each.network.bands.output.bias for each in separators)
    average = load_separator(tmp_path / "average.pt")
    assert average.network.bands.output.bias.allclose((first + second) / 2)


def test_average_rejects_checkpoints_with_different_tracks(separator, tmp_path):
    reordered = BaseSeparator(separator.tracks[::-1], separator.size)

    result = average_checkpoints([separator, reordered], tmp_path)

    assert "checkpoints differ" in result.output
    assert not (tmp_path / "average.pt").exists()
