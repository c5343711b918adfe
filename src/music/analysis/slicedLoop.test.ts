import { range } from 'es-toolkit';
import { CancellationError } from '../../domain/errors';
import { createSlicedLoopRunner } from './slicedLoop';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Runs 100 steps of 1 ms, and appends each step's index to `indices`. */
function runSteps(yieldThread, indices = []) {
  return createSlicedLoopRunner(yieldThread)(100, index => {
    indices.push(index);
    jest.advanceTimersByTime(1);
  });
}

test('every step runs once, in order, across slices', async () => {
  const indices = [];

  await runSteps(async () => {}, indices);

  expect(indices).toEqual(range(100));
});

test('the loop yields at the first clock read after each 10 ms', async () => {
  const yieldTimesMs = [];

  await runSteps(async () => yieldTimesMs.push(Date.now()));

  expect(yieldTimesMs).toEqual([16, 32, 48, 64, 80, 96]);
});

test('an error from yieldThread stops the loop', async () => {
  const indices = [];

  const loop = runSteps(() => Promise.reject(new CancellationError()), indices);

  await expect(loop).rejects.toThrow(CancellationError);
  expect(indices).toEqual(range(16));
});
