import { createId } from './id';

/** In mixer order. */
export const BASE_TRACK_KINDS = [
  'vocals',
  'drums',
  'bass',
  'guitar',
  'piano',
  'other',
] as const;

export const SPLITTABLE_KINDS = ['vocals', 'guitar', 'other'] as const;

/** The children that a detail split gives each parent, in mixer order. */
export const DETAIL_TRACK_KINDS = {
  vocals: ['lead_vocal', 'back_vocal'],
  guitar: ['lead_guitar', 'acoustic_guitar', 'remaining_other'],
  other: ['strings', 'synth', 'brass', 'sax', 'remaining_other'],
} as const;

export type BaseTrackKind = (typeof BASE_TRACK_KINDS)[number];
export type SplittableKind = (typeof SPLITTABLE_KINDS)[number];
type DetailTrackKind = (typeof DETAIL_TRACK_KINDS)[SplittableKind][number];
export type TrackKind = BaseTrackKind | DetailTrackKind;

export const TRACK_NAMES: Record<TrackKind, string> = {
  vocals: 'Vocals',
  drums: 'Drums',
  bass: 'Bass',
  guitar: 'Guitar',
  piano: 'Piano',
  other: 'Other',
  lead_vocal: 'Lead Vocal',
  back_vocal: 'Back Vocal',
  lead_guitar: 'Lead Guitar',
  acoustic_guitar: 'Acoustic Guitar',
  strings: 'Strings',
  synth: 'Synth',
  brass: 'Brass',
  sax: 'Saxophone',
  remaining_other: 'Remaining Other',
};

export interface Track {
  id: string;
  projectId: string;
  kind: TrackKind;
  parentTrackId: string | null;
  /** Relative to the documents directory. */
  fileUri: string;
  muted: boolean;
  solo: boolean;
  volume: number;
  showDetail: boolean;
}

export type TrackChanges = Partial<
  Pick<Track, 'muted' | 'solo' | 'volume' | 'showDetail'>
>;

export type ChangesByTrackId = Record<string, TrackChanges>;

export const DEFAULT_TRACK_MIX = { muted: false, solo: false, volume: 1 };

export function createTrack(
  fields: Pick<Track, 'projectId' | 'kind' | 'fileUri'> & Partial<Track>,
): Track {
  return {
    id: createId(),
    parentTrackId: null,
    showDetail: false,
    ...DEFAULT_TRACK_MIX,
    ...fields,
  };
}

/** Unchanged tracks keep their identity, so their mixer rows do not render again. */
export function applyTrackChanges(
  tracks: readonly Track[],
  changesById: ChangesByTrackId,
): Track[] {
  return tracks.map(track =>
    track.id in changesById ? { ...track, ...changesById[track.id] } : track,
  );
}

export function isSplittableKind(kind: TrackKind): kind is SplittableKind {
  return kind in DETAIL_TRACK_KINDS;
}

export function getBaseTracks(tracks: readonly Track[]): Track[] {
  return tracks.filter(track => track.parentTrackId === null);
}

export function getChildTracks(
  parent: Track,
  tracks: readonly Track[],
): Track[] {
  return tracks.filter(track => track.parentTrackId === parent.id);
}

/** Returns the kind of a base track, or the kind of a detail track's parent. */
export function getBaseKind(
  track: Track,
  tracks: readonly Track[],
): BaseTrackKind {
  const parent = tracks.find(({ id }) => id === track.parentTrackId);
  return (parent ?? track).kind as BaseTrackKind;
}

/** Both Guitar and Other have a "Remaining Other", so its label names the parent. */
export function getTrackLabel(track: Track, tracks: readonly Track[]): string {
  const name = TRACK_NAMES[track.kind];
  return track.kind === 'remaining_other'
    ? `${name} (${TRACK_NAMES[getBaseKind(track, tracks)]})`
    : name;
}
