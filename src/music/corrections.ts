import { sortBy } from 'es-toolkit';
import type { Beat, ChordCorrection } from '../domain/chords';
import { createId } from '../domain/id';
import type { TimeRange } from '../domain/loops';

/** Returns the time that a run of beats covers. `endIndex` is exclusive. */
export function getBeatRange(
  beats: readonly Beat[],
  startIndex: number,
  endIndex: number,
  durationMs: number,
): TimeRange {
  return {
    startMs: beats[startIndex].timeMs,
    endMs: endIndex < beats.length ? beats[endIndex].timeMs : durationMs,
  };
}

/**
 * Gives each beat the correction that covers its midpoint, so that a correction still
 * applies after a new analysis has moved the beats slightly. An uncorrected beat keeps
 * its identity, so that its memoized cell does not render again.
 */
export function applyCorrections<T extends Beat>(
  beats: readonly T[],
  corrections: readonly ChordCorrection[],
  durationMs: number,
): (T & { isCorrected?: boolean })[] {
  // Corrections never overlap, so one pass over both sorted lists pairs them.
  const sortedCorrections = sortBy(corrections, ['startMs']);
  let correctionIndex = -1;

  return beats.map((beat, index) => {
    const range = getBeatRange(beats, index, index + 1, durationMs);
    const midpointMs = (range.startMs + range.endMs) / 2;
    while (sortedCorrections[correctionIndex + 1]?.startMs <= midpointMs) {
      correctionIndex++;
    }
    const correction = sortedCorrections[correctionIndex];
    if (correctionIndex < 0 || midpointMs >= correction.endMs) {
      return beat;
    }
    const { root, quality, bass } = correction;
    return { ...beat, root, quality, bass, isCorrected: true };
  });
}

/** Removes `range` from the corrections, and keeps their parts on either side of it. */
export function clearCorrections(
  corrections: readonly ChordCorrection[],
  range: TimeRange,
): ChordCorrection[] {
  return corrections
    .flatMap(correction => [
      { ...correction, endMs: Math.min(correction.endMs, range.startMs) },
      {
        ...correction,
        id: createId(),
        startMs: Math.max(correction.startMs, range.endMs),
      },
    ])
    .filter(({ startMs, endMs }) => startMs < endMs);
}

export function addCorrection(
  corrections: readonly ChordCorrection[],
  fields: Omit<ChordCorrection, 'id'>,
): ChordCorrection[] {
  return [
    ...clearCorrections(corrections, fields),
    { ...fields, id: createId() },
  ];
}
