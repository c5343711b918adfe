import fc from 'fast-check';
import { createSignalReader } from '../../../dev/testing/audio';
import { createSine } from '../../../dev/testing/signals';
import { SAMPLE_RATE } from '../pcm';
import { createBufferedReader } from './bufferedReader';

const source = createSignalReader(
  createSine({ frequency: 123.4, durationMs: 3000 }),
);

function createSpiedReader() {
  const readFrames = jest.fn(source.readFrames);
  const reader = createBufferedReader(Promise.resolve({ readFrames }));
  const listReadFrames = () => readFrames.mock.calls.map(([frame]) => frame);
  return { reader, readFrames, listReadFrames };
}

test('any range near a segment boundary equals the same range of the source', () => {
  const { reader } = createSpiedReader();

  return fc.assert(
    fc.asyncProperty(
      fc.integer({ min: -1, max: 4 }),
      fc.integer({ min: -50, max: 50 }),
      fc.integer({ min: 1, max: 100 }),
      async (second, offset, frameCount) => {
        const startFrame = second * SAMPLE_RATE + offset;

        expect(await reader.readFrames(startFrame, frameCount)).toEqual(
          await source.readFrames(startFrame, frameCount),
        );
      },
    ),
  );
});

test('short reads share one source read, and the next segment is read ahead', async () => {
  const { reader, listReadFrames } = createSpiedReader();

  await reader.readFrames(0, 100);
  await reader.readFrames(100, 100);

  expect(listReadFrames()).toEqual([0, SAMPLE_RATE]);
});

test('segments from ten seconds earlier are no longer in memory', async () => {
  const { reader, listReadFrames } = createSpiedReader();
  for (let second = 0; second < 10; second++) {
    await reader.readFrames(second * SAMPLE_RATE, 1);
  }

  await reader.readFrames(0, 1);

  expect(listReadFrames().filter(frame => frame === 0)).toHaveLength(2);
});

test('a failed read is not cached', async () => {
  const { reader, readFrames } = createSpiedReader();
  readFrames.mockRejectedValueOnce(new Error('read failed'));
  await expect(reader.readFrames(0, 10)).rejects.toThrow('read failed');

  expect(await reader.readFrames(0, 10)).toEqual(
    await source.readFrames(0, 10),
  );
});
