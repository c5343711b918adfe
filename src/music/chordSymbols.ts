import { Interval, RomanNumeral, Scale } from 'tonal';
import type { Chord, ChordQuality } from '../domain/chords';
import { getBassInterval, getRootInterval } from './degrees';
import { getPitchClass } from './keys';

const NO_CHORD_SYMBOL = 'N';

interface QualityNotation {
  nameSuffix: string;
  numeralSuffix: string;
  hasMinorThird?: boolean;
}

const NOTATIONS: Record<Exclude<ChordQuality, 'N'>, QualityNotation> = {
  maj: { nameSuffix: '', numeralSuffix: '' },
  min: { nameSuffix: 'm', numeralSuffix: '', hasMinorThird: true },
  dim: { nameSuffix: 'dim', numeralSuffix: '°', hasMinorThird: true },
  aug: { nameSuffix: 'aug', numeralSuffix: '+' },
  '7': { nameSuffix: '7', numeralSuffix: '7' },
  maj7: { nameSuffix: 'maj7', numeralSuffix: 'maj7' },
  min7: { nameSuffix: 'm7', numeralSuffix: '7', hasMinorThird: true },
  sus2: { nameSuffix: 'sus2', numeralSuffix: 'sus2' },
  sus4: { nameSuffix: 'sus4', numeralSuffix: 'sus4' },
};

/** Formats a chord as "F#m7" or "A/C#". */
export function formatChordName({ root, quality, bass }: Chord): string {
  if (quality === 'N') {
    return NO_CHORD_SYMBOL;
  }
  return (
    root + NOTATIONS[quality].nameSuffix + (bass === null ? '' : `/${bass}`)
  );
}

/**
 * Formats a chord as its degree in `key`: "ii", "V7" or "bVII". A minor key counts along
 * the natural minor scale. A slash bass is an Arabic degree, as in "I/3", because
 * "V/V" would read as a secondary dominant.
 */
export function formatChordNumeral(
  { root, quality, bass }: Chord,
  key: string,
): string {
  if (quality === 'N') {
    return NO_CHORD_SYMBOL;
  }
  const { numeralSuffix, hasMinorThird } = NOTATIONS[quality];
  const rootInterval = getRootInterval(getPitchClass(root), key, quality);
  const rootDegree = getScaleDegree(rootInterval, key);
  const numeral =
    rootDegree.accidental +
    RomanNumeral.names(!hasMinorThird)[rootDegree.stepIndex] +
    numeralSuffix;
  if (bass === null) {
    return numeral;
  }

  const bassDegree = getScaleDegree(
    getBassInterval(getPitchClass(bass), key, rootInterval, quality),
    key,
  );
  return `${numeral}/${bassDegree.accidental}${bassDegree.stepIndex + 1}`;
}

/** Compares an interval above the tonic with the same step of the key's scale. */
function getScaleDegree(interval: string, key: string) {
  const { step: stepIndex, alt } = Interval.get(interval);
  const alteration =
    alt - Interval.get(Scale.get(key).intervals[stepIndex]).alt;
  return {
    stepIndex,
    accidental: (alteration < 0 ? 'b' : '#').repeat(Math.abs(alteration)),
  };
}
