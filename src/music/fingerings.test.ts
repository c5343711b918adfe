import { parseChord } from '../../dev/testing/charts';
import { CHORD_QUALITIES } from '../domain/chords';
import { findGuitarFingering, getPianoKeys } from './fingerings';
import { getPitchClass, listKeys, parseKey } from './keys';

const OPEN_STRINGS = ['E', 'A', 'D', 'G', 'B', 'E'];

function getSoundingPitchClasses({ frets, baseFret }) {
  return frets.flatMap((fret, index) =>
    fret < 0
      ? []
      : getPitchClass(
          OPEN_STRINGS[index],
          fret === 0 ? 0 : fret + baseFret - 1,
        ),
  );
}

test.each(CHORD_QUALITIES.filter(quality => quality !== 'N'))(
  'every %s chord has a guitar shape that sounds its root',
  quality => {
    for (const { tonic: root } of listKeys('major').map(parseKey)) {
      const fingering = findGuitarFingering({ root, quality, bass: null });

      expect(getSoundingPitchClasses(fingering)).toContain(getPitchClass(root));
    }
  },
);

test('a slash chord has its bass on the lowest sounding string', () => {
  const fingering = findGuitarFingering(parseChord('D/F#'));

  expect(getSoundingPitchClasses(fingering)[0]).toBe(getPitchClass('F#'));
});

test('a slash chord that the database lacks uses the plain shape', () => {
  expect(findGuitarFingering(parseChord('Bb/D'))).toBe(
    findGuitarFingering(parseChord('Bb')),
  );
});

test.each([
  ['A:min7', [9, 12, 16, 19]],
  ['C/E', [4, 7, 12]],
  ['F/G', [7, 9, 12, 17]],
  ['N', []],
])('the piano keys of %s are %j', (chord, expected) => {
  expect(getPianoKeys(parseChord(chord))).toEqual(expected);
});
