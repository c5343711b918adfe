import { EventEmitter } from 'node:events';
import { FakeAudioContext } from './fakeContexts';

export { FakeOfflineAudioContext } from './fakeContexts';

/** Returns a fake of the playback exports of react-native-audio-api. */
export function createFakeAudioApi() {
  const contexts: FakeAudioContext[] = [];
  const events = new EventEmitter();
  const addListener = events.on.bind(events);
  const createAsyncMock = () => jest.fn().mockResolvedValue(undefined);

  return {
    /** Every context created so far. */
    contexts,
    /** Emits the system's and the lock screen's events. */
    events,
    AudioContext: class extends FakeAudioContext {
      constructor(options?: { sampleRate: number }) {
        super(options);
        contexts.push(this);
      }
    },
    AudioManager: {
      setAudioSessionOptions: jest.fn(),
      setAudioSessionActivity: createAsyncMock(),
      observeAudioInterruptions: jest.fn(),
      addSystemEventListener: addListener,
    },
    PlaybackNotificationManager: {
      show: createAsyncMock(),
      hide: createAsyncMock(),
      enableControl: createAsyncMock(),
      addEventListener: addListener,
    },
  };
}
