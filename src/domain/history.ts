export type HistoryAction =
  | 'opened'
  | 'separated'
  | 'exported'
  | 'detail_split';

export interface HistoryEntry {
  id: string;
  projectId: string;
  action: HistoryAction;
  at: number;
}
