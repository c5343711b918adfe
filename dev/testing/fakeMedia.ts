import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { AudioRecordingOptions } from '../../src/services/audioRecorder';
import type {
  CameraPosition,
  CameraViewProps,
} from '../../src/services/cameraView';
import type { FileSystem } from '../../src/services/fileSystem';
import type { RecordingOptions } from '../../src/services/recorder';
import type { VideoViewProps } from '../../src/services/videoView';
import { getTranscoder } from '../node/mediaServices';
import { createSineWav } from './signals';

/** Returns an MP4 file with a video stream and the audio of `wavBytes`. */
export function createVideoFile(
  wavBytes = createSineWav(),
): Promise<Uint8Array> {
  return getTranscoder().renderWaveformVideo(wavBytes);
}

function createFakeRecorder<Options extends RecordingOptions>(
  fileSystem: FileSystem,
  fileName: string,
  createContent: () => Promise<Uint8Array> | Uint8Array,
) {
  const recorder = {
    /** Set during a recording. A test calls its callbacks to simulate the device. */
    activeOptions: null as Options | null,

    async startRecording(options: Options) {
      if (recorder.activeOptions !== null) {
        throw new Error('startRecording was called during a recording');
      }
      recorder.activeOptions = options;
    },

    async stopRecording() {
      if (recorder.activeOptions === null) {
        throw new Error('stopRecording was called without a recording');
      }
      const path = `${recorder.activeOptions.outputDirectory}/${fileName}`;
      recorder.activeOptions = null;
      await fileSystem.writeFile(path, await createContent());
      return path;
    },
  };
  return recorder;
}

/** Every recording is one second of a 440 Hz sine. */
export function createFakeAudioRecorder(fileSystem: FileSystem) {
  return createFakeRecorder<AudioRecordingOptions>(
    fileSystem,
    'recording.wav',
    createSineWav,
  );
}

export function createFakeCamera(fileSystem: FileSystem) {
  const camera = Object.assign(
    createFakeRecorder(fileSystem, 'recording.mp4', createVideoFile),
    {
      availablePositions: ['front', 'back'] as CameraPosition[],
      /** The `position` prop that was last rendered. */
      position: null as CameraPosition | null,
    },
  );

  function CameraView({ ref, position, ...callbacks }: CameraViewProps) {
    const startCamera = useEffectEvent(() => {
      camera.position = position;
      if (camera.availablePositions.includes(position)) {
        callbacks.onReady();
      } else {
        callbacks.onUnavailable();
      }
    });
    useImperativeHandle(ref, () => camera, []);
    useEffect(() => startCamera(), [position]);
    return null;
  }

  return { camera, CameraView };
}

export function createFakeVideo() {
  const video = {
    /** Set while the view is mounted. A test calls its callbacks to simulate the player. */
    props: null as VideoViewProps | null,
    seekTo: jest.fn<void, [positionMs: number]>(),
  };

  function VideoView(props: VideoViewProps) {
    const reportLoad = useEffectEvent(props.onLoad);
    useImperativeHandle(props.ref, () => video, []);
    useEffect(() => {
      video.props = props;
      return () => {
        video.props = null;
      };
    });
    useEffect(() => {
      reportLoad();
    }, [props.path]);
    return null;
  }

  return { video, VideoView };
}
