import { delay } from 'es-toolkit';
import {
  createJobControl,
  createSineWav,
  createTestServices,
  detectAudibleKinds,
  listFiles,
  readWavChannel,
  seedDetailSplit,
  seedSeparatedProject,
  waitUntil,
  writePickedFile,
} from '../../dev/testing';
import {
  listReferencedFiles,
  listStoredFiles,
  pauseCalls,
  pauseWrites,
} from '../../dev/testing/jobs';
import { UserError } from '../domain/errors';
import {
  EXPORTS_URI,
  getMixtureUri,
  resolveUri,
} from '../jobs/storage/projectFiles';
import { findModel } from './modelStore';
import { loadStores } from './stores';

let services;
let stores;
let projectId;
let tracks;

beforeEach(async () => {
  services = await createTestServices();
  ({ tracks } = await seedSeparatedProject(services, { durationMs: 1000 }));
  projectId = tracks[0].projectId;
  stores = await loadStores(services);
  await stores.project.getState().openProject(projectId);
});

const getJobState = () => stores.jobs.getState();
const pickFile = () =>
  writePickedFile(services.fileSystem, 'song.wav', createSineWav());
const importFile = file => getJobState().importFile(file, createJobControl());
const deleteProject = () => getJobState().deleteProject(projectId);
const separateProject = () => getJobState().separateProject(projectId);
const exportMix = () =>
  getJobState().exportProject({
    projectId,
    trackIds: [],
    mixdown: true,
    loopOnly: false,
    format: 'wav',
  });

/** Deletes the project during the job's first append, and returns the job's result. */
async function deleteDuringJob(startJob) {
  const { waitForPause, resumeWrites } = pauseWrites(services);
  const job = startJob();
  await waitForPause();
  const deletion = deleteProject();
  resumeWrites();
  await deletion;
  return job;
}

async function expectProjectDeleted() {
  expect(stores.library.getState().projects).toEqual([]);
  expect(stores.project.getState().status).toBe('closed');
  expect(getJobState().jobs).toEqual([]);
  expect(await stores.context.repository.listProjects()).toEqual([]);
  expect(await listStoredFiles(stores.context)).toEqual([]);
  expect(await listFiles(services.fileSystem.cacheDirectory)).toEqual([]);
}

describe('importFile', () => {
  test('adds the project to the top of the library, in the default chord mode', async () => {
    stores.settings.getState().updateSettings({ chordMode: 'numbers' });

    const { id } = await importFile(await pickFile());

    expect(stores.library.getState().projects[0]).toMatchObject({
      id,
      chordMode: 'numbers',
    });
  });

  test('a double tap imports once', async () => {
    const file = await pickFile();

    const [first, second] = await Promise.all([
      importFile(file),
      importFile(file),
    ]);

    expect(second).toBe(first);
  });

  test('reports an unexpected error as a UserError', async () => {
    const file = {
      name: 'song.wav',
      path: `${services.fileSystem.cacheDirectory}/missing.wav`,
    };

    await expect(importFile(file)).rejects.toThrow(UserError);
  });
});

describe('exportProject', () => {
  test('includes an edit that autosave has not stored yet', async () => {
    stores.project.getState().editTracks({ [tracks[2].id]: { solo: true } });

    await exportMix();

    const [path] = services.shareSheet.sharedFiles[0].paths;
    expect(
      detectAudibleKinds(await readWavChannel(services.fileSystem, path)),
    ).toEqual(['bass']);
  });

  test('a double tap shares once', async () => {
    await Promise.all([exportMix(), exportMix()]);

    expect(services.shareSheet.sharedFiles).toHaveLength(1);
  });

  test('does not wait for a model job', async () => {
    services.modelRuntime.loadBundledModel = () => new Promise(() => {});
    getJobState().analyzeProject(projectId);

    expect(await exportMix()).toBe(true);
  });
});

describe.each([
  ['a separation', separateProject],
  ['a detail split', () => getJobState().splitTrack(tracks[0])],
])('when %s replaces tracks during an export', (_name, startJob) => {
  let hasExported;

  beforeEach(async () => {
    const [leadVocal] = await seedDetailSplit(services, tracks[0]);
    await stores.project.getState().openProject(projectId);
    await stores.models.getState().downloadModel('vocals');
    const { waitForPause, resumeCalls } = pauseCalls(
      services.fileSystem,
      'makeDirectory',
      path => path.includes(EXPORTS_URI),
    );
    const exportResult = exportMix();
    await waitForPause();

    const job = startJob();
    await waitUntil(() =>
      stores.project.getState().tracks.every(({ id }) => id !== leadVocal.id),
    );
    // A job that does not wait for the export ends within this time.
    await Promise.race([job, delay(500)]);
    resumeCalls();
    [hasExported] = await Promise.all([exportResult, job]);
  });

  test('the export succeeds', () => {
    expect(hasExported).toBe(true);
  });

  test('the replaced files are deleted afterwards', async () => {
    expect(await listStoredFiles(stores.context)).toEqual(
      await listReferencedFiles(stores.context),
    );
  });
});

describe('deleteProject', () => {
  test('removes the project with its tracks and exported files', async () => {
    await exportMix();

    await deleteProject();

    await expectProjectDeleted();
  });

  test('leaves another project’s files', async () => {
    const { project } = await seedSeparatedProject(services, {
      durationMs: 100,
    });
    const otherFiles = (await listStoredFiles(stores.context)).filter(uri =>
      uri.includes(project.id),
    );

    await deleteProject();

    expect(await listStoredFiles(stores.context)).toEqual(otherFiles);
  });

  test('accepts a double tap', async () => {
    await Promise.all([deleteProject(), deleteProject()]);

    await expectProjectDeleted();
  });

  test('stops playback', async () => {
    stores.playback.getState().play();
    await services.audioOutput.advanceTime(200);

    await deleteProject();

    expect(stores.playback.getState()).toMatchObject({
      isPlaying: false,
      error: null,
    });
    await expectProjectDeleted();
  });

  test.each([
    ['a separation', separateProject],
    ['an export', exportMix],
  ])('cancels %s', async (_name, startJob) => {
    expect(await deleteDuringJob(startJob)).toBe(false);

    await expectProjectDeleted();
  });

  test('cancels a detail split, and keeps only its model', async () => {
    await stores.models.getState().downloadModel('vocals');

    expect(
      await deleteDuringJob(() => getJobState().splitTrack(tracks[0])),
    ).toBe(false);

    expect(await listStoredFiles(stores.context)).toEqual([
      findModel(stores.models.getState(), 'vocals').localPath,
    ]);
  });

  test('refuses a job that is started during the deletion', async () => {
    const deletion = deleteProject();

    expect(await separateProject()).toBe(false);

    await deletion;
    await expectProjectDeleted();
  });

  test('frees space for the transaction on a full disk', async () => {
    const { fileSystem, database, device } = services;
    const { executeTransaction } = database;
    device.freeBytes = 0;
    database.executeTransaction = async statements =>
      (await fileSystem.exists(
        resolveUri(fileSystem, getMixtureUri(projectId)),
      ))
        ? Promise.reject(new Error('database or disk is full'))
        : executeTransaction(statements);

    await deleteProject();

    await expectProjectDeleted();
  });
});
