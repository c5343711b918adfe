import { noop } from 'es-toolkit';
import type { DetailModel } from '../../domain/detailModel';
import {
  CancellationError,
  throwIfAborted,
  UserError,
} from '../../domain/errors';
import { createId } from '../../domain/id';
import { OfflineError } from '../../domain/offlineError';
import { hasModelContent, refreshManifest } from './detailModels';
import { detectFullDisk, requireFreeSpace } from '../storage/freeSpace';
import type { JobContext, JobControl } from '../job';
import { MODELS_URI, resolveUri } from '../storage/projectFiles';
import { discardPath } from '../storage/storedFiles';

/**
 * Downloads and verifies a model, and marks it `ready`. Cancelling or being offline
 * leaves it `absent`, and any other failure marks it `failed`. The `downloading`
 * status is never stored, so a kill leaves no row to repair.
 *
 * A model that is already `ready` changes only on success, and the caller then discards
 * its previous file. Returns the models of the manifest that was used.
 */
export async function downloadModel(
  context: JobContext,
  modelId: string,
  control: JobControl,
): Promise<DetailModel[]> {
  const { services, repository } = context;
  const findStoredModel = async () =>
    (await repository.listDetailModels()).find(({ id }) => id === modelId);

  try {
    return await detectFullDisk(services.fileSystem, async () => {
      // The host may have replaced the file since the manifest was cached.
      const hostedModels = await refreshManifest(context, control.signal);
      const model = hostedModels.find(({ id }) => id === modelId);
      if (model === undefined) {
        throw new UserError(
          'Download failed',
          'This model is no longer available.',
        );
      }
      await installModel(context, model, control);
      return hostedModels;
    });
  } catch (error) {
    const model = await findStoredModel();
    if (model !== undefined && model.status !== 'ready') {
      const isAbsent =
        error instanceof CancellationError || error instanceof OfflineError;
      await repository
        .saveDetailModels([
          { ...model, status: isAbsent ? 'absent' : 'failed' },
        ])
        .catch(noop);
    }
    throw error;
  }
}

async function installModel(
  { services: { fileSystem, modelSource }, repository }: JobContext,
  model: DetailModel,
  { signal, onProgress }: JobControl,
): Promise<void> {
  await requireFreeSpace(fileSystem, model.sizeBytes);
  const downloadPath = await modelSource.download(model.id, onProgress, signal);
  // No manifest value is part of the file name.
  const localPath = `${MODELS_URI}/${createId()}.tflite`;
  const installedPath = resolveUri(fileSystem, localPath);

  try {
    if (!(await hasModelContent(fileSystem, downloadPath, model))) {
      throw new UserError(
        'Download failed',
        'The file arrived damaged. Try again.',
      );
    }
    throwIfAborted(signal);
    await fileSystem.makeDirectory(resolveUri(fileSystem, MODELS_URI));
    await fileSystem.movePath(downloadPath, installedPath);
    await repository.saveDetailModels([
      { ...model, status: 'ready', localPath },
    ]);
  } catch (error) {
    await discardPath(fileSystem, downloadPath);
    await discardPath(fileSystem, installedPath);
    throw error;
  }
}
