import { findMaximumIndex } from './activations';

/** Returns a Viterbi search's state at each step. `backpointers` is [step, state]. */
export function traceBestPath(
  finalScores: Float64Array,
  backpointers: Uint8Array,
): number[] {
  const stateCount = finalScores.length;
  const path: number[] = [];
  let state = findMaximumIndex(finalScores);
  for (let step = backpointers.length / stateCount - 1; step >= 0; step--) {
    path.push(state);
    state = backpointers[step * stateCount + state];
  }
  return path.reverse();
}
