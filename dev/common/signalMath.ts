/** The signals must have equal lengths. */
export function sumSignals(signals: readonly Float32Array[]): Float32Array {
  const sum = new Float32Array(signals[0].length);
  for (const signal of signals) {
    for (let index = 0; index < sum.length; index++) {
      sum[index] += signal[index];
    }
  }
  return sum;
}

export function measureRms(signal: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < signal.length; index++) {
    energy += signal[index] * signal[index];
  }
  return Math.sqrt(energy / signal.length);
}
