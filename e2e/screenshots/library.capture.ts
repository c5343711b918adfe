import { encodeWav } from '../../dev/common/wavEncoder';
import { getButton } from '../support/preview';
import {
  removeStubs,
  restartWithRows,
  startApp,
  stubService,
} from '../support/serviceStubs';
import { LONG_TITLE, test } from './fixtures';

const DAY_MS = 86_400_000;

test('start', async ({ page, app }) => {
  await startApp(page, { path: 'openDatabase', behavior: 'reject' });
  await app.captureState('start-database-error', 'can’t be opened');

  await stubService(page, 'openDatabase', 'pending');
  await app.pressButtons('Retry');
  await page.getByLabel('Loading your library').waitFor();
  await app.captureState('start-loading');

  await startApp(page);
  await page.evaluate(() =>
    Reflect.deleteProperty(window.services, 'CameraView'),
  );
  await app.pressButtons('Add a song', 'Record Video');
  await app.captureState('start-unexpected-error', 'Something went wrong');
});

test('library', async ({ page, app }) => {
  await startApp(page);
  await app.captureState('library-empty', 'No projects yet');

  for (const title of [
    'Audition piece',
    'Bridge idea',
    LONG_TITLE,
    'Harbor Lights',
  ]) {
    await app.importSong(title);
    await app.pressButtons('Back');
  }
  await restartWithRows(
    page,
    `UPDATE projects SET lastOpenedAt = lastOpenedAt - (5 - rowid) * 3 * ${DAY_MS}`,
    "UPDATE projects SET state = 'failed' WHERE rowid = 1",
    "UPDATE projects SET state = 'separated', originalKey = 'C major' WHERE rowid > 2",
  );
  await app.importDemoVideo();
  await stubService(page, 'fileSystem.appendBytes', 'pending', 6);
  await app.pressButtons('Separate', 'Back');
  await app.captureState('library-list', /Separating [1-9]/);

  await app.pressButtons('Sort: Newest');
  await app.captureState('library-sort', 'Sort by');
  await app.pressButtons('Close');

  await page.getByLabel('Search by title').fill('xylophone');
  await app.captureState('library-no-result', 'No matching songs');
  await app.pressButtons('Show all songs');

  await app.dragControl(getButton(page, /^Everything.*Separated/), {
    deltaX: -140,
  });
  await app.captureState('library-swipe');

  await app.pressButtons(`Delete ${LONG_TITLE}`);
  await app.captureState('library-delete-dialog', 'can’t be undone');
});

test('import', async ({ page, app }) => {
  async function pickFile(name: string, bytes: Uint8Array) {
    await app.pressButtons('Files');
    await page.locator('dialog[open] input').setInputFiles({
      name,
      mimeType: 'audio/wav',
      buffer: Buffer.from(bytes),
    });
  }
  const createSilence = (seconds: number) =>
    encodeWav([new Float32Array(seconds * 8000)], 8000);

  await startApp(page);
  await app.pressButtons('Add a song');
  await app.captureState('import-options', 'Photo Library');

  await stubService(page, 'mediaPicker.pickLibraryVideo', 'pending');
  await app.pressButtons('Photo Library');
  await app.captureState('import-waiting', 'Waiting for the file');
  await page.reload();
  await app.pressButtons('Add a song');

  await pickFile('notes.wav', new Uint8Array(4096).fill(65));
  await app.captureState('import-unreadable', "This file can't be read");

  await pickFile('concert.wav', createSilence(21 * 60));
  await app.captureState('import-too-long', /21:00|too long|longer/);

  await stubService(page, 'fileSystem.getFreeBytes', { result: 0 });
  await pickFile('song.wav', createSilence(30));
  await app.captureState('import-no-space', 'Not enough storage');
  await removeStubs(page);

  await stubService(page, 'fileSystem.appendBytes', 'pending', 5);
  await pickFile(`${LONG_TITLE}.wav`, createSilence(120));
  await app.captureState('import-progress', /^[1-9]\d*%/);
});

test('settings', async ({ page, app }) => {
  await startApp(page);
  await app.pressButtons('Settings');
  await app.captureState('settings-no-models', / free$/);

  await app.pressButtons('Clear history');
  await app.captureState('settings-clear-history-dialog', 'Your projects stay');

  await app.pressButtons('Cancel', 'History');
  await app.captureState('settings-history-empty', 'No history yet');

  await app.pressButtons('Back', 'How it works');
  await app.captureState('settings-how-it-works', 'Make your mix');

  await app.pressButtons('Back', 'Licences and credits');
  await app.captureState('settings-licences', 'open licences');

  await stubService(page, 'settingsStorage.setItem', 'reject');
  await app.pressButtons('Back');
  await app.pressControl('WAV');
  await app.captureState('settings-save-failed', 'aren’t saved');
});
