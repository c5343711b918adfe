import { throttle, toMerged } from 'es-toolkit';
import { createStore } from 'zustand';
import type { ProjectEdits, Repository } from '../database/repository';

const AUTOSAVE_INTERVAL_MS = 400;

export interface AutosaveState {
  /** True after a failed write. Its edits stay pending until a write succeeds. */
  hasFailed: boolean;
  /** Stores `edits` within a second, even while further edits keep arriving. */
  scheduleEdits(projectId: string, edits: ProjectEdits): void;
  /** Stores every pending edit now. Never rejects. */
  flushEdits(): Promise<void>;
  getPendingEdits(projectId: string): ProjectEdits;
  discardEdits(projectId: string): void;
}

export function createAutosaveStore(repository: Repository) {
  const pendingEdits = new Map<string, ProjectEdits>();

  return createStore<AutosaveState>((set, get) => {
    const scheduleFlush = throttle(
      () => get().flushEdits(),
      AUTOSAVE_INTERVAL_MS,
    );

    async function saveEdits(projectId: string, edits: ProjectEdits) {
      await repository.saveEdits(projectId, edits);
      // Edits that arrived during the write are merged into a new object.
      if (pendingEdits.get(projectId) === edits) {
        pendingEdits.delete(projectId);
      }
    }

    return {
      hasFailed: false,

      scheduleEdits(projectId, edits) {
        pendingEdits.set(
          projectId,
          mergeEdits(get().getPendingEdits(projectId), edits),
        );
        scheduleFlush();
      },

      async flushEdits() {
        const results = await Promise.allSettled(
          Array.from(pendingEdits, ([projectId, edits]) =>
            saveEdits(projectId, edits),
          ),
        );
        set({ hasFailed: results.some(({ status }) => status === 'rejected') });
      },

      getPendingEdits: projectId => pendingEdits.get(projectId) ?? {},

      discardEdits(projectId) {
        pendingEdits.delete(projectId);
      },
    };
  });
}

function mergeEdits(older: ProjectEdits, newer: ProjectEdits): ProjectEdits {
  return {
    ...older,
    ...newer,
    project: newer.project
      ? { ...older.project, ...newer.project }
      : older.project,
    tracks: toMerged(older.tracks ?? {}, newer.tracks ?? {}),
  };
}
