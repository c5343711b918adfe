import { range } from 'es-toolkit';
import { openMemoryDatabase } from '../../dev/node/database';
import { createProject } from '../domain/project';
import { createTrack } from '../domain/tracks';
import { PAGE_ROW_COUNT } from './connection';
import { openRepository } from './repository';
import * as tables from './tables';

const PROJECT = createProject({
  title: 'Rock ’n’ "Roll"; 100% 🎸',
  sourceUri: 'projects/1/source.mp3',
  sourceSizeBytes: 3e6,
  mediaType: 'audio',
  durationMs: 180000,
  previewLevels: [0.25, 1],
  selection: { startMs: 1000, endMs: 9000 },
});
const projectId = PROJECT.id;
const GUITAR = createTrack({
  projectId,
  kind: 'guitar',
  fileUri: 'guitar.wav',
});
const CHORD = { root: 'F', quality: '7', bass: null };
const CORRECTION = {
  ...CHORD,
  id: 'correction',
  projectId,
  startMs: 0,
  endMs: 500,
};
const LOOP = {
  id: 'loop',
  projectId,
  name: 'Solo',
  startMs: 0,
  endMs: 8000,
  speedOverride: 0.75,
  sortIndex: 0,
};
const MODEL = {
  id: 'guitar',
  targets: ['guitar'],
  version: '1',
  sizeBytes: 1,
  sha256: 'ab',
  localPath: null,
  status: 'absent',
};
const EXPORT_JOB = {
  id: 'export',
  projectId,
  trackIds: [GUITAR.id],
  mixdown: false,
  loopOnly: false,
  format: 'wav',
  status: 'rendering',
  outputUri: 'exports/1',
};

const createAnalysis = beatCount => ({
  key: 'Bb major',
  beats: range(beatCount).map(index => ({
    ...CHORD,
    timeMs: index * 500,
    beatInBar: (index % 4) + 1,
  })),
});

const createChild = () =>
  createTrack({
    projectId,
    kind: 'lead_guitar',
    fileUri: 'lead.wav',
    parentTrackId: GUITAR.id,
  });

let database;
let repository;

beforeEach(async () => {
  database = await openMemoryDatabase();
  repository = await openRepository(database);
  await repository.addProject(PROJECT);
});

test('a project is read back unchanged', async () => {
  expect(await repository.getProject(projectId)).toEqual(PROJECT);
});

test('lists the newest project first', async () => {
  const newer = { ...PROJECT, id: 'newer', createdAt: PROJECT.createdAt + 1 };
  await repository.addProject(newer);

  expect(await repository.listProjects()).toEqual([newer, PROJECT]);
});

test('saves edits to the project, its tracks and its loops together', async () => {
  await repository.saveSeparation(projectId, [GUITAR]);

  await repository.saveEdits(projectId, {
    project: { speed: 0.75, selection: null },
    tracks: { [GUITAR.id]: { muted: true } },
    loops: [LOOP],
  });

  expect(await repository.getProject(projectId)).toMatchObject({
    speed: 0.75,
    selection: null,
    title: PROJECT.title,
  });
  expect(await repository.listTracks(projectId)).toEqual([
    { ...GUITAR, muted: true },
  ]);
  expect(await repository.listLoops(projectId)).toEqual([LOOP]);
});

test('an empty change is accepted', async () => {
  await repository.saveEdits(projectId, { project: {} });

  expect(await repository.getProject(projectId)).toEqual(PROJECT);
});

test('a failed save changes nothing', async () => {
  await repository.saveEdits(projectId, { loops: [LOOP] });

  await expect(
    repository.saveEdits(projectId, {
      project: { speed: 0.5 },
      loops: [{ ...LOOP, name: null }],
    }),
  ).rejects.toThrow();

  expect(await repository.getProject(projectId)).toEqual(PROJECT);
  expect(await repository.listLoops(projectId)).toEqual([LOOP]);
});

test('a second detail split replaces the children', async () => {
  const newChild = createChild();
  await repository.saveSeparation(projectId, [GUITAR]);
  await repository.saveDetailSplit(GUITAR, [createChild()]);

  await repository.saveDetailSplit(GUITAR, [newChild]);

  expect(await repository.listTracks(projectId)).toEqual([
    { ...GUITAR, showDetail: true },
    newChild,
  ]);
});

test('stores more beats than one statement has parameters for', async () => {
  await repository.saveAnalysis(projectId, createAnalysis(4800));

  const events = await repository.listChordEvents(projectId);
  expect(events.map(({ beatIndex }) => beatIndex)).toEqual(range(4800));
});

test('a read of several pages does not see a later write', async () => {
  await repository.saveAnalysis(projectId, createAnalysis(2 * PAGE_ROW_COUNT));

  const [events] = await Promise.all([
    repository.listChordEvents(projectId),
    repository.saveAnalysis(projectId, createAnalysis(4)),
  ]);

  expect(events).toHaveLength(2 * PAGE_ROW_COUNT);
});

test('a new analysis replaces the chords and keeps the corrections', async () => {
  await repository.saveAnalysis(projectId, createAnalysis(8));
  await repository.saveEdits(projectId, { corrections: [CORRECTION] });

  await repository.saveAnalysis(projectId, createAnalysis(4));

  expect(await repository.listChordEvents(projectId)).toHaveLength(4);
  expect(await repository.listCorrections(projectId)).toEqual([CORRECTION]);
});

test('deleting a project deletes all of its rows', async () => {
  await repository.saveSeparation(projectId, [GUITAR]);
  await repository.saveDetailSplit(GUITAR, [createChild()]);
  await repository.saveAnalysis(projectId, createAnalysis(4));
  await repository.saveEdits(projectId, {
    loops: [LOOP],
    corrections: [CORRECTION],
  });
  await repository.saveExportJob(EXPORT_JOB);

  await repository.deleteProject(projectId);

  for (const { name } of Object.values(tables)) {
    expect(await database.execute({ sql: `SELECT * FROM ${name}` })).toEqual(
      [],
    );
  }
});

test('lists the newest history first', async () => {
  await repository.addHistoryEntry(projectId, 'opened');
  await repository.saveSeparation(projectId, [GUITAR]);
  await repository.addHistoryEntry(projectId, 'exported');

  expect(await repository.listHistory(2)).toMatchObject([
    { action: 'exported' },
    { action: 'separated' },
  ]);
});

test('clearing the history keeps the projects', async () => {
  await repository.addHistoryEntry(projectId, 'opened');

  await repository.clearHistory();

  expect(await repository.listHistory(10)).toEqual([]);
  expect(await repository.listProjectIds()).toEqual([projectId]);
});

test('a new model list replaces every row but those of downloaded models', async () => {
  const downloaded = {
    ...MODEL,
    status: 'ready',
    localPath: 'models/1.tflite',
  };
  const added = { ...MODEL, id: 'vocals' };
  await repository.saveDetailModels([
    downloaded,
    { ...MODEL, id: 'withdrawn' },
  ]);

  await repository.replaceAvailableModels([{ ...MODEL, version: '2' }, added]);

  expect(await repository.listDetailModels()).toEqual([downloaded, added]);
});

test('resetting marks an unfinished export as failed', async () => {
  await repository.saveExportJob(EXPORT_JOB);

  await repository.resetExportJobs();

  expect(
    await database.execute({ sql: 'SELECT status, outputUri FROM exportJobs' }),
  ).toEqual([{ status: 'failed', outputUri: null }]);
});
