import { screen } from '@testing-library/react-native';
import { renderPlayer } from '../../../dev/testing/playerScreen';
import { pressButton } from '../../../dev/testing/screenActions';

async function renderTrainer(fields) {
  const player = await renderPlayer(fields);
  await pressButton('Speed trainer, off');
  return player;
}

test('the trainer cannot start without an A/B range', async () => {
  await renderTrainer();

  expect(screen.getByText('Choose a passage first')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start training' })).toBeDisabled();
});

test('the four settings are stored without floating-point error', async () => {
  const player = await renderTrainer();

  await pressButton('Decrease start speed');
  await pressButton('Increase target speed');
  await pressButton('Increase step');
  await pressButton('Increase repeats per step');

  await player.expectStoredProject({
    speedTrainer: {
      startSpeed: 0.55,
      targetSpeed: 1.05,
      speedStep: 0.1,
      repeatsPerStep: 3,
    },
  });
});

test('the Player shows the speed rising as the loop repeats', async () => {
  const player = await renderTrainer({
    selection: { startMs: 0, endMs: 1000 },
    speedTrainer: {
      startSpeed: 0.5,
      targetSpeed: 1,
      speedStep: 0.25,
      repeatsPerStep: 2,
    },
  });

  await pressButton('Start training');
  await player.advanceAudio(3000);
  expect(screen.getByText('Repeat 2 of 2')).toBeOnTheScreen();
  await player.advanceAudio(1700);
  expect(screen.getByText('0.75× to 1.00×')).toBeOnTheScreen();
  await player.advanceAudio(3000);

  expect(screen.getByText('Target reached')).toBeOnTheScreen();
});

test('the collapsed panel changes the pitch without ending the trainer', async () => {
  const player = await renderTrainer({
    mediaType: 'video',
    selection: { startMs: 0, endMs: 1000 },
  });
  await pressButton('Start training');

  await pressButton('Speed and pitch');
  await pressButton('Increase pitch');
  await pressButton('Close');

  await player.expectStoredProject({ pitchSemitones: 1 });
  expect(screen.getByRole('button', { name: 'Stop training' })).toBeVisible();
});
