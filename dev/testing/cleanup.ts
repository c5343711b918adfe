import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { removePath } from '../node/fileSystem';

const pendingCleanups: Array<() => unknown> = [];

/** Runs `cleanUp` after the current test. Later registrations run first. */
export function registerCleanup(cleanUp: () => unknown): void {
  pendingCleanups.unshift(cleanUp);
}

export async function runCleanups(): Promise<void> {
  for (const cleanUp of pendingCleanups.splice(0)) {
    await cleanUp();
  }
}

/** Returns an empty directory that is deleted after the current test. */
export async function createTestDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'partwise-test-'));
  registerCleanup(() => removePath(directory));
  return directory;
}
