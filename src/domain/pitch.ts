import { clamp } from 'es-toolkit';

export const MIN_PITCH_SEMITONES = -12;
export const MAX_PITCH_SEMITONES = 12;

export function clampPitch(semitones: number): number {
  return clamp(Math.round(semitones), MIN_PITCH_SEMITONES, MAX_PITCH_SEMITONES);
}
