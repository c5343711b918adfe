import {
  createLowPassFilter,
  generateSignal,
  type NoiseSource,
} from './synthesis';

export function renderKick(getNoise: NoiseSource): Float32Array {
  return generateSignal(0.4, time => {
    const cycleCount = 52 * time + 2.6 * (1 - Math.exp(-45 * time));
    const body = Math.sin(2 * Math.PI * cycleCount) * Math.exp(-17 * time);
    const beater = getNoise() * Math.exp(-220 * time);
    return body + 0.25 * beater;
  });
}

export function renderSnare(getNoise: NoiseSource): Float32Array {
  const filterNoise = createLowPassFilter(5000);
  return generateSignal(0.35, time => {
    const head = Math.sin(2 * Math.PI * 185 * time) * Math.exp(-32 * time);
    const wires = filterNoise(getNoise()) * Math.exp(-20 * time);
    return 0.6 * head + wires;
  });
}

/** `decayRate` is about 50 for a closed hi-hat and 3 for a crash cymbal. */
export function renderCymbal(
  decayRate: number,
  getNoise: NoiseSource,
): Float32Array {
  const getLowBand = createLowPassFilter(6000);
  return generateSignal(6 / decayRate, time => {
    const noise = getNoise();
    return (noise - getLowBand(noise)) * Math.exp(-decayRate * time);
  });
}
