import { useEffect } from 'react';
import { findJob, type Job } from '../../state/jobStore';
import { useJobStore, useStores } from '../../state/StoresContext';

/** Returns the project's export job. Unmounting cancels it, so that no share sheet opens later. */
export function useExportJob(projectId: string): Job | undefined {
  const { jobs } = useStores();

  useEffect(
    () => () => {
      const remainingJob = findJob(jobs.getState(), projectId, 'export');
      if (remainingJob) {
        jobs.getState().cancelJob(remainingJob.id);
      }
    },
    [jobs, projectId],
  );

  return useJobStore(state => findJob(state, projectId, 'export'));
}
