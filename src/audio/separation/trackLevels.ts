import type { TrackKind } from '../../domain/tracks';
import { CHANNEL_COUNT } from '../pcm';
import { estimateRms } from '../peaks';

/** The number of levels that span a whole song. */
export const TRACK_LEVEL_COUNT = 56;

/** The RMS level of a prominent track of a loud master. */
const FULL_LEVEL_RMS = 0.2;

/** Each track's levels, from 0 to 1, for the part of the song that is separated. */
export type TrackLevels = Partial<Record<TrackKind, number[]>>;

/** Measures TRACK_LEVEL_COUNT equal sections of a track as its `frameCount` frames arrive. */
export function createLevelMeter(frameCount: number) {
  const levels: number[] = [];
  let measuredFrameCount = 0;
  let sectionEnergy = 0;

  const getSectionStart = (index: number) =>
    Math.round((index * frameCount) / TRACK_LEVEL_COUNT);

  return {
    addFrames(samples: Int16Array): void {
      let remainingSamples = samples;
      while (levels.length < TRACK_LEVEL_COUNT) {
        const sectionEnd = getSectionStart(levels.length + 1);
        const part = remainingSamples.subarray(
          0,
          (sectionEnd - measuredFrameCount) * CHANNEL_COUNT,
        );
        const partFrameCount = part.length / CHANNEL_COUNT;
        remainingSamples = remainingSamples.subarray(part.length);
        measuredFrameCount += partFrameCount;
        sectionEnergy += estimateRms(part) ** 2 * partFrameCount;
        if (measuredFrameCount < sectionEnd) {
          return;
        }

        const sectionFrameCount = sectionEnd - getSectionStart(levels.length);
        const rms = Math.sqrt(sectionEnergy / Math.max(sectionFrameCount, 1));
        // The square root keeps a quiet instrument visible beside a loud one.
        levels.push(Math.min(Math.sqrt(rms / FULL_LEVEL_RMS), 1));
        sectionEnergy = 0;
      }
    },

    /** Returns the levels of the complete sections. */
    getLevels: (): number[] => [...levels],
  };
}
