import type { Beat, Chord } from '../domain/chords';
import type { TimeRange } from '../domain/loops';
import { containsTime } from '../domain/selection';
import { getPitchClass } from './keys';

/** Beat intervals further than this fraction from the median are gaps or errors. */
const TEMPO_TOLERANCE = 0.2;

/** Returns the index of the last beat at or before `positionMs`, or -1 before the first. */
export function findBeatIndex(
  beatTimesMs: readonly number[],
  positionMs: number,
): number {
  'worklet';
  let lowIndex = 0;
  let highIndex = beatTimesMs.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (beatTimesMs[middleIndex] <= positionMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex - 1;
}

/** Returns the rounded tempo, or null for fewer than two beats. */
export function getTempoBpm(beats: readonly Beat[]): number | null {
  if (beats.length < 2) {
    return null;
  }
  // A typed array sorts in native code, without a call per comparison.
  const intervalCount = beats.length - 1;
  const intervalsMs = new Float64Array(intervalCount);
  for (let index = 0; index < intervalCount; index++) {
    intervalsMs[index] = beats[index + 1].timeMs - beats[index].timeMs;
  }
  const medianMs = intervalsMs.sort()[Math.floor((intervalCount - 1) / 2)];

  // Beat times are multiples of the analysis frame, so the median alone is too coarse.
  const toleranceMs = medianMs * TEMPO_TOLERANCE;
  let regularCount = 0;
  let regularTotalMs = 0;
  for (let index = 0; index < intervalCount; index++) {
    if (Math.abs(intervalsMs[index] - medianMs) <= toleranceMs) {
      regularCount++;
      regularTotalMs += intervalsMs[index];
    }
  }
  return Math.round((60_000 * regularCount) / regularTotalMs);
}

/** Splits at each downbeat. The first and last bars may be incomplete. */
export function groupIntoBars<T extends Beat>(beats: readonly T[]): T[][] {
  const bars: T[][] = [];
  for (const beat of beats) {
    if (beat.beatInBar === 1 || bars.length === 0) {
      bars.push([]);
    }
    bars[bars.length - 1].push(beat);
  }
  return bars;
}

/** Returns the length of the longest bar, which is at least 3. */
export function getBeatsPerBar(beats: readonly Beat[]): number {
  return Math.max(3, ...beats.map(beat => beat.beatInBar));
}

/** Ignores spelling, which differs between chords that were stored under different keys. */
function isSameChord(first: Chord, second: Chord): boolean {
  if (first.quality === 'N' || second.quality === 'N') {
    return first.quality === second.quality;
  }
  return (
    first.quality === second.quality &&
    isSamePitchClass(first.root, second.root) &&
    isSamePitchClass(first.bass ?? first.root, second.bass ?? second.root)
  );
}

/** Parses the notes only if their spelling differs. */
function isSamePitchClass(first: string, second: string): boolean {
  return first === second || getPitchClass(first) === getPitchClass(second);
}

/** Returns whether the beat at `index` starts a chord. */
export function isChordChange(beats: readonly Beat[], index: number): boolean {
  return index === 0 || !isSameChord(beats[index], beats[index - 1]);
}

/** Returns the run of beats that hold the chord at `index`. `endIndex` is exclusive. */
export function findChordSpan(
  beats: readonly Beat[],
  index: number,
): { startIndex: number; endIndex: number } {
  let startIndex = index;
  while (!isChordChange(beats, startIndex)) {
    startIndex--;
  }
  let endIndex = index + 1;
  while (endIndex < beats.length && !isChordChange(beats, endIndex)) {
    endIndex++;
  }
  return { startIndex, endIndex };
}

/**
 * Returns the first chord that starts after the beat at `index`, which may be -1.
 * Inside `repeatingRange`, the search wraps as playback does.
 */
export function findNextChord(
  beats: readonly Beat[],
  index: number,
  repeatingRange: TimeRange | null = null,
): Chord | undefined {
  if (
    repeatingRange &&
    index >= 0 &&
    containsTime(repeatingRange, beats[index].timeMs)
  ) {
    const loopBeats = beats.filter(({ timeMs }) =>
      containsTime(repeatingRange, timeMs),
    );
    return findNextChord(
      [...loopBeats, ...loopBeats],
      loopBeats.indexOf(beats[index]),
    );
  }
  const startIndex = index < 0 ? 0 : findChordSpan(beats, index).endIndex;
  return beats.slice(startIndex).find(beat => beat.quality !== 'N');
}
