import { chunk, delay } from 'es-toolkit';
import Fuse, { type FuseResult } from 'fuse.js';
import { throwIfAborted } from './errors';
import type { Project } from './project';
import type { Settings } from './settings';

export type SortOrder = Settings['sortOrder'];

const titleCollator = new Intl.Collator(undefined, { numeric: true });

const COMPARATORS: Record<
  SortOrder,
  (first: Project, second: Project) => number
> = {
  newest: (first, second) => second.createdAt - first.createdAt,
  recent: (first, second) => second.lastOpenedAt - first.lastOpenedAt,
  title: (first, second) => titleCollator.compare(first.title, second.title),
};

/** The titles that are matched between two yields of the JS thread. */
export const SEARCH_BATCH_SIZE = 50;

const SEARCH_OPTIONS = {
  keys: ['title'],
  threshold: 0.3,
  includeScore: true,
  ignoreLocation: true,
  ignoreDiacritics: true,
  // Equally good matches then tie, and keep their order.
  ignoreFieldNorm: true,
};

export function sortProjects(
  projects: readonly Project[],
  sortOrder: SortOrder,
): Project[] {
  return [...projects].sort(COMPARATORS[sortOrder]);
}

/**
 * Returns the projects whose title resembles the non-blank `pattern`, best match first.
 * Throws CancellationError if `signal` aborts between two batches.
 */
export async function searchProjects(
  projects: readonly Project[],
  pattern: string,
  signal: AbortSignal,
): Promise<Project[]> {
  const results: FuseResult<Project>[] = [];
  for (const [index, batch] of chunk(projects, SEARCH_BATCH_SIZE).entries()) {
    if (index > 0) {
      await delay(0);
      throwIfAborted(signal);
    }
    results.push(...new Fuse(batch, SEARCH_OPTIONS).search(pattern));
  }
  return results
    .sort((first, second) => first.score! - second.score!)
    .map(({ item }) => item);
}
