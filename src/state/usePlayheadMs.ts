import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {
  getPlayheadRate,
  isPlayheadContinuous,
  MAX_REPORT_INTERVAL_MS,
} from './playback/playheadMotion';
import type { PlaybackState } from './playbackStore';
import { useStores } from './StoresContext';

const EXTRAPOLATION_TIMING = {
  duration: MAX_REPORT_INTERVAL_MS,
  easing: Easing.linear,
  // Skipping the animation would put the playhead ahead of the sound.
  reduceMotion: ReduceMotion.Never,
};

/** Returns the playhead, extrapolated on the UI thread between the store's updates. */
export function usePlayheadMs(): SharedValue<number> {
  const { playback } = useStores();
  const playheadMs = useSharedValue(playback.getState().positionMs);

  useEffect(() => {
    function followState(state: PlaybackState, previous?: PlaybackState) {
      const isMoving = getPlayheadRate(state) > 0;
      if (!isMoving || !previous || !isPlayheadContinuous(previous, state)) {
        playheadMs.set(state.positionMs);
      }
      // The position is unchanged until the first audio leaves the stretcher.
      if (isMoving && state.positionMs !== previous?.positionMs) {
        const targetMs = state.positionMs + MAX_REPORT_INTERVAL_MS * state.rate;
        playheadMs.set(withTiming(targetMs, EXTRAPOLATION_TIMING));
      }
    }

    followState(playback.getState());
    return playback.subscribe(followState);
  }, [playback, playheadMs]);

  return playheadMs;
}
