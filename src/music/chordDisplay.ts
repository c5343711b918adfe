import memoize from 'es-toolkit/compat/memoize';
import type { Chord } from '../domain/chords';
import type { Project } from '../domain/project';
import { formatChordName, formatChordNumeral } from './chordSymbols';
import {
  getPitchClass,
  getSemitonesAboveTonic,
  parseKey,
  transposeKey,
} from './keys';
import { transposeChord } from './spelling';

export const MAX_CAPO_FRET = 11;

type KeyFields = Pick<Project, 'originalKey' | 'correctedKey'>;
type DisplayFields = KeyFields &
  Pick<
    Project,
    'displayKey' | 'matchPitch' | 'pitchSemitones' | 'capo' | 'chordMode'
  >;

/** How stored chords become the chords on screen. */
export interface ChordDisplay {
  /** The key in which the chords sound. Null when the song has no key. */
  displayKey: string | null;
  /** The key of the shapes that are fingered: `displayKey`, lowered by the capo. */
  shapeKey: string | null;
  /** The distance from a stored chord to its shape. */
  semitones: number;
  showsNumerals: boolean;
}

/** Returns the key of the recording: the user's correction, or else the detected key. */
export function getSongKey({
  originalKey,
  correctedKey,
}: KeyFields): string | null {
  return correctedKey ?? originalKey;
}

export function getChordDisplay(project: DisplayFields): ChordDisplay {
  const songKey = getSongKey(project);
  const keySemitones = getKeySemitones(project, songKey);
  const semitones = keySemitones - project.capo;
  return {
    displayKey: songKey && transposeKey(songKey, keySemitones),
    shapeKey: songKey && transposeKey(songKey, semitones),
    semitones,
    showsNumerals: project.chordMode === 'numbers',
  };
}

function getKeySemitones(
  { matchPitch, pitchSemitones, displayKey }: DisplayFields,
  songKey: string | null,
): number {
  if (matchPitch) {
    return pitchSemitones;
  }
  if (songKey === null || displayKey === null) {
    return 0;
  }
  return getSemitonesAboveTonic(
    getPitchClass(parseKey(displayKey).tonic),
    songKey,
  );
}

export function getDisplayedChord(chord: Chord, display: ChordDisplay): Chord {
  return transposeChord(chord, display.semitones, display.shapeKey);
}

/** Formats a stored chord. Without a key there are no numerals, so it gives the name. */
export const formatChord = memoize(
  (chord: Chord, display: ChordDisplay): string => {
    const displayedChord = getDisplayedChord(chord, display);
    return display.showsNumerals && display.shapeKey !== null
      ? formatChordNumeral(displayedChord, display.shapeKey)
      : formatChordName(displayedChord);
  },
  // Spelling is slow without a JIT, and a song repeats few chords over thousands of beats.
  ({ root, quality, bass }, { shapeKey, semitones, showsNumerals }) =>
    [root, quality, bass, shapeKey, semitones, showsNumerals].join(),
);
