import type { FileSystem } from '../services/fileSystem';

/**
 * Resolves in a new task, as any native call does. A timer would stall while an Android
 * app is in the background. `filePath` is any existing file.
 */
export async function yieldThread(
  fileSystem: FileSystem,
  filePath: string,
): Promise<void> {
  await fileSystem.getFileSize(filePath);
}
