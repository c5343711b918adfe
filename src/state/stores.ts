import { openRepository } from '../database/repository';
import { recoverStorage } from '../jobs/storage/recoverStorage';
import type { Services } from '../services';
import { createAutosaveStore } from './autosaveStore';
import { createJobStore } from './jobStore';
import { createLibraryStore } from './libraryStore';
import { loadModelStore } from './modelStore';
import { createPlaybackStore } from './playbackStore';
import { createProjectStore } from './projectStore';
import { loadSettingsStore } from './settingsStore';
import { loadTakeStore } from './takeStore';

export type Stores = Awaited<ReturnType<typeof loadStores>>;

/** Starts the app: migrates the database, cleans up after a kill and creates the stores. */
export async function loadStores(services: Services) {
  const repository = await openRepository(await services.openDatabase());
  const context = { services, repository };
  await recoverStorage(context);

  const settings = await loadSettingsStore(services.settingsStorage);
  const autosave = createAutosaveStore(repository);
  const library = createLibraryStore(await repository.listProjects(), autosave);
  const project = createProjectStore(context, library, autosave);
  const playback = createPlaybackStore(services, {
    library,
    project,
    autosave,
  });
  const models = await loadModelStore(context);
  const jobs = createJobStore(context, {
    settings,
    library,
    project,
    autosave,
    models,
  });
  const take = await loadTakeStore(services.fileSystem, jobs);

  return {
    context,
    settings,
    autosave,
    library,
    project,
    playback,
    models,
    jobs,
    take,
  };
}
