import { clamp } from 'es-toolkit';
import type { TimeRange } from '../../../domain/loops';
import { containsTime, getRangeDurationMs } from '../../../domain/selection';

// A viewport is the time range that the waveform shows.

export const MIN_VIEWPORT_DURATION_MS = 2000;

/** The viewport moves when the playhead is within this fraction of either edge. */
const EDGE_FRACTION = 0.04;

/** Returns the position of `timeMs` in `viewport`: 0 at the left edge and 1 at the right. */
export function convertTimeToFraction(
  viewport: TimeRange,
  timeMs: number,
): number {
  'worklet';
  return (timeMs - viewport.startMs) / (viewport.endMs - viewport.startMs);
}

/** The inverse of `convertTimeToFraction`, limited to `viewport`. */
export function convertFractionToTime(
  viewport: TimeRange,
  fraction: number,
): number {
  return (
    viewport.startMs + clamp(fraction, 0, 1) * getRangeDurationMs(viewport)
  );
}

/** A time, and the fraction of the viewport's width at which to show it. */
export interface ViewportAnchor {
  timeMs: number;
  fraction: number;
}

/** Magnifies `viewport` by `scale` around `anchor`, as far as the ends of the song allow. */
export function zoomViewport(
  viewport: TimeRange,
  scale: number,
  anchor: ViewportAnchor,
  durationMs: number,
): TimeRange {
  const requestedMs = Math.round(getRangeDurationMs(viewport) / scale);
  const visibleMs = Math.min(
    Math.max(requestedMs, MIN_VIEWPORT_DURATION_MS),
    durationMs,
  );
  const startMs = clamp(
    Math.round(anchor.timeMs - anchor.fraction * visibleMs),
    0,
    durationMs - visibleMs,
  );
  return { startMs, endMs: startMs + visibleMs };
}

/**
 * Returns a viewport of the same duration that shows `positionMs`. It moves in pages, so
 * the A and B handles are stationary, and it holds the whole of a repeating loop that fits.
 */
export function followPlayhead(
  viewport: TimeRange,
  positionMs: number,
  repeatingRange: TimeRange | null,
  durationMs: number,
): TimeRange {
  const moveViewport = (timeMs: number, fraction: number) =>
    zoomViewport(viewport, 1, { timeMs, fraction }, durationMs);

  if (
    repeatingRange &&
    containsTime(repeatingRange, positionMs) &&
    getRangeDurationMs(repeatingRange) <= getRangeDurationMs(viewport)
  ) {
    const { startMs, endMs } = repeatingRange;
    const isVisible = startMs >= viewport.startMs && endMs <= viewport.endMs;
    return isVisible ? viewport : moveViewport((startMs + endMs) / 2, 0.5);
  }

  const fraction = convertTimeToFraction(viewport, positionMs);
  if (fraction > 1 - EDGE_FRACTION) {
    return moveViewport(positionMs, 2 * EDGE_FRACTION);
  }
  return fraction < EDGE_FRACTION ? moveViewport(positionMs, 0.5) : viewport;
}
