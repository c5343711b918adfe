import type { SortOrder } from '../../domain/projectSearch';

export const SORT_OPTIONS: Record<
  SortOrder,
  { label: string; description: string }
> = {
  newest: { label: 'Newest', description: 'Last added first' },
  recent: { label: 'Recent', description: 'Last opened first' },
  title: { label: 'Title', description: 'A to Z' },
};
