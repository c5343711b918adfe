import { delay } from 'es-toolkit';
import { createSerialQueue } from './serialQueue';

test('an operation starts after the previous one has settled', async () => {
  const { runExclusively } = createSerialQueue();
  const events = [];

  await Promise.all([
    runExclusively(() => delay(0).then(() => events.push('first ended'))),
    runExclusively(async () => events.push('second started')),
  ]);

  expect(events).toEqual(['first ended', 'second started']);
});

test('a failure rejects only its own call', async () => {
  const { runExclusively } = createSerialQueue();

  const failure = runExclusively(() => Promise.reject(new Error('failed')));
  const success = runExclusively(async () => 'result');

  await expect(failure).rejects.toThrow('failed');
  await expect(success).resolves.toBe('result');
});

test('the queue is idle only after its last operation', async () => {
  const { runExclusively, isIdle } = createSerialQueue();
  const first = runExclusively(() => delay(0));
  const second = runExclusively(() => delay(0));

  await first;
  expect(isIdle()).toBe(false);
  await second;
  expect(isIdle()).toBe(true);
});
