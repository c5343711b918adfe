import type { TimeRange } from '../domain/loops';

/** Every audio file that the app writes is 44.1 kHz interleaved stereo 16-bit PCM. */
export const SAMPLE_RATE = 44100;
export const CHANNEL_COUNT = 2;
export const BYTES_PER_FRAME = CHANNEL_COUNT * Int16Array.BYTES_PER_ELEMENT;

export function convertMsToFrames(timeMs: number): number {
  return Math.round((timeMs * SAMPLE_RATE) / 1000);
}

export function convertFramesToMs(frameCount: number): number {
  return (frameCount * 1000) / SAMPLE_RATE;
}

/** The 16-bit magnitude that corresponds to a floating-point sample of 1. */
export const INT16_FULL_SCALE = 32768;

/** Two channels of equal length, with samples from -1 to 1. */
export interface StereoSamples {
  left: Float32Array;
  right: Float32Array;
}

/** `endFrame` is exclusive. */
export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

export function convertRangeToFrames(range: TimeRange): FrameRange {
  return {
    startFrame: convertMsToFrames(range.startMs),
    endFrame: convertMsToFrames(range.endMs),
  };
}

export function createStereoSamples(frameCount: number): StereoSamples {
  return {
    left: new Float32Array(frameCount),
    right: new Float32Array(frameCount),
  };
}

/** Returns a view that shares the memory of `samples`. */
export function getStereoView(
  samples: StereoSamples,
  startFrame: number,
  frameCount: number,
): StereoSamples {
  return {
    left: samples.left.subarray(startFrame, startFrame + frameCount),
    right: samples.right.subarray(startFrame, startFrame + frameCount),
  };
}

export function copyStereoSamples(
  source: StereoSamples,
  target: StereoSamples,
  targetFrame = 0,
): void {
  target.left.set(source.left, targetFrame);
  target.right.set(source.right, targetFrame);
}

/** Rounds to interleaved 16-bit samples, and clips those beyond full scale. */
export function quantizeSamples({ left, right }: StereoSamples): Int16Array {
  const output = new Int16Array(left.length * CHANNEL_COUNT);
  quantizeChannel(left, output);
  quantizeChannel(right, output.subarray(1));
  return output;
}

/** Writes the even indices of `output`. */
function quantizeChannel(channel: Float32Array, output: Int16Array): void {
  const scale = INT16_FULL_SCALE;
  const maxSample = 32767 / scale;
  // The store truncates the positive value and wraps it, which rounds without a call.
  const roundingOffset = 2 ** 16 + 0.5;
  const frameCount = channel.length;
  for (let frame = 0; frame < frameCount; frame++) {
    const sample = channel[frame];
    output[frame * 2] =
      sample > maxSample
        ? 32767
        : sample < -1
        ? -32768
        : roundingOffset + scale * sample;
  }
}
