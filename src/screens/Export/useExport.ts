import { useEffect } from 'react';
import { findJob } from '../../state/jobStore';
import { useJobStore, useStores } from '../../state/StoresContext';

/** Returns the project's export job. Unmounting cancels it, so that no share sheet opens later. */
export function useExport(projectId: string) {
  const { jobs } = useStores();
  const job = useJobStore(state => findJob(state, projectId, 'export'));
  const startExport = useJobStore(state => state.exportProject);

  useEffect(
    () => () => {
      const remainingJob = findJob(jobs.getState(), projectId, 'export');
      if (remainingJob) {
        jobs.getState().cancelJob(remainingJob.id);
      }
    },
    [jobs, projectId],
  );

  return { job, startExport };
}
