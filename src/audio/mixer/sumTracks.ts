import { chunk, range } from 'es-toolkit';
import { CHANNEL_COUNT, INT16_FULL_SCALE } from '../pcm';
import type { FrameReader } from '../wav';

/**
 * Without a JIT, a pass over the sum costs as much as three inputs, so the six base
 * tracks are added in one pass and all 13 tracks in two.
 */
const INPUTS_PER_PASS = 7;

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
  chunk(inputs, INPUTS_PER_PASS).forEach(group => addInputs(sum, group));
  return sum;
}

/** Adds up to INPUTS_PER_PASS inputs. The absent ones get a scale of 0. */
function addInputs(sum: Float32Array, inputs: ScaledSamples[]) {
  const paddedInputs = range(INPUTS_PER_PASS).map(
    index => inputs[index] ?? { samples: inputs[0].samples, scale: 0 },
  );
  const [a, b, c, d, e, f, g] = paddedInputs.map(({ samples }) => samples);
  const [scaleA, scaleB, scaleC, scaleD, scaleE, scaleF, scaleG] =
    paddedInputs.map(({ scale }) => scale);
  const sampleCount = sum.length;
  for (let index = 0; index < sampleCount; index++) {
    sum[index] +=
      a[index] * scaleA +
      b[index] * scaleB +
      c[index] * scaleC +
      d[index] * scaleD +
      e[index] * scaleE +
      f[index] * scaleF +
      g[index] * scaleG;
  }
}
