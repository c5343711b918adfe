import fc from 'fast-check';
import { Scale } from 'tonal';
import { parseChord } from '../../dev/testing/charts';
import { CHORD_QUALITIES } from '../domain/chords';
import { formatChordName, formatChordNumeral } from './chordSymbols';
import { getPitchClass, listKeys, transposeKey } from './keys';
import { spellChord, transposeChord } from './spelling';

const ALL_KEYS = [...listKeys('major'), ...listKeys('minor')];
const pitchClasses = fc.integer({ min: 0, max: 11 });
const transpositions = fc
  .record({
    key: fc.constantFrom(...ALL_KEYS),
    semitones: fc.integer({ min: -23, max: 12 }),
    rootPitchClass: pitchClasses,
    quality: fc.constantFrom(...CHORD_QUALITIES.filter(name => name !== 'N')),
    bassPitchClass: fc.option(pitchClasses),
  })
  .map(({ key, semitones, ...notes }) => {
    const chord = spellChord(notes, key);
    const targetKey = transposeKey(key, semitones);
    return {
      chord,
      key,
      semitones,
      targetKey,
      transposed: transposeChord(chord, semitones, targetKey),
    };
  });

test.each([
  ['A#', 'F major', 'Bb'],
  ['Gb:min', 'A major', 'F#m'],
  ['A#', 'C major', 'Bb'],
  ['Db:dim', 'C major', 'C#dim'],
  ['E/Ab', 'C major', 'E/G#'],
  ['F:min/G#', 'C major', 'Fm/Ab'],
  ['A', 'Db major', 'A'],
  ['Ab:dim', 'A minor', 'G#dim'],
])('%s in %s is spelled %s', (chord, key, expected) => {
  expect(formatChordName(transposeChord(parseChord(chord), 0, key))).toBe(
    expected,
  );
});

test('no chord stays no chord when transposed', () => {
  expect(transposeChord(parseChord('N'), 3, 'C major')).toEqual(
    parseChord('N'),
  );
});

test.each(ALL_KEYS)('the scale notes of %s keep their names', key => {
  const { notes } = Scale.get(key);

  expect(
    notes.map(note => transposeChord(parseChord(note), 0, key).root),
  ).toEqual(notes);
});

test('transposition moves the root by the given semitones', () => {
  fc.assert(
    fc.property(transpositions, ({ chord, semitones, transposed }) => {
      expect(getPitchClass(transposed.root)).toBe(
        (getPitchClass(chord.root) + semitones + 24) % 12,
      );
    }),
  );
});

test('transposing back restores the chord', () => {
  fc.assert(
    fc.property(transpositions, ({ chord, key, semitones, transposed }) => {
      expect(transposeChord(transposed, -semitones, key)).toEqual(chord);
    }),
  );
});

test('a chord keeps its numeral when its key moves with it', () => {
  fc.assert(
    fc.property(transpositions, ({ chord, key, targetKey, transposed }) => {
      expect(formatChordNumeral(transposed, targetKey)).toBe(
        formatChordNumeral(chord, key),
      );
    }),
  );
});

test('no chord is spelled with a double accidental', () => {
  fc.assert(
    fc.property(transpositions, ({ transposed }) => {
      expect(formatChordName(transposed)).not.toMatch(/bb|##/);
    }),
    { numRuns: 2000 },
  );
});
