import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const MIN_REMAINING_MS = 1000;

/** Describes a job that has not finished, as "About 8 seconds left". */
export function formatJobStatus(job: {
  status: string;
  remainingMs: number | null;
}): string {
  if (job.status === 'waiting') {
    return 'Starts when another job is done';
  }
  if (job.remainingMs === null) {
    return 'Getting started';
  }
  return `About ${formatDistanceStrict(
    0,
    Math.max(job.remainingMs, MIN_REMAINING_MS),
  )} left`;
}
