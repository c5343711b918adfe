import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { detectAudibleKinds } from '../../../dev/testing';
import {
  createPlayerFixture,
  openPlayer,
  renderPlayer,
} from '../../../dev/testing/playerScreen';
import { pressButton } from '../../../dev/testing/screenActions';
import { renderApp } from '../../../dev/testing/renderApp';
import { resolveUri } from '../../jobs/storage/projectFiles';

test('a song plays before it is separated', async () => {
  const player = await renderPlayer();

  await pressButton('Play');

  expect(detectAudibleKinds(await player.advanceAudio(1500))).toHaveLength(6);
  expect(screen.getByText('0:01 / 0:03')).toBeOnTheScreen();
});

test('leaving the Player stops the sound', async () => {
  const player = await renderPlayer();
  await pressButton('Play');
  await player.advanceAudio(500);

  await pressButton('Back');
  await player.advanceAudio(100);

  expect(detectAudibleKinds(await player.advanceAudio(500))).toEqual([]);
});

test('the back button moves the playhead 5 s', async () => {
  const player = await renderPlayer({ durationMs: 10000, playheadMs: 8000 });

  await pressButton('Back 5 seconds');

  await player.expectStoredProject({ playheadMs: 3000 });
});

test('the slider and the stepper store speed and pitch', async () => {
  const player = await renderPlayer();

  fireEvent(screen.getByLabelText('Speed'), 'valueChange', Math.fround(0.35));
  await pressButton('Decrease pitch');

  await player.expectStoredProject({ speed: 0.35, pitchSemitones: -1 });
});

test('a missing track file is reported, and restored by separating again', async () => {
  const { services, project, tracks } = await createPlayerFixture({
    isSeparated: true,
    hasBeats: true,
  });
  const { fileSystem } = services;
  await fileSystem.removePath(resolveUri(fileSystem, tracks[0].fileUri));
  const expectedMessage = /The Vocals track can.t be read/;
  const player = await openPlayer(services, project);
  await screen.findByText(expectedMessage);

  await pressButton('Separate again');
  await waitFor(() =>
    expect(screen.queryByText(expectedMessage)).not.toBeOnTheScreen(),
  );
  await pressButton('Play');

  expect(detectAudibleKinds(await player.advanceAudio(1000))).toContain(
    'vocals',
  );
});

test('a project whose rows cannot be read opens on retry', async () => {
  const { services, project } = await createPlayerFixture();
  const { user } = await renderApp(services);
  const execute = jest
    .spyOn(services.database, 'execute')
    .mockRejectedValue(new Error('SQLITE_IOERR'));
  await user.press(screen.getByText(project.title));
  await screen.findByText('This project can’t be opened');

  execute.mockRestore();
  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
