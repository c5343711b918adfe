export const DEMO_SONG_TITLE = 'Open Road';
export const BEATS_PER_MINUTE = 120;
export const BEATS_PER_BAR = 4;
export const DURATION_SECONDS = 25;

/** Pitches are MIDI note numbers. Guitar voicings are the open-position shapes. */
export const VOICINGS = {
  C: {
    bass: 36,
    piano: [48, 60, 64, 67, 72],
    guitar: [48, 52, 55, 60, 64],
    pad: [67, 72, 76],
  },
  G: {
    bass: 31,
    piano: [43, 59, 62, 67, 71],
    guitar: [43, 47, 50, 55, 59, 67],
    pad: [67, 71, 74],
  },
  Am: {
    bass: 33,
    piano: [45, 60, 64, 69, 72],
    guitar: [45, 52, 57, 60, 64],
    pad: [69, 72, 76],
  },
  F: {
    bass: 29,
    piano: [41, 60, 65, 69, 72],
    guitar: [41, 48, 53, 57, 60, 65],
    pad: [69, 72, 77],
  },
  Dm: {
    bass: 38,
    piano: [50, 62, 65, 69, 74],
    guitar: [50, 57, 62, 65],
    pad: [69, 74, 77],
  },
};

/** A vowel, optionally after a consonant. */
export type Syllable = `${'' | 'l' | 's'}${'a' | 'e' | 'i' | 'o' | 'u'}`;

type SungNote = [
  startBeat: number,
  beatCount: number,
  pitch: number,
  syllable: Syllable,
];

interface Bar {
  chord: keyof typeof VOICINGS;
  melody: SungNote[];
}

/** Twelve bars in C major. The band holds the last chord. */
// prettier-ignore
export const BARS: Bar[] = [
  { chord: 'C',  melody: [] },
  { chord: 'G',  melody: [[2.5, 0.5, 59, 'so'], [3, 1, 62, 'la']] },
  { chord: 'Am', melody: [[0, 1.5, 64, 'la'], [1.5, 0.5, 62, 'i'], [2, 1, 60, 'se'], [3, 1, 64, 'lo']] },
  { chord: 'F',  melody: [[0, 0.5, 62, 'le'], [0.5, 2, 60, 'a'], [3.5, 0.5, 60, 'si']] },
  { chord: 'C',  melody: [[0, 1, 64, 'la'], [1, 0.5, 64, 'lo'], [1.5, 1.5, 67, 'sa'], [3, 1, 64, 'le']] },
  { chord: 'G',  melody: [[0, 2, 62, 'lo'], [2.5, 0.5, 59, 'su'], [3, 1, 62, 'la']] },
  { chord: 'Am', melody: [[0, 1, 64, 'le'], [1, 0.5, 67, 'li'], [1.5, 1.5, 69, 'sa'], [3, 1, 67, 'lo']] },
  { chord: 'F',  melody: [[0, 2.5, 65, 'la'], [3.5, 0.5, 64, 'se']] },
  { chord: 'Dm', melody: [[0, 1.5, 65, 'lo'], [1.5, 0.5, 64, 'i'], [2, 1.5, 62, 'sa']] },
  { chord: 'F',  melody: [[0, 1, 60, 'lu'], [1, 1, 65, 'le'], [2, 1.75, 69, 'sa']] },
  { chord: 'G',  melody: [[0, 1.5, 67, 'so'], [1.5, 0.5, 64, 'le'], [2, 1, 62, 'la'], [3, 1, 59, 'li']] },
  { chord: 'C',  melody: [[0, 3.5, 60, 'lo']] },
];
