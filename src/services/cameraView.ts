import type { Ref } from 'react';

export type CameraPosition = 'front' | 'back';

export interface VideoRecordingOptions {
  /** An existing directory that receives the recording as one file. */
  outputDirectory: string;
  /** Called when the system ends the recording. `stopRecording` must follow. */
  onInterruption(): void;
}

export interface CameraViewHandle {
  startRecording(options: VideoRecordingOptions): Promise<void>;
  /** Finalizes the file, unless an interruption already did, and returns its path. */
  stopRecording(): Promise<string>;
}

/** A camera preview that fills its parent, and records video with sound. */
export interface CameraViewProps {
  ref: Ref<CameraViewHandle>;
  position: CameraPosition;
  /** Called when recording can start, and again after each change of `position`. */
  onReady(): void;
  /** Called when there is no camera at `position`, or it fails to start. */
  onUnavailable(): void;
}
