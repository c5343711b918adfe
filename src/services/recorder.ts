export interface RecordingOptions {
  /** An existing directory that receives the recording as one file. */
  outputDirectory: string;
  /** Called when a phone call or a device error ends the recording. `stopRecording` must follow. */
  onInterruption(): void;
}

/** What the microphone and the camera have in common. */
export interface Recorder<Options = RecordingOptions> {
  startRecording(options: Options): Promise<void>;
  /** Finalizes the file, unless an interruption already did, and returns its path. */
  stopRecording(): Promise<string>;
}
