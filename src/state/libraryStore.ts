import { createStore, type StoreApi } from 'zustand';
import type { Project, ProjectChanges } from '../domain/project';
import type { AutosaveState } from './autosaveStore';

/** Holds the only in-memory copy of every project row. */
export interface LibraryState {
  /** Newest first. */
  projects: Project[];
  /** Applies a change that the user made, and autosaves it. */
  editProject(projectId: string, changes: ProjectChanges): void;

  // These three mirror what a job has already stored.
  addProject(project: Project): void;
  applyProjectChanges(projectId: string, changes: ProjectChanges): void;
  removeProject(projectId: string): void;
}

export function createLibraryStore(
  initialProjects: Project[],
  autosave: StoreApi<AutosaveState>,
) {
  return createStore<LibraryState>((set, get) => ({
    projects: initialProjects,

    editProject(projectId, changes) {
      get().applyProjectChanges(projectId, changes);
      autosave.getState().scheduleEdits(projectId, { project: changes });
    },

    addProject: project => set({ projects: [project, ...get().projects] }),

    applyProjectChanges: (projectId, changes) =>
      set({
        projects: get().projects.map(project =>
          project.id === projectId ? { ...project, ...changes } : project,
        ),
      }),

    removeProject: projectId =>
      set({ projects: get().projects.filter(({ id }) => id !== projectId) }),
  }));
}

export function findProject(
  state: LibraryState,
  projectId: string | null,
): Project | undefined {
  return state.projects.find(({ id }) => id === projectId);
}
