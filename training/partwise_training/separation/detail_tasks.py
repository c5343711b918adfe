"""The three detail tasks. Low part probabilities leave most instruments out of most mixtures."""

from dataclasses import replace

from partwise_training.separation.base_task import (
    ACOUSTIC_GUITAR,
    BACKING_VOCALS,
    BASE_TASK,
    ELECTRIC_GUITAR,
    OTHER,
    VOCALS,
)
from partwise_training.separation.task import Part, Task

REMAINDER = "remaining_other"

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
    size=BASE_TASK.size,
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
    size=BASE_TASK.size,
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
    size=BASE_TASK.size,
    aligned_share=0.7,
)

DETAIL_TASKS = (GUITAR_TASK, OTHER_TASK, VOCALS_TASK)
