import { once } from 'es-toolkit';
import type { FileSystem } from '../../src/services/fileSystem';
import { createMediaServices } from '../common/mediaServices';
import type { Transcoder } from '../common/transcoder';
import { startWorker } from './workers';

export const getTranscoder = once(
  () => startWorker<Transcoder>('transcoder.worker.ts').api,
);

export function createNodeMediaServices(fileSystem: FileSystem) {
  return createMediaServices(fileSystem, getTranscoder);
}
