import fc from 'fast-check';
import { getRangeDurationMs } from '../../../domain/selection';
import {
  followPlayhead,
  MIN_VIEWPORT_DURATION_MS,
  zoomViewport,
} from './viewport';

const DURATION_MS = 200000;
const WHOLE_SONG = { startMs: 0, endMs: DURATION_MS };
const VIEWPORT = { startMs: 50000, endMs: 60000 };

const anyViewport = fc
  .tuple(
    fc.double({ min: 0.1, max: 1000, noNaN: true }),
    fc.record({
      timeMs: fc.nat(DURATION_MS),
      fraction: fc.nat(100).map(percent => percent / 100),
    }),
  )
  .map(([scale, anchor]) =>
    zoomViewport(WHOLE_SONG, scale, anchor, DURATION_MS),
  );

test('zooming keeps the anchor at its fraction of the width', () => {
  const anchor = { timeMs: 50000, fraction: 0.25 };

  expect(zoomViewport(WHOLE_SONG, 10, anchor, DURATION_MS)).toEqual({
    startMs: 45000,
    endMs: 65000,
  });
});

test('a viewport is inside the song and no shorter than the minimum', () => {
  fc.assert(
    fc.property(anyViewport, viewport => {
      expect(viewport.startMs).toBeGreaterThanOrEqual(0);
      expect(viewport.endMs).toBeLessThanOrEqual(DURATION_MS);
      expect(getRangeDurationMs(viewport)).toBeGreaterThanOrEqual(
        MIN_VIEWPORT_DURATION_MS,
      );
    }),
  );
});

test('a song shorter than the minimum viewport is shown whole', () => {
  const wholeSong = { startMs: 0, endMs: 300 };

  expect(
    zoomViewport(wholeSong, 3, { timeMs: 100, fraction: 0.5 }, 300),
  ).toEqual(wholeSong);
});

test('following shows the playhead at the same zoom', () => {
  fc.assert(
    fc.property(
      anyViewport,
      fc.nat(DURATION_MS),
      fc.option(anyViewport),
      (viewport, positionMs, loop) => {
        const result = followPlayhead(viewport, positionMs, loop, DURATION_MS);

        expect(result.startMs).toBeLessThanOrEqual(positionMs);
        expect(result.endMs).toBeGreaterThanOrEqual(positionMs);
        expect(getRangeDurationMs(result)).toBe(getRangeDurationMs(viewport));
      },
    ),
  );
});

test('the viewport is stationary while the playhead is away from its edges', () => {
  expect(followPlayhead(VIEWPORT, 59000, null, DURATION_MS)).toEqual(VIEWPORT);
});

test('the viewport is stationary while a visible loop repeats', () => {
  expect(
    followPlayhead(
      VIEWPORT,
      59900,
      { startMs: 52000, endMs: 60000 },
      DURATION_MS,
    ),
  ).toEqual(VIEWPORT);
});

test('a partly hidden loop that fits is centred', () => {
  expect(
    followPlayhead(
      VIEWPORT,
      58000,
      { startMs: 58000, endMs: 62000 },
      DURATION_MS,
    ),
  ).toEqual({
    startMs: 55000,
    endMs: 65000,
  });
});
