import { range, round } from 'es-toolkit';
import { readWholeFile, type FileSystem } from '../services/fileSystem';
import { CHANNEL_COUNT, INT16_FULL_SCALE, SAMPLE_RATE } from './pcm';

export const PEAKS_PER_SECOND = 50;
export const FRAMES_PER_PEAK = SAMPLE_RATE / PEAKS_PER_SECOND;

const MAX_PEAK = 255;
const PREVIEW_LEVEL_COUNT = 12;
/** Keeps the noise of a near-silent recording from being drawn at full height. */
const MIN_REFERENCE_RMS = 0.003;
const MIN_SAMPLE_STRIDE = 11;
/** A long range is measured at about this many samples. */
const LONG_RANGE_SAMPLE_COUNT = 2000;

/** Estimates the RMS level of interleaved stereo, from 0 to 1, from a subset of the samples. */
export function estimateRms(samples: Int16Array): number {
  const sampleCount = samples.length;
  // Odd, so that the measured samples alternate between the channels.
  const stride = Math.max(
    2 * Math.floor(sampleCount / LONG_RANGE_SAMPLE_COUNT / 2) + 1,
    MIN_SAMPLE_STRIDE,
  );
  let squareSum = 0;
  for (let index = 0; index < sampleCount; index += stride) {
    const sample = samples[index];
    squareSum += sample * sample;
  }
  const measuredCount = Math.max(Math.ceil(sampleCount / stride), 1);
  return Math.sqrt(squareSum / measuredCount) / INT16_FULL_SCALE;
}

/**
 * Measures the waveform of `frameCount` frames. Each peak is the RMS level of its
 * window: the largest sample of a loud master is at full scale in every window.
 */
export function createPeakMeter(frameCount: number) {
  const samplesPerPeak = FRAMES_PER_PEAK * CHANNEL_COUNT;
  const levels = new Float32Array(Math.ceil(frameCount / FRAMES_PER_PEAK));
  let levelCount = 0;
  let referenceRms = MIN_REFERENCE_RMS;

  return {
    /** Every block but the last must hold a multiple of FRAMES_PER_PEAK frames. */
    addFrames(samples: Int16Array): void {
      for (let start = 0; start < samples.length; start += samplesPerPeak) {
        const rms = estimateRms(
          samples.subarray(start, start + samplesPerPeak),
        );
        levels[levelCount++] = rms;
        referenceRms = Math.max(referenceRms, rms);
      }
    },

    getPeaks: (): Uint8Array =>
      new Uint8Array(
        levels.map(rms => Math.round((rms / referenceRms) * MAX_PEAK)),
      ),
  };
}

/** Returns PEAKS_PER_SECOND values a second, from 0 to 255 at the song's loudest. */
export function readPeaks(
  fileSystem: FileSystem,
  path: string,
): Promise<Uint8Array> {
  return readWholeFile(fileSystem, path);
}

/** Returns the mean level of each twelfth of the song, as a fraction of the loudest. */
export function computePreviewLevels(peaks: Uint8Array): number[] {
  const peaksPerLevel = peaks.length / PREVIEW_LEVEL_COUNT;
  const means = range(PREVIEW_LEVEL_COUNT).map(index => {
    const section = peaks.subarray(
      Math.floor(index * peaksPerLevel),
      Math.ceil((index + 1) * peaksPerLevel),
    );
    return section.reduce((sum, peak) => sum + peak, 0) / section.length;
  });
  const maxMean = Math.max(...means, 1);
  return means.map(mean => round(mean / maxMean, 2));
}
