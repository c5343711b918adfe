import { clamp } from 'es-toolkit';
import { CHORD_QUALITIES } from '../../domain/chords';
import { PITCH_CLASS_COUNT } from '../keys';
import type { UnspelledChord } from '../spelling';
import {
  averageFrames,
  type Activation,
  type Activations,
} from './activations';
import type { LoopRunner } from './slicedLoop';
import { smoothClasses } from './smoothClasses';
import {
  computeTriadWeights,
  MAXIMUM_CHORDS_PER_TRIAD,
  NO_TRIAD_INDEX,
  TRIADS,
} from './triads';
import { NO_BASS_INDEX, NO_CHORD_INDEX } from './vocabulary';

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

/**
 * Returns the chord that dominates each span, smoothed against brief changes. The triad is
 * decoded before its seventh, so that doubt between C and Cmaj7 does not elect Em.
 */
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

  const triadPath = await smoothClasses(
    spans,
    TRIADS.length,
    runLoop,
    index => {
      const probabilities = averageSpan(chord, index);
      probabilities[NO_CHORD_INDEX] *= computeNoChordOdds(
        chord,
        spans[index].startSeconds,
      );
      return computeTriadWeights(probabilities);
    },
  );
  const candidates = fillOneBeatRests(triadPath).map(
    triadIndex => TRIADS[triadIndex].chordIndices,
  );
  const seventhPath = await smoothClasses(
    spans,
    MAXIMUM_CHORDS_PER_TRIAD,
    runLoop,
    index => {
      const probabilities = averageSpan(chord, index);
      return candidates[index].map(chordIndex => probabilities[chordIndex]);
    },
  );
  const chordPath = seventhPath.map(
    (seventhIndex, index) => candidates[index][seventhIndex],
  );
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
    (path[index] ?? NO_TRIAD_INDEX) !== NO_TRIAD_INDEX;
  return path.map((triadIndex, index) =>
    !hasChord(index) && hasChord(index - 1) && hasChord(index + 1)
      ? path[index - 1]
      : triadIndex,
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
