import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createSineWav,
  createTestContext,
  createVideoFile,
  listFiles,
} from '../../../dev/testing';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/screenActions';

async function openImportSheet() {
  const context = await createTestContext();
  await renderApp(context.services);
  await pressButton('Add a song');
  return context;
}

test('an imported file opens in the Player under its name', async () => {
  const { services } = await openImportSheet();
  services.mediaPicker.queueFile('Café #2 100%.wav', createSineWav());

  await pressButton('Files');

  await screen.findByRole('button', { name: 'Play' });
  expect(screen.getByText('Café #2 100%')).toBeVisible();
});

test('a video from the photo library becomes a video project', async () => {
  const { services, repository } = await openImportSheet();
  services.mediaPicker.queueFile('IMG_0042.MOV', await createVideoFile());

  await pressButton('Photo Library');

  await screen.findByRole('button', { name: 'Play' });
  expect(await repository.listProjects()).toMatchObject([
    { mediaType: 'video', thumbnailUri: expect.any(String) },
  ]);
});

test('an unreadable file shows the error beside the options', async () => {
  const { services } = await openImportSheet();
  services.mediaPicker.queueFile('notes.mp3', new Uint8Array(4096).fill(65));

  await pressButton('Files');

  expect(await screen.findByText("This file can't be read")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Files' })).toBeEnabled();
});

test('the picked copy is deleted after a refusal', async () => {
  const { services } = await openImportSheet();
  services.device.freeBytes = 0;
  services.mediaPicker.queueFile('song.wav', createSineWav());

  await pressButton('Files');

  await screen.findByText('Not enough storage');
  expect(await listFiles(services.fileSystem.cacheDirectory)).toEqual([]);
});

test('dismissing the picker returns to the options without an error', async () => {
  await openImportSheet();

  await pressButton('Files');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Files' })).toBeEnabled(),
  );
  expect(screen.queryByRole('alert')).toBeNull();
});

test('Cancel during an import creates no project', async () => {
  const { services, repository } = await openImportSheet();
  let resolveDuration;
  jest
    .spyOn(services.audioDecoder, 'getDurationMs')
    .mockReturnValue(new Promise(resolve => (resolveDuration = resolve)));
  services.mediaPicker.queueFile('song.wav', createSineWav());
  await pressButton('Files');

  await pressButton('Cancel');
  await act(async () => resolveDuration(1000));

  await screen.findByRole('button', { name: 'Files' });
  expect(await repository.listProjects()).toEqual([]);
});

test('the sheet shows activity while the picker copies a video', async () => {
  const { services } = await openImportSheet();
  services.mediaPicker.pickLibraryVideo = () => new Promise(() => {});

  await pressButton('Photo Library');

  expect(
    screen.getByRole('progressbar', { name: 'Waiting for the file' }),
  ).toBeVisible();
});

test('an import opens even if the picked copy cannot be deleted', async () => {
  const { services } = await openImportSheet();
  services.mediaPicker.queueFile('song.wav', createSineWav());
  jest
    .spyOn(services.fileSystem, 'removePath')
    .mockRejectedValue(new Error('I/O error'));

  await pressButton('Files');

  expect(await screen.findByRole('button', { name: 'Play' })).toBeVisible();
});
