import type { Mix } from '../../src/audio/mixer/mixer';
import {
  CHANNEL_COUNT,
  convertFramesToMs,
  convertMsToFrames,
  quantizeSamples,
  SAMPLE_RATE,
} from '../../src/audio/pcm';
import type { PlaybackSettings } from '../../src/audio/playback/timeline';
import { createTransport } from '../../src/audio/playback/transport';
import type { FrameReader } from '../../src/audio/wav';
import type { AudioOutput } from '../../src/services/audioOutput';
import { measureRms } from '../common/signalMath';

const ONSET_LEVEL = 0.05;
const MIN_SILENCE_BEFORE_ONSET = convertMsToFrames(50);

/** Returns an in-memory reader of 16-bit samples. */
export function createSignalReader(
  left: Float32Array,
  right = left,
): FrameReader {
  const samples = quantizeSamples({ left, right });
  return {
    readFrames: async (startFrame, frameCount) =>
      new Int16Array(frameCount * CHANNEL_COUNT).map(
        (_, index) => samples[startFrame * CHANNEL_COUNT + index] ?? 0,
      ),
  };
}

export function createSignalMix(signal: Float32Array, gain = 1): Mix {
  return { tracks: [{ reader: createSignalReader(signal), gain }], clicks: [] };
}

/** Returns a signal that rises from 0 to 1, so that a sample's value gives its position. */
export function createRamp(durationMs: number): Float32Array {
  const frameCount = convertMsToFrames(durationMs);
  return new Float32Array(frameCount).map((_, frame) => frame / frameCount);
}

export function concatenateSignals(
  signals: readonly Float32Array[],
): Float32Array {
  return Float32Array.from(signals.flatMap(signal => Array.from(signal)));
}

export function measurePeak(signal: Float32Array): number {
  return signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns the largest difference between adjacent samples, which reveals a click. */
export function measureMaxStep(signal: Float32Array): number {
  return measureMaxDifference(signal.subarray(1), signal);
}

/** Compares as many samples as `actual` has. */
export function measureMaxDifference(
  actual: Float32Array,
  expected: Float32Array,
): number {
  return measurePeak(actual.map((sample, index) => sample - expected[index]));
}

/** Returns the level of `actual - expected` relative to that of `expected`, in decibels. */
export function measureErrorDb(
  actual: Float32Array,
  expected: Float32Array,
): number {
  const error = expected.map((sample, index) => actual[index] - sample);
  return 20 * Math.log10(measureRms(error) / measureRms(expected));
}

/** Returns the frequency of a pure tone in hertz, from its zero crossings. */
export function measureFrequency(signal: Float32Array): number {
  const crossingFrames = Array.from(signal.keys()).filter(
    frame => signal[frame] < 0 && signal[frame + 1] >= 0,
  );
  const periodCount = crossingFrames.length - 1;
  const frameCount = crossingFrames[periodCount] - crossingFrames[0];
  return (periodCount * SAMPLE_RATE) / frameCount;
}

/** Returns the times at which sound follows silence. */
export function findOnsetTimesMs(signal: Float32Array): number[] {
  const timesMs: number[] = [];
  let lastLoudFrame = -Infinity;
  signal.forEach((sample, frame) => {
    if (Math.abs(sample) > ONSET_LEVEL) {
      if (frame - lastLoudFrame > MIN_SILENCE_BEFORE_ONSET) {
        timesMs.push(convertFramesToMs(frame));
      }
      lastLoudFrame = frame;
    }
  });
  return timesMs;
}

/** Returns a paused transport that plays `signal`, with mock functions as its callbacks. */
export function createTestTransport(
  audioOutput: AudioOutput,
  signal: Float32Array,
  overrides: Partial<PlaybackSettings> = {},
) {
  let settings: PlaybackSettings = {
    mix: createSignalMix(signal),
    songFrameCount: signal.length,
    loop: null,
    beats: [],
    countInMode: 'off',
    rate: 1,
    pitchSemitones: 0,
    ...overrides,
  };
  const callbacks = {
    onChange: jest.fn(),
    onProgress: jest.fn(),
    onRepeat: jest.fn(),
    onError: jest.fn(),
  };
  const transport = createTransport(audioOutput, {
    settings,
    positionMs: 0,
    ...callbacks,
  });

  return {
    ...transport,
    ...callbacks,
    changeSettings(changes: Partial<PlaybackSettings>) {
      settings = { ...settings, ...changes };
      transport.updateSettings(settings);
    },
  };
}
