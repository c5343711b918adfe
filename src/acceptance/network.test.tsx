import { screen, waitFor } from '@testing-library/react-native';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import {
  createSineWav,
  createTestServices,
  registerCleanup,
} from '../../dev/testing';
import { renderApp } from '../../dev/testing/renderApp';
import { pressButton } from '../../dev/testing/screenActions';

/** These channels report every HTTP request of the process, to any host. */
const CHANNEL_NAMES = ['http.client.request.start', 'undici:request:create'];

function recordRequests() {
  const requests = new Set();
  const recordRequest = ({ request }) =>
    requests.add(`${request.method} ${request.path}`);
  for (const channelName of CHANNEL_NAMES) {
    subscribe(channelName, recordRequest);
    registerCleanup(() => unsubscribe(channelName, recordRequest));
  }
  return requests;
}

test('the only network requests are GETs of the manifest and of a requested model', async () => {
  const requests = recordRequests();
  const services = await createTestServices();
  services.mediaPicker.queueFile('Song.wav', createSineWav());

  await renderApp(services);
  await pressButton('Settings');
  await screen.findByText(/ free$/);
  await pressButton('Back');
  await pressButton('Import');
  await pressButton('Files');
  await pressButton('Separate');
  await screen.findByLabelText('Mute Vocals');
  await pressButton('Play');
  await pressButton('Chords');
  await pressButton('Back');
  await pressButton('Export');
  await pressButton('Export mix');
  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  await pressButton('Close');
  expect([...requests]).toEqual([]);

  await pressButton('Detail split of Vocals');
  await pressButton('Download');
  await pressButton('Split');
  await screen.findByLabelText('Mute Lead Vocal');

  expect([...requests]).toEqual([
    'GET /manifest.json',
    expect.stringMatching(/^GET \/vocals-[\w-]+\.tflite$/),
  ]);
});
