import { clamp } from 'es-toolkit';
import { SAMPLE_RATE } from '../../src/audio/pcm';
import type { Syllable } from './score';
import {
  applyFades,
  createLowPassFilter,
  createResonator,
  generateSignal,
  type NoiseSource,
} from './synthesis';

/** Formant frequencies in hertz, by letter. */
const FORMANTS: Record<string, number[]> = {
  a: [800, 1200, 2800, 3600, 4700],
  e: [520, 1900, 2700, 3600, 4700],
  i: [380, 2300, 2950, 3700, 4700],
  o: [520, 880, 2750, 3500, 4700],
  u: [400, 800, 2600, 3500, 4700],
  l: [330, 1300, 2900, 3600, 4700],
  s: [380, 1600, 2700, 3600, 4700],
};
const FORMANT_BANDWIDTHS = [130, 120, 160, 220, 300];
const HIGH_BAND_GAIN = 8;
const CONSONANT_DURATION = 0.07;
const GLOTTAL_OPEN_FRACTION = 0.6;

/** Sings one syllable: glottal pulses and breath pass through a cascade of formant filters. */
export function renderSungNote(
  frequency: number,
  duration: number,
  syllable: Syllable,
  getNoise: NoiseSource,
): Float32Array {
  const startFormants = FORMANTS[syllable[0]];
  const vowelFormants = FORMANTS[syllable[syllable.length - 1]];
  const resonators = FORMANT_BANDWIDTHS.map(createResonator);
  const filterHiss = createResonator(2500);
  const smoothJitter = createLowPassFilter(12);
  const getLowBand = createLowPassFilter(2500);
  let phase = 0;

  const signal = generateSignal(duration + 0.04, time => {
    const jitter = 0.3 * smoothJitter(getNoise());
    phase =
      (phase + (frequency * (getPitchRatio(time) + jitter)) / SAMPLE_RATE) % 1;
    const pulse = getGlottalPulse(phase) + 0.02 * getNoise();
    const vowelWeight = Math.min(time / CONSONANT_DURATION, 1);
    const voice = resonators.reduce(
      (sample, filterSample, index) =>
        filterSample(
          sample,
          vowelWeight * vowelFormants[index] +
            (1 - vowelWeight) * startFormants[index],
        ),
      pulse + HIGH_BAND_GAIN * (pulse - getLowBand(pulse)),
    );
    return syllable[0] === 's'
      ? vowelWeight ** 3 * voice +
          0.15 * (1 - vowelWeight) * filterHiss(getNoise(), 7000)
      : voice;
  });
  return applyFades(signal, 0.03, 0.07);
}

/** A singer slides up to the note, then adds vibrato. */
function getPitchRatio(time: number): number {
  const slide = -0.07 * Math.exp(-22 * time);
  const vibratoDepth = 0.022 * clamp((time - 0.15) / 0.3, 0, 1);
  return 1 + slide + vibratoDepth * Math.sin(2 * Math.PI * 5.6 * time);
}

/** The derivative of the airflow in the Rosenberg polynomial model. */
function getGlottalPulse(phase: number): number {
  const openPhase = phase / GLOTTAL_OPEN_FRACTION;
  return openPhase < 1
    ? 2 * openPhase - 3 * openPhase ** 2
    : -Math.exp(-40 * (openPhase - 1));
}
