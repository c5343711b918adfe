import { Note, Scale } from 'tonal';
import { NO_CHORD, type Chord, type ChordQuality } from '../domain/chords';
import { getBassInterval, getRootInterval } from './degrees';
import { getPitchClass, parseKey } from './keys';

/** A chord before its notes are named. Pitch classes run from 0 for C to 11 for B. */
export interface UnspelledChord {
  rootPitchClass: number;
  quality: ChordQuality;
  bassPitchClass: number | null;
}

/** Spells the chords of audio that has no key. */
const DEFAULT_KEY = 'C major';

/** Names a chord's notes as they are written in `key`: Bb in F major, never A#. */
export function spellChord(
  { rootPitchClass, quality, bassPitchClass }: UnspelledChord,
  key: string | null,
): Chord {
  if (quality === 'N') {
    return NO_CHORD;
  }
  const spellingKey = key ?? DEFAULT_KEY;
  const rootInterval = getRootInterval(rootPitchClass, spellingKey, quality);
  const bassInterval =
    bassPitchClass === null
      ? null
      : getBassInterval(bassPitchClass, spellingKey, rootInterval, quality);
  return {
    root: spellInterval(rootInterval, spellingKey),
    quality,
    bass: bassInterval && spellInterval(bassInterval, spellingKey),
  };
}

/** Returns the pitch classes that lie `semitones` above the notes of a chord. */
export function getPitchClasses(
  { root, quality, bass }: Chord,
  semitones: number,
): UnspelledChord {
  return {
    rootPitchClass: quality === 'N' ? 0 : getPitchClass(root, semitones),
    quality,
    bassPitchClass: bass === null ? null : getPitchClass(bass, semitones),
  };
}

/** Moves `chord` by `semitones`, and spells the result in `targetKey`. */
export function transposeChord(
  chord: Chord,
  semitones: number,
  targetKey: string | null,
): Chord {
  return spellChord(getPitchClasses(chord, semitones), targetKey);
}

/** A note outside the scale takes its simplest name: A for Bbb, and C for B#. */
function spellInterval(interval: string, key: string): string {
  const note = Note.transpose(parseKey(key).tonic, interval);
  return Scale.get(key).notes.includes(note) ? note : Note.simplify(note);
}
