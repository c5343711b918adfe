import { SAMPLE_RATE } from '../../src/audio/pcm';
import { sumSignals } from '../common/signalMath';

export type NoiseSource = () => number;

const MINSTD_MULTIPLIER = 48271;
const MINSTD_MODULUS = 2 ** 31 - 1;
const COMB_DELAY_TIMES = [0.0253, 0.0297, 0.0331, 0.0371, 0.0411, 0.0437];

/** Returns a repeatable generator of white noise from -1 to 1. */
export function createNoiseSource(): NoiseSource {
  let state = 1;
  return () => {
    state = (state * MINSTD_MULTIPLIER) % MINSTD_MODULUS;
    return (2 * state) / MINSTD_MODULUS - 1;
  };
}

export function convertPitchToFrequency(pitch: number): number {
  return 440 * 2 ** ((pitch - 69) / 12);
}

/** Calls `getSample` once per sample, in order, with the time in seconds. */
export function generateSignal(
  duration: number,
  getSample: (time: number) => number,
): Float32Array {
  const signal = new Float32Array(Math.round(duration * SAMPLE_RATE));
  for (let index = 0; index < signal.length; index++) {
    signal[index] = getSample(index / SAMPLE_RATE);
  }
  return signal;
}

/** Fades `signal` in over `attack` seconds and out over `release` seconds, in place. */
export function applyFades(
  signal: Float32Array,
  attack: number,
  release: number,
): Float32Array {
  for (let index = 0; index < signal.length; index++) {
    signal[index] *= Math.min(
      1,
      index / (attack * SAMPLE_RATE),
      (signal.length - index) / (release * SAMPLE_RATE),
    );
  }
  return signal;
}

/** Adds `source` to `target` from `startTime` seconds, and drops what does not fit. */
export function addSignal(
  target: Float32Array,
  source: Float32Array,
  gain: number,
  startTime = 0,
): void {
  const offset = Math.round(startTime * SAMPLE_RATE);
  const sampleCount = Math.min(source.length, target.length - offset);
  for (let index = 0; index < sampleCount; index++) {
    target[offset + index] += source[index] * gain;
  }
}

/** Returns a one-pole low-pass filter. */
export function createLowPassFilter(cutoffFrequency: number) {
  const coefficient =
    1 - Math.exp((-2 * Math.PI * cutoffFrequency) / SAMPLE_RATE);
  let output = 0;
  return (input: number) => {
    output += coefficient * (input - output);
    return output;
  };
}

/** Returns a two-pole resonator with unit gain at 0 Hz, whose frequency may vary. */
export function createResonator(bandwidth: number) {
  const radius = Math.exp((-Math.PI * bandwidth) / SAMPLE_RATE);
  let previous = 0;
  let beforePrevious = 0;
  return (input: number, frequency: number) => {
    const feedback =
      2 * radius * Math.cos((2 * Math.PI * frequency) / SAMPLE_RATE);
    const output =
      (1 - feedback + radius * radius) * input +
      feedback * previous -
      radius * radius * beforePrevious;
    beforePrevious = previous;
    previous = output;
    return output;
  };
}

/** Returns the wet signal of a bank of damped comb filters. `roomScale` multiplies their delays. */
export function computeReverb(
  input: Float32Array,
  roomScale: number,
): Float32Array {
  return sumSignals(
    COMB_DELAY_TIMES.map(delayTime => {
      const delay = Math.round(delayTime * roomScale * SAMPLE_RATE);
      const echoes = new Float32Array(input.length);
      for (let index = 1; index < input.length - delay; index++) {
        echoes[index + delay] =
          input[index] + 0.4 * (echoes[index] + echoes[index - 1]);
      }
      return echoes;
    }),
  );
}
