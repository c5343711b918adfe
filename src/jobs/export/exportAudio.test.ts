import { rm, truncate } from 'node:fs/promises';
import { basename } from 'node:path';
import { keyBy } from 'es-toolkit';
import {
  createJobControl,
  createTestContext,
  detectAudibleKinds,
  listFiles,
  measureToneLevel,
  readWavChannel,
  seedDetailSplit,
  seedImportedProject,
  seedSeparatedProject,
  TRACK_FREQUENCIES,
} from '../../../dev/testing';
import { measureFrequency } from '../../../dev/testing/audio';
import { convertMsToFrames } from '../../audio/pcm';
import { CancellationError } from '../../domain/errors';
import { BASE_TRACK_KINDS } from '../../domain/tracks';
import { deleteProject } from '../storage/deleteProject';
import { exportAudio } from './exportAudio';
import { estimateExportSize } from './exportPlan';
import { resolveUri } from '../storage/projectFiles';

let services;
let repository;
let project;
let tracks;

beforeEach(async () => {
  ({ services, repository } = await createTestContext());
  const seeded = await seedSeparatedProject(services, { durationMs: 3000 });
  project = seeded.project;
  tracks = keyBy(seeded.tracks, ({ kind }) => kind);
});

function createRequest({ trackIds = [], ...fields } = {}) {
  return {
    projectId: project.id,
    trackIds,
    mixdown: trackIds.length === 0,
    loopOnly: false,
    format: 'wav',
    ...fields,
  };
}

/** Returns the shared paths. */
async function runExport(fields, control = createJobControl()) {
  await exportAudio({ services, repository }, createRequest(fields), control);
  return services.shareSheet.sharedFiles.at(-1).paths;
}

async function exportWavChannel(fields) {
  const [path] = await runExport(fields);
  return readWavChannel(services.fileSystem, path);
}

const saveEdits = edits => repository.saveEdits(project.id, edits);
const listCacheFiles = () => listFiles(services.fileSystem.cacheDirectory);
const listJobRows = () =>
  services.database.execute({ sql: 'SELECT * FROM exportJobs' });

test('the current mix with vocals muted is shared as an M4A file without vocals', async () => {
  await saveEdits({ tracks: { [tracks.vocals.id]: { muted: true } } });

  const [path] = await runExport({ format: 'm4a' });

  const { channels } = await services.audioDecoder.decodeFile(path);
  expect(detectAudibleKinds(channels[0])).toEqual([
    'drums',
    'bass',
    'guitar',
    'piano',
    'other',
  ]);
  expect(services.shareSheet.sharedFiles[0].mimeType).toBe('audio/mp4');
  expect(await listCacheFiles()).toEqual([
    expect.stringMatching(/\/Test Song - Mix\.m4a$/),
  ]);
});

test('the mix applies solo and volume', async () => {
  await saveEdits({
    tracks: { [tracks.bass.id]: { solo: true, volume: 1.5 } },
  });

  const output = await exportWavChannel();

  expect(detectAudibleKinds(output)).toEqual(['bass']);
  expect(measureToneLevel(output, TRACK_FREQUENCIES.bass)).toBeCloseTo(0.15, 3);
});

test('the mix applies speed and pitch', async () => {
  await saveEdits({
    project: { speed: 0.5, pitchSemitones: -2 },
    tracks: { [tracks.vocals.id]: { solo: true } },
  });

  const output = await exportWavChannel();

  expect(output).toHaveLength(convertMsToFrames(6000));
  expect(measureFrequency(output)).toBeCloseTo(392, 0);
});

test('an unseparated project exports its song', async () => {
  const { id } = await seedImportedProject(services);

  const output = await exportWavChannel({ projectId: id });

  expect(detectAudibleKinds(output)).toEqual(BASE_TRACK_KINDS);
});

test.each(['wav', 'm4a'])(
  'a track exported as %s ignores the mix, speed and pitch',
  async format => {
    await saveEdits({
      project: { speed: 0.5, pitchSemitones: 5 },
      tracks: { [tracks.bass.id]: { muted: true, volume: 0.2 } },
    });

    const [path] = await runExport({ trackIds: [tracks.bass.id], format });

    const { channels } = await services.audioDecoder.decodeFile(path);
    expect(basename(path)).toBe(`Test Song - Bass.${format}`);
    expect(measureToneLevel(channels[0], TRACK_FREQUENCIES.bass)).toBeCloseTo(
      0.1,
      2,
    );
  },
);

test('the two Remaining Other tracks get different names', async () => {
  const children = [
    ...(await seedDetailSplit(services, tracks.guitar)),
    ...(await seedDetailSplit(services, tracks.other)),
  ];
  const trackIds = children
    .filter(({ kind }) => kind === 'remaining_other')
    .map(({ id }) => id);

  const paths = await runExport({ trackIds });

  expect(paths.map(path => basename(path))).toEqual([
    'Test Song - Remaining Other (Guitar).wav',
    'Test Song - Remaining Other (Other).wav',
  ]);
});

test('a loop is exported under its name, at its own speed, with the estimated size', async () => {
  const loop = {
    id: 'loop',
    projectId: project.id,
    name: 'Solo',
    startMs: 1000,
    endMs: 1600,
    speedOverride: 0.5,
    sortIndex: 0,
  };
  await saveEdits({ loops: [loop], project: { activeLoopId: loop.id } });

  const [path] = await runExport({ loopOnly: true });

  expect(basename(path)).toBe('Test Song - Mix - Solo.wav');
  expect(await readWavChannel(services.fileSystem, path)).toHaveLength(
    convertMsToFrames(1200),
  );
  expect(await services.fileSystem.getFileSize(path)).toBe(
    estimateExportSize(
      createRequest({ loopOnly: true }),
      await repository.getProject(project.id),
      [loop],
    ),
  );
});

test('an export is recorded as a job and in the history', async () => {
  const [path] = await runExport();

  const [row] = await listJobRows();
  expect(row.status).toBe('done');
  expect(path).toContain(
    `${services.fileSystem.cacheDirectory}/${row.outputUri}/`,
  );
  expect(await repository.listHistory(1)).toMatchObject([
    { action: 'exported' },
  ]);
});

test('an export deletes the files of the previous one', async () => {
  await runExport();

  await runExport({ trackIds: [tracks.drums.id] });

  expect(await listCacheFiles()).toEqual([expect.stringContaining('Drums')]);
});

test('the free space must also hold the WAV file from which an M4A file is encoded', async () => {
  services.device.freeBytes =
    estimateExportSize(createRequest({ format: 'm4a' }), project, []) + 1000;

  await expect(runExport({ format: 'm4a' })).rejects.toThrow(
    'Not enough storage',
  );
  expect(await listCacheFiles()).toEqual([]);
});

test('a disk that fills while the export is recorded is reported as full', async () => {
  jest.spyOn(repository, 'addHistoryEntry').mockImplementation(async () => {
    services.device.freeBytes = 0;
    throw new Error('database or disk is full');
  });

  await expect(runExport()).rejects.toThrow('Not enough storage');
});

test('deleting the project deletes its exported files', async () => {
  await runExport();

  await deleteProject({ services, repository }, project.id);

  expect(await listCacheFiles()).toEqual([]);
});

test.each([0.3, 1])(
  'cancelling at progress %f leaves no file and shares nothing',
  async threshold => {
    const controller = new AbortController();
    const control = {
      signal: controller.signal,
      onProgress: progress => progress >= threshold && controller.abort(),
    };

    await expect(runExport({}, control)).rejects.toThrow(CancellationError);
    expect(await listCacheFiles()).toEqual([]);
    expect(services.shareSheet.sharedFiles).toEqual([]);
  },
);

test.each([
  ['fileSystem', 'appendBytes'],
  ['m4aEncoder', 'encodeM4a'],
  ['shareSheet', 'shareFiles'],
])(
  'a failure of %s.%s leaves no file and marks the job failed',
  async (serviceName, methodName) => {
    jest
      .spyOn(services[serviceName], methodName)
      .mockRejectedValue(new Error('injected'));

    await expect(runExport({ format: 'm4a' })).rejects.toThrow('injected');
    expect(await listCacheFiles()).toEqual([]);
    expect(await listJobRows()).toMatchObject([
      { status: 'failed', outputUri: null },
    ]);
  },
);

test.each([
  ['missing', path => rm(path)],
  ['truncated', path => truncate(path, 1000)],
])(
  'a %s track file is reported by name, and leaves no other file',
  async (_name, damageFile) => {
    await damageFile(resolveUri(services.fileSystem, tracks.bass.fileUri));

    await expect(
      runExport({ trackIds: [tracks.vocals.id, tracks.bass.id] }),
    ).rejects.toThrow('The Bass track can’t be read');
    expect(await listCacheFiles()).toEqual([]);
  },
);

test('a silent mix is refused', async () => {
  await saveEdits({ tracks: { [tracks.bass.id]: { solo: true, volume: 0 } } });

  await expect(runExport()).rejects.toThrow('The mix is silent');
});

test('a track that no longer exists is refused', async () => {
  await expect(runExport({ trackIds: ['replaced'] })).rejects.toThrow(
    'no longer available',
  );
});
