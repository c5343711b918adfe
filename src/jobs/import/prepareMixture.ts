import { noop } from 'es-toolkit';
import { probeMedia } from '../../audio/probe/probeMedia';
import { openWavReader, WavFileError } from '../../audio/wav';
import { UserError } from '../../domain/errors';
import type { FileSystem } from '../../services/fileSystem';
import { decodeSource } from './decodeSource';
import { detectFullDisk } from '../storage/freeSpace';
import type { JobContext } from '../job';
import { getMixtureUri, resolveUri } from '../storage/projectFiles';

/** Returns the path of a project's mixture, after decoding the source again if it is lost. */
export async function prepareMixture(
  { services, repository }: JobContext,
  projectId: string,
  signal: AbortSignal,
): Promise<string> {
  const { fileSystem } = services;
  const mixturePath = resolveUri(fileSystem, getMixtureUri(projectId));
  if (await isWavFileIntact(fileSystem, mixturePath)) {
    return mixturePath;
  }

  const { sourceUri } = await repository.getProject(projectId);
  const path = resolveUri(fileSystem, sourceUri);
  if (!(await fileSystem.exists(path))) {
    throw new UserError(
      'This song’s audio is missing',
      'Delete the project and import the song again.',
    );
  }
  const media = await probeMedia(fileSystem, path);
  await detectFullDisk(fileSystem, () =>
    decodeSource(
      services,
      { projectId, path, media, durationLimitMs: Infinity },
      { signal, onProgress: noop },
    ),
  );
  return mixturePath;
}

export async function isWavFileIntact(
  fileSystem: FileSystem,
  path: string,
): Promise<boolean> {
  try {
    await openWavReader(fileSystem, path);
    return true;
  } catch (error) {
    if (error instanceof WavFileError) {
      return false;
    }
    throw error;
  }
}
