import type { TimeRange } from './loops';

/** "N" means no chord. */
export const CHORD_QUALITIES = [
  'maj',
  'min',
  'dim',
  'aug',
  '7',
  'maj7',
  'min7',
  'sus2',
  'sus4',
  'N',
] as const;

export const CHORD_MODES = ['names', 'numbers'] as const;

export type ChordQuality = (typeof CHORD_QUALITIES)[number];
export type ChordMode = (typeof CHORD_MODES)[number];

export interface Chord {
  /** A pitch class such as "Bb" or "F#". It is "N" when `quality` is "N". */
  root: string;
  quality: ChordQuality;
  /** The pitch class of a slash chord's bass note. */
  bass: string | null;
}

export const NO_CHORD: Chord = { root: 'N', quality: 'N', bass: null };

export interface Beat extends Chord {
  timeMs: number;
  /** 1 on a downbeat. */
  beatInBar: number;
}

export interface Analysis {
  /** Such as "Bb major" or "F# minor". Null when the audio has no key. */
  key: string | null;
  beats: Beat[];
}

export interface ChordEvent extends Beat {
  id: string;
  projectId: string;
  beatIndex: number;
}

/** The user's chord for a time range. It names no beat, so it outlives a new analysis. */
export interface ChordCorrection extends Chord, TimeRange {
  id: string;
  projectId: string;
}
