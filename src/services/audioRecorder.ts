export interface AudioRecordingOptions {
  /** An existing directory that receives the recording as one file. */
  outputDirectory: string;
  /** Receives the peak amplitude, from 0 to 1, about ten times a second. */
  onLevel(peak: number): void;
  /** Called when a phone call or a device error cuts the input. `stopRecording` must follow. */
  onInterruption(): void;
}

/** Records the microphone without voice processing. */
export interface AudioRecorder {
  startRecording(options: AudioRecordingOptions): Promise<void>;
  /** Finalizes the file and returns its path. */
  stopRecording(): Promise<string>;
}
