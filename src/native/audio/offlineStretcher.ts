import type * as AudioApi from 'react-native-audio-api';
import { CHANNEL_COUNT, getStereoView, SAMPLE_RATE } from '../../audio/pcm';
import { RENDER_QUANTUM_FRAME_COUNT } from '../../audio/playback/rate';
import type { OfflineStretcher } from '../../services/offlineStretcher';
import {
  createQueueSource,
  enqueueSamples,
  enqueueSilence,
  getLatencyFrameCount,
  startQueueSource,
} from './queueSource';

export function createOfflineStretcher(
  OfflineAudioContext: typeof AudioApi.OfflineAudioContext,
): OfflineStretcher {
  // The render thread does not retain its context, which garbage collection could free.
  const renderingContexts = new Set<AudioApi.OfflineAudioContext>();

  return {
    async stretchAudio(input, { speed, pitchSemitones }) {
      const quantum = RENDER_QUANTUM_FRAME_COUNT;
      const inputPerQuantum = Math.ceil(speed * quantum);
      const latencyQuantumCount = Math.floor(
        getLatencyFrameCount(pitchSemitones) / inputPerQuantum,
      );
      const frameCount = Math.round(input.left.length / speed);
      const quantumCount =
        latencyQuantumCount + Math.ceil(frameCount / quantum);

      const context = new OfflineAudioContext({
        numberOfChannels: CHANNEL_COUNT,
        length: quantumCount * quantum,
        sampleRate: SAMPLE_RATE,
      });
      const source = createQueueSource(context, speed, pitchSemitones);
      source.connect(context.destination);
      enqueueSamples(source, input);
      // A source with an empty queue is silent even though its stretcher holds input.
      enqueueSilence(
        source,
        quantumCount * inputPerQuantum - input.left.length,
      );
      startQueueSource(source);

      renderingContexts.add(context);
      try {
        const buffer = await context.startRendering();
        const output = {
          left: buffer.getChannelData(0),
          right: buffer.getChannelData(1),
        };
        return getStereoView(output, latencyQuantumCount * quantum, frameCount);
      } finally {
        renderingContexts.delete(context);
      }
    },
  };
}
