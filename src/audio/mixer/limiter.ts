import {
  CHANNEL_COUNT,
  convertMsToFrames,
  createStereoSamples,
  type StereoSamples,
} from '../pcm';
import { SUM_FULL_SCALE } from './sumTracks';

/** The gain is linear within a window of this length, and falls one window before a peak. */
export const LOOKAHEAD_FRAME_COUNT = 96;

const RELEASE_FRAME_COUNT = convertMsToFrames(120);

export interface LimitedSamples {
  samples: StereoSamples;
  /** The `initialGain` of the following block. */
  finalGain: number;
}

/**
 * Converts `sum` to samples, and attenuates it smoothly around values beyond full scale.
 * Its last LOOKAHEAD_FRAME_COUNT frames are inspected but not returned.
 */
export function limitPeaks(
  sum: Int32Array,
  initialGain: number,
): LimitedSamples {
  const frameCount = sum.length / CHANNEL_COUNT - LOOKAHEAD_FRAME_COUNT;
  const { left, right } = createStereoSamples(frameCount);
  let maxGain = getMaxGain(sum, 0);
  let gain = Math.min(initialGain, maxGain);

  for (let start = 0; start < frameCount; start += LOOKAHEAD_FRAME_COUNT) {
    const end = Math.min(start + LOOKAHEAD_FRAME_COUNT, frameCount);
    const nextMaxGain = getMaxGain(sum, end);
    const releasedGain =
      gain + ((1 - gain) * (end - start)) / RELEASE_FRAME_COUNT;
    const endGain = Math.min(releasedGain, maxGain, nextMaxGain);

    const scaleStep = (endGain - gain) / (end - start) / SUM_FULL_SCALE;
    let scale = gain / SUM_FULL_SCALE;
    for (let frame = start; frame < end; frame++) {
      left[frame] = scale * sum[2 * frame];
      right[frame] = scale * sum[2 * frame + 1];
      scale += scaleStep;
    }
    gain = endGain;
    maxGain = nextMaxGain;
  }
  return { samples: { left, right }, finalGain: gain };
}

/** Returns the largest gain, up to 1, that keeps the window at `startFrame` within full scale. */
function getMaxGain(sum: Int32Array, startFrame: number): number {
  const values = sum.subarray(
    startFrame * CHANNEL_COUNT,
    (startFrame + LOOKAHEAD_FRAME_COUNT) * CHANNEL_COUNT,
  );
  // Scans in native code. A spread would call the array's iterator for each value.
  const maximum = Reflect.apply(Math.max, null, values);
  const minimum = Reflect.apply(Math.min, null, values);
  return SUM_FULL_SCALE / Math.max(maximum, -minimum, SUM_FULL_SCALE);
}
