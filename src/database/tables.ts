import type { ChordCorrection, ChordEvent } from '../domain/chords';
import type { DetailModel } from '../domain/detailModel';
import type { ExportJob } from '../domain/exportJob';
import type { HistoryEntry } from '../domain/history';
import type { LoopSegment } from '../domain/loops';
import type { Project } from '../domain/project';
import type { Track } from '../domain/tracks';
import { defineTable } from './table';

export const projectTable = defineTable<Project>('projects', {
  id: 'scalar',
  title: 'scalar',
  sourceUri: 'scalar',
  sourceSizeBytes: 'scalar',
  thumbnailUri: 'scalar',
  previewLevels: 'json',
  mediaType: 'scalar',
  durationMs: 'scalar',
  createdAt: 'scalar',
  lastOpenedAt: 'scalar',
  state: 'scalar',
  progress: 'scalar',
  errorMessage: 'scalar',
  playheadMs: 'scalar',
  speed: 'scalar',
  pitchSemitones: 'scalar',
  loopEnabled: 'boolean',
  activeLoopId: 'scalar',
  selection: 'json',
  snapToBeats: 'boolean',
  clickEnabled: 'boolean',
  countInMode: 'scalar',
  speedTrainer: 'json',
  analyzedAt: 'scalar',
  originalKey: 'scalar',
  correctedKey: 'scalar',
  displayKey: 'scalar',
  chordMode: 'scalar',
  matchPitch: 'boolean',
  capo: 'scalar',
});

export const trackTable = defineTable<Track>('tracks', {
  id: 'scalar',
  projectId: 'scalar',
  kind: 'scalar',
  parentTrackId: 'scalar',
  fileUri: 'scalar',
  muted: 'boolean',
  solo: 'boolean',
  volume: 'scalar',
  showDetail: 'boolean',
});

export const loopTable = defineTable<LoopSegment>('loops', {
  id: 'scalar',
  projectId: 'scalar',
  name: 'scalar',
  startMs: 'scalar',
  endMs: 'scalar',
  speedOverride: 'scalar',
  sortIndex: 'scalar',
});

export const chordEventTable = defineTable<ChordEvent>('chordEvents', {
  id: 'scalar',
  projectId: 'scalar',
  beatIndex: 'scalar',
  beatInBar: 'scalar',
  timeMs: 'scalar',
  root: 'scalar',
  quality: 'scalar',
  bass: 'scalar',
});

export const correctionTable = defineTable<ChordCorrection>(
  'chordCorrections',
  {
    id: 'scalar',
    projectId: 'scalar',
    startMs: 'scalar',
    endMs: 'scalar',
    root: 'scalar',
    quality: 'scalar',
    bass: 'scalar',
  },
);

export const detailModelTable = defineTable<DetailModel>('detailModels', {
  id: 'scalar',
  targets: 'json',
  version: 'scalar',
  sizeBytes: 'scalar',
  sha256: 'scalar',
  localPath: 'scalar',
  status: 'scalar',
});

export const historyTable = defineTable<HistoryEntry>('historyEntries', {
  id: 'scalar',
  projectId: 'scalar',
  action: 'scalar',
  at: 'scalar',
});

export const exportJobTable = defineTable<ExportJob>('exportJobs', {
  id: 'scalar',
  projectId: 'scalar',
  trackIds: 'json',
  mixdown: 'boolean',
  loopOnly: 'boolean',
  format: 'scalar',
  status: 'scalar',
  outputUri: 'scalar',
});
