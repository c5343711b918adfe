"""One function per stem label: chooses an instrument, composes its part and processes it."""

from collections.abc import Callable, Sequence

import numpy as np
import pedalboard
from numpy.random import Generator

from partwise_training.audio import Samples
from partwise_training.rendering import accompaniment, effects, melody
from partwise_training.rendering.arrangement import BLOWN, BOWED, PLUCKED, Arrangement, play_lines
from partwise_training.rendering.chart import Chart, Note
from partwise_training.rendering.distributions import (
    choose_item,
    draw_log_uniform,
)
from partwise_training.rendering.drums import play_groove
from partwise_training.rendering.sampler import Envelope, play_notes
from partwise_training.rendering.synthesizer import design_synthesizer

Pattern = Callable[[Generator, Chart], list[Note]]

SHARED_MELODY_PROBABILITY = 0.45
KEYBOARD_PATTERNS = (
    accompaniment.compose_pad,
    accompaniment.compose_comping,
    accompaniment.compose_arpeggio,
    accompaniment.compose_stabs,
)


def render_drums(rng: Generator, song: Arrangement) -> Samples:
    audio = play_groove(rng, song.chart, song.library.choose_bank(rng, "drums"), song.groove)
    audio = effects.add_reverb(rng, audio, rng.uniform(0.25, 1.1), rng.uniform(-22, -8))
    audio = effects.apply_plugins(audio, pedalboard.HighShelfFilter(1500, rng.uniform(-9, 0)))
    return np.tanh(effects.normalize_rms(audio, draw_log_uniform(rng, 0.05, 0.5)))


def render_bass(rng: Generator, song: Arrangement) -> Samples:
    is_synthesized = rng.random() < 0.17
    bank = (
        design_synthesizer(rng, is_bass=True)
        if is_synthesized
        else song.library.choose_bank(rng, "bass")
    )
    audio = play_notes(rng, song.chart, bank, melody.compose_bass_line(rng, song.chart), PLUCKED)
    if rng.random() < 0.4:
        overdriven = effects.saturate_audio(rng, audio, rng.uniform(12, 32))
        audio = effects.normalize_rms(audio, rng.uniform(0, 0.2)) + overdriven
    return effects.apply_plugins(
        audio,
        pedalboard.HighpassFilter(25),
        pedalboard.LowShelfFilter(150, rng.uniform(4, 16)),
        pedalboard.LowpassFilter(draw_log_uniform(rng, 300, 5000)),
    )


def render_rhythm_guitar(rng: Generator, song: Arrangement) -> Samples:
    styles: Sequence[tuple[Pattern, str, tuple[float, float]]] = (
        (accompaniment.compose_strumming, "electric_guitar", (0, 24)),
        (accompaniment.compose_strumming, "electric_guitar", (18, 38)),
        (accompaniment.compose_picking, "electric_guitar", (0, 24)),
        (accompaniment.compose_stabs, "electric_guitar", (0, 22)),
        (accompaniment.compose_power_chords, "electric_guitar", (8, 34)),
        (accompaniment.compose_power_chords, "electric_guitar", (30, 52)),
        (accompaniment.compose_power_chords, "muted_guitar", (16, 48)),
    )
    compose_notes, family, drive_range_db = choose_item(rng, styles)
    notes, drive_db = compose_notes(rng, song.chart), rng.uniform(*drive_range_db)
    take_count = choose_item(rng, (1, 2, 2) if drive_db > 26 else (1, 1, 1, 2))
    takes = [_record_electric_guitar(rng, song, family, notes, drive_db) for _ in range(take_count)]
    return effects.spread_takes(rng, takes)


def render_lead_guitar(rng: Generator, song: Arrangement) -> Samples:
    lowest = int(rng.integers(48, 67))
    notes = melody.compose_solo(rng, song.chart, lowest, lowest + 19, choose_item(rng, (0.3, 1, 1)))
    if rng.random() < 0.25:
        double_stops = [note for note in notes if rng.random() < 0.3]
        notes += melody.harmonize_line(song.chart, double_stops, choose_item(rng, (-2, -3, -7)))
    return _record_electric_guitar(rng, song, "electric_guitar", notes, rng.uniform(4, 50))


def _record_electric_guitar(
    rng: Generator, song: Arrangement, family: str, notes: list[Note], drive_db: float
) -> Samples:
    direct = play_notes(rng, song.chart, song.library.choose_bank(rng, family), notes, PLUCKED)
    audio = effects.amplify_guitar(rng, direct, song.library.choose_cabinet(rng), drive_db)
    return effects.modulate_audio(rng, audio) if rng.random() < 0.25 else audio


def render_acoustic_guitar(rng: Generator, song: Arrangement) -> Samples:
    is_strummed = rng.random() < 0.65
    compose_notes = (
        accompaniment.compose_strumming if is_strummed else accompaniment.compose_picking
    )
    bank = song.library.choose_bank(rng, "acoustic_guitar")
    lines = [compose_notes(rng, song.chart)] * choose_item(rng, (1, 1, 2))
    return effects.apply_plugins(
        play_lines(rng, song, bank, lines, PLUCKED),
        pedalboard.HighpassFilter(draw_log_uniform(rng, 25, 200)),
        pedalboard.HighShelfFilter(3500, rng.uniform(-5, 13)),
    )


def render_piano(rng: Generator, song: Arrangement) -> Samples:
    chart, bank = song.chart, song.library.choose_bank(rng, "piano")
    hands = [
        accompaniment.compose_left_hand(rng, chart),
        choose_item(rng, KEYBOARD_PATTERNS)(rng, chart),
    ]
    if rng.random() < 0.4:
        hands[1] += melody.compose_solo(rng, chart, 65, 88, expression=0)
    envelope = Envelope(release=draw_log_uniform(rng, 0.08, 0.8))
    left, right = (play_notes(rng, chart, bank, notes, envelope) for notes in hands)
    width = rng.uniform(-0.6, 0.6)
    audio = rng.uniform(0.2, 1) * effects.pan_audio(left, -width) + effects.pan_audio(right, width)
    return effects.apply_plugins(audio, pedalboard.HighShelfFilter(1500, rng.uniform(-14, 2)))


def render_synth(rng: Generator, song: Arrangement) -> Samples:
    envelope = Envelope(attack=0.003, release=draw_log_uniform(rng, 0.02, 0.4))
    role = choose_item(rng, ("pad", "pad", "keys", "keys", "lead"))
    if role == "pad":
        envelope = Envelope(attack=draw_log_uniform(rng, 0.02, 0.8), release=0.6)
        notes = accompaniment.compose_pad(rng, song.chart)
    elif role == "keys":
        notes = choose_item(rng, KEYBOARD_PATTERNS)(rng, song.chart)
    else:
        notes = melody.compose_solo(rng, song.chart, 58, 86, choose_item(rng, (0, 0, 0.4)))
    is_sampled = rng.random() < 0.3
    bank = song.library.choose_bank(rng, "synth") if is_sampled else design_synthesizer(rng)
    audio = play_lines(rng, song, bank, [notes] * choose_item(rng, (1, 2, 2)), envelope)
    return effects.modulate_audio(rng, audio) if rng.random() < 0.5 else audio


def render_strings(rng: Generator, song: Arrangement) -> Samples:
    return _render_section(rng, song, "strings", BOWED, [accompaniment.compose_pad] * 2)


def render_brass(rng: Generator, song: Arrangement) -> Samples:
    patterns = [choose_item(rng, (accompaniment.compose_pad, accompaniment.compose_stabs))]
    return _render_section(rng, song, "brass", BLOWN, patterns)


def render_sax(rng: Generator, song: Arrangement) -> Samples:
    return _render_section(rng, song, "sax", BLOWN, [])


def render_misc(rng: Generator, song: Arrangement) -> Samples:
    family = choose_item(rng, ("organ", "organ", "mallet", "woodwind"))
    if family == "woodwind":
        return _render_section(rng, song, family, BLOWN, [])
    notes = choose_item(rng, KEYBOARD_PATTERNS)(rng, song.chart)
    bank = song.library.choose_bank(rng, family)
    if family == "mallet":
        return play_notes(rng, song.chart, bank, notes, Envelope(release=0.8))
    return play_lines(rng, song, bank, [notes] * choose_item(rng, (1, 2)), PLUCKED)


def _render_section(
    rng: Generator, song: Arrangement, family: str, envelope: Envelope, patterns: Sequence[Pattern]
) -> Samples:
    """Play one of the chordal `patterns` or, with the weight of two patterns, a melody."""
    bank = song.library.choose_bank(rng, family)
    if rng.integers(len(patterns) + 2) >= 2:
        lines = [choose_item(rng, patterns)(rng, song.chart)] * 2
    else:
        center = int(np.median(bank.root_pitches) + rng.integers(-4, 5))
        notes = _compose_section_melody(rng, song, center)
        voices = choose_item(rng, ((0,), (0,), (0,), (0, -2), (0, -2, -5)))
        lines = [melody.harmonize_line(song.chart, notes, scale_steps) for scale_steps in voices]
    return play_lines(rng, song, bank, lines, envelope)


def _compose_section_melody(rng: Generator, song: Arrangement, center: int) -> list[Note]:
    """Return a solo around the pitch `center`, or a line parallel to the other sections'."""
    if rng.random() < SHARED_MELODY_PROBABILITY:
        return melody.center_line(song.chart, song.shared_melody, center)
    return melody.compose_solo(rng, song.chart, center - 9, center + 9, rng.uniform(0, 0.6))
