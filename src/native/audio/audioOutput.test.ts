import {
  createTestTransport,
  measureMaxStep,
  measurePeak,
} from '../../../dev/testing/audio';
import { createFakeAudioApi } from '../../../dev/testing/audioApi';
import { createSine, sliceSignal } from '../../../dev/testing/signals';
import { createAudioOutput } from './audioOutput';
import { createHeadphoneMonitor } from './headphoneMonitor';

async function startPlayback(createMonitor) {
  const audioApi = createFakeAudioApi();
  const audioOutput = createAudioOutput(audioApi, createMonitor);
  const transport = createTestTransport(
    audioOutput,
    createSine({ durationMs: 5000 }),
  );
  transport.play();
  const [context] = audioApi.contexts;
  const renderPeak = async durationMs =>
    measurePeak((await context.renderOutput(durationMs)).left);
  await renderPeak(300);

  const isPlaying = () => transport.onChange.mock.lastCall[0].isPlaying;
  return {
    ...audioApi,
    audioOutput,
    context,
    transport,
    renderPeak,
    isPlaying,
  };
}

test('every play activates the playback session and requests audio focus', async () => {
  const { AudioManager, transport, renderPeak } = await startPlayback();
  transport.pause();
  jest.clearAllMocks();

  transport.play();
  await renderPeak(10);

  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith({
    iosCategory: 'playback',
    iosMode: 'default',
  });
  expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledWith(true);
  expect(AudioManager.setAudioSessionActivity).toHaveBeenCalledWith(true);
});

test('a pause fades out without a click', async () => {
  const { context, transport } = await startPlayback();

  transport.pause();
  const { left } = await context.renderOutput(100);

  expect(measurePeak(sliceSignal(left, 0, 5))).toBeGreaterThan(0.4);
  expect(measurePeak(sliceSignal(left, 20, 100))).toBe(0);
  expect(measureMaxStep(left)).toBeLessThan(1.1 * measureMaxStep(createSine()));
});

test.each([
  ['a full queue', 1],
  ['an empty queue', 3000],
])('a pause finishes and disconnects a source with %s', async (_, stallMs) => {
  const { context, transport } = await startPlayback();
  await context.renderOutput(stallMs, { isThreadBlocked: true });

  transport.pause();
  await context.renderOutput(100);

  expect(context.sources[0]).toMatchObject({
    state: 'finished',
    target: null,
    onEnded: null,
    onBufferEnded: null,
  });
});

test('a stream that is replaced before its first block never starts its source', async () => {
  const { context, transport } = await startPlayback();

  transport.seekTo(1000);
  transport.seekTo(2000);
  await context.renderOutput(100);

  expect(context.sources.map(({ state }) => state)).toEqual([
    'finished',
    'unscheduled',
    'playing',
  ]);
});

test('a pause stops the device but keeps the session', async () => {
  const { AudioManager, context, transport, renderPeak } =
    await startPlayback();

  transport.pause();
  await renderPeak(100);

  expect(context.state).toBe('suspended');
  expect(AudioManager.setAudioSessionActivity).not.toHaveBeenCalledWith(false);
});

test('the session is released after the fade-out', async () => {
  const { AudioManager, audioOutput, context, transport, renderPeak } =
    await startPlayback();

  transport.pause();
  audioOutput.releaseSession();
  await renderPeak(100);

  expect(context.sources[0].state).toBe('finished');
  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
  expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(
    false,
  );
});

test('a refused session is reported, and the next play succeeds', async () => {
  const { AudioManager, transport, renderPeak } = await startPlayback();
  const error = new Error('session is in use');
  transport.pause();
  AudioManager.setAudioSessionActivity.mockRejectedValueOnce(error);

  transport.play();
  await renderPeak(100);
  transport.play();

  expect(transport.onError).toHaveBeenCalledWith(error);
  expect(await renderPeak(200)).toBeCloseTo(0.5, 2);
});

test('a call pauses playback, and its end does not resume it', async () => {
  const { events, renderPeak, isPlaying } = await startPlayback();

  events.emit('interruption', { type: 'began', shouldResume: false });
  events.emit('interruption', { type: 'ended', shouldResume: true });

  expect(await renderPeak(200)).toBe(0);
  expect(isPlaying()).toBe(false);
});

test('playing after an iOS interruption restarts the device, without the old audio', async () => {
  const { context, events, transport, renderPeak } = await startPlayback();
  context.isDeviceRunning = false;
  events.emit('interruption', { type: 'began', shouldResume: false });
  await renderPeak(1000);

  transport.play();

  expect(await renderPeak(50)).toBe(0);
  expect(await renderPeak(200)).toBeCloseTo(0.5, 2);
  expect(context.sources[0].state).toBe('finished');
});

test.each([
  ['OldDeviceUnavailable', false],
  ['NewDeviceAvailable', true],
])(
  'after the iOS route change %s, isPlaying is %s',
  async (reason, expected) => {
    const { events, isPlaying } = await startPlayback();

    events.emit('routeChange', { reason });

    expect(isPlaying()).toBe(expected);
  },
);

test.each([
  [true, false, false],
  [false, true, true],
  [false, false, true],
])(
  'when the Android headphone state goes from %s to %s, isPlaying is %s',
  async (before, after, expected) => {
    const isHeadphonesConnected = jest.fn().mockResolvedValue(before);
    const { renderPeak, isPlaying } = await startPlayback(onDisconnect =>
      createHeadphoneMonitor(isHeadphonesConnected, onDisconnect),
    );

    isHeadphonesConnected.mockResolvedValue(after);
    await renderPeak(150);

    expect(isPlaying()).toBe(expected);
  },
);
