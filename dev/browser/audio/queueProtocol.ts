import type { StereoSamples } from '../../../src/audio/pcm';
import type { QueuePlayerOptions } from '../../common/queuePlayer';

export const PROCESSOR_NAME = 'queue-player';

export interface QueueProcessorOptions extends QueuePlayerOptions {
  /** Shared memory that receives `consumedFrameCount`, then `heardFrameCount`. */
  position: Float64Array;
}

/** Sent to the processor, which replies with an empty message for each consumed block. */
export type QueueCommand =
  | { type: 'enqueue'; block: StereoSamples }
  | { type: 'truncate'; startFrame: number }
  | { type: 'setRate'; rate: number }
  | { type: 'stop' };
