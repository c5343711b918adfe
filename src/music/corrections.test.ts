import { createChart, parseChord } from '../../dev/testing/charts';
import { formatChordName } from './chordSymbols';
import {
  addCorrection,
  applyCorrections,
  clearCorrections,
} from './corrections';

const BEATS = createChart('C C C C');

function correctRange(corrections, chord, startMs, endMs) {
  return addCorrection(corrections, {
    projectId: 'project',
    startMs,
    endMs,
    ...parseChord(chord),
  });
}

function formatChart(corrections, beats = BEATS) {
  return applyCorrections(beats, corrections, 2000)
    .map(formatChordName)
    .join(' ');
}

test('a correction replaces the chords in its range', () => {
  expect(formatChart(correctRange([], 'A:min', 500, 1500))).toBe('C Am Am C');
});

test('an uncorrected beat keeps its identity', () => {
  const corrections = correctRange([], 'A:min', 500, 1500);

  expect(applyCorrections(BEATS, corrections, 2000)[3]).toBe(BEATS[3]);
});

test.each([-60, 60])(
  'a correction covers the same beats after they move by %d ms',
  offsetMs => {
    const movedBeats = BEATS.map(beat => ({
      ...beat,
      timeMs: beat.timeMs + offsetMs,
    }));

    expect(formatChart(correctRange([], 'A:min', 500, 1500), movedBeats)).toBe(
      'C Am Am C',
    );
  },
);

test('a new correction splits an older one that contains it', () => {
  const corrections = correctRange([], 'F', 0, 2000);

  expect(formatChart(correctRange(corrections, 'G', 500, 1000))).toBe(
    'F G F F',
  );
});

test('clearing a range restores the detected chords', () => {
  const corrections = correctRange([], 'F', 0, 2000);

  expect(
    formatChart(clearCorrections(corrections, { startMs: 0, endMs: 1000 })),
  ).toBe('C C F F');
});
