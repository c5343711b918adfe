import { useMemo, useState } from 'react';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Beat } from '../../domain/chords';
import { findBeatIndex } from '../../music/beats';
import { usePlayheadMs } from '../../state/usePlayheadMs';

/**
 * Returns the index of the beat that is heard, or -1 before the first: as a shared value
 * for animation, and as state that changes once per beat.
 */
export function useCurrentBeat(beats: readonly Beat[]) {
  const playheadMs = usePlayheadMs();
  const beatTimesMs = useMemo(() => beats.map(beat => beat.timeMs), [beats]);
  // Rounding keeps a seek to a beat, which lands on the nearest sample, inside that beat.
  const sharedIndex = useDerivedValue(() =>
    findBeatIndex(beatTimesMs, Math.round(playheadMs.get())),
  );
  const [index, setIndex] = useState(-1);

  useAnimatedReaction(
    () => sharedIndex.get(),
    nextIndex => scheduleOnRN(setIndex, nextIndex),
  );

  // For one render after a new analysis, `index` refers to the previous beats.
  return { sharedIndex, currentIndex: Math.min(index, beats.length - 1) };
}
