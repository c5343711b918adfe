import { wrap } from 'comlink';
import createNodeEndpoint from 'comlink/dist/umd/node-adapter';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { WorkerHandle } from '../common/workerHandle';

const runningWorkers = new Set<Worker>();

/** Runs the TypeScript file `fileName` of this directory in a worker thread. */
export function startWorker<Api>(fileName: string): WorkerHandle<Api> {
  const worker = new Worker(join(__dirname, fileName), {
    execArgv: ['--require', require.resolve('tsx/cjs')],
  });
  runningWorkers.add(worker);
  worker.once('exit', () => runningWorkers.delete(worker));
  return {
    api: wrap<Api>(createNodeEndpoint(worker)),
    terminate: () => worker.terminate(),
  };
}

/** Lets the process exit. No Node service works afterwards. */
export async function terminateWorkers(): Promise<void> {
  await Promise.all(Array.from(runningWorkers, worker => worker.terminate()));
}
