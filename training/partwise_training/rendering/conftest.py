import mido
import numpy as np
import pytest

from partwise_training.audio import SAMPLE_RATE, write_audio
from partwise_training.rendering.chart import Chart, Chord
from partwise_training.rendering.library import Library

FAMILIES = (
    *("acoustic_guitar", "bass", "brass", "choir", "drums", "electric_guitar", "mallet"),
    *("muted_guitar", "organ", "piano", "sax", "strings", "synth", "woodwind"),
)


def create_tone(pitch, seconds):
    phases = 2 * np.pi * 440 * 2 ** ((pitch - 69) / 12) * np.arange(0, seconds, 1 / SAMPLE_RATE)
    harmonics = [np.sin(number * phases) / number for number in range(1, 9)]
    return (0.3 * sum(harmonics)).astype(np.float32)


def measure_pitch(audio):
    spectrum = np.abs(np.fft.rfft(audio * np.hanning(len(audio)), 8 * SAMPLE_RATE))
    return 69 + 12 * np.log2(spectrum.argmax() / 8 / 440)


@pytest.fixture
def rng():
    return np.random.default_rng(0)


@pytest.fixture
def chart():
    chords = (Chord((0, 4, 7)), Chord((9, 0, 4)))
    return Chart(
        seconds=4, tempo=120, tonic=0, tuning=0, swing=0, steps_per_chord=16, chords=chords
    )


@pytest.fixture(scope="session")
def library(tmp_path_factory):
    """One tone per family, a flat cabinet and one bar of kick and snare at 120 bpm."""
    directory = tmp_path_factory.mktemp("library")
    for family in FAMILIES:
        write_audio(directory / "instruments" / family / "tone" / "60-0.wav", create_tone(60, 1))
    write_audio(directory / "cabinets" / "flat.wav", np.array([0.5, 0], dtype=np.float32))
    groove = mido.MidiFile()
    groove.add_track().extend(
        mido.Message("note_on", note=note, velocity=100, time=ticks)
        for note, ticks in ((36, 0), (38, 480), (36, 480), (38, 480))
    )
    (directory / "grooves").mkdir()
    groove.save(directory / "grooves" / "backbeat.mid")
    return Library(directory)
