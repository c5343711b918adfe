import { PEAKS_PER_SECOND } from '../../audio/peaks';
import { computeWaveformLevels } from './waveformLevels';

/** Returns one second of peaks for each value. */
function createPeaks(...values) {
  return Uint8Array.from(
    values.flatMap(value => Array(PEAKS_PER_SECOND).fill(value)),
  );
}

test('levels cover the range and are relative to its loudest bar', () => {
  const peaks = createPeaks(255, 200, 100, 0);

  expect(
    computeWaveformLevels(peaks, { startMs: 1000, endMs: 4000 }, 3),
  ).toEqual([1, 0.5, 0]);
});

test('bars narrower than one peak repeat it', () => {
  expect(
    computeWaveformLevels(createPeaks(200), { startMs: 0, endMs: 20 }, 3),
  ).toEqual([1, 1, 1]);
});

test('missing peaks give a flat line', () => {
  expect(
    computeWaveformLevels(createPeaks(), { startMs: 0, endMs: 1000 }, 2),
  ).toEqual([0, 0]);
});
