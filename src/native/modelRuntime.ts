import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { zipObject } from 'es-toolkit';
import type * as FastTflite from 'react-native-fast-tflite';
import { createId } from '../domain/id';
import type { FileSystem } from '../services/fileSystem';
import type {
  BundledModelName,
  Model,
  ModelRuntime,
} from '../services/modelRuntime';
import { convertPathToUrl } from './fileUrl';

interface Dependencies {
  tflite: typeof FastTflite;
  fs: typeof ReactNativeFs;
  fileSystem: FileSystem;
  getBundledModelUri(name: BundledModelName): string;
}

const BYTES_PER_ELEMENT: Partial<
  Record<FastTflite.Tensor['dataType'], number>
> = {
  int16: Int16Array.BYTES_PER_ELEMENT,
  float32: Float32Array.BYTES_PER_ELEMENT,
};

function getByteLength({ name, dataType, shape }: FastTflite.Tensor): number {
  const bytesPerElement = BYTES_PER_ELEMENT[dataType];
  if (bytesPerElement === undefined) {
    throw new TypeError(`tensor ${name} has unsupported dataType ${dataType}`);
  }
  return shape.reduce((product, size) => product * size, bytesPerElement);
}

/** Adds the checks that the library omits: it ignores a failed input copy and has no lock. */
function wrapInterpreter(interpreter: FastTflite.TfliteModel): Model {
  const {
    inputs: [input],
    outputs,
  } = interpreter;
  const expectedByteLength = getByteLength(input);
  const outputNames = outputs.map(output => output.name);
  let isRunning = false;

  return {
    input,
    outputs,
    dispose: () => interpreter.dispose(),

    async run(inputBuffer) {
      if (inputBuffer.byteLength !== expectedByteLength) {
        throw new RangeError(
          `input has byteLength ${inputBuffer.byteLength}, expected ${expectedByteLength}`,
        );
      }
      if (isRunning) {
        throw new Error('run was called before the previous call settled');
      }
      isRunning = true;
      try {
        return zipObject(outputNames, await interpreter.run([inputBuffer]));
      } finally {
        isRunning = false;
      }
    },
  };
}

export function createModelRuntime({
  tflite,
  fs,
  fileSystem,
  getBundledModelUri,
}: Dependencies): ModelRuntime {
  async function loadUrl(url: string): Promise<Model> {
    // No delegates: the library does not fall back to the CPU when one fails.
    return wrapInterpreter(await tflite.loadTensorflowModel({ url }, []));
  }

  function loadModelFile(path: string): Promise<Model> {
    return loadUrl(convertPathToUrl(path));
  }

  /**
   * The library cannot open an Android resource, but it reads a file into memory. Each
   * load makes its own temporary copy, so none is left to go stale after an app update.
   */
  async function loadAndroidResource(resourceName: string): Promise<Model> {
    const path = `${fileSystem.cacheDirectory}/${createId()}.tflite`;
    try {
      await fs.copyFileRes(`${resourceName}.tflite`, path);
      return await loadModelFile(path);
    } finally {
      await fileSystem.removePath(path);
    }
  }

  return {
    loadModelFile,
    loadBundledModel(name) {
      const uri = getBundledModelUri(name);
      return uri.includes('://') ? loadUrl(uri) : loadAndroidResource(uri);
    },
  };
}
