import { useCallback, useEffect } from 'react';
import type { Track } from '../../domain/tracks';
import { findJob } from '../../state/jobStore';
import { useStores } from '../../state/StoresContext';

/** Dismisses a failed split of `track` on unmounting, and when its model becomes ready. */
export function useFailureDismissal(
  { id, projectId }: Track,
  isModelReady: boolean,
): void {
  const { jobs } = useStores();

  const dismissFailure = useCallback(() => {
    const job = findJob(jobs.getState(), projectId, 'detailSplit', id);
    if (job?.status === 'failed') {
      jobs.getState().cancelJob(job.id);
    }
  }, [jobs, projectId, id]);

  useEffect(() => dismissFailure, [dismissFailure]);
  // As a cleanup, it keeps the failure of a model that is ready on mounting.
  useEffect(
    () => (isModelReady ? undefined : dismissFailure),
    [isModelReady, dismissFailure],
  );
}
