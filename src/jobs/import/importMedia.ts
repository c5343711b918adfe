import { probeMedia } from '../../audio/probe/probeMedia';
import { computePreviewLevels } from '../../audio/peaks';
import type { Repository } from '../../database/repository';
import { throwIfAborted } from '../../domain/errors';
import { createId } from '../../domain/id';
import {
  createProject,
  MAX_DURATION_MS,
  MAX_TITLE_LENGTH,
  type Project,
  type ProjectChanges,
} from '../../domain/project';
import type { FileSystem } from '../../services/fileSystem';
import type { PickedFile } from '../../services/mediaPicker';
import { copySource } from './copySource';
import {
  decodeSource,
  requireDuration,
  type ImportServices,
} from './decodeSource';
import { detectFullDisk, requireFreeSpace } from '../storage/freeSpace';
import type { JobControl } from '../job';
import {
  getProjectDirectoryUri,
  RECORDINGS_URI,
  resolveUri,
} from '../storage/projectFiles';
import { discardPath } from '../storage/storedFiles';

/** Encoders pad the audio, so whatever displays as "20:00" is accepted. */
const PADDING_TOLERANCE_MS = 1000;
/** A recording ends some time after the limit stops it, and the user cannot trim it. */
const RECORDING_TOLERANCE_MS = 30_000;

/**
 * Creates a project from a copy of `file`, which stays in place. A failure or a
 * cancellation leaves no row and no file.
 */
export async function importMedia(
  {
    services,
    repository,
  }: { services: ImportServices; repository: Repository },
  file: PickedFile,
  control: JobControl,
  initialFields: ProjectChanges = {},
): Promise<Project> {
  const { fileSystem } = services;
  const projectId = createId();
  try {
    return await detectFullDisk(fileSystem, async () => {
      const project = createProject({
        id: projectId,
        title: deriveTitle(file.name),
        ...(await writeProjectFiles(services, projectId, file.path, control)),
        ...initialFields,
      });
      throwIfAborted(control.signal);
      await repository.addProject(project);
      return project;
    });
  } catch (error) {
    await discardPath(
      fileSystem,
      resolveUri(fileSystem, getProjectDirectoryUri(projectId)),
    );
    throw error;
  }
}

/** Returns the project's fields that describe the files. */
async function writeProjectFiles(
  services: ImportServices,
  projectId: string,
  originalPath: string,
  control: JobControl,
) {
  const { fileSystem } = services;
  const media = await probeMedia(fileSystem, originalPath);
  const durationLimitMs = getDurationLimitMs(fileSystem, originalPath);
  requireDuration(media.headerDurationMs, durationLimitMs);
  await requireFreeSpace(fileSystem, media.stream.sizeBytes);
  throwIfAborted(control.signal);

  const directoryUri = getProjectDirectoryUri(projectId);
  const sourceUri = `${directoryUri}/source.${media.container}`;
  const path = resolveUri(fileSystem, sourceUri);
  await fileSystem.makeDirectory(resolveUri(fileSystem, directoryUri));
  await copySource(fileSystem, media, path, control.signal);

  const { durationMs, peaks } = await decodeSource(
    services,
    { projectId, path, media, durationLimitMs },
    control,
  );
  return {
    sourceUri,
    sourceSizeBytes: media.stream.sizeBytes,
    mediaType: media.mediaType,
    durationMs,
    previewLevels: computePreviewLevels(peaks),
    thumbnailUri: media.supportsThumbnail
      ? await writeThumbnail(services, path, `${directoryUri}/thumbnail.jpg`)
      : null,
  };
}

function getDurationLimitMs(fileSystem: FileSystem, path: string): number {
  const isRecording = path.startsWith(
    `${resolveUri(fileSystem, RECORDINGS_URI)}/`,
  );
  return (
    MAX_DURATION_MS +
    (isRecording ? RECORDING_TOLERANCE_MS : PADDING_TOLERANCE_MS)
  );
}

/** Returns `thumbnailUri`, or null on failure: a project works without a thumbnail. */
async function writeThumbnail(
  { fileSystem, thumbnailGenerator }: ImportServices,
  videoPath: string,
  thumbnailUri: string,
): Promise<string | null> {
  const thumbnailPath = resolveUri(fileSystem, thumbnailUri);
  try {
    await thumbnailGenerator.createThumbnail(videoPath, thumbnailPath);
    return thumbnailUri;
  } catch {
    await discardPath(fileSystem, thumbnailPath);
    return null;
  }
}

function deriveTitle(fileName: string): string {
  const title = fileName
    // iOS decomposes the accents in file names.
    .normalize('NFC')
    .replace(/\.(?!\d+$)[a-z\d]{2,4}$/i, '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_TITLE_LENGTH)
    // The cut can leave half of a surrogate pair.
    .replace(/[\ud800-\udbff]$/, '');
  return title || 'Untitled';
}
