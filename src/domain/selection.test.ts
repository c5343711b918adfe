import fc from 'fast-check';
import { getRangeError } from './loops';
import {
  createRange,
  MAX_SNAP_DISTANCE_MS,
  moveBoundary,
  RANGE_BOUNDARIES,
  setBoundary,
  snapToBeat,
} from './selection';

const DURATION_MS = 10000;
const RANGE = { startMs: 2000, endMs: 6000 };
const BEATS = [{ timeMs: 2000 }, { timeMs: 2500 }, { timeMs: 3000 }];

const anyTimeMs = fc
  .integer({ min: -20000, max: 120000 })
  .map(tenths => tenths / 10);
const anyBoundary = fc.constantFrom(...RANGE_BOUNDARIES);
const anyValidRange = fc
  .record({ startMs: fc.nat(DURATION_MS), endMs: fc.nat(DURATION_MS) })
  .filter(range => getRangeError(range, DURATION_MS) === null);

test('a drag in either direction gives an ordered range of whole milliseconds inside the song', () => {
  fc.assert(
    fc.property(anyTimeMs, anyTimeMs, (firstMs, secondMs) => {
      const { startMs, endMs } = createRange(firstMs, secondMs, DURATION_MS);

      expect(createRange(secondMs, firstMs, DURATION_MS)).toEqual({
        startMs,
        endMs,
      });
      expect([startMs, endMs].every(Number.isInteger)).toBe(true);
      expect(startMs).toBeGreaterThanOrEqual(0);
      expect(endMs).toBeGreaterThanOrEqual(startMs);
      expect(endMs).toBeLessThanOrEqual(DURATION_MS);
    }),
  );
});

test.each([
  [
    'A without a range runs to the end of the song',
    null,
    'startMs',
    3000,
    [3000, DURATION_MS],
  ],
  [
    'B without a range runs from the start of the song',
    null,
    'endMs',
    3000,
    [0, 3000],
  ],
  ['A before B keeps B', RANGE, 'startMs', 3000, [3000, 6000]],
  ['B after A keeps A', RANGE, 'endMs', 8000, [2000, 8000]],
  ['B at A keeps A', RANGE, 'endMs', 1999.7, [2000, 2000]],
  [
    'A after B runs to the end of the song',
    RANGE,
    'startMs',
    7000,
    [7000, DURATION_MS],
  ],
  [
    'B before A runs from the start of the song',
    RANGE,
    'endMs',
    1000,
    [0, 1000],
  ],
])('setting %s', (_description, range, boundary, timeMs, [startMs, endMs]) => {
  expect(setBoundary(range, boundary, timeMs, DURATION_MS)).toEqual({
    startMs,
    endMs,
  });
});

test('a valid loop stays valid wherever a handle is moved', () => {
  fc.assert(
    fc.property(
      anyValidRange,
      anyBoundary,
      anyTimeMs,
      (range, boundary, timeMs) => {
        const movedRange = moveBoundary(range, boundary, timeMs, DURATION_MS);

        expect(getRangeError(movedRange, DURATION_MS)).toBeNull();
      },
    ),
  );
});

test('moving one handle never moves the other', () => {
  fc.assert(
    fc.property(anyValidRange, anyTimeMs, (range, timeMs) => {
      expect(moveBoundary(range, 'startMs', timeMs, DURATION_MS).endMs).toBe(
        range.endMs,
      );
      expect(moveBoundary(range, 'endMs', timeMs, DURATION_MS).startMs).toBe(
        range.startMs,
      );
    }),
  );
});

test.each([
  [2240, 2000],
  [2260, 2500],
  [3600, 3000],
  [3601, 3601],
  [500, 500],
])('%d ms snaps to %d ms', (timeMs, expectedMs) => {
  expect(snapToBeat(timeMs, BEATS)).toBe(expectedMs);
});

test('snapping is idempotent and moves a time by at most MAX_SNAP_DISTANCE_MS', () => {
  const anyBeats = fc.array(fc.record({ timeMs: fc.nat(DURATION_MS) }));

  fc.assert(
    fc.property(anyTimeMs, anyBeats, (timeMs, beats) => {
      const snappedMs = snapToBeat(timeMs, beats);

      expect(snapToBeat(snappedMs, beats)).toBe(snappedMs);
      expect(Math.abs(snappedMs - timeMs)).toBeLessThanOrEqual(
        MAX_SNAP_DISTANCE_MS,
      );
    }),
  );
});
