import { isEqual, omit } from 'es-toolkit';
import { truncate } from 'node:fs/promises';
import { getDetailModelPath } from '../../dev/modelHost/manifest';
import {
  createJobControl,
  createSineWav,
  createTestContext,
  createTestServices,
  listFiles,
  publishModelUpdate,
  seedDetailSplit,
  seedImportedProject,
  seedSeparatedProject,
  writePickedFile,
} from '../../dev/testing';
import { createChart, parseChord } from '../../dev/testing/charts';
import {
  FAULT_KINDS,
  injectFault,
  listReferencedFiles,
  listStoredFiles,
} from '../../dev/testing/jobs';
import { convertMsToFrames } from '../audio/pcm';
import { openWavReader } from '../audio/wav';
import { resolveUri } from '../jobs/storage/projectFiles';
import { RANGE_SIZE_BYTES } from '../network/httpModelSource';
import { findUpdate } from './modelStore';
import { loadStores } from './stores';

const SEED_FIELDS = { title: 'Seeded', durationMs: 300, speed: 0.75 };
const RANGE = { startMs: 0, endMs: 300 };
const LOOP = {
  ...RANGE,
  id: 'loop',
  name: 'Solo',
  speedOverride: 0.5,
  sortIndex: 0,
};
const CORRECTION = { ...RANGE, ...parseChord('A:min7'), id: 'correction' };

const seedSeparated = services => seedSeparatedProject(services, SEED_FIELDS);
// Each range is one write, and each write takes one run.
const seedSmallModel = ({ modelHost }) =>
  truncate(
    getDetailModelPath(modelHost.modelDirectory, 'guitar'),
    2.5 * RANGE_SIZE_BYTES,
  );
const getProjectId = ({ library }) => library.getState().projects[0].id;
const prepareSeparation = stores => () =>
  stores.jobs.getState().separateProject(getProjectId(stores));

/** `prepare` returns the operation whose writes are made to fail. */
const OPERATIONS = {
  import: {
    seed: seedSeparated,
    async prepare({ context, jobs }) {
      const file = await writePickedFile(
        context.services.fileSystem,
        'song.wav',
        createSineWav(SEED_FIELDS),
      );
      return () => jobs.getState().importFile(file, createJobControl());
    },
  },
  separation: {
    seed: services => seedImportedProject(services, SEED_FIELDS),
    prepare: prepareSeparation,
  },
  'a repeated separation': { seed: seedSeparated, prepare: prepareSeparation },
  'a repeated split': {
    async seed(services) {
      const { tracks } = await seedSeparated(services);
      await seedDetailSplit(services, tracks[0]);
      await (await loadStores(services)).models
        .getState()
        .downloadModel('vocals');
    },
    async prepare(stores) {
      const [vocals] = await stores.context.repository.listTracks(
        getProjectId(stores),
      );
      return () => stores.jobs.getState().splitTrack(vocals);
    },
  },
  download: {
    seed: seedSmallModel,
    prepare:
      ({ models }) =>
      async () => {
        await models.getState().downloadModel('guitar');
        return models
          .getState()
          .models.some(({ status }) => status === 'ready');
      },
  },
  'a model update': {
    async seed(services) {
      await seedSmallModel(services);
      await (await loadStores(services)).models
        .getState()
        .downloadModel('guitar');
      await publishModelUpdate(services.modelHost, 'guitar');
    },
    async prepare({ models }) {
      await models.getState().refreshManifest();
      return async () => {
        await models.getState().updateModel('guitar');
        return findUpdate(models.getState(), 'guitar') === undefined;
      };
    },
  },
  export: {
    seed: seedSeparated,
    prepare: stores => () =>
      stores.jobs.getState().exportProject({
        projectId: getProjectId(stores),
        trackIds: [],
        mixdown: true,
        loopOnly: false,
        format: 'm4a',
      }),
  },
  deletion: {
    seed: seedSeparated,
    prepare: stores => () =>
      stores.jobs.getState().deleteProject(getProjectId(stores)),
  },
};

/** Returns what the user has saved: the rows, apart from job status, and each file's hash. */
async function readSavedData(context) {
  const {
    repository,
    services: { fileSystem },
  } = context;
  const projects = await repository.listProjects();
  const uris = await listStoredFiles(context);
  return {
    projects: projects.map(project =>
      omit(project, ['state', 'progress', 'errorMessage']),
    ),
    tracks: await Promise.all(
      projects.map(({ id }) => repository.listTracks(id)),
    ),
    hashes: (
      await Promise.all(
        uris.map(uri => fileSystem.computeSha256(resolveUri(fileSystem, uri))),
      )
    ).sort(),
  };
}

async function expectConsistentStorage({ context, library, project }) {
  const { fileSystem } = context.services;
  const uris = await listStoredFiles(context);
  expect(uris).toEqual(await listReferencedFiles(context));
  expect(await listFiles(fileSystem.cacheDirectory)).toEqual([]);

  for (const wavUri of uris.filter(uri => uri.endsWith('.wav'))) {
    const { frameCount } = await openWavReader(
      fileSystem,
      resolveUri(fileSystem, wavUri),
    );
    expect(frameCount).toBe(convertMsToFrames(SEED_FIELDS.durationMs));
  }
  for (const { id, title, state } of library.getState().projects) {
    await project.getState().openProject(id);
    expect(project.getState().status).toBe('ready');
    const hasTracks = project.getState().tracks.length > 0;
    expect([hasTracks ? 'separated' : 'imported', 'failed']).toContain(state);
    if (title === SEED_FIELDS.title) {
      expect(project.getState().getProject()).toMatchObject(SEED_FIELDS);
      expect(project.getState()).toMatchObject({
        loops: [LOOP],
        chordEvents: [parseChord('C')],
        corrections: [CORRECTION],
      });
    }
  }
}

async function seedLoopAndChords(services) {
  const { repository } = await createTestContext(services);
  for (const projectId of await repository.listProjectIds()) {
    await repository.saveAnalysis(projectId, {
      key: 'C major',
      beats: createChart('C'),
    });
    await repository.saveEdits(projectId, {
      loops: [{ ...LOOP, projectId }],
      corrections: [{ ...CORRECTION, projectId }],
    });
  }
}

async function installApp(seed) {
  const services = await createTestServices();
  await seed(services);
  await seedLoopAndChords(services);
  return services;
}

/** Runs the operation in a new process with one fault, then starts the app again. */
async function runWithFault(previousServices, prepare, faultKind, writeIndex) {
  const services = await previousServices.restartApp();
  const stores = await loadStores(services);
  const runOperation = await prepare(stores);
  const dataBefore = await readSavedData(stores.context);

  const fault = injectFault(services, faultKind, writeIndex);
  const outcome = await Promise.race([
    runOperation().then(
      result => (result === false ? 'failed' : 'succeeded'),
      () => 'failed',
    ),
    fault.waitForKill().then(() => 'killed'),
  ]);

  const restartedStores = await loadStores(await services.restartApp());
  const data = await readSavedData(restartedStores.context);
  await expectConsistentStorage(restartedStores);
  return {
    services: restartedStores.context.services,
    outcome,
    hasFaulted: fault.hasOccurred(),
    hashes: data.hashes,
    isUnchanged: isEqual(data, dataBefore),
  };
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, { seed, prepare }) => {
  test.each(FAULT_KINDS)(
    'is complete or absent after a %s at any write',
    async faultKind => {
      const runs = [];
      do {
        const previousRun = runs.at(-1);
        const services = previousRun?.isUnchanged
          ? previousRun.services
          : await installApp(seed);
        runs.push(
          await runWithFault(services, prepare, faultKind, runs.length),
        );
      } while (runs.at(-1).hasFaulted);

      const faultlessRun = runs.pop();
      expect(faultlessRun.outcome).toBe('succeeded');
      expect(runs).not.toHaveLength(0);
      runs.forEach(({ outcome, isUnchanged, hashes }, writeIndex) => {
        const isComplete = isEqual(hashes, faultlessRun.hashes);
        const isValid = {
          succeeded: isComplete,
          failed: isUnchanged,
          killed: isComplete || isUnchanged,
        }[outcome];
        expect({ writeIndex, outcome, isValid }).toEqual({
          writeIndex,
          outcome,
          isValid: true,
        });
      });
    },
  );
});
