import { clamp } from 'es-toolkit';

export const MAX_DRIFT_MS = 80;

/** For this long after a seek, the video may still report its old position. */
const MIN_CORRECTION_INTERVAL_MS = 750;
const MAX_CORRECTION_INTERVAL_MS = 8000;

const MAX_SEEK_LATENCY_MS = 600;

export interface SyncState {
  lastSeekAt: number;
  /** How long the video stands still during a seek, estimated from the drift that seeks leave. */
  seekLatencyMs: number;
  /** The number of corrections since the video was last in sync. */
  correctionCount: number;
}

export const INITIAL_SYNC_STATE: SyncState = {
  lastSeekAt: -Infinity,
  seekLatencyMs: 0,
  correctionCount: 0,
};

export interface AudioClock {
  /** The time of the reading. */
  now: number;
  positionMs: number;
  /** 0 while the audio stands still. */
  rate: number;
}

export interface SyncStep {
  state: SyncState;
  /** Null when the video needs no seek. */
  seekTargetMs: number | null;
}

/** Plans a seek to where the audio will be when the seek completes. */
export function planSeek(
  state: SyncState,
  { now, positionMs, rate }: AudioClock,
): SyncStep {
  return {
    state: { ...state, lastSeekAt: now },
    seekTargetMs: positionMs + state.seekLatencyMs * rate,
  };
}

/**
 * Plans a seek if the video is over MAX_DRIFT_MS from the playing audio. The interval between
 * corrections doubles while they fail, so a video that cannot keep up still plays.
 */
export function planDriftCorrection(
  state: SyncState,
  clock: AudioClock,
  videoPositionMs: number,
): SyncStep {
  const { lastSeekAt, seekLatencyMs, correctionCount } = state;
  const intervalMs = Math.min(
    MIN_CORRECTION_INTERVAL_MS * 2 ** correctionCount,
    MAX_CORRECTION_INTERVAL_MS,
  );
  if (clock.rate === 0 || clock.now - lastSeekAt < intervalMs) {
    return { state, seekTargetMs: null };
  }

  const driftMs = clock.positionMs - videoPositionMs;
  if (Math.abs(driftMs) <= MAX_DRIFT_MS) {
    return { state: { ...state, correctionCount: 0 }, seekTargetMs: null };
  }

  // Drift that remains after a correction is the error of the latency estimate.
  const latencyErrorMs = correctionCount > 0 ? driftMs / clock.rate : 0;
  return planSeek(
    {
      lastSeekAt,
      seekLatencyMs: clamp(
        seekLatencyMs + latencyErrorMs,
        0,
        MAX_SEEK_LATENCY_MS,
      ),
      correctionCount: correctionCount + 1,
    },
    clock,
  );
}
