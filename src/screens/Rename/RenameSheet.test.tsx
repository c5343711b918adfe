import { screen } from '@testing-library/react-native';
import { renderPlayer } from '../../../dev/testing/playerScreen';
import { pressButton } from '../../../dev/testing/screenActions';

async function renderRename() {
  const player = await renderPlayer({ title: 'Take 1' });
  await pressButton(/^Take 1/);
  return player;
}

test('the trimmed title is stored', async () => {
  const player = await renderRename();

  await player.user.paste(screen.getByLabelText('Title'), " Rock 'n' roll 🎸 ");
  await pressButton('Done');

  await player.expectStoredProject({ title: "Rock 'n' roll 🎸" });
});

test('a blank title shows an error and restores the initial title', async () => {
  const player = await renderRename();

  await player.user.paste(screen.getByLabelText('Title'), 'T');
  await player.user.clear(screen.getByLabelText('Title'));
  expect(screen.getByText('Title can’t be empty')).toBeOnTheScreen();
  await pressButton('Close');

  expect(screen.getByText('Take 1')).toBeOnTheScreen();
});
