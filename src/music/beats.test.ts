import { createChart } from '../../dev/testing/charts';
import {
  findBeatIndex,
  findChordSpan,
  findNextChord,
  getTempoBpm,
  groupIntoBars,
} from './beats';

test.each([
  [99, -1],
  [100, 0],
  [599, 0],
  [600, 1],
  [5000, 2],
])('position %d ms is in beat %d', (positionMs, expected) => {
  expect(findBeatIndex([100, 600, 1100], positionMs)).toBe(expected);
});

test('a long pause does not change the tempo', () => {
  const beats = createChart('C C C C C');
  beats[4].timeMs += 9000;

  expect(getTempoBpm(beats)).toBe(120);
});

test('a single beat has no tempo', () => {
  expect(getTempoBpm(createChart('C'))).toBeNull();
});

test('a pickup forms an incomplete first bar', () => {
  const bars = groupIntoBars(createChart('G C C C C F', 4));

  expect(bars.map(bar => bar.length)).toEqual([1, 4, 1]);
});

test('a chord span includes enharmonic spellings', () => {
  expect(findChordSpan(createChart('C Bb A# Bb F'), 2)).toEqual({
    startIndex: 1,
    endIndex: 4,
  });
});

test('the next chord skips beats without a chord', () => {
  expect(findNextChord(createChart('C C N G'), 0)).toMatchObject({ root: 'G' });
});

test('before the first beat, the next chord is the first one', () => {
  expect(findNextChord(createChart('C G'), -1)).toMatchObject({ root: 'C' });
});

test('the next chord at the end of a repeating loop is its first', () => {
  const beats = createChart('C C G G F F D D');

  const chord = findNextChord(beats, 5, { startMs: 1000, endMs: 3000 });

  expect(chord).toMatchObject({ root: 'G' });
});
