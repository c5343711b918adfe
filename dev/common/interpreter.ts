import {
  loadLiteRt,
  type CompileOptions,
  type LiteRt,
  type Tensor,
} from '@litertjs/core';
import { transfer } from 'comlink';
import type { Model, TensorInfo } from '../../src/services/modelRuntime';

type TensorBuffer = Tensor['liteRtTensorBuffer'];
type TensorType = ReturnType<TensorBuffer['tensorType']>;

/** The API of a worker that runs one model. Terminating the worker frees the model. */
export interface Interpreter {
  loadModel(modelBytes: Uint8Array): Promise<Pick<Model, 'input' | 'outputs'>>;
  runModel: Model['run'];
}

const SIGNATURE_INDEX = 0;

export function createInterpreter(wasmDirectory: string): Interpreter {
  let model: Omit<Model, 'dispose'>;

  return {
    async loadModel(modelBytes) {
      model = await compileModel(await loadRuntime(wasmDirectory), modelBytes);
      return { input: model.input, outputs: model.outputs };
    },

    async runModel(input) {
      const outputs = await model.run(input);
      // Transferring `input` frees it. This worker seldom collects garbage.
      return transfer(outputs, [input, ...Object.values(outputs)]);
    },
  };
}

function loadRuntime(wasmDirectory: string): Promise<LiteRt> {
  // LiteRT warns when WebGPU is missing, and writes informational lines to `printErr`.
  console.warn = () => {};
  Object.assign(globalThis, {
    Module: {
      printErr() {},
      locateFile: (fileName: string) => `${wasmDirectory}/${fileName}`,
    },
  });
  return loadLiteRt(wasmDirectory);
}

/** Uses LiteRT's low-level bindings, because its `Tensor` class rejects int16. */
async function compileModel(
  liteRt: LiteRt,
  modelBytes: Uint8Array,
): Promise<Omit<Model, 'dispose'>> {
  const wasm = liteRt.liteRtWasm;
  const environment = liteRt.getDefaultEnvironment().liteRtEnvironment;
  const options: CompileOptions = {
    accelerator: 'wasm',
    cpuOptions: { numThreads: 1 },
  };

  const modelAddress = wasm._malloc(modelBytes.length);
  wasm.HEAPU8.set(modelBytes, modelAddress);
  const model = wasm.loadModel(environment, modelAddress, modelBytes.length);
  const compiledModel = await wasm.compileModel(environment, model, options);

  const signature = model.getSignature(SIGNATURE_INDEX);
  const inputType = model.getInputTensorType(SIGNATURE_INDEX, 0);
  const inputBuffer = wasm.LiteRtTensorBuffer.createManaged(
    environment,
    wasm.LiteRtTensorBufferType.HOST_MEMORY,
    inputType,
    inputType.bytes(),
  );
  const outputs = readVector(signature.outputNames()).map((name, index) =>
    describeTensor(name, model.getOutputTensorType(SIGNATURE_INDEX, index)),
  );

  function writeInput(input: ArrayBuffer) {
    if (input.byteLength !== inputType.bytes()) {
      throw new RangeError(
        `input has ${input.byteLength} bytes, expected ${inputType.bytes()}`,
      );
    }
    const address = inputBuffer.lock(wasm.LiteRtTensorBufferLockMode.WRITE);
    wasm.HEAPU8.set(new Uint8Array(input), address);
    inputBuffer.unlock();
  }

  function consumeOutput(outputBuffer: TensorBuffer): ArrayBuffer {
    const byteCount = outputBuffer.packedSize();
    const address = outputBuffer.lock(wasm.LiteRtTensorBufferLockMode.READ);
    const bytes = wasm.HEAPU8.slice(address, address + byteCount);
    outputBuffer.unlock();
    outputBuffer.delete();
    return bytes.buffer;
  }

  return {
    input: describeTensor(signature.inputNames().get(0), inputType),
    outputs,
    async run(input) {
      writeInput(input);
      const buffers = await compiledModel.run(SIGNATURE_INDEX, [inputBuffer]);
      return Object.fromEntries(
        outputs.map(({ name }, index) => [name, consumeOutput(buffers[index])]),
      );
    },
  };
}

function describeTensor(name: string, type: TensorType): TensorInfo {
  return { name, shape: readVector(type.layout().dimensions()) };
}

function readVector<T>(vector: { size(): number; get(index: number): T }): T[] {
  return Array.from({ length: vector.size() }, (_, index) => vector.get(index));
}
