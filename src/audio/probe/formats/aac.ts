/* eslint-disable no-bitwise -- ADTS packs its header fields into bits. */
import { CHANNEL_COUNT, SAMPLE_RATE } from '../../pcm';
import type { BinaryFile } from '../binaryFile';
import type { ProbeResult } from '../mediaInfo';

const FRAME_HEADER_SIZE = 7;
const SAMPLES_PER_FRAME = 1024;
const BLOCK_SIZE_BYTES = 500_000;

/** By sampling frequency index. */
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025,
  8000, 7350,
];
/** By channel configuration. Configuration 0 is a custom layout. */
export const AAC_CHANNEL_COUNTS = [0, 1, 2, 3, 4, 5, 6, 8];

/** Probes raw AAC in ADTS frames, which has no header that states its length. */
export async function probeAac(stream: BinaryFile): Promise<ProbeResult> {
  const { view } = await stream.readHeader(0, FRAME_HEADER_SIZE);
  const fields = view.getUint16(2);
  const encodedRate = SAMPLE_RATES[(fields >> 10) & 0b1111] ?? SAMPLE_RATE;
  const sampleCount = (await countFrames(stream)) * SAMPLES_PER_FRAME;
  return {
    container: 'aac',
    stream,
    sampleRate: SAMPLE_RATE,
    channelCount: AAC_CHANNEL_COUNTS[(fields >> 6) & 0b111] || CHANNEL_COUNT,
    headerDurationMs: (sampleCount * 1000) / encodedRate,
  };
}

/** Stops at the first bytes that are not a frame, such as a trailing tag. */
async function countFrames(stream: BinaryFile): Promise<number> {
  const bytes = await stream.readBytes(0, BLOCK_SIZE_BYTES);
  const view = new DataView(bytes.buffer);
  let frameCount = 0;
  let position = 0;
  while (position + FRAME_HEADER_SIZE <= bytes.length) {
    const hasSyncWord = view.getUint16(position) >> 4 === 0xfff;
    const frameSize = (view.getUint32(position + 3) >> 13) & 0x1fff;
    if (!hasSyncWord || frameSize < FRAME_HEADER_SIZE) {
      return frameCount;
    }
    frameCount++;
    position += frameSize;
  }
  return frameCount === 0
    ? 0
    : frameCount + (await countFrames(stream.skipBytes(position)));
}
