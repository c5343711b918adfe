import { screen } from '@testing-library/react-native';
import { renderPlayer } from '../../../dev/testing/playerScreen';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';

test('the click and count-in choices are stored', async () => {
  const player = await renderPlayer({ hasBeats: true });
  await pressButton('Metronome, off');

  await pressControl('switch', 'Click');
  await pressControl('radio', 'Each repeat');

  await player.expectStoredProject({
    clickEnabled: true,
    countInMode: 'everyRepeat',
  });
});

test('an unanalysed song offers analysis, and a retry if it fails', async () => {
  const player = await renderPlayer();
  jest
    .spyOn(player.services.modelRuntime, 'loadBundledModel')
    .mockRejectedValue(new Error('allocation failed'));
  await pressButton('Metronome, off');

  await pressButton('Find the beat');

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

test('an analysed song without beats has no click', async () => {
  await renderPlayer({ analyzedAt: 1 });

  await pressButton('Metronome, off');

  expect(screen.getByText('No beat found')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Click' })).toBeNull();
});
