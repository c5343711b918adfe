import { screen, waitFor } from '@testing-library/react-native';
import {
  createTestContext,
  createTestServices,
  seedImportedProject,
} from '../dev/testing';
import { changeAppState, renderApp } from '../dev/testing/renderApp';
import { openProject, pressButton } from '../dev/testing/screenActions';

async function openImportedProject() {
  const { services, repository } = await createTestContext();
  const { id } = await seedImportedProject(services);
  await openProject(services);
  return { services, getStoredProject: () => repository.getProject(id) };
}

test('Retry opens the library after the database failed to open', async () => {
  const services = await createTestServices();
  jest
    .spyOn(services, 'openDatabase')
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await renderApp(services);
  expect(screen.getByText('Your library can’t be opened')).toBeVisible();

  await pressButton('Retry');

  expect(await screen.findByText(/No projects yet/)).toBeVisible();
});

test('remounting the app does not repeat the start-up', async () => {
  const services = await createTestServices();
  const openDatabase = jest.spyOn(services, 'openDatabase');
  const { unmount } = await renderApp(services);
  unmount();

  await renderApp(services);

  await screen.findByText(/No projects yet/);
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('a rendering error leads back to the library', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await createTestServices();
  services.CameraView = () => {
    throw new Error('CameraView failed to render');
  };
  await renderApp(services);
  await pressButton('Add a song');
  await pressButton('Record Video');

  await pressButton('Back to library');

  expect(await screen.findByText(/No projects yet/)).toBeVisible();
});

test('an edit that failed to save is stored by Retry', async () => {
  const { services, getStoredProject } = await openImportedProject();
  const transaction = jest
    .spyOn(services.database, 'executeTransaction')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await pressButton('Increase pitch');
  await screen.findByText('Your latest changes aren’t saved');
  transaction.mockRestore();

  await pressButton('Retry');

  expect(await getStoredProject()).toMatchObject({ pitchSemitones: 1 });
  await waitFor(() =>
    expect(screen.queryByText('Your latest changes aren’t saved')).toBeNull(),
  );
});

test('backgrounding stores pending edits at once', async () => {
  const { getStoredProject } = await openImportedProject();
  await pressButton('Increase pitch');
  await pressButton('Increase pitch');

  await changeAppState('background');

  expect(await getStoredProject()).toMatchObject({ pitchSemitones: 2 });
});

test('the display stays awake only while playing', async () => {
  const { services } = await openImportedProject();

  await pressButton('Play');
  await waitFor(() => expect(services.device.isKeptAwake).toBe(true));

  await pressButton('Pause');
  await waitFor(() => expect(services.device.isKeptAwake).toBe(false));
});
