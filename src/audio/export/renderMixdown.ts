import { throwIfAborted } from '../../domain/errors';
import type {
  OfflineStretcher,
  Stretch,
} from '../../services/offlineStretcher';
import type { Mix } from '../mixer/mixer';
import {
  copyStereoSamples,
  createStereoSamples,
  getStereoView,
  quantizeSamples,
  type FrameRange,
  type StereoSamples,
} from '../pcm';
import type { WavWriter } from '../wav';
import { EXPORT_BLOCK_FRAME_COUNT, mixRange } from './mixRange';
import { getStretchedFrameCount, stretchRange } from './stretchRange';

export interface MixdownOptions {
  mix: Mix;
  range: FrameRange;
  stretch: Stretch;
  signal: AbortSignal;
  yieldThread(): Promise<void>;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress(progress: number): void;
}

export function isIdentityStretch({ speed, pitchSemitones }: Stretch): boolean {
  return speed === 1 && pitchSemitones === 0;
}

/** Renders a mix into `writer` and finalizes it. Memory does not depend on the length. */
export async function renderMixdown(
  writer: WavWriter,
  stretcher: OfflineStretcher,
  { mix, range, stretch, signal, yieldThread, onProgress }: MixdownOptions,
): Promise<void> {
  const inputFrameCount = range.endFrame - range.startFrame;
  const outputFrameCount = getStretchedFrameCount(range, stretch.speed);
  let mixedFrameCount = 0;
  let writtenFrameCount = 0;

  function reportProgress() {
    throwIfAborted(signal);
    onProgress(
      (mixedFrameCount + writtenFrameCount) /
        (inputFrameCount + outputFrameCount),
    );
  }

  function countMixedBlock(block: StereoSamples, startFrame: number) {
    const endFrame = Math.min(startFrame + block.left.length, range.endFrame);
    mixedFrameCount = Math.max(mixedFrameCount, endFrame - range.startFrame);
    reportProgress();
  }

  async function readInput(segment: FrameRange): Promise<StereoSamples> {
    const input = createStereoSamples(segment.endFrame - segment.startFrame);
    await mixRange(mix, segment, (block, startFrame) => {
      copyStereoSamples(block, input, startFrame - segment.startFrame);
      countMixedBlock(block, startFrame);
    });
    return input;
  }

  async function writeOutput(samples: StereoSamples) {
    const frameCount = samples.left.length;
    for (let frame = 0; frame < frameCount; frame += EXPORT_BLOCK_FRAME_COUNT) {
      const block = getStereoView(samples, frame, EXPORT_BLOCK_FRAME_COUNT);
      await writer.appendFrames(quantizeSamples(block));
      writtenFrameCount += block.left.length;
      reportProgress();
    }
  }

  if (isIdentityStretch(stretch)) {
    await mixRange(mix, range, (block, startFrame) => {
      countMixedBlock(block, startFrame);
      return writeOutput(block);
    });
  } else {
    await stretchRange(stretcher, {
      range,
      stretch,
      readInput,
      writeOutput,
      yieldThread,
    });
  }
  await writer.finalizeFile();
}
