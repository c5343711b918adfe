import { findMaximumIndex, type Activations } from './activations';
import type { LoopRunner } from './slicedLoop';
import { KEY_NAMES, NO_CHORD_INDEX } from './vocabulary';

/** Returns the key with the most probability over frames that have a chord. */
export async function detectKey(
  { chord, key }: Activations,
  runLoop: LoopRunner,
): Promise<string> {
  const totals = new Float64Array(key.classCount);
  await runLoop(key.frameCount, frame => {
    const weight = 1 - chord.values[frame * chord.classCount + NO_CHORD_INDEX];
    for (let index = 0; index < key.classCount; index++) {
      totals[index] += weight * key.values[frame * key.classCount + index];
    }
  });
  return KEY_NAMES[findMaximumIndex(totals)];
}
