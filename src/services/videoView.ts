import type { Ref } from 'react';

export interface VideoViewHandle {
  seekTo(positionMs: number): void;
}

/** A muted video that fits inside its parent and never takes audio focus. */
export interface VideoViewProps {
  ref: Ref<VideoViewHandle>;
  path: string;
  isPlaying: boolean;
  rate: number;
  onLoad(): void;
  /** Called about four times a second during playback. */
  onProgress(positionMs: number): void;
  onError(): void;
}
