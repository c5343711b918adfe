import type * as AudioApi from 'react-native-audio-api';
import { SAMPLE_RATE } from '../audio/pcm';
import type {
  AudioRecorder,
  AudioRecordingOptions,
} from '../services/audioRecorder';
import type { FileSystem } from '../services/fileSystem';

const FILE_NAME = 'recording';
const LEVEL_BUFFER_OPTIONS = {
  sampleRate: SAMPLE_RATE,
  bufferLength: SAMPLE_RATE / 10,
  channelCount: 1,
};

/** The measurement mode turns off the automatic gain and filters that iOS applies for speech. */
const RECORDING_SESSION: AudioApi.SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'measurement',
};
const PLAYBACK_SESSION: AudioApi.SessionOptions = {
  iosCategory: 'playback',
  iosMode: 'default',
};

interface Recording {
  recorder: AudioApi.AudioRecorder;
  path: string;
  unsubscribe(): void;
}

/** The library reports failures in its results instead of throwing. */
function throwIfFailed(
  result: { status: 'success' } | { status: 'error'; message: string },
): void {
  if (result.status === 'error') {
    throw new Error(result.message);
  }
}

function getPeak(samples: Float32Array): number {
  const peak = samples.reduce(
    (maximum, sample) => Math.max(maximum, Math.abs(sample)),
    0,
  );
  return Math.min(peak, 1);
}

export function createAudioRecorder(
  audioApi: typeof AudioApi,
  { documentsDirectory, cacheDirectory }: FileSystem,
): AudioRecorder {
  const { AudioManager, FileDirectory, FileFormat } = audioApi;
  let activeRecording: Recording | null = null;

  /** The library takes a location as one of its two root directories and a relative path. */
  function getFileLocation(outputDirectory: string) {
    const [directory, rootPath] = outputDirectory.startsWith(cacheDirectory)
      ? [FileDirectory.Cache, cacheDirectory]
      : [FileDirectory.Document, documentsDirectory];
    return {
      directory,
      subDirectory: outputDirectory.slice(rootPath.length + 1),
    };
  }

  function subscribeToEvents(
    recorder: AudioApi.AudioRecorder,
    { onLevel, onInterruption }: AudioRecordingOptions,
  ) {
    recorder.onAudioReady(LEVEL_BUFFER_OPTIONS, ({ buffer }) =>
      onLevel(getPeak(buffer.getChannelData(0))),
    );
    recorder.onError(() => onInterruption());
    const subscription = AudioManager.addSystemEventListener(
      'interruption',
      ({ type }) => {
        if (type === 'began') {
          onInterruption();
        }
      },
    );
    return () => {
      recorder.clearOnAudioReady();
      recorder.clearOnError();
      subscription.remove();
    };
  }

  async function acquireSession() {
    AudioManager.setAudioSessionOptions(RECORDING_SESSION);
    AudioManager.observeAudioInterruptions('gainTransientExclusive');
    await AudioManager.setAudioSessionActivity(true);
  }

  async function releaseRecording(recording: Recording) {
    recording.unsubscribe();
    AudioManager.observeAudioInterruptions(false);
    // iOS can refuse deactivation, which must not hide the recording's own result.
    await Promise.allSettled([AudioManager.setAudioSessionActivity(false)]);
    AudioManager.setAudioSessionOptions(PLAYBACK_SESSION);
    activeRecording = null;
  }

  return {
    async startRecording(options) {
      if (activeRecording) {
        throw new Error(`already recording to ${activeRecording.path}`);
      }
      const recorder = new audioApi.AudioRecorder();
      const recording = {
        recorder,
        path: `${options.outputDirectory}/${FILE_NAME}.m4a`,
        unsubscribe: subscribeToEvents(recorder, options),
      };
      activeRecording = recording;
      try {
        await acquireSession();
        throwIfFailed(
          recorder.enableFileOutput({
            format: FileFormat.M4A,
            ...getFileLocation(options.outputDirectory),
          }),
        );
        throwIfFailed(await recorder.start({ fileNameOverride: FILE_NAME }));
      } catch (error) {
        await releaseRecording(recording);
        throw error;
      }
    },

    async stopRecording() {
      const recording = activeRecording;
      if (!recording) {
        throw new Error('stopRecording was called with no active recording');
      }
      try {
        throwIfFailed(await recording.recorder.stop());
        return recording.path;
      } finally {
        await releaseRecording(recording);
      }
    },
  };
}
