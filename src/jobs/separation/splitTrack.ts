import type { DetailModel } from '../../domain/detailModel';
import { UserError } from '../../domain/errors';
import {
  DETAIL_TRACK_KINDS,
  getChildTracks,
  isSplittableKind,
  type Track,
} from '../../domain/tracks';
import { verifyModelFile } from '../models/detailModels';
import type { JobContext } from '../job';
import { isWavFileIntact } from '../import/prepareMixture';
import { resolveUri } from '../storage/projectFiles';
import {
  inheritMix,
  writeTrackSet,
  type TrackSetControl,
} from './writeTrackSet';

/** Splits `parent` with a downloaded model, and replaces its children on success. */
export async function splitTrack(
  context: JobContext,
  parent: Track,
  model: DetailModel | undefined,
  control: TrackSetControl,
): Promise<Track[]> {
  const { fileSystem } = context.services;
  if (!isSplittableKind(parent.kind)) {
    throw new RangeError(`parent.kind ${parent.kind} has no detail split`);
  }
  const inputPath = resolveUri(fileSystem, parent.fileUri);
  if (!(await isWavFileIntact(fileSystem, inputPath))) {
    throw new UserError(
      'This track’s audio is missing',
      'Separate the song again first.',
    );
  }

  return writeTrackSet(
    context,
    {
      projectId: parent.projectId,
      inputPath,
      kinds: DETAIL_TRACK_KINDS[parent.kind],
      modelPath: await verifyModelFile(context, model),
      minFreeBytes: 0,
      async commitTracks(newTracks, currentTracks) {
        const children = createChildren(parent.id, newTracks, currentTracks);
        await context.repository.saveDetailSplit(parent, children);
        return children;
      },
    },
    control,
  );
}

/** The children take the settings of what was in the mix, so that it sounds the same. */
function createChildren(
  parentTrackId: string,
  newTracks: readonly Track[],
  currentTracks: readonly Track[],
): Track[] {
  const parent = currentTracks.find(({ id }) => id === parentTrackId);
  const visibleChildren = parent?.showDetail
    ? getChildTracks(parent, currentTracks)
    : [];
  return newTracks.map(track =>
    inheritMix(
      { ...track, parentTrackId },
      visibleChildren.find(({ kind }) => kind === track.kind) ?? parent,
    ),
  );
}
