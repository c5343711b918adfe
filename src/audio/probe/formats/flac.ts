/* eslint-disable no-bitwise -- FLAC packs its header fields into bits. */
import type { BinaryFile } from '../binaryFile';
import type { ProbeResult, StreamFormat } from '../mediaInfo';
import { UnreadableFileError } from '../unreadableFileError';

const SIGNATURE_SIZE = 4;
const BLOCK_HEADER_SIZE = 4;
/** The signature and the STREAMINFO block. */
export const FLAC_HEADER_SIZE = 42;
/** Ends the search in a file of zeros, where every block is empty. */
const MAX_BLOCK_COUNT = 200;

export async function probeFlac(stream: BinaryFile): Promise<ProbeResult> {
  const { view } = await stream.readHeader(0, FLAC_HEADER_SIZE);
  if (!(await hasAudioFrames(stream))) {
    throw new UnreadableFileError('damaged');
  }
  return { container: 'flac', stream, ...parseFlacFormat(view) };
}

/** `view` starts at the signature. */
export function parseFlacFormat(view: DataView): StreamFormat {
  const fields = view.getUint32(18);
  return {
    sampleRate: fields >>> 12,
    channelCount: ((fields >>> 9) & 0b111) + 1,
  };
}

async function hasAudioFrames(stream: BinaryFile): Promise<boolean> {
  let position = SIGNATURE_SIZE;
  for (let count = 0; count < MAX_BLOCK_COUNT; count++) {
    const { view } = await stream.readHeader(position, BLOCK_HEADER_SIZE);
    const isLastBlock = view.getUint8(0) >= 0x80;
    position += BLOCK_HEADER_SIZE + (view.getUint32(0) & 0xffffff);
    if (isLastBlock) {
      return position < stream.sizeBytes;
    }
  }
  return false;
}
