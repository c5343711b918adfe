import { remove } from 'es-toolkit';
import type { AudioContext } from 'react-native-audio-api';
import { convertMsToFrames } from '../../audio/pcm';
import type {
  AudioStream,
  AudioStreamOptions,
} from '../../services/audioOutput';
import { createQueueClock } from './queueClock';
import {
  createQueueSource,
  enqueueSamples,
  enqueueSilence,
  getDriftFrameCount,
  getLatencyFrameCount,
  startQueueSource,
} from './queueSource';

const FADE_OUT_SECONDS = 0.015;
const STOP_DELAY_SECONDS = 0.025;
const STOP_PADDING_FRAME_COUNT = convertMsToFrames(200);

export interface QueueStreamOptions
  extends Pick<AudioStreamOptions, 'rate' | 'pitchSemitones'> {
  onBlockEnded(): void;
  /** Called after `close`, once the nodes have stopped and are disconnected. */
  onReleased(): void;
}

export interface QueueStream extends AudioStream {
  /** Silences the stream at once, and omits the fade of `close`. */
  muteOutput(): void;
}

export function createQueueStream(
  context: AudioContext,
  { rate, pitchSemitones, onBlockEnded, onReleased }: QueueStreamOptions,
): QueueStream {
  const source = createQueueSource(context, rate, pitchSemitones);
  const fader = context.createGain();
  source.connect(fader);
  fader.connect(context.destination);

  const clock = createQueueClock(context, rate);
  const queuedBuffers: { bufferId: string; startFrame: number }[] = [];
  let isStarted = false;
  let isMuted = false;

  source.onBufferEnded = ({ bufferId }) => {
    remove(queuedBuffers, buffer => buffer.bufferId === bufferId);
    onBlockEnded();
  };

  function releaseNodes() {
    source.onEnded = null;
    source.disconnect();
    fader.disconnect();
    onReleased();
  }

  return {
    enqueueBlock(block) {
      const startFrame = clock.getEnqueuedFrameCount();
      queuedBuffers.push({
        bufferId: enqueueSamples(source, block),
        startFrame,
      });
      if (!isStarted) {
        isStarted = true;
        startQueueSource(source);
      }
      clock.setEnqueuedFrameCount(startFrame + block.left.length);
    },

    truncateQueue(startFrame) {
      remove(queuedBuffers, buffer => buffer.startFrame >= startFrame).forEach(
        ({ bufferId }) => source.dequeueBuffer(bufferId),
      );
      clock.setEnqueuedFrameCount(startFrame);
    },

    getPosition() {
      const consumedFrameCount = clock.getConsumedFrameCount();
      const latencyFrameCount =
        getLatencyFrameCount(pitchSemitones) +
        getDriftFrameCount(pitchSemitones, consumedFrameCount);
      return {
        consumedFrameCount,
        heardFrameCount: Math.max(consumedFrameCount - latencyFrameCount, 0),
      };
    },

    setRate(newRate) {
      source.playbackRate.value = newRate;
      clock.setRate(newRate);
    },

    muteOutput() {
      isMuted = true;
      fader.gain.value = 0;
    },

    close() {
      source.onBufferEnded = null;
      if (!isStarted) {
        releaseNodes();
        return;
      }
      // The source stops only while it is connected and its queue is not empty, and a
      // started source that never stops is never freed.
      enqueueSilence(source, STOP_PADDING_FRAME_COUNT);
      source.onEnded = releaseNodes;
      const { currentTime } = context;
      if (!isMuted) {
        fader.gain.setValueAtTime(1, currentTime);
        fader.gain.linearRampToValueAtTime(0, currentTime + FADE_OUT_SECONDS);
      }
      source.stop(currentTime + STOP_DELAY_SECONDS);
    },
  };
}
