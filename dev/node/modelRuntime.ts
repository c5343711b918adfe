import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setFlagsFromString } from 'node:v8';
import type { FileSystem } from '../../src/services/fileSystem';
import type { ModelRuntime } from '../../src/services/modelRuntime';
import { createWorkerModelRuntime } from '../common/workerModelRuntime';
import { MODELS_DIRECTORY } from './paths';
import { startWorker } from './workers';

// Selects LiteRT's faster build. Later Node versions enable the feature and drop the flag.
if (process.versions.node.startsWith('20.')) {
  setFlagsFromString('--experimental-wasm-relaxed-simd');
}

/** Runs the real .tflite files. */
export function createNodeModelRuntime(fileSystem: FileSystem): ModelRuntime {
  return createWorkerModelRuntime(
    fileSystem,
    name => readFile(join(MODELS_DIRECTORY, `${name}.tflite`)),
    () => startWorker('interpreter.worker.ts'),
  );
}
