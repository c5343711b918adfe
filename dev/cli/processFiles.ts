import { mkdtemp, stat } from 'node:fs/promises';
import { rmSync } from 'node:fs';
import { constants, tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { openRepository } from '../../src/database/repository';
import { UserError } from '../../src/domain/errors';
import { importMedia } from '../../src/jobs/import/importMedia';
import {
  getMixtureUri,
  getProjectDirectoryUri,
  resolveUri,
} from '../../src/jobs/storage/projectFiles';
import { createJobControl } from '../common/jobControl';
import { openMemoryDatabase } from '../node/database';
import { terminateWorkers } from '../node/workers';
import { resolvePathArgument } from './arguments';
import { createCliServices, type CliServices } from './cliServices';

export interface ImportedFile {
  services: CliServices;
  /** The path as it was given on the command line. */
  inputPath: string;
  /** The decoded audio, as the app's WAV file. */
  mixturePath: string;
}

/**
 * Imports each file with the app's own job and passes it to `processFile`. A failure
 * is reported on stderr and sets the exit code, and the remaining files still run.
 */
export async function processFiles(
  inputPaths: readonly string[],
  processFile: (file: ImportedFile) => Promise<void>,
): Promise<void> {
  const services = await createCliServices(await createTemporaryDirectory());
  const repository = await openRepository(await openMemoryDatabase());
  const { fileSystem } = services;

  async function importAndProcessFile(inputPath: string) {
    const path = resolvePathArgument(inputPath);
    if (!(await fileSystem.exists(path)) || !(await stat(path)).isFile()) {
      throw new Error('No such file');
    }
    const { id } = await importMedia(
      { services, repository },
      { path, name: basename(path) },
      createJobControl(),
    );
    try {
      const mixturePath = resolveUri(fileSystem, getMixtureUri(id));
      await processFile({ services, inputPath, mixturePath });
    } finally {
      await fileSystem.removePath(
        resolveUri(fileSystem, getProjectDirectoryUri(id)),
      );
    }
  }

  for (const inputPath of inputPaths) {
    try {
      await importAndProcessFile(inputPath);
    } catch (error) {
      console.error(`${inputPath}: ${describeError(error as Error)}`);
      process.exitCode = 1;
    }
  }
  await terminateWorkers();
}

/** Returns a directory that is deleted when the process exits, also on Ctrl+C. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'partwise-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.once(signal, () => process.exit(128 + constants.signals[signal]));
  }
  return directory;
}

function describeError(error: Error): string {
  return error instanceof UserError && error.detail !== undefined
    ? `${error.message}. ${error.detail}`
    : error.message;
}
