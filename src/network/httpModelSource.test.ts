import { once } from 'node:events';
import { createServer } from 'node:http';
import {
  createJobControl,
  createTestServices,
  listFiles,
  readWholeFile,
  registerCleanup,
} from '../../dev/testing';
import { OfflineError } from '../domain/offlineError';
import { createHttpModelSource, RANGE_SIZE_BYTES } from './httpModelSource';

const MODEL_BYTES = Buffer.alloc(RANGE_SIZE_BYTES + 100, 'model');

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function downloadFirstModel(source, onProgress = () => {}) {
  const [entry] = await source.getManifest();
  const path = await source.download(
    entry.id,
    onProgress,
    createJobControl().signal,
  );
  return { entry, path };
}

/** Returns a source for a loopback host that answers each model request with `sendModel`. */
async function createCustomSource(sendModel) {
  const manifest = [
    {
      id: 'guitar',
      targets: ['guitar'],
      version: '1',
      sizeBytes: MODEL_BYTES.length,
      sha256: '0'.repeat(64),
      url: 'guitar.tflite',
    },
  ];
  const server = createServer(({ url }, response) =>
    url === '/manifest.json'
      ? response.end(JSON.stringify(manifest))
      : sendModel(response),
  ).listen(0, '127.0.0.1');
  registerCleanup(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return createHttpModelSource(
    `http://127.0.0.1:${server.address().port}`,
    services.fileSystem,
  );
}

test('downloads a model in ranges', async () => {
  const { entry, path } = await downloadFirstModel(services.modelSource);

  expect(await services.fileSystem.computeSha256(path)).toBe(entry.sha256);
  expect(
    services.modelHost.requests.slice(1).map(({ range }) => range),
  ).toEqual(
    Array.from(
      { length: entry.sizeBytes / RANGE_SIZE_BYTES },
      (_, index) =>
        `bytes=${index * RANGE_SIZE_BYTES}-${
          (index + 1) * RANGE_SIZE_BYTES - 1
        }`,
    ),
  );
});

test('progress rises to 1', async () => {
  const values = [];

  await downloadFirstModel(services.modelSource, progress =>
    values.push(progress),
  );

  expect(values).toEqual([...values].sort((first, second) => first - second));
  expect(values).toEqual(expect.arrayContaining([0.4, 0.8, 1]));
});

test('accepts the whole file from a host that ignores Range', async () => {
  const sendModel = jest.fn(response => response.end(MODEL_BYTES));

  const { path } = await downloadFirstModel(
    await createCustomSource(sendModel),
  );

  expect(
    MODEL_BYTES.equals(await readWholeFile(services.fileSystem, path)),
  ).toBe(true);
  expect(sendModel).toHaveBeenCalledTimes(1);
});

test('a connection that drops during a response counts as offline', async () => {
  const source = await createCustomSource(response =>
    response.write('model', () => response.destroy()),
  );

  await expect(downloadFirstModel(source)).rejects.toThrow(OfflineError);

  expect(await listFiles(services.fileSystem.cacheDirectory)).toEqual([]);
});

test('a stalled download fails and leaves no file', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const source = await createCustomSource(() =>
    jest.advanceTimersByTime(20000),
  );

  await expect(downloadFirstModel(source)).rejects.toMatchObject({
    message: 'Download failed',
    detail: expect.stringContaining('stalled'),
  });

  expect(await listFiles(services.fileSystem.cacheDirectory)).toEqual([]);
});
