import type { DetailModel } from '../domain/detailModel';
import type { FileSystem } from './fileSystem';

export interface ManifestEntry
  extends Omit<DetailModel, 'localPath' | 'status'> {
  url: string;
}

/**
 * The static host of the detail models. Each method throws OfflineError when the
 * host cannot be reached, and CancellationError when `signal` is aborted.
 */
export interface ModelSource {
  getManifest(signal?: AbortSignal): Promise<ManifestEntry[]>;
  /**
   * Downloads a model into the download directory and returns the file's path.
   * A failure leaves no file. The caller verifies the content.
   */
  download(
    id: string,
    onProgress: (progress: number) => void,
    signal: AbortSignal,
  ): Promise<string>;
}

export function getDownloadDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/downloads`;
}
