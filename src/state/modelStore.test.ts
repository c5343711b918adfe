import {
  createTestServices,
  FAKE_MODEL_SIZE_BYTES,
  listFiles,
  publishModelUpdate,
  waitUntil,
} from '../../dev/testing';
import { OfflineError } from '../domain/offlineError';
import { resolveUri } from '../jobs/storage/projectFiles';
import { RANGE_SIZE_BYTES } from '../network/httpModelSource';
import { findModel, findUpdate } from './modelStore';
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
const getUpdate = () => findUpdate(store.getState(), 'guitar');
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

test('a model with the hosted weights has no update', async () => {
  await downloadModel();

  await store.getState().refreshManifest();

  expect(getUpdate()).toBeUndefined();
});

describe('when the host has other weights', () => {
  let previousModel;

  const updateModel = () => store.getState().updateModel('guitar');

  beforeEach(async () => {
    await downloadModel();
    previousModel = getModel();
    services.modelHost.requests.length = 0;
    await publishModelUpdate(services.modelHost, 'guitar');
    await store.getState().refreshManifest();
  });

  async function startStalledUpdate() {
    services.modelHost.mode = 'stalling';
    const completion = updateModel();
    await waitUntil(() => countRangeRequests() > 0);
    return { completion };
  }

  async function expectPreviousModel() {
    expect(getModel()).toEqual(previousModel);
    expect(await listAllFiles()).toEqual([previousModel.localPath]);
  }

  test('the update is offered but not downloaded', () => {
    expect(getUpdate().sizeBytes).toBe(FAKE_MODEL_SIZE_BYTES + 1);
    expect(countRangeRequests()).toBe(0);
  });

  test('updating replaces the row and the file', async () => {
    const { sha256 } = getUpdate();

    await updateModel();

    expect(getModel()).toMatchObject({ status: 'ready', sha256 });
    expect(await listAllFiles()).toEqual([getModel().localPath]);
  });

  test('a double tap updates once', async () => {
    await Promise.all([updateModel(), updateModel()]);

    expect(countRangeRequests()).toBe(
      Math.ceil(getModel().sizeBytes / RANGE_SIZE_BYTES),
    );
  });

  test.each(['offline', 'failing', 'corrupting'])(
    'an update from a host that is %s keeps the previous model',
    async mode => {
      services.modelHost.mode = mode;

      await updateModel();

      expect(getDownload().error).not.toBeNull();
      await expectPreviousModel();
    },
  );

  test('a cancelled update keeps the previous model', async () => {
    const { completion } = await startStalledUpdate();

    store.getState().cancelDownload(previousModel.id);
    await completion;

    await expectPreviousModel();
  });

  test('deleting the model cancels its update', async () => {
    const { completion } = await startStalledUpdate();

    await store.getState().deleteModel(previousModel.id);
    await completion;

    expect(getModel().status).toBe('absent');
    expect(await listAllFiles()).toEqual([]);
  });
});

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
