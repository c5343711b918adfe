import { memoize, range, sum } from 'es-toolkit';
import { SAMPLE_RATE } from '../pcm';

/** The number of coefficients that `convolvePhase` holds in local variables. */
const TAP_GROUP_SIZE = 8;
/**
 * Filter lengths, in periods of the lower sample rate. Downsampling needs fewer,
 * because its transition band lies above 17 kHz.
 */
const DOWNSAMPLING_LENGTH = 14.5;
const UPSAMPLING_LENGTH = 24;
/** Shape of the hyperbolic cosine window, for about 60 dB of rejection. */
const WINDOW_BETA = 5.5;
/** The cutoff as a fraction of the input's Nyquist frequency, above which images would be audible. */
const UPSAMPLING_BANDWIDTH = 0.94;
const MAX_REGULAR_PHASE_COUNT = 441;
const KERNEL_COST_PER_TAP = 10;

/** A polyphase windowed-sinc converter from one sample rate to SAMPLE_RATE. */
export interface Resampler {
  /** Array accesses, or their equivalent in time, per output sample. */
  sampleCost: number;
  /** Returns the input frames that an output range depends on. They can lie outside the file. */
  getInputRange(
    startFrame: number,
    frameCount: number,
  ): { startFrame: number; frameCount: number };
  /** Computes an output range from one channel's samples in its input range. */
  resampleRange(
    input: Float32Array,
    startFrame: number,
    frameCount: number,
  ): Float32Array;
}

const IDENTITY_RESAMPLER: Resampler = {
  sampleCost: 0,
  getInputRange: (startFrame, frameCount) => ({ startFrame, frameCount }),
  resampleRange: input => input,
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
    Math.round(length / bandwidth / TAP_GROUP_SIZE) * TAP_GROUP_SIZE;
  const getKernel = memoize((phase: number) =>
    createKernel(tapCount, bandwidth, phase / phaseCount),
  );
  const getFirstInputFrame = (frame: number) =>
    Math.floor((frame * inputStride) / phaseCount) - tapCount / 2 + 1;

  return {
    // An irregular rate, such as 44,056 Hz, needs a new kernel for nearly every sample.
    sampleCost:
      tapCount *
      (phaseCount > MAX_REGULAR_PHASE_COUNT ? KERNEL_COST_PER_TAP : 1),

    getInputRange: (startFrame, frameCount) => ({
      startFrame: getFirstInputFrame(startFrame),
      frameCount: Math.ceil((frameCount * inputStride) / phaseCount) + tapCount,
    }),

    resampleRange(input, startFrame, frameCount) {
      const output = new Float32Array(frameCount);
      const rangeStart = getFirstInputFrame(startFrame);
      for (
        let offset = 0;
        offset < Math.min(phaseCount, frameCount);
        offset++
      ) {
        const frame = startFrame + offset;
        convolvePhase(
          getKernel((frame * inputStride) % phaseCount),
          {
            samples: input,
            offset: getFirstInputFrame(frame) - rangeStart,
            stride: inputStride,
          },
          { samples: output, offset, stride: phaseCount },
        );
      }
      return output;
    },
  };
}

interface StridedSamples {
  samples: Float32Array;
  offset: number;
  stride: number;
}

/**
 * Computes every output sample that uses `kernel`. Without a JIT the array reads
 * dominate, and holding the coefficients in local variables halves them.
 */
function convolvePhase(
  kernel: readonly number[],
  { samples: input, offset: inputOffset, stride: inputStride }: StridedSamples,
  {
    samples: output,
    offset: outputOffset,
    stride: outputStride,
  }: StridedSamples,
): void {
  const frameCount = output.length;
  for (let tap = 0; tap < kernel.length; tap += TAP_GROUP_SIZE) {
    const weight0 = kernel[tap];
    const weight1 = kernel[tap + 1];
    const weight2 = kernel[tap + 2];
    const weight3 = kernel[tap + 3];
    const weight4 = kernel[tap + 4];
    const weight5 = kernel[tap + 5];
    const weight6 = kernel[tap + 6];
    const weight7 = kernel[tap + 7];
    let index = inputOffset + tap;
    for (let frame = outputOffset; frame < frameCount; frame += outputStride) {
      output[frame] +=
        weight0 * input[index] +
        weight1 * input[index + 1] +
        weight2 * input[index + 2] +
        weight3 * input[index + 3] +
        weight4 * input[index + 4] +
        weight5 * input[index + 5] +
        weight6 * input[index + 6] +
        weight7 * input[index + 7];
      index += inputStride;
    }
  }
}

/** Returns a unity-gain low-pass kernel centred `fraction` of a frame after tap `tapCount / 2 - 1`. */
function createKernel(
  tapCount: number,
  bandwidth: number,
  fraction: number,
): number[] {
  const radius = tapCount / 2;
  const weights = range(tapCount).map(tap => {
    const distance = tap - (radius - 1) - fraction;
    const angle = Math.PI * bandwidth * distance;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return (
      sinc * Math.cosh(WINDOW_BETA * Math.sqrt(1 - (distance / radius) ** 2))
    );
  });
  const gain = sum(weights);
  return weights.map(weight => weight / gain);
}

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0
    ? first
    : getGreatestCommonDivisor(second, first % second);
}
