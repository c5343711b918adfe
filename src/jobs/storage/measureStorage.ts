import type { FileSystem } from '../../services/fileSystem';
import {
  EXPORTS_URI,
  MODELS_URI,
  PROJECTS_URI,
  RECORDINGS_URI,
  resolveCacheUri,
  resolveUri,
  TRACKS_URI,
} from './projectFiles';
import { listEntries } from './storedFiles';

export interface StorageUsage {
  trackBytes: number;
  /** The imported files, with their decoded audio, waveforms and thumbnails, and an unsaved take. */
  originalBytes: number;
  modelBytes: number;
  exportBytes: number;
  freeBytes: number;
}

export async function measureStorage(
  fileSystem: FileSystem,
): Promise<StorageUsage> {
  const [trackBytes, projectBytes, takeBytes, modelBytes] = await Promise.all(
    [TRACKS_URI, PROJECTS_URI, RECORDINGS_URI, MODELS_URI].map(uri =>
      measureDirectory(fileSystem, resolveUri(fileSystem, uri)),
    ),
  );
  return {
    trackBytes,
    originalBytes: projectBytes + takeBytes,
    modelBytes,
    exportBytes: await measureDirectory(
      fileSystem,
      resolveCacheUri(fileSystem, EXPORTS_URI),
    ),
    freeBytes: await fileSystem.getFreeBytes(),
  };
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
