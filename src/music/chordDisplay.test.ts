import { parseChord } from '../../dev/testing/charts';
import { formatChord, getChordDisplay } from './chordDisplay';

function formatGMajor(fields) {
  const display = getChordDisplay({
    originalKey: 'C major',
    correctedKey: null,
    displayKey: null,
    matchPitch: true,
    pitchSemitones: 0,
    capo: 0,
    chordMode: 'names',
    ...fields,
  });
  return formatChord(parseChord('G'), display);
}

test('chords follow the pitch shift while matchPitch is on', () => {
  expect(formatGMajor({ pitchSemitones: 3, displayKey: 'D major' })).toBe('Bb');
});

test('chords ignore the pitch shift while matchPitch is off', () => {
  expect(formatGMajor({ pitchSemitones: 3, matchPitch: false })).toBe('G');
});

test('chords follow the selected key while matchPitch is off', () => {
  expect(formatGMajor({ displayKey: 'B major', matchPitch: false })).toBe('F#');
});

test('a capo lowers the shapes', () => {
  expect(formatGMajor({ capo: 3 })).toBe('E');
});

test('pitch and capo leave numerals unchanged', () => {
  expect(
    formatGMajor({ chordMode: 'numbers', capo: 2, pitchSemitones: -5 }),
  ).toBe('V');
});

test('a corrected key changes the numerals', () => {
  expect(formatGMajor({ chordMode: 'numbers', correctedKey: 'A minor' })).toBe(
    'VII',
  );
});

test('a corrected key does not transpose the names', () => {
  expect(formatGMajor({ correctedKey: 'A minor' })).toBe('G');
});

test('a song without a key shows transposed names in number mode', () => {
  expect(
    formatGMajor({
      originalKey: null,
      chordMode: 'numbers',
      pitchSemitones: 2,
    }),
  ).toBe('A');
});
