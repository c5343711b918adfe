import { detectFullDisk, isDiskFull } from './freeSpace';
import type { JobContext } from '../job';
import {
  getMixtureUri,
  getProjectDirectoryUri,
  getProjectExportsUri,
  resolveCacheUri,
  resolveUri,
} from './projectFiles';
import { discardPath, discardUnusedTrackSets } from './storedFiles';

/** Deletes a project's rows, then its files, so that a kill never leaves a project without audio. */
export async function deleteProject(
  context: JobContext,
  projectId: string,
): Promise<void> {
  const { fileSystem } = context.services;
  await detectFullDisk(fileSystem, () => deleteRows(context, projectId));

  await discardPath(
    fileSystem,
    resolveUri(fileSystem, getProjectDirectoryUri(projectId)),
  );
  await discardUnusedTrackSets(context, projectId);
  await discardPath(
    fileSystem,
    resolveCacheUri(fileSystem, getProjectExportsUri(projectId)),
  );
}

async function deleteRows(
  { services: { fileSystem }, repository }: JobContext,
  projectId: string,
): Promise<void> {
  try {
    await repository.deleteProject(projectId);
  } catch (error) {
    if (!(await isDiskFull(fileSystem))) {
      throw error;
    }
    // SQLite needs space for its journal even to delete. The mixture can be decoded again.
    await fileSystem.removePath(
      resolveUri(fileSystem, getMixtureUri(projectId)),
    );
    await repository.deleteProject(projectId);
  }
}
