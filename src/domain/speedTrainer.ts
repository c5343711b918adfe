import { round } from 'es-toolkit';
import { clampSpeed } from './speed';

export const MAX_TRAINER_SPEED_STEP = 0.25;
export const MAX_REPEATS_PER_STEP = 20;

/** Moves a loop's speed from `startSpeed` to `targetSpeed` as it repeats. */
export interface SpeedTrainer {
  startSpeed: number;
  targetSpeed: number;
  speedStep: number;
  repeatsPerStep: number;
}

export const DEFAULT_SPEED_TRAINER: SpeedTrainer = {
  startSpeed: 0.6,
  targetSpeed: 1,
  speedStep: 0.05,
  repeatsPerStep: 2,
};

/** Returns the speed of the repeat that follows `completedRepeatCount` repeats. */
export function getTrainerSpeed(
  { startSpeed, targetSpeed, speedStep, repeatsPerStep }: SpeedTrainer,
  completedRepeatCount: number,
): number {
  const change = Math.floor(completedRepeatCount / repeatsPerStep) * speedStep;
  return clampSpeed(
    targetSpeed >= startSpeed
      ? Math.min(startSpeed + change, targetSpeed)
      : Math.max(startSpeed - change, targetSpeed),
  );
}

/** Returns the number of repeats that precede the first one at `targetSpeed`. */
export function countRepeatsToTarget({
  startSpeed,
  targetSpeed,
  speedStep,
  repeatsPerStep,
}: SpeedTrainer): number {
  // Rounding first keeps a floating-point error from adding a step.
  const stepCount = round(Math.abs(targetSpeed - startSpeed) / speedStep, 6);
  return Math.ceil(stepCount) * repeatsPerStep;
}
