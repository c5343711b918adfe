import type { FileSystem } from '../../services/fileSystem';
import { CHANNEL_COUNT, SAMPLE_RATE } from '../pcm';
import { createWavWriter } from '../wav';
import { createLevelMeter } from './trackLevels';

/** The frames that consecutive chunks share. */
export const OVERLAP_FRAME_COUNT = SAMPLE_RATE / 2;

/** Joins one track's overlapping chunks into a WAV file of `frameCount` frames. */
export async function createTrackWriter(
  fileSystem: FileSystem,
  path: string,
  frameCount: number,
) {
  const wavWriter = await createWavWriter(fileSystem, path);
  const levelMeter = createLevelMeter(frameCount);
  let remainingSampleCount = frameCount * CHANNEL_COUNT;
  let previousTail = new Int16Array(0);

  return {
    /** Modifies `chunk`. The chunk that reaches `frameCount` finalizes the file. */
    async appendChunk(chunk: Int16Array): Promise<void> {
      crossfadeInto(chunk, previousTail);
      const isLastChunk = chunk.length >= remainingSampleCount;
      const samples = chunk.subarray(
        0,
        isLastChunk
          ? remainingSampleCount
          : -OVERLAP_FRAME_COUNT * CHANNEL_COUNT,
      );
      previousTail = chunk.slice(samples.length);
      remainingSampleCount -= samples.length;

      levelMeter.addFrames(samples);
      await wavWriter.appendFrames(samples);
      if (isLastChunk) {
        await wavWriter.finalizeFile();
      }
    },

    getLevels: levelMeter.getLevels,
  };
}

/** The weights are linear and sum to one, so the tracks still sum to their source. */
function crossfadeInto(chunk: Int16Array, previousTail: Int16Array): void {
  const sampleCount = previousTail.length;
  for (let index = 0; index < sampleCount; index++) {
    const previous = previousTail[index];
    chunk[index] = Math.round(
      previous + ((chunk[index] - previous) * index) / sampleCount,
    );
  }
}
