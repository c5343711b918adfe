import fc from 'fast-check';
import { clampSpeed } from './speed';

test.each([
  [0.1, 0.25],
  [Math.fround(0.7), 0.7],
  [0.73, 0.75],
  [3, 1.5],
])('speed %d is clamped to %d', (speed, expectedSpeed) => {
  expect(clampSpeed(speed)).toBe(expectedSpeed);
});

test('any speed becomes one of the 26 steps from 0.25 to 1.5', () => {
  const expectedSpeeds = Array.from(
    { length: 26 },
    (_, index) => (25 + 5 * index) / 100,
  );

  fc.assert(
    fc.property(fc.integer({ min: -1000, max: 3000 }), thousandths => {
      expect(expectedSpeeds).toContain(clampSpeed(thousandths / 1000));
    }),
  );
});
