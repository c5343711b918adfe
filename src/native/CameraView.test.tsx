import { render } from '@testing-library/react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createRef } from 'react';
import { createCameraView } from './CameraView';

const RECORDING_PATH = '/recordings/recording.mov';

/** As in the library, `stopRecording` resolves before the file is finalized. */
function createFakeRecorder() {
  const recorder = {
    isRecording: false,
    async startRecording(onFinished, onError) {
      recorder.isRecording = true;
      recorder.finalizeFile = error => {
        recorder.isRecording = false;
        return error ? onError(error) : onFinished();
      };
    },
    async stopRecording() {
      if (!recorder.isRecording) {
        throw new Error('Not currently recording!');
      }
      recorder.isRecording = false;
    },
  };
  return recorder;
}

function renderCameraView() {
  const recorder = createFakeRecorder();
  const videoOutput = { createRecorder: async () => recorder };
  const Camera = jest.fn(() => null);
  const CameraView = createCameraView({
    Camera,
    CommonResolutions: {},
    useVideoOutput: () => videoOutput,
  });
  const props = {
    ref: createRef(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  render(<CameraView position="back" {...props} />);
  return { ...props, recorder, cameraProps: Camera.mock.lastCall[0] };
}

async function renderRecordingView() {
  const view = renderCameraView();
  const onInterruption = jest.fn();
  await view.ref.current.startRecording({
    outputDirectory: '/recordings',
    onInterruption,
  });
  return { ...view, onInterruption };
}

test('the camera is ready only once its session has started', () => {
  const { cameraProps, onReady } = renderCameraView();

  cameraProps.onConfigured();
  expect(onReady).not.toHaveBeenCalled();

  cameraProps.onStarted();
  expect(onReady).toHaveBeenCalledTimes(1);
});

test('the camera is ready again after a running session is reconfigured', () => {
  const { cameraProps, onReady } = renderCameraView();
  cameraProps.onStarted();

  cameraProps.onConfigured();

  expect(onReady).toHaveBeenCalledTimes(2);
});

test('a session error makes the camera unavailable', () => {
  const { cameraProps, onUnavailable } = renderCameraView();

  cameraProps.onError(new Error('no device'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('stopRecording resolves only when the file is finalized', async () => {
  const { ref, recorder, onInterruption } = await renderRecordingView();

  const stopPromise = ref.current.stopRecording();
  expect(await Promise.race([stopPromise, flushPromises('pending')])).toBe(
    'pending',
  );
  expect(recorder.isRecording).toBe(false);

  recorder.finalizeFile();
  expect(await stopPromise).toBe(RECORDING_PATH);
  expect(onInterruption).not.toHaveBeenCalled();
});

test.each([
  ['a result, as on Android', undefined],
  ['an error, as on iOS', new Error('session was interrupted')],
])(
  'a recording that the system ends with %s is kept',
  async (_description, error) => {
    const { ref, recorder, onInterruption } = await renderRecordingView();

    recorder.finalizeFile(error);

    expect(onInterruption).toHaveBeenCalledTimes(1);
    expect(await ref.current.stopRecording()).toBe(RECORDING_PATH);
  },
);

test('a session error during a recording does not make the camera unavailable', async () => {
  const { cameraProps, onUnavailable } = await renderRecordingView();

  cameraProps.onError(new Error('camera in use'));

  expect(onUnavailable).not.toHaveBeenCalled();
});
