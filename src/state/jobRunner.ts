import { noop } from 'es-toolkit';
import type { TrackLevels } from '../audio/separation/trackLevels';
import {
  CancellationError,
  throwIfAborted,
  toUserError,
  type UserError,
} from '../domain/errors';
import { createId } from '../domain/id';
import { SEPARATION_FAILED } from '../jobs/separation/separationState';
import { throttleProgress } from './throttleProgress';

type JobKind = 'separation' | 'detailSplit' | 'analysis' | 'export';

export interface Job {
  id: string;
  kind: JobKind;
  projectId: string;
  /** The parent track of a detail split. */
  trackId: string | null;
  status: 'waiting' | 'running' | 'failed';
  progress: number;
  /** Null until there is progress to estimate from. */
  remainingMs: number | null;
  trackLevels: TrackLevels;
  error: UserError | null;
}

/** The list holds at most one job per key. */
type JobKey = Pick<Job, 'kind' | 'projectId' | 'trackId'>;

export interface RunnerControl {
  signal: AbortSignal;
  onProgress(progress: number, trackLevels?: TrackLevels): void;
  /** Resolves once every earlier job in the same queue has ended. */
  waitForQueue(): Promise<void>;
  /** Resolves once the project's current export, if any, has ended. */
  waitForExport(): Promise<unknown>;
}

const FAILURE_MESSAGES: Record<JobKind, string> = {
  separation: SEPARATION_FAILED,
  detailSplit: 'Split failed',
  analysis: 'Chord analysis failed',
  export: 'Export failed',
};

/** Maintains the job list: queueing, progress, cancellation and failure. */
export function createJobRunner(
  getJobs: () => Job[],
  setJobs: (jobs: Job[]) => void,
) {
  const controllers = new Map<string, AbortController>();
  /** Each resolves when its job has ended and cleaned up. */
  const completions = new Map<string, Promise<unknown>>();

  const updateJob = (jobId: string, changes: Partial<Job>) =>
    setJobs(
      getJobs().map(job => (job.id === jobId ? { ...job, ...changes } : job)),
    );

  const removeJob = (jobId: string) =>
    setJobs(getJobs().filter(({ id }) => id !== jobId));

  const waitForJobs = (jobs: readonly Job[]) =>
    Promise.all(jobs.map(({ id }) => completions.get(id)));

  function createControl(
    { id: jobId, projectId }: Job,
    signal: AbortSignal,
    earlierJobs: readonly Job[],
  ): RunnerControl {
    let startedAt = Date.now();
    const aborted = new Promise(resolve =>
      signal.addEventListener('abort', resolve),
    );

    return {
      signal,
      onProgress: throttleProgress((progress, trackLevels: TrackLevels = {}) =>
        updateJob(jobId, {
          progress,
          trackLevels,
          remainingMs: estimateRemainingMs(Date.now() - startedAt, progress),
        }),
      ),
      async waitForQueue() {
        await Promise.race([waitForJobs(earlierJobs), aborted]);
        throwIfAborted(signal);
        startedAt = Date.now();
        updateJob(jobId, { status: 'running' });
      },
      waitForExport: () =>
        waitForJobs(
          getJobs().filter(
            job => job.projectId === projectId && job.kind === 'export',
          ),
        ),
    };
  }

  /** Resolves to whether `work` succeeded. It is false at once if the same job is in progress. */
  async function runJob(
    key: JobKey,
    work: (control: RunnerControl) => Promise<unknown>,
  ): Promise<boolean> {
    const duplicate = findJob(
      { jobs: getJobs() },
      key.projectId,
      key.kind,
      key.trackId,
    );
    if (duplicate && isJobActive(duplicate)) {
      return false;
    }

    const earlierJobs = getJobs().filter(
      job => getQueueName(job) === getQueueName(key) && isJobActive(job),
    );
    const job = createJob(key, earlierJobs.length > 0 ? 'waiting' : 'running');
    const controller = new AbortController();
    let resolveCompletion: () => void = noop;
    controllers.set(job.id, controller);
    completions.set(
      job.id,
      new Promise<void>(resolve => (resolveCompletion = resolve)),
    );

    try {
      const control = createControl(job, controller.signal, earlierJobs);
      setJobs([...getJobs().filter(other => other !== duplicate), job]);
      await work(control);
      removeJob(job.id);
      return true;
    } catch (error) {
      if (error instanceof CancellationError) {
        removeJob(job.id);
      } else {
        updateJob(job.id, {
          status: 'failed',
          remainingMs: null,
          error: toUserError(
            error,
            FAILURE_MESSAGES[key.kind],
            'Nothing was lost. Try again.',
          ),
        });
      }
      return false;
    } finally {
      controllers.delete(job.id);
      completions.delete(job.id);
      resolveCompletion();
    }
  }

  /** Cancels the matching jobs, dismisses those that have failed, and waits until all have ended. */
  async function cancelJobs(isMatch: (job: Job) => boolean): Promise<void> {
    await Promise.all(
      getJobs()
        .filter(isMatch)
        .map(async job => {
          if (isJobActive(job)) {
            controllers.get(job.id)?.abort();
            await completions.get(job.id);
          }
          removeJob(job.id);
        }),
    );
  }

  return { runJob, cancelJobs };
}

/** Without `trackId`, a detail split of any of the project's tracks matches. */
export function findJob(
  state: { jobs: readonly Job[] },
  projectId: string | null,
  kind: JobKind,
  trackId?: string | null,
): Job | undefined {
  return state.jobs.find(
    job =>
      job.projectId === projectId &&
      job.kind === kind &&
      (trackId === undefined || job.trackId === trackId),
  );
}

/** Returns whether `job` is waiting or running. */
export function isJobActive(job: Job): boolean {
  return job.status !== 'failed';
}

function createJob(key: JobKey, status: Job['status']): Job {
  return {
    ...key,
    id: createId(),
    status,
    progress: 0,
    remainingMs: null,
    trackLevels: {},
    error: null,
  };
}

/** Model jobs share the phone's memory, and exports share their output directory. */
function getQueueName({ kind }: JobKey): 'model' | 'export' {
  return kind === 'export' ? 'export' : 'model';
}

function estimateRemainingMs(
  elapsedMs: number,
  progress: number,
): number | null {
  return progress > 0
    ? Math.round((elapsedMs * (1 - progress)) / progress)
    : null;
}
