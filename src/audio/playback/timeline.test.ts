import fc from 'fast-check';
import { quantizeRate } from './rate';
import { createCursor, planBlock } from './timeline';

const SONG_FRAME_COUNT = 200000;

const rateArbitrary = fc
  .integer({ min: 5, max: 30 })
  .map(steps => quantizeRate(steps / 20));
const loopArbitrary = fc
  .tuple(fc.nat(100000), fc.integer({ min: 11025, max: 100000 }))
  .map(([startFrame, length]) => ({
    startFrame,
    endFrame: startFrame + length,
  }));

function planBlocks(entryFrame, blockCount, overrides) {
  const settings = {
    songFrameCount: SONG_FRAME_COUNT,
    countInMode: 'off',
    ...overrides,
  };
  let cursor = createCursor(entryFrame, null);
  return Array.from({ length: blockCount }, () => {
    const plan = planBlock(cursor, settings);
    cursor = plan.endCursor;
    return plan;
  });
}

test('each block of a loop starts at the elapsed frames modulo the loop length', () => {
  fc.assert(
    fc.property(loopArbitrary, rateArbitrary, (loop, rate) => {
      const length = loop.endFrame - loop.startFrame;
      let elapsedCount = 0;

      const plans = planBlocks(loop.startFrame, 300, { loop, rate });

      const expectedCursors = plans.map(({ frameCount }) => {
        const frame = loop.startFrame + (elapsedCount % length);
        const repeatCount = Math.floor(elapsedCount / length);
        elapsedCount += frameCount;
        return createCursor(frame, null, repeatCount);
      });
      expect(plans.map(plan => plan.startCursor)).toEqual(expectedCursors);
    }),
  );
});

test('from any entry, playback reaches the loop without an empty block', () => {
  fc.assert(
    fc.property(loopArbitrary, fc.nat(SONG_FRAME_COUNT), (loop, entryFrame) => {
      const plans = planBlocks(entryFrame, 200, { loop, rate: 1 });

      expect(plans.filter(({ frameCount }) => frameCount < 1)).toEqual([]);
      expect(plans.at(-1).startFrame).toBeGreaterThanOrEqual(loop.startFrame);
      expect(plans.at(-1).startFrame).toBeLessThan(loop.endFrame);
    }),
  );
});
