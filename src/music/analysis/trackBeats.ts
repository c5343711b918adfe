import { computeLogOdds, type Activation } from './activations';
import type { LoopRunner } from './slicedLoop';

/** Beat intervals in frames: 214 to 55 beats per minute. */
const MINIMUM_INTERVAL = 14;
const MAXIMUM_INTERVAL = 55;
const INTERVAL_COUNT = MAXIMUM_INTERVAL - MINIMUM_INTERVAL + 1;

/** Added to each beat's log odds. A larger value favours faster tempi. */
const BEAT_BONUS = 1;
const PROBABILITY_FLOOR = 0.02;
/** A steady tempo alternates between two adjacent intervals, so that change is cheap. */
const ROUNDING_COST = 0.4;
/** The cost of any further change, per unit of log tempo ratio. */
const TEMPO_CHANGE_COST = 30;

/**
 * Returns beat times in seconds: the Viterbi path through states (frame of a beat,
 * interval to the next beat). The path covers all of `beat`, silence included.
 */
export async function trackBeats(
  beat: Activation,
  runLoop: LoopRunner,
): Promise<number[]> {
  // Row `frame % MAXIMUM_INTERVAL` holds the scores of paths that arrive at `frame`.
  const arrivals = Array.from(
    { length: MAXIMUM_INTERVAL },
    () => new Float64Array(INTERVAL_COUNT),
  );
  const backpointers = new Uint8Array(beat.frameCount * INTERVAL_COUNT);
  const scores = new Float64Array(INTERVAL_COUNT);
  const origins = new Uint8Array(INTERVAL_COUNT);

  await runLoop(beat.frameCount, frame => {
    applyTempoChanges(arrivals[frame % MAXIMUM_INTERVAL], scores, origins);
    backpointers.set(origins, frame * INTERVAL_COUNT);
    const gain =
      computeLogOdds(beat.values[frame], PROBABILITY_FLOOR) + BEAT_BONUS;
    for (let index = 0; index < INTERVAL_COUNT; index++) {
      const nextFrame = frame + MINIMUM_INTERVAL + index;
      arrivals[nextFrame % MAXIMUM_INTERVAL][index] = scores[index] + gain;
    }
  });

  const frames: number[] = [];
  let { frame, index } = findLastBeat(arrivals, beat.frameCount);
  while (frame >= 0) {
    frames.push(frame);
    index = backpointers[frame * INTERVAL_COUNT + index];
    frame -= MINIMUM_INTERVAL + index;
  }
  return frames.reverse().map(beatFrame => refineBeatTime(beat, beatFrame));
}

/**
 * Writes, for each next interval, its best score and the previous interval that gives it.
 * The cost is linear in log tempo, so two sweeps replace a quadratic search.
 */
function applyTempoChanges(
  arrivalScores: Float64Array,
  scores: Float64Array,
  origins: Uint8Array,
): void {
  let score = -Infinity;
  let origin = 0;
  for (let index = 0; index < INTERVAL_COUNT; index++) {
    const arrivalScore = arrivalScores[index];
    const isSteady = arrivalScore >= score;
    scores[index] = isSteady ? arrivalScore : score;
    origins[index] = isSteady ? index : origin;
    score -= TEMPO_CHANGE_COST / (MINIMUM_INTERVAL + index);
    if (arrivalScore - ROUNDING_COST > score) {
      score = arrivalScore - ROUNDING_COST;
      origin = index;
    }
  }

  score = -Infinity;
  for (let index = INTERVAL_COUNT - 1; index >= 0; index--) {
    if (score > scores[index]) {
      scores[index] = score;
      origins[index] = origin;
    }
    score -= TEMPO_CHANGE_COST / (MINIMUM_INTERVAL + index);
    if (arrivalScores[index] - ROUNDING_COST > score) {
      score = arrivalScores[index] - ROUNDING_COST;
      origin = index;
    }
  }
}

/** Returns the best state among those whose next beat is past the last frame. */
function findLastBeat(arrivals: Float64Array[], frameCount: number) {
  let best = { score: -Infinity, frame: -1, index: 0 };
  for (let offset = 0; offset < MAXIMUM_INTERVAL; offset++) {
    const nextFrame = frameCount + offset;
    arrivals[nextFrame % MAXIMUM_INTERVAL].forEach((score, index) => {
      const frame = nextFrame - MINIMUM_INTERVAL - index;
      if (frame < frameCount && score > best.score) {
        best = { score, frame, index };
      }
    });
  }
  return best;
}

/** Returns the centroid of the activation around `frame`, which is finer than a frame. */
function refineBeatTime(
  { values, frameRate }: Activation,
  frame: number,
): number {
  let weightSum = PROBABILITY_FLOOR;
  let weightedOffsetSum = 0;
  for (let offset = -2; offset <= 2; offset++) {
    const weight = (values[frame + offset] ?? 0) ** 2;
    weightSum += weight;
    weightedOffsetSum += weight * offset;
  }
  return (frame + weightedOffsetSum / weightSum) / frameRate;
}
