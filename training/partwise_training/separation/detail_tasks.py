"""The three detail tasks. Low part probabilities leave most instruments out of most mixtures."""

from dataclasses import replace
from typing import Literal

from partwise_training.separation.base_task import (
    ACOUSTIC_GUITAR,
    BACKING_VOCALS,
    ELECTRIC_GUITAR,
    OTHER,
    VOCALS,
)
from partwise_training.separation.pitch_network import PitchNetworkSize
from partwise_training.separation.task import Part, Task

REMAINDER = "remaining_other"
NETWORK_SIZE = PitchNetworkSize(pitch_channel_count=16, frame_channel_count=96)

LEAD_GUITAR = replace(ELECTRIC_GUITAR, doubling_probability=0.08, pan_deviation=0.4)
LEAD_VOCAL = replace(VOCALS, doubling_probability=0.03)
HORN = replace(OTHER, doubling_probability=0.08)

GUITAR_TASK = Task(
    name="guitar",
    parent="guitar",
    tracks=("lead_guitar", "acoustic_guitar", REMAINDER),
    parts=(
        Part(("lead_guitar",), ("lead_guitar",), 0.55, -2.0, LEAD_GUITAR),
        Part(("acoustic_guitar",), ("acoustic_guitar",), 0.55, -3.0, ACOUSTIC_GUITAR),
        Part((REMAINDER,), ("rhythm_guitar",), 0.55, -2.0, ELECTRIC_GUITAR),
        Part((REMAINDER,), ("rhythm_guitar",), 0.1, -4.0, ELECTRIC_GUITAR),
        Part(("lead_guitar", REMAINDER), ("electric_guitar",), 0.15, -2.0, ELECTRIC_GUITAR),
    ),
    size=NETWORK_SIZE,
    aligned_share=0.4,
)

OTHER_TASK = Task(
    name="other",
    parent="other",
    tracks=("strings", "synth", "brass", "sax", REMAINDER),
    parts=(
        Part(("strings",), ("strings",), 0.35, -3.0, OTHER),
        Part(("synth",), ("synth",), 0.35, -3.0, OTHER),
        Part(("brass",), ("brass",), 0.35, -3.0, HORN),
        Part(("sax",), ("sax",), 0.35, -3.0, HORN),
        Part((REMAINDER,), ("misc",), 0.35, -3.0, OTHER),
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
    ),
    size=NETWORK_SIZE,
    aligned_share=0.85,
)

DetailTaskName = Literal["guitar", "other", "vocals"]
DETAIL_TASKS = {task.name: task for task in (GUITAR_TASK, OTHER_TASK, VOCALS_TASK)}
