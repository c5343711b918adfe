import { screen } from '@testing-library/react-native';
import { renderPlayer } from '../../../dev/testing/playerScreen';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';

async function renderEditor(fields) {
  const player = await renderPlayer({
    loops: [{ id: 'riff', name: 'Riff', startMs: 1000, endMs: 1320 }],
    ...fields,
  });
  await pressButton('Loops');
  await pressButton('Edit Riff');
  return player;
}

test('a typed name is kept when the sheet is closed without Done', async () => {
  const player = await renderEditor();

  await player.user.type(screen.getByLabelText('Name'), ' 2 ');
  await pressButton('Close');

  await player.expectStoredLoops([{ name: 'Riff 2' }]);
});

test('the boundaries move in steps and stop 0.25 s apart', async () => {
  const player = await renderEditor();

  await pressButton('Increase start (a)');
  await pressButton('Decrease end (b)');

  await player.expectStoredLoops([{ startMs: 1050, endMs: 1300 }]);
  expect(
    screen.getByRole('button', { name: 'Increase start (a)' }),
  ).toBeDisabled();
});

test('a speed override starts at the project speed', async () => {
  const player = await renderEditor({ speed: 0.8 });

  await pressControl('switch', 'Own speed');

  await player.expectStoredLoops([{ speedOverride: 0.8 }]);
});

test('deleting the active loop turns looping off', async () => {
  const player = await renderEditor({
    activeLoopId: 'riff',
    loopEnabled: true,
  });

  await pressButton('Delete loop');
  await player.user.press(screen.getByLabelText('Delete'));

  await player.expectStoredLoops([]);
  await player.expectStoredProject({ activeLoopId: null, loopEnabled: false });
  expect(screen.getByText('No saved loops yet')).toBeOnTheScreen();
});
