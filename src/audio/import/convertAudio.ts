import type { DecodedAudio } from '../../services/audioDecoder';
import { CHANNEL_COUNT, SAMPLE_RATE } from '../pcm';
import { FRAMES_PER_PEAK } from '../peaks';
import { downmixChannels } from './downmix';
import { createResampler } from './resampler';

/** Filter taps, or their equivalent in time, per block: about 12 ms without a JIT. */
const BLOCK_COST = 250_000;
const DOWNMIX_COST_PER_SAMPLE = 3;

/** Converts decoded audio to 44.1 kHz stereo 16-bit PCM, one block at a time. */
export interface AudioConverter {
  frameCount: number;
  blockCount: number;
  /** Every block but the last holds a multiple of FRAMES_PER_PEAK frames. */
  convertBlock(blockIndex: number): Int16Array;
}

export function createAudioConverter({
  sampleRate,
  channels,
}: DecodedAudio): AudioConverter {
  const resampler = createResampler(Math.round(sampleRate));
  const rateRatio = sampleRate / SAMPLE_RATE;
  const frameCount = Math.max(Math.round(channels[0].length / rateRatio), 1);
  const frameCost =
    resampler.frameCost +
    (channels.length > CHANNEL_COUNT
      ? channels.length * rateRatio * DOWNMIX_COST_PER_SAMPLE
      : 0);
  const framesPerBlock =
    Math.ceil(BLOCK_COST / frameCost / FRAMES_PER_PEAK) * FRAMES_PER_PEAK;

  return {
    frameCount,
    blockCount: Math.ceil(frameCount / framesPerBlock),

    convertBlock(blockIndex) {
      const startFrame = blockIndex * framesPerBlock;
      const blockFrameCount = Math.min(framesPerBlock, frameCount - startFrame);
      const inputRange = resampler.getInputRange(startFrame, blockFrameCount);
      const inputs = channels.map(channel =>
        sliceWithPadding(channel, inputRange.startFrame, inputRange.frameCount),
      );
      const [left, right = left] = downmixChannels(inputs);
      return resampler.resampleRange(
        { left, right },
        startFrame,
        blockFrameCount,
      );
    },
  };
}

/** Frames outside `channel` are silence. */
function sliceWithPadding(
  channel: Float32Array,
  startFrame: number,
  frameCount: number,
): Float32Array {
  const slice = new Float32Array(frameCount);
  const firstFrame = Math.max(startFrame, 0);
  slice.set(
    channel.subarray(firstFrame, startFrame + frameCount),
    firstFrame - startFrame,
  );
  return slice;
}
