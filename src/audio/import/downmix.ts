import { sum } from 'es-toolkit';

/** A speaker's gain in the left and right outputs, after ITU-R BS.775. */
type StereoGains = readonly [number, number];

const LEFT: StereoGains = [1, 0];
const RIGHT: StereoGains = [0, 1];
const CENTER: StereoGains = [Math.SQRT1_2, Math.SQRT1_2];
const LFE: StereoGains = [0, 0];
const SURROUND_PAIR: StereoGains[] = [
  [Math.SQRT1_2, 0],
  [0, Math.SQRT1_2],
];

/**
 * Speakers by channel count, in WAV order. A channel that no layout lists is mixed
 * as CENTER, which loses nothing of a quadraphonic or multitrack file.
 */
const SPEAKER_LAYOUTS: Partial<Record<number, StereoGains[]>> = {
  5: [LEFT, RIGHT, CENTER, ...SURROUND_PAIR],
  6: [LEFT, RIGHT, CENTER, LFE, ...SURROUND_PAIR],
  7: [LEFT, RIGHT, CENTER, LFE, CENTER, ...SURROUND_PAIR],
  8: [LEFT, RIGHT, CENTER, LFE, ...SURROUND_PAIR, ...SURROUND_PAIR],
};

/** Mixes more than two channels to two that cannot clip. Mono and stereo pass through. */
export function downmixChannels(channels: Float32Array[]): Float32Array[] {
  if (channels.length <= 2) {
    return channels;
  }
  const layout = SPEAKER_LAYOUTS[channels.length] ?? [LEFT, RIGHT];
  return [0, 1].map(outputIndex =>
    mixChannels(
      channels,
      channels.map((_, index) => (layout[index] ?? CENTER)[outputIndex]),
    ),
  );
}

function mixChannels(channels: Float32Array[], gains: number[]): Float32Array {
  const frameCount = channels[0].length;
  const output = new Float32Array(frameCount);
  channels.forEach((channel, index) => {
    const gain = gains[index] / sum(gains);
    if (gain > 0) {
      for (let frame = 0; frame < frameCount; frame++) {
        output[frame] += channel[frame] * gain;
      }
    }
  });
  return output;
}
