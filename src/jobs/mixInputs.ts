import { getEffectiveGain, getVisibleTracks } from '../domain/mix';
import { TRACK_NAMES, type Track } from '../domain/tracks';
import { UserError } from '../domain/errors';
import { getMixtureUri } from './storage/projectFiles';

/** One audio file of a mix. */
export interface MixInput {
  /** Null for the unseparated song. */
  track: Track | null;
  uri: string;
  gain: number;
}

/** Returns the visible tracks with their gains, or the unseparated song if there are none. */
export function getMixInputs(
  projectId: string,
  tracks: readonly Track[],
): MixInput[] {
  const visibleTracks = getVisibleTracks(tracks);
  if (visibleTracks.length === 0) {
    return [{ track: null, uri: getMixtureUri(projectId), gain: 1 }];
  }
  return visibleTracks.map(track => ({
    track,
    uri: track.fileUri,
    gain: getEffectiveGain(track, visibleTracks),
  }));
}

/** The file of a mix input is missing or damaged. */
export class UnreadableInputError extends UserError {
  /** `track` is null for the unseparated song. */
  constructor(readonly track: Track | null) {
    const subject = track
      ? `The ${TRACK_NAMES[track.kind]} track`
      : 'This song';
    const remedy = track?.parentTrackId
      ? 'Running its detail split again'
      : 'Separating the song';
    super(
      `${subject} can’t be read`,
      `Its audio file is missing or damaged. ${remedy} restores it.`,
    );
  }
}
