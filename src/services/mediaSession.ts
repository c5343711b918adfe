export interface NowPlaying {
  title: string;
  durationMs: number;
  /** The system advances it at `rate` while `isPlaying` is true. */
  positionMs: number;
  rate: number;
  isPlaying: boolean;
}

export interface MediaCommandHandlers {
  onPlay(): void;
  onPause(): void;
  onSeek(positionMs: number): void;
  /** `offsetMs` is negative for a backward skip. */
  onSkip(offsetMs: number): void;
}

/** The lock-screen and headset controls. */
export interface MediaSession {
  /** Must be called once, before `showNowPlaying`. */
  registerHandlers(handlers: MediaCommandHandlers): void;
  /** Shows or updates the controls. Android plays in the background only while they show. */
  showNowPlaying(nowPlaying: NowPlaying): void;
  hideNowPlaying(): void;
}
