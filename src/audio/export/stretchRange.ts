import type {
  OfflineStretcher,
  Stretch,
} from '../../services/offlineStretcher';
import { applyCrossfade } from '../mixer/crossfade';
import {
  convertMsToFrames,
  getStereoView,
  type FrameRange,
  type StereoSamples,
} from '../pcm';
import { findBestAlignment } from './alignment';

// Short segments bound the memory, and long ones bound the number of offline contexts.
const MAX_SEGMENT_INPUT_FRAME_COUNT = convertMsToFrames(20000);
const MAX_SEGMENT_OUTPUT_FRAME_COUNT = convertMsToFrames(60000);

/** Extra input on each side of a segment, which hides the stretcher's start and end. */
const PADDING_FRAME_COUNT = convertMsToFrames(500);
const JOIN_FRAME_COUNT = convertMsToFrames(25);
const MAX_JOIN_SHIFT = convertMsToFrames(15);

export interface StretchRangeOptions {
  range: FrameRange;
  stretch: Stretch;
  /** The ranges overlap, and can extend beyond the song. */
  readInput(range: FrameRange): Promise<StereoSamples>;
  writeOutput(samples: StereoSamples): Promise<void>;
  /** Separates the stretcher's copy of a segment, and the join, from reading and writing. */
  yieldThread(): Promise<void>;
}

export function getStretchedFrameCount(
  { startFrame, endFrame }: FrameRange,
  speed: number,
): number {
  return Math.round((endFrame - startFrame) / speed);
}

/** Stretches `range` in segments, and writes exactly `getStretchedFrameCount` frames. */
export async function stretchRange(
  stretcher: OfflineStretcher,
  { range, stretch, readInput, writeOutput, yieldThread }: StretchRangeOptions,
): Promise<void> {
  const { speed } = stretch;
  const segmentFrameCount = Math.min(
    MAX_SEGMENT_INPUT_FRAME_COUNT,
    Math.round(MAX_SEGMENT_OUTPUT_FRAME_COUNT * speed),
  );
  const getOutputFrame = (endFrame: number) =>
    getStretchedFrameCount({ ...range, endFrame }, speed);

  // What the previous segment would have played after its last written frame.
  let continuation: StereoSamples | null = null;
  let { startFrame } = range;
  while (startFrame < range.endFrame) {
    const endFrame = Math.min(startFrame + segmentFrameCount, range.endFrame);
    const input = await readInput({
      startFrame: startFrame - PADDING_FRAME_COUNT,
      endFrame: endFrame + PADDING_FRAME_COUNT,
    });
    await yieldThread();
    const stretched = await stretcher.stretchAudio(input, stretch);

    const nominalFrame = Math.round(PADDING_FRAME_COUNT / speed);
    const firstFrame: number = continuation
      ? joinSegment(continuation, stretched, nominalFrame)
      : nominalFrame;
    await yieldThread();
    const frameCount = getOutputFrame(endFrame) - getOutputFrame(startFrame);
    await writeOutput(getStereoView(stretched, firstFrame, frameCount));

    const { left, right } = getStereoView(
      stretched,
      firstFrame + frameCount,
      JOIN_FRAME_COUNT,
    );
    continuation = { left: left.slice(), right: right.slice() };
    startFrame = endFrame;
  }
}

/** Crossfades into `segment` where it is in phase with `continuation`, and returns that frame. */
function joinSegment(
  continuation: StereoSamples,
  segment: StereoSamples,
  nominalFrame: number,
): number {
  const searchFrame = nominalFrame - MAX_JOIN_SHIFT;
  const candidates = getStereoView(
    segment,
    searchFrame,
    JOIN_FRAME_COUNT + 2 * MAX_JOIN_SHIFT,
  );
  const joinFrame = searchFrame + findBestAlignment(continuation, candidates);
  applyCrossfade(
    continuation,
    getStereoView(segment, joinFrame, JOIN_FRAME_COUNT),
  );
  return joinFrame;
}
