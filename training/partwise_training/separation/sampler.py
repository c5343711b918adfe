"""Chooses the crops of each training mixture. No audio is touched here."""

import random
from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from enum import Enum, auto
from itertools import accumulate
from typing import NamedTuple

from partwise_training.audio import SAMPLE_RATE
from partwise_training.separation.corpus import ACTIVITY_BLOCK_LENGTH, Recording
from partwise_training.separation.task import Part

RENDERED_SOURCE_PREFIX = "rendered"
MODEL_LABELLED_SOURCE = "model-labelled"
DURATION_EXPONENT = 0.4
STEM_KEEP_PROBABILITY = 0.85
STEM_ADD_FACTOR = 0.7
SPARSE_MIXTURE_PROBABILITY = 0.1
SUBMIX_OVERLAP_PROBABILITY = 0.25
ALIGNED_LEVEL_DEVIATION_DB = 3.0
RANDOM_LEVEL_DEVIATION_DB = 4.0


class Origin(Enum):
    RECORDED = auto()
    RENDERED = auto()
    MODEL_LABELLED = auto()


class Crop(NamedTuple):
    recording: Recording
    part: Part
    start_seconds: float
    speed: float
    gain: float


def get_origin(recording: Recording) -> Origin:
    if recording.source == MODEL_LABELLED_SOURCE:
        return Origin.MODEL_LABELLED
    is_rendered = recording.source.startswith(RENDERED_SOURCE_PREFIX)
    return Origin.RENDERED if is_rendered else Origin.RECORDED


class RecordingPool:
    """Draws recordings so that each origin gets its share and no long source dominates.

    A song, or a source of solo recordings, is weighted by a fractional power of its duration.
    A source has several players, so its weight is multiplied by `solo_weight`.
    """

    def __init__(
        self,
        recordings: Sequence[Recording],
        shares: Mapping[Origin, float],
        solo_weight: float = 1.0,
    ) -> None:
        self.recordings = recordings
        groups = [(each.song or each.source, each.label) for each in recordings]
        group_lengths: Counter[tuple[str, str]] = Counter()
        for recording, group in zip(recordings, groups, strict=True):
            group_lengths[group] += recording.frame_count
        weights = []
        for recording, group in zip(recordings, groups, strict=True):
            weight = recording.frame_count * group_lengths[group] ** (DURATION_EXPONENT - 1)
            weights.append((get_origin(recording), weight * (1 if recording.song else solo_weight)))
        totals: dict[Origin, float] = defaultdict(float)
        for origin, weight in weights:
            totals[origin] += weight
        self._cumulative_weights = list(
            accumulate(shares[origin] * weight / totals[origin] for origin, weight in weights)
        )

    def draw_recording(self) -> Recording:
        return random.choices(self.recordings, cum_weights=self._cumulative_weights)[0]


def draw_gain(mean_db: float, deviation_db: float) -> float:
    return float(10 ** (random.gauss(mean_db, deviation_db) / 20))


class CropSampler:
    def __init__(
        self,
        recordings: Sequence[Recording],
        parts: Sequence[Part],
        shares: Mapping[Origin, float],
        frame_count: int,
        solo_weight: float = 1.0,
    ) -> None:
        self._seconds = frame_count / SAMPLE_RATE
        self._parts_by_label = {label: part for part in reversed(parts) for label in part.labels}
        usable = [
            each
            for each in recordings
            if each.label in self._parts_by_label and shares[get_origin(each)] > 0
        ]
        self._part_pools = [
            (part, RecordingPool(matching, shares, solo_weight))
            for part in parts
            if (matching := [each for each in usable if each.label in part.labels])
        ]
        self._songs: dict[str | None, list[Recording]] = defaultdict(list)
        for recording in usable:
            self._songs[recording.song].append(recording)
        supervised = [each for each in usable if self._parts_by_label[each.label].tracks]
        if not supervised:
            labels = sorted({label for part in parts if part.tracks for label in part.labels})
            raise ValueError(f"The corpus has no recording with a label in {labels}")
        song_stems = [each for each in supervised if each.song]
        self._song_stem_pool = RecordingPool(song_stems, shares, solo_weight)

    def draw_mixture(self, is_aligned: bool) -> list[Crop]:
        """Return crops of which at least one belongs to an output track."""
        crops: list[Crop] = []
        while not any(crop.part.tracks for crop in crops):
            if is_aligned and self._song_stem_pool.recordings:
                crops = self._draw_song()
            else:
                crops = self._draw_unrelated_parts()
            if random.random() < SPARSE_MIXTURE_PROBABILITY:
                crops = random.sample(crops, min(len(crops), random.randint(1, 3)))
        return crops

    def _draw_unrelated_parts(self) -> list[Crop]:
        """Draw each part independently. A submix usually replaces the parts that it contains."""
        drawn = [entry for entry in self._part_pools if random.random() < entry[0].probability]
        return [
            self._draw_crop(part, pool)
            for part, pool in drawn
            if not any(part.tracks and set(part.tracks) < set(other.tracks) for other, _ in drawn)
            or random.random() < SUBMIX_OVERLAP_PROBABILITY
        ]

    def _draw_song(self) -> list[Crop]:
        """Take most stems of one song, then add unrelated parts for some of the missing tracks."""
        anchor = self._song_stem_pool.draw_recording()
        start_seconds, speed = self._draw_timing(anchor, self._parts_by_label[anchor.label])
        stems = self._songs[anchor.song]
        song_gain = 1 / max(stem.active_rms for stem in stems)
        crops = []
        for stem in stems:
            if random.random() < STEM_KEEP_PROBABILITY:
                gain = song_gain * draw_gain(2.0, ALIGNED_LEVEL_DEVIATION_DB)
                crops.append(
                    Crop(stem, self._parts_by_label[stem.label], start_seconds, speed, gain)
                )
        present_tracks = {track for crop in crops for track in crop.part.tracks}
        return crops + [
            self._draw_crop(part, pool)
            for part, pool in self._part_pools
            if part.tracks
            and present_tracks.isdisjoint(part.tracks)
            and random.random() < STEM_ADD_FACTOR * part.probability
        ]

    def _draw_crop(self, part: Part, pool: RecordingPool) -> Crop:
        recording = pool.draw_recording()
        gain = draw_gain(part.level_db, RANDOM_LEVEL_DEVIATION_DB) / recording.active_rms
        return Crop(recording, part, *self._draw_timing(recording, part), gain)

    def _draw_timing(self, recording: Recording, part: Part) -> tuple[float, float]:
        """Return the start and the playback speed of a crop that covers an audible block."""
        semitones = random.triangular(*part.production.semitone_range, 0.0)
        speed = 2 ** ((round(semitones) if part.production.keeps_tuning else semitones) / 12)
        span = self._seconds * speed * recording.sample_rate
        centre = (random.choice(recording.active_blocks) + 0.5) * ACTIVITY_BLOCK_LENGTH
        earliest = max(0.0, centre - span)
        latest = max(earliest, min(centre, recording.frame_count - span))
        return random.uniform(earliest, latest) / recording.sample_rate, speed
