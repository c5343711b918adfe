"""What a separation model learns: which stem labels go to which output tracks."""

from dataclasses import dataclass

from partwise_training.separation.hybrid_network import HybridNetworkSize
from partwise_training.separation.note_network import NoteNetworkSize


@dataclass(frozen=True)
class Production:
    """How an instrument is typically processed in a mix. Effect settings are drawn from it."""

    semitone_range: tuple[float, float] = (-4.0, 4.0)
    # Shifts by whole semitones, so that the partials of unrelated stems overlap as in real music.
    keeps_tuning: bool = False
    drive_probability: float = 0.15
    maximum_drive_db: float = 0.0
    doubling_probability: float = 0.0
    reverb_probability: float = 0.5
    pan_deviation: float = 0.4  # Standard deviation; a pan of 1 is hard right.


@dataclass(frozen=True)
class Part:
    """One player of a training mixture, drawn from the recordings that have one of `labels`.

    With several `tracks` the label is ambiguous, and only the sum of those tracks is supervised.
    Parts may share labels, as two guitarists do.
    """

    tracks: tuple[str, ...]
    labels: tuple[str, ...]
    probability: float
    level_db: float
    production: Production


@dataclass(frozen=True)
class Task:
    """A model to train. A detail task splits the base model's `parent` track.

    The last of `tracks` is exported as the remainder. `aligned_share` is the share of mixtures
    that start from the stems of one song; the rest combine unrelated recordings.
    """

    name: str
    tracks: tuple[str, ...]
    parts: tuple[Part, ...]
    size: HybridNetworkSize | NoteNetworkSize
    parent: str | None = None
    aligned_share: float = 0.5
    solo_weight: float = 1.0  # Of a source of solo recordings, relative to a song.
    mean_crop_capacity: float = 5.5  # Crops rendered per mixture.
