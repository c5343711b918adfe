/** Returns the energy of `actual - expected` relative to that of `expected`, in decibels. */
export function measureErrorDb(
  actual: Float32Array,
  expected: Float32Array,
): number {
  const error = expected.map((sample, index) => actual[index] - sample);
  return 10 * Math.log10(measureEnergy(error) / measureEnergy(expected));
}

export function measureEnergy(signal: Float32Array): number {
  return signal.reduce((sum, sample) => sum + sample * sample, 0);
}

/** Returns the largest difference between consecutive samples. */
export function measureMaxStep(signal: Float32Array): number {
  return signal
    .subarray(1)
    .reduce(
      (maxStep, sample, index) =>
        Math.max(maxStep, Math.abs(sample - signal[index])),
      0,
    );
}
