import { throwIfAborted } from '../../domain/errors';

const SLICE_DURATION_MS = 20;
const STEPS_PER_CLOCK_READ = 16;

/** Calls `runStep` with each index from 0 to `stepCount` - 1, in order. */
export type LoopRunner = (
  stepCount: number,
  runStep: (index: number) => void,
) => Promise<void>;

/**
 * Returns a runner whose loops yield to the event loop every SLICE_DURATION_MS, and
 * throw CancellationError once `signal` is aborted.
 */
export function createSlicedLoopRunner(signal: AbortSignal): LoopRunner {
  let sliceStartMs = Date.now();

  return async (stepCount, runStep) => {
    for (let index = 0; index < stepCount; index++) {
      const isClockRead = index % STEPS_PER_CLOCK_READ === 0;
      if (isClockRead && Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        throwIfAborted(signal);
        sliceStartMs = Date.now();
      }
      runStep(index);
    }
  };
}
