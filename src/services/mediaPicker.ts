import type { FileSystem } from './fileSystem';

export interface PickedFile {
  /** A temporary copy in the cache directory, which the app deletes after use. */
  path: string;
  /** The name that the user knows, with its extension. */
  name: string;
}

/** Each method resolves to null when the user dismisses the picker. */
export interface MediaPicker {
  pickFile(): Promise<PickedFile | null>;
  pickLibraryVideo(): Promise<PickedFile | null>;
}

export function getPickedFileDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/picked`;
}
