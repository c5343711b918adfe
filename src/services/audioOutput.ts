import type { StereoSamples } from '../audio/pcm';

export interface AudioStreamOptions {
  /** Input frames per output frame, as returned by `quantizeRate`. */
  rate: number;
  pitchSemitones: number;
  /**
   * Called once the stream accepts blocks, then whenever it has consumed one. The calls
   * continue while the app is in the background. Resolves when the queue is refilled.
   */
  onRefill(): Promise<void>;
  /** Called when a phone call or another app takes the output, or headphones disconnect. */
  onInterruption(): void;
  /** Called when the output device fails to start. */
  onError(error: unknown): void;
}

/** Both values count enqueued frames from the start of the stream. */
export interface StreamPosition {
  /** The frames that have entered the time stretcher and can no longer be replaced. */
  consumedFrameCount: number;
  /** The frames that have left the time stretcher. */
  heardFrameCount: number;
}

/** A queue of 44.1 kHz blocks that plays through one time stretcher. */
export interface AudioStream {
  /** The first block starts playback. An empty queue plays silence. */
  enqueueBlock(block: StereoSamples): void;
  /** Removes the blocks from `startFrame` on, which must begin an unconsumed block. */
  truncateQueue(startFrame: number): void;
  /** Reads the audio clock, so the result is current even when events are late. */
  getPosition(): StreamPosition;
  setRate(rate: number): void;
  /** Fades out and frees the stream. No callback follows. */
  close(): void;
}

export interface AudioOutput {
  /** The previous stream must be closed. */
  openStream(options: AudioStreamOptions): AudioStream;
  /** Returns the audio session to the system. The next stream acquires it again. */
  releaseSession(): void;
}
