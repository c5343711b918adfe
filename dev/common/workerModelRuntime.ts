import { readWholeFile, type FileSystem } from '../../src/services/fileSystem';
import type {
  BundledModelName,
  Model,
  ModelRuntime,
} from '../../src/services/modelRuntime';
import type { Interpreter } from './interpreter';
import type { WorkerHandle } from './workerHandle';

/** Runs each model in its own worker, so that interpreters run in parallel as on a phone. */
export function createWorkerModelRuntime(
  fileSystem: FileSystem,
  readBundledModel: (name: BundledModelName) => Promise<Uint8Array>,
  startInterpreter: () => WorkerHandle<Interpreter>,
): ModelRuntime {
  async function loadModel(modelBytes: Uint8Array): Promise<Model> {
    const { api, terminate } = startInterpreter();
    try {
      return {
        ...(await api.loadModel(modelBytes)),
        run: input => api.runModel(input),
        dispose: terminate,
      };
    } catch (error) {
      terminate();
      throw error;
    }
  }

  return {
    loadBundledModel: async name => loadModel(await readBundledModel(name)),
    loadModelFile: async path =>
      loadModel(await readWholeFile(fileSystem, path)),
  };
}
