import type {
  MediaCommandHandlers,
  MediaSession,
  NowPlaying,
} from '../../../src/services/mediaSession';

export interface NodeMediaSession extends MediaSession {
  /** A test calls these to press the lock-screen controls. */
  handlers: MediaCommandHandlers | null;
  /** What the lock screen shows. */
  nowPlaying: NowPlaying | null;
}

export function createNodeMediaSession(): NodeMediaSession {
  const session: NodeMediaSession = {
    handlers: null,
    nowPlaying: null,
    registerHandlers(handlers) {
      session.handlers = handlers;
    },
    showNowPlaying(nowPlaying) {
      session.nowPlaying = nowPlaying;
    },
    hideNowPlaying() {
      session.nowPlaying = null;
    },
  };
  return session;
}
