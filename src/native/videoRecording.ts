import { Platform } from 'react-native';
import type { CameraVideoOutput } from 'react-native-vision-camera';
import type { RecordingOptions } from '../services/recorder';

/** iOS writes QuickTime, and under an .mp4 name loses the sound of recordings over 10 s. */
const FILE_NAME = Platform.OS === 'ios' ? 'recording.mov' : 'recording.mp4';

export interface VideoRecording {
  /** Resolves to the file's path once the file is finalized. */
  stop(): Promise<string>;
}

export async function startVideoRecording(
  videoOutput: CameraVideoOutput,
  { outputDirectory, onInterruption }: RecordingOptions,
): Promise<VideoRecording> {
  const filePath = `${outputDirectory}/${FILE_NAME}`;
  const recorder = await videoOutput.createRecorder({ filePath });
  let isStopRequested = false;
  let resolveFinalization: () => void;
  const finalization = new Promise<void>(resolve => {
    resolveFinalization = resolve;
  });

  function handleEnd() {
    resolveFinalization();
    if (!isStopRequested) {
      onInterruption();
    }
  }

  // iOS reports a call, backgrounding or a full disk as an error, but finalizes the file.
  await recorder.startRecording(handleEnd, handleEnd);

  return {
    async stop() {
      isStopRequested = true;
      if (recorder.isRecording) {
        await recorder.stopRecording();
      }
      await finalization;
      return filePath;
    },
  };
}
