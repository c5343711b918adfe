"""The inputs and envelopes that the instrument and vocal parts share."""

from dataclasses import dataclass

from numpy.random import Generator

from partwise_training.audio import Samples
from partwise_training.rendering import effects
from partwise_training.rendering.chart import Chart, Note
from partwise_training.rendering.drums import Groove
from partwise_training.rendering.library import Library
from partwise_training.rendering.sampler import Envelope, SampleBank, play_notes
from partwise_training.rendering.vocals import VocalTake

PLUCKED = Envelope()
BLOWN = Envelope(attack=0.01, release=0.05, swell=0.3)
BOWED = Envelope(attack=0.08, release=0.3, swell=0.35)


@dataclass(frozen=True)
class Arrangement:
    """The inputs of every part.

    The lead singer is `take` moved by `vocal_semitones`. Several sections may play `shared_melody`.
    """

    library: Library
    chart: Chart
    groove: Groove
    take: VocalTake
    vocal_semitones: float
    shared_melody: list[Note]


def play_lines(
    rng: Generator, song: Arrangement, bank: SampleBank, lines: list[list[Note]], envelope: Envelope
) -> Samples:
    takes = [play_notes(rng, song.chart, bank, notes, envelope) for notes in lines]
    return effects.spread_takes(rng, takes)
