import type { DirectoryEntry, FileSystem } from '../../src/services/fileSystem';
import { addPreconditionChecks } from '../common/checkedFileSystem';
import type { FileAccess } from './fileAccess.worker';
import { getBaseName, getParentPath } from './paths';
import {
  getDirectoryHandle,
  getEntryKind,
  getFile,
  getFileHandle,
  withStorageLock,
} from './storageHandles';
import { startWorker } from './workers';

declare global {
  interface FileSystemFileHandle {
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

/** Stores files in the origin private file system, where they survive a reload. */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  const documentsDirectory = '/documents';
  const cacheDirectory = '/cache';
  await Promise.all([documentsDirectory, cacheDirectory].map(makeDirectory));
  const { api: fileAccess } = startWorker<FileAccess>('fileAccess');

  return addPreconditionChecks({
    documentsDirectory,
    cacheDirectory,
    exists: async path => (await getEntryKind(path)) !== null,
    getFileSize: async path => (await getFile(path)).size,
    listDirectory,
    makeDirectory,
    copyFile,
    movePath,
    removePath,
    readBytes: (path, position, length) =>
      fileAccess.readBytes(path, position, length),
    // Posting a view would copy its whole buffer.
    writeFile: (path, bytes) => fileAccess.writeFile(path, bytes.slice()),
    appendBytes: (path, bytes) => fileAccess.appendBytes(path, bytes.slice()),
    writeBytes: (path, position, bytes) =>
      fileAccess.writeBytes(path, position, bytes.slice()),
    computeSha256,
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    getFileUrl: async path => URL.createObjectURL(await getFile(path)),
  });
}

async function listDirectory(directory: string): Promise<DirectoryEntry[]> {
  const entries: DirectoryEntry[] = [];
  for await (const [name, { kind }] of await getDirectoryHandle(directory)) {
    const path = `${directory}/${name}`;
    const isDirectory = kind === 'directory';
    const sizeBytes = isDirectory ? 0 : (await getFile(path)).size;
    entries.push({ name, path, isDirectory, sizeBytes });
  }
  return entries;
}

async function makeDirectory(path: string): Promise<void> {
  await getDirectoryHandle(path, { create: true });
}

async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
  const source = await getFile(sourcePath);
  const target = await getFileHandle(targetPath, { create: true });
  await source.stream().pipeTo(await target.createWritable());
}

/** Browsers move files but not directories. */
async function movePath(sourcePath: string, targetPath: string): Promise<void> {
  const targetParent = await getDirectoryHandle(getParentPath(targetPath));
  if ((await getEntryKind(sourcePath)) !== 'directory') {
    const source = await getFileHandle(sourcePath);
    return withStorageLock(() =>
      source.move(targetParent, getBaseName(targetPath)),
    );
  }
  await makeDirectory(targetPath);
  for (const { name, path } of await listDirectory(sourcePath)) {
    await movePath(path, `${targetPath}/${name}`);
  }
  await removePath(sourcePath);
}

async function removePath(path: string): Promise<void> {
  if ((await getEntryKind(path)) !== null) {
    const parent = await getDirectoryHandle(getParentPath(path));
    await withStorageLock(() =>
      parent.removeEntry(getBaseName(path), { recursive: true }),
    );
  }
}

async function computeSha256(path: string): Promise<string> {
  const bytes = await (await getFile(path)).arrayBuffer();
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}
