import {
  BYTES_PER_FRAME,
  INT16_FULL_SCALE,
  SAMPLE_RATE,
} from '../../src/audio/pcm';
import { renderDemoSong } from './renderDemoSong';
import { DURATION_SECONDS } from './score';

test('the demo song peaks between -6 dB and full scale', () => {
  const dataSize = DURATION_SECONDS * SAMPLE_RATE * BYTES_PER_FRAME;
  const samples = new Int16Array(renderDemoSong().slice(-dataSize).buffer);

  const peak = samples.reduce(
    (maximum, sample) => Math.max(maximum, Math.abs(sample)),
    0,
  );

  expect(peak / INT16_FULL_SCALE).toBeGreaterThan(0.5);
  expect(peak / INT16_FULL_SCALE).toBeLessThan(0.99);
});
