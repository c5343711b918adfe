import type { DecodedAudio } from '../../services/audioDecoder';
import { CHANNEL_COUNT, quantizeSamples, SAMPLE_RATE } from '../pcm';
import { FRAMES_PER_PEAK } from '../peaks';
import { downmixChannels } from './downmix';
import { createResampler } from './resampler';

/** Array accesses per block: about 15 ms without a JIT. */
const BLOCK_COST = 600_000;
/** Array accesses, or their equivalent in time, per sample. */
const QUANTIZE_COST = 6;
const DOWNMIX_COST = 4;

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
    CHANNEL_COUNT * (resampler.sampleCost + QUANTIZE_COST) +
    (channels.length > CHANNEL_COUNT
      ? channels.length * rateRatio * DOWNMIX_COST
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
      const [left, right = left] = downmixChannels(inputs).map(input =>
        resampler.resampleRange(input, startFrame, blockFrameCount),
      );
      return quantizeSamples({ left, right });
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
