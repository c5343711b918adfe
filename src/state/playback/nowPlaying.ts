import { isEqual, omit } from 'es-toolkit';
import type { Project } from '../../domain/project';
import type { MediaSession, NowPlaying } from '../../services/mediaSession';
import { isPlayheadContinuous } from './playheadMotion';
import type { PlaybackStatus } from './projectPlayback';

type NowPlayingPublisher = (
  project: Project | undefined,
  status: PlaybackStatus,
) => void;

/**
 * The publisher shows the lock-screen controls from a project's first playback until it
 * closes. It skips the updates that the system extrapolates by itself.
 */
export function createNowPlayingPublisher(
  mediaSession: MediaSession,
): NowPlayingPublisher {
  let previous: NowPlaying | null = null;

  return (project, { isPlaying, isCountingIn, positionMs, rate }) => {
    if (previous === null && !isPlaying) {
      return;
    }
    if (project === undefined) {
      previous = null;
      mediaSession.hideNowPlaying();
      return;
    }
    const current = {
      title: project.title,
      durationMs: project.durationMs,
      positionMs,
      rate: isCountingIn ? 0 : rate,
      isPlaying,
    };
    if (previous === null || !isExtrapolated(previous, current)) {
      mediaSession.showNowPlaying(current);
    }
    previous = current;
  };
}

function isExtrapolated(previous: NowPlaying, current: NowPlaying): boolean {
  return current.isPlaying && isPlayheadContinuous(previous, current)
    ? isEqual(omit(previous, ['positionMs']), omit(current, ['positionMs']))
    : isEqual(previous, current);
}
