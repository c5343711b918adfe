import type { MediaInfo } from '../../audio/probe/mediaInfo';
import { throwIfAborted } from '../../domain/errors';
import type { FileSystem } from '../../services/fileSystem';

const BLOCK_SIZE_BYTES = 500_000;

/** Copies a probed file in the form that the decoder needs: without leading tags, and with a valid header. */
export async function copySource(
  fileSystem: FileSystem,
  { stream, headerPatches }: MediaInfo,
  targetPath: string,
  signal: AbortSignal,
): Promise<void> {
  if (stream.startPosition === 0) {
    await fileSystem.copyFile(stream.path, targetPath);
  } else {
    await fileSystem.writeFile(targetPath, new Uint8Array(0));
    for (let start = 0; start < stream.sizeBytes; start += BLOCK_SIZE_BYTES) {
      throwIfAborted(signal);
      const block = await stream.readBytes(start, BLOCK_SIZE_BYTES);
      await fileSystem.appendBytes(targetPath, block);
    }
  }
  for (const { position, bytes } of headerPatches) {
    await fileSystem.writeBytes(targetPath, position, bytes);
  }
}
