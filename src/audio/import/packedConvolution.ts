/**
 * Filters both channels with one multiplication per tap, which halves the time without a
 * JIT. A packed frame is one double: the left sample as an integer, plus the right sample
 * as a small fraction. Integer weights keep the two parts separate in a weighted sum.
 */
import { CHANNEL_COUNT, INT16_FULL_SCALE, type StereoSamples } from '../pcm';

/** The number of weights that `convolvePhase` holds in local variables. */
export const TAP_GROUP_SIZE = 16;
/** The sum of a kernel's weights. */
export const KERNEL_GAIN = 2 ** 14;

/** The fraction of a weighted sum that corresponds to a right sample of 1. */
const RIGHT_FULL_SCALE = 1 / 16;
/** Keeps that fraction within ±0.5, as the weights' magnitudes total under 4 × KERNEL_GAIN. */
const MAX_RIGHT_SAMPLE = 2;

/** Integer weights, in groups of TAP_GROUP_SIZE. */
export type Kernel = number[][];

interface StridedFrames {
  frames: Float64Array;
  offset: number;
  stride: number;
}

export function packFrames({ left, right }: StereoSamples): Float64Array {
  const { round } = Math;
  const leftScale = INT16_FULL_SCALE;
  const rightScale = RIGHT_FULL_SCALE / KERNEL_GAIN;
  const [min, max] = [-MAX_RIGHT_SAMPLE, MAX_RIGHT_SAMPLE];
  const frameCount = left.length;
  const frames = new Float64Array(frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    const sample = right[frame];
    frames[frame] =
      round(leftScale * left[frame]) +
      rightScale * (sample > max ? max : sample < min ? min : sample);
  }
  return frames;
}

/**
 * Computes the weighted sum of every output frame that uses `kernel`. Holding the weights
 * in local variables halves the array reads.
 */
export function convolvePhase(
  kernel: Kernel,
  { frames: input, offset: inputOffset, stride: inputStride }: StridedFrames,
  { frames: sums, offset: outputOffset, stride: outputStride }: StridedFrames,
): void {
  const frameCount = sums.length;
  for (let group = 0; group < kernel.length; group++) {
    const weights = kernel[group];
    const w0 = weights[0];
    const w1 = weights[1];
    const w2 = weights[2];
    const w3 = weights[3];
    const w4 = weights[4];
    const w5 = weights[5];
    const w6 = weights[6];
    const w7 = weights[7];
    const w8 = weights[8];
    const w9 = weights[9];
    const w10 = weights[10];
    const w11 = weights[11];
    const w12 = weights[12];
    const w13 = weights[13];
    const w14 = weights[14];
    const w15 = weights[15];
    let index = inputOffset + group * TAP_GROUP_SIZE;
    for (let frame = outputOffset; frame < frameCount; frame += outputStride) {
      sums[frame] +=
        w0 * input[index] +
        w1 * input[index + 1] +
        w2 * input[index + 2] +
        w3 * input[index + 3] +
        w4 * input[index + 4] +
        w5 * input[index + 5] +
        w6 * input[index + 6] +
        w7 * input[index + 7] +
        w8 * input[index + 8] +
        w9 * input[index + 9] +
        w10 * input[index + 10] +
        w11 * input[index + 11] +
        w12 * input[index + 12] +
        w13 * input[index + 13] +
        w14 * input[index + 14] +
        w15 * input[index + 15];
      index += inputStride;
    }
  }
}

/** Converts weighted sums to interleaved 16-bit samples, and clips those beyond full scale. */
export function unpackSums(sums: Float64Array): Int16Array {
  const { round } = Math;
  const leftScale = 1 / KERNEL_GAIN;
  const rightScale = INT16_FULL_SCALE / RIGHT_FULL_SCALE;
  const frameCount = sums.length;
  const output = new Int16Array(frameCount * CHANNEL_COUNT);
  for (let frame = 0; frame < frameCount; frame++) {
    const sum = sums[frame];
    const left = round(leftScale * sum);
    const right = round(rightScale * (sum - round(sum)));
    output[frame * 2] = left > 32767 ? 32767 : left < -32768 ? -32768 : left;
    output[frame * 2 + 1] =
      right > 32767 ? 32767 : right < -32768 ? -32768 : right;
  }
  return output;
}
