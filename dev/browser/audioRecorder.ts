import type { AudioRecorder } from '../../src/services/audioRecorder';
import type { FileSystem } from '../../src/services/fileSystem';
import { recordStream, stopStream, UNPROCESSED_AUDIO } from './streamRecording';

const LEVEL_INTERVAL_MS = 100;
const LEVEL_WINDOW_SIZE = 4096;

export function createBrowserAudioRecorder(
  fileSystem: FileSystem,
): AudioRecorder {
  let stopRecording: () => Promise<string>;

  return {
    async startRecording(options) {
      const stream = await navigator.mediaDevices.getUserMedia({
        audio: UNPROCESSED_AUDIO,
      });
      const stopLevelMeter = startLevelMeter(stream, options.onLevel);
      const saveRecording = recordStream(fileSystem, stream, options);
      stopRecording = () => {
        stopLevelMeter();
        return saveRecording().finally(() => stopStream(stream));
      };
    },
    stopRecording: () => stopRecording(),
  };
}

/** Returns the function that stops the meter. */
function startLevelMeter(
  stream: MediaStream,
  onLevel: (peak: number) => void,
): () => void {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: LEVEL_WINDOW_SIZE });
  context.createMediaStreamSource(stream).connect(analyser);

  const samples = new Float32Array(LEVEL_WINDOW_SIZE);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onLevel(Math.min(Math.max(...samples.map(Math.abs)), 1));
  }, LEVEL_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    context.close();
  };
}
