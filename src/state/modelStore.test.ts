import {
  createTestServices,
  FAKE_MODEL_SIZE_BYTES,
  listFiles,
  waitUntil,
} from '../../dev/testing';
import { OfflineError } from '../domain/offlineError';
import { resolveUri } from '../jobs/storage/projectFiles';
import { RANGE_SIZE_BYTES } from '../network/httpModelSource';
import { findModel } from './modelStore';
import { loadStores } from './stores';

let services;
let store;

beforeEach(async () => {
  services = await createTestServices();
  store = (await loadStores(services)).models;
});

async function restartApp() {
  services = await services.restartApp();
  store = (await loadStores(services)).models;
}

const getModel = () => findModel(store.getState(), 'guitar');
const getDownload = () => store.getState().downloads[getModel().id];
const downloadModel = () => store.getState().downloadModel('guitar');
const countRangeRequests = () =>
  services.modelHost.requests.filter(({ range }) => range).length;
const listAllFiles = async () => [
  ...(await listFiles(services.fileSystem.documentsDirectory)),
  ...(await listFiles(services.fileSystem.cacheDirectory)),
];

test('the manifest is cached, so sizes show offline after a restart', async () => {
  await store.getState().refreshManifest();
  services.modelHost.mode = 'offline';
  await restartApp();

  await store.getState().refreshManifest();

  expect(store.getState().manifestStatus).toBe('failed');
  expect(getModel()).toMatchObject({
    status: 'absent',
    sizeBytes: FAKE_MODEL_SIZE_BYTES,
  });
});

test('a download reports progress and ends ready', async () => {
  const reports = [];
  await store.getState().refreshManifest();
  store.subscribe(() =>
    reports.push([getModel().status, getDownload()?.progress]),
  );

  await downloadModel();

  expect(reports).toContainEqual(['downloading', 0.4]);
  expect(reports.at(-1)).toEqual(['ready', undefined]);
  expect(await listAllFiles()).toEqual([getModel().localPath]);
});

test('a double tap downloads once', async () => {
  await Promise.all([downloadModel(), downloadModel()]);

  expect(countRangeRequests()).toBe(FAKE_MODEL_SIZE_BYTES / RANGE_SIZE_BYTES);
});

test('offline, the message appears and the model stays absent', async () => {
  await store.getState().refreshManifest();
  services.modelHost.mode = 'offline';

  await downloadModel();

  expect(getDownload().error.message).toBe(
    'Connect to download this model once; it then works offline',
  );
  expect(getModel().status).toBe('absent');
});

test('a fetched manifest clears the offline message', async () => {
  await store.getState().refreshManifest();
  services.modelHost.mode = 'offline';
  await downloadModel();
  services.modelHost.mode = 'online';

  await store.getState().refreshManifest();

  expect(getDownload()).toBeUndefined();
});

test('offline with no cached manifest, the manifest has the error', async () => {
  services.modelHost.mode = 'offline';

  await downloadModel();

  expect(store.getState().manifestError).toBeInstanceOf(OfflineError);
});

test('a manifest without the requested model says so', async () => {
  services.modelSource.getManifest = async () => [];

  await downloadModel();

  expect(store.getState().manifestError.message).toBe(
    'This model isn’t available',
  );
});

describe.each([
  ['failing', 'error 503'],
  ['corrupting', 'damaged'],
])('with a %s host', (mode, cause) => {
  beforeEach(async () => {
    services.modelHost.mode = mode;
    await downloadModel();
  });

  test('the model fails and leaves no file', async () => {
    expect(getModel().status).toBe('failed');
    expect(getDownload().error.detail).toContain(cause);
    expect(await listAllFiles()).toEqual([]);
  });

  test('a fetched manifest keeps the error', async () => {
    await store.getState().refreshManifest();

    expect(getDownload().error.detail).toContain(cause);
  });

  test('a retry can succeed', async () => {
    services.modelHost.mode = 'online';

    await downloadModel();

    expect([getModel().status, getDownload()]).toEqual(['ready', undefined]);
  });
});

test('cancelling a slow download leaves the model absent and no file', async () => {
  services.modelHost.mode = 'stalling';
  const download = downloadModel();
  await waitUntil(() => countRangeRequests() > 0);

  store.getState().cancelDownload(getModel().id);
  await download;

  expect([getModel().status, getDownload()]).toEqual(['absent', undefined]);
  expect(await listAllFiles()).toEqual([]);
});

test('a model that does not fit is not requested', async () => {
  services.device.freeBytes = FAKE_MODEL_SIZE_BYTES - 1;

  await downloadModel();

  expect(getDownload().error.message).toBe('Not enough storage');
  expect(countRangeRequests()).toBe(0);
});

test.each([
  { version: '2', sha256: '0'.repeat(64) },
  { id: 'guitar-detail-2' },
])(
  'a manifest that changes %j leaves the downloaded model in use',
  async changes => {
    await downloadModel();
    const downloadedModel = getModel();
    services.modelSource.getManifest = async () => [
      { ...downloadedModel, ...changes },
    ];

    await store.getState().refreshManifest();

    expect(getModel()).toEqual(downloadedModel);
  },
);

test('deleting a model removes its file', async () => {
  await downloadModel();

  await store.getState().deleteModel(getModel().id);

  expect(getModel()).toMatchObject({ status: 'absent', localPath: null });
  expect(await listAllFiles()).toEqual([]);
});

test('a model whose file is truncated is absent after a restart', async () => {
  await downloadModel();
  const { fileSystem } = services;
  await fileSystem.writeFile(
    resolveUri(fileSystem, getModel().localPath),
    Uint8Array.of(1),
  );

  await restartApp();

  expect(getModel().status).toBe('absent');
  expect(await listAllFiles()).toEqual([]);
});
