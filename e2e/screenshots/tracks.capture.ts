import { getButton, separateProject } from '../support/preview';
import {
  removeStubs,
  restartWithRows,
  startApp,
  stubService,
} from '../support/serviceStubs';
import { LONG_TITLE, test } from './fixtures';

const MODEL_FILE_URL = '**/model-host/*.tflite';

test('detail split and export', async ({ page, app }) => {
  await startApp(page);
  await app.importSong(LONG_TITLE);
  await separateProject(page);

  await stubService(page, 'modelSource.getManifest', 'pending');
  await app.pressButtons('Detail split of Guitar');
  await app.captureState('detail-checking', 'Checking its size');
  await removeStubs(page);
  await app.captureState('detail-absent', 'Not downloaded');

  await page.route('**/model-host/*', route => route.abort(), { times: 1 });
  await app.pressButtons('Download');
  await app.captureState('detail-offline', 'Connect to download');

  await page.route(MODEL_FILE_URL, route => route.fulfill({ status: 500 }), {
    times: 1,
  });
  await app.pressButtons('Download');
  await app.captureState('detail-failed', 'Retry');

  await stubService(page, 'modelSource.download', 'pending');
  await app.pressButtons('Retry');
  await app.captureState('detail-downloading', 'Downloading');
  await removeStubs(page);
  await app.captureState('detail-ready', /^Downloaded/);

  await stubService(page, 'fileSystem.appendBytes', 'pending', 3);
  await app.pressButtons('Split');
  await app.captureState('detail-splitting', '33%');
  await removeStubs(page);
  await page.getByLabel('Mute Acoustic Guitar').click();
  await app.captureState('player-detail-tracks');

  await app.pressButtons(/split of Guitar$/);
  await app.captureState('detail-already-split', 'Already split');

  await restartWithRows(page, "UPDATE detailModels SET sha256 = 'outdated'");
  await app.pressButtons(/^Everything I/, /split of Guitar$/);
  await app.captureState('detail-update', /^Update \(/);

  await page.route(MODEL_FILE_URL, route => route.abort(), { times: 1 });
  await app.pressButtons(/^Update/);
  await app.captureState('detail-update-offline', 'Connect to update');

  await stubService(page, 'modelSource.download', 'pending');
  await app.pressButtons(/^Update/);
  await app.captureState('detail-updating', 'Updating');
  await removeStubs(page);
  await getButton(page, 'Cancel download').waitFor({ state: 'hidden' });

  await app.pressButtons('Close', 'Export');
  await app.captureState('export-mix', 'Export mix');
  await app.pressControl('Tracks');
  await app.captureState('export-nothing-selected', 'Nothing selected');
  await page.getByRole('checkbox', { name: 'Drums' }).click();
  await page.getByRole('checkbox', { name: 'Bass' }).click();
  await app.captureState('export-tracks', 'Export 2 tracks');

  await stubService(page, 'fileSystem.getFreeBytes', { result: 0 });
  await app.pressButtons('Export 2 tracks');
  await app.captureState('export-failed', 'Not enough storage');
  await removeStubs(page);

  await stubService(page, 'm4aEncoder.encodeM4a', 'pending', 1);
  await app.pressButtons('Export 2 tracks');
  await app.captureState('export-rendering', 'Rendering');
  await removeStubs(page);
  await app.findText('Export 2 tracks');

  await app.pressButtons('Close', 'Back', 'Settings');
  await app.captureState('settings-models', / free$/);
  await app.pressButtons('History');
  await app.captureState('settings-history', /^Exported/);
});
