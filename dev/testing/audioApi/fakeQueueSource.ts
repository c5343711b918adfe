import { FakeNode, FakeParam, type FakeBuffer } from './fakeNodes';

export const QUANTUM_FRAME_COUNT = 128;

const LATENCY_SECONDS = 0.07;
const UNDERRUN_PADDING_SECONDS = 0.03;

/** One sample of each channel. A missing sample is silence. */
type Frame = number[];

interface QueuedBuffer {
  bufferId: string;
  frames: Frame[];
  isPadding: boolean;
}

/**
 * Follows AudioBufferQueueSourceNode.cpp of react-native-audio-api 0.13.6. Its stretcher
 * has the real one's timing, but picks the nearest frame instead of correcting the pitch.
 */
export class FakeQueueSource extends FakeNode {
  readonly playbackRate = new FakeParam(this.context, 1);
  readonly detune = new FakeParam(this.context, 0);
  onBufferEnded: ((event: { bufferId: string }) => void) | null = null;
  onEnded: (() => void) | null = null;
  state: 'unscheduled' | 'playing' | 'finished' = 'unscheduled';

  private buffers: QueuedBuffer[] = [];
  private bufferCount = 0;
  private readIndex = 0;
  private stopTime = Infinity;
  private stretcherInput: Frame[] = [];
  private stretcherPosition = 0;

  enqueueBuffer({ channels, length }: FakeBuffer): string {
    const bufferId = String(this.bufferCount++);
    const frames = Array.from({ length }, (_, index) =>
      channels.map(channel => channel[index]),
    );
    this.buffers.push({ bufferId, frames, isPadding: false });
    return bufferId;
  }

  dequeueBuffer(bufferId: string) {
    if (this.buffers[0]?.bufferId === bufferId) {
      this.readIndex = 0;
    }
    this.buffers = this.buffers.filter(buffer => buffer.bufferId !== bufferId);
  }

  start(_when = 0, offset = -1) {
    if (offset < 0) {
      throw new RangeError(`offset ${offset} is negative`);
    }
    this.state = 'playing';
    this.readIndex = offset * this.context.sampleRate;
  }

  stop(when = 0) {
    this.stopTime = when;
  }

  /** Returns no frames for a silent quantum. */
  renderQuantum(): Frame[] {
    if (this.state !== 'playing' || this.buffers.length === 0) {
      return [];
    }
    if (this.context.currentTime >= this.stopTime) {
      this.state = 'finished';
      this.context.postEvent(() => this.onEnded?.());
      return [];
    }
    const rate = this.playbackRate.value;
    for (let count = 0; count < rate * QUANTUM_FRAME_COUNT; count++) {
      this.stretcherInput.push(this.consumeFrame());
    }
    return this.stretchQuantum(rate);
  }

  private consumeFrame(): Frame {
    if (this.buffers.length === 0) {
      return [];
    }
    const [buffer] = this.buffers;
    const frame = buffer.frames[this.readIndex++];
    if (this.readIndex === buffer.frames.length) {
      this.finishBuffer(buffer);
    }
    return frame;
  }

  private finishBuffer({ bufferId, isPadding }: QueuedBuffer) {
    this.buffers.shift();
    this.readIndex = 0;
    if (this.buffers.length === 0 && !isPadding) {
      const length = UNDERRUN_PADDING_SECONDS * this.context.sampleRate;
      const frames = Array.from({ length }, () => []);
      this.buffers.push({ bufferId, frames, isPadding: true });
    } else {
      this.context.postEvent(() => this.onBufferEnded?.({ bufferId }));
    }
  }

  private stretchQuantum(rate: number): Frame[] {
    const pitchRatio = 2 ** (this.detune.value / 1200);
    const latency = LATENCY_SECONDS * pitchRatio * this.context.sampleRate;
    const startPosition = this.stretcherPosition;
    if (this.stretcherInput.length - startPosition < latency) {
      return [];
    }
    const output = Array.from(
      { length: QUANTUM_FRAME_COUNT },
      (_, index) =>
        this.stretcherInput[Math.floor(startPosition + index * rate)],
    );
    const endPosition = startPosition + QUANTUM_FRAME_COUNT * rate;
    this.stretcherInput.splice(0, Math.floor(endPosition));
    this.stretcherPosition = endPosition % 1;
    return output;
  }
}
