export interface DirectoryEntry {
  name: string;
  path: string;
  isDirectory: boolean;
  /** Not meaningful for a directory. */
  sizeBytes: number;
}

/** Every path is absolute, with no scheme and no percent-encoding. */
export interface FileSystem {
  /** Persistent, and excluded from backups. */
  documentsDirectory: string;
  /** The system may empty it. Files to share must be inside it. */
  cacheDirectory: string;
  exists(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Creates missing parents, and accepts an existing directory. */
  makeDirectory(path: string): Promise<void>;
  /** `targetPath` must not exist, and its parent must. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Moves a file or directory. `targetPath` must not exist, and its parent must. */
  movePath(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a whole directory, and accepts a missing one. */
  removePath(path: string): Promise<void>;
  /** The range must be non-empty and inside the file. The result has `byteOffset` 0. */
  readBytes(
    path: string,
    position: number,
    length: number,
  ): Promise<Uint8Array>;
  /** Creates or replaces the file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Overwrites part of an existing file. */
  writeBytes(path: string, position: number, bytes: Uint8Array): Promise<void>;
  /** Returns lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** Returns a URL from which `Image` can load the file. */
  getFileUrl(path: string): Promise<string>;
}

export async function readWholeFile(
  fileSystem: FileSystem,
  path: string,
): Promise<Uint8Array> {
  const sizeBytes = await fileSystem.getFileSize(path);
  return sizeBytes === 0
    ? new Uint8Array(0)
    : fileSystem.readBytes(path, 0, sizeBytes);
}
