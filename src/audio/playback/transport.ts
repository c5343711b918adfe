import { clamp, isEqual } from 'es-toolkit';
import type { AudioOutput } from '../../services/audioOutput';
import { convertFramesToMs, convertMsToFrames } from '../pcm';
import type { Playhead } from './blockQueue';
import { startStreamPlayer, type StreamPlayer } from './streamPlayer';
import {
  BLOCKS_PER_SECOND,
  isFrameInRange,
  type PlaybackSettings,
} from './timeline';

const REPORTS_PER_SECOND = 10;
const AUDIO_EVENTS_PER_REPORT = BLOCKS_PER_SECOND / REPORTS_PER_SECOND;

export interface TransportStatus {
  isPlaying: boolean;
  /** The position that is being heard. */
  positionMs: number;
  isCountingIn: boolean;
}

export interface TransportOptions {
  settings: PlaybackSettings;
  positionMs: number;
  /** Called when playback starts or stops, and after a seek. */
  onChange(status: TransportStatus): void;
  /** Called from audio events during playback: ten times a second, and at each loop wrap. */
  onProgress(status: TransportStatus): void;
  onRepeat(): void;
  /** Called after a failure has paused playback. */
  onError(error: unknown): void;
}

/** Plays, pauses and seeks in one song. */
export interface Transport {
  play(): void;
  pause(): void;
  getPositionMs(): number;
  /** Before the loop, playback runs into it. After it, playback wraps at the song's end. */
  seekTo(positionMs: number): void;
  /** Seeks by `offsetMs`. A skip that would leave the loop goes to its start. */
  skipBy(offsetMs: number): void;
  /** A new loop that does not contain the playhead moves it to the loop's start. */
  updateSettings(settings: PlaybackSettings): void;
}

export function createTransport(
  audioOutput: AudioOutput,
  options: TransportOptions,
): Transport {
  let { settings } = options;
  let frame = convertMsToFrames(options.positionMs);
  let isCountingIn = false;
  let player: StreamPlayer | null = null;

  const getStatus = (): TransportStatus => ({
    isPlaying: player !== null,
    positionMs: Math.round(convertFramesToMs(frame)),
    isCountingIn: player !== null && isCountingIn,
  });

  function startPlayer(hasCountIn: boolean) {
    let eventCount = 0;
    let previous: Playhead | null = null;
    player = startStreamPlayer(audioOutput, {
      settings,
      startFrame: frame,
      hasCountIn,
      onProgress(playhead) {
        const isDiscontinuous =
          playhead.isCountingIn !== previous?.isCountingIn ||
          playhead.frame < previous.frame;
        previous = playhead;
        ({ frame, isCountingIn } = playhead);
        if (eventCount++ % AUDIO_EVENTS_PER_REPORT === 0 || isDiscontinuous) {
          options.onProgress(getStatus());
        }
      },
      onRepeat: options.onRepeat,
      onEnded() {
        stopPlayer();
        seekToFrame(0);
      },
      onInterruption: pause,
      onError(error) {
        pause();
        options.onError(error);
      },
    });
    readPlayhead();
  }

  function readPlayhead() {
    if (player !== null) {
      const playhead = player.getPlayhead();
      frame = Math.min(playhead.frame, settings.songFrameCount);
      isCountingIn = playhead.isCountingIn;
    }
  }

  function stopPlayer() {
    readPlayhead();
    player?.stop();
    player = null;
  }

  function pause() {
    if (player !== null) {
      stopPlayer();
      options.onChange(getStatus());
    }
  }

  function seekToFrame(targetFrame: number) {
    const wasPlaying = player !== null;
    stopPlayer();
    frame = clamp(targetFrame, 0, settings.songFrameCount);
    if (wasPlaying) {
      startPlayer(isCountingIn);
    }
    options.onChange(getStatus());
  }

  return {
    play() {
      if (player !== null) {
        return;
      }
      if (frame >= settings.songFrameCount) {
        frame = settings.loop?.startFrame ?? 0;
      }
      startPlayer(settings.countInMode !== 'off');
      options.onChange(getStatus());
    },

    pause,

    getPositionMs() {
      readPlayhead();
      return getStatus().positionMs;
    },

    seekTo: positionMs => seekToFrame(convertMsToFrames(positionMs)),

    skipBy(offsetMs) {
      readPlayhead();
      const { loop } = settings;
      const targetFrame = frame + convertMsToFrames(offsetMs);
      const isLeavingLoop =
        loop !== null &&
        isFrameInRange(frame, loop) &&
        !isFrameInRange(targetFrame, loop);
      seekToFrame(isLeavingLoop ? loop.startFrame : targetFrame);
    },

    updateSettings(newSettings) {
      const { loop, pitchSemitones } = newSettings;
      const hasNewLoop = loop !== null && !isEqual(loop, settings.loop);
      const hasNewPitch = pitchSemitones !== settings.pitchSemitones;
      settings = newSettings;
      readPlayhead();

      if (player !== null && !hasNewPitch) {
        player.updateSettings(settings);
      } else if (hasNewLoop && !isFrameInRange(frame, loop)) {
        seekToFrame(loop.startFrame);
      } else if (player !== null) {
        seekToFrame(frame);
      }
    },
  };
}
