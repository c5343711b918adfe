import { getButton } from '../support/preview';
import {
  removeStubs,
  restartWithRows,
  startApp,
  stubService,
} from '../support/serviceStubs';
import { test } from './fixtures';

test('chords', async ({ page, app }) => {
  await startApp(page);
  await app.importSong('Harbor Lights');
  await app.pressButtons('Chords');
  await app.captureState('chords-not-analysed', 'beat by beat');

  await stubService(page, 'modelRuntime.loadBundledModel', 'reject');
  await app.pressButtons('Find chords');
  await app.captureState('chords-failed', 'Retry');
  await removeStubs(page);

  await stubService(page, 'modelRuntime.loadBundledModel', 'pending');
  await app.pressButtons('Retry');
  await app.captureState('chords-analysing', 'Finding chords');
  await app.pressButtons('Back');
  await app.captureState('player-analysing-chords', 'Finding chords');
  await removeStubs(page);

  await app.pressButtons(
    'Increase pitch',
    'Increase pitch',
    'Chords',
    /beat 1, 0:0[12]$/,
  );
  await app.captureState('chords-names', 'Next');

  await app.pressControl('Numbers');
  await app.pressButtons('Show piano diagrams');
  await app.captureState('chords-numbers');
  await app.pressControl('Names');

  await app.pressButtons('Show guitar diagrams', /^Key /);
  await app.captureState('chords-key-selector', 'Show the chords in');
  await app.pressControl('Correct key');
  await app.captureState('chords-key-correction', 'The recording is in');

  await app.pressButtons('Close', 'Capo 0');
  await app.pressControl('1');
  await app.captureState('chords-capo', 'shapes to sound in');
  await app.pressButtons('Close');

  await getButton(page, /beat 2, 0:02$/)
    .last()
    .click({ delay: 900 });
  await app.pressControl('maj7');
  await app.pressControl('Eb');
  await app.captureState('chords-editing', 'Bass note');
  await app.pressButtons(/^Set .*maj7/);
  await app.captureState('chords-corrected');

  await restartWithRows(
    page,
    'DELETE FROM chordEvents',
    'UPDATE projects SET originalKey = NULL',
  );
  await app.pressButtons(/^Harbor Lights,/, 'Chords');
  await app.captureState('chords-none-found', 'No chords found');
});
