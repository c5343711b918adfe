/**
 * Class indices of the model's outputs, as in training's `harmony/vocabulary.py`:
 * chord = 12 * quality + root, bass = pitch class, key = 12 * isMinor + tonic.
 */
import { CHORD_QUALITIES, NO_CHORD, type Chord } from '../../domain/chords';

export const PITCH_CLASS_COUNT = 12;
export const NO_CHORD_INDEX = PITCH_CLASS_COUNT * CHORD_QUALITIES.indexOf('N');
export const CHORD_CLASS_COUNT = NO_CHORD_INDEX + 1;
export const BASS_CLASS_COUNT = PITCH_CLASS_COUNT + 1;
export const KEY_CLASS_COUNT = 2 * PITCH_CLASS_COUNT;

const MAJOR_TONICS = 'C Db D Eb E F F# G Ab A Bb B'.split(' ');
const MINOR_TONICS = 'C C# D Eb E F F# G G# A Bb B'.split(' ');

export interface ChordClasses {
  chordIndex: number;
  /** Null unless the chord is a slash chord. */
  bassIndex: number | null;
}

export function getKeyName(keyIndex: number): string {
  return keyIndex < PITCH_CLASS_COUNT
    ? `${MAJOR_TONICS[keyIndex]} major`
    : `${MINOR_TONICS[keyIndex - PITCH_CLASS_COUNT]} minor`;
}

export function createChord({ chordIndex, bassIndex }: ChordClasses): Chord {
  if (chordIndex === NO_CHORD_INDEX) {
    return NO_CHORD;
  }
  return {
    root: MAJOR_TONICS[chordIndex % PITCH_CLASS_COUNT],
    quality: CHORD_QUALITIES[Math.floor(chordIndex / PITCH_CLASS_COUNT)],
    bass: bassIndex === null ? null : MAJOR_TONICS[bassIndex],
  };
}
