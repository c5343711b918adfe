import { useMemo } from 'react';
import type { LoopSegment } from '../domain/loops';
import type { Project } from '../domain/project';
import { createLoopActions } from './loopActions';
import { useProjectStore, useStores } from './StoresContext';
import { useOpenProject } from './useOpenProject';

export function useLoopActions() {
  const stores = useStores();
  return useMemo(() => createLoopActions(stores), [stores]);
}

/** Selects from the open project and its saved loops, as in `useLoopState(getLoopRange)`. */
export function useLoopState<T>(
  selector: (project: Project, loops: readonly LoopSegment[]) => T,
): T {
  const loops = useProjectStore(state => state.loops);
  return useOpenProject(project => selector(project, loops));
}
