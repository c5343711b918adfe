import { mapValues, noop } from 'es-toolkit';
import { CancellationError, throwIfAborted } from '../../domain/errors';
import type { Model } from '../../services/modelRuntime';

/** Interleaved samples by tensor name. */
export type ChunkOutputs = Record<string, Int16Array>;

interface ChunkPipeline {
  interpreters: readonly Model[];
  chunkCount: number;
  signal: AbortSignal;
  readChunk(chunkIndex: number): Promise<Int16Array>;
  /** Called in chunk order, one call at a time. `outputs` is reused once it settles. */
  writeChunk(chunkIndex: number, outputs: ChunkOutputs): Promise<void>;
}

/**
 * Runs the interpreters on alternate chunks while the next chunk is read and the
 * previous one is written. When it settles, no read or inference is still running.
 */
export async function runChunkPipeline({
  interpreters,
  chunkCount,
  signal,
  readChunk,
  writeChunk,
}: ChunkPipeline): Promise<void> {
  /** Started and not yet written, in chunk order. */
  const pendingChunks: Promise<ChunkOutputs>[] = [];
  /** Written, and free to hold another chunk. */
  const spareOutputs: ChunkOutputs[] = [];
  let startedCount = 0;
  let hasStopped = false;

  async function inferChunk(
    chunkIndex: number,
    previousRun: Promise<unknown> | undefined,
  ): Promise<ChunkOutputs> {
    const input = await readChunk(chunkIndex);
    await previousRun;
    if (hasStopped || signal.aborted) {
      throw new CancellationError(
        `pipeline stopped before chunkIndex ${chunkIndex}`,
      );
    }
    const interpreter = interpreters[chunkIndex % interpreters.length];
    const buffers = await interpreter.run(input.buffer as ArrayBuffer);
    // The interpreter's next run overwrites `buffers`.
    return copyOutputs(buffers, spareOutputs.pop());
  }

  function startChunks() {
    while (
      startedCount < chunkCount &&
      pendingChunks.length <= interpreters.length
    ) {
      const previousRun =
        pendingChunks[pendingChunks.length - interpreters.length];
      const chunk = inferChunk(startedCount++, previousRun);
      // The rejection is thrown below, when the chunk's turn comes.
      chunk.catch(noop);
      pendingChunks.push(chunk);
    }
  }

  try {
    startChunks();
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      const outputs = await pendingChunks[0];
      pendingChunks.shift();
      throwIfAborted(signal);
      startChunks();
      await writeChunk(chunkIndex, outputs);
      spareOutputs.push(outputs);
    }
  } finally {
    hasStopped = true;
    await Promise.allSettled(pendingChunks);
  }
}

/** Overwrites `target` if there is one, which avoids allocating about 10 MB per chunk. */
function copyOutputs(
  buffers: Record<string, ArrayBuffer>,
  target: ChunkOutputs | undefined,
): ChunkOutputs {
  return mapValues(buffers, (buffer, name) => {
    const samples = new Int16Array(buffer);
    const copy = target?.[name] ?? new Int16Array(samples.length);
    copy.set(samples);
    return copy;
  });
}
