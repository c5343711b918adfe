import { act, screen } from '@testing-library/react-native';
import { createTestContext, listFiles } from '../../../dev/testing';
import { changeAppState, renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/screenActions';
import { MAX_DURATION_MS } from '../../domain/project';

let services;
let repository;

beforeEach(async () => {
  ({ services, repository } = await createTestContext());
});

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

async function openRecorder(source = 'Record Audio') {
  const app = await renderApp(services);
  await pressButton('Add a song');
  await pressButton(source);
  return app;
}

async function startTake(source) {
  const app = await openRecorder(source);
  await pressButton('Start recording');
  await screen.findByText('Recording');
  return app;
}

async function saveTake() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Play' });
  return repository.listProjects();
}

test.each([
  ['Record Audio', 'audio'],
  ['Record Video', 'video'],
])('%s saves a project of type %s', async (source, mediaType) => {
  await startTake(source);

  await pressButton('Stop recording');

  expect(await saveTake()).toMatchObject([
    { mediaType, title: expect.stringMatching(/^Recording /) },
  ]);
});

test('the meter follows the input level', async () => {
  await startTake();

  act(() => services.audioRecorder.activeOptions.onLevel(0.1));

  expect(screen.getByLabelText('Input level')).toHaveAccessibilityValue({
    now: 20,
    max: 30,
  });
});

test('a denied permission offers the system settings', async () => {
  services.permissions.statuses.microphone = 'denied';
  await openRecorder();

  await pressButton('Open Settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('the Recorder is ready on return from granting the permission', async () => {
  services.permissions.statuses.camera = 'denied';
  await openRecorder('Record Video');
  await screen.findByText('Allow camera access');

  services.permissions.statuses.camera = 'granted';
  await changeAppState('active');

  expect(
    await screen.findByRole('button', {
      name: 'Start recording',
      disabled: false,
    }),
  ).toBeVisible();
});

test.each([
  [
    'a phone call',
    () =>
      act(async () => services.audioRecorder.activeOptions.onInterruption()),
  ],
  ['backgrounding', () => changeAppState('background')],
])('%s stops the take and offers Save', async (_cause, interruptTake) => {
  await startTake();

  await interruptTake();

  await screen.findByText('Recording was interrupted');
  expect(await saveTake()).toHaveLength(1);
});

test('the duration limit stops the take and offers Save', async () => {
  await startTake();

  const limitTime = Date.now() + MAX_DURATION_MS;
  jest.spyOn(Date, 'now').mockReturnValue(limitTime);

  await screen.findByText('You reached the 20-minute limit');
  expect(await saveTake()).toHaveLength(1);
});

test('a failed save keeps the take for a retry', async () => {
  await startTake();
  await pressButton('Stop recording');
  services.device.freeBytes = 0;
  await pressButton('Save');
  await screen.findByText('Not enough storage');

  services.device.freeBytes = 1e9;

  expect(await saveTake()).toHaveLength(1);
});

describe('after a restart with an unsaved take', () => {
  beforeEach(async () => {
    const { unmount } = await startTake();
    await pressButton('Stop recording');
    await screen.findByRole('button', { name: 'Save' });
    unmount();
    ({ services, repository } = await createTestContext(
      await services.restartApp(),
    ));
    await renderApp(services);
  });

  test('the take is saved without the microphone permission', async () => {
    services.permissions.statuses.microphone = 'denied';

    await pressButton('Save or discard it');

    await screen.findByText('You have an unsaved take');
    expect(await saveTake()).toHaveLength(1);
  });

  test('Retake opens the recorder that was chosen', async () => {
    await pressButton('Add a song');
    await pressButton('Record Video');

    await pressButton('Retake');
    await pressButton('Discard');

    expect(
      await screen.findByRole('button', { name: 'Flip to front camera' }),
    ).toBeEnabled();
  });
});

test('Cancel deletes the take after confirmation', async () => {
  await startTake();

  await pressButton('Cancel');
  await pressButton('Discard');

  await screen.findByText(/No projects yet/);
  expect(await listFiles(services.fileSystem.documentsDirectory)).toEqual([]);
});

test('Retake discards the take and allows another', async () => {
  await startTake();
  await pressButton('Stop recording');

  await pressButton('Retake');
  await pressButton('Discard');

  expect(
    await screen.findByRole('button', {
      name: 'Start recording',
      disabled: false,
    }),
  ).toBeVisible();
});

test('declining to discard continues the recording', async () => {
  await startTake();

  await pressButton('Cancel');
  await pressButton('Keep');

  expect(screen.getByText('Recording')).toBeVisible();
});

test('the front camera can record when there is no back camera', async () => {
  services.camera.availablePositions = ['front'];
  await openRecorder('Record Video');
  await screen.findByText('No camera available');

  await pressButton('Flip to front camera');

  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
});

test('a failed discard is reported in the dialog', async () => {
  await startTake();
  jest
    .spyOn(services.fileSystem, 'removePath')
    .mockRejectedValue(new Error('I/O error'));
  await pressButton('Cancel');

  await pressButton('Discard');

  expect(
    await screen.findByText('That didn’t work. Try again.'),
  ).toBeOnTheScreen();
});

test('a permission request that fails counts as denied', async () => {
  jest
    .spyOn(services.permissions, 'requestPermission')
    .mockRejectedValue(new Error('no current Activity'));

  await openRecorder();

  expect(await screen.findByText('Allow microphone access')).toBeVisible();
});
