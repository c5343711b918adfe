import { clampPitch } from './pitch';

test.each([
  [-13, -12],
  [2.6, 3],
  [13, 12],
])('pitch %d is clamped to %d', (semitones, expectedSemitones) => {
  expect(clampPitch(semitones)).toBe(expectedSemitones);
});
