import type { TimeRange } from '../domain/loops';

/** Formats a position or duration as "3:42". */
export function formatTime(timeMs: number): string {
  const totalSeconds = Math.floor(timeMs / 1000);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** Formats a position to a hundredth of a second, as "3:42.05". */
export function formatPreciseTime(timeMs: number): string {
  const hundredths = Math.floor((timeMs % 1000) / 10);
  return `${formatTime(timeMs)}.${String(hundredths).padStart(2, '0')}`;
}

export function formatTimeRange({ startMs, endMs }: TimeRange): string {
  return `${formatTime(startMs)}–${formatTime(endMs)}`;
}
