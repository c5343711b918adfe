import type { StoreApi } from 'zustand';
import type { AutosaveState } from '../autosaveStore';
import { findProject, type LibraryState } from '../libraryStore';

/** Progress arrives ten times a second. */
const PROGRESS_REPORTS_PER_FLUSH = 7;

interface PlayheadSaver {
  /** Stores a moving playhead within a second, without notifying the library's subscribers. */
  saveProgress(playheadMs: number): void;
  /** Stores the playhead and updates the library store, unless the project is deleted. */
  commitPosition(playheadMs: number): void;
}

export function createPlayheadSaver(
  stores: {
    library: StoreApi<LibraryState>;
    autosave: StoreApi<AutosaveState>;
  },
  projectId: string,
): PlayheadSaver {
  const { scheduleEdits, flushEdits } = stores.autosave.getState();
  let reportCount = 0;

  return {
    saveProgress(playheadMs) {
      scheduleEdits(projectId, { project: { playheadMs } });
      // Autosave's own timer stops while an Android app is in the background.
      if (++reportCount % PROGRESS_REPORTS_PER_FLUSH === 0) {
        flushEdits();
      }
    },

    commitPosition(playheadMs) {
      const library = stores.library.getState();
      if (findProject(library, projectId) !== undefined) {
        library.editProject(projectId, { playheadMs });
        flushEdits();
      }
    },
  };
}
