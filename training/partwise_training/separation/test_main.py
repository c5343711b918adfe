from typer.testing import CliRunner

from partwise_training.separation import export
from partwise_training.separation.__main__ import app
from partwise_training.separation.separator import save_separator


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
