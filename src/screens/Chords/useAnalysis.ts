import { findJob } from '../../state/jobStore';
import { useJobStore } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';

/** Returns the open project's unfinished or failed analysis, and its actions. */
export function useAnalysis() {
  const projectId = useOpenProject(project => project.id);
  const job = useJobStore(state => findJob(state, projectId, 'analysis'));
  const analyzeProject = useJobStore(state => state.analyzeProject);
  const cancelJob = useJobStore(state => state.cancelJob);
  return {
    job,
    startAnalysis: () => analyzeProject(projectId),
    dismissAnalysis: () => job && cancelJob(job.id),
  };
}
