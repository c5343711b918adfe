import { noop, pick } from 'es-toolkit';
import type { StoreApi } from 'zustand';
import {
  applyTrackChanges,
  isSplittableKind,
  type Track,
} from '../domain/tracks';
import { analyzeChords } from '../jobs/analyzeChords';
import type { JobContext } from '../jobs/job';
import { separateTracks } from '../jobs/separation/separateTracks';
import { runInSeparatingState } from '../jobs/separation/separationState';
import { splitTrack } from '../jobs/separation/splitTrack';
import type { AutosaveState } from './autosaveStore';
import type { RunnerControl } from './jobRunner';
import type { LibraryState } from './libraryStore';
import { findModel, type ModelState } from './modelStore';
import type { OpenProjectState } from './projectStore';

export interface ModelJobStores {
  library: StoreApi<LibraryState>;
  project: StoreApi<OpenProjectState>;
  autosave: StoreApi<AutosaveState>;
  models: StoreApi<ModelState>;
}

/** The jobs that run a model. Each waits in the queue, and mirrors what it stores in the stores. */
export function createModelJobs(
  context: JobContext,
  { library, project, autosave, models }: ModelJobStores,
) {
  const { applyProjectChanges } = library.getState();
  const { flushEdits } = autosave.getState();

  // A failed read must not fail a job that has committed. Opening the project reads again.
  const reloadResults = (projectId: string) =>
    project.getState().reloadResults(projectId).catch(noop);

  const findSplitModel = ({ kind }: Track) =>
    isSplittableKind(kind) ? findModel(models.getState(), kind) : undefined;

  return {
    runSeparation: (projectId: string, control: RunnerControl) =>
      runInSeparatingState(
        context.repository,
        projectId,
        applyProjectChanges,
        async () => {
          await control.waitForQueue();
          await separateTracks(context, projectId, {
            ...control,
            onProgress(progress, trackLevels) {
              control.onProgress(progress, trackLevels);
              applyProjectChanges(projectId, { progress });
            },
            beforeCommit: flushEdits,
            afterCommit: () => reloadResults(projectId),
          });
        },
      ),

    async runDetailSplit(parent: Track, control: RunnerControl): Promise<void> {
      await control.waitForQueue();
      try {
        await models.getState().retainModelFiles(() =>
          splitTrack(context, parent, findSplitModel(parent), {
            ...control,
            beforeCommit: flushEdits,
            async afterCommit() {
              await reloadResults(parent.projectId);
              if (project.getState().projectId === parent.projectId) {
                project.setState(({ tracks }) => ({
                  tracks: applyTrackChanges(tracks, {
                    [parent.id]: { showDetail: true },
                  }),
                }));
              }
            },
          }),
        );
      } catch (error) {
        // The split deletes a model whose file is damaged.
        await models.getState().reloadModels();
        throw error;
      }
    },

    async runAnalysis(
      projectId: string,
      control: RunnerControl,
    ): Promise<void> {
      await control.waitForQueue();
      await analyzeChords(context, projectId, control);
      const stored = await context.repository.getProject(projectId);
      await reloadResults(projectId);
      applyProjectChanges(
        projectId,
        pick(stored, ['originalKey', 'analyzedAt']),
      );
    },
  };
}
