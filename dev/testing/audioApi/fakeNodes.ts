/** The parts of react-native-audio-api's nodes, parameters and buffers that the app uses. */

export interface FakeGraph {
  currentTime: number;
  sampleRate: number;
  /** Schedules a callback for the JS thread. */
  postEvent(callback: () => void): void;
}

export class FakeBuffer {
  readonly channels: Float32Array[];

  constructor(channelCount: number, readonly length: number) {
    if (length <= 0) {
      throw new RangeError(`length ${length} is not positive`);
    }
    this.channels = Array.from(
      { length: channelCount },
      () => new Float32Array(length),
    );
  }

  getChannelData(channelIndex: number): Float32Array {
    return this.channels[channelIndex];
  }
}

export class FakeParam {
  private start = { value: 0, time: 0 };
  private end: { value: number; time: number } | null = null;

  constructor(private readonly graph: FakeGraph, value: number) {
    this.value = value;
  }

  get value(): number {
    return this.getValueAt(this.graph.currentTime);
  }

  set value(value: number) {
    this.setValueAtTime(value, this.graph.currentTime);
  }

  setValueAtTime(value: number, time: number) {
    this.start = { value, time };
    this.end = null;
  }

  linearRampToValueAtTime(value: number, time: number) {
    this.end = { value, time };
  }

  getValueAt(time: number): number {
    const { start, end } = this;
    if (end === null) {
      return start.value;
    }
    const fraction = Math.min((time - start.time) / (end.time - start.time), 1);
    return start.value + (end.value - start.value) * fraction;
  }
}

/** Serves as the gain node and the destination. */
export class FakeNode {
  readonly gain: FakeParam;
  target: FakeNode | null = null;

  constructor(readonly context: FakeGraph) {
    this.gain = new FakeParam(context, 1);
  }

  connect(target: FakeNode) {
    this.target = target;
  }

  disconnect() {
    this.target = null;
  }

  /** Returns this node and every node downstream of it. */
  getSignalPath(): FakeNode[] {
    return [this, ...(this.target?.getSignalPath() ?? [])];
  }
}
