import { createTestServices } from '../../dev/testing';
import { loadStores } from './stores';

let services;
let stores;

beforeEach(async () => {
  services = await createTestServices();
  stores = await loadStores(services);
});

const getTake = () => stores.take.getState();
const getProjects = () => stores.library.getState().projects;

async function recordTake(recorder = services.audioRecorder) {
  await getTake().startTake(recorder);
  await getTake().stopTake('user');
}

test('an interruption while the recorder starts stops the take', async () => {
  await Promise.all([
    getTake().startTake(services.audioRecorder),
    getTake().stopTake('interruption'),
  ]);

  expect(getTake()).toMatchObject({
    status: 'stopped',
    stopReason: 'interruption',
  });
});

test('the file of a recorder that fails while stopping can be saved', async () => {
  const { audioRecorder } = services;
  await recordTake({
    ...audioRecorder,
    async stopRecording() {
      await audioRecorder.stopRecording();
      throw new Error('audio session was not released');
    },
  });

  expect(await getTake().saveTake()).toMatchObject({ durationMs: 1000 });
});

test('a double tap on Save creates one project', async () => {
  await recordTake();

  await Promise.all([getTake().saveTake(), getTake().saveTake()]);

  expect(getProjects()).toHaveLength(1);
});

test('a save succeeds even if the take’s file cannot be deleted', async () => {
  await recordTake();
  jest
    .spyOn(services.fileSystem, 'removePath')
    .mockRejectedValue(new Error('I/O error'));

  await getTake().saveTake();

  expect(getProjects()).toHaveLength(1);
  expect(getTake()).toMatchObject({ status: 'ready', error: null });
});
