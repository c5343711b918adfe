import {
  convertMsToFrames,
  createStereoSamples,
  type StereoSamples,
} from '../../src/audio/pcm';
import { findBestAlignment } from '../../src/audio/export/alignment';
import { applyCrossfade } from '../../src/audio/mixer/crossfade';
import { getPitchRatio } from '../../src/audio/playback/rate';

/** The output frames that each call produces. */
export const HOP_FRAME_COUNT = 512;

/** In input frames. It equals the phone's latency at the original pitch. */
export const LATENCY_FRAME_COUNT = convertMsToFrames(70);

const SEARCH_RADIUS = convertMsToFrames(12);
const CORRELATION_FRAME_COUNT = 768;
const HISTORY_FRAME_COUNT = 6144;

/**
 * Returns a WSOLA stretcher, which turns each input into HOP_FRAME_COUNT frames: the
 * input's length sets the speed. At speed 1 and pitch 0 it is an exact delay.
 */
export function createTimeStretcher(
  pitchSemitones: number,
): (input: StereoSamples) => StereoSamples {
  const pitchRatio = getPitchRatio(pitchSemitones);
  const history = createStereoSamples(HISTORY_FRAME_COUNT);
  // The fractional index into `history` that continues the previous hop.
  let readPosition = HISTORY_FRAME_COUNT - LATENCY_FRAME_COUNT;

  const readHistory = (position: number, step: number, length: number) => ({
    left: resampleChannel(history.left, position, step, length),
    right: resampleChannel(history.right, position, step, length),
  });

  return input => {
    const inputCount = input.left.length;
    shiftIntoHistory(history.left, input.left);
    shiftIntoHistory(history.right, input.right);
    readPosition -= inputCount;

    const nominalPosition =
      HISTORY_FRAME_COUNT -
      LATENCY_FRAME_COUNT -
      (inputCount + HOP_FRAME_COUNT * pitchRatio) / 2;
    let output = readHistory(readPosition, pitchRatio, HOP_FRAME_COUNT);

    if (Math.abs(readPosition - nominalPosition) > SEARCH_RADIUS) {
      const continuation = output;
      const searchStart = nominalPosition - SEARCH_RADIUS;
      const searchCount = CORRELATION_FRAME_COUNT + 2 * SEARCH_RADIUS;
      readPosition =
        searchStart +
        findBestAlignment(
          readHistory(readPosition, 1, CORRELATION_FRAME_COUNT),
          readHistory(searchStart, 1, searchCount),
        );
      output = readHistory(readPosition, pitchRatio, HOP_FRAME_COUNT);
      applyCrossfade(continuation, output);
    }
    readPosition += HOP_FRAME_COUNT * pitchRatio;
    return output;
  };
}

function shiftIntoHistory(history: Float32Array, input: Float32Array) {
  history.copyWithin(0, input.length);
  history.set(input, history.length - input.length);
}

function resampleChannel(
  channel: Float32Array,
  startPosition: number,
  step: number,
  frameCount: number,
): Float32Array {
  const output = new Float32Array(frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    const position = startPosition + frame * step;
    const index = Math.floor(position);
    output[frame] =
      channel[index] +
      (channel[index + 1] - channel[index]) * (position - index);
  }
  return output;
}
