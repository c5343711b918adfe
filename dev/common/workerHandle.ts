import type { Remote } from 'comlink';

/** A Web Worker or a Node worker thread that exposes `Api` through Comlink. */
export interface WorkerHandle<Api> {
  api: Remote<Api>;
  terminate(): void;
}
