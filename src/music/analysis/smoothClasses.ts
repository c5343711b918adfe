import { findMaximumIndex } from './activations';
import type { LoopRunner } from './slicedLoop';
import { traceBestPath } from './traceBestPath';

const PROBABILITY_FLOOR = 0.01;
/** The cost of a change of class on each beat of the bar. */
const CHANGE_COSTS = [0.05, 0.3, 0.15, 0.3];

/**
 * Returns the Viterbi path when every change of class on a given beat costs the same.
 * Classes past the end of a span's weights are excluded from that span.
 */
export async function smoothClasses(
  spans: readonly { beatInBar: number }[],
  classCount: number,
  runLoop: LoopRunner,
  getWeights: (spanIndex: number) => ArrayLike<number>,
): Promise<number[]> {
  const scores = new Float64Array(classCount);
  const backpointers = new Uint8Array(spans.length * classCount);

  await runLoop(spans.length, spanIndex => {
    const weights = getWeights(spanIndex);
    const bestIndex = findMaximumIndex(scores);
    const changeScore =
      scores[bestIndex] - CHANGE_COSTS[spans[spanIndex].beatInBar - 1];
    scores.fill(-Infinity, weights.length);
    for (let index = 0; index < weights.length; index++) {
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
