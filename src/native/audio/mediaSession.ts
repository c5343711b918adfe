import type * as AudioApi from 'react-native-audio-api';
import type { MediaSession } from '../../services/mediaSession';

/** iOS enables every control by default. Android enables none, and resets them on `hide`. */
const CONTROL_STATES = [
  ['play', true],
  ['pause', true],
  ['seekTo', true],
  ['skipBackward', true],
  ['skipForward', true],
  ['previousTrack', false],
  ['nextTrack', false],
] as const;

export function createMediaSession(
  notifications: typeof AudioApi.PlaybackNotificationManager,
): MediaSession {
  let isVisible = false;

  return {
    registerHandlers({ onPlay, onPause, onSeek, onSkip }) {
      notifications.addEventListener('playbackNotificationPlay', onPlay);
      notifications.addEventListener('playbackNotificationPause', onPause);
      notifications.addEventListener('playbackNotificationSeekTo', event =>
        onSeek(event.value * 1000),
      );
      notifications.addEventListener('playbackNotificationSkipForward', event =>
        onSkip(event.value * 1000),
      );
      notifications.addEventListener(
        'playbackNotificationSkipBackward',
        event => onSkip(-event.value * 1000),
      );
      notifications.addEventListener('playbackNotificationDismissed', () => {
        isVisible = false;
        onPause();
      });
    },

    showNowPlaying({ title, durationMs, positionMs, rate, isPlaying }) {
      if (!isVisible) {
        isVisible = true;
        for (const [control, isEnabled] of CONTROL_STATES) {
          notifications.enableControl(control, isEnabled).catch(logFailure);
        }
      }
      notifications
        .show({
          title,
          duration: durationMs / 1000,
          elapsedTime: positionMs / 1000,
          // iOS ignores `state`, and advances the elapsed time at `speed`.
          speed: isPlaying ? rate : 0,
          state: isPlaying ? 'playing' : 'paused',
        })
        .catch(logFailure);
    },

    hideNowPlaying() {
      isVisible = false;
      notifications.hide().catch(logFailure);
    },
  };
}

/** Playback continues without the lock-screen controls. */
function logFailure(error: unknown) {
  console.warn('PlaybackNotificationManager failed', error);
}
