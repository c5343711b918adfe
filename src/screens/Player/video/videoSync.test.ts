import fc from 'fast-check';
import {
  INITIAL_SYNC_STATE,
  MAX_DRIFT_MS,
  planDriftCorrection,
  planSeek,
} from './videoSync';

const CLOCK = { now: 100000, positionMs: 5000, rate: 1 };
const PROGRESS_INTERVAL_MS = 250;

/** Simulates one minute of a video that starts 1 s behind and stands still during each seek. */
function simulatePlayback({ rate, seekLatencyMs, videoRate = rate }) {
  let state = INITIAL_SYNC_STATE;
  let lastSeek = { targetMs: 0, completedAt: 0 };
  let seekCount = 0;
  let driftMs = 0;

  for (let now = 0; now <= 60000; now += PROGRESS_INTERVAL_MS) {
    const positionMs = 1000 + now * rate;
    const videoPositionMs =
      lastSeek.targetMs + Math.max(now - lastSeek.completedAt, 0) * videoRate;
    driftMs = Math.abs(positionMs - videoPositionMs);
    const step = planDriftCorrection(
      state,
      { now, positionMs, rate },
      videoPositionMs,
    );
    state = step.state;
    if (step.seekTargetMs !== null) {
      lastSeek = {
        targetMs: step.seekTargetMs,
        completedAt: now + seekLatencyMs,
      };
      seekCount++;
    }
  }
  return { seekCount, driftMs };
}

test.each([
  [4919, 5000],
  [4920, null],
  [5080, null],
  [5081, 5000],
])(
  'a video at %d ms, with the audio at 5000 ms, seeks to %p',
  (videoPositionMs, expectedTargetMs) => {
    expect(
      planDriftCorrection(INITIAL_SYNC_STATE, CLOCK, videoPositionMs)
        .seekTargetMs,
    ).toBe(expectedTargetMs);
  },
);

test('a position reported just after a seek is ignored', () => {
  const { state } = planSeek(INITIAL_SYNC_STATE, CLOCK);

  expect(
    planDriftCorrection(state, { ...CLOCK, now: CLOCK.now + 250 }, 0)
      .seekTargetMs,
  ).toBeNull();
});

test('drift is not corrected while the audio is paused', () => {
  expect(
    planDriftCorrection(INITIAL_SYNC_STATE, { ...CLOCK, rate: 0 }, 0)
      .seekTargetMs,
  ).toBeNull();
});

test('two seeks synchronize a video, whatever its rate and seek latency', () => {
  const anyVideo = fc.record({
    rate: fc.integer({ min: 25, max: 150 }).map(percent => percent / 100),
    seekLatencyMs: fc.nat(600),
  });

  fc.assert(
    fc.property(anyVideo, video => {
      const { seekCount, driftMs } = simulatePlayback(video);

      expect(seekCount).toBeLessThanOrEqual(2);
      expect(driftMs).toBeLessThanOrEqual(MAX_DRIFT_MS);
    }),
  );
});

test('a video that cannot keep up gets at most ten seeks a minute', () => {
  const { seekCount } = simulatePlayback({
    rate: 1.5,
    videoRate: 1,
    seekLatencyMs: 200,
  });

  expect(seekCount).toBeLessThanOrEqual(10);
});
