import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { getRepeatingRange, type TimeRange } from '../../../domain/loops';
import { useStores } from '../../../state/StoresContext';
import { useLoopState } from '../../../state/useLoops';
import { useOpenProject } from '../../../state/useOpenProject';
import { followPlayhead, zoomViewport, type ViewportAnchor } from './viewport';

/** Holds the waveform's viewport, which follows the playhead while `isFollowing` is true. */
export function useViewport(isFollowing: boolean) {
  const { playback } = useStores();
  const durationMs = useOpenProject(project => project.durationMs);
  const repeatingRange = useLoopState(getRepeatingRange);
  const [viewport, setViewport] = useState<TimeRange>({
    startMs: 0,
    endMs: durationMs,
  });

  useEffect(
    () =>
      playback.subscribe(({ positionMs }, previousState) => {
        if (!isFollowing || positionMs === previousState.positionMs) {
          return;
        }
        const nextViewport = followPlayhead(
          viewport,
          positionMs,
          repeatingRange,
          durationMs,
        );
        if (!isEqual(nextViewport, viewport)) {
          setViewport(nextViewport);
        }
      }),
    [playback, isFollowing, viewport, repeatingRange, durationMs],
  );

  return {
    viewport,

    zoomAtAnchor(scale: number, anchor: ViewportAnchor) {
      setViewport(current => zoomViewport(current, scale, anchor, durationMs));
    },

    zoomAtPlayhead(scale: number) {
      const timeMs = playback.getState().positionMs;
      const zoomedViewport = zoomViewport(
        viewport,
        scale,
        { timeMs, fraction: 0.5 },
        durationMs,
      );
      setViewport(
        followPlayhead(zoomedViewport, timeMs, repeatingRange, durationMs),
      );
    },
  };
}
