"""The six-stem task."""

from partwise_training.separation.hybrid_network import HybridNetworkSize
from partwise_training.separation.network import NetworkSize
from partwise_training.separation.task import Part, Production, Task

VOCALS = Production(
    semitone_range=(-5.0, 3.0),
    drive_probability=0.25,
    doubling_probability=0.15,
    reverb_probability=0.7,
    pan_deviation=0.06,
)
BACKING_VOCALS = Production(doubling_probability=0.5, reverb_probability=0.7)
DRUMS = Production(semitone_range=(-5.0, 5.0), drive_probability=0.3, pan_deviation=0.06)
BASS = Production(
    drive_probability=0.35, maximum_drive_db=14.0, reverb_probability=0.1, pan_deviation=0.04
)
ELECTRIC_GUITAR = Production(
    drive_probability=0.3, maximum_drive_db=24.0, doubling_probability=0.3, pan_deviation=0.6
)
ACOUSTIC_GUITAR = Production(drive_probability=0.1, doubling_probability=0.2, pan_deviation=0.5)
PIANO = Production(doubling_probability=0.05, pan_deviation=0.3)
OTHER = Production(doubling_probability=0.2, reverb_probability=0.7)
SUBMIX = Production(reverb_probability=0.3, pan_deviation=0.15)

HARMONIC_TRACKS = ("guitar", "piano", "other")
INSTRUMENT_TRACKS = ("drums", "bass", *HARMONIC_TRACKS)
HARMONIC_LABEL = "guitar_piano_other"
ELECTRIC_GUITAR_LABELS = ("guitar", "electric_guitar", "rhythm_guitar", "lead_guitar")
OTHER_LABELS = ("other", "strings", "synth", "brass", "sax", "misc")

BASE_TASK = Task(
    name="base",
    tracks=("vocals", *INSTRUMENT_TRACKS),
    parts=(
        Part(("vocals",), ("vocals", "lead_vocal"), 0.8, 0.0, VOCALS),
        Part(("vocals",), ("vocals", "back_vocal"), 0.15, -7.0, BACKING_VOCALS),
        Part(("drums",), ("drums",), 0.85, -1.0, DRUMS),
        Part(("bass",), ("bass",), 0.85, -1.0, BASS),
        Part(("guitar",), ELECTRIC_GUITAR_LABELS, 0.55, -2.0, ELECTRIC_GUITAR),
        Part(("guitar",), ELECTRIC_GUITAR_LABELS, 0.2, -4.0, ELECTRIC_GUITAR),
        Part(("guitar",), ("acoustic_guitar",), 0.25, -3.0, ACOUSTIC_GUITAR),
        Part(("piano",), ("piano",), 0.38, -4.0, PIANO),
        Part(("other",), OTHER_LABELS, 0.35, -4.0, OTHER),
        Part(("other",), OTHER_LABELS, 0.1, -6.0, OTHER),
        Part(HARMONIC_TRACKS, (HARMONIC_LABEL,), 0.25, -1.0, SUBMIX),
        Part(INSTRUMENT_TRACKS, ("accompaniment",), 0.1, 3.0, SUBMIX),
    ),
    size=HybridNetworkSize(
        full_band=NetworkSize(channel_counts=(16, 24, 48, 128), block_count=4),
        low_band=NetworkSize(channel_counts=(32, 64, 96, 160), block_count=3),
    ),
    aligned_share=0.55,
    solo_weight=2.5,
    mean_crop_capacity=5.0,
)
