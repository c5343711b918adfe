import { createFakeAudioApi } from '../../../dev/testing/audioApi';
import { createMediaSession } from './mediaSession';

const NOW_PLAYING = {
  title: 'Test Song',
  durationMs: 180000,
  positionMs: 1500,
  rate: 0.75,
  isPlaying: true,
};

function createSession() {
  const { PlaybackNotificationManager: notifications, events } =
    createFakeAudioApi();
  const session = createMediaSession(notifications);
  const handlers = {
    onPlay: jest.fn(),
    onPause: jest.fn(),
    onSeek: jest.fn(),
    onSkip: jest.fn(),
  };
  session.registerHandlers(handlers);
  return { session, notifications, events, handlers };
}

test('the notification gets the title, the rate, and times in seconds', () => {
  const { session, notifications } = createSession();

  session.showNowPlaying(NOW_PLAYING);

  expect(notifications.show).toHaveBeenCalledWith({
    title: 'Test Song',
    duration: 180,
    elapsedTime: 1.5,
    speed: 0.75,
    state: 'playing',
  });
});

test('a paused song has speed 0, which stops the iOS progress bar', () => {
  const { session, notifications } = createSession();

  session.showNowPlaying({ ...NOW_PLAYING, isPlaying: false });

  expect(notifications.show.mock.lastCall).toMatchObject([
    { speed: 0, state: 'paused' },
  ]);
});

test('the controls are enabled once each time the notification appears', () => {
  const { session, notifications } = createSession();

  session.showNowPlaying(NOW_PLAYING);
  session.showNowPlaying(NOW_PLAYING);
  session.hideNowPlaying();
  session.showNowPlaying(NOW_PLAYING);

  expect(
    notifications.enableControl.mock.calls.filter(
      ([control]) => control === 'pause',
    ),
  ).toEqual([
    ['pause', true],
    ['pause', true],
  ]);
});

test.each([
  ['Play', 'onPlay'],
  ['Pause', 'onPause'],
  ['Dismissed', 'onPause'],
])('the event %s calls %s', (eventSuffix, handlerName) => {
  const { events, handlers } = createSession();

  events.emit(`playbackNotification${eventSuffix}`, {});

  expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
});

test.each([
  ['SeekTo', 'onSeek', 15000],
  ['SkipForward', 'onSkip', 15000],
  ['SkipBackward', 'onSkip', -15000],
])(
  'the event %s of 15 s calls %s with %i',
  (eventSuffix, handlerName, expectedMs) => {
    const { events, handlers } = createSession();

    events.emit(`playbackNotification${eventSuffix}`, { value: 15 });

    expect(handlers[handlerName]).toHaveBeenCalledWith(expectedMs);
  },
);
