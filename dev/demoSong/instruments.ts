import { range } from 'es-toolkit';
import { SAMPLE_RATE } from '../../src/audio/pcm';
import {
  applyFades,
  createLowPassFilter,
  generateSignal,
  type NoiseSource,
} from './synthesis';

// Each function returns one note. Frequencies are in hertz, and durations in seconds.

interface DampedSine {
  frequency: number;
  amplitude: number;
  decayRate: number;
}

function sumDampedSines(
  sines: readonly DampedSine[],
  duration: number,
): Float32Array {
  const signal = new Float32Array(Math.round(duration * SAMPLE_RATE));
  for (const { frequency, amplitude, decayRate } of sines) {
    const phaseStep = (2 * Math.PI * frequency) / SAMPLE_RATE;
    const radius = Math.exp(-decayRate / SAMPLE_RATE);
    const feedback = 2 * radius * Math.cos(phaseStep);
    let current = 0;
    let previous = -amplitude * Math.sin(phaseStep);
    for (let index = 0; index < signal.length; index++) {
      signal[index] += current;
      const next = feedback * current - radius * radius * previous;
      previous = current;
      current = next;
    }
  }
  return signal;
}

/** Two slightly detuned stiff strings: one decays fast and the other sustains. */
export function renderPianoNote(
  frequency: number,
  duration: number,
): Float32Array {
  const sines = range(1, 15).flatMap(harmonic => {
    const stretchedFrequency =
      frequency * harmonic * Math.sqrt(1 + 0.0004 * harmonic ** 2);
    const amplitude = Math.exp(-stretchedFrequency / 2200) / harmonic ** 0.8;
    return [
      {
        frequency: stretchedFrequency,
        amplitude,
        decayRate: 2.5 + 0.6 * harmonic,
      },
      {
        frequency: stretchedFrequency * 1.0006,
        amplitude: 0.4 * amplitude,
        decayRate: 0.6 + 0.15 * harmonic,
      },
    ];
  });
  return applyFades(sumDampedSines(sines, duration + 0.1), 0.002, 0.12);
}

export function renderBassNote(
  frequency: number,
  duration: number,
): Float32Array {
  const sines = [1, 0.9, 0.45, 0.2, 0.08, 0.07, 0.05, 0.03].map(
    (amplitude, index) => ({
      frequency: frequency * (index + 1),
      amplitude,
      decayRate: 1 + 0.9 * index,
    }),
  );
  return applyFades(sumDampedSines(sines, duration), 0.004, 0.04);
}

/** A Karplus-Strong string: a burst of noise circulates in a lossy delay line. */
export function renderGuitarNote(
  frequency: number,
  duration: number,
  getNoise: NoiseSource,
): Float32Array {
  const signal = new Float32Array(Math.round((duration + 0.03) * SAMPLE_RATE));
  // The averaging filter in the loop adds half a sample of delay.
  const delay = SAMPLE_RATE / frequency - 0.5;
  const wholeDelay = Math.floor(delay);
  const fraction = delay - wholeDelay;
  const softenPick = createLowPassFilter(1800);
  const getOffset = createLowPassFilter(20);
  const readDelayed = (index: number) =>
    (1 - fraction) * signal[index - wholeDelay] +
    fraction * signal[index - wholeDelay - 1];

  for (let index = 0; index < signal.length; index++) {
    signal[index] =
      index < wholeDelay + 2
        ? softenPick(getNoise())
        : 0.497 * (readDelayed(index) + readDelayed(index - 1));
  }
  return applyFades(
    signal.map(sample => sample - getOffset(sample)),
    0.001,
    0.04,
  );
}

/** Three detuned sawtooth waves through two low-pass filters. */
export function renderPadNote(
  frequency: number,
  duration: number,
): Float32Array {
  const [firstFilter, secondFilter] = [2500, 2500].map(createLowPassFilter);
  const getSawtooth = (cycleCount: number) => (cycleCount % 1) - 0.5;
  const signal = generateSignal(duration + 0.2, time => {
    const cycleCount = frequency * (time + 1);
    const sum =
      getSawtooth(cycleCount * 0.996) +
      getSawtooth(cycleCount) +
      getSawtooth(cycleCount * 1.005);
    return secondFilter(firstFilter(sum));
  });
  return applyFades(signal, 0.3, 0.3);
}
