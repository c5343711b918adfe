import { useWindowDimensions } from 'react-native';

// Both limits are in points at the default text size. Larger text raises them.
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 720;

export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH * Math.max(fontScale, 1);
}

export function useIsWindowShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT * Math.max(fontScale, 1);
}
