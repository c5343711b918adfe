import Fuse from 'fuse.js';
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

/** Returns the projects whose title resembles `query`, best match first, or all of them in `sortOrder`. */
export function searchProjects(
  projects: readonly Project[],
  query: string,
  sortOrder: SortOrder,
): Project[] {
  const sortedProjects = [...projects].sort(COMPARATORS[sortOrder]);
  const pattern = query.trim();
  if (pattern === '') {
    return sortedProjects;
  }

  const index = new Fuse(sortedProjects, {
    keys: ['title'],
    threshold: 0.3,
    ignoreLocation: true,
    ignoreDiacritics: true,
    // Equally good matches then tie, and keep `sortOrder`.
    ignoreFieldNorm: true,
  });
  return index.search(pattern).map(({ item }) => item);
}
