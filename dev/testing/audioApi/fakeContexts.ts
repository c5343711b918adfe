import { setImmediate } from 'node:timers/promises';
import { FakeBuffer, FakeNode, type FakeGraph } from './fakeNodes';
import { FakeQueueSource, QUANTUM_FRAME_COUNT } from './fakeQueueSource';

const DEVICE_SAMPLE_RATE = 48000;

class FakeBaseContext implements FakeGraph {
  currentTime = 0;
  readonly sampleRate: number;
  readonly destination = new FakeNode(this);
  readonly sources: FakeQueueSource[] = [];
  protected readonly pendingEvents: (() => void)[] = [];

  constructor({ sampleRate = DEVICE_SAMPLE_RATE } = {}) {
    this.sampleRate = sampleRate;
  }

  createBuffer(channelCount: number, length: number) {
    return new FakeBuffer(channelCount, length);
  }

  createGain() {
    return new FakeNode(this);
  }

  createBufferQueueSource(options?: { pitchCorrection: boolean }) {
    if (!options?.pitchCorrection) {
      throw new Error('pitchCorrection must be true');
    }
    const source = new FakeQueueSource(this);
    this.sources.push(source);
    return source;
  }

  postEvent(callback: () => void) {
    this.pendingEvents.push(callback);
  }

  /** Processes only the sources that are connected to the destination. */
  protected renderQuantum(output: FakeBuffer, startFrame: number) {
    for (const source of this.sources) {
      const path = source.getSignalPath();
      const frames = path.includes(this.destination)
        ? source.renderQuantum()
        : [];
      frames.forEach((frame, index) => {
        const time = this.currentTime + index / this.sampleRate;
        const gain = path.reduce(
          (product, node) => product * node.gain.getValueAt(time),
          1,
        );
        frame.forEach((sample, channelIndex) => {
          output.channels[channelIndex][startFrame + index] += sample * gain;
        });
      });
    }
    this.currentTime += QUANTUM_FRAME_COUNT / this.sampleRate;
    normalizeQuantum(output, startFrame);
  }
}

/** The destination divides each quantum by its peak when that exceeds 1. */
function normalizeQuantum(output: FakeBuffer, startFrame: number) {
  const views = output.channels.map(channel =>
    channel.subarray(startFrame, startFrame + QUANTUM_FRAME_COUNT),
  );
  const peak = Math.max(
    1,
    ...views.map(view => Math.max(...view.map(Math.abs))),
  );
  views.forEach(view => view.set(view.map(sample => sample / peak)));
}

export class FakeAudioContext extends FakeBaseContext {
  state: 'suspended' | 'running' = 'suspended';
  /** An iOS interruption clears it and leaves `state` unchanged. */
  isDeviceRunning = false;

  async resume() {
    if (this.state === 'suspended') {
      this.state = 'running';
      this.isDeviceRunning = true;
    }
  }

  async suspend() {
    this.state = 'suspended';
    this.isDeviceRunning = false;
  }

  /** Renders whole quanta. While `isThreadBlocked`, events wait for a later call. */
  async renderOutput(durationMs: number, { isThreadBlocked = false } = {}) {
    const quantumCount = Math.ceil(
      (durationMs * this.sampleRate) / 1000 / QUANTUM_FRAME_COUNT,
    );
    const output = new FakeBuffer(2, quantumCount * QUANTUM_FRAME_COUNT);
    await setImmediate();
    for (let index = 0; index < quantumCount; index++) {
      while (!isThreadBlocked && this.pendingEvents.length > 0) {
        this.pendingEvents.shift()?.();
        await setImmediate();
      }
      if (this.isDeviceRunning) {
        this.renderQuantum(output, index * QUANTUM_FRAME_COUNT);
      }
    }
    const [left, right] = output.channels;
    return { left, right };
  }
}

interface OfflineContextOptions {
  numberOfChannels: number;
  length: number;
  sampleRate: number;
}

export class FakeOfflineAudioContext extends FakeBaseContext {
  private readonly output: FakeBuffer;

  constructor(options: OfflineContextOptions) {
    super(options);
    this.output = new FakeBuffer(options.numberOfChannels, options.length);
  }

  async startRendering(): Promise<FakeBuffer> {
    const { output } = this;
    for (let frame = 0; frame < output.length; frame += QUANTUM_FRAME_COUNT) {
      this.renderQuantum(output, frame);
    }
    return output;
  }
}
