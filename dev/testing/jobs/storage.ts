import { compact } from 'es-toolkit';
import {
  getMixtureUri,
  getPeaksUri,
} from '../../../src/jobs/storage/projectFiles';
import type { JobContext } from '../../../src/jobs/job';
import { listFiles } from '../inspection';

export function listStoredFiles({ services }: JobContext): Promise<string[]> {
  return listFiles(services.fileSystem.documentsDirectory);
}

/** Returns the sorted URIs of the files that the database says exist. */
export async function listReferencedFiles({
  repository,
}: JobContext): Promise<string[]> {
  const projects = await repository.listProjects();
  const models = await repository.listDetailModels();
  return compact([
    ...projects.flatMap(({ id, sourceUri, thumbnailUri }) => [
      sourceUri,
      thumbnailUri,
      getMixtureUri(id),
      getPeaksUri(id),
    ]),
    ...(await repository.listTrackFileUris()),
    ...models.map(({ localPath }) => localPath),
  ]).sort();
}
