import { noop } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import type { Project } from '../../domain/project';
import { searchProjects, sortProjects } from '../../domain/projectSearch';
import { useSettingsStore } from '../../state/StoresContext';
import { useFocusedProjects } from './useFocusedProjects';

/** Returns every project for a blank `query`. During a search it returns the previous matches. */
export function useMatchingProjects(query: string): Project[] {
  const projects = useFocusedProjects();
  const sortOrder = useSettingsStore(state => state.sortOrder);
  const sortedProjects = useMemo(
    () => sortProjects(projects, sortOrder),
    [projects, sortOrder],
  );
  const [matches, setMatches] = useState<Project[] | null>(null);
  const pattern = query.trim();

  useEffect(() => {
    if (pattern === '') {
      setMatches(null);
      return;
    }
    const controller = new AbortController();
    searchProjects(sortedProjects, pattern, controller.signal).then(
      setMatches,
      noop,
    );
    return () => controller.abort();
  }, [sortedProjects, pattern]);

  return matches ?? sortedProjects;
}
