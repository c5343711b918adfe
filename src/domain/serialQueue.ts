import { Mutex } from 'es-toolkit';

export interface SerialQueue {
  /** Starts `operation` once every earlier one has settled. */
  runExclusively<T>(operation: () => Promise<T>): Promise<T>;
  /** Returns whether no operation is running or waiting. */
  isIdle(): boolean;
}

/** Runs asynchronous operations one at a time, in call order. */
export function createSerialQueue(): SerialQueue {
  const mutex = new Mutex();

  return {
    async runExclusively(operation) {
      await mutex.acquire();
      try {
        return await operation();
      } finally {
        mutex.release();
      }
    },

    isIdle: () => !mutex.isLocked,
  };
}
