import { removeStubs, startApp, stubService } from '../support/serviceStubs';
import { test } from './fixtures';

test('audio recorder', async ({ page, app }) => {
  await startApp(page);
  await stubService(page, 'permissions.requestPermission', { result: false });
  await app.pressButtons('Record');
  await app.captureState('recorder-permission-denied', 'Open Settings');
  await removeStubs(page);

  await app.pressButtons('Cancel', 'Record');
  await app.captureState('recorder-ready', 'of 20:00');

  await app.pressButtons('Start recording');
  await app.captureState('recorder-recording', /^0:0[5-9]$/);

  await app.pressButtons('Stop recording');
  await app.captureState('recorder-stopped', 'Save');

  await page.reload();
  await app.captureState('library-unsaved-take', 'isn’t saved');
  await app.pressButtons('Save or discard it');
  await app.captureState('recorder-unsaved-take', 'an unsaved take');

  await app.pressButtons('Cancel');
  await app.captureState('recorder-discard-dialog', 'Discard this take?');

  await page.evaluate(() => {
    const { audioRecorder } = window.services;
    const { startRecording } = audioRecorder;
    audioRecorder.startRecording = options => {
      audioRecorder.startRecording = startRecording;
      setTimeout(options.onInterruption, 3000);
      return startRecording(options);
    };
  });
  await app.pressButtons('Discard', 'Record', 'Start recording');
  await app.captureState('recorder-interrupted', 'was interrupted');

  await app.pressButtons('Cancel', 'Discard', 'Record', 'Start recording');
  await app.findText(/^0:0[2-9]$/);
  await page.evaluate(() => {
    const limitTime = Date.now() + 20 * 60_000;
    Date.now = () => limitTime;
  });
  await app.captureState('recorder-limit-reached', '20-minute limit');
});

test('video recorder', async ({ page, app }) => {
  await startApp(page);
  await app.pressButtons('Add a song', 'Record Video', 'Start recording');
  await app.captureState('recorder-video', /^Recording$/);

  await app.pressButtons('Cancel', 'Discard');
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('no video input', 'NotFoundError'));
  });
  await app.pressButtons('Add a song', 'Record Video');
  await app.captureState('recorder-no-camera', 'No camera available');
});
