import { noop } from 'es-toolkit';
import type * as AudioApi from 'react-native-audio-api';
import { SAMPLE_RATE } from '../../audio/pcm';
import type { AudioOutput } from '../../services/audioOutput';
import { createQueueStream, type QueueStream } from './queueStream';

/** Returns a function to call on each audio event of one stream. */
export type HeadphoneMonitorFactory = (onDisconnect: () => void) => () => void;

/** `createHeadphoneMonitor` is for Android, where the library emits no `routeChange`. */
export function createAudioOutput(
  audioApi: Pick<typeof AudioApi, 'AudioContext' | 'AudioManager'>,
  createHeadphoneMonitor?: HeadphoneMonitorFactory,
): AudioOutput {
  const { AudioContext, AudioManager } = audioApi;
  // Each context creates a JS runtime, so one serves every stream.
  let context: AudioApi.AudioContext | null = null;
  let interruptOpenStream: (() => void) | null = null;
  // The open stream, and the closed ones that are still fading out.
  const audibleStreams = new Set<QueueStream>();
  let isReleaseRequested = false;
  let lastTransition = Promise.resolve();

  /** The library runs `resume` and `suspend` on a thread pool, in no defined order. */
  function queueTransition(transition: () => Promise<void>): Promise<void> {
    const result = lastTransition.then(transition);
    lastTransition = result.catch(noop);
    return result;
  }

  /** Repeated for every stream, because recording and other apps change the session. */
  async function startDevice() {
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'default',
    });
    // On Android this requests audio focus.
    AudioManager.observeAudioInterruptions(true);
    await AudioManager.setAudioSessionActivity(true);
    await context?.resume();
  }

  /** iOS shows the lock screen's Play button only while the device is stopped. */
  async function stopDeviceIfIdle() {
    if (context === null || audibleStreams.size > 0) {
      return;
    }
    await context.suspend();
    if (isReleaseRequested) {
      isReleaseRequested = false;
      AudioManager.observeAudioInterruptions(false);
      await AudioManager.setAudioSessionActivity(false);
    }
  }

  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') {
      interruptOpenStream?.();
      // iOS has stopped the device, but `resume` does nothing until `suspend` is called.
      audibleStreams.clear();
      queueTransition(stopDeviceIfIdle);
    }
  });
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') {
      interruptOpenStream?.();
    }
  });

  return {
    openStream({ rate, pitchSemitones, onRefill, onInterruption, onError }) {
      context ??= new AudioContext({ sampleRate: SAMPLE_RATE });
      const pollHeadphones = createHeadphoneMonitor?.(interruptStream);
      const stream = createQueueStream(context, {
        rate,
        pitchSemitones,
        onBlockEnded() {
          pollHeadphones?.();
          onRefill();
        },
        onReleased() {
          audibleStreams.delete(stream);
          queueTransition(stopDeviceIfIdle);
        },
      });
      const isOpen = () => interruptOpenStream === interruptStream;

      function interruptStream() {
        if (isOpen()) {
          stream.muteOutput();
          onInterruption();
        }
      }

      interruptOpenStream = interruptStream;
      audibleStreams.add(stream);
      isReleaseRequested = false;
      queueTransition(startDevice)
        .then(() => (isOpen() ? onRefill() : undefined))
        .catch(error => isOpen() && onError(error));
      return {
        ...stream,
        close() {
          interruptOpenStream = null;
          stream.close();
        },
      };
    },

    releaseSession() {
      isReleaseRequested = true;
      queueTransition(stopDeviceIfIdle);
    },
  };
}
