import { createStore, type StoreApi } from 'zustand';
import type { ChordCorrection, ChordEvent } from '../domain/chords';
import type { LoopSegment } from '../domain/loops';
import type { Project, ProjectChanges } from '../domain/project';
import {
  applyTrackChanges,
  type ChangesByTrackId,
  type Track,
} from '../domain/tracks';
import type { JobContext } from '../jobs/job';
import type { AutosaveState } from './autosaveStore';
import { findProject, type LibraryState } from './libraryStore';

interface ProjectContent {
  projectId: string | null;
  status: 'closed' | 'loading' | 'ready' | 'failed';
  tracks: Track[];
  loops: LoopSegment[];
  chordEvents: ChordEvent[];
  corrections: ChordCorrection[];
}

/** The content of the project that is open in the Player. Every edit is autosaved. */
export interface OpenProjectState extends ProjectContent {
  openProject(projectId: string): Promise<void>;
  closeProject(): void;
  /** Loads the tracks and chords that a job has stored, if the project is open. */
  reloadResults(projectId: string): Promise<void>;

  // These require an open project.
  getProject(): Project;
  editProject(changes: ProjectChanges): void;
  editTracks(changesById: ChangesByTrackId): void;
  setLoops(loops: LoopSegment[]): void;
  setCorrections(corrections: ChordCorrection[]): void;
}

const CLOSED_CONTENT: ProjectContent = {
  projectId: null,
  status: 'closed',
  tracks: [],
  loops: [],
  chordEvents: [],
  corrections: [],
};

export function createProjectStore(
  { repository }: JobContext,
  library: StoreApi<LibraryState>,
  autosave: StoreApi<AutosaveState>,
) {
  const { scheduleEdits, flushEdits, getPendingEdits } = autosave.getState();

  /** Returns the stored rows, with the edits that autosave has failed to store. */
  async function loadContent(projectId: string) {
    const edits = getPendingEdits(projectId);
    const [tracks, loops, chordEvents, corrections] = await Promise.all([
      repository.listTracks(projectId),
      repository.listLoops(projectId),
      repository.listChordEvents(projectId),
      repository.listCorrections(projectId),
    ]);
    return {
      tracks: applyTrackChanges(tracks, edits.tracks ?? {}),
      loops: [...(edits.loops ?? loops)],
      chordEvents,
      corrections: [...(edits.corrections ?? corrections)],
    };
  }

  return createStore<OpenProjectState>((set, get) => {
    function setIfOpen(projectId: string, content: Partial<ProjectContent>) {
      if (get().projectId === projectId) {
        set(content);
      }
    }

    return {
      ...CLOSED_CONTENT,

      async openProject(projectId) {
        set({ ...CLOSED_CONTENT, projectId, status: 'loading' });
        library.getState().editProject(projectId, { lastOpenedAt: Date.now() });
        // A project must open on a full disk, where both of these writes fail.
        await Promise.allSettled([
          flushEdits(),
          repository.addHistoryEntry(projectId, 'opened'),
        ]);
        try {
          const content = await loadContent(projectId);
          setIfOpen(projectId, { ...content, status: 'ready' });
        } catch {
          setIfOpen(projectId, { status: 'failed' });
        }
      },

      closeProject() {
        set(CLOSED_CONTENT);
        flushEdits();
      },

      async reloadResults(projectId) {
        const [storedTracks, chordEvents] = await Promise.all([
          repository.listTracks(projectId),
          repository.listChordEvents(projectId),
        ]);
        // A track in memory may hold edits that are newer than its row.
        const tracks = storedTracks.map(
          stored => get().tracks.find(({ id }) => id === stored.id) ?? stored,
        );
        setIfOpen(projectId, { tracks, chordEvents });
      },

      getProject() {
        const { projectId } = get();
        const project = findProject(library.getState(), projectId);
        if (project === undefined) {
          throw new RangeError(`projectId ${projectId} matches no project`);
        }
        return project;
      },

      editProject: changes =>
        library.getState().editProject(get().getProject().id, changes),

      editTracks(changesById) {
        set({ tracks: applyTrackChanges(get().tracks, changesById) });
        scheduleEdits(get().getProject().id, { tracks: changesById });
      },

      setLoops(loops) {
        set({ loops });
        scheduleEdits(get().getProject().id, { loops });
      },

      setCorrections(corrections) {
        set({ corrections });
        scheduleEdits(get().getProject().id, { corrections });
      },
    };
  });
}
