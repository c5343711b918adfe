import { clamp } from 'es-toolkit';
import { convertMsToFrames, SAMPLE_RATE } from '../../audio/pcm';

/** The silence that the source appends to its own queue when the queue empties. */
const UNDERRUN_PADDING_FRAME_COUNT = convertMsToFrames(30);

/**
 * Derives a queue source's read position from the context's clock. The source's own
 * position events arrive late when the JS thread is busy, and count underrun padding.
 */
export interface QueueClock {
  getEnqueuedFrameCount(): number;
  getConsumedFrameCount(): number;
  /** Records that frames were appended to the queue or removed from its end. */
  setEnqueuedFrameCount(frameCount: number): void;
  setRate(rate: number): void;
}

export function createQueueClock(
  context: { currentTime: number },
  initialRate: number,
): QueueClock {
  let rate = initialRate;
  let enqueuedFrameCount = 0;
  let anchor = { frame: 0, timeSeconds: 0 };

  const getFrameAt = (timeSeconds: number) =>
    anchor.frame + (timeSeconds - anchor.timeSeconds) * SAMPLE_RATE * rate;

  return {
    getEnqueuedFrameCount: () => enqueuedFrameCount,

    getConsumedFrameCount: () =>
      clamp(Math.round(getFrameAt(context.currentTime)), 0, enqueuedFrameCount),

    setEnqueuedFrameCount(frameCount) {
      const timeSeconds = context.currentTime;
      const underrunCount = getFrameAt(timeSeconds) - enqueuedFrameCount;
      if (enqueuedFrameCount === 0) {
        anchor = { frame: 0, timeSeconds };
      } else if (underrunCount >= 0) {
        const paddingCount = UNDERRUN_PADDING_FRAME_COUNT - underrunCount;
        const frame = enqueuedFrameCount - Math.max(paddingCount, 0);
        anchor = { frame, timeSeconds };
      }
      enqueuedFrameCount = frameCount;
    },

    setRate(newRate) {
      const timeSeconds = context.currentTime;
      anchor = { frame: getFrameAt(timeSeconds), timeSeconds };
      rate = newRate;
    },
  };
}
