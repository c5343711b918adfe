import { noop } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import type { Project } from '../../domain/project';
import { searchProjects, sortProjects } from '../../domain/projectSearch';
import { useSettingsStore } from '../../state/StoresContext';
import { useFocusedProjects } from './useFocusedProjects';

interface SearchResult {
  /** The trimmed query that `matches` belongs to. */
  pattern: string;
  matches: Project[];
}

/** Matches every project for a blank `query`. During a search it returns the previous result. */
export function useMatchingProjects(query: string): SearchResult {
  const projects = useFocusedProjects();
  const sortOrder = useSettingsStore(state => state.sortOrder);
  const unfilteredResult = useMemo(
    () => ({ pattern: '', matches: sortProjects(projects, sortOrder) }),
    [projects, sortOrder],
  );
  const [result, setResult] = useState<SearchResult | null>(null);
  const pattern = query.trim();

  useEffect(() => {
    if (pattern === '') {
      setResult(null);
      return;
    }
    const controller = new AbortController();
    searchProjects(unfilteredResult.matches, pattern, controller.signal).then(
      matches => setResult({ pattern, matches }),
      noop,
    );
    return () => controller.abort();
  }, [unfilteredResult, pattern]);

  return result ?? unfilteredResult;
}
