import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import type DeviceInfo from 'react-native-device-info';
import type * as QuickBase64 from 'react-native-quick-base64';
import type { FileSystem } from '../services/fileSystem';
import { convertPathToUrl } from './fileUrl';

interface Libraries {
  fs: typeof ReactNativeFs;
  base64: typeof QuickBase64;
  deviceInfo: typeof DeviceInfo;
}

/** AppDelegate.swift and the Android manifest exclude `documentsDirectory` from backups. */
export function createFileSystem({
  fs,
  base64,
  deviceInfo,
}: Libraries): FileSystem {
  return {
    documentsDirectory: fs.DocumentDirectoryPath,
    cacheDirectory: fs.CachesDirectoryPath,
    exists: path => fs.exists(path),
    getFileSize: async path => (await fs.stat(path)).size,
    makeDirectory: path => fs.mkdir(path),
    copyFile: (sourcePath, targetPath) => fs.copyFile(sourcePath, targetPath),
    movePath: (sourcePath, targetPath) => fs.moveFile(sourcePath, targetPath),
    writeFile: (path, bytes) =>
      fs.writeFile(path, base64.fromByteArray(bytes), 'base64'),
    appendBytes: (path, bytes) =>
      fs.appendFile(path, base64.fromByteArray(bytes), 'base64'),
    writeBytes: (path, position, bytes) =>
      fs.write(path, base64.fromByteArray(bytes), position, 'base64'),
    computeSha256: path => fs.hash(path, 'sha256'),
    getFileUrl: async path => convertPathToUrl(path),

    async listDirectory(path) {
      const entries = await fs.readDir(path);
      return entries.map(entry => ({
        name: entry.name,
        // On iOS, `entry.path` resolves /var to /private/var and so differs from `path`.
        path: `${path}/${entry.name}`,
        isDirectory: entry.isDirectory(),
        sizeBytes: entry.size,
      }));
    },

    async removePath(path) {
      if (await fs.exists(path)) {
        await fs.unlink(path);
      }
    },

    async readBytes(path, position, length) {
      const bytes = base64.toByteArray(
        await fs.read(path, length, position, 'base64'),
      );
      if (bytes.length !== length) {
        throw new RangeError(
          `read ${bytes.length} bytes at position ${position} of ${path}, expected ${length}`,
        );
      }
      return bytes;
    },

    async getFreeBytes() {
      // 'important' includes the space that iOS frees on demand.
      const freeBytes = await deviceInfo.getFreeDiskStorage('important');
      if (freeBytes < 0) {
        throw new Error(`getFreeDiskStorage failed with ${freeBytes}`);
      }
      return freeBytes;
    },
  };
}
