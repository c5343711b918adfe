import { getBaseName, getParentPath } from './paths';

/** `path` is absolute in the origin private file system. */
export async function getDirectoryHandle(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

export async function getFileHandle(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const directory = await getDirectoryHandle(getParentPath(path));
  return directory.getFileHandle(getBaseName(path), options);
}

export async function getFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

/** Returns null when nothing exists at `path`. */
export async function getEntryKind(
  path: string,
): Promise<FileSystemHandleKind | null> {
  try {
    return (await getFileHandle(path)).kind;
  } catch (error) {
    const { name } = error as DOMException;
    return name === 'TypeMismatchError' ? 'directory' : null;
  }
}

/** While a file has an open access handle, it cannot be opened, moved or removed. */
export async function withStorageLock<T>(
  operation: () => Promise<T>,
): Promise<T> {
  return navigator.locks.request('storage', operation);
}
