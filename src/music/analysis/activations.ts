import { clamp } from 'es-toolkit';
import { KEY_NAMES, NO_BASS_INDEX, NO_CHORD_INDEX } from './vocabulary';

const BEAT_FRAME_RATE = 50;
const CHORD_FRAME_RATE = 10;

/** Probabilities of shape [frame, class]. Frame i is centred on i / frameRate seconds. */
export interface Activation {
  values: Float32Array;
  frameRate: number;
  frameCount: number;
  classCount: number;
}

/** Keyed by the model's output names. `downbeat` is conditional on a beat in the frame. */
export type Activations = Record<
  'beat' | 'downbeat' | 'chord' | 'bass' | 'key',
  Activation
>;

/** Returns all-zero activations for audio of the given length. */
export function createActivations(durationSeconds: number): Activations {
  const createActivation = (frameRate: number, classCount: number) => {
    const frameCount = Math.floor(durationSeconds * frameRate);
    const values = new Float32Array(frameCount * classCount);
    return { values, frameRate, frameCount, classCount };
  };
  return {
    beat: createActivation(BEAT_FRAME_RATE, 1),
    downbeat: createActivation(BEAT_FRAME_RATE, 1),
    chord: createActivation(CHORD_FRAME_RATE, NO_CHORD_INDEX + 1),
    bass: createActivation(CHORD_FRAME_RATE, NO_BASS_INDEX + 1),
    key: createActivation(CHORD_FRAME_RATE, KEY_NAMES.length),
  };
}

/** Returns each class's mean probability over a time range, from at least one frame. */
export function averageFrames(
  { values, frameRate, frameCount, classCount }: Activation,
  startSeconds: number,
  endSeconds: number,
): Float32Array {
  const startFrame = Math.min(
    Math.ceil(startSeconds * frameRate),
    frameCount - 1,
  );
  const endFrame = clamp(
    Math.ceil(endSeconds * frameRate),
    startFrame + 1,
    frameCount,
  );
  const frameWeight = 1 / (endFrame - startFrame);
  const means = new Float32Array(classCount);
  for (let frame = startFrame; frame < endFrame; frame++) {
    for (let index = 0; index < classCount; index++) {
      means[index] += values[frame * classCount + index] * frameWeight;
    }
  }
  return means;
}

export function findMaximumIndex(values: ArrayLike<number>): number {
  let maximumIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[maximumIndex]) {
      maximumIndex = index;
    }
  }
  return maximumIndex;
}
