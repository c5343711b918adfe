import type { BinaryFile } from '../binaryFile';
import { UnreadableFileError } from '../unreadableFileError';

const FILE_HEADER_SIZE = 12;
export const CHUNK_HEADER_SIZE = 8;
/** Ends the search in a file of zeros, where every chunk is empty. */
const MAX_CHUNK_COUNT = 200;

export interface Chunk {
  bodyPosition: number;
  /** Can differ from what the file holds. */
  statedSize: number;
}

/** Finds a chunk of a WAV or AIFF file. Throws UnreadableFileError if there is none. */
export async function findChunk(
  file: BinaryFile,
  chunkId: string,
  byteOrder: 'littleEndian' | 'bigEndian',
): Promise<Chunk> {
  let position = FILE_HEADER_SIZE;
  for (let count = 0; count < MAX_CHUNK_COUNT; count++) {
    const { text, view } = await file.readHeader(position, CHUNK_HEADER_SIZE);
    const bodyPosition = position + CHUNK_HEADER_SIZE;
    const statedSize = view.getUint32(4, byteOrder === 'littleEndian');
    if (text.startsWith(chunkId)) {
      return { bodyPosition, statedSize };
    }
    position = bodyPosition + statedSize + (statedSize % 2);
  }
  throw new UnreadableFileError('damaged');
}
