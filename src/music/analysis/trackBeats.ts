import type { Activation } from './activations';
import type { LoopRunner } from './slicedLoop';

/** Beat intervals in frames: 214 to 55 beats per minute. */
const MINIMUM_INTERVAL = 14;
const MAXIMUM_INTERVAL = 55;
const INTERVAL_COUNT = MAXIMUM_INTERVAL - MINIMUM_INTERVAL + 1;

/** A beat is judged against the mean activation within this many frames. */
const CONTEXT_RADIUS = 50;
/** A beat pays off above this multiple of that mean. A larger value favours slower tempi. */
const BEAT_CONTRAST = 2;
const PROBABILITY_FLOOR = 0.02;
/** The cost per frame of each interval, which breaks ties in favour of 110 beats per minute. */
const TEMPO_PRIOR_WEIGHT = 0.002;
const PREFERRED_INTERVAL = 27;
/** A steady tempo alternates between two adjacent intervals, so that change is cheap. */
const ROUNDING_COST = 0.4;
/** The cost of any further change, per unit of log tempo ratio. */
const TEMPO_CHANGE_COST = 40;

const INTERVAL_COSTS = Float64Array.from(
  { length: INTERVAL_COUNT },
  (_, index) => {
    const interval = MINIMUM_INTERVAL + index;
    return (
      TEMPO_PRIOR_WEIGHT *
      interval *
      Math.log2(interval / PREFERRED_INTERVAL) ** 2
    );
  },
);

/**
 * Returns beat times in seconds: the Viterbi path through states (frame of a beat,
 * interval to the next beat). The path covers all of `beat`, silence included.
 */
export async function trackBeats(
  beat: Activation,
  runLoop: LoopRunner,
): Promise<number[]> {
  const gains = await computeBeatGains(beat, runLoop);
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
    const gain = gains[frame];
    for (let index = 0; index < INTERVAL_COUNT; index++) {
      const nextFrame = frame + MINIMUM_INTERVAL + index;
      arrivals[nextFrame % MAXIMUM_INTERVAL][index] =
        scores[index] + gain - INTERVAL_COSTS[index];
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

/** Returns the score of a beat in each frame. It is 0 in silence, which thus favours no tempo. */
async function computeBeatGains(
  { values, frameCount }: Activation,
  runLoop: LoopRunner,
): Promise<Float32Array> {
  const gains = new Float32Array(frameCount);
  let contextSum = values
    .subarray(0, CONTEXT_RADIUS)
    .reduce((sum, value) => sum + value, 0);
  await runLoop(frameCount, frame => {
    const threshold = (BEAT_CONTRAST * contextSum) / (2 * CONTEXT_RADIUS);
    gains[frame] = Math.log(
      (values[frame] + PROBABILITY_FLOOR) / (threshold + PROBABILITY_FLOOR),
    );
    contextSum +=
      (values[frame + CONTEXT_RADIUS] ?? 0) -
      (values[frame - CONTEXT_RADIUS] ?? 0);
  });
  return gains;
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
