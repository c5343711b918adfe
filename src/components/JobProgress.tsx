import type { ReactNode } from 'react';
import { formatJobStatus } from '../format/jobStatus';
import type { Job } from '../state/jobStore';
import { useJobStore } from '../state/StoresContext';
import { ProgressPanel } from './ProgressPanel';

interface JobProgressProps {
  title: string;
  job: Job;
  /** Replaces the progress bar. */
  children?: ReactNode;
}

/** The progress of a waiting or running job. */
export function JobProgress({ title, job, children }: JobProgressProps) {
  const cancelJob = useJobStore(state => state.cancelJob);
  return (
    <ProgressPanel
      title={title}
      subtitle={formatJobStatus(job)}
      progress={job.progress}
      onCancel={() => cancelJob(job.id)}
    >
      {children}
    </ProgressPanel>
  );
}
