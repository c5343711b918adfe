import { screen, userEvent, within } from '@testing-library/react-native';
import { createTestContext, seedImportedProject } from '../../../dev/testing';
import { createChart } from '../../../dev/testing/charts';
import { changeAppState } from '../../../dev/testing/renderApp';
import {
  openProject,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';

const ANALYSIS = { key: 'C major', beats: createChart('C C C C G G') };

async function openChords(fields) {
  const { services, repository } = await createTestContext();
  const project = await seedImportedProject(services, fields);
  await repository.saveAnalysis(project.id, ANALYSIS);
  const { unmount } = await openProject(services);
  await pressButton('Chords');
  return { services, repository, project, unmount };
}

/** Finds the downbeat of the second bar, whose detected chord is G. */
function findSecondBar(symbol) {
  return screen.findByRole('button', { name: `${symbol}, beat 1, 0:02` });
}

async function correctSecondBarToEMinor() {
  await userEvent.longPress(await findSecondBar('G'));
  await userEvent.press(
    within(await screen.findByLabelText('Root')).getByRole('radio', {
      name: 'E',
    }),
  );
  await pressControl('radio', 'min');
  await pressButton('Set Em');
}

test('the header gives the key, tempo and metre', async () => {
  await openChords();

  expect(
    screen.getByText('Detected key C major · 120 BPM · 4/4'),
  ).toBeVisible();
});

test('the Player header gives the original and the current key', async () => {
  await openChords({ pitchSemitones: 2 });

  await pressButton('Back');

  expect(await screen.findByText('Key C → D · 120 BPM')).toBeVisible();
});

test('selecting a key transposes the chords', async () => {
  await openChords();

  await pressButton('Key C');
  await pressControl('radio', 'Eb');
  await pressButton('Close');

  expect(await findSecondBar('Bb')).toBeVisible();
});

test('turning off Match playback pitch shows the original chords', async () => {
  await openChords({ pitchSemitones: 2 });
  await findSecondBar('A');

  await pressControl('switch', 'Match playback pitch');

  expect(await findSecondBar('G')).toBeVisible();
});

test('a capo shows the shapes to finger', async () => {
  await openChords();

  await pressButton('Capo 0');
  await pressControl('radio', '5');
  await pressButton('Close');

  expect(await findSecondBar('D')).toBeVisible();
});

test('correcting the key changes the numerals', async () => {
  await openChords({ chordMode: 'numbers' });

  await pressButton('Key C');
  await pressControl('radio', 'Correct key');
  await pressControl('radio', 'G');
  await pressButton('Close');

  expect(await findSecondBar('I')).toBeVisible();
});

test('tapping a beat makes its chord the current one', async () => {
  await openChords();

  await userEvent.press(await findSecondBar('G'));

  expect(await screen.findByLabelText('Now: G')).toBeVisible();
});

test('the grid marks the beats of the loop that repeats', async () => {
  await openChords({
    selection: { startMs: 1500, endMs: 2500 },
    loopEnabled: true,
  });

  const loopedBeats = await screen.findAllByHintText('In the loop');

  expect(loopedBeats).toHaveLength(2);
  expect(loopedBeats[0]).toHaveAccessibleName('C, beat 4, 0:01');
});

test('the speed can be changed beside the chart', async () => {
  await openChords();

  await pressButton('Speed 1.00×, pitch 0');
  await pressControl('radio', '0.5×');
  await pressButton('Close');

  expect(
    await screen.findByRole('button', { name: 'Speed 0.50×, pitch 0' }),
  ).toBeVisible();
});

test('a corrected chord survives a new analysis and a restart', async () => {
  const { services, repository, project, unmount } = await openChords();
  await correctSecondBarToEMinor();
  await changeAppState('background');
  unmount();

  await repository.saveAnalysis(project.id, ANALYSIS);
  await openProject(await services.restartApp());
  await pressButton('Chords');

  expect(await findSecondBar('Em')).toBeVisible();
});

test('Restore brings back the detected chord', async () => {
  await openChords();
  await correctSecondBarToEMinor();

  await userEvent.longPress(await findSecondBar('Em'));
  await pressButton('Restore');

  expect(await findSecondBar('G')).toBeVisible();
});

test('a chord corrected while transposed is stored in the original key', async () => {
  const { repository, project } = await openChords({ pitchSemitones: 2 });

  await userEvent.longPress(await findSecondBar('A'));
  await pressControl('radio', '7');
  await pressButton('Set A7');
  await changeAppState('background');

  expect(await repository.listCorrections(project.id)).toMatchObject([
    { root: 'G', quality: '7' },
  ]);
});

test('the chart is shared as text, bar by bar', async () => {
  const { services } = await openChords();

  await pressButton('Share chord chart');

  expect(services.shareSheet.sharedTexts[0].text).toContain(
    '| C . . . | G . |',
  );
});

test('a failed analysis offers Retry', async () => {
  const { services } = await createTestContext();
  await seedImportedProject(services);
  jest
    .spyOn(services.modelRuntime, 'loadBundledModel')
    .mockRejectedValue(new Error('allocation failed'));
  await openProject(services);
  await pressButton('Chords');

  await pressButton('Find chords');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
});
