import { throwIfAborted } from '../../domain/errors';
import type { Project } from '../../domain/project';
import type { Services } from '../../services';
import type { FileSystem } from '../../services/fileSystem';
import { createExportFileName } from './exportFileName';
import { detectFullDisk, requireFreeSpace } from '../storage/freeSpace';
import type { JobControl } from '../job';
import {
  EXPORTS_URI,
  getProjectExportsUri,
  resolveCacheUri,
  resolveUri,
} from '../storage/projectFiles';
import { discardPath } from '../storage/storedFiles';

const QUICKTIME_SIGNATURE = 'ftypqt  ';
const SIGNATURE_OFFSET = 4;

/** Shares an unchanged copy of a video project's source. It remains until the next export or launch. */
export async function exportVideo(
  { fileSystem, shareSheet }: Services,
  project: Project,
  { signal, onProgress }: JobControl,
): Promise<void> {
  const sourcePath = resolveUri(fileSystem, project.sourceUri);
  const { extension, mimeType } = await detectVideoType(fileSystem, sourcePath);
  const outputDirectory = resolveCacheUri(
    fileSystem,
    getProjectExportsUri(project.id),
  );
  const fileName = createExportFileName(project.title, 'Video', extension);
  const outputPath = `${outputDirectory}/${fileName}`;

  await fileSystem.removePath(resolveCacheUri(fileSystem, EXPORTS_URI));
  await requireFreeSpace(fileSystem, project.sourceSizeBytes);
  try {
    await detectFullDisk(fileSystem, async () => {
      await fileSystem.makeDirectory(outputDirectory);
      await fileSystem.copyFile(sourcePath, outputPath);
    });
    throwIfAborted(signal);
    onProgress(1);
    await shareSheet.shareFiles([outputPath], mimeType);
  } catch (error) {
    await discardPath(fileSystem, outputDirectory);
    throw error;
  }
}

/** Import stores both containers with the extension "mp4". Other apps need the true one. */
async function detectVideoType(fileSystem: FileSystem, path: string) {
  const signature = await fileSystem.readBytes(
    path,
    SIGNATURE_OFFSET,
    QUICKTIME_SIGNATURE.length,
  );
  return String.fromCharCode(...signature) === QUICKTIME_SIGNATURE
    ? { extension: 'mov', mimeType: 'video/quicktime' }
    : { extension: 'mp4', mimeType: 'video/mp4' };
}
