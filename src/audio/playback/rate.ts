/** The number of frames that an audio graph renders at a time. */
export const RENDER_QUANTUM_FRAME_COUNT = 128;

/**
 * Returns the rate nearest to `speed` that consumes a whole number of frames per render
 * quantum. At any other rate, the phone's stretcher reads faster than it plays.
 */
export function quantizeRate(speed: number): number {
  return (
    Math.round(speed * RENDER_QUANTUM_FRAME_COUNT) / RENDER_QUANTUM_FRAME_COUNT
  );
}

export function getPitchRatio(pitchSemitones: number): number {
  return 2 ** (pitchSemitones / 12);
}
