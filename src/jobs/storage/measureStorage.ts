import type { FileSystem } from '../../services/fileSystem';
import {
  MODELS_URI,
  PROJECTS_URI,
  resolveUri,
  TRACKS_URI,
} from './projectFiles';
import { listEntries } from './storedFiles';

export interface StorageUsage {
  trackBytes: number;
  /** The imported files, with their decoded audio, waveforms and thumbnails. */
  originalBytes: number;
  modelBytes: number;
  freeBytes: number;
}

export async function measureStorage(
  fileSystem: FileSystem,
): Promise<StorageUsage> {
  const [trackBytes, originalBytes, modelBytes] = await Promise.all(
    [TRACKS_URI, PROJECTS_URI, MODELS_URI].map(uri =>
      measureDirectory(fileSystem, resolveUri(fileSystem, uri)),
    ),
  );
  const freeBytes = await fileSystem.getFreeBytes();
  return { trackBytes, originalBytes, modelBytes, freeBytes };
}

async function measureDirectory(
  fileSystem: FileSystem,
  directory: string,
): Promise<number> {
  let totalBytes = 0;
  for (const entry of await listEntries(fileSystem, directory)) {
    totalBytes += entry.isDirectory
      ? await measureDirectory(fileSystem, entry.path)
      : entry.sizeBytes;
  }
  return totalBytes;
}
