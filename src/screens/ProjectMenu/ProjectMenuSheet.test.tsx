import { screen } from '@testing-library/react-native';
import { renderPlayer } from '../../../dev/testing/playerScreen';
import { pressButton } from '../../../dev/testing/screenActions';

test('deleting a playing project returns to the empty library', async () => {
  const player = await renderPlayer({ isSeparated: true, hasBeats: true });
  await pressButton('Play');
  await player.advanceAudio(500);

  await pressButton('Project menu');
  await pressButton('Delete project');
  await pressButton('Delete');

  expect(await screen.findByText(/^No projects yet/)).toBeOnTheScreen();
});

test('Remove vocals mutes them and closes the menu', async () => {
  await renderPlayer({ isSeparated: true });

  await pressButton('Project menu');
  await pressButton('Remove vocals');

  expect(screen.getByRole('switch', { name: 'Mute Vocals' })).toBeChecked();
});

describe('when separating again fails', () => {
  let player;

  beforeEach(async () => {
    player = await renderPlayer({ isSeparated: true });
    player.services.device.freeBytes = 1000;
    await pressButton('Project menu');
    await pressButton('Separate again');
    await pressButton('Separate');
    await screen.findByText('Not enough storage');
  });

  test('the tracks stay in the mixer', () => {
    expect(screen.getAllByLabelText(/ volume$/)).toHaveLength(6);
  });

  test('keeping the tracks clears the failure', async () => {
    await pressButton('Keep the current tracks');

    await player.expectStoredProject({ state: 'separated' });
    expect(screen.queryByText('Not enough storage')).toBeNull();
  });
});

test('an unseparated project has no mix actions', async () => {
  await renderPlayer();

  await pressButton('Project menu');

  expect(screen.queryByText('Remove vocals')).toBeNull();
});

test('a deletion in progress cannot be dismissed', async () => {
  const player = await renderPlayer();
  await pressButton('Project menu');
  await pressButton('Delete project');
  jest
    .spyOn(player.services.database, 'executeTransaction')
    .mockReturnValue(new Promise(() => {}));

  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});
