import { chunk } from 'es-toolkit';
import { CHANNEL_COUNT, INT16_FULL_SCALE } from '../pcm';
import type { FrameReader } from '../wav';

export interface MixTrack {
  reader: FrameReader;
  gain: number;
}

interface ScaledSamples {
  samples: Int16Array;
  scale: number;
}

/** Returns the interleaved weighted sum of the tracks. A track with gain 0 is not read. */
export async function sumTracks(
  tracks: readonly MixTrack[],
  startFrame: number,
  frameCount: number,
): Promise<Float32Array> {
  const inputs = await Promise.all(
    tracks
      .filter(({ gain }) => gain > 0)
      .map(async ({ reader, gain }) => ({
        samples: await reader.readFrames(startFrame, frameCount),
        scale: gain / INT16_FULL_SCALE,
      })),
  );
  const sum = new Float32Array(frameCount * CHANNEL_COUNT);
  for (const group of chunk(inputs, 3)) {
    if (group.length === 3) {
      addThreeInputs(sum, group);
    } else {
      group.forEach(input => addInput(sum, input));
    }
  }
  return sum;
}

function addInput(sum: Float32Array, { samples, scale }: ScaledSamples) {
  const sampleCount = sum.length;
  for (let index = 0; index < sampleCount; index++) {
    sum[index] += samples[index] * scale;
  }
}

/** Without a JIT, one pass over three inputs is about twice as fast as three passes. */
function addThreeInputs(sum: Float32Array, inputs: ScaledSamples[]) {
  const [samplesA, samplesB, samplesC] = inputs.map(({ samples }) => samples);
  const [scaleA, scaleB, scaleC] = inputs.map(({ scale }) => scale);
  const sampleCount = sum.length;
  for (let index = 0; index < sampleCount; index++) {
    sum[index] +=
      samplesA[index] * scaleA +
      samplesB[index] * scaleB +
      samplesC[index] * scaleC;
  }
}
