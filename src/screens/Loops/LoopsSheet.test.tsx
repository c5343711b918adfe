import { fireEvent, screen } from '@testing-library/react-native';
import {
  performAccessibilityAction,
  performGesture,
  renderPlayer,
} from '../../../dev/testing/playerScreen';
import { pressButton } from '../../../dev/testing/screenActions';

const INTRO = { id: 'intro', name: 'Intro', startMs: 0, endMs: 1000 };
const SOLO = {
  id: 'solo',
  name: 'Solo',
  startMs: 2000,
  endMs: 3000,
  speedOverride: 0.5,
};

function selectRange(startMs, endMs) {
  return performGesture('waveform-select', [
    { x: startMs / 10 },
    { x: endMs / 10, translationX: (endMs - startMs) / 10 },
  ]);
}

test('a loop of 100 ms is rejected', async () => {
  const player = await renderPlayer();

  await selectRange(1000, 1100);
  await pressButton('Save loop');

  expect(screen.getByText('Loop must be at least 0.25 s')).toBeOnTheScreen();
  expect(screen.getByText('0 of 50 saved')).toBeOnTheScreen();
  await player.expectStoredProject({
    selection: { startMs: 1000, endMs: 1100 },
    loopEnabled: false,
  });
  await player.expectStoredLoops([]);
});

test('a loop of 8 s is stored and plays repeatedly', async () => {
  const player = await renderPlayer({ durationMs: 10000 });

  await selectRange(1000, 9000);
  await pressButton('Loops');
  await pressButton('Save A/B as a loop · 0:01–0:09');
  await pressButton('Close');
  await pressButton('Play');
  await player.advanceAudio(2 * 8000 + 3500);

  await player.expectStoredLoops([
    { name: 'Loop 1', startMs: 1000, endMs: 9000 },
  ]);
  expect(screen.getByText('0:04 / 0:10')).toBeOnTheScreen();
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
