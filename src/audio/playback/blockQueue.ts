import { clamp, isEqual } from 'es-toolkit';
import type { AudioStream } from '../../services/audioOutput';
import {
  renderBlock,
  SILENT_MIXER_STATE,
  type MixerState,
} from '../mixer/mixer';
import { convertMsToFrames } from '../pcm';
import {
  createCursor,
  getPlayheadFrame,
  isFrameInRange,
  planBlock,
  type Cursor,
  type PlaybackSettings,
} from './timeline';

// Both are in output frames.
const TARGET_QUEUE_FRAME_COUNT = convertMsToFrames(2000);
const REPLACEMENT_MARGIN_FRAME_COUNT = convertMsToFrames(25);

/** Bounds the time for which one audio event holds the JS thread. */
const MAX_BLOCKS_PER_REFILL = 4;

export interface Playhead {
  frame: number;
  isCountingIn: boolean;
  /** The number of loop wraps heard since the stream opened. */
  repeatCount: number;
}

/** The state between two blocks, from which rendering can continue. */
interface Checkpoint {
  streamFrame: number;
  cursor: Cursor;
  mixerState: MixerState;
  settings: PlaybackSettings;
}

interface QueuedBlock {
  streamFrame: number;
  startCursor: Cursor;
  end: Checkpoint;
}

export interface BlockQueue {
  /**
   * Appends blocks to the stream. If `settings` differs from the previous call's, it
   * first replaces the blocks that are not about to play. Calls must not overlap.
   */
  refillStream(settings: PlaybackSettings): Promise<void>;
  hasUnconsumedFrames(): boolean;
  /** Maps the frame that is being heard back to the song. */
  getPlayhead(): Playhead;
  close(): void;
}

export function createBlockQueue(
  stream: AudioStream,
  initialCursor: Cursor,
  initialSettings: PlaybackSettings,
): BlockQueue {
  let tail: Checkpoint = {
    streamFrame: 0,
    cursor: initialCursor,
    mixerState: SILENT_MIXER_STATE,
    settings: initialSettings,
  };
  let blocks: QueuedBlock[] = [
    { streamFrame: 0, startCursor: initialCursor, end: tail },
  ];
  let isClosed = false;

  const getFramesUntil = ({ streamFrame }: Checkpoint) =>
    streamFrame - stream.getPosition().consumedFrameCount;

  function findReplacementStart(rate: number): Checkpoint {
    const margin = REPLACEMENT_MARGIN_FRAME_COUNT * rate;
    return blocks.find(({ end }) => getFramesUntil(end) >= margin)?.end ?? tail;
  }

  /** Renders the block that follows `start`, in place of any that are queued after it. */
  async function writeBlock(start: Checkpoint, settings: PlaybackSettings) {
    const { streamFrame } = start;
    const plan = planBlock(getResumeCursor(start, settings), settings);
    const { samples, state } = await renderBlock(plan, start.mixerState);

    const isReplacement = start !== tail;
    // The stream can pass `start` during a slow read. The next attempt starts later.
    if (isClosed || (isReplacement && getFramesUntil(start) <= 0)) {
      return;
    }
    if (isReplacement) {
      stream.truncateQueue(streamFrame);
      blocks = blocks.filter(block => block.streamFrame < streamFrame);
    }
    stream.enqueueBlock(samples);
    tail = {
      streamFrame: streamFrame + plan.frameCount,
      cursor: plan.endCursor,
      mixerState: state,
      settings,
    };
    blocks.push({ streamFrame, startCursor: plan.startCursor, end: tail });
  }

  return {
    async refillStream(settings) {
      const targetFrameCount = TARGET_QUEUE_FRAME_COUNT * settings.rate;
      for (let count = 0; count < MAX_BLOCKS_PER_REFILL && !isClosed; count++) {
        if (tail.settings !== settings) {
          await writeBlock(findReplacementStart(settings.rate), settings);
        } else if (getFramesUntil(tail) < targetFrameCount) {
          await writeBlock(tail, settings);
        } else {
          break;
        }
      }
    },

    hasUnconsumedFrames: () => getFramesUntil(tail) > 0,

    getPlayhead() {
      const { heardFrameCount } = stream.getPosition();
      while (blocks.length > 1 && blocks[1].streamFrame <= heardFrameCount) {
        blocks.shift();
      }
      const [{ streamFrame, startCursor, end }] = blocks;
      const frameOffset =
        clamp(heardFrameCount, streamFrame, end.streamFrame) - streamFrame;
      return {
        frame: getPlayheadFrame(startCursor, frameOffset),
        isCountingIn: startCursor.countIn !== null,
        repeatCount: startCursor.repeatCount,
      };
    },

    close() {
      isClosed = true;
      stream.close();
    },
  };
}

/** Returns the cursor of `start`, or the start of a new loop that does not contain it. */
function getResumeCursor(
  { cursor, settings }: Checkpoint,
  { loop }: PlaybackSettings,
): Cursor {
  const isOutsideNewLoop =
    loop !== null &&
    !isEqual(loop, settings.loop) &&
    !isFrameInRange(getPlayheadFrame(cursor), loop);
  return isOutsideNewLoop
    ? createCursor(loop.startFrame, null, cursor.repeatCount)
    : cursor;
}
