import type { CountInMode } from '../../domain/project';
import type { Click } from '../mixer/clicks';
import {
  CROSSFADE_FRAME_COUNT,
  SILENT_MIX,
  type BlockRequest,
  type Mix,
} from '../mixer/mixer';
import { SAMPLE_RATE, type FrameRange } from '../pcm';
import { createCountIn, type CountIn } from './countIn';

/** Blocks have the same duration in output time at every rate. */
export const BLOCKS_PER_SECOND = 30;

export interface PlaybackSettings {
  mix: Mix;
  songFrameCount: number;
  /** Null while looping is off. */
  loop: FrameRange | null;
  /** The detected beats, whether or not `mix` plays them. */
  beats: readonly Click[];
  countInMode: CountInMode;
  rate: number;
  pitchSemitones: number;
}

/** A point in the sequence of count-ins and loop repeats. */
export interface Cursor {
  frame: number;
  /** Set while `frame` is inside a count-in. */
  countIn: CountIn | null;
  /** The number of loop wraps before this point. */
  repeatCount: number;
}

export interface BlockPlan extends BlockRequest {
  startCursor: Cursor;
  endCursor: Cursor;
}

export function createCursor(
  entryFrame: number,
  countIn: CountIn | null,
  repeatCount = 0,
): Cursor {
  return { frame: countIn?.startFrame ?? entryFrame, countIn, repeatCount };
}

/** Returns the playhead at `frameOffset` after `cursor`. It is stationary in a count-in. */
export function getPlayheadFrame(cursor: Cursor, frameOffset = 0): number {
  return cursor.countIn?.endFrame ?? cursor.frame + frameOffset;
}

export function isFrameInRange(frame: number, range: FrameRange): boolean {
  return frame >= range.startFrame && frame < range.endFrame;
}

/**
 * Plans the block at `cursor`. No block spans a loop wrap or the end of a count-in.
 * Without a loop, blocks continue past the song's end, which flushes the stretcher.
 */
export function planBlock(
  cursor: Cursor,
  settings: PlaybackSettings,
): BlockPlan {
  const startCursor = crossBoundary(cursor, settings);
  const { mix, endFrame } = getSection(startCursor, settings);
  const remainingCount = endFrame - startCursor.frame;
  const maxCount = Math.round(
    (SAMPLE_RATE * settings.rate) / BLOCKS_PER_SECOND,
  );
  // The last two blocks before a boundary are equal, so that each can hold a crossfade.
  const frameCount =
    remainingCount <= maxCount
      ? remainingCount
      : Math.min(maxCount, Math.ceil(remainingCount / 2));

  return {
    mix,
    startFrame: startCursor.frame,
    frameCount,
    startCursor,
    endCursor: { ...startCursor, frame: startCursor.frame + frameCount },
  };
}

/** Returns the mix that plays at `cursor`, and the frame at which it stops. */
function getSection(cursor: Cursor, settings: PlaybackSettings) {
  const endFrame = getBoundaryFrame(cursor, settings);
  if (cursor.countIn !== null) {
    return { mix: cursor.countIn.mix, endFrame };
  }
  // No audio follows the song for a wrap to fade out, so its last frames fade instead.
  const fadeFrame = settings.songFrameCount - CROSSFADE_FRAME_COUNT;
  return cursor.frame < fadeFrame
    ? { mix: settings.mix, endFrame: Math.min(endFrame, fadeFrame) }
    : { mix: SILENT_MIX, endFrame };
}

function getBoundaryFrame(
  { frame, countIn }: Cursor,
  { loop, songFrameCount }: PlaybackSettings,
): number {
  if (countIn !== null) {
    return countIn.endFrame;
  }
  if (loop === null) {
    return Infinity;
  }
  return frame <= loop.endFrame ? loop.endFrame : songFrameCount;
}

/** Ends a finished count-in, or wraps at the end of the loop. */
function crossBoundary(cursor: Cursor, settings: PlaybackSettings): Cursor {
  const { loop, beats, countInMode } = settings;
  if (cursor.frame < getBoundaryFrame(cursor, settings)) {
    return cursor;
  }
  if (cursor.countIn !== null || loop === null) {
    return crossBoundary({ ...cursor, countIn: null }, settings);
  }
  const countIn =
    countInMode === 'everyRepeat'
      ? createCountIn(beats, loop.startFrame)
      : null;
  return createCursor(loop.startFrame, countIn, cursor.repeatCount + 1);
}
