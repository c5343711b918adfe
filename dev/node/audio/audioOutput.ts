import {
  convertMsToFrames,
  createStereoSamples,
  getStereoView,
  type StereoSamples,
} from '../../../src/audio/pcm';
import { RENDER_QUANTUM_FRAME_COUNT } from '../../../src/audio/playback/rate';
import type {
  AudioOutput,
  AudioStreamOptions,
} from '../../../src/services/audioOutput';
import { createQueuePlayer, type QueuePlayer } from '../../common/queuePlayer';

/** An output whose clock moves only when a test advances it. */
export interface NodeAudioOutput extends AudioOutput {
  /** Returns the next `durationMs` of sound. It awaits every refill, and uses no timer. */
  advanceTime(durationMs: number): Promise<StereoSamples>;
  /** Like `advanceTime` with a blocked JS thread: events wait for the next `advanceTime`. */
  advanceTimeWithoutEvents(durationMs: number): StereoSamples;
  /** Simulates a phone call or unplugged headphones. */
  emitInterruption(): void;
}

interface OpenStream {
  options: AudioStreamOptions;
  player: QueuePlayer;
  pendingEventCount: number;
}

export function createNodeAudioOutput(): NodeAudioOutput {
  let stream: OpenStream | null = null;

  function renderFrames(output: StereoSamples) {
    if (stream !== null) {
      stream.pendingEventCount += stream.player.renderFrames(output);
    }
  }

  return {
    openStream(options) {
      if (stream !== null) {
        throw new Error('openStream was called while a stream is open');
      }
      const player = createQueuePlayer(options);
      stream = { options, player, pendingEventCount: 1 };
      return {
        ...player,
        truncateQueue(startFrame) {
          const { consumedFrameCount } = player.getPosition();
          if (startFrame < consumedFrameCount) {
            throw new RangeError(
              `startFrame ${startFrame} is less than consumedFrameCount ${consumedFrameCount}`,
            );
          }
          player.truncateQueue(startFrame);
        },
        close() {
          stream = null;
        },
      };
    },

    releaseSession() {},

    async advanceTime(durationMs) {
      const output = createStereoSamples(convertMsToFrames(durationMs));
      const quantum = RENDER_QUANTUM_FRAME_COUNT;
      for (let frame = 0; frame < output.left.length; frame += quantum) {
        while (stream !== null && stream.pendingEventCount > 0) {
          stream.pendingEventCount--;
          await stream.options.onRefill();
        }
        renderFrames(getStereoView(output, frame, quantum));
      }
      return output;
    },

    advanceTimeWithoutEvents(durationMs) {
      const output = createStereoSamples(convertMsToFrames(durationMs));
      renderFrames(output);
      return output;
    },

    emitInterruption: () => stream?.options.onInterruption(),
  };
}
