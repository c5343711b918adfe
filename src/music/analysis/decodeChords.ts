import { clamp } from 'es-toolkit';
import { CHORD_QUALITIES } from '../../domain/chords';
import { PITCH_CLASS_COUNT } from '../keys';
import type { UnspelledChord } from '../spelling';
import {
  averageFrames,
  findMaximumIndex,
  type Activation,
  type Activations,
} from './activations';
import type { LoopRunner } from './slicedLoop';
import { traceBestPath } from './traceBestPath';
import { NO_BASS_INDEX, NO_CHORD_INDEX } from './vocabulary';

const PROBABILITY_FLOOR = 0.01;
/** The cost of a change of chord or bass on each beat of the bar. */
const CHANGE_COSTS = [0.1, 0.7, 0.4, 0.7];
const CONTEXT_SECONDS = 6;
const MINIMUM_NO_CHORD_ODDS = 0.05;
const MAXIMUM_NO_CHORD_ODDS = 3;
/** A slash bass must be this many times more probable than the chord's root. */
const ROOT_POSITION_ODDS = 2;

export interface BeatSpan {
  startSeconds: number;
  endSeconds: number;
  beatInBar: number;
}

/** Returns the chord that dominates each span, smoothed against brief changes. */
export async function decodeChords(
  { chord, bass }: Activations,
  spans: readonly BeatSpan[],
  runLoop: LoopRunner,
): Promise<UnspelledChord[]> {
  const averageSpan = (activation: Activation, index: number) =>
    averageFrames(
      activation,
      spans[index].startSeconds,
      spans[index].endSeconds,
    );

  const smoothedPath = await smoothClasses(
    spans,
    chord.classCount,
    runLoop,
    index => {
      const weights = averageSpan(chord, index);
      weights[NO_CHORD_INDEX] *= computeNoChordOdds(
        chord,
        spans[index].startSeconds,
      );
      return weights;
    },
  );
  const chordPath = fillOneBeatRests(smoothedPath);
  const bassPath = await smoothClasses(
    spans,
    PITCH_CLASS_COUNT,
    runLoop,
    index => getBassIntervalWeights(averageSpan(bass, index), chordPath[index]),
  );

  return chordPath.map((chordIndex, index) => {
    const rootPitchClass = chordIndex % PITCH_CLASS_COUNT;
    const bassPitchClass =
      (rootPitchClass + bassPath[index]) % PITCH_CLASS_COUNT;
    return {
      rootPitchClass,
      quality: CHORD_QUALITIES[Math.floor(chordIndex / PITCH_CLASS_COUNT)],
      bassPitchClass: bassPitchClass === rootPitchClass ? null : bassPitchClass,
    };
  });
}

/**
 * Returns the odds of no chord within CONTEXT_SECONDS of `timeSeconds`. As a prior, they
 * hold a chord through a rest, and keep a ringing drum from becoming a chord.
 */
function computeNoChordOdds(
  { values, frameRate, frameCount, classCount }: Activation,
  timeSeconds: number,
): number {
  const startFrame = Math.max(
    Math.round((timeSeconds - CONTEXT_SECONDS) * frameRate),
    0,
  );
  const endFrame = Math.min(
    Math.round((timeSeconds + CONTEXT_SECONDS) * frameRate),
    frameCount,
  );
  let noChordSum = 0;
  for (let frame = startFrame; frame < endFrame; frame++) {
    noChordSum += values[frame * classCount + NO_CHORD_INDEX];
  }
  const odds = noChordSum / (endFrame - startFrame - noChordSum);
  return clamp(odds, MINIMUM_NO_CHORD_ODDS, MAXIMUM_NO_CHORD_ODDS);
}

/** Holds the previous chord over a single beat of no chord between two chords. */
function fillOneBeatRests(path: readonly number[]): number[] {
  const hasChord = (index: number) =>
    (path[index] ?? NO_CHORD_INDEX) !== NO_CHORD_INDEX;
  return path.map((chordIndex, index) =>
    !hasChord(index) && hasChord(index - 1) && hasChord(index + 1)
      ? path[index - 1]
      : chordIndex,
  );
}

/** Reindexes bass probabilities by semitones above the chord's root, favouring the root. */
function getBassIntervalWeights(
  probabilities: Float32Array,
  chordIndex: number,
): Float32Array {
  const weights = new Float32Array(PITCH_CLASS_COUNT).map(
    (_, interval) => probabilities[(chordIndex + interval) % PITCH_CLASS_COUNT],
  );
  weights[0] = ROOT_POSITION_ODDS * weights[0] + probabilities[NO_BASS_INDEX];
  return weights;
}

/** Returns the Viterbi path when every change of class on a given beat costs the same. */
async function smoothClasses(
  spans: readonly BeatSpan[],
  classCount: number,
  runLoop: LoopRunner,
  getWeights: (spanIndex: number) => Float32Array,
): Promise<number[]> {
  const scores = new Float64Array(classCount);
  const backpointers = new Uint8Array(spans.length * classCount);

  await runLoop(spans.length, spanIndex => {
    const weights = getWeights(spanIndex);
    const bestIndex = findMaximumIndex(scores);
    const changeScore =
      scores[bestIndex] - CHANGE_COSTS[spans[spanIndex].beatInBar - 1];
    for (let index = 0; index < classCount; index++) {
      const isChange = changeScore > scores[index];
      backpointers[spanIndex * classCount + index] = isChange
        ? bestIndex
        : index;
      scores[index] =
        (isChange ? changeScore : scores[index]) +
        Math.log(weights[index] + PROBABILITY_FLOOR);
    }
  });

  return traceBestPath(scores, backpointers);
}
