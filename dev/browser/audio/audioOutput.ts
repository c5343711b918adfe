import { once } from 'es-toolkit';
import { CHANNEL_COUNT, SAMPLE_RATE } from '../../../src/audio/pcm';
import type {
  AudioOutput,
  AudioStream,
  AudioStreamOptions,
} from '../../../src/services/audioOutput';
import {
  PROCESSOR_NAME,
  type QueueCommand,
  type QueueProcessorOptions,
} from './queueProtocol';

const WORKLET_URL =
  '/dev/browser/audio/queue.worklet.bundle?platform=web&dev=true';
const FADE_TIME_CONSTANT_SECONDS = 0.004;
const STOP_DELAY_MS = 100;

export function createBrowserAudioOutput(): AudioOutput {
  const loadContext = once(async () => {
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    await context.audioWorklet.addModule(WORKLET_URL);
    return context;
  });
  // A context needs a user gesture. Loading on the first one spares Play the wait for Metro.
  window.addEventListener('click', loadContext, { once: true, capture: true });

  return {
    openStream: options => openStream(loadContext(), options),
    releaseSession() {},
  };
}

function openStream(
  loadingContext: Promise<AudioContext>,
  { rate, pitchSemitones, onRefill, onError }: AudioStreamOptions,
): AudioStream {
  const position = new Float64Array(
    new SharedArrayBuffer(2 * Float64Array.BYTES_PER_ELEMENT),
  );
  let graph: ReturnType<typeof createGraph> | null = null;
  let isClosed = false;

  loadingContext
    .then(async context => {
      await context.resume();
      if (!isClosed) {
        graph = createGraph(
          context,
          { rate, pitchSemitones, position },
          onRefill,
        );
        await onRefill();
      }
    })
    .catch(error => isClosed || onError(error));

  return {
    enqueueBlock: block => graph?.sendCommand({ type: 'enqueue', block }),

    truncateQueue: startFrame =>
      graph?.sendCommand({ type: 'truncate', startFrame }),

    getPosition() {
      const [consumedFrameCount, renderedFrameCount] = position;
      const latencySeconds = graph?.context.outputLatency ?? 0;
      const latency = Math.round(latencySeconds * SAMPLE_RATE * rate);
      return {
        consumedFrameCount,
        heardFrameCount: Math.max(renderedFrameCount - latency, 0),
      };
    },

    setRate(newRate) {
      rate = newRate;
      graph?.sendCommand({ type: 'setRate', rate });
    },

    close() {
      isClosed = true;
      graph?.fadeOut();
    },
  };
}

function createGraph(
  context: AudioContext,
  processorOptions: QueueProcessorOptions,
  onBlockEnded: () => void,
) {
  const source = new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfInputs: 0,
    outputChannelCount: [CHANNEL_COUNT],
    processorOptions,
  });
  const fader = new GainNode(context);
  source.connect(fader).connect(context.destination);
  source.port.onmessage = () => onBlockEnded();
  const sendCommand = (command: QueueCommand) =>
    source.port.postMessage(command);

  function fadeOut() {
    source.port.onmessage = null;
    fader.gain.setTargetAtTime(0, 0, FADE_TIME_CONSTANT_SECONDS);
    setTimeout(() => {
      sendCommand({ type: 'stop' });
      fader.disconnect();
    }, STOP_DELAY_MS);
  }

  return { context, sendCommand, fadeOut };
}
