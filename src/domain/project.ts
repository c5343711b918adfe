import type { ChordMode } from './chords';
import { createId } from './id';
import type { TimeRange } from './loops';
import { DEFAULT_SPEED_TRAINER, type SpeedTrainer } from './speedTrainer';

export const MAX_DURATION_MS = 20 * 60 * 1000;
export const MAX_TITLE_LENGTH = 120;

export type MediaType = 'audio' | 'video';
export type ProjectState = 'imported' | 'separating' | 'separated' | 'failed';

/** When a one-bar count-in plays: never, on play, or also before each loop repeat. */
export type CountInMode = 'off' | 'start' | 'everyRepeat';

/** File locations (`…Uri`) are relative to the documents directory, which iOS moves on update. */
export interface Project {
  id: string;
  title: string;
  sourceUri: string;
  sourceSizeBytes: number;
  thumbnailUri: string | null;
  /** A few levels from 0 to 1, drawn as the project's icon in the library. */
  previewLevels: number[];
  mediaType: MediaType;
  durationMs: number;
  /** Unix time in milliseconds, like every timestamp in the app. */
  createdAt: number;
  lastOpenedAt: number;
  state: ProjectState;
  progress: number;
  /** Why separation failed or, in the `imported` state, that it was interrupted. */
  errorMessage: string | null;

  playheadMs: number;
  speed: number;
  pitchSemitones: number;
  loopEnabled: boolean;
  activeLoopId: string | null;
  /** The unsaved A/B range. It is null while a saved loop is active. */
  selection: TimeRange | null;
  snapToBeats: boolean;
  clickEnabled: boolean;
  countInMode: CountInMode;
  speedTrainer: SpeedTrainer;

  analyzedAt: number | null;
  /** The detected key, such as "Bb major". */
  originalKey: string | null;
  /** The user's correction of `originalKey`. A new analysis leaves it unchanged. */
  correctedKey: string | null;
  displayKey: string | null;
  chordMode: ChordMode;
  matchPitch: boolean;
  capo: number;
}

export type ProjectChanges = Partial<Omit<Project, 'id'>>;

type RequiredProjectFields = Pick<
  Project,
  'title' | 'sourceUri' | 'sourceSizeBytes' | 'mediaType' | 'durationMs'
>;

/** Returns a project in the `imported` state, with defaults for the omitted fields. */
export function createProject(
  fields: RequiredProjectFields & Partial<Project>,
): Project {
  const now = Date.now();
  return {
    id: createId(),
    thumbnailUri: null,
    previewLevels: [],
    createdAt: now,
    lastOpenedAt: now,
    state: 'imported',
    progress: 0,
    errorMessage: null,
    playheadMs: 0,
    speed: 1,
    pitchSemitones: 0,
    loopEnabled: false,
    activeLoopId: null,
    selection: null,
    snapToBeats: true,
    clickEnabled: false,
    countInMode: 'off',
    speedTrainer: DEFAULT_SPEED_TRAINER,
    analyzedAt: null,
    originalKey: null,
    correctedKey: null,
    displayKey: null,
    chordMode: 'names',
    matchPitch: true,
    capo: 0,
    ...fields,
  };
}
