import { range } from 'es-toolkit';
import { CHORD_QUALITIES, type ChordQuality } from '../../domain/chords';
import { PITCH_CLASS_COUNT } from '../keys';
import { NO_CHORD_INDEX } from './vocabulary';

/** A passing note often resembles a diminished, augmented or suspended chord. */
const RARE_TRIAD_WEIGHT = 0.5;
const RARE_TRIAD_QUALITIES: ChordQuality[] = ['dim', 'aug', 'sus2', 'sus4'];

interface Triad {
  /** Its chord classes: plain, then with a minor seventh, then with a major seventh. */
  chordIndices: number[];
  weight: number;
}

export const MAXIMUM_CHORDS_PER_TRIAD = 3;
export const NO_TRIAD_INDEX = 0;
export const TRIADS: Triad[] = [
  { chordIndices: [NO_CHORD_INDEX], weight: 1 },
  ...listTriads(['maj', '7', 'maj7'], 1),
  ...listTriads(['min', 'min7'], 1),
  ...RARE_TRIAD_QUALITIES.flatMap(quality =>
    listTriads([quality], RARE_TRIAD_WEIGHT),
  ),
];

/** Returns the weighted probability of each of TRIADS, its seventh chords included. */
export function computeTriadWeights(
  chordProbabilities: Float32Array,
): number[] {
  return TRIADS.map(({ chordIndices, weight }) => {
    let probability = 0;
    for (const chordIndex of chordIndices) {
      probability += chordProbabilities[chordIndex];
    }
    return weight * probability;
  });
}

function listTriads(qualities: ChordQuality[], weight: number): Triad[] {
  return range(PITCH_CLASS_COUNT).map(root => ({
    chordIndices: qualities.map(
      quality => PITCH_CLASS_COUNT * CHORD_QUALITIES.indexOf(quality) + root,
    ),
    weight,
  }));
}
