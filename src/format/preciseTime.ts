import { formatTime } from './time';

/** Formats a position to a hundredth of a second, as "3:42.05". */
export function formatPreciseTime(timeMs: number): string {
  const hundredths = Math.floor((timeMs % 1000) / 10);
  return `${formatTime(timeMs)}.${String(hundredths).padStart(2, '0')}`;
}
