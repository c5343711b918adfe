import {
  createTestServices,
  FAKE_MODEL_SIZE_BYTES,
  seedSeparatedProject,
} from '../../../dev/testing';
import { SAMPLE_RATE } from '../../audio/pcm';
import { PEAKS_PER_SECOND } from '../../audio/peaks';
import { getWavFileSize } from '../../audio/wav';
import { loadStores } from '../../state/stores';
import { measureStorage } from './measureStorage';
import {
  getProjectExportsUri,
  RECORDINGS_URI,
  resolveCacheUri,
  resolveUri,
} from './projectFiles';

test('a fresh install uses no storage', async () => {
  const { fileSystem, device } = await createTestServices();

  expect(await measureStorage(fileSystem)).toEqual({
    trackBytes: 0,
    originalBytes: 0,
    modelBytes: 0,
    exportBytes: 0,
    freeBytes: device.freeBytes,
  });
});

test('counts tracks, originals and models separately', async () => {
  const services = await createTestServices();
  await seedSeparatedProject(services, { durationMs: 1000 });
  await (await loadStores(services)).models.getState().downloadModel('guitar');
  const wavFileSize = getWavFileSize(SAMPLE_RATE);

  expect(await measureStorage(services.fileSystem)).toMatchObject({
    trackBytes: 6 * wavFileSize,
    originalBytes: 2 * wavFileSize + PEAKS_PER_SECOND,
    modelBytes: FAKE_MODEL_SIZE_BYTES,
  });
});

test.each([
  ['an unsaved take', 'originalBytes', resolveUri, RECORDINGS_URI],
  ['an export', 'exportBytes', resolveCacheUri, getProjectExportsUri('song')],
])('counts %s in %s', async (_name, field, resolvePath, uri) => {
  const { fileSystem } = await createTestServices();
  const directory = resolvePath(fileSystem, uri);
  await fileSystem.makeDirectory(directory);
  await fileSystem.writeFile(`${directory}/audio.m4a`, new Uint8Array(100));

  expect(await measureStorage(fileSystem)).toMatchObject({ [field]: 100 });
});
