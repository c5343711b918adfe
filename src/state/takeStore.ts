import { createStore, type StoreApi } from 'zustand';
import { toUserError, type UserError } from '../domain/errors';
import { MAX_DURATION_MS, type Project } from '../domain/project';
import { createSerialQueue } from '../domain/serialQueue';
import { formatDateTime } from '../format/dates';
import { RECORDINGS_URI, resolveUri } from '../jobs/storage/projectFiles';
import { discardPath, listEntries } from '../jobs/storage/storedFiles';
import type { FileSystem } from '../services/fileSystem';
import type { Recorder } from '../services/recorder';
import type { JobState } from './jobStore';

const CLOCK_INTERVAL_MS = 200;

export type StopReason = 'user' | 'interruption' | 'durationLimit';

interface Take {
  status:
    | 'ready'
    | 'starting'
    | 'recording'
    | 'stopping'
    | 'stopped'
    | 'saving';
  /** Set once the take has stopped. */
  filePath: string | null;
  elapsedMs: number;
  /** Null for a take that the previous run of the app left unsaved. */
  stopReason: StopReason | null;
  saveProgress: number;
  error: UserError | null;
}

/**
 * One recording, from the first press of Record until it is a project or is discarded.
 * The asynchronous actions run one at a time, so a stop during the start still applies.
 */
export interface TakeState extends Take {
  startTake(recorder: Recorder): Promise<void>;
  stopTake(stopReason: StopReason): Promise<void>;
  /** Resolves to null, and keeps the take, if it could not be saved. */
  saveTake(): Promise<Project | null>;
  /** Rejects if the file cannot be deleted. */
  discardTake(): Promise<void>;
  clearError(): void;
}

const NO_TAKE: Take = {
  status: 'ready',
  filePath: null,
  elapsedMs: 0,
  stopReason: null,
  saveProgress: 0,
  error: null,
};

/** Resolves once a take that the previous run of the app left unsaved is loaded. */
export async function loadTakeStore(
  fileSystem: FileSystem,
  jobs: StoreApi<JobState>,
) {
  const outputDirectory = resolveUri(fileSystem, RECORDINGS_URI);
  const { runExclusively } = createSerialQueue();
  let activeRecorder: Recorder | undefined;
  let clockTimer: ReturnType<typeof setInterval> | undefined;

  const store = createStore<TakeState>(set => ({
    ...NO_TAKE,
    startTake: recorder => runExclusively(() => startTake(recorder)),
    stopTake: stopReason => runExclusively(() => stopTake(stopReason)),
    saveTake: () => runExclusively(saveTake),
    discardTake: () => runExclusively(discardTake),
    clearError: () => set({ error: null }),
  }));
  const { getState, setState } = store;

  function startClock(): void {
    const startedAt = Date.now();
    clockTimer = setInterval(() => {
      const elapsedMs = Math.min(Date.now() - startedAt, MAX_DURATION_MS);
      setState({ elapsedMs });
      if (elapsedMs === MAX_DURATION_MS) {
        getState().stopTake('durationLimit');
      }
    }, CLOCK_INTERVAL_MS);
  }

  /** Looks for a file whose path the recorder did not report. */
  async function recoverTake(stopReason: StopReason | null): Promise<void> {
    const entries = await listEntries(fileSystem, outputDirectory).catch(
      () => [],
    );
    const file = entries.find(({ sizeBytes }) => sizeBytes > 0);
    setState(
      file
        ? { status: 'stopped', filePath: file.path, stopReason }
        : { status: 'ready', elapsedMs: 0 },
    );
  }

  async function startTake(recorder: Recorder): Promise<void> {
    if (getState().status !== 'ready') {
      return;
    }
    setState({ status: 'starting', error: null });
    try {
      await fileSystem.makeDirectory(outputDirectory);
      await recorder.startRecording({
        outputDirectory,
        onInterruption: () => getState().stopTake('interruption'),
      });
      activeRecorder = recorder;
      setState({ status: 'recording' });
      startClock();
    } catch (cause) {
      setState({
        status: 'ready',
        error: toUserError(
          cause,
          'Recording couldn’t start',
          'Another app may be using the microphone, or storage may be full.',
        ),
      });
    }
  }

  async function stopTake(stopReason: StopReason): Promise<void> {
    if (getState().status !== 'recording' || activeRecorder === undefined) {
      return;
    }
    clearInterval(clockTimer);
    setState({ status: 'stopping' });
    try {
      const filePath = await activeRecorder.stopRecording();
      setState({ status: 'stopped', filePath, stopReason });
    } catch (cause) {
      setState({
        error: toUserError(
          cause,
          'Recording didn’t finish properly',
          'Storage may be full.',
        ),
      });
      await recoverTake(stopReason);
    }
  }

  async function saveTake(): Promise<Project | null> {
    const { filePath } = getState();
    if (filePath === null) {
      return null;
    }
    setState({ status: 'saving', saveProgress: 0, error: null });
    try {
      const project = await jobs.getState().importFile(
        { path: filePath, name: `Recording ${formatDateTime(Date.now())}` },
        {
          signal: new AbortController().signal,
          onProgress: saveProgress => setState({ saveProgress }),
        },
      );
      await discardPath(fileSystem, outputDirectory);
      setState(NO_TAKE);
      return project;
    } catch (cause) {
      setState({
        status: 'stopped',
        error: toUserError(
          cause,
          'The take couldn’t be saved',
          'It is still here. Try again.',
        ),
      });
      return null;
    }
  }

  async function discardTake(): Promise<void> {
    await stopTake('user');
    await fileSystem.removePath(outputDirectory);
    setState(NO_TAKE);
  }

  await recoverTake(null);
  return store;
}
