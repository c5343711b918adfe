const SLICE_DURATION_MS = 10;
const STEPS_PER_CLOCK_READ = 16;

/** Calls `runStep` with each index from 0 to `stepCount` - 1, in order. */
export type LoopRunner = (
  stepCount: number,
  runStep: (index: number) => void,
) => Promise<void>;

/** Returns a runner whose loops await `yieldThread` every SLICE_DURATION_MS. */
export function createSlicedLoopRunner(
  yieldThread: () => Promise<void>,
): LoopRunner {
  let sliceStartMs = Date.now();

  return async (stepCount, runStep) => {
    for (let index = 0; index < stepCount; index++) {
      const isClockRead = index % STEPS_PER_CLOCK_READ === 0;
      if (isClockRead && Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
        await yieldThread();
        sliceStartMs = Date.now();
      }
      runStep(index);
    }
  };
}
