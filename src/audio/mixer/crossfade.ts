import type { StereoSamples } from '../pcm';

/** Fades linearly from `outgoing` into the start of `incoming`, which it overwrites. */
export function applyCrossfade(
  outgoing: StereoSamples,
  incoming: StereoSamples,
): void {
  crossfadeChannel(outgoing.left, incoming.left);
  crossfadeChannel(outgoing.right, incoming.right);
}

function crossfadeChannel(outgoing: Float32Array, incoming: Float32Array) {
  const frameCount = outgoing.length;
  for (let frame = 0; frame < frameCount; frame++) {
    incoming[frame] +=
      (outgoing[frame] - incoming[frame]) * (1 - frame / frameCount);
  }
}
