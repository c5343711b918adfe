import { clamp, round } from 'es-toolkit';

export const MIN_SPEED = 0.25;
export const MAX_SPEED = 1.5;
export const SPEED_STEP = 0.05;

/** Returns the nearest multiple of SPEED_STEP from MIN_SPEED to MAX_SPEED. */
export function clampSpeed(speed: number): number {
  const steppedSpeed = round(Math.round(speed / SPEED_STEP) * SPEED_STEP, 2);
  return clamp(steppedSpeed, MIN_SPEED, MAX_SPEED);
}
