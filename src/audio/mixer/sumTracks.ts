import { CHANNEL_COUNT, INT16_FULL_SCALE } from '../pcm';
import type { FrameReader } from '../wav';

/** The number of visible tracks without a detail split, and with all three. */
const BASE_INPUT_COUNT = 6;
const MAX_INPUT_COUNT = 13;

/** The integer weight of a track with gain 1. A whole percentage of it is exact. */
const UNITY_WEIGHT = 1000;

/** The magnitude in a sum that corresponds to a floating-point sample of 1. */
export const SUM_FULL_SCALE = UNITY_WEIGHT * INT16_FULL_SCALE;

export interface MixTrack {
  reader: FrameReader;
  gain: number;
}

/** Returns the interleaved weighted sum of the tracks. A track with gain 0 is not read. */
export async function sumTracks(
  tracks: readonly MixTrack[],
  startFrame: number,
  frameCount: number,
): Promise<Int32Array> {
  const audibleTracks = tracks.filter(({ gain }) => gain > 0);
  if (audibleTracks.length > MAX_INPUT_COUNT) {
    throw new RangeError(
      `tracks has ${audibleTracks.length} audible entries, expected at most ${MAX_INPUT_COUNT}`,
    );
  }
  const inputs = await Promise.all(
    audibleTracks.map(({ reader }) =>
      reader.readFrames(startFrame, frameCount),
    ),
  );
  const weights = audibleTracks.map(({ gain }) =>
    Math.round(gain * UNITY_WEIGHT),
  );
  return sumInputs(inputs, weights, frameCount * CHANNEL_COUNT);
}

/**
 * Most of the mixer's time is spent here. Without a JIT, each pass over the sum costs as
 * much as three inputs, so one unrolled pass adds them all.
 */
function sumInputs(
  inputs: Int16Array[],
  weights: number[],
  sampleCount: number,
): Int32Array {
  const [x0, x1, x2, x3, x4, x5, x6, x7, x8, x9, x10, x11, x12] =
    padToMaxInputCount(inputs, new Int16Array(sampleCount));
  const [w0, w1, w2, w3, w4, w5, w6, w7, w8, w9, w10, w11, w12] =
    padToMaxInputCount(weights, 0);
  const hasDetailInputs = inputs.length > BASE_INPUT_COUNT;
  const sum = new Int32Array(sampleCount);

  for (let index = 0; index < sampleCount; index++) {
    sum[index] =
      w0 * x0[index] +
      w1 * x1[index] +
      w2 * x2[index] +
      w3 * x3[index] +
      w4 * x4[index] +
      w5 * x5[index] +
      (hasDetailInputs
        ? w6 * x6[index] +
          w7 * x7[index] +
          w8 * x8[index] +
          w9 * x9[index] +
          w10 * x10[index] +
          w11 * x11[index] +
          w12 * x12[index]
        : 0);
  }
  return sum;
}

function padToMaxInputCount<T>(values: T[], padding: T): T[] {
  return values.concat(Array(MAX_INPUT_COUNT - values.length).fill(padding));
}
