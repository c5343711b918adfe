import type { FileSystem } from '../../src/services/fileSystem';
import type { RecordingOptions } from '../../src/services/recorder';
import { getTranscoder } from './transcoder';

export const UNPROCESSED_AUDIO: MediaTrackConstraints = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

const AUDIO_FORMAT = { mimeType: 'audio/webm', container: 'm4a' } as const;
const VIDEO_FORMAT = {
  mimeType: 'video/webm;codecs=vp9,opus',
  container: 'mp4',
} as const;

export function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

/**
 * Starts to record `stream`. The returned function stops, converts the browser's WebM
 * to the AAC in MP4 that a phone records, and resolves to the file's path.
 */
export function recordStream(
  fileSystem: FileSystem,
  stream: MediaStream,
  { outputDirectory, onInterruption }: RecordingOptions,
): () => Promise<string> {
  const { mimeType, container } =
    stream.getVideoTracks().length > 0 ? VIDEO_FORMAT : AUDIO_FORMAT;
  const recorder = new MediaRecorder(stream, { mimeType });
  const recording = new Promise<Blob>(resolve => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.onstop = onInterruption;
  recorder.start();

  return async () => {
    recorder.onstop = null;
    recorder.stop();
    const webmBytes = await (await recording).bytes();
    const path = `${outputDirectory}/recording.${container}`;
    await fileSystem.writeFile(
      path,
      await getTranscoder().encodeAac(webmBytes, container),
    );
    return path;
  };
}
