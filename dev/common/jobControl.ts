import type { JobControl } from '../../src/jobs/job';

/** By default the job is never aborted and its progress is ignored. */
export function createJobControl(fields: Partial<JobControl> = {}): JobControl {
  return { signal: new AbortController().signal, onProgress() {}, ...fields };
}
