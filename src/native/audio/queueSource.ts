import type {
  AudioBufferQueueSourceNode,
  BaseAudioContext,
} from 'react-native-audio-api';
import {
  CHANNEL_COUNT,
  convertMsToFrames,
  SAMPLE_RATE,
  type StereoSamples,
} from '../../audio/pcm';
import { getPitchRatio } from '../../audio/playback/rate';

/** The stretcher's 30 ms search interval and two 20 ms windows. */
const STRETCHER_LATENCY_MS = 70;
/** The mean over pitches and rates. Single combinations range from 2 to 15 ms per minute. */
const PITCH_SHIFT_DRIFT_RATIO = 8 / 60000;
const CENTS_PER_SEMITONE = 100;

/** Returns the input frames that the stretcher holds. The node's `getLatency` understates it. */
export function getLatencyFrameCount(pitchSemitones: number): number {
  return convertMsToFrames(
    STRETCHER_LATENCY_MS * getPitchRatio(pitchSemitones),
  );
}

/**
 * Returns the latency that the stretcher has gained. When it resamples by a fractional
 * step, it repeats part of a frame each time it compacts its input.
 */
export function getDriftFrameCount(
  pitchSemitones: number,
  consumedFrameCount: number,
): number {
  return pitchSemitones % 12 === 0
    ? 0
    : Math.round(consumedFrameCount * PITCH_SHIFT_DRIFT_RATIO);
}

export function createQueueSource(
  context: BaseAudioContext,
  rate: number,
  pitchSemitones: number,
): AudioBufferQueueSourceNode {
  const source = context.createBufferQueueSource({ pitchCorrection: true });
  source.playbackRate.value = rate;
  source.detune.value = pitchSemitones * CENTS_PER_SEMITONE;
  return source;
}

export function startQueueSource(source: AudioBufferQueueSourceNode): void {
  // `start` rejects its own default offset.
  source.start(0, 0);
}

/** Returns the buffer's ID. */
export function enqueueSamples(
  source: AudioBufferQueueSourceNode,
  { left, right }: StereoSamples,
): string {
  const buffer = createBuffer(source.context, left.length);
  // `copyToChannel` ignores the offset and length of a typed-array view.
  buffer.getChannelData(0).set(left);
  buffer.getChannelData(1).set(right);
  return source.enqueueBuffer(buffer);
}

export function enqueueSilence(
  source: AudioBufferQueueSourceNode,
  frameCount: number,
): void {
  source.enqueueBuffer(createBuffer(source.context, frameCount));
}

function createBuffer(context: BaseAudioContext, frameCount: number) {
  return context.createBuffer(CHANNEL_COUNT, frameCount, SAMPLE_RATE);
}
