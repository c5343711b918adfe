import type { DetailModel } from '../domain/detailModel';

export interface ManifestEntry
  extends Omit<DetailModel, 'localPath' | 'status'> {
  url: string;
}

/** The static host of the detail models. */
export interface ModelSource {
  getManifest(signal?: AbortSignal): Promise<ManifestEntry[]>;
  /** Downloads a model into the cache directory and returns the file's path. */
  download(
    id: string,
    onProgress: (progress: number) => void,
    signal: AbortSignal,
  ): Promise<string>;
}
