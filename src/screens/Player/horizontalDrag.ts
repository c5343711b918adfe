import type { PanGestureConfig } from 'react-native-gesture-handler';

/** The movement, in points, that distinguishes a drag from a tap. */
export const DRAG_THRESHOLD = 6;

/** A one-finger drag with callbacks on the JS thread. Vertical movement scrolls instead. */
export const HORIZONTAL_DRAG = {
  runOnJS: true,
  maxPointers: 1,
  activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
  failOffsetY: [-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD],
} satisfies PanGestureConfig;
