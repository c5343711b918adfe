import { useCallback, useEffect, useRef } from 'react';
import type { VideoViewHandle } from '../../../services/videoView';
import {
  getPlayheadRate,
  isPlayheadContinuous,
} from '../../../state/playback/playheadMotion';
import type { PlaybackState } from '../../../state/playbackStore';
import { usePlaybackStore, useStores } from '../../../state/StoresContext';
import {
  INITIAL_SYNC_STATE,
  planDriftCorrection,
  planSeek,
  type AudioClock,
  type SyncState,
  type SyncStep,
} from './videoSync';

/** Returns whether the audio has jumped, by a seek or a loop wrap, or has just stopped. */
function isSeekRequired(
  previous: PlaybackState,
  current: PlaybackState,
): boolean {
  if (getPlayheadRate(current) > 0) {
    return !isPlayheadContinuous(previous, current);
  }
  return (
    getPlayheadRate(previous) > 0 || current.positionMs !== previous.positionMs
  );
}

/** Returns the props that make a VideoView follow the audio clock. */
export function useVideoSync() {
  const { playback } = useStores();
  const videoRef = useRef<VideoViewHandle>(null);
  const syncState = useRef(INITIAL_SYNC_STATE);

  const runSyncStep = useCallback(
    (planStep: (state: SyncState, clock: AudioClock) => SyncStep) => {
      const { state, seekTargetMs } = planStep(syncState.current, {
        now: Date.now(),
        positionMs: playback.getState().getPositionMs(),
        rate: getPlayheadRate(playback.getState()),
      });
      syncState.current = state;
      if (seekTargetMs !== null) {
        videoRef.current?.seekTo(seekTargetMs);
      }
    },
    [playback],
  );

  useEffect(
    () =>
      playback.subscribe((current, previous) => {
        if (isSeekRequired(previous, current)) {
          runSyncStep(planSeek);
        }
      }),
    [playback, runSyncStep],
  );

  return {
    ref: videoRef,
    isPlaying: usePlaybackStore(state => getPlayheadRate(state) > 0),
    rate: usePlaybackStore(state => state.rate),
    onLoad: () => runSyncStep(planSeek),
    onProgress: (videoPositionMs: number) =>
      runSyncStep((state, clock) =>
        planDriftCorrection(state, clock, videoPositionMs),
      ),
  };
}
