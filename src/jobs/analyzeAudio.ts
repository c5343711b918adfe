import { clamp } from 'es-toolkit';
import { CHANNEL_COUNT, SAMPLE_RATE } from '../audio/pcm';
import { openWavReader, type WavReader } from '../audio/wav';
import type { Analysis } from '../domain/chords';
import { throwIfAborted } from '../domain/errors';
import {
  createActivations,
  type Activations,
} from '../music/analysis/activations';
import { decodeActivations } from '../music/analysis/decodeActivations';
import { createSlicedLoopRunner } from '../music/analysis/slicedLoop';
import type { Services } from '../services';
import type { Model } from '../services/modelRuntime';
import type { JobControl } from './job';
import { yieldThread } from './yieldThread';

/** Outputs this close to a chunk's edge lack context, so a neighbouring chunk supplies them. */
const MARGIN_SECONDS = 4;
/** The share of the progress that inference takes. Decoding takes the rest. */
const INFERENCE_PROGRESS = 0.9;

/** Returns the key, beats and chords of the app's WAV file at `audioPath`. */
export async function analyzeAudio(
  { fileSystem, modelRuntime }: Pick<Services, 'fileSystem' | 'modelRuntime'>,
  audioPath: string,
  control: JobControl,
): Promise<Analysis> {
  const reader = await openWavReader(fileSystem, audioPath);
  const model = await modelRuntime.loadBundledModel('harmony');
  const activations = await computeActivations(model, reader, control).finally(
    () => model.dispose(),
  );
  const runLoop = createSlicedLoopRunner(async () => {
    await yieldThread(fileSystem, audioPath);
    throwIfAborted(control.signal);
  });
  const analysis = await decodeActivations(activations, runLoop);
  control.onProgress(1);
  return analysis;
}

async function computeActivations(
  model: Model,
  reader: WavReader,
  { signal, onProgress }: JobControl,
): Promise<Activations> {
  const [chunkFrameCount] = model.input.shape;
  const chunkSeconds = chunkFrameCount / SAMPLE_RATE;
  const totalSeconds = Math.ceil(reader.frameCount / SAMPLE_RATE);
  const lastStartSeconds = Math.max(0, totalSeconds - chunkSeconds);
  const activations = createActivations(reader.frameCount / SAMPLE_RATE);

  let completedSeconds = 0;
  while (completedSeconds < totalSeconds) {
    const startSeconds = clamp(
      completedSeconds - MARGIN_SECONDS,
      0,
      lastStartSeconds,
    );
    const outputs = await model.run(
      await readChunk(reader, startSeconds, chunkSeconds),
    );
    throwIfAborted(signal);

    // The next chunk overwrites this one's trailing margin.
    for (const [name, activation] of Object.entries(activations)) {
      const valuesPerSecond = activation.frameRate * activation.classCount;
      const target = activation.values.subarray(
        completedSeconds * valuesPerSecond,
      );
      const offset = (completedSeconds - startSeconds) * valuesPerSecond;
      target.set(
        new Float32Array(outputs[name]).subarray(
          offset,
          offset + target.length,
        ),
      );
    }
    completedSeconds =
      startSeconds === lastStartSeconds
        ? totalSeconds
        : startSeconds + chunkSeconds - MARGIN_SECONDS;
    onProgress((INFERENCE_PROGRESS * completedSeconds) / totalSeconds);
  }
  return activations;
}

/** Reads one second at a time, because the phone decodes each read on the JS thread. */
async function readChunk(
  reader: WavReader,
  startSeconds: number,
  chunkSeconds: number,
): Promise<ArrayBuffer> {
  const samples = new Int16Array(chunkSeconds * SAMPLE_RATE * CHANNEL_COUNT);
  for (let second = 0; second < chunkSeconds; second++) {
    const block = await reader.readFrames(
      (startSeconds + second) * SAMPLE_RATE,
      SAMPLE_RATE,
    );
    samples.set(block, second * block.length);
  }
  return samples.buffer;
}
