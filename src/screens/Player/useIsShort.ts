import { useIsWindowShort } from '../../components/windowSize';
import { useOpenProject } from '../../state/useOpenProject';

/** Returns whether the Player is short of height: in a low window, or beside a video. */
export function useIsShort(): boolean {
  const hasVideo = useOpenProject(project => project.mediaType === 'video');
  return useIsWindowShort() || hasVideo;
}
