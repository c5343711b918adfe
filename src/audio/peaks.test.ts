import { createSine } from '../../dev/testing';
import { quantizeSamples, SAMPLE_RATE } from './pcm';
import {
  computePreviewLevels,
  createPeakMeter,
  estimateRms,
  PEAKS_PER_SECOND,
} from './peaks';

/** Each amplitude lasts one second. */
function measurePeaks(amplitudes) {
  const meter = createPeakMeter(amplitudes.length * SAMPLE_RATE);
  for (const amplitude of amplitudes) {
    const sine = createSine({ amplitude, frequency: 500 });
    meter.addFrames(quantizeSamples({ left: sine, right: sine }));
  }
  return meter.getPeaks();
}

test.each([20, 1000, 9500])(
  'the level of %d ms of a tone in one channel is within 5%%',
  durationMs => {
    const right = createSine({ amplitude: 0.8, durationMs });
    const left = new Float32Array(right.length);

    expect(estimateRms(quantizeSamples({ left, right })) / 0.4).toBeCloseTo(
      1,
      1,
    );
  },
);

test('peaks are relative to the loudest part of the song', () => {
  const peaks = measurePeaks([0.2, 0.1, 0]);

  expect(peaks).toHaveLength(3 * PEAKS_PER_SECOND);
  expect(Math.max(...peaks)).toBe(255);
  expect(peaks[PEAKS_PER_SECOND]).toBeCloseTo(128, -1);
  expect(peaks[2 * PEAKS_PER_SECOND]).toBe(0);
});

test('two sections that both reach full scale differ by their loudness', () => {
  const peaks = measurePeaks([1, 4]);

  expect(peaks[0]).toBeLessThan(0.8 * peaks[PEAKS_PER_SECOND]);
});

test('near-silence is not drawn at full height', () => {
  expect(Math.max(...measurePeaks([0.0002]))).toBeLessThan(20);
});

test('the twelve preview levels follow the song', () => {
  expect(computePreviewLevels(Uint8Array.of(0, 100, 200))).toEqual([
    0, 0, 0, 0, 0.5, 0.5, 0.5, 0.5, 1, 1, 1, 1,
  ]);
});

test('the preview levels of silence are zero', () => {
  expect(computePreviewLevels(Uint8Array.of(0))).toEqual(Array(12).fill(0));
});
