import {
  copyStereoSamples,
  createStereoSamples,
  getStereoView,
  type StereoSamples,
} from '../../src/audio/pcm';
import type { AudioStream } from '../../src/services/audioOutput';
import {
  createTimeStretcher,
  HOP_FRAME_COUNT,
  LATENCY_FRAME_COUNT,
} from './timeStretcher';

export interface QueuePlayerOptions {
  rate: number;
  pitchSemitones: number;
}

/** The audio thread's side of an AudioStream. */
export interface QueuePlayer extends Omit<AudioStream, 'close'> {
  /** Fills `output`, and returns the number of blocks that were consumed to their end. */
  renderFrames(output: StereoSamples): number;
}

export function createQueuePlayer({
  rate,
  pitchSemitones,
}: QueuePlayerOptions): QueuePlayer {
  const stretchHop = createTimeStretcher(pitchSemitones);
  let blocks: { startFrame: number; samples: StereoSamples }[] = [];
  let enqueuedFrameCount = 0;
  let consumedFrameCount = 0;
  let pendingOutput = createStereoSamples(0);

  /** Pads with silence when the queue is too short. */
  function consumeFrames(frameCount: number): StereoSamples {
    const input = createStereoSamples(frameCount);
    for (let offset = 0; offset < frameCount && blocks.length > 0; ) {
      const [{ startFrame, samples }] = blocks;
      const readFrame = consumedFrameCount - startFrame;
      const part = getStereoView(samples, readFrame, frameCount - offset);
      copyStereoSamples(part, input, offset);
      offset += part.left.length;
      consumedFrameCount += part.left.length;
      if (consumedFrameCount >= startFrame + samples.left.length) {
        blocks.shift();
      }
    }
    return input;
  }

  return {
    enqueueBlock(samples) {
      blocks.push({ startFrame: enqueuedFrameCount, samples });
      enqueuedFrameCount += samples.left.length;
    },

    truncateQueue(startFrame) {
      blocks = blocks.filter(block => block.startFrame < startFrame);
      enqueuedFrameCount = startFrame;
    },

    getPosition() {
      const latency =
        LATENCY_FRAME_COUNT + Math.round(pendingOutput.left.length * rate);
      return {
        consumedFrameCount,
        heardFrameCount: Math.max(consumedFrameCount - latency, 0),
      };
    },

    setRate(newRate) {
      rate = newRate;
    },

    renderFrames(output) {
      const initialBlockCount = blocks.length;
      const frameCount = output.left.length;
      for (let offset = 0; offset < frameCount; ) {
        if (pendingOutput.left.length === 0) {
          pendingOutput = stretchHop(consumeFrames(HOP_FRAME_COUNT * rate));
        }
        const part = getStereoView(pendingOutput, 0, frameCount - offset);
        copyStereoSamples(part, output, offset);
        offset += part.left.length;
        pendingOutput = getStereoView(
          pendingOutput,
          part.left.length,
          Infinity,
        );
      }
      return initialBlockCount - blocks.length;
    },
  };
}
