import type { StereoSamples } from '../audio/pcm';

export interface Stretch {
  speed: number;
  pitchSemitones: number;
}

/** Changes the tempo and pitch of 44.1 kHz audio in memory, faster than real time. */
export interface OfflineStretcher {
  /**
   * Returns `round(inputFrameCount / speed)` frames with the latency removed. A sound
   * can be up to about 30 ms of input away from its exact position.
   */
  stretchAudio(input: StereoSamples, stretch: Stretch): Promise<StereoSamples>;
}
