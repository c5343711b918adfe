import type { Project } from '../domain/project';
import { useLibraryStore, useProjectStore } from './StoresContext';

/** Selects from the open project's row. The caller must be mounted only while one is open. */
export function useOpenProject<T>(selector: (project: Project) => T): T {
  const getProject = useProjectStore(state => state.getProject);
  return useLibraryStore(() => selector(getProject()));
}
