import type { FileSystem } from '../services/fileSystem';

/**
 * Yields the JS thread by awaiting a native call, because timers do not fire while an
 * Android app is in the background. `filePath` must name an existing file.
 */
export async function yieldThread(
  fileSystem: FileSystem,
  filePath: string,
): Promise<void> {
  await fileSystem.getFileSize(filePath);
}
