import { Note } from 'tonal';

export const PITCH_CLASS_COUNT = 12;

export type KeyMode = 'major' | 'minor';

/** By pitch class, from C: the spelling with the simpler key signature. */
const TONICS: Record<KeyMode, string[]> = {
  major: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'],
  minor: ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'],
};

/** Splits a key such as "Bb major". */
export function parseKey(key: string): { tonic: string; mode: KeyMode } {
  const [tonic, mode] = key.split(' ');
  return { tonic, mode: mode as KeyMode };
}

/** Formats a key as "Bb" or "F#m". */
export function formatShortKey(key: string): string {
  const { tonic, mode } = parseKey(key);
  return mode === 'minor' ? `${tonic}m` : tonic;
}

/** Returns the twelve keys of `mode`, indexed by the pitch class of their tonic. */
export function listKeys(mode: KeyMode): string[] {
  return TONICS[mode].map(tonic => `${tonic} ${mode}`);
}

/** Returns the pitch class, from 0 for C to 11 for B, that lies `semitones` above `note`. */
export function getPitchClass(note: string, semitones = 0): number {
  return wrapToOctave(Note.get(note).chroma + semitones);
}

/** Returns the upward distance from the tonic of `key` to `pitchClass`, from 0 to 11. */
export function getSemitonesAboveTonic(
  pitchClass: number,
  key: string,
): number {
  return wrapToOctave(pitchClass - getPitchClass(parseKey(key).tonic));
}

export function transposeKey(key: string, semitones: number): string {
  const { tonic, mode } = parseKey(key);
  return listKeys(mode)[getPitchClass(tonic, semitones)];
}

function wrapToOctave(semitones: number): number {
  return (
    ((semitones % PITCH_CLASS_COUNT) + PITCH_CLASS_COUNT) % PITCH_CLASS_COUNT
  );
}
