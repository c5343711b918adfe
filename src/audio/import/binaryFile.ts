import type { FileSystem } from '../../services/fileSystem';

/** One range of a file, in the forms that header parsing needs. */
export interface ByteRange {
  bytes: Uint8Array;
  view: DataView;
  /** One character per byte, so that a string index is a byte offset. */
  text: string;
}

export interface BinaryFile {
  sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(position: number, length: number): Promise<ByteRange>;
}

export async function openBinaryFile(
  fileSystem: FileSystem,
  path: string,
): Promise<BinaryFile> {
  const sizeBytes = await fileSystem.getFileSize(path);

  return {
    sizeBytes,
    async readRange(position, length) {
      const availableLength = Math.min(length, sizeBytes - position);
      const bytes =
        availableLength > 0
          ? await fileSystem.readBytes(path, position, availableLength)
          : new Uint8Array(0);
      return {
        bytes,
        view: new DataView(bytes.buffer, bytes.byteOffset, bytes.length),
        text: bytes.reduce(
          (text, byte) => text + String.fromCharCode(byte),
          '',
        ),
      };
    },
  };
}
