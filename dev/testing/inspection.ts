import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

/** Returns the sorted relative paths of all files below `directory`. */
export async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, {
    recursive: true,
    withFileTypes: true,
  });
  return Array.from(entries)
    .filter(entry => entry.isFile())
    .map(entry => relative(directory, join(entry.parentPath, entry.name)))
    .sort();
}

/** Polls in real time, also under Jest's fake timers. */
export async function waitUntil(
  isSatisfied: () => unknown,
  timeoutMs = 30000,
): Promise<void> {
  for (
    let elapsedMs = 0;
    !(await isSatisfied());
    elapsedMs += POLL_INTERVAL_MS
  ) {
    if (elapsedMs >= timeoutMs) {
      throw new Error(`${isSatisfied} is false after timeoutMs ${timeoutMs}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
