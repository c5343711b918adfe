import type { Ref } from 'react';
import type { Recorder } from './recorder';

export type CameraPosition = 'front' | 'back';

/** A camera preview that fills its parent, and records video with sound. */
export interface CameraViewProps {
  ref: Ref<Recorder>;
  position: CameraPosition;
  /** Called when recording can start, and again after each change of `position`. */
  onReady(): void;
  /** Called when there is no camera at `position`, or it fails to start. */
  onUnavailable(): void;
}
