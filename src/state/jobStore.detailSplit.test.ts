import {
  createTestServices,
  publishModelUpdate,
  readWavChannel,
  seedSeparatedProject,
  sumSignals,
  waitUntil,
} from '../../dev/testing';
import { measureErrorDb } from '../../dev/testing/audio';
import {
  listReferencedFiles,
  listStoredFiles,
  pauseCalls,
} from '../../dev/testing/jobs';
import { getVisibleTracks } from '../domain/mix';
import { getChildTracks } from '../domain/tracks';
import { resolveUri } from '../jobs/storage/projectFiles';
import { findJob } from './jobStore';
import { findModel } from './modelStore';
import { loadStores } from './stores';

let services;
let stores;
let guitar;

beforeEach(async () => {
  services = await createTestServices();
  const { project, tracks } = await seedSeparatedProject(services, {
    durationMs: 500,
    analyzedAt: 1,
  });
  guitar = tracks.find(({ kind }) => kind === 'guitar');
  stores = await loadStores(services);
  await stores.project.getState().openProject(project.id);
  await stores.models.getState().downloadModel('guitar');
});

const splitGuitar = () => stores.jobs.getState().splitTrack(guitar);
const getChildren = () =>
  getChildTracks(guitar, stores.project.getState().tracks);
const getModel = () => findModel(stores.models.getState(), 'guitar');
const getPath = uri => resolveUri(services.fileSystem, uri);
const readTrack = ({ fileUri }) =>
  readWavChannel(services.fileSystem, getPath(fileUri));
const editTrack = ({ id }, changes) =>
  stores.project.getState().editTracks({ [id]: changes });
const getErrorMessage = () =>
  findJob(stores.jobs.getState(), guitar.projectId, 'detailSplit', guitar.id)
    .error.message;

test('the children replace their parent in the mix, also offline', async () => {
  services.modelHost.mode = 'offline';

  expect(await splitGuitar()).toBe(true);

  expect(
    getVisibleTracks(stores.project.getState().tracks).map(({ kind }) => kind),
  ).toEqual([
    'vocals',
    'drums',
    'bass',
    'lead_guitar',
    'acoustic_guitar',
    'remaining_other',
    'piano',
    'other',
  ]);
});

test('the children sum to their parent', async () => {
  await splitGuitar();

  const sum = sumSignals(await Promise.all(getChildren().map(readTrack)));
  expect(measureErrorDb(sum, await readTrack(guitar))).toBeLessThan(-40);
});

test.each([{ muted: true }, { solo: true }, { volume: 0.5 }])(
  'the children inherit %j, set during the split',
  async changes => {
    const split = splitGuitar();
    editTrack(guitar, changes);
    await split;

    expect(getChildren()).toMatchObject([changes, changes, changes]);
  },
);

test('a double tap splits once', async () => {
  expect(await Promise.all([splitGuitar(), splitGuitar()])).toEqual([
    true,
    false,
  ]);
});

test('a second split replaces the children’s files and keeps their mix', async () => {
  await splitGuitar();
  const [lead] = getChildren();
  editTrack(lead, { muted: true });

  await splitGuitar();

  expect(getChildren().map(({ muted }) => muted)).toEqual([true, false, false]);
  expect(getChildren()[0].fileUri).not.toBe(lead.fileUri);
  expect(await listStoredFiles(stores.context)).toEqual(
    await listReferencedFiles(stores.context),
  );
});

test('a failed second split keeps the children', async () => {
  await splitGuitar();
  const children = getChildren();
  jest
    .spyOn(services.fileSystem, 'appendBytes')
    .mockRejectedValue(new Error('I/O error'));

  await splitGuitar();

  expect(getErrorMessage()).toBe('Split failed');
  expect(getChildren()).toEqual(children);
  expect(stores.project.getState().getProject().state).toBe('separated');
});

test.each([
  [{ solo: true }, { solo: false }],
  [{ muted: false }, { muted: true }],
])(
  'after separating again, a guitar split with %j has its children’s %j',
  async (parentMix, childMix) => {
    editTrack(guitar, parentMix);
    await splitGuitar();
    getChildren().forEach(child => editTrack(child, childMix));

    await stores.jobs.getState().separateProject(guitar.projectId);

    expect(
      stores.project.getState().tracks.find(({ kind }) => kind === 'guitar'),
    ).toMatchObject(childMix);
  },
);

test('an update deletes the previous model only after the split that reads it', async () => {
  const previousPath = getPath(getModel().localPath);
  await publishModelUpdate(services.modelHost, 'guitar');
  await stores.models.getState().refreshManifest();
  const { waitForPause, resumeCalls } = pauseCalls(
    services.fileSystem,
    'readBytes',
    path => path === previousPath,
  );
  const split = splitGuitar();
  await waitForPause();

  const update = stores.models.getState().updateModel('guitar');
  await waitUntil(() => getPath(getModel().localPath) !== previousPath);
  resumeCalls();

  expect(await split).toBe(true);
  await update;
  expect(await services.fileSystem.exists(previousPath)).toBe(false);
});

test('a split needs a downloaded model', async () => {
  await stores.models.getState().deleteModel(getModel().id);

  await splitGuitar();

  expect(getErrorMessage()).toBe('The model isn’t downloaded');
});

describe.each([
  ['missing', path => services.fileSystem.removePath(path)],
  [
    'truncated',
    async path =>
      services.fileSystem.writeFile(
        path,
        await services.fileSystem.readBytes(path, 0, 1000),
      ),
  ],
  [
    'altered',
    path => services.fileSystem.writeBytes(path, 0, Uint8Array.of(0)),
  ],
])('a file that is %s', (_name, damageFile) => {
  test('makes its model absent', async () => {
    await damageFile(getPath(getModel().localPath));

    await splitGuitar();

    expect(getErrorMessage()).toBe('The model is damaged');
    expect(getModel().status).toBe('absent');
  });

  test('keeps its track from being split', async () => {
    await damageFile(getPath(guitar.fileUri));

    await splitGuitar();

    expect(getErrorMessage()).toBe('This track’s audio is missing');
  });
});
