import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import {
  createTransport,
  type Transport,
  type TransportStatus,
} from '../../audio/playback/transport';
import { toUserError, type UserError } from '../../domain/errors';
import { getEffectiveSpeed, getValidLoopRange } from '../../domain/loops';
import { getTrainerSpeed } from '../../domain/speedTrainer';
import type { Services } from '../../services';
import type { AutosaveState } from '../autosaveStore';
import type { LibraryState } from '../libraryStore';
import type { OpenProjectState } from '../projectStore';
import { createMixLoader } from './mixLoader';
import { createPlayheadSaver } from './playheadSaver';
import { createSettingsSelector } from './settingsSelector';

export interface PlaybackDependencies {
  library: StoreApi<LibraryState>;
  project: StoreApi<OpenProjectState>;
  autosave: StoreApi<AutosaveState>;
}

export interface PlaybackStatus extends TransportStatus {
  /** The speed in effect: the trainer's, else the loop's override, else the project's. */
  speed: number;
  /** `speed` as the audio output plays it, within 1.1%. */
  rate: number;
  /** The repeats completed since the speed trainer started. Null while it is off. */
  trainerRepeatCount: number | null;
  /** Why playback stopped, or which audio file is unreadable. The other tracks still play. */
  error: UserError | null;
}

export interface ProjectPlayback extends Omit<Transport, 'updateSettings'> {
  projectId: string;
  /** Applies the current state of the project and library stores. */
  applyEdits(): void;
  startTrainer(): void;
  stopTrainer(): void;
  /** Pauses and stores the playhead. No status is published afterwards. */
  dispose(): void;
}

/** Plays the project that is open in `stores.project`. */
export function createProjectPlayback(
  { audioOutput, fileSystem }: Services,
  stores: PlaybackDependencies,
  publishStatus: (changes: Partial<PlaybackStatus>) => void,
): ProjectPlayback {
  const getContent = stores.project.getState;
  const { getProject, editProject } = getContent();
  const { id: projectId, playheadMs } = getProject();

  let trainer: { repeatCount: number; conditions: unknown[] } | null = null;
  let playbackError: UserError | null = null;
  let isDisposed = false;

  const playheadSaver = createPlayheadSaver(stores, projectId);
  const mixLoader = createMixLoader(fileSystem, handleOpenSettled);
  const selectSettings = createSettingsSelector(mixLoader);
  let settings = selectSettings(getProject(), getContent(), getSpeed());

  const transport = createTransport(audioOutput, {
    settings,
    positionMs: playheadMs,
    onChange(status) {
      publishStatus(status);
      playheadSaver.commitPosition(status.positionMs);
    },
    onProgress(status) {
      publishStatus(status);
      playheadSaver.saveProgress(status.positionMs);
    },
    onRepeat() {
      if (trainer !== null) {
        trainer.repeatCount++;
        applyEdits();
      }
    },
    onError(error) {
      playbackError = toUserError(
        error,
        'Playback stopped',
        'The audio couldn’t be played. Tap Play to try again.',
      );
      applyEdits();
    },
  });

  function getSpeed(): number {
    return trainer === null
      ? getEffectiveSpeed(getProject(), getContent().loops)
      : getTrainerSpeed(getProject().speedTrainer, trainer.repeatCount);
  }

  /** The trainer stops when the user changes one of these values. */
  function getTrainerConditions(): unknown[] {
    const project = getProject();
    const loopSpeed = getEffectiveSpeed(project, getContent().loops);
    return [
      project.loopEnabled,
      project.activeLoopId,
      project.speed,
      loopSpeed,
    ];
  }

  function applyEdits() {
    if (trainer && !shallow(trainer.conditions, getTrainerConditions())) {
      trainer = null;
    }
    const speed = getSpeed();
    const newSettings = selectSettings(getProject(), getContent(), speed);
    if (!shallow(newSettings, settings)) {
      settings = newSettings;
      transport.updateSettings(settings);
    }
    publishStatus({
      speed,
      rate: settings.rate,
      trainerRepeatCount: trainer?.repeatCount ?? null,
      error: playbackError ?? mixLoader.getError(),
    });
  }

  function handleOpenSettled() {
    if (isDisposed) {
      return;
    }
    if (!mixLoader.hasReadableInput()) {
      transport.pause();
    }
    applyEdits();
  }

  function play() {
    playbackError = null;
    applyEdits();
    mixLoader.retryFailedInputs();
    transport.play();
  }

  return {
    projectId,
    applyEdits,
    play,
    pause: transport.pause,
    getPositionMs: transport.getPositionMs,
    seekTo: transport.seekTo,
    skipBy: transport.skipBy,

    startTrainer() {
      transport.pause();
      editProject({ loopEnabled: true });
      const range = getValidLoopRange(getProject(), getContent().loops);
      transport.seekTo(range?.startMs ?? 0);
      trainer = { repeatCount: 0, conditions: getTrainerConditions() };
      play();
    },

    stopTrainer() {
      trainer = null;
      applyEdits();
    },

    dispose() {
      transport.pause();
      audioOutput.releaseSession();
      isDisposed = true;
    },
  };
}
