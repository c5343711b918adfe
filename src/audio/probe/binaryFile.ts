import type { FileSystem } from '../../services/fileSystem';
import { UnreadableFileError } from './unreadableFileError';

/** One range of a file, in the forms that header parsing needs. */
export interface Header {
  view: DataView;
  /** One character per byte, so that a string index is a byte offset. */
  text: string;
}

/** The bytes of a file from `startPosition` on. Every other position is relative to it. */
export interface BinaryFile {
  path: string;
  startPosition: number;
  sizeBytes: number;
  /** Returns fewer than `maxLength` bytes at the end of the file. */
  readBytes(position: number, maxLength: number): Promise<Uint8Array>;
  /** Throws UnreadableFileError if the file ends before `minLength` bytes. */
  readHeader(
    position: number,
    minLength: number,
    maxLength?: number,
  ): Promise<Header>;
  skipBytes(byteCount: number): BinaryFile;
}

export async function openBinaryFile(
  fileSystem: FileSystem,
  path: string,
): Promise<BinaryFile> {
  const fileSize = await fileSystem.getFileSize(path);

  function createView(startPosition: number): BinaryFile {
    const sizeBytes = Math.max(fileSize - startPosition, 0);

    async function readBytes(
      position: number,
      maxLength: number,
    ): Promise<Uint8Array> {
      const length = Math.min(maxLength, sizeBytes - position);
      return length > 0
        ? fileSystem.readBytes(path, startPosition + position, length)
        : new Uint8Array(0);
    }

    return {
      path,
      startPosition,
      sizeBytes,
      readBytes,
      async readHeader(position, minLength, maxLength = minLength) {
        const bytes = await readBytes(position, maxLength);
        if (bytes.length < minLength) {
          throw new UnreadableFileError('damaged');
        }
        return {
          view: new DataView(bytes.buffer, bytes.byteOffset, bytes.length),
          text: bytes.reduce(
            (text, byte) => text + String.fromCharCode(byte),
            '',
          ),
        };
      },
      skipBytes: byteCount => createView(startPosition + byteCount),
    };
  }

  return createView(0);
}
