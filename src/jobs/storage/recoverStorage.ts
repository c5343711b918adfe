import { getPickedFileDirectory } from '../../services/mediaPicker';
import { getDownloadDirectory } from '../../services/modelSource';
import { deleteModelFile, hasModelSize } from '../models/detailModels';
import type { JobContext } from '../job';
import {
  EXPORTS_URI,
  getProjectDirectoryUri,
  MODELS_URI,
  PROJECTS_URI,
  resolveCacheUri,
  resolveUri,
  TRACKS_URI,
} from './projectFiles';
import { resetInterruptedSeparations } from '../separation/separationState';
import { discardEntries, getParentUri } from './storedFiles';

/**
 * Undoes what a kill left half-done. It must finish before any job starts. It never
 * rejects, since the next start repeats a failed step, and its number of file and
 * database calls does not depend on the number of projects.
 */
export async function recoverStorage(context: JobContext): Promise<void> {
  const {
    services: { fileSystem },
    repository,
  } = context;

  async function removeOrphans(
    directoryUri: string,
    uris: Promise<(string | null)[]>,
  ) {
    const usedUris = new Set(await uris);
    await discardEntries(fileSystem, directoryUri, uri => !usedUris.has(uri));
  }

  // The files go first, so that the rows can be written on a full disk.
  await Promise.allSettled([
    fileSystem.removePath(resolveCacheUri(fileSystem, EXPORTS_URI)),
    fileSystem.removePath(getDownloadDirectory(fileSystem)),
    fileSystem.removePath(getPickedFileDirectory(fileSystem)),
    removeOrphans(
      PROJECTS_URI,
      repository.listProjectIds().then(ids => ids.map(getProjectDirectoryUri)),
    ),
    removeOrphans(
      TRACKS_URI,
      repository.listTrackFileUris().then(uris => uris.map(getParentUri)),
    ),
    removeOrphans(
      MODELS_URI,
      repository
        .listDetailModels()
        .then(models => models.map(({ localPath }) => localPath)),
    ),
  ]);
  await Promise.allSettled([
    resetInterruptedSeparations(repository),
    resetLostModels(context),
    repository.resetExportJobs(),
  ]);
}

async function resetLostModels(context: JobContext): Promise<void> {
  const { fileSystem } = context.services;
  for (const model of await context.repository.listDetailModels()) {
    if (
      model.localPath !== null &&
      !(await hasModelSize(
        fileSystem,
        resolveUri(fileSystem, model.localPath),
        model,
      ))
    ) {
      await deleteModelFile(context, model);
    }
  }
}
