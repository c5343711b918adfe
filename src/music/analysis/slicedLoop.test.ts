import { range } from 'es-toolkit';
import { CancellationError } from '../../domain/errors';
import { createSlicedLoopRunner } from './slicedLoop';

let nowMs = 0;

beforeEach(() => {
  nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
});

afterEach(() => jest.restoreAllMocks());

test('every step runs once, in order, across slices', async () => {
  const indices = [];

  await createSlicedLoopRunner(new AbortController().signal)(100, index => {
    indices.push(index);
    nowMs++;
  });

  expect(indices).toEqual(range(100));
});

test('a pending timer fires during a long loop', async () => {
  const timerResult = new Promise(resolve =>
    setTimeout(() => resolve(nowMs), 0),
  );

  await createSlicedLoopRunner(new AbortController().signal)(
    200,
    () => nowMs++,
  );

  expect(await timerResult).toBeLessThan(50);
});

test('an aborted loop stops at the end of its slice', async () => {
  const controller = new AbortController();

  const loop = createSlicedLoopRunner(controller.signal)(200, () => nowMs++);
  controller.abort();

  await expect(loop).rejects.toThrow(CancellationError);
  expect(nowMs).toBeLessThan(50);
});
