import { createAudioRecorder } from './audioRecorder';

const SUCCESS = { status: 'success' };
const RELEASED_SESSION = {
  iosCategory: 'playback',
  iosMode: 'default',
  isActive: false,
  hasFocus: false,
};

function setUp() {
  const session = { ...RELEASED_SESSION };
  const listeners = {};
  const output = {};
  const libraryRecorder = {
    onAudioReady: (_options, listener) => (listeners.audioReady = listener),
    onError: listener => (listeners.error = listener),
    clearOnAudioReady: () => delete listeners.audioReady,
    clearOnError: () => delete listeners.error,
    enableFileOutput(fileOptions) {
      Object.assign(output, fileOptions);
      return SUCCESS;
    },
    start: jest.fn(async ({ fileNameOverride }) => {
      output.path = `${output.directory}/${output.subDirectory}/${fileNameOverride}.${output.format}`;
      return SUCCESS;
    }),
    stop: jest.fn(async () => SUCCESS),
  };
  const AudioManager = {
    setAudioSessionOptions: sessionOptions =>
      Object.assign(session, sessionOptions),
    setAudioSessionActivity: jest.fn(
      async isActive => (session.isActive = isActive),
    ),
    observeAudioInterruptions: focusType =>
      (session.hasFocus = Boolean(focusType)),
    addSystemEventListener(name, listener) {
      listeners[name] = listener;
      return { remove: () => delete listeners[name] };
    },
  };
  const recorder = createAudioRecorder(
    {
      AudioManager,
      AudioRecorder: jest.fn(() => libraryRecorder),
      FileDirectory: { Document: '/documents', Cache: '/cache' },
      FileFormat: { M4A: 'm4a' },
    },
    { documentsDirectory: '/documents', cacheDirectory: '/cache' },
  );
  const options = {
    outputDirectory: '/documents/recordings',
    onLevel: jest.fn(),
    onInterruption: jest.fn(),
  };
  return {
    recorder,
    options,
    session,
    listeners,
    output,
    libraryRecorder,
    AudioManager,
  };
}

async function setUpRecording() {
  const fixture = setUp();
  await fixture.recorder.startRecording(fixture.options);
  return fixture;
}

test.each(['/documents/recordings', '/cache/recordings/1'])(
  'records into %s',
  async outputDirectory => {
    const { recorder, options, output } = setUp();

    await recorder.startRecording({ ...options, outputDirectory });

    expect(output.path).toBe(`${outputDirectory}/recording.m4a`);
    expect(await recorder.stopRecording()).toBe(output.path);
  },
);

test('records in an active session without voice processing', async () => {
  const { session } = await setUpRecording();

  expect(session).toEqual({
    iosCategory: 'playAndRecord',
    iosMode: 'measurement',
    isActive: true,
    hasFocus: true,
  });
});

test.each([
  [[0.25, -0.5], 0.5],
  [[1.5], 1],
])('the samples %j have the level %d', async (samples, expectedPeak) => {
  const { listeners, options } = await setUpRecording();

  listeners.audioReady({
    buffer: { getChannelData: () => Float32Array.from(samples) },
  });

  expect(options.onLevel).toHaveBeenCalledWith(expectedPeak);
});

test('a phone call is reported once, when it begins', async () => {
  const { listeners, options } = await setUpRecording();

  listeners.interruption({ type: 'began' });
  expect(options.onInterruption).toHaveBeenCalledTimes(1);

  listeners.interruption({ type: 'ended' });
  expect(options.onInterruption).toHaveBeenCalledTimes(1);
});

test('a device error is reported as an interruption', async () => {
  const { listeners, options } = await setUpRecording();

  listeners.error({ message: 'disconnected' });

  expect(options.onInterruption).toHaveBeenCalledTimes(1);
});

test('stopping removes the listeners and restores the playback session', async () => {
  const { recorder, session, listeners } = await setUpRecording();

  await recorder.stopRecording();

  expect(session).toEqual(RELEASED_SESSION);
  expect(listeners).toEqual({});
});

test('a failed start rejects, restores the session and allows a retry', async () => {
  const { recorder, options, session, libraryRecorder } = setUp();
  libraryRecorder.start.mockResolvedValueOnce({
    status: 'error',
    message: 'no input',
  });

  await expect(recorder.startRecording(options)).rejects.toThrow('no input');

  expect(session).toEqual(RELEASED_SESSION);
  await expect(recorder.startRecording(options)).resolves.toBeUndefined();
});

test('a failed stop rejects and restores the session', async () => {
  const { recorder, session, libraryRecorder } = await setUpRecording();
  libraryRecorder.stop.mockResolvedValue({
    status: 'error',
    message: 'disk full',
  });

  await expect(recorder.stopRecording()).rejects.toThrow('disk full');

  expect(session).toEqual(RELEASED_SESSION);
});

test('the file is returned when the session cannot be deactivated', async () => {
  const { recorder, output, AudioManager } = await setUpRecording();
  AudioManager.setAudioSessionActivity.mockRejectedValue(
    new Error('session is busy'),
  );

  expect(await recorder.stopRecording()).toBe(output.path);
});

test('a second start is rejected without ending the first recording', async () => {
  const { recorder, options, session } = await setUpRecording();

  await expect(recorder.startRecording(options)).rejects.toThrow(
    'already recording',
  );

  expect(session.isActive).toBe(true);
});
