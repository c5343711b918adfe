import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import type { DirectoryEntry, FileSystem } from '../../src/services/fileSystem';
import { addPreconditionChecks } from '../common/checkedFileSystem';

/** Creates the documents and cache directories inside `rootDirectory`. */
export async function createNodeFileSystem(
  rootDirectory: string,
): Promise<FileSystem> {
  const documentsDirectory = `${rootDirectory}/documents`;
  const cacheDirectory = `${rootDirectory}/cache`;
  await Promise.all([documentsDirectory, cacheDirectory].map(makeDirectory));

  return addPreconditionChecks({
    documentsDirectory,
    cacheDirectory,
    exists: async path => existsSync(path),
    getFileSize: async path => (await fs.stat(path)).size,
    listDirectory,
    makeDirectory,
    async copyFile(sourcePath, targetPath) {
      await fs.copyFile(sourcePath, targetPath);
      // The copy of a read-only file would be read-only too.
      await fs.chmod(targetPath, 0o644);
    },
    movePath: fs.rename,
    removePath,
    readBytes: (path, position, length) =>
      withOpenFile(path, 'r', async file => {
        const bytes = new Uint8Array(length);
        const { bytesRead } = await file.read(bytes, 0, length, position);
        return bytes.subarray(0, bytesRead);
      }),
    writeFile: fs.writeFile,
    appendBytes: fs.appendFile,
    writeBytes: (path, position, bytes) =>
      withOpenFile(path, 'r+', async file => {
        await file.write(bytes, 0, bytes.length, position);
      }),
    computeSha256,
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    getFileUrl: async path => pathToFileURL(path).href,
  });
}

export async function computeSha256(path: string): Promise<string> {
  const bytes = await fs.readFile(path);
  return createHash('sha256').update(bytes).digest('hex');
}

export function removePath(path: string): Promise<void> {
  return fs.rm(path, { recursive: true, force: true });
}

async function makeDirectory(path: string): Promise<void> {
  await fs.mkdir(path, { recursive: true });
}

async function listDirectory(directory: string): Promise<DirectoryEntry[]> {
  const names = await fs.readdir(directory);
  return Promise.all(
    names.map(async name => {
      const path = `${directory}/${name}`;
      const status = await fs.stat(path);
      const isDirectory = status.isDirectory();
      return { name, path, isDirectory, sizeBytes: status.size };
    }),
  );
}

async function withOpenFile<T>(
  path: string,
  flags: string,
  operation: (file: fs.FileHandle) => Promise<T>,
): Promise<T> {
  const file = await fs.open(path, flags);
  try {
    return await operation(file);
  } finally {
    await file.close();
  }
}
