import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';

const MINUTE_MS = 60_000;
const DAYS_PER_WEEK = 7;

/** Formats a past time as "Just now", "2 hours ago", "Yesterday", "Monday" or "Jan 3". */
export function formatRelativeDate(
  timestamp: number,
  now = Date.now(),
): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (now - timestamp < MINUTE_MS) {
    return 'Just now';
  }
  if (dayCount === 0) {
    return formatDistanceStrict(timestamp, now, {
      addSuffix: true,
      roundingMethod: 'floor',
    });
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  if (dayCount < DAYS_PER_WEEK) {
    return format(timestamp, 'EEEE');
  }
  return format(
    timestamp,
    isSameYear(timestamp, now) ? 'MMM d' : 'MMM d, yyyy',
  );
}

/** Formats a time as "Jan 3, 7:05 PM". */
export function formatDateTime(timestamp: number): string {
  return format(timestamp, 'MMM d, h:mm a');
}
