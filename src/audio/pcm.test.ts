import fc from 'fast-check';
import {
  convertFramesToMs,
  convertMsToFrames,
  INT16_FULL_SCALE,
  quantizeSamples,
} from './pcm';

test('a whole millisecond survives conversion to frames and back', () => {
  fc.assert(
    fc.property(fc.nat(20 * 60 * 1000), timeMs => {
      const frame = convertMsToFrames(timeMs);

      expect(Math.round(convertFramesToMs(frame))).toBe(timeMs);
    }),
  );
});

test('quantizing restores and interleaves 16-bit values exactly', () => {
  const left = Float32Array.of(-32768, 1).map(
    value => value / INT16_FULL_SCALE,
  );
  const right = Float32Array.of(32767, -1).map(
    value => value / INT16_FULL_SCALE,
  );

  expect([...quantizeSamples({ left, right })]).toEqual([-32768, 32767, 1, -1]);
});

test('quantizing rounds to the nearest value, and a tie upwards', () => {
  const left = Float32Array.of(
    -32767.75,
    -1.75,
    -1.5,
    -0.25,
    0.5,
    1.25,
    32766.5,
  ).map(value => value / INT16_FULL_SCALE);

  const samples = quantizeSamples({ left, right: left });

  expect([...samples].filter((_, index) => index % 2 === 0)).toEqual([
    -32768, -2, -1, 0, 1, 1, 32767,
  ]);
});

test('quantizing clips instead of wrapping around', () => {
  const samples = { left: Float32Array.of(1), right: Float32Array.of(-1.5) };

  expect([...quantizeSamples(samples)]).toEqual([32767, -32768]);
});
