import { omit } from 'es-toolkit';
import type { DetailModel } from '../../domain/detailModel';
import { UserError } from '../../domain/errors';
import type { FileSystem } from '../../services/fileSystem';
import type { JobContext } from '../job';
import { resolveUri } from '../storage/projectFiles';
import { discardPath } from '../storage/storedFiles';

/** Fetches the manifest, caches it as rows and returns its models. A downloaded model keeps its own row. */
export async function refreshManifest(
  { services, repository }: JobContext,
  signal?: AbortSignal,
): Promise<DetailModel[]> {
  const manifest = await services.modelSource.getManifest(signal);
  const failedIds = (await repository.listDetailModels())
    .filter(({ status }) => status === 'failed')
    .map(({ id }) => id);
  const models = manifest.map<DetailModel>(entry => ({
    ...omit(entry, ['url']),
    localPath: null,
    status: failedIds.includes(entry.id) ? 'failed' : 'absent',
  }));
  await repository.replaceAvailableModels(models);
  return models;
}

export async function deleteModelFile(
  { services: { fileSystem }, repository }: JobContext,
  model: DetailModel,
): Promise<void> {
  // The file goes first, so that the row can be written on a full disk.
  if (model.localPath !== null) {
    await discardPath(fileSystem, resolveUri(fileSystem, model.localPath));
  }
  await repository.saveDetailModels([
    { ...model, status: 'absent', localPath: null },
  ]);
}

export async function hasModelSize(
  fileSystem: FileSystem,
  path: string,
  { sizeBytes }: DetailModel,
): Promise<boolean> {
  return (
    (await fileSystem.exists(path)) &&
    (await fileSystem.getFileSize(path)) === sizeBytes
  );
}

export async function hasModelContent(
  fileSystem: FileSystem,
  path: string,
  model: DetailModel,
): Promise<boolean> {
  return (
    (await hasModelSize(fileSystem, path, model)) &&
    (await fileSystem.computeSha256(path)) === model.sha256
  );
}

/**
 * Returns the absolute path of a downloaded model. A damaged file could crash the
 * interpreter, so it is deleted and the model becomes `absent`.
 */
export async function verifyModelFile(
  context: JobContext,
  model: DetailModel | undefined,
): Promise<string> {
  const { fileSystem } = context.services;
  if (model === undefined || model.localPath === null) {
    throw new UserError(
      'The model isn’t downloaded',
      'Download it, then split the track.',
    );
  }
  const path = resolveUri(fileSystem, model.localPath);
  if (!(await hasModelContent(fileSystem, path, model))) {
    await deleteModelFile(context, model);
    throw new UserError(
      'The model is damaged',
      'Download it again, then split the track.',
    );
  }
  return path;
}
