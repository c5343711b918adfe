import {
  CHANNEL_COUNT,
  convertMsToFrames,
  createStereoSamples,
  type StereoSamples,
} from '../pcm';

/** The gain is linear within a window of this length, and falls one window before a peak. */
export const LOOKAHEAD_FRAME_COUNT = 96;

const RELEASE_FRAME_COUNT = convertMsToFrames(120);

export interface LimitedSamples {
  samples: StereoSamples;
  /** The `initialGain` of the following block. */
  finalGain: number;
}

/**
 * Deinterleaves `input` and attenuates it smoothly around samples beyond full scale.
 * Its last LOOKAHEAD_FRAME_COUNT frames are inspected but not returned.
 */
export function limitPeaks(
  input: Float32Array,
  initialGain: number,
): LimitedSamples {
  const frameCount = input.length / CHANNEL_COUNT - LOOKAHEAD_FRAME_COUNT;
  const { left, right } = createStereoSamples(frameCount);
  let maxGain = getMaxGain(input, 0);
  let gain = Math.min(initialGain, maxGain);

  for (let start = 0; start < frameCount; start += LOOKAHEAD_FRAME_COUNT) {
    const end = Math.min(start + LOOKAHEAD_FRAME_COUNT, frameCount);
    const nextMaxGain = getMaxGain(input, end);
    const releasedGain =
      gain + ((1 - gain) * (end - start)) / RELEASE_FRAME_COUNT;
    const endGain = Math.min(releasedGain, maxGain, nextMaxGain);
    const gainStep = (endGain - gain) / (end - start);

    for (let frame = start; frame < end; frame++) {
      left[frame] = input[2 * frame] * gain;
      right[frame] = input[2 * frame + 1] * gain;
      gain += gainStep;
    }
    gain = endGain;
    maxGain = nextMaxGain;
  }
  return { samples: { left, right }, finalGain: gain };
}

/** Returns the largest gain, up to 1, that keeps the window at `startFrame` within full scale. */
function getMaxGain(input: Float32Array, startFrame: number): number {
  const endIndex = (startFrame + LOOKAHEAD_FRAME_COUNT) * CHANNEL_COUNT;
  let maximum = 1;
  let minimum = -1;
  for (let index = startFrame * CHANNEL_COUNT; index < endIndex; index++) {
    const sample = input[index];
    if (sample > maximum) {
      maximum = sample;
    } else if (sample < minimum) {
      minimum = sample;
    }
  }
  return 1 / Math.max(maximum, -minimum);
}
