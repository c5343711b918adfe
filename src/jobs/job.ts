import type { Repository } from '../database/repository';
import type { Services } from '../services';

export interface JobContext {
  services: Services;
  repository: Repository;
}

export interface JobControl {
  /** Aborting makes the job delete its partial output and throw CancellationError. */
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress(progress: number): void;
}
