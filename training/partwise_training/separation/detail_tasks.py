"""The three detail tasks. Low part probabilities leave most instruments out of most mixtures."""

from dataclasses import replace
from typing import Literal

from partwise_training.separation import base_task
from partwise_training.separation.note_network import NoteNetworkSize
from partwise_training.separation.task import Part, Task

REMAINDER = "remaining_other"
NETWORK_SIZE = NoteNetworkSize(pitch_channel_count=24, note_channel_count=64)

ELECTRIC_GUITAR = replace(base_task.ELECTRIC_GUITAR, semitone_range=(-5.0, 3.0), keeps_tuning=True)
LEAD_GUITAR = replace(ELECTRIC_GUITAR, doubling_probability=0.08, pan_deviation=0.4)
ACOUSTIC_GUITAR = replace(base_task.ACOUSTIC_GUITAR, semitone_range=(-5.0, 3.0), keeps_tuning=True)
OTHER = replace(base_task.OTHER, keeps_tuning=True)
HORN = replace(OTHER, doubling_probability=0.08)
LEAD_VOCAL = replace(base_task.VOCALS, doubling_probability=0.03, keeps_tuning=True)
BACKING_VOCALS = replace(base_task.BACKING_VOCALS, keeps_tuning=True)

GUITAR_TASK = Task(
    name="guitar",
    parent="guitar",
    tracks=("lead_guitar", "acoustic_guitar", REMAINDER),
    parts=(
        Part(("lead_guitar",), ("lead_guitar",), 0.55, -2.0, LEAD_GUITAR),
        Part(("acoustic_guitar",), ("acoustic_guitar",), 0.55, -3.0, ACOUSTIC_GUITAR),
        Part((REMAINDER,), ("rhythm_guitar",), 0.45, -2.0, ELECTRIC_GUITAR),
        Part((REMAINDER,), ("rhythm_guitar",), 0.1, -4.0, ELECTRIC_GUITAR),
        Part(("lead_guitar", REMAINDER), ("electric_guitar",), 0.35, -2.0, ELECTRIC_GUITAR),
    ),
    size=NETWORK_SIZE,
    aligned_share=0.5,
    solo_weight=2.5,
)

OTHER_TASK = Task(
    name="other",
    parent="other",
    tracks=("strings", "synth", "brass", "sax", REMAINDER),
    parts=(
        Part(("strings",), ("strings",), 0.4, -3.0, OTHER),
        Part(("synth",), ("synth",), 0.4, -3.0, OTHER),
        Part(("brass",), ("brass",), 0.4, -3.0, HORN),
        Part(("sax",), ("sax",), 0.4, -3.0, HORN),
        Part((REMAINDER,), ("misc",), 0.4, -3.0, OTHER),
    ),
    size=NETWORK_SIZE,
    aligned_share=0.3,
)

VOCALS_TASK = Task(
    name="vocals",
    parent="vocals",
    tracks=("lead_vocal", "back_vocal"),
    parts=(
        Part(("lead_vocal",), ("lead_vocal",), 1.0, 1.0, LEAD_VOCAL),
        Part(("back_vocal",), ("back_vocal",), 0.5, -6.0, BACKING_VOCALS),
        # A second soloist, who differs from the lead only in level and stereo position.
        Part(("back_vocal",), ("lead_vocal",), 0.3, -4.0, BACKING_VOCALS),
    ),
    size=NETWORK_SIZE,
    aligned_share=0.75,
)

DetailTaskName = Literal["guitar", "other", "vocals"]
DETAIL_TASKS = {task.name: task for task in (GUITAR_TASK, OTHER_TASK, VOCALS_TASK)}
