import { expose, transfer } from 'comlink';
import { getFileHandle, withStorageLock } from './storageHandles';

/** Ranged reads and writes need synchronous access handles, which only workers have. */
export type FileAccess = typeof fileAccess;

function withAccessHandle<T>(
  path: string,
  options: FileSystemGetFileOptions,
  operation: (handle: FileSystemSyncAccessHandle) => T,
) {
  return withStorageLock(async () => {
    const fileHandle = await getFileHandle(path, options);
    const handle = await fileHandle.createSyncAccessHandle();
    try {
      return operation(handle);
    } finally {
      handle.close();
    }
  });
}

const fileAccess = {
  readBytes: (path: string, position: number, length: number) =>
    withAccessHandle(path, { create: false }, handle => {
      const bytes = new Uint8Array(length);
      const byteCount = handle.read(bytes, { at: position });
      return transfer(bytes.subarray(0, byteCount), [bytes.buffer]);
    }),

  writeFile: (path: string, bytes: Uint8Array) =>
    withAccessHandle(path, { create: true }, handle => {
      handle.truncate(0);
      handle.write(bytes);
    }),

  appendBytes: (path: string, bytes: Uint8Array) =>
    withAccessHandle(path, { create: true }, handle => {
      handle.write(bytes, { at: handle.getSize() });
    }),

  writeBytes: (path: string, position: number, bytes: Uint8Array) =>
    withAccessHandle(path, { create: false }, handle => {
      handle.write(bytes, { at: position });
    }),
};

expose(fileAccess);
