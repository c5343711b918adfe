import { CHANNEL_COUNT } from '../../src/audio/pcm';
import {
  BASE_TRACK_KINDS,
  DETAIL_TRACK_KINDS,
  type SplittableKind,
} from '../../src/domain/tracks';
import { readWholeFile, type FileSystem } from '../../src/services/fileSystem';
import type { Model, ModelRuntime } from '../../src/services/modelRuntime';
import { createNodeModelRuntime } from '../node/modelRuntime';

const FAKE_CHUNK_FRAME_COUNT = 440320;
export const FAKE_MODEL_SIZE_BYTES = 5_000_000;

/** Returns the gain of a fake model's output. The gains are distinct and sum to 1. */
function getFakeOutputGain(outputIndex: number, outputCount: number) {
  return (2 * (outputIndex + 1)) / (outputCount * (outputCount + 1));
}

/** The content of a fake detail model's file: its output names as padded JSON. */
export function createFakeModelFile(kind: SplittableKind): Uint8Array {
  const outputNames = JSON.stringify(DETAIL_TRACK_KINDS[kind]);
  return Buffer.from(outputNames.padEnd(FAKE_MODEL_SIZE_BYTES));
}

/** Replaces each separation model by fixed gains. The harmony model is the real one. */
export function createFakeModelRuntime(fileSystem: FileSystem): ModelRuntime {
  return {
    loadBundledModel: async name =>
      name === 'base'
        ? createGainModel(BASE_TRACK_KINDS)
        : createNodeModelRuntime(fileSystem).loadBundledModel(name),

    async loadModelFile(path) {
      const bytes = await readWholeFile(fileSystem, path);
      return createGainModel(JSON.parse(Buffer.from(bytes).toString()));
    },
  };
}

/** Like the phone's runtime, it reuses its output buffers and forbids overlapping runs. */
function createGainModel(outputNames: readonly string[]): Model {
  const shape = [FAKE_CHUNK_FRAME_COUNT, CHANNEL_COUNT];
  const samples = new Int16Array(FAKE_CHUNK_FRAME_COUNT * CHANNEL_COUNT);
  const outputs = outputNames.map(() => samples.slice());
  let state: 'idle' | 'running' | 'disposed' = 'idle';

  function computeOutputs() {
    outputs.forEach((output, outputIndex) => {
      const gain = getFakeOutputGain(outputIndex, outputs.length);
      for (let index = 0; index < samples.length; index++) {
        output[index] = Math.round(samples[index] * gain);
      }
    });
    return Object.fromEntries(
      outputNames.map((name, index) => [name, outputs[index].buffer]),
    );
  }

  return {
    input: { name: 'mixture', shape },
    outputs: outputNames.map(name => ({ name, shape })),

    async run(input) {
      if (state !== 'idle') {
        throw new Error(`run was called while the model is ${state}`);
      }
      if (input.byteLength !== samples.byteLength) {
        throw new RangeError(
          `input has ${input.byteLength} bytes, expected ${samples.byteLength}`,
        );
      }
      samples.set(new Int16Array(input));
      state = 'running';
      await Promise.resolve();
      state = 'idle';
      return computeOutputs();
    },

    dispose() {
      state = 'disposed';
    },
  };
}
