import type { Activation } from './activations';
import type { LoopRunner } from './slicedLoop';
import { traceBestPath } from './traceBestPath';

const PROBABILITY_FLOOR = 0.03;
const METER_CHANGE_COST = 5;
/** Charged per bar, so that weak evidence gives the more common meter. */
const TRIPLE_METER_COST = 0.2;

/** States 0 to 3 are the beats of a four-beat bar, and 4 to 6 those of a three-beat bar. */
const BEAT_IN_BAR_BY_STATE = [1, 2, 3, 4, 1, 2, 3];
const TRANSITIONS = [
  { from: 0, to: 1, cost: 0 },
  { from: 1, to: 2, cost: 0 },
  { from: 2, to: 3, cost: 0 },
  { from: 3, to: 0, cost: 0 },
  { from: 3, to: 4, cost: METER_CHANGE_COST },
  { from: 4, to: 5, cost: TRIPLE_METER_COST },
  { from: 5, to: 6, cost: 0 },
  { from: 6, to: 4, cost: 0 },
  { from: 6, to: 0, cost: METER_CHANGE_COST },
];

/** Returns each beat's position in its bar, from 1. Bars have three or four beats. */
export async function trackBars(
  downbeat: Activation,
  beatTimes: readonly number[],
  runLoop: LoopRunner,
): Promise<number[]> {
  const stateCount = BEAT_IN_BAR_BY_STATE.length;
  const backpointers = new Uint8Array(beatTimes.length * stateCount);
  let scores = new Float64Array(stateCount);

  await runLoop(beatTimes.length, beatIndex => {
    const frame = Math.round(beatTimes[beatIndex] * downbeat.frameRate);
    const probability = downbeat.values[frame];
    const downbeatGain = Math.log(
      (probability + PROBABILITY_FLOOR) / (1 - probability + PROBABILITY_FLOOR),
    );
    const nextScores = new Float64Array(stateCount).fill(-Infinity);
    for (const { from, to, cost } of TRANSITIONS) {
      const gain = BEAT_IN_BAR_BY_STATE[to] === 1 ? downbeatGain : 0;
      const score = scores[from] - cost + gain;
      if (score > nextScores[to]) {
        nextScores[to] = score;
        backpointers[beatIndex * stateCount + to] = from;
      }
    }
    scores = nextScores;
  });

  return traceBestPath(scores, backpointers).map(
    state => BEAT_IN_BAR_BY_STATE[state],
  );
}
