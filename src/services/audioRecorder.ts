import type { Recorder, RecordingOptions } from './recorder';

export interface AudioRecordingOptions extends RecordingOptions {
  /** Receives the peak amplitude, from 0 to 1, about ten times a second. */
  onLevel(peak: number): void;
}

/** Records the microphone without voice processing. */
export type AudioRecorder = Recorder<AudioRecordingOptions>;
