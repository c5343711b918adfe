import { getButton } from '../support/preview';
import {
  removeStubs,
  restartWithRows,
  startApp,
  stubService,
} from '../support/serviceStubs';
import { LONG_TITLE, test } from './fixtures';

test('separation', async ({ page, app }) => {
  await startApp(page);
  await app.importSong('Harbor Lights');
  await app.captureState('player-imported', 'Key not detected yet');

  await stubService(page, 'fileSystem.getFreeBytes', { result: 0 });
  await app.pressButtons('Separate');
  await app.captureState('player-no-space', 'Not enough storage');
  await removeStubs(page);

  await stubService(page, 'modelRuntime.loadBundledModel', 'reject');
  await app.pressButtons('Retry');
  await app.captureState('player-failed', /failed/);
  await removeStubs(page);

  await stubService(page, 'fileSystem.appendBytes', 'pending', 12);
  await app.pressButtons('Retry');
  await app.captureState('player-separating', '67%');

  await page.reload();
  await app.findText('Harbor Lights');
  await stubService(page, 'database.execute', 'pending');
  await app.pressButtons(/^Harbor Lights,/);
  await app.captureState('player-loading');
  await removeStubs(page);
  await app.captureState('player-interrupted', 'Separation interrupted');

  await stubService(page, 'modelRuntime.loadBundledModel', 'pending');
  await app.pressButtons('Separate', 'Back');
  await app.importSong(LONG_TITLE);
  await app.pressButtons('Separate');
  await app.captureState('player-waiting', 'another job');
  await app.pressButtons('Cancel', 'Back', /^Harbor Lights,/);
  await removeStubs(page);
  await app.findText(/BPM/);

  await restartWithRows(
    page,
    "UPDATE tracks SET fileUri = fileUri || '.missing' WHERE kind = 'bass'",
  );
  await app.pressButtons(/^Harbor Lights,/);
  await app.captureState('player-missing-audio', 'Separate again');

  await stubService(page, 'fileSystem.getFreeBytes', { result: 0 });
  await app.pressButtons('Separate again');
  await app.captureState('player-failed-again', 'Keep the current tracks');
});

test('video', async ({ page, app }) => {
  await startApp(page);
  await app.importDemoVideo();
  await app.pressButtons('Separate');
  await page.getByTestId('waveform').click();
  await app.captureState('player-video', /BPM/);

  await app.pressButtons('Export');
  await app.captureState('export-video', 'Share the original video');
});

test('practice', async ({ page, app }) => {
  const selectRange = (startX: number, deltaX: number) =>
    app.dragControl(page.getByTestId('waveform'), {
      startX,
      deltaX,
      holdMs: 900,
    });

  await startApp(page);
  await app.importSong('Harbor Lights');
  await app.pressButtons('Separate');
  await app.captureState('player-separated', /BPM/);

  await app.pressButtons('Loops');
  await app.captureState('loops-empty', 'No saved loops yet');
  await app.pressButtons('Close');

  await selectRange(20, 80);
  await app.captureState('player-selection', 'Save loop');
  await app.pressButtons('Save loop');
  await selectRange(170, 110);
  await app.pressButtons('Save loop', 'Loops', 'Edit Loop 2');
  await page.getByLabel('Name', { exact: true }).fill('Chorus');
  await app.pressControl('Own speed');
  await app.captureState('loops-editing', 'Edit loop');
  await app.pressButtons('Done');
  await app.captureState('loops-active', '2 of 50 saved');

  await app.dragControl(page.getByTestId('drag-handle-0'), {
    deltaY: 24,
    holdMs: 900,
    isReleased: false,
  });
  await app.captureState('loops-dragging');
  await page.mouse.up();

  await app.pressButtons('Close', 'Increase pitch', 'Increase pitch');
  await app.pressControl('0.75×');
  await app.pressControl('Mute Vocals');
  await page.getByTestId('waveform').click({ position: { x: 220, y: 40 } });
  await app.captureState('player-practising');

  await app.pressButtons('Chords');
  await app.captureState('chords-looping', 'Next');
  await app.pressButtons(/^Speed 0.75/);
  await app.captureState('sheet-speed-and-pitch', 'In semitones');

  await app.pressButtons('Close', 'Back', 'Zoom in');
  await app.captureState('player-zoomed');

  await app.pressButtons(/^Metronome/);
  await app.captureState('sheet-metronome', 'Count-in');
  await app.pressButtons('Close', /^Speed trainer/);
  await app.captureState('sheet-speed-trainer', 'Start training');
  await app.pressButtons('Start training', 'Pause');
  await getButton(page, 'Stop training').waitFor();
  await app.captureState('player-training');
  await app.pressButtons('Project menu');
  await app.captureState('sheet-project-menu', 'Delete project');
  await app.pressButtons('Rename');
  await app.captureState('sheet-rename', 'Done');

  await restartWithRows(
    page,
    `UPDATE projects SET activeLoopId = NULL, loopEnabled = 0, selection = '{"startMs":1000,"endMs":1100}'`,
  );
  await app.pressButtons(/^Harbor Lights,/, 'Loops');
  await app.captureState('loops-too-short', '2 of 50 saved');

  await restartWithRows(
    page,
    `UPDATE projects SET selection = '{"startMs":1000,"endMs":5000}'`,
    `WITH RECURSIVE numbers (value) AS (SELECT 3 UNION SELECT value + 1 FROM numbers WHERE value < 50)
      INSERT INTO loops SELECT value, id, 'Second half of the long guitar solo, ' || value, 0, 4000, 0.5, value FROM numbers, projects`,
  );
  await app.pressButtons(/^Harbor Lights,/, 'Loops');
  await app.captureState('loops-limit-reached', 'guitar solo, 50');
});
