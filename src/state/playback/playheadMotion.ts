import type { PlaybackStatus } from './projectPlayback';

/** Three times the usual interval, to allow for a busy JS thread. */
export const MAX_REPORT_INTERVAL_MS = 300;

type PlayheadReport = Pick<PlaybackStatus, 'positionMs' | 'rate'>;

/** Returns whether playback explains the step between two reports, without a seek or a wrap. */
export function isPlayheadContinuous(
  previous: PlayheadReport,
  current: PlayheadReport,
): boolean {
  const stepMs = current.positionMs - previous.positionMs;
  return stepMs >= 0 && stepMs <= MAX_REPORT_INTERVAL_MS * previous.rate;
}

/** Returns `rate`, or 0 during a pause or a count-in. */
export function getPlayheadRate(status: PlaybackStatus): number {
  return status.isPlaying && !status.isCountingIn ? status.rate : 0;
}
