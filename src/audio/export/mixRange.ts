import { renderBlock, type Mix, type MixerState } from '../mixer/mixer';
import { SAMPLE_RATE, type FrameRange, type StereoSamples } from '../pcm';

/** Short enough that mixing 13 tracks without a JIT holds the JS thread for about 15 ms. */
export const EXPORT_BLOCK_FRAME_COUNT = SAMPLE_RATE / 6;

/** Mixes `range` block by block. Each block reads from disk, which yields the JS thread. */
export async function mixRange(
  mix: Mix,
  range: FrameRange,
  onBlock: (samples: StereoSamples, startFrame: number) => Promise<void> | void,
): Promise<void> {
  let previous: MixerState | undefined;
  let { startFrame } = range;
  while (startFrame < range.endFrame) {
    const frameCount = Math.min(
      EXPORT_BLOCK_FRAME_COUNT,
      range.endFrame - startFrame,
    );
    const block = await renderBlock({ mix, startFrame, frameCount }, previous);
    await onBlock(block.samples, startFrame);
    previous = block.state;
    startFrame += frameCount;
  }
}
