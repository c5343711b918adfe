import guitarDatabase from '@tombatossals/chords-db/lib/guitar.json';
import { ChordType, Interval } from 'tonal';
import type { Chord, ChordQuality } from '../domain/chords';
import { getPitchClass, PITCH_CLASS_COUNT } from './keys';

export interface GuitarFingering {
  /** From the low E string: -1 is muted, 0 is open, and 1 is `baseFret`. */
  frets: number[];
  baseFret: number;
  /** The values of `frets` that one finger holds across the strings. */
  barres: number[];
}

interface DatabaseChord {
  suffix: string;
  positions: GuitarFingering[];
}

/** The database lists its roots in order from C. */
const CHORDS_BY_PITCH_CLASS: DatabaseChord[][] = Object.values(
  guitarDatabase.chords,
);

/** The database's names for the qualities that it does not name as the app does. */
const DATABASE_SUFFIXES: Partial<Record<ChordQuality, string>> = {
  maj: 'major',
  min: 'minor',
  min7: 'm7',
};
const SLASH_PREFIXES: Partial<Record<ChordQuality, string>> = {
  maj: '',
  min: 'm',
};

/** Returns the lowest shape. A slash chord that the database lacks gets the plain chord's shape. */
export function findGuitarFingering({
  root,
  quality,
  bass,
}: Chord): GuitarFingering | undefined {
  if (quality === 'N') {
    return undefined;
  }
  const candidates = CHORDS_BY_PITCH_CLASS[getPitchClass(root)];
  const slashChord = candidates.find(({ suffix }) => {
    const [prefix, slashBass] = suffix.split('/');
    return (
      bass !== null &&
      prefix === SLASH_PREFIXES[quality] &&
      getPitchClass(slashBass) === getPitchClass(bass)
    );
  });
  const plainChord = candidates.find(
    ({ suffix }) => suffix === (DATABASE_SUFFIXES[quality] ?? quality),
  );
  return (slashChord ?? plainChord)?.positions[0];
}

/** Returns the keys of a close voicing with the bass lowest, in semitones above a C. */
export function getPianoKeys({ root, quality, bass }: Chord): number[] {
  if (quality === 'N') {
    return [];
  }
  const bassKey = getPitchClass(bass ?? root);
  const upperKeys = ChordType.get(quality)
    .intervals.map(interval =>
      getPitchClass(root, Interval.get(interval).semitones),
    )
    .filter(pitchClass => pitchClass !== bassKey)
    .map(pitchClass =>
      pitchClass < bassKey ? pitchClass + PITCH_CLASS_COUNT : pitchClass,
    );
  return [bassKey, ...upperKeys].sort((first, second) => first - second);
}
