import {
  NO_CHORD,
  type Chord,
  type ChordEvent,
  type ChordQuality,
} from '../../src/domain/chords';

export const BEAT_DURATION_MS = 500;

/** Parses "G", "A:min7", "C/E" or "N". */
export function parseChord(text: string): Chord {
  const [symbol, bass = null] = text.split('/');
  const [root, quality = 'maj'] = symbol.split(':');
  return root === 'N'
    ? NO_CHORD
    : { root, quality: quality as ChordQuality, bass };
}

/** Returns one beat per word of `chords`, in 4/4 at 120 BPM from time 0. */
export function createChart(chords: string, firstBeatInBar = 1): ChordEvent[] {
  return chords.split(' ').map((text, beatIndex) => ({
    id: `beat-${beatIndex}`,
    projectId: 'project',
    beatIndex,
    beatInBar: ((beatIndex + firstBeatInBar - 1) % 4) + 1,
    timeMs: beatIndex * BEAT_DURATION_MS,
    ...parseChord(text),
  }));
}
