import { wrap } from 'comlink';
import type { WorkerHandle } from '../common/workerHandle';

/** Runs `<name>.worker.ts` of this directory, which Metro bundles on request. */
export function startWorker<Api>(name: string): WorkerHandle<Api> {
  const worker = new Worker(
    `/dev/browser/${name}.worker.bundle?platform=web&dev=true`,
  );
  return { api: wrap<Api>(worker), terminate: () => worker.terminate() };
}
