import type { Analysis, ChordCorrection } from '../domain/chords';
import type { DetailModel } from '../domain/detailModel';
import type { ExportJob } from '../domain/exportJob';
import type { HistoryAction } from '../domain/history';
import { createId } from '../domain/id';
import type { LoopSegment } from '../domain/loops';
import type { Project, ProjectChanges } from '../domain/project';
import type { Track, TrackChanges } from '../domain/tracks';
import type { Database, SqlStatement } from '../services/database';
import { createConnection, type Connection } from './connection';
import { migrateDatabase } from './migrations';
import type { Table } from './table';
import {
  chordEventTable,
  correctionTable,
  detailModelTable,
  exportJobTable,
  historyTable,
  loopTable,
  projectTable,
  trackTable,
} from './tables';

/** The user's unsaved changes to one project. A list replaces the stored list. */
export interface ProjectEdits {
  project?: ProjectChanges;
  /** By track ID. */
  tracks?: Record<string, TrackChanges>;
  loops?: readonly LoopSegment[];
  corrections?: readonly ChordCorrection[];
}

export type Repository = ReturnType<typeof createRepository>;

export async function openRepository(database: Database): Promise<Repository> {
  await database.execute({ sql: 'PRAGMA foreign_keys = ON' });
  await migrateDatabase(database);
  return createRepository(createConnection(database));
}

function createRepository({
  selectRecords,
  selectRecordsInPages,
  selectColumn,
  commitStatements,
}: Connection) {
  const selectByProject = <T>(
    table: Table<T>,
    projectId: string,
    orderColumn: string,
  ) =>
    selectRecords(table, `WHERE projectId = ? ORDER BY ${orderColumn}`, [
      projectId,
    ]);

  return {
    listProjects: () => selectRecords(projectTable, 'ORDER BY createdAt DESC'),

    listProjectIds: () => selectColumn(projectTable, 'id'),

    listSeparatingProjects: () =>
      selectRecords(projectTable, "WHERE state = 'separating'"),

    async getProject(projectId: string): Promise<Project> {
      const [project] = await selectRecords(projectTable, 'WHERE id = ?', [
        projectId,
      ]);
      if (project === undefined) {
        throw new RangeError(`projectId ${projectId} matches no project`);
      }
      return project;
    },

    addProject: (project: Project) =>
      commitStatements(projectTable.buildUpserts([project])),

    updateProject: (projectId: string, changes: ProjectChanges) =>
      commitStatements([projectTable.buildUpdate(projectId, changes)]),

    /** Also deletes the project's tracks, loops, chords, history and export jobs. */
    deleteProject: (projectId: string) =>
      commitStatements([projectTable.buildDelete('id', projectId)]),

    saveEdits: (
      projectId: string,
      { project, tracks = {}, loops, corrections }: ProjectEdits,
    ) =>
      commitStatements([
        ...(project ? [projectTable.buildUpdate(projectId, project)] : []),
        ...Object.entries(tracks).map(([trackId, changes]) =>
          trackTable.buildUpdate(trackId, changes),
        ),
        ...(loops ? buildReplacement(loopTable, projectId, loops) : []),
        ...(corrections
          ? buildReplacement(correctionTable, projectId, corrections)
          : []),
      ]),

    /** Returns the tracks in insertion order, which is mixer order among siblings. */
    listTracks: (projectId: string) =>
      selectByProject(trackTable, projectId, 'rowid'),

    /** Returns the `fileUri` of every project's tracks. */
    listTrackFileUris: () => selectColumn(trackTable, 'fileUri'),

    /** Replaces the project's tracks and marks it separated. */
    saveSeparation: (projectId: string, tracks: readonly Track[]) =>
      commitStatements([
        ...buildReplacement(trackTable, projectId, tracks),
        projectTable.buildUpdate(projectId, {
          state: 'separated',
          progress: 1,
          errorMessage: null,
        }),
        ...buildHistoryInsert(projectId, 'separated'),
      ]),

    /** Replaces the children of `parent` and shows them in the mix. */
    saveDetailSplit: (parent: Track, children: readonly Track[]) =>
      commitStatements([
        trackTable.buildDelete('parentTrackId', parent.id),
        ...trackTable.buildUpserts(children),
        trackTable.buildUpdate(parent.id, { showDetail: true }),
        ...buildHistoryInsert(parent.projectId, 'detail_split'),
      ]),

    listLoops: (projectId: string) =>
      selectByProject(loopTable, projectId, 'sortIndex'),

    listChordEvents: (projectId: string) =>
      selectRecordsInPages(
        chordEventTable,
        'WHERE projectId = ? ORDER BY beatIndex',
        [projectId],
      ),

    listCorrections: (projectId: string) =>
      selectByProject(correctionTable, projectId, 'startMs'),

    /** Replaces the detected chords and key. Corrections are unchanged. */
    saveAnalysis: (projectId: string, { key, beats }: Analysis) =>
      commitStatements([
        ...buildReplacement(
          chordEventTable,
          projectId,
          beats.map((beat, beatIndex) => ({
            id: `${projectId}.${beatIndex}`,
            projectId,
            beatIndex,
            timeMs: beat.timeMs,
            beatInBar: beat.beatInBar,
            root: beat.root,
            quality: beat.quality,
            bass: beat.bass,
          })),
        ),
        projectTable.buildUpdate(projectId, {
          originalKey: key,
          analyzedAt: Date.now(),
        }),
      ]),

    listDetailModels: () => selectRecords(detailModelTable, 'ORDER BY id'),

    saveDetailModels: (models: readonly DetailModel[]) =>
      commitStatements(detailModelTable.buildUpserts(models)),

    /** Replaces the list of models. The rows of downloaded models stay as they are. */
    replaceAvailableModels: (models: readonly DetailModel[]) =>
      commitStatements([
        { sql: `DELETE FROM ${detailModelTable.name} WHERE status <> 'ready'` },
        ...detailModelTable.buildInserts(models),
      ]),

    /** Returns the newest entries first. */
    listHistory: (maxRowCount: number) =>
      selectRecords(historyTable, 'ORDER BY rowid DESC LIMIT ?', [maxRowCount]),

    addHistoryEntry: (projectId: string, action: HistoryAction) =>
      commitStatements(buildHistoryInsert(projectId, action)),

    clearHistory: () =>
      commitStatements([{ sql: `DELETE FROM ${historyTable.name}` }]),

    saveExportJob: (job: ExportJob) =>
      commitStatements(exportJobTable.buildUpserts([job])),

    /** Records that no export is rendering and that no rendered file exists. */
    resetExportJobs: () =>
      commitStatements([
        {
          sql: `UPDATE ${exportJobTable.name} SET status = 'failed' WHERE status = 'rendering'`,
        },
        {
          sql: `UPDATE ${exportJobTable.name} SET outputUri = NULL WHERE outputUri IS NOT NULL`,
        },
      ]),
  };
}

function buildReplacement<T extends { projectId: string }>(
  table: Table<T>,
  projectId: string,
  records: readonly T[],
): SqlStatement[] {
  return [
    table.buildDelete('projectId', projectId),
    ...table.buildUpserts(records),
  ];
}

function buildHistoryInsert(
  projectId: string,
  action: HistoryAction,
): SqlStatement[] {
  return historyTable.buildUpserts([
    { id: createId(), projectId, action, at: Date.now() },
  ]);
}
