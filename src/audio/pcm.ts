/** Every audio file that the app writes is 44.1 kHz interleaved stereo 16-bit PCM. */
export const SAMPLE_RATE = 44100;
export const CHANNEL_COUNT = 2;
export const BYTES_PER_FRAME = CHANNEL_COUNT * Int16Array.BYTES_PER_ELEMENT;

export function convertMsToFrames(timeMs: number): number {
  return Math.round((timeMs * SAMPLE_RATE) / 1000);
}

export function convertFramesToMs(frameCount: number): number {
  return (frameCount * 1000) / SAMPLE_RATE;
}
