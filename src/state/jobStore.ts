import { createStore, type StoreApi } from 'zustand';
import { CancellationError, toUserError } from '../domain/errors';
import type { ExportRequest } from '../domain/exportJob';
import type { Project } from '../domain/project';
import type { Track } from '../domain/tracks';
import { exportAudio } from '../jobs/export/exportAudio';
import { exportVideo } from '../jobs/export/exportVideo';
import { importMedia } from '../jobs/import/importMedia';
import type { JobContext, JobControl } from '../jobs/job';
import {
  INTERRUPTED_STATE,
  SEPARATED_STATE,
} from '../jobs/separation/separationState';
import { deleteProject } from '../jobs/storage/deleteProject';
import type { PickedFile } from '../services/mediaPicker';
import { deduplicateCall } from './deduplicateCall';
import { createJobRunner, type Job } from './jobRunner';
import { findProject } from './libraryStore';
import { createModelJobs, type ModelJobStores } from './modelJobs';
import type { SettingsState } from './settingsStore';
import { throttleProgress } from './throttleProgress';

export { TRACK_LEVEL_COUNT } from '../audio/separation/trackLevels';
export { findJob, isJobActive, type Job } from './jobRunner';

/** The long operations. They outlive the screen that started them. */
export interface JobState {
  /** A finished or cancelled job leaves the list. A failed one stays until it is retried or dismissed. */
  jobs: Job[];

  // These five never reject. Each resolves to whether it succeeded, and to false if
  // the same job is already in progress.
  separateProject(projectId: string): Promise<boolean>;
  splitTrack(track: Track): Promise<boolean>;
  analyzeProject(projectId: string): Promise<boolean>;
  exportProject(request: ExportRequest): Promise<boolean>;
  exportVideo(project: Project): Promise<boolean>;
  /** Also dismisses a failed job. Resolves once the job has left the list. */
  cancelJob(jobId: string): Promise<void>;
  /** Returns a project that has tracks to `separated` after a repeated separation failed. */
  keepTracks(projectId: string): void;

  /** Leaves `file` in place. Rejects with UserError or CancellationError. */
  importFile(file: PickedFile, control: JobControl): Promise<Project>;
  /** Ends the project's jobs and closes it first. Rejects with UserError. */
  deleteProject(projectId: string): Promise<void>;
}

export function createJobStore(
  context: JobContext,
  stores: ModelJobStores & {
    settings: Pick<StoreApi<SettingsState>, 'getState'>;
  },
) {
  const { settings, library, project, autosave } = stores;
  const { runSeparation, runDetailSplit, runAnalysis } = createModelJobs(
    context,
    stores,
  );
  const importsByPath = new Map<string, Promise<Project>>();
  const deletionsByProjectId = new Map<string, Promise<void>>();

  // On a full disk, recovery cannot rewrite the row of an interrupted separation.
  for (const { id, state } of library.getState().projects) {
    if (state === 'separating') {
      library.getState().applyProjectChanges(id, INTERRUPTED_STATE);
    }
  }

  return createStore<JobState>((set, get) => {
    const runner = createJobRunner(
      () => get().jobs,
      jobs => set({ jobs }),
    );

    const runProjectJob: typeof runner.runJob = async (key, work) =>
      findProject(library.getState(), key.projectId) !== undefined &&
      !deletionsByProjectId.has(key.projectId) &&
      runner.runJob(key, work);

    return {
      jobs: [],

      async separateProject(projectId) {
        const hasSucceeded = await runProjectJob(
          { kind: 'separation', projectId, trackId: null },
          control => runSeparation(projectId, control),
        );
        if (hasSucceeded) {
          // Their parent tracks have been replaced.
          runner.cancelJobs(
            job => job.projectId === projectId && job.kind === 'detailSplit',
          );
          if (findProject(library.getState(), projectId)?.analyzedAt === null) {
            get().analyzeProject(projectId);
          }
        }
        return hasSucceeded;
      },

      splitTrack: track =>
        runProjectJob(
          {
            kind: 'detailSplit',
            projectId: track.projectId,
            trackId: track.id,
          },
          control => runDetailSplit(track, control),
        ),

      analyzeProject: projectId =>
        runProjectJob({ kind: 'analysis', projectId, trackId: null }, control =>
          runAnalysis(projectId, control),
        ),

      exportProject: request =>
        runProjectJob(
          { kind: 'export', projectId: request.projectId, trackId: null },
          async control => {
            await control.waitForQueue();
            await autosave.getState().flushEdits();
            await exportAudio(context, request, control);
          },
        ),

      exportVideo: videoProject =>
        runProjectJob(
          { kind: 'export', projectId: videoProject.id, trackId: null },
          async control => {
            await control.waitForQueue();
            await exportVideo(context.services, videoProject, control);
          },
        ),

      cancelJob: jobId => runner.cancelJobs(({ id }) => id === jobId),

      keepTracks(projectId) {
        library.getState().editProject(projectId, SEPARATED_STATE);
        runner.cancelJobs(
          job => job.projectId === projectId && job.kind === 'separation',
        );
      },

      importFile: (file, { signal, onProgress }) =>
        deduplicateCall(importsByPath, file.path, async () => {
          try {
            const { chordMode } = settings.getState();
            const control = {
              signal,
              onProgress: throttleProgress(onProgress),
            };
            const imported = await importMedia(context, file, control, {
              chordMode,
            });
            library.getState().addProject(imported);
            return imported;
          } catch (error) {
            throw error instanceof CancellationError
              ? error
              : toUserError(
                  error,
                  'Import failed',
                  'The file couldn’t be saved. Try again.',
                );
          }
        }),

      deleteProject: projectId =>
        deduplicateCall(deletionsByProjectId, projectId, async () => {
          await runner.cancelJobs(job => job.projectId === projectId);
          if (project.getState().projectId === projectId) {
            project.getState().closeProject();
          }
          try {
            await deleteProject(context, projectId);
          } catch (error) {
            throw toUserError(
              error,
              'The project couldn’t be deleted',
              'Try again.',
            );
          }
          autosave.getState().discardEdits(projectId);
          library.getState().removeProject(projectId);
          // Other projects' edits may fit in the freed storage.
          await autosave.getState().flushEdits();
        }),
    };
  });
}
