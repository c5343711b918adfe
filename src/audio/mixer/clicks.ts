import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';
import type { Beat } from '../../domain/chords';
import { CHANNEL_COUNT, convertMsToFrames, SAMPLE_RATE } from '../pcm';
import { SUM_FULL_SCALE } from './sumTracks';

/** The time stretcher repeats an impulse at low speeds, but only lengthens a tone this long. */
export const CLICK_FRAME_COUNT = convertMsToFrames(50);

const ATTACK_FRAME_COUNT = convertMsToFrames(1);
const ACCENTED_WAVEFORM = synthesizeClick(1760, 0.6);
const UNACCENTED_WAVEFORM = synthesizeClick(1320, 0.45);

export interface Click {
  frame: number;
  isAccented: boolean;
}

export function convertBeatsToClicks(beats: readonly Beat[]): Click[] {
  return beats.map(({ timeMs, beatInBar }) => ({
    frame: convertMsToFrames(timeMs),
    isAccented: beatInBar === 1,
  }));
}

/** Returns the index of the first click at or after `frame`, or else `clicks.length`. */
export function findClickIndex(
  clicks: readonly Click[],
  frame: number,
): number {
  return sortedIndexBy<Pick<Click, 'frame'>>(clicks, { frame }, 'frame');
}

/** Adds the clicks that overlap `sum`, an interleaved block that begins at `startFrame`. */
export function addClicks(
  sum: Int32Array,
  startFrame: number,
  clicks: readonly Click[],
): void {
  const frameCount = sum.length / CHANNEL_COUNT;
  const overlappingClicks = clicks.slice(
    findClickIndex(clicks, startFrame - CLICK_FRAME_COUNT),
    findClickIndex(clicks, startFrame + frameCount),
  );
  for (const click of overlappingClicks) {
    const waveform = click.isAccented ? ACCENTED_WAVEFORM : UNACCENTED_WAVEFORM;
    const offset = click.frame - startFrame;
    const endFrame = Math.min(offset + CLICK_FRAME_COUNT, frameCount);
    for (let frame = Math.max(offset, 0); frame < endFrame; frame++) {
      sum[2 * frame] += waveform[frame - offset];
      sum[2 * frame + 1] += waveform[frame - offset];
    }
  }
}

function synthesizeClick(frequencyHz: number, amplitude: number): Int32Array {
  return Int32Array.from({ length: CLICK_FRAME_COUNT }, (_, frame) => {
    const attack = Math.min(frame / ATTACK_FRAME_COUNT, 1);
    const decay = (1 - frame / CLICK_FRAME_COUNT) ** 2;
    const phase = (2 * Math.PI * frequencyHz * frame) / SAMPLE_RATE;
    return SUM_FULL_SCALE * amplitude * attack * decay * Math.sin(phase);
  });
}
