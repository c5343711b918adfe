import { range } from 'es-toolkit';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { CancellationError } from '../../domain/errors';
import { runChunkPipeline } from './chunkPipeline';

/** Each chunk is one sample that holds its index, and each run lasts until the test finishes it. */
function startPipeline({ interpreterCount = 1, ...overrides } = {}) {
  const finishersByChunk = new Map();
  const controller = new AbortController();
  const readChunk = jest.fn(async index => Int16Array.of(index));
  const writtenChunks = [];

  const interpreters = range(interpreterCount).map(() => {
    const output = new Int16Array(1);
    return {
      async run(input) {
        output.set(new Int16Array(input));
        await new Promise(resolve => finishersByChunk.set(output[0], resolve));
        return { vocals: output.buffer };
      },
    };
  });
  const onSettled = jest.fn();
  runChunkPipeline({
    interpreters,
    chunkCount: 100,
    signal: controller.signal,
    readChunk,
    writeChunk: async (_index, { vocals }) => writtenChunks.push(vocals[0]),
    ...overrides,
  }).then(onSettled, onSettled);

  return {
    controller,
    readChunk,
    onSettled,
    listStartedChunks: () => [...finishersByChunk.keys()],
    listWrittenChunks: () => writtenChunks,
    async finishRuns(...chunkIndexes) {
      await flushPromises();
      for (const chunkIndex of chunkIndexes) {
        finishersByChunk.get(chunkIndex)();
        await flushPromises();
      }
    },
  };
}

test('reads one chunk ahead of the interpreter', async () => {
  const pipeline = startPipeline();

  await flushPromises();

  expect(pipeline.listStartedChunks()).toEqual([0]);
  expect(pipeline.readChunk.mock.calls).toEqual([[0], [1]]);
});

test('inference continues during a write, but only for two chunks', async () => {
  const pipeline = startPipeline({ writeChunk: () => new Promise(() => {}) });

  await pipeline.finishRuns(0, 1, 2);

  expect(pipeline.listStartedChunks()).toEqual([0, 1, 2]);
});

test('writes in order when two interpreters finish out of order', async () => {
  const pipeline = startPipeline({ interpreterCount: 2, chunkCount: 5 });

  await pipeline.finishRuns(1, 0, 3, 2, 4);

  expect(pipeline.listWrittenChunks()).toEqual([0, 1, 2, 3, 4]);
  expect(pipeline.onSettled).toHaveBeenCalledWith(undefined);
});

test('the outputs of a slow write are not overwritten by later chunks', async () => {
  const writeChunk = jest.fn(() => new Promise(() => {}));
  const pipeline = startPipeline({ writeChunk });

  await pipeline.finishRuns(0, 1, 2);

  expect(writeChunk.mock.calls).toEqual([[0, { vocals: Int16Array.of(0) }]]);
});

test('a chunk reuses the arrays of one that is written', async () => {
  const arrays = [];
  const pipeline = startPipeline({
    writeChunk: async (_index, { vocals }) => arrays.push(vocals),
  });

  await pipeline.finishRuns(0, 1);

  expect(arrays).toHaveLength(2);
  expect(arrays[1]).toBe(arrays[0]);
});

test('cancelling starts no further chunk', async () => {
  const pipeline = startPipeline();
  await flushPromises();

  pipeline.controller.abort();
  await pipeline.finishRuns(0);

  expect(pipeline.listStartedChunks()).toEqual([0]);
  expect(pipeline.onSettled).toHaveBeenCalledWith(
    expect.any(CancellationError),
  );
});

test('a failed write rejects only once the interpreter is idle', async () => {
  const error = new Error('write failed');
  const pipeline = startPipeline({ writeChunk: () => Promise.reject(error) });

  await pipeline.finishRuns(0);
  expect(pipeline.onSettled).not.toHaveBeenCalled();

  await pipeline.finishRuns(1);
  expect(pipeline.onSettled).toHaveBeenCalledWith(error);
});
