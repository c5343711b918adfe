import { createStore } from 'zustand';
import { toUserError, type UserError } from '../domain/errors';
import { MAX_DURATION_MS } from '../domain/project';
import { formatDateTime } from '../format/dates';
import { RECORDINGS_URI, resolveUri } from '../jobs/projectFiles';
import { listEntries } from '../jobs/storedFiles';
import type { Recorder } from '../services/recorder';
import type { Stores } from './stores';

const CLOCK_INTERVAL_MS = 200;

export type StopReason = 'user' | 'interruption' | 'durationLimit' | 'appExit';

/** One recording, from the first press of Record until it is a project or is discarded. */
export interface TakeState {
  status:
    | 'loading'
    | 'ready'
    | 'starting'
    | 'recording'
    | 'stopping'
    | 'stopped'
    | 'saving'
    | 'saved';
  elapsedMs: number;
  stopReason: StopReason | null;
  saveProgress: number;
  savedProjectId: string | null;
  error: UserError | null;
  /** Looks for a take that the previous run of the app left unsaved. */
  loadTake(): Promise<void>;
  startTake(recorder: Recorder): Promise<void>;
  stopTake(stopReason: StopReason): Promise<void>;
  saveTake(): Promise<void>;
  discardTake(): Promise<void>;
}

export function createTakeStore({ context, jobs, library }: Stores) {
  const { fileSystem } = context.services;
  const outputDirectory = resolveUri(fileSystem, RECORDINGS_URI);
  let activeRecorder: Recorder | undefined;
  let clockTimer: ReturnType<typeof setInterval> | undefined;

  async function findTakeFile() {
    const entries = await listEntries(fileSystem, outputDirectory);
    return entries.find(entry => entry.sizeBytes > 0);
  }

  return createStore<TakeState>((set, get) => {
    function startClock() {
      const startedAt = Date.now();
      clockTimer = setInterval(() => {
        const elapsedMs = Math.min(Date.now() - startedAt, MAX_DURATION_MS);
        set({ elapsedMs });
        if (elapsedMs === MAX_DURATION_MS) {
          get().stopTake('durationLimit');
        }
      }, CLOCK_INTERVAL_MS);
    }

    async function offerTake(stopReason: StopReason) {
      set(
        (await findTakeFile())
          ? { status: 'stopped', stopReason }
          : { status: 'ready', elapsedMs: 0 },
      );
    }

    return {
      status: 'loading',
      elapsedMs: 0,
      stopReason: null,
      saveProgress: 0,
      savedProjectId: null,
      error: null,

      loadTake: () => offerTake('appExit'),

      async startTake(recorder) {
        if (get().status !== 'ready') {
          return;
        }
        set({ status: 'starting', error: null });
        try {
          await fileSystem.makeDirectory(outputDirectory);
          await recorder.startRecording({
            outputDirectory,
            onInterruption: () => get().stopTake('interruption'),
          });
          activeRecorder = recorder;
          set({ status: 'recording' });
          startClock();
        } catch (cause) {
          set({
            status: 'ready',
            error: toUserError(
              cause,
              'Recording couldn’t start',
              'Another app may be using the microphone, or storage may be full.',
            ),
          });
        }
      },

      async stopTake(stopReason) {
        if (get().status !== 'recording') {
          return;
        }
        clearInterval(clockTimer);
        set({ status: 'stopping' });
        try {
          await activeRecorder?.stopRecording();
        } catch (cause) {
          set({
            error: toUserError(
              cause,
              'Recording didn’t finish properly',
              'Storage may be full.',
            ),
          });
        }
        await offerTake(stopReason);
      },

      async saveTake() {
        const file = await findTakeFile();
        if (file === undefined || get().status !== 'stopped') {
          return;
        }
        set({ status: 'saving', saveProgress: 0, error: null });
        try {
          const project = await jobs.getState().importFile(file, {
            signal: new AbortController().signal,
            onProgress: saveProgress => set({ saveProgress }),
          });
          library.getState().editProject(project.id, {
            title: `Recording ${formatDateTime(project.createdAt)}`,
          });
          await fileSystem.removePath(outputDirectory);
          set({ status: 'saved', savedProjectId: project.id });
        } catch (cause) {
          set({
            status: 'stopped',
            error: toUserError(
              cause,
              'The take couldn’t be saved',
              'It is still here. Try again.',
            ),
          });
        }
      },

      async discardTake() {
        await get().stopTake('user');
        await fileSystem.removePath(outputDirectory);
        set({ status: 'ready', elapsedMs: 0, stopReason: null, error: null });
      },
    };
  });
}
