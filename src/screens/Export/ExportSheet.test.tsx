import { screen, waitFor } from '@testing-library/react-native';
import { basename } from 'node:path';
import {
  createTestServices,
  readWavChannel,
  seedDetailSplit,
  seedImportedProject,
  seedSeparatedProject,
} from '../../../dev/testing';
import { pauseWrites } from '../../../dev/testing/jobs';
import {
  openProject,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';
import { SAMPLE_RATE } from '../../audio/pcm';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function openExportSheet() {
  await openProject(services);
  await pressButton('Export');
}

async function findSharedPaths() {
  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  await screen.findByText('Format');
  return services.shareSheet.sharedFiles[0].paths;
}

test('selected base and detail tracks are shared together', async () => {
  const { tracks } = await seedSeparatedProject(services);
  await seedDetailSplit(services, tracks[0]);
  await openExportSheet();

  await pressControl('radio', 'Tracks');
  await pressControl('checkbox', 'Bass');
  await pressControl('checkbox', 'Back Vocal');
  await pressControl('radio', 'WAV');
  await pressButton('Export 2 tracks');

  const fileNames = (await findSharedPaths()).map(path => basename(path));
  expect(fileNames.sort()).toEqual([
    'Test Song - Back Vocal.wav',
    'Test Song - Bass.wav',
  ]);
});

test('All tracks selects every track, and then none', async () => {
  await seedSeparatedProject(services);
  await openExportSheet();
  await pressControl('radio', 'Tracks');

  await pressControl('checkbox', 'All tracks');
  expect(screen.getByText('Export 6 tracks')).toBeOnTheScreen();

  await pressControl('checkbox', 'All tracks');
  expect(screen.getByText('Nothing selected')).toBeOnTheScreen();
});

test('export is disabled while no track is selected', async () => {
  await seedSeparatedProject(services);
  await openExportSheet();

  await pressControl('radio', 'Tracks');

  expect(
    screen.getByRole('button', { name: 'Choose tracks to export' }),
  ).toBeDisabled();
});

test('an unseparated project exports only its active loop', async () => {
  await seedImportedProject(services, {
    selection: { startMs: 500, endMs: 1500 },
  });
  await openExportSheet();

  await pressControl('switch', 'Active loop only');
  await pressControl('radio', 'WAV');
  await pressButton('Export mix');

  const [path] = await findSharedPaths();
  expect(await readWavChannel(services.fileSystem, path)).toHaveLength(
    SAMPLE_RATE,
  );
});

test('a failed export shows the cause and can be repeated', async () => {
  await seedImportedProject(services);
  await openExportSheet();
  services.device.freeBytes = 0;

  await pressButton('Export mix');

  expect(await screen.findByText('Not enough storage')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Export mix' })).toBeEnabled();
});

test('a selection that is too short to loop is not offered', async () => {
  await seedImportedProject(services, {
    selection: { startMs: 500, endMs: 500 },
  });

  await openExportSheet();

  expect(screen.queryByRole('switch', { name: 'Active loop only' })).toBeNull();
});

test('a track that a new separation replaces is no longer selected', async () => {
  await seedSeparatedProject(services, { analyzedAt: 1 });
  await openProject(services);
  const { resumeWrites } = pauseWrites(services);
  await pressButton('Project menu');
  await pressButton('Separate again');
  await pressButton('Separate');
  await pressButton('Export');
  await pressControl('radio', 'Tracks');
  await pressControl('checkbox', 'Bass');

  resumeWrites();

  expect(await screen.findByText('Nothing selected')).toBeVisible();
});

test('a video project shares its original video', async () => {
  await seedImportedProject(services, { mediaType: 'video' });
  await openExportSheet();

  await pressButton('Share the original video');

  const [path] = await findSharedPaths();
  expect(basename(path)).toBe('Test Song - Video.mp4');
});
