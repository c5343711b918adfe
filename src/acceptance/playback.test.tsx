import { screen, waitFor } from '@testing-library/react-native';
import { detectAudibleKinds, sliceSignal } from '../../dev/testing';
import {
  openPlayer,
  renderPlayer,
  selectRange,
} from '../../dev/testing/playerScreen';
import {
  performGesture,
  pressButton,
  pressControl,
} from '../../dev/testing/screenActions';

async function saveLoop(startMs, endMs) {
  await selectRange(startMs, endMs);
  await pressButton('Save loop');
}

test('work offline: soloed bass plays alone at half speed', async () => {
  const { services, advanceAudio } = await renderPlayer({ isSeparated: true });
  services.modelHost.mode = 'offline';

  await pressButton('Play');
  await pressControl('switch', 'Solo Bass');
  await pressControl('radio', '0.5×');
  const output = await advanceAudio(3000);

  expect(detectAudibleKinds(sliceSignal(output, 1000, 3000))).toEqual(['bass']);
  expect(screen.getByText('0:01 / 0:03')).toBeVisible();
});

test('solo overrides mute: soloed vocals and muted, soloed drums both play', async () => {
  const { advanceAudio } = await renderPlayer({ isSeparated: true });
  await pressControl('switch', 'Mute Drums');

  await pressControl('switch', 'Solo Vocals');
  await pressControl('switch', 'Solo Drums');
  await pressButton('Play');

  expect(detectAudibleKinds(await advanceAudio(1000))).toEqual([
    'vocals',
    'drums',
  ]);
});

test('loop validation: 100 ms is rejected, and 8 s saves and repeats', async () => {
  const { advanceAudio, expectStoredLoops } = await renderPlayer({
    durationMs: 10_000,
  });

  await saveLoop(1000, 1100);
  expect(screen.getByText('Loop must be at least 0.25 s')).toBeVisible();
  await pressButton('Close');

  await saveLoop(1000, 9000);
  await pressButton('Play');
  await advanceAudio(2 * 8000 + 3500);
  expect(screen.getByText('0:04 / 0:10')).toBeVisible();
  await expectStoredLoops([{ startMs: 1000, endMs: 9000 }]);
});

test('resume: speed, loops and playhead are restored after a force-quit', async () => {
  const player = await renderPlayer({ durationMs: 100_000 });
  await pressControl('radio', '0.75×');
  await saveLoop(10_000, 20_000);
  await saveLoop(80_000, 95_000);
  await performGesture('waveform-seek', [{ x: 8500 }, { x: 9000 }]);
  await player.expectStoredProject({ playheadMs: 90_000 });

  const restartedServices = await player.services.restartApp();
  player.unmount();
  await openPlayer(restartedServices, player.project);

  expect(screen.getByRole('radio', { name: '0.75×' })).toBeChecked();
  expect(screen.getByLabelText('Loop 1')).toBeVisible();
  expect(screen.getByLabelText('Loop 2')).toBeVisible();
  expect(screen.getByText('1:30 / 1:40')).toBeVisible();
});

test('export mix: the shared M4A file lacks the muted vocals', async () => {
  const { services } = await renderPlayer({ isSeparated: true });
  const { sharedFiles } = services.shareSheet;
  await pressControl('switch', 'Mute Vocals');

  await pressButton('Export');
  await pressControl('radio', 'M4A');
  await pressButton('Export mix');

  await waitFor(() =>
    expect(sharedFiles).toMatchObject([
      { paths: [expect.stringMatching(/\.m4a$/)] },
    ]),
  );
  await screen.findByText('Format');
  const { channels } = await services.audioDecoder.decodeFile(
    sharedFiles[0].paths[0],
  );
  expect(detectAudibleKinds(channels[0])).toEqual([
    'drums',
    'bass',
    'guitar',
    'piano',
    'other',
  ]);
});
