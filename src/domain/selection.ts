import { clamp, minBy } from 'es-toolkit';
import type { Beat } from './chords';
import { MIN_LOOP_DURATION_MS, type TimeRange } from './loops';

/** Half a beat at 50 BPM. A position further from every beat is in a passage without beats. */
export const MAX_SNAP_DISTANCE_MS = 600;

export type RangeBoundary = keyof TimeRange;

export const RANGE_BOUNDARIES = ['startMs', 'endMs'] as const;

export const BOUNDARY_NAMES: Record<RangeBoundary, string> = {
  startMs: 'A',
  endMs: 'B',
};

export function getRangeDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

/** A range includes `startMs` and excludes `endMs`. */
export function containsTime(range: TimeRange, timeMs: number): boolean {
  return timeMs >= range.startMs && timeMs < range.endMs;
}

/** Returns the time of the nearest beat, or `timeMs` if none is within MAX_SNAP_DISTANCE_MS. */
export function snapToBeat(
  timeMs: number,
  beats: readonly Pick<Beat, 'timeMs'>[],
): number {
  const beat = minBy(beats, candidate => Math.abs(candidate.timeMs - timeMs));
  return beat && Math.abs(beat.timeMs - timeMs) <= MAX_SNAP_DISTANCE_MS
    ? beat.timeMs
    : timeMs;
}

/** Returns the range between two times in either order, in whole milliseconds inside the song. */
export function createRange(
  firstMs: number,
  secondMs: number,
  durationMs: number,
): TimeRange {
  return {
    startMs: clamp(Math.round(Math.min(firstMs, secondMs)), 0, durationMs),
    endMs: clamp(Math.round(Math.max(firstMs, secondMs)), 0, durationMs),
  };
}

/**
 * Puts `boundary` at `timeMs`. The other boundary goes to its end of the song
 * if there is no `range`, or if `timeMs` has passed it.
 */
export function setBoundary(
  range: TimeRange | null,
  boundary: RangeBoundary,
  timeMs: number,
  durationMs: number,
): TimeRange {
  if (boundary === 'startMs') {
    const endMs = range && range.endMs > timeMs ? range.endMs : durationMs;
    return createRange(timeMs, endMs, durationMs);
  }
  const startMs =
    range && range.startMs <= Math.round(timeMs) ? range.startMs : 0;
  return createRange(startMs, timeMs, durationMs);
}

/** Moves `boundary` towards `timeMs`, stopping MIN_LOOP_DURATION_MS before the other boundary. */
export function moveBoundary(
  { startMs, endMs }: TimeRange,
  boundary: RangeBoundary,
  timeMs: number,
  durationMs: number,
): TimeRange {
  if (boundary === 'startMs') {
    const maxStartMs = endMs - MIN_LOOP_DURATION_MS;
    return createRange(Math.min(timeMs, maxStartMs), endMs, durationMs);
  }
  const minEndMs = startMs + MIN_LOOP_DURATION_MS;
  return createRange(startMs, Math.max(timeMs, minEndMs), durationMs);
}
