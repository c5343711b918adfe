import { PEAKS_PER_SECOND } from '../../audio/peaks';
import type { TimeRange } from '../../domain/loops';
import { getRangeDurationMs } from '../../domain/selection';

/** Limits how far a quiet passage is magnified. The song's loudest peak is 255. */
const MIN_REFERENCE_PEAK = 96;

/** Returns the mean peak of each of `barCount` equal parts of `range`, from 0 to 1. */
export function computeWaveformLevels(
  peaks: Uint8Array,
  range: TimeRange,
  barCount: number,
): number[] {
  const firstIndex = (range.startMs / 1000) * PEAKS_PER_SECOND;
  const peaksPerBar =
    ((getRangeDurationMs(range) / 1000) * PEAKS_PER_SECOND) / barCount;

  const means = Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor(firstIndex + barIndex * peaksPerBar);
    const section = peaks.subarray(
      startIndex,
      startIndex + Math.ceil(peaksPerBar),
    );
    return (
      section.reduce((sum, peak) => sum + peak, 0) / Math.max(section.length, 1)
    );
  });
  const referencePeak = Math.max(...means, MIN_REFERENCE_PEAK);
  return means.map(mean => mean / referencePeak);
}
