import { fireEvent, screen } from '@testing-library/react-native';
import { detectAudibleKinds, seedDetailSplit } from '../../../../dev/testing';
import {
  createPlayerFixture,
  openPlayer,
  renderPlayer,
} from '../../../../dev/testing/playerScreen';
import {
  performAccessibilityAction,
  performGesture,
  pressButton,
  pressControl,
} from '../../../../dev/testing/screenActions';

async function playAndDetectKinds(player) {
  await pressButton('Play');
  return detectAudibleKinds(await player.advanceAudio(1000));
}

test('mute and solo are stored', async () => {
  const player = await renderPlayer({ isSeparated: true });

  await pressControl('switch', 'Mute Drums');
  await pressControl('switch', 'Solo Vocals');

  await player.expectStoredTrack('drums', { muted: true, solo: false });
  await player.expectStoredTrack('vocals', { muted: false, solo: true });
});

test('a fader moves by the distance dragged', async () => {
  const player = await renderPlayer({ isSeparated: true });
  fireEvent(screen.getByLabelText('Bass volume'), 'layout', {
    nativeEvent: { layout: { width: 150 } },
  });

  await performGesture('fader-bass', [
    { translationX: 0 },
    { translationX: -10 },
    { translationX: -35 },
  ]);

  await player.expectStoredTrack('bass', { volume: 0.65 });
});

test('a screen reader can adjust a fader', async () => {
  await renderPlayer({ isSeparated: true });

  await performAccessibilityAction('Piano volume', 'increment');

  expect(screen.getByLabelText('Piano volume')).toHaveAccessibilityValue({
    text: '110%',
  });
});

test('Remove vocals leaves the five instruments', async () => {
  const player = await renderPlayer({ isSeparated: true });

  await pressButton('Remove vocals');

  expect(await playAndDetectKinds(player)).toEqual([
    'drums',
    'bass',
    'guitar',
    'piano',
    'other',
  ]);
});

test('Reset mix makes every track audible again', async () => {
  const player = await renderPlayer({ isSeparated: true });
  await pressControl('switch', 'Solo Bass');

  await pressButton('Reset mix');

  expect(await playAndDetectKinds(player)).toHaveLength(6);
});

test('the Detail switch replaces the detail rows with their parent', async () => {
  const { services, project, tracks } = await createPlayerFixture({
    isSeparated: true,
  });
  await seedDetailSplit(
    services,
    tracks.find(({ kind }) => kind === 'guitar'),
  );
  await openPlayer(services, project);
  expect(screen.getByLabelText('Lead Guitar volume')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Guitar volume')).toBeNull();

  await pressControl('switch', 'Guitar detail');

  expect(screen.getByLabelText('Guitar volume')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Lead Guitar volume')).toBeNull();
});

test('playback re-renders no fader', async () => {
  const player = await renderPlayer({ isSeparated: true });
  // Each render of a fader creates a new handler.
  const listHandlers = () =>
    screen
      .getAllByLabelText(/ volume$/)
      .map(({ props }) => props.onAccessibilityAction);
  const initialHandlers = listHandlers();

  await pressButton('Play');
  await player.advanceAudio(2000);
  await pressButton('Pause');

  expect(listHandlers()).toEqual(initialHandlers);
});
