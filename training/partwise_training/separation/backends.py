"""Two ways to separate audio for evaluation: a checkpoint in PyTorch, or the app's own code."""

import subprocess
import tempfile
from collections.abc import Callable, Iterator, Sequence
from pathlib import Path

import torch
import torch.nn.functional as F

from partwise_training.audio import Samples, read_audio, write_audio
from partwise_training.paths import REPOSITORY_DIRECTORY
from partwise_training.separation.separator import CHUNK_FRAME_COUNT, Separator

Tracks = dict[str, Samples]
Backend = Callable[[Sequence[Samples]], Iterator[Tracks]]


@torch.no_grad()
def separate_with_pytorch(separator: Separator, mixtures: Sequence[Samples]) -> Iterator[Tracks]:
    """Separate in zero-padded chunks of the app's length, without its overlap."""
    for mixture in mixtures:
        audio = torch.from_numpy(mixture).T.to(separator.row_bands.device)
        chunks = F.pad(audio, (0, -len(mixture) % CHUNK_FRAME_COUNT)).split(CHUNK_FRAME_COUNT, 1)
        tracks = torch.cat([separator(chunk[None])[0] for chunk in chunks], dim=2)
        yield dict(zip(separator.tracks, tracks.mT[:, : len(mixture)].cpu().numpy(), strict=True))


def separate_with_app(mixtures: Sequence[Samples], parent: str | None = None) -> Iterator[Tracks]:
    """Run `npm run separate` on the exported base model, or on the detail model of `parent`."""
    with tempfile.TemporaryDirectory() as directory:
        paths = [Path(directory, f"{index}.wav") for index in range(len(mixtures))]
        for path, mixture in zip(paths, mixtures, strict=True):
            write_audio(path, mixture)
        command = ["npm", "run", "--silent", "separate", "--", "--output-directory", directory]
        command += ["--detail", parent] if parent else []
        subprocess.run(
            [*command, *paths], cwd=REPOSITORY_DIRECTORY, stdout=subprocess.DEVNULL, check=True
        )
        for path in paths:
            yield {track.stem: read_audio(track) for track in path.with_suffix("").glob("*.wav")}
