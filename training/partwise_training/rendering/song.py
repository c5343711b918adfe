"""Chooses a band and renders its aligned stems at mix levels."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from partwise_training.audio import SAMPLE_RATE, Samples
from partwise_training.rendering import effects, instrument_parts, vocal_parts
from partwise_training.rendering.arrangement import Arrangement
from partwise_training.rendering.chart import compose_chart
from partwise_training.rendering.drums import read_groove
from partwise_training.rendering.library import Library
from partwise_training.rendering.melody import compose_solo
from partwise_training.rendering.vocals import VocalTake, estimate_key

PEAK_LEVEL = 0.8
COMPRESSION_PROBABILITY = 0.4


@dataclass(frozen=True)
class Player:
    """`probability` is the share of songs with this stem; `level_db` is its mean RMS level."""

    render: Callable[[Generator, Arrangement], Samples]
    probability: float
    level_db: float
    reverb_probability: float


PLAYERS = {
    "drums": Player(instrument_parts.render_drums, 0.7, 0, 0),
    "bass": Player(instrument_parts.render_bass, 0.95, -1, 0),
    "rhythm_guitar": Player(instrument_parts.render_rhythm_guitar, 0.7, -3, 0.25),
    "lead_guitar": Player(instrument_parts.render_lead_guitar, 0.45, -3, 0.35),
    "acoustic_guitar": Player(instrument_parts.render_acoustic_guitar, 0.4, -4, 0.3),
    "piano": Player(instrument_parts.render_piano, 0.35, -4, 0.6),
    "synth": Player(instrument_parts.render_synth, 0.3, -5, 0.5),
    "strings": Player(instrument_parts.render_strings, 0.2, -6, 0.8),
    "brass": Player(instrument_parts.render_brass, 0.22, -5, 0.4),
    "sax": Player(instrument_parts.render_sax, 0.22, -4, 0.4),
    "misc": Player(instrument_parts.render_misc, 0.28, -6, 0.4),
    "lead_vocal": Player(vocal_parts.render_lead_vocal, 0.9, 1, 0.35),
    "back_vocal": Player(vocal_parts.render_back_vocal, 0.65, -5, 0.4),
}


def render_song(
    rng: Generator, library: Library, singing: Samples, labels: Sequence[str] | None = None
) -> dict[str, Samples]:
    """Return mono or stereo stems by label, as long as the mono recording `singing`.

    Without `labels`, the band is random.
    """
    song = arrange_song(rng, library, singing)
    stems = {
        label: render_stem(rng, song, player)
        for label, player in PLAYERS.items()
        if (label in labels if labels else rng.random() < player.probability)
    }
    peak = max((np.abs(stem).max() for stem in stems.values()), default=1)
    return {label: stem * np.float32(PEAK_LEVEL / peak) for label, stem in stems.items()}


def render_stem(rng: Generator, song: Arrangement, player: Player) -> Samples:
    audio = effects.equalize_audio(rng, player.render(rng, song), deviation_db=2.5)
    if rng.random() < COMPRESSION_PROBABILITY:
        audio = effects.compress_audio(rng, audio)
    if rng.random() < player.reverb_probability:
        audio = effects.add_reverb(rng, audio, rng.uniform(0.3, 2.4), rng.uniform(-18, -4))
    return effects.normalize_rms(audio, 10 ** (rng.normal(player.level_db, 2) / 20))


def arrange_song(rng: Generator, library: Library, singing: Samples) -> Arrangement:
    seconds = len(singing) / SAMPLE_RATE
    groove = read_groove(library.choose_path(rng, "grooves/*.mid"), seconds)
    take = VocalTake(singing)
    # Most lead vocals are resynthesized too, so that PSOLA artefacts do not identify backing
    # vocals. The target register is mostly male, which the recorded takes are short of.
    register_shift = np.clip(rng.uniform(52, 66) - np.median(take.contour), -9, 4)
    semitones = float(register_shift) if rng.random() < 0.7 else 0.0
    chart = compose_chart(rng, seconds, groove.tempo, estimate_key(take.contour + semitones))
    shared_melody = compose_solo(rng, chart, 55, 73, expression=rng.uniform(0, 0.4))
    return Arrangement(library, chart, groove, take, semitones, shared_melody)
