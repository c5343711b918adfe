import { mergeChildMixes } from '../../domain/mix';
import {
  BASE_TRACK_KINDS,
  getBaseTracks,
  type Track,
} from '../../domain/tracks';
import type { JobContext } from '../job';
import { prepareMixture } from '../import/prepareMixture';
import {
  inheritMix,
  writeTrackSet,
  type TrackSetControl,
} from './writeTrackSet';

const MIN_FREE_BYTES_PER_SOURCE_BYTE = 8;

/** Separates a project into the six base tracks, replacing any that it has, and marks it separated. */
export async function separateTracks(
  context: JobContext,
  projectId: string,
  control: TrackSetControl,
): Promise<Track[]> {
  const { repository } = context;
  const { sourceSizeBytes } = await repository.getProject(projectId);

  return writeTrackSet(
    context,
    {
      projectId,
      inputPath: await prepareMixture(context, projectId, control.signal),
      kinds: BASE_TRACK_KINDS,
      modelPath: null,
      minFreeBytes: MIN_FREE_BYTES_PER_SOURCE_BYTE * sourceSizeBytes,
      async commitTracks(newTracks, currentTracks) {
        const replacedTracks = getBaseTracks(currentTracks).map(parent =>
          mergeChildMixes(parent, currentTracks),
        );
        const tracks = newTracks.map(track =>
          inheritMix(
            track,
            replacedTracks.find(({ kind }) => kind === track.kind),
          ),
        );
        await repository.saveSeparation(projectId, tracks);
        return tracks;
      },
    },
    control,
  );
}
