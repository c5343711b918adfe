import { CancellationError, UserError } from '../../domain/errors';
import { formatSize } from '../../format/numbers';
import type { FileSystem } from '../../services/fileSystem';

const NOT_ENOUGH_STORAGE = 'Not enough storage';

/** Exceeds the app's largest single write, which can fail and leave that much free. */
const FULL_DISK_FREE_BYTES = 16e6;

export async function requireFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const missingBytes = requiredBytes - (await fileSystem.getFreeBytes());
  if (missingBytes > 0) {
    throw new UserError(
      NOT_ENOUGH_STORAGE,
      `This needs ${formatSize(requiredBytes)}. ` +
        `Free up ${formatSize(missingBytes)} and try again.`,
    );
  }
}

export async function isDiskFull(fileSystem: FileSystem): Promise<boolean> {
  return (await fileSystem.getFreeBytes()) < FULL_DISK_FREE_BYTES;
}

/**
 * Runs `operation`, and reports its failure on a full disk as "Not enough storage".
 * Each platform words that error differently, so the free space decides: delete
 * partial output after this call, not inside `operation`.
 */
export async function detectFullDisk<T>(
  fileSystem: FileSystem,
  operation: () => Promise<T>,
): Promise<T> {
  try {
    return await operation();
  } catch (error) {
    const hasKnownCause =
      error instanceof UserError || error instanceof CancellationError;
    if (!hasKnownCause && (await isDiskFull(fileSystem))) {
      throw new UserError(
        NOT_ENOUGH_STORAGE,
        'Free up some space and try again.',
      );
    }
    throw error;
  }
}
