import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  renderPlayer,
  selectRange,
} from '../../../../dev/testing/playerScreen';
import {
  performAccessibilityAction,
  performGesture,
  pressButton,
  pressControl,
} from '../../../../dev/testing/screenActions';

const durationMs = 9000;
const selection = { startMs: 2000, endMs: 4000 };

test('a drag seeks to where it ends', async () => {
  const player = await renderPlayer({ durationMs });

  await performGesture('waveform-seek', [{ x: 100 }, { x: 640 }]);

  await player.expectStoredProject({ playheadMs: 6400 });
});

test('a cancelled drag does not seek', async () => {
  await renderPlayer({ durationMs });

  await performGesture(
    'waveform-seek',
    [{ x: 100 }, { x: 640 }],
    State.CANCELLED,
  );

  expect(screen.getByText('0:00 / 0:09')).toBeOnTheScreen();
});

test('a long press and a leftward drag select a range and loop it', async () => {
  const player = await renderPlayer({ durationMs });

  await selectRange(4000, 2000);

  await player.expectStoredProject({
    selection,
    loopEnabled: true,
    playheadMs: 2000,
  });
});

test('a range that is too short does not repeat', async () => {
  const player = await renderPlayer({
    durationMs,
    selection,
    loopEnabled: true,
  });

  await selectRange(1000, 1100);

  await player.expectStoredProject({
    selection: { startMs: 1000, endMs: 1100 },
    loopEnabled: false,
  });
});

test('a long press without a drag keeps the range', async () => {
  await renderPlayer({ durationMs, selection });

  await performGesture('waveform-select', [{ x: 700, translationX: 0 }]);

  expect(screen.getByText('0:02–0:04')).toBeOnTheScreen();
});

test('the A and B buttons mark the range at the playhead', async () => {
  const player = await renderPlayer({ durationMs, playheadMs: 2000 });

  await pressButton('Set A at the playhead');
  await performGesture('waveform-tap', [{ x: 400 }]);
  await pressButton('Set B at the playhead');

  await player.expectStoredProject({ selection, loopEnabled: true });
});

test('a dragged handle snaps to the nearest beat', async () => {
  const player = await renderPlayer({ durationMs, selection, hasBeats: true });

  await performGesture('handle-B', [
    { translationX: 0 },
    { translationX: 112 },
  ]);

  await player.expectStoredProject({
    selection: { startMs: 2000, endMs: 5000 },
  });
});

test('a dragged handle moves freely once snapping is off', async () => {
  const player = await renderPlayer({ durationMs, selection, hasBeats: true });

  await pressControl('switch', 'Snap to beats');
  await performGesture('handle-B', [
    { translationX: 0 },
    { translationX: 112 },
  ]);

  await player.expectStoredProject({
    selection: { startMs: 2000, endMs: 5120 },
  });
});

test('a screen reader can move a handle of the active saved loop', async () => {
  const player = await renderPlayer({
    durationMs,
    loops: [{ id: 'verse', ...selection }],
    activeLoopId: 'verse',
  });

  await performAccessibilityAction('Loop point A', 'decrement');

  await player.expectStoredLoops([{ startMs: 1750, endMs: 4000 }]);
});

test('clearing the range turns the loop off', async () => {
  const player = await renderPlayer({
    durationMs,
    selection,
    loopEnabled: true,
  });

  await pressButton(/^Clear A\/B/);

  await player.expectStoredProject({ selection: null, loopEnabled: false });
});

test('a pinch zooms around its focal point', async () => {
  const player = await renderPlayer({ durationMs });
  const pinch = { focalX: 450, numberOfPointers: 2 };

  await performGesture('waveform-zoom', [
    { ...pinch, scale: 1 },
    { ...pinch, scale: 3 },
  ]);
  await performGesture('waveform-tap', [{ x: 0 }]);

  await player.expectStoredProject({ playheadMs: 3000 });
});

test('a zoomed waveform follows playback', async () => {
  const player = await renderPlayer({ durationMs, selection });
  await pressButton('Zoom in');
  expect(screen.queryByLabelText('Loop point B')).toBeNull();

  await pressButton('Play');
  await player.advanceAudio(3300);

  expect(screen.getByLabelText('Loop point B')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Loop point A')).toBeNull();
});
