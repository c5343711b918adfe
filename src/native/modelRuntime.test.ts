import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createTestDirectory } from '../../dev/testing/cleanup';
import { createNodeFileSystem } from '../../dev/node/fileSystem';
import { createModelRuntime } from './modelRuntime';

const INPUT_BYTE_LENGTH = 4 * 2 * Int16Array.BYTES_PER_ELEMENT;

/** The fake model file holds only the name of its input tensor. */
async function loadTensorflowModel({ url }) {
  return {
    inputs: [
      {
        name: await readFile(fileURLToPath(url), 'utf8'),
        dataType: 'int16',
        shape: [4, 2],
      },
    ],
    outputs: [{ name: 'drums' }, { name: 'bass' }],
    run: async () => [Uint8Array.of(1).buffer, Uint8Array.of(2).buffer],
  };
}

/** Behaves as an Android release build, whose bundled models are raw resources. */
async function setUp() {
  const fileSystem = await createNodeFileSystem(await createTestDirectory());
  const resources = { 'models_base.tflite': 'version 1' };
  const getBundledModelUri = jest.fn(name => `models_${name}`);
  const runtime = createModelRuntime({
    tflite: { loadTensorflowModel },
    fs: { copyFileRes: (name, path) => writeFile(path, resources[name]) },
    fileSystem,
    getBundledModelUri,
  });
  return { runtime, fileSystem, resources, getBundledModelUri };
}

test('an Android resource loads twice in parallel and leaves no copy', async () => {
  const { runtime, fileSystem } = await setUp();

  const models = await Promise.all([
    runtime.loadBundledModel('base'),
    runtime.loadBundledModel('base'),
  ]);

  expect(models.map(model => model.input.name)).toEqual([
    'version 1',
    'version 1',
  ]);
  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
});

test('an app update replaces the model that Android loads', async () => {
  const { runtime, resources } = await setUp();
  await runtime.loadBundledModel('base');

  resources['models_base.tflite'] = 'version 2';

  expect((await runtime.loadBundledModel('base')).input.name).toBe('version 2');
});

test('a bundled model that has a URL loads from it', async () => {
  const { runtime, fileSystem, getBundledModelUri } = await setUp();
  const path = `${fileSystem.documentsDirectory}/base.tflite`;
  await writeFile(path, 'iOS bundle');
  getBundledModelUri.mockReturnValue(`file://${path}`);

  expect((await runtime.loadBundledModel('base')).input.name).toBe(
    'iOS bundle',
  );
});

describe('run', () => {
  let model;
  beforeEach(async () => {
    model = await (await setUp()).runtime.loadBundledModel('base');
  });

  test('returns each output under its tensor name', async () => {
    const { drums, bass } = await model.run(new ArrayBuffer(INPUT_BYTE_LENGTH));

    expect([...new Uint8Array(drums), ...new Uint8Array(bass)]).toEqual([1, 2]);
  });

  test('rejects an input of the wrong byte length', async () => {
    await expect(
      model.run(new ArrayBuffer(INPUT_BYTE_LENGTH - 2)),
    ).rejects.toThrow(RangeError);
  });

  test('rejects an overlapping call, and accepts the next one', async () => {
    const input = new ArrayBuffer(INPUT_BYTE_LENGTH);

    const results = await Promise.allSettled([
      model.run(input),
      model.run(input),
    ]);

    expect(results.map(result => result.status)).toEqual([
      'fulfilled',
      'rejected',
    ]);
    await expect(model.run(input)).resolves.toHaveProperty('drums');
  });
});
