import { chunk, memoize, range, sum } from 'es-toolkit';
import { quantizeSamples, SAMPLE_RATE, type StereoSamples } from '../pcm';
import {
  convolvePhase,
  KERNEL_GAIN,
  packFrames,
  TAP_GROUP_SIZE,
  unpackSums,
  type Kernel,
} from './packedConvolution';

/**
 * Minimum filter lengths, in periods of the lower sample rate. Downsampling needs
 * fewer, because its transition band lies above 17 kHz.
 */
const DOWNSAMPLING_LENGTH = 14.5;
const UPSAMPLING_LENGTH = 24;
/** Shape of the hyperbolic cosine window, for about 60 dB of rejection. */
const WINDOW_BETA = 5.5;
/** The cutoff as a fraction of the input's Nyquist frequency, above which images would be audible. */
const UPSAMPLING_BANDWIDTH = 0.94;
const MAX_REGULAR_PHASE_COUNT = 441;

// Costs per frame, in units of one filter tap.
const QUANTIZING_COST = 6;
const PACKING_COST = 10;
const KERNEL_COST_PER_TAP = 10;

/** A polyphase windowed-sinc converter from one sample rate to SAMPLE_RATE. */
export interface Resampler {
  /** Filter taps, or their equivalent in time, per output frame. */
  frameCost: number;
  /** Returns the input frames that an output range depends on. They can lie outside the file. */
  getInputRange(
    startFrame: number,
    frameCount: number,
  ): { startFrame: number; frameCount: number };
  /** Computes an output range, as interleaved 16-bit samples, from its input range. */
  resampleRange(
    input: StereoSamples,
    startFrame: number,
    frameCount: number,
  ): Int16Array;
}

const IDENTITY_RESAMPLER: Resampler = {
  frameCost: QUANTIZING_COST,
  getInputRange: (startFrame, frameCount) => ({ startFrame, frameCount }),
  resampleRange: quantizeSamples,
};

export function createResampler(inputRate: number): Resampler {
  if (inputRate === SAMPLE_RATE) {
    return IDENTITY_RESAMPLER;
  }

  // Output frames that are `phaseCount` apart share a kernel, `inputStride` input frames apart.
  const divisor = getGreatestCommonDivisor(inputRate, SAMPLE_RATE);
  const phaseCount = SAMPLE_RATE / divisor;
  const inputStride = inputRate / divisor;
  const [bandwidth, length] =
    inputRate > SAMPLE_RATE
      ? [SAMPLE_RATE / inputRate, DOWNSAMPLING_LENGTH]
      : [UPSAMPLING_BANDWIDTH, UPSAMPLING_LENGTH];
  const tapCount =
    Math.ceil(length / bandwidth / TAP_GROUP_SIZE) * TAP_GROUP_SIZE;
  const getKernel = memoize((phase: number) =>
    createKernel(tapCount, bandwidth, phase / phaseCount),
  );
  const getFirstInputFrame = (frame: number) =>
    Math.floor((frame * inputStride) / phaseCount) - tapCount / 2 + 1;

  return {
    // An irregular rate, such as 44,056 Hz, needs a new kernel for nearly every frame.
    frameCost:
      PACKING_COST +
      tapCount *
        (phaseCount > MAX_REGULAR_PHASE_COUNT ? KERNEL_COST_PER_TAP : 1),

    getInputRange: (startFrame, frameCount) => ({
      startFrame: getFirstInputFrame(startFrame),
      frameCount: Math.ceil((frameCount * inputStride) / phaseCount) + tapCount,
    }),

    resampleRange(input, startFrame, frameCount) {
      const frames = packFrames(input);
      const sums = new Float64Array(frameCount);
      const rangeStart = getFirstInputFrame(startFrame);
      const offsetCount = Math.min(phaseCount, frameCount);
      for (let offset = 0; offset < offsetCount; offset++) {
        const frame = startFrame + offset;
        convolvePhase(
          getKernel((frame * inputStride) % phaseCount),
          {
            frames,
            offset: getFirstInputFrame(frame) - rangeStart,
            stride: inputStride,
          },
          { frames: sums, offset, stride: phaseCount },
        );
      }
      return unpackSums(sums);
    },
  };
}

/** Returns a low-pass kernel centred `fraction` of a frame after tap `tapCount / 2 - 1`. */
function createKernel(
  tapCount: number,
  bandwidth: number,
  fraction: number,
): Kernel {
  const radius = tapCount / 2;
  const weights = range(tapCount).map(tap => {
    const distance = tap - (radius - 1) - fraction;
    const angle = Math.PI * bandwidth * distance;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return (
      sinc * Math.cosh(WINDOW_BETA * Math.sqrt(1 - (distance / radius) ** 2))
    );
  });
  const scale = KERNEL_GAIN / sum(weights);
  return chunk(
    weights.map(weight => Math.round(weight * scale)),
    TAP_GROUP_SIZE,
  );
}

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0
    ? first
    : getGreatestCommonDivisor(second, first % second);
}
