import { createId } from '../../src/domain/id';
import type { FileSystem } from '../../src/services/fileSystem';
import {
  getPickedFileDirectory,
  type PickedFile,
} from '../../src/services/mediaPicker';

/** Writes `bytes` to the cache directory, as a phone's picker does. */
export async function writePickedFile(
  fileSystem: FileSystem,
  name: string,
  bytes: Uint8Array,
): Promise<PickedFile> {
  const directory = getPickedFileDirectory(fileSystem);
  const path = `${directory}/${createId()}`;
  await fileSystem.makeDirectory(directory);
  await fileSystem.writeFile(path, bytes);
  return { path, name };
}
