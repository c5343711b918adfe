import { ChordType, Interval, Scale } from 'tonal';
import type { ChordQuality } from '../domain/chords';
import { getSemitonesAboveTonic } from './keys';

/** Intervals above the tonic in tonal's notation, indexed by semitone count. */
const LOWERED_INTERVALS = '1P 2m 2M 3m 3M 4P 4A 5P 6m 6M 7m 7M'.split(' ');
const RAISED_INTERVALS = '1P 1A 2M 2A 3M 4P 4A 5P 5A 6M 6A 7M'.split(' ');

/**
 * Returns the interval from the tonic of `key` to a chord's root. A root outside the
 * scale is a lowered degree (bVII), but that of a diminished chord is a raised one (#i°).
 */
export function getRootInterval(
  pitchClass: number,
  key: string,
  quality: ChordQuality = 'maj',
): string {
  const chromaticIntervals =
    quality === 'dim' ? RAISED_INTERVALS : LOWERED_INTERVALS;
  const semitones = getSemitonesAboveTonic(pitchClass, key);
  return (
    findInterval(Scale.get(key).intervals, semitones) ??
    chromaticIntervals[semitones]
  );
}

/**
 * Returns the interval from the tonic of `key` to a slash chord's bass. The bass of an
 * inversion is a chord tone, so C major has E/G# and never E/Ab.
 */
export function getBassInterval(
  pitchClass: number,
  key: string,
  rootInterval: string,
  quality: ChordQuality,
): string {
  const chordTones = ChordType.get(quality).intervals.flatMap(
    interval => Interval.add(rootInterval, interval) ?? [],
  );
  return (
    findInterval(chordTones, getSemitonesAboveTonic(pitchClass, key)) ??
    getRootInterval(pitchClass, key)
  );
}

function findInterval(intervals: readonly string[], semitones: number) {
  return intervals.find(
    interval => Interval.get(interval).chroma === semitones,
  );
}
