import { CHORD_QUALITIES, type ChordQuality } from '../../src/domain/chords';
import {
  createActivations,
  type Activation,
  type Activations,
} from '../../src/music/analysis/activations';
import {
  KEY_NAMES,
  NO_BASS_INDEX,
  NO_CHORD_INDEX,
} from '../../src/music/analysis/vocabulary';
import { getPitchClass, PITCH_CLASS_COUNT } from '../../src/music/keys';

/** Start and end, in seconds. */
type Range = [number, number];

/** Returns what an ideal analysis model outputs for silence. */
export function createSilentActivations(durationSeconds: number): Activations {
  const activations = createActivations(durationSeconds);
  setClass(activations.chord, [0, durationSeconds], NO_CHORD_INDEX);
  setClass(activations.bass, [0, durationSeconds], NO_BASS_INDEX);
  return activations;
}

/** Adds a peak at each time. `positions` repeats, and 1 marks a downbeat. */
export function addBeats(
  { beat, downbeat }: Activations,
  times: number[],
  positions = [1, 2, 3, 4],
): void {
  times.forEach((time, index) => {
    const centre = time * beat.frameRate;
    for (let frame = Math.ceil(centre - 3); frame <= centre + 3; frame++) {
      beat.values[frame] = 0.9 * Math.exp(-0.5 * (frame - centre) ** 2);
      downbeat.values[frame] =
        positions[index % positions.length] === 1 ? 0.9 : 0.1;
    }
  });
}

export function setChord(
  activations: Activations,
  range: Range,
  root: string,
  quality: ChordQuality,
  bass = root,
): void {
  const firstIndex = PITCH_CLASS_COUNT * CHORD_QUALITIES.indexOf(quality);
  setClass(activations.chord, range, firstIndex + getPitchClass(root));
  setClass(activations.bass, range, getPitchClass(bass));
}

export function setKey(
  activations: Activations,
  range: Range,
  key: string,
): void {
  setClass(activations.key, range, KEY_NAMES.indexOf(key));
}

function setClass(
  { values, frameRate, classCount }: Activation,
  [start, end]: Range,
  classIndex: number,
): void {
  for (
    let frame = Math.round(start * frameRate);
    frame < Math.round(end * frameRate);
    frame++
  ) {
    values.fill(0, frame * classCount, (frame + 1) * classCount);
    values[frame * classCount + classIndex] = 1;
  }
}
