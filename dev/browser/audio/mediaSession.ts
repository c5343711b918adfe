import type { MediaSession } from '../../../src/services/mediaSession';

const SKIP_MS = 15000;

/** Shows the browser's own media controls in place of the lock screen's. */
export function createBrowserMediaSession(): MediaSession {
  const session = navigator.mediaSession;

  return {
    registerHandlers({ onPlay, onPause, onSeek, onSkip }) {
      session.setActionHandler('play', onPlay);
      session.setActionHandler('pause', onPause);
      session.setActionHandler('seekbackward', () => onSkip(-SKIP_MS));
      session.setActionHandler('seekforward', () => onSkip(SKIP_MS));
      session.setActionHandler('seekto', ({ seekTime = 0 }) =>
        onSeek(seekTime * 1000),
      );
    },

    showNowPlaying({ title, durationMs, positionMs, rate, isPlaying }) {
      session.metadata = new MediaMetadata({ title });
      session.playbackState = isPlaying ? 'playing' : 'paused';
      session.setPositionState({
        duration: durationMs / 1000,
        position: Math.min(positionMs, durationMs) / 1000,
        // Browsers reject a rate of 0.
        playbackRate: Math.max(rate, Number.EPSILON),
      });
    },

    hideNowPlaying() {
      session.metadata = null;
      session.playbackState = 'none';
    },
  };
}
