/** The file `models/<name>.tflite`, shipped in the app. */
export type BundledModelName = 'base' | 'harmony';

export interface TensorInfo {
  name: string;
  shape: number[];
}

/** One interpreter for a model with a single input. */
export interface Model {
  input: TensorInfo;
  outputs: TensorInfo[];
  /**
   * Returns the outputs by tensor name. `input` must have exactly the input tensor's
   * byte length. Calls must not overlap, and each overwrites the previous outputs.
   */
  run(input: ArrayBuffer): Promise<Record<string, ArrayBuffer>>;
  dispose(): void;
}

/** Each call creates an interpreter. Separate interpreters can run in parallel. */
export interface ModelRuntime {
  loadBundledModel(name: BundledModelName): Promise<Model>;
  loadModelFile(path: string): Promise<Model>;
}
