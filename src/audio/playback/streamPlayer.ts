import type { AudioOutput } from '../../services/audioOutput';
import { createBlockQueue, type Playhead } from './blockQueue';
import { createCountIn } from './countIn';
import { createCursor, type PlaybackSettings } from './timeline';

export interface StreamPlayerOptions {
  settings: PlaybackSettings;
  startFrame: number;
  hasCountIn: boolean;
  /** Called on every audio event, about BLOCKS_PER_SECOND times a second. */
  onProgress(playhead: Playhead): void;
  /** Called when a loop wrap is heard. */
  onRepeat(): void;
  /** Called when the end of the song is heard while looping is off. */
  onEnded(): void;
  onInterruption(): void;
  onError(error: unknown): void;
}

/** Plays one audio stream. A pause, a seek or a pitch change requires a new player. */
export interface StreamPlayer {
  /**
   * Applies the rate at once and the rest on the next audio event, so that a dragged
   * fader costs one remix per event. `pitchSemitones` must not change.
   */
  updateSettings(settings: PlaybackSettings): void;
  getPlayhead(): Playhead;
  /** Fades out. No callback follows. */
  stop(): void;
}

export function startStreamPlayer(
  audioOutput: AudioOutput,
  options: StreamPlayerOptions,
): StreamPlayer {
  const { startFrame, hasCountIn, onInterruption, onError } = options;
  let { settings } = options;
  let reportedRepeatCount = 0;
  let isRefilling = false;
  let isStopped = false;

  const stream = audioOutput.openStream({
    rate: settings.rate,
    pitchSemitones: settings.pitchSemitones,
    onRefill: () => handleAudioEvent().catch(onError),
    onInterruption,
    onError,
  });
  const countIn = hasCountIn ? createCountIn(settings.beats, startFrame) : null;
  const queue = createBlockQueue(
    stream,
    createCursor(startFrame, countIn),
    settings,
  );

  async function handleAudioEvent() {
    const playhead = queue.getPlayhead();
    if (settings.loop === null && playhead.frame >= settings.songFrameCount) {
      options.onEnded();
      return;
    }
    options.onProgress(playhead);
    for (; reportedRepeatCount < playhead.repeatCount; reportedRepeatCount++) {
      options.onRepeat();
    }
    if (!isRefilling) {
      await refillStream();
    }
  }

  async function refillStream() {
    isRefilling = true;
    try {
      await queue.refillStream(settings);
    } catch (error) {
      // A repeated split deletes track files shortly before their replacements reach
      // `settings`, so each event retries a failed read until the queue is empty.
      if (!isStopped && !queue.hasUnconsumedFrames()) {
        throw error;
      }
    } finally {
      isRefilling = false;
    }
  }

  return {
    updateSettings(newSettings) {
      if (newSettings.rate !== settings.rate) {
        stream.setRate(newSettings.rate);
      }
      settings = newSettings;
    },

    getPlayhead: queue.getPlayhead,

    stop() {
      isStopped = true;
      queue.close();
    },
  };
}
