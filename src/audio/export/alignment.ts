import type { StereoSamples } from '../pcm';

/** The first pass tests every Nth offset on every Nth frame. */
const COARSE_STRIDE = 4;

/** Returns the offset in `candidates` at which the waveform is most like `reference`. */
export function findBestAlignment(
  reference: StereoSamples,
  candidates: StereoSamples,
): number {
  const target = sumChannels(reference);
  const source = sumChannels(candidates);
  const maxOffset = source.length - target.length;

  /** Returns `centerOffset` unless another offset is better, as none is in silence. */
  function searchAround(centerOffset: number, radius: number, stride: number) {
    const endOffset = Math.min(centerOffset + radius, maxOffset);
    let offset = Math.max(centerOffset - radius, 0);
    let bestOffset = centerOffset;
    let bestScore = getCorrelation(target, source, centerOffset, stride);
    for (; offset <= endOffset; offset += stride) {
      const score = getCorrelation(target, source, offset, stride);
      if (score > bestScore) {
        bestScore = score;
        bestOffset = offset;
      }
    }
    return bestOffset;
  }

  const middleOffset = Math.floor(maxOffset / 2);
  const coarseOffset = searchAround(middleOffset, maxOffset, COARSE_STRIDE);
  return searchAround(coarseOffset, COARSE_STRIDE, 1);
}

function sumChannels({ left, right }: StereoSamples): Float32Array {
  return left.map((sample, frame) => sample + right[frame]);
}

/** Normalized by the energy of `source`, so that a louder passage has no advantage. */
function getCorrelation(
  target: Float32Array,
  source: Float32Array,
  offset: number,
  stride: number,
): number {
  const frameCount = target.length;
  let product = 0;
  let energy = 0;
  for (let frame = 0; frame < frameCount; frame += stride) {
    const sample = source[offset + frame];
    product += sample * target[frame];
    energy += sample * sample;
  }
  return energy > 0 ? product / Math.sqrt(energy) : 0;
}
