import { useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { TimeRange } from '../../../domain/loops';
import { createRange } from '../../../domain/selection';
import { usePlaybackStore } from '../../../state/StoresContext';
import { useLoopActions } from '../../../state/useLoops';
import { useOpenProject } from '../../../state/useOpenProject';
import { DRAG_THRESHOLD, useHorizontalDrag } from '../useHorizontalDrag';
import { convertFractionToTime, type ViewportAnchor } from './viewport';

const LONG_PRESS_MS = 350;

/** The values that a gesture in progress will apply when it ends. */
export interface GesturePreview {
  positionMs?: number;
  range?: TimeRange;
}

export interface WaveformGestureCallbacks {
  /** Receives null when the gesture ends. */
  onPreview(preview: GesturePreview | null): void;
  onZoom(scale: number, anchor: ViewportAnchor): void;
}

/** Tap or drag to seek, long-press and drag to select A/B, and pinch to zoom and scroll. */
export function useWaveformGesture(
  viewport: TimeRange,
  width: number,
  { onPreview, onZoom }: WaveformGestureCallbacks,
) {
  const durationMs = useOpenProject(project => project.durationMs);
  const seekTo = usePlaybackStore(state => state.seekTo);
  const { snapTime, selectRange } = useLoopActions();
  const anchorMs = useRef(0);

  const getTimeAt = (x: number) =>
    Math.round(convertFractionToTime(viewport, x / width));
  const getRangeTo = (x: number) =>
    createRange(anchorMs.current, snapTime(getTimeAt(x)), durationMs);

  const tapGesture = useTapGesture({
    testID: 'waveform-tap',
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({ x }) => seekTo(getTimeAt(x)),
  });

  const seekGesture = useHorizontalDrag({
    testID: 'waveform-seek',
    onUpdate: ({ x }) => onPreview({ positionMs: getTimeAt(x) }),
    onDeactivate: ({ x, canceled }) => {
      if (!canceled) {
        seekTo(getTimeAt(x));
      }
      onPreview(null);
    },
  });

  const selectGesture = usePanGesture({
    testID: 'waveform-select',
    runOnJS: true,
    maxPointers: 1,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: ({ x }) => {
      anchorMs.current = snapTime(getTimeAt(x));
      onPreview({ range: getRangeTo(x) });
    },
    onUpdate: ({ x }) => onPreview({ range: getRangeTo(x) }),
    onDeactivate: ({ x, translationX, canceled }) => {
      // A long press without a drag keeps the current range.
      if (!canceled && Math.abs(translationX) >= DRAG_THRESHOLD) {
        selectRange(getRangeTo(x));
      }
      onPreview(null);
    },
  });

  const zoomGesture = usePinchGesture({
    testID: 'waveform-zoom',
    runOnJS: true,
    onActivate: ({ focalX }) => {
      anchorMs.current = getTimeAt(focalX);
      onPreview({});
    },
    onUpdate: ({ scaleChange, focalX, numberOfPointers }) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers > 1) {
        onZoom(scaleChange, {
          timeMs: anchorMs.current,
          fraction: focalX / width,
        });
      }
    },
    onDeactivate: () => onPreview(null),
  });

  return useCompetingGestures(
    zoomGesture,
    selectGesture,
    seekGesture,
    tapGesture,
  );
}
