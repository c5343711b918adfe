import type { FileSystem } from '../../src/services/fileSystem';

/** Rejects the calls that fail on a phone, although Node or a browser would accept them. */
export function addPreconditionChecks(fileSystem: FileSystem): FileSystem {
  async function checkTargetPath(targetPath: string) {
    if (await fileSystem.exists(targetPath)) {
      throw new Error(`targetPath ${targetPath} already exists`);
    }
  }

  return {
    ...fileSystem,

    async copyFile(sourcePath, targetPath) {
      await checkTargetPath(targetPath);
      await fileSystem.copyFile(sourcePath, targetPath);
    },

    async movePath(sourcePath, targetPath) {
      await checkTargetPath(targetPath);
      await fileSystem.movePath(sourcePath, targetPath);
    },

    async readBytes(path, position, length) {
      const isIntegerRange = [position, length].every(Number.isInteger);
      if (!isIntegerRange || position < 0 || length <= 0) {
        throw new RangeError(
          `position ${position} and length ${length} are not a non-empty byte range`,
        );
      }
      const bytes = await fileSystem.readBytes(path, position, length);
      if (bytes.length < length) {
        throw new RangeError(
          `position ${position} and length ${length} exceed the size of ${path}`,
        );
      }
      return bytes;
    },
  };
}
