import {
  getTrackPath,
  separateAudio,
  type SeparationControl,
  type SeparationRequest,
} from '../../audio/separation/separateAudio';
import { throwIfAborted } from '../../domain/errors';
import { createTrack, type Track } from '../../domain/tracks';
import { detectFullDisk, requireFreeSpace } from '../storage/freeSpace';
import type { JobContext } from '../job';
import { createTrackSetUri, resolveUri } from '../storage/projectFiles';
import { discardUnusedTrackSets } from '../storage/storedFiles';

export interface TrackSetControl extends SeparationControl {
  /** Stores pending mix edits, which the new tracks inherit. */
  beforeCommit?(): Promise<void>;
  /** Moves playback to the new tracks, before the files that they replace are deleted. */
  afterCommit?(): Promise<void>;
  /** Delays that deletion while an export may read the files. */
  waitForExport?(): Promise<unknown>;
}

interface TrackSetRequest extends Omit<SeparationRequest, 'outputDirectory'> {
  projectId: string;
  /** Required even if the output is smaller. */
  minFreeBytes: number;
  /** Stores the new tracks' rows in one transaction, and returns them as stored. */
  commitTracks(newTracks: Track[], currentTracks: Track[]): Promise<Track[]>;
}

/**
 * Runs a base separation or a detail split. The rows change only once every file
 * is complete, so a failure or a kill at any point leaves the current tracks intact.
 */
export async function writeTrackSet(
  context: JobContext,
  { projectId, minFreeBytes, commitTracks, ...request }: TrackSetRequest,
  control: TrackSetControl,
): Promise<Track[]> {
  const { services, repository } = context;
  const { fileSystem } = services;
  const outputBytes =
    request.kinds.length * (await fileSystem.getFileSize(request.inputPath));
  await requireFreeSpace(fileSystem, Math.max(outputBytes, minFreeBytes));

  const directoryUri = createTrackSetUri(projectId);
  const directory = resolveUri(fileSystem, directoryUri);
  const outputDirectory = `${directory}.partial`;
  const newTracks = request.kinds.map(kind =>
    createTrack({ projectId, kind, fileUri: getTrackPath(directoryUri, kind) }),
  );

  try {
    const tracks = await detectFullDisk(fileSystem, async () => {
      await separateAudio(services, { ...request, outputDirectory }, control);
      await fileSystem.movePath(outputDirectory, directory);
      await control.beforeCommit?.();
      const currentTracks = await repository.listTracks(projectId);
      throwIfAborted(control.signal);
      return commitTracks(newTracks, currentTracks);
    });
    await control.afterCommit?.();
    await control.waitForExport?.();
    return tracks;
  } finally {
    await discardUnusedTrackSets(context, projectId);
  }
}

/** Gives `track` the mute, solo and volume of the track that it replaces in the mix. */
export function inheritMix(track: Track, replacedTrack: Track = track): Track {
  const { muted, solo, volume } = replacedTrack;
  return { ...track, muted, solo, volume };
}
