import { screen } from '@testing-library/react-native';
import { renderPlayer } from '../../../../dev/testing/playerScreen';
import { pressButton } from '../../../../dev/testing/screenActions';

test('Separate replaces the card with six faders', async () => {
  const player = await renderPlayer({ hasBeats: true });

  await pressButton('Separate');

  expect(await screen.findAllByLabelText(/ volume$/)).toHaveLength(6);
  await player.expectStoredProject({ state: 'separated', progress: 1 });
});

test('Cancel returns the project to the imported state', async () => {
  const player = await renderPlayer();
  const { modelRuntime } = player.services;
  const model = await modelRuntime.loadBundledModel('base');
  let resolveModel;
  const pendingModel = new Promise(resolve => (resolveModel = resolve));
  jest.spyOn(modelRuntime, 'loadBundledModel').mockReturnValue(pendingModel);
  await pressButton('Separate');
  await screen.findByText('Separating');

  await pressButton('Cancel');
  resolveModel(model);

  await screen.findByRole('button', { name: 'Separate' });
  await player.expectStoredProject({ state: 'imported' });
});

test('a separation refused for lack of space succeeds on retry', async () => {
  const player = await renderPlayer({ hasBeats: true });
  player.services.device.freeBytes = 1000;
  await pressButton('Separate');
  await screen.findByText('Not enough storage');

  player.services.device.freeBytes = 1e10;
  await pressButton('Retry');

  expect(await screen.findAllByLabelText(/ volume$/)).toHaveLength(6);
});

test('a separation that the app was killed in is reported as interrupted', async () => {
  await renderPlayer({ state: 'separating' });

  expect(screen.getByText('Separation interrupted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Separate' })).toBeEnabled();
});
