import { act, screen } from '@testing-library/react-native';
import { renderDemoSong } from '../../dev/demoSong/renderDemoSong';
import { createTestServices } from '../../dev/testing';
import { renderApp } from '../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../dev/testing/screenActions';

/** 25 s at 120 BPM in C major. Its second bar, from 0:02 to 0:04, is a G chord. */
const DEMO_SONG = renderDemoSong();

async function analyzeDemoSong() {
  const services = await createTestServices({ hasRealModels: true });
  services.mediaPicker.queueFile('Demo.wav', DEMO_SONG);
  await renderApp(services);
  await pressButton('Import');
  await pressButton('Files');
  await pressButton('Chords');
  await pressButton('Find chords');
  await screen.findByText('Detected key C major · 120 BPM · 4/4');
  return services;
}

function findSecondBar(symbol) {
  return screen.findByRole('button', { name: `${symbol}, beat 2, 0:02` });
}

test('pitch without tempo change: +3 keeps the duration and transposes the chords', async () => {
  const { audioOutput } = await analyzeDemoSong();
  await pressButton('Back');

  await pressButton('Increase pitch');
  await pressButton('Increase pitch');
  await pressButton('Increase pitch');
  await pressButton('Play');
  await act(() => audioOutput.advanceTime(20_500));

  expect(screen.getByText('0:20 / 0:25')).toBeVisible();
  await pressButton('Chords');
  expect(await findSecondBar('Bb')).toBeVisible();
});

test('chord numbers: G shows as V in the key of C', async () => {
  await analyzeDemoSong();
  await findSecondBar('G');

  await pressControl('radio', 'Numbers');

  expect(await findSecondBar('V')).toBeVisible();
});
