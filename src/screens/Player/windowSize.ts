import { useWindowDimensions } from 'react-native';
import { useOpenProject } from '../../state/useOpenProject';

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

/** Returns whether the Player is short of height: in a low window, or beside a video. */
export function useIsShort(): boolean {
  const hasVideo = useOpenProject(project => project.mediaType === 'video');
  return useIsWindowShort() || hasVideo;
}
