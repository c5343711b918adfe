import {
  copyStereoSamples,
  createStereoSamples,
  getStereoView,
} from '../../src/audio/pcm';
import type { OfflineStretcher } from '../../src/services/offlineStretcher';
import {
  createTimeStretcher,
  HOP_FRAME_COUNT,
  LATENCY_FRAME_COUNT,
} from './timeStretcher';

const HOPS_PER_YIELD = 200;

/** Stretches on the calling thread, and awaits `yieldThread` at intervals. */
export function createOfflineStretcher(
  yieldThread: () => Promise<unknown>,
): OfflineStretcher {
  return {
    async stretchAudio(input, { speed, pitchSemitones }) {
      const stretchHop = createTimeStretcher(pitchSemitones);
      const frameCount = Math.round(input.left.length / speed);
      const latency = Math.round(LATENCY_FRAME_COUNT / speed);
      const hopCount = Math.ceil((latency + frameCount) / HOP_FRAME_COUNT);
      const output = createStereoSamples(hopCount * HOP_FRAME_COUNT);
      const getInputFrame = (hopIndex: number) =>
        Math.round(hopIndex * HOP_FRAME_COUNT * speed);

      for (let hopIndex = 0; hopIndex < hopCount; hopIndex++) {
        const startFrame = getInputFrame(hopIndex);
        const inputCount = getInputFrame(hopIndex + 1) - startFrame;
        const hop = createStereoSamples(inputCount);
        copyStereoSamples(getStereoView(input, startFrame, inputCount), hop);
        copyStereoSamples(stretchHop(hop), output, hopIndex * HOP_FRAME_COUNT);
        if (hopIndex % HOPS_PER_YIELD === 0) {
          await yieldThread();
        }
      }
      return getStereoView(output, latency, frameCount);
    },
  };
}
