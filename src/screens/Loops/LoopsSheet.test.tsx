import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { renderPlayer } from '../../../dev/testing/playerScreen';
import {
  performAccessibilityAction,
  pressButton,
} from '../../../dev/testing/screenActions';

const INTRO = { id: 'intro', name: 'Intro', startMs: 0, endMs: 1000 };
const SOLO = {
  id: 'solo',
  name: 'Solo',
  startMs: 2000,
  endMs: 3000,
  speedOverride: 0.5,
};

test('the A/B selection is saved as a loop', async () => {
  const selection = { startMs: 1000, endMs: 2000 };
  const player = await renderPlayer({ selection });
  await pressButton('Loops');

  await pressButton('Save A/B as a loop · 0:01–0:02');

  await player.expectStoredLoops([{ name: 'Loop 1', ...selection }]);
});

test('a 51st loop is refused', async () => {
  const selection = { startMs: 0, endMs: 1000 };
  await renderPlayer({
    selection,
    loops: Array(50).fill(selection),
  });

  await pressButton('Save loop');

  expect(
    screen.getByText('A project can hold at most 50 loops'),
  ).toBeOnTheScreen();
  expect(screen.getByText('50 of 50 saved')).toBeOnTheScreen();
});

test('a list of several batches is rendered to its last loop', async () => {
  await renderPlayer({
    loops: range(11).map(index => ({
      ...INTRO,
      id: `part-${index}`,
      name: `Part ${index}`,
    })),
  });

  await pressButton('Loops');

  expect(await screen.findByLabelText(/^Part 10,/)).toBeOnTheScreen();
});

test('tapping a loop jumps to it and repeats it at its own speed', async () => {
  const player = await renderPlayer({ loops: [INTRO, SOLO] });

  await pressButton('Loops');
  await pressButton('Solo, 0:02–0:03');
  await pressButton('Close');

  await player.expectStoredProject({
    activeLoopId: 'solo',
    loopEnabled: true,
    playheadMs: 2000,
  });
  expect(screen.getByRole('radio', { name: '0.5×' })).toBeChecked();
});

test('the speed slider changes the override of the repeating loop', async () => {
  const player = await renderPlayer({ loops: [SOLO] });
  await pressButton('Solo');

  fireEvent(screen.getByLabelText('Loop speed'), 'valueChange', 0.6);

  await player.expectStoredLoops([{ speedOverride: 0.6 }]);
  await player.expectStoredProject({ speed: 1 });
});

test('a screen reader can reorder the loops', async () => {
  const player = await renderPlayer({ loops: [INTRO, SOLO] });
  await pressButton('Loops');

  await performAccessibilityAction(/^Solo,/, 'moveUp');

  await player.expectStoredLoops([{ name: 'Solo' }, { name: 'Intro' }]);
});
