import { createSerialQueue, type SerialQueue } from '../../domain/serialQueue';
import type { Model, ModelRuntime } from '../../services/modelRuntime';

/** The most that one separation interpreter allocates. */
const INTERPRETER_MEMORY_BYTES = 250e6;
const MAX_INTERPRETER_COUNT = 2;

export const MAX_POOL_MEMORY_BYTES =
  MAX_INTERPRETER_COUNT * INTERPRETER_MEMORY_BYTES;

/** A model file's absolute path, or null for the bundled base model. */
export type ModelPath = string | null;

interface InterpreterPool {
  queue: SerialQueue;
  modelPath: ModelPath;
  interpreters: Model[];
}

/**
 * The phone's runtime frees a disposed interpreter only at garbage collection, so
 * the interpreters of the most recent model are kept for the next job.
 */
const poolsByRuntime = new WeakMap<ModelRuntime, InterpreterPool>();

/** Each interpreter has one thread. Two run in parallel where they take at most half of the budget. */
export function getInterpreterCount(memoryBudgetBytes: number): number {
  return MAX_POOL_MEMORY_BYTES <= memoryBudgetBytes / 2
    ? MAX_INTERPRETER_COUNT
    : 1;
}

/** Gives `operation` exclusive use of a model's interpreters until it settles. */
export async function runWithInterpreters(
  runtime: ModelRuntime,
  modelPath: ModelPath,
  operation: (
    loadInterpreters: (count: number) => Promise<Model[]>,
  ) => Promise<void>,
): Promise<void> {
  const pool = getPool(runtime);

  async function loadInterpreters(count: number) {
    while (pool.interpreters.length < count) {
      pool.interpreters.push(
        await (modelPath === null
          ? runtime.loadBundledModel('base')
          : runtime.loadModelFile(modelPath)),
      );
    }
    return pool.interpreters.slice(0, count);
  }

  await pool.queue.runExclusively(async () => {
    if (pool.modelPath !== modelPath) {
      disposeInterpreters(pool);
      pool.modelPath = modelPath;
    }
    await operation(loadInterpreters);
  });
}

export function releaseIdleInterpreters(runtime: ModelRuntime): void {
  const pool = getPool(runtime);
  if (pool.queue.isIdle()) {
    disposeInterpreters(pool);
  }
}

function getPool(runtime: ModelRuntime): InterpreterPool {
  const pool = poolsByRuntime.get(runtime) ?? {
    queue: createSerialQueue(),
    modelPath: null,
    interpreters: [],
  };
  poolsByRuntime.set(runtime, pool);
  return pool;
}

function disposeInterpreters(pool: InterpreterPool): void {
  pool.interpreters.splice(0).forEach(interpreter => interpreter.dispose());
}
