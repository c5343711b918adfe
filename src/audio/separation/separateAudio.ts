import { isEqual, zipObject } from 'es-toolkit';
import { throwIfAborted } from '../../domain/errors';
import type { TrackKind } from '../../domain/tracks';
import type { Services } from '../../services';
import type { Model } from '../../services/modelRuntime';
import { getMemoryBudgetBytes } from '../memoryBudget';
import { CHANNEL_COUNT } from '../pcm';
import { openWavReader } from '../wav';
import { runChunkPipeline } from './chunkPipeline';
import {
  getInterpreterCount,
  runWithInterpreters,
  type ModelPath,
} from './interpreterPool';
import type { TrackLevels } from './trackLevels';
import { createTrackWriter, OVERLAP_FRAME_COUNT } from './trackWriter';

export interface SeparationRequest {
  /** A WAV file that the app wrote. */
  inputPath: string;
  outputDirectory: string;
  /** The names of the model's output tensors. */
  kinds: readonly TrackKind[];
  modelPath: ModelPath;
}

export interface SeparationControl {
  signal: AbortSignal;
  /** Called after each chunk, with the fraction of chunks that are written. */
  onProgress(progress: number, trackLevels: TrackLevels): void;
}

export function getTrackPath(directory: string, kind: TrackKind): string {
  return `${directory}/${kind}.wav`;
}

/**
 * Writes one file per kind, each as long as the input, in memory that does not depend
 * on the input's length. After a failure the caller deletes `outputDirectory`.
 */
export async function separateAudio(
  {
    fileSystem,
    modelRuntime,
    device,
  }: Pick<Services, 'fileSystem' | 'modelRuntime' | 'device'>,
  { inputPath, outputDirectory, kinds, modelPath }: SeparationRequest,
  { signal, onProgress }: SeparationControl,
): Promise<void> {
  const { frameCount, readFrames } = await openWavReader(fileSystem, inputPath);
  const maxInterpreterCount = getInterpreterCount(
    await getMemoryBudgetBytes(device),
  );

  await fileSystem.makeDirectory(outputDirectory);
  const writers: Awaited<ReturnType<typeof createTrackWriter>>[] = [];
  for (const kind of kinds) {
    const path = getTrackPath(outputDirectory, kind);
    writers.push(await createTrackWriter(fileSystem, path, frameCount));
  }

  await runWithInterpreters(modelRuntime, modelPath, async loadInterpreters => {
    throwIfAborted(signal);
    const [model] = await loadInterpreters(1);
    const chunkFrameCount = getChunkFrameCount(model, kinds);
    const hopFrameCount = chunkFrameCount - OVERLAP_FRAME_COUNT;
    const chunkCount = Math.max(
      Math.ceil((frameCount - OVERLAP_FRAME_COUNT) / hopFrameCount),
      1,
    );

    await runChunkPipeline({
      interpreters: await loadInterpreters(
        Math.min(maxInterpreterCount, chunkCount),
      ),
      chunkCount,
      signal,
      readChunk: chunkIndex =>
        readFrames(chunkIndex * hopFrameCount, chunkFrameCount),
      async writeChunk(chunkIndex, outputs) {
        // One track at a time, so that each write yields the JS thread.
        for (const [index, kind] of kinds.entries()) {
          await writers[index].appendChunk(outputs[kind]);
        }
        const levels = writers.map(writer => writer.getLevels());
        onProgress((chunkIndex + 1) / chunkCount, zipObject(kinds, levels));
      },
    });
  });
}

/** Checks the tensors, because the phone's runtime ignores a mismatch. */
function getChunkFrameCount(
  { input, outputs }: Model,
  kinds: readonly TrackKind[],
): number {
  const [frameCount] = input.shape;
  const expectedShape = [frameCount, CHANNEL_COUNT];
  if (
    !isEqual([...input.shape], expectedShape) ||
    frameCount < 2 * OVERLAP_FRAME_COUNT
  ) {
    throw new RangeError(
      `input shape [${input.shape}] is not stereo of at least ${
        2 * OVERLAP_FRAME_COUNT
      } frames`,
    );
  }
  for (const kind of kinds) {
    const shape = outputs.find(({ name }) => name === kind)?.shape ?? [];
    if (!isEqual([...shape], expectedShape)) {
      throw new RangeError(
        `model has no output named ${kind} of shape [${expectedShape}]`,
      );
    }
  }
  return frameCount;
}
