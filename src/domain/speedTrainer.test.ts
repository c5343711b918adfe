import { range } from 'es-toolkit';
import fc from 'fast-check';
import { countRepeatsToTarget, getTrainerSpeed } from './speedTrainer';

const createSpeedArbitrary = (min, max) =>
  fc.integer({ min, max }).map(stepCount => stepCount / 20);

const anyTrainer = fc.record({
  startSpeed: createSpeedArbitrary(5, 30),
  targetSpeed: createSpeedArbitrary(5, 30),
  speedStep: createSpeedArbitrary(1, 5),
  repeatsPerStep: fc.integer({ min: 1, max: 20 }),
});

function listSpeeds(trainer, repeatCount) {
  return range(repeatCount).map(index => getTrainerSpeed(trainer, index));
}

test('the speed rises after each group of repeats and stops at the target', () => {
  const trainer = {
    startSpeed: 0.5,
    targetSpeed: 0.65,
    speedStep: 0.1,
    repeatsPerStep: 2,
  };

  expect(listSpeeds(trainer, 7)).toEqual([
    0.5, 0.5, 0.6, 0.6, 0.65, 0.65, 0.65,
  ]);
});

test('the speed falls towards a lower target', () => {
  const trainer = {
    startSpeed: 1,
    targetSpeed: 0.8,
    speedStep: 0.1,
    repeatsPerStep: 1,
  };

  expect(listSpeeds(trainer, 4)).toEqual([1, 0.9, 0.8, 0.8]);
});

test('countRepeatsToTarget is the index of the first repeat at the target speed', () => {
  fc.assert(
    fc.property(anyTrainer, trainer => {
      const repeatCount = countRepeatsToTarget(trainer);

      expect(
        listSpeeds(trainer, repeatCount + 1).indexOf(trainer.targetSpeed),
      ).toBe(repeatCount);
    }),
  );
});
