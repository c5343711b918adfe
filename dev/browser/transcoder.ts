import { once } from 'es-toolkit';
import type { Transcoder } from '../common/transcoder';
import { startWorker } from './workers';

export const getTranscoder = once(
  () => startWorker<Transcoder>('transcoder').api,
);
