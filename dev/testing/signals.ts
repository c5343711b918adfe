import {
  CHANNEL_COUNT,
  convertMsToFrames,
  INT16_FULL_SCALE,
  SAMPLE_RATE,
} from '../../src/audio/pcm';
import { openWavReader } from '../../src/audio/wav';
import type { FileSystem } from '../../src/services/fileSystem';
import { encodeWav } from '../common/wavEncoder';

interface SineOptions {
  frequency?: number;
  durationMs?: number;
  amplitude?: number;
  sampleRate?: number;
}

export function createSine({
  frequency = 440,
  durationMs = 1000,
  amplitude = 0.5,
  sampleRate = SAMPLE_RATE,
}: SineOptions = {}): Float32Array {
  const signal = new Float32Array(Math.round((durationMs * sampleRate) / 1000));
  const phaseStep = (2 * Math.PI * frequency) / sampleRate;
  return signal.map((_, index) => amplitude * Math.sin(phaseStep * index));
}

/** Returns a stereo WAV file of a sine. */
export function createSineWav(options: SineOptions = {}): Uint8Array {
  const sine = createSine(options);
  return encodeWav([sine, sine], options.sampleRate);
}

export function sliceSignal(
  signal: Float32Array,
  startMs: number,
  endMs: number,
): Float32Array {
  return signal.subarray(convertMsToFrames(startMs), convertMsToFrames(endMs));
}

/** Returns one channel of a WAV file that the app wrote. */
export async function readWavChannel(
  fileSystem: FileSystem,
  path: string,
  channelIndex = 0,
): Promise<Float32Array> {
  const { frameCount, readFrames } = await openWavReader(fileSystem, path);
  const samples = await readFrames(0, frameCount);
  return new Float32Array(frameCount).map(
    (_, frameIndex) =>
      samples[frameIndex * CHANNEL_COUNT + channelIndex] / INT16_FULL_SCALE,
  );
}

/** Returns the amplitude of the sine at `frequency` in `signal`, under a Hann window. */
export function measureToneLevel(
  signal: Float32Array,
  frequency: number,
  sampleRate = SAMPLE_RATE,
): number {
  let real = 0;
  let imaginary = 0;
  signal.forEach((sample, index) => {
    const weight = 1 - Math.cos((2 * Math.PI * index) / signal.length);
    const phase = (2 * Math.PI * frequency * index) / sampleRate;
    real += sample * weight * Math.cos(phase);
    imaginary += sample * weight * Math.sin(phase);
  });
  return (2 * Math.hypot(real, imaginary)) / signal.length;
}
