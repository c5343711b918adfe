import { parseChord } from '../../dev/testing/charts';
import { formatChordName, formatChordNumeral } from './chordSymbols';

test.each([
  ['F#:min7', 'F#m7'],
  ['A/C#', 'A/C#'],
  ['E:sus4', 'Esus4'],
  ['N', 'N'],
])('the name of %s is %s', (chord, expected) => {
  expect(formatChordName(parseChord(chord))).toBe(expected);
});

test.each([
  ['G', 'C major', 'V'],
  ['D:min', 'C major', 'ii'],
  ['G:7', 'C major', 'V7'],
  ['D:min7', 'C major', 'ii7'],
  ['F:maj7', 'C major', 'IVmaj7'],
  ['Bb', 'C major', 'bVII'],
  ['B:dim', 'C major', 'vii°'],
  ['C#:dim', 'C major', '#i°'],
  ['C:aug', 'C major', 'I+'],
  ['C/E', 'C major', 'I/3'],
  ['E/G#', 'C major', 'III/#5'],
  ['G:7/F', 'C major', 'V7/4'],
  ['F/G', 'C major', 'IV/5'],
  ['A:min', 'A minor', 'i'],
  ['C', 'A minor', 'III'],
  ['F', 'A minor', 'VI'],
  ['G', 'A minor', 'VII'],
  ['Bb', 'A minor', 'bII'],
  ['A:min/C', 'A minor', 'i/3'],
  ['E:7/G#', 'A minor', 'V7/#7'],
  ['N', 'A minor', 'N'],
])('the numeral of %s in %s is %s', (chord, key, expected) => {
  expect(formatChordNumeral(parseChord(chord), key)).toBe(expected);
});
