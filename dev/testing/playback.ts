import { keyBy } from 'es-toolkit';
import type { Project } from '../../src/domain/project';
import type { TrackChanges, TrackKind } from '../../src/domain/tracks';
import { loadStores } from '../../src/state/stores';
import { seedSeparatedProject } from './seedProjects';
import { createTestServices, type TestServices } from './testServices';

/** Starts the app's stores without screens, and opens a stored project. */
export async function openPlayback(services: TestServices, projectId: string) {
  const stores = await loadStores(services);
  await stores.project.getState().openProject(projectId);
  const findTrack = (kind: TrackKind) =>
    keyBy(stores.project.getState().tracks, track => track.kind)[kind];

  return {
    services,
    stores,
    projectId,
    findTrack,
    getPlayback: stores.playback.getState,
    editProject: stores.project.getState().editProject,
    editTrack: (kind: TrackKind, changes: TrackChanges) =>
      stores.project.getState().editTracks({ [findTrack(kind).id]: changes }),
    /** Returns the left channel of the next `durationMs` of output. */
    renderOutput: async (durationMs: number) =>
      (await services.audioOutput.advanceTime(durationMs)).left,
  };
}

/** Like `openPlayback`, for a separated project on a fresh install. */
export async function openSeparatedPlayback(fields: Partial<Project> = {}) {
  const services = await createTestServices();
  const { project } = await seedSeparatedProject(services, fields);
  return openPlayback(services, project.id);
}
