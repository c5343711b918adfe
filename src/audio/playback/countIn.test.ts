import { range } from 'es-toolkit';
import fc from 'fast-check';
import { CLICK_FRAME_COUNT } from '../mixer/clicks';
import { createCountIn } from './countIn';

const PERIOD = 20000;

function createBeats({
  beatsPerBar = 4,
  firstFrame = 0,
  period = PERIOD,
} = {}) {
  return range(48).map(index => ({
    frame: firstFrame + index * period,
    isAccented: index % beatsPerBar === 0,
  }));
}

const listClickFrames = countIn => countIn.mix.clicks.map(({ frame }) => frame);

test('four clicks lead into the first beat, and the first is accented', () => {
  expect(createCountIn(createBeats(), 0).mix.clicks).toEqual([
    { frame: -80000, isAccented: true },
    { frame: -60000, isAccented: false },
    { frame: -40000, isAccented: false },
    { frame: -20000, isAccented: false },
  ]);
});

test('a song in triple meter gets three clicks', () => {
  const countIn = createCountIn(createBeats({ beatsPerBar: 3 }), 6 * PERIOD);

  expect(listClickFrames(countIn)).toEqual([60000, 80000, 100000]);
});

test('the tempo is the one at the entry', () => {
  const beats = [
    ...createBeats(),
    ...createBeats({ firstFrame: 1000000, period: 10000 }),
  ];

  const countIn = createCountIn(beats, 1200000);

  expect(listClickFrames(countIn)).toEqual([
    1160000, 1170000, 1180000, 1190000,
  ]);
});

test('at any entry, the clicks are on the beat grid and end within a beat before it', () => {
  const beats = createBeats({ firstFrame: 10 * PERIOD });

  fc.assert(
    fc.property(fc.nat(70 * PERIOD), entryFrame => {
      const frames = listClickFrames(createCountIn(beats, entryFrame));

      expect(frames.map(frame => Math.abs(frame % PERIOD))).toEqual([
        0, 0, 0, 0,
      ]);
      const silentFrameCount = entryFrame - frames[3] - CLICK_FRAME_COUNT;
      expect(silentFrameCount).toBeGreaterThan(0);
      expect(silentFrameCount).toBeLessThanOrEqual(PERIOD);
    }),
  );
});

test('a song without beats has no count-in', () => {
  expect(createCountIn([], 0)).toBeNull();
});
