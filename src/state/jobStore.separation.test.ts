import {
  createTestServices,
  seedImportedProject,
  waitUntil,
} from '../../dev/testing';
import {
  injectFault,
  listReferencedFiles,
  listStoredFiles,
  pauseWrites,
} from '../../dev/testing/jobs';
import { BASE_TRACK_KINDS } from '../domain/tracks';
import { getMixtureUri, resolveUri } from '../jobs/storage/projectFiles';
import { findJob, TRACK_LEVEL_COUNT } from './jobStore';
import { findProject } from './libraryStore';
import { loadStores } from './stores';

let services;
let stores;
let projectId;

beforeEach(async () => {
  services = await createTestServices();
});

/** By default the project counts as analysed, so that no analysis follows. */
async function openImportedProject(fields = {}) {
  projectId = (
    await seedImportedProject(services, { analyzedAt: 1, ...fields })
  ).id;
  stores = await loadStores(services);
  await stores.project.getState().openProject(projectId);
}

const getJobState = () => stores.jobs.getState();
const separateProject = (id = projectId) => getJobState().separateProject(id);
const removeFile = uri =>
  services.fileSystem.removePath(resolveUri(services.fileSystem, uri));

/** Checks both the library and the database. */
async function expectProject(fields, id = projectId) {
  expect(findProject(stores.library.getState(), id)).toMatchObject(fields);
  expect(await stores.context.repository.getProject(id)).toMatchObject(fields);
}

async function expectFilesToMatchRows() {
  expect(await listStoredFiles(stores.context)).toEqual(
    await listReferencedFiles(stores.context),
  );
}

test('separation gives the open project six tracks', async () => {
  await openImportedProject();

  expect(await separateProject()).toBe(true);

  await expectProject({ state: 'separated', progress: 1 });
  expect(stores.project.getState().tracks.map(({ kind }) => kind)).toEqual(
    BASE_TRACK_KINDS,
  );
  expect(getJobState().jobs).toEqual([]);
});

test('the job reports progress, time left and track levels', async () => {
  await openImportedProject({ durationMs: 18800 });
  const reports = [];
  stores.jobs.subscribe(state => reports.push(...state.jobs));

  await separateProject();

  const report = reports.find(({ progress }) => progress === 0.5);
  expect(report).toMatchObject({
    status: 'running',
    remainingMs: expect.any(Number),
  });
  expect(report.trackLevels.bass).toHaveLength(TRACK_LEVEL_COUNT / 2);
});

test('separation continues after the project is closed', async () => {
  await openImportedProject();

  const separation = separateProject();
  stores.project.getState().closeProject();
  await separation;

  await expectProject({ state: 'separated' });
});

test('a double tap separates once', async () => {
  await openImportedProject();

  expect(await Promise.all([separateProject(), separateProject()])).toEqual([
    true,
    false,
  ]);
});

test('cancelling returns to imported and deletes the partial files', async () => {
  await openImportedProject();
  const { waitForPause, resumeWrites } = pauseWrites(services);
  const separation = separateProject();
  await waitForPause();
  await expectProject({ state: 'separating' });

  getJobState().cancelJob(getJobState().jobs[0].id);
  resumeWrites();

  expect(await separation).toBe(false);
  expect(getJobState().jobs).toEqual([]);
  await expectProject({ state: 'imported', errorMessage: null });
  await expectFilesToMatchRows();
});

test.each([
  ['8 times the source', 100e6, 799e6],
  ['the six tracks', 1000, 3e6],
])(
  'fails without free space for %s',
  async (_name, sourceSizeBytes, freeBytes) => {
    await openImportedProject({ sourceSizeBytes });
    services.device.freeBytes = freeBytes;

    expect(await separateProject()).toBe(false);

    await expectProject({
      state: 'failed',
      errorMessage: 'Not enough storage',
    });
    expect(getJobState().jobs[0].error.detail).toMatch(/Free up [\d.]+ [kM]B/);
  },
);

test('a disk that fills during separation is reported as such', async () => {
  await openImportedProject();
  injectFault(services, 'fullDisk', 10);

  await separateProject();

  expect(stores.project.getState().getProject()).toMatchObject({
    state: 'failed',
    errorMessage: 'Not enough storage',
  });
});

describe('after a model error', () => {
  beforeEach(async () => {
    await openImportedProject();
    jest
      .spyOn(services.modelRuntime, 'loadBundledModel')
      .mockRejectedValueOnce(new Error('allocation failed'));
    await separateProject();
  });

  test('the project and its job have failed', async () => {
    await expectProject({ state: 'failed', errorMessage: 'Separation failed' });
    expect(getJobState().jobs).toMatchObject([{ status: 'failed' }]);
  });

  test('a retry replaces the failed job', async () => {
    await separateProject();

    await expectProject({ state: 'separated', errorMessage: null });
    expect(getJobState().jobs).toEqual([]);
  });

  test('cancelling dismisses the job', () => {
    getJobState().cancelJob(getJobState().jobs[0].id);

    expect(getJobState().jobs).toEqual([]);
  });
});

test('separating again replaces a lost track file and keeps the mix', async () => {
  await openImportedProject();
  await separateProject();
  const [vocals] = stores.project.getState().tracks;
  stores.project.getState().editTracks({ [vocals.id]: { muted: true } });
  await removeFile(vocals.fileUri);

  await separateProject();

  expect(stores.project.getState().tracks[0]).toMatchObject({
    kind: 'vocals',
    muted: true,
  });
  await expectFilesToMatchRows();
});

test('a lost mixture is decoded again from the source', async () => {
  await openImportedProject();
  await removeFile(getMixtureUri(projectId));

  expect(await separateProject()).toBe(true);

  await expectFilesToMatchRows();
});

test('a project with no audio left says so', async () => {
  await openImportedProject();
  await Promise.all((await listStoredFiles(stores.context)).map(removeFile));

  await separateProject();

  await expectProject({
    state: 'failed',
    errorMessage: 'This song’s audio is missing',
  });
});

test('an interrupted separation is reported when the app starts on a full disk', async () => {
  await seedImportedProject(services, { state: 'separating' });
  injectFault(services, 'fullDisk', 0);

  const { library } = await loadStores(services);

  expect(library.getState().projects).toMatchObject([
    { state: 'imported', errorMessage: 'Separation interrupted' },
  ]);
});

test('analysis follows the separation of an unanalysed project', async () => {
  await openImportedProject({ analyzedAt: null });

  await separateProject();
  await waitUntil(() => getJobState().jobs.length === 0);

  await expectProject({ analyzedAt: expect.any(Number) });
});

test('a failed analysis leaves the separation intact', async () => {
  await openImportedProject({ analyzedAt: null });
  const { loadBundledModel } = services.modelRuntime;
  services.modelRuntime.loadBundledModel = name =>
    name === 'base'
      ? loadBundledModel(name)
      : Promise.reject(new Error('allocation failed'));

  await separateProject();
  await waitUntil(
    () => findJob(getJobState(), projectId, 'analysis').status === 'failed',
  );

  await expectProject({
    state: 'separated',
    errorMessage: null,
    analyzedAt: null,
  });
});
