import {
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';

/** The movement, in points, that distinguishes a drag from a tap. */
export const DRAG_THRESHOLD = 6;

/** A one-finger drag with callbacks on the JS thread. Vertical movement scrolls instead. */
export function useHorizontalDrag(
  config: Pick<
    PanGestureConfig,
    'testID' | 'onActivate' | 'onUpdate' | 'onDeactivate'
  >,
) {
  return usePanGesture({
    testID: config.testID,
    runOnJS: true,
    maxPointers: 1,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD],
    onActivate: config.onActivate,
    onUpdate: config.onUpdate,
    onDeactivate: config.onDeactivate,
  });
}
