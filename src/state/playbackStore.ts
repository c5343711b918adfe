import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Services } from '../services';
import { findProject } from './libraryStore';
import { createNowPlayingPublisher } from './playback/nowPlaying';
import {
  createProjectPlayback,
  type PlaybackDependencies,
  type PlaybackStatus,
  type ProjectPlayback,
} from './playback/projectPlayback';

const SKIP_BACK_MS = 5000;

/**
 * The transport of the open project. The mix, loop, speed, pitch and click follow the
 * project store. Every action does nothing while no project is open.
 */
export interface PlaybackState extends PlaybackStatus {
  play(): void;
  pause(): void;
  /** Reads the audio clock, whereas `positionMs` is updated ten times a second. */
  getPositionMs(): number;
  seekTo(positionMs: number): void;
  /** Goes back 5 s, but not past the start of the loop that is playing. */
  skipBack(): void;
  /** Enables the loop and plays it from its start. Changing the speed or the loop ends it. */
  startTrainer(): void;
  stopTrainer(): void;
}

const UNLOADED_STATUS: PlaybackStatus = {
  isPlaying: false,
  positionMs: 0,
  isCountingIn: false,
  speed: 1,
  rate: 1,
  trainerRepeatCount: null,
  error: null,
};

export function createPlaybackStore(
  services: Services,
  stores: PlaybackDependencies,
) {
  const publishNowPlaying = createNowPlayingPublisher(services.mediaSession);
  let playback: ProjectPlayback | null = null;

  const store = createStore<PlaybackState>(() => ({
    ...UNLOADED_STATUS,
    play: () => playback?.play(),
    pause: () => playback?.pause(),
    getPositionMs: () => playback?.getPositionMs() ?? 0,
    seekTo: positionMs => playback?.seekTo(positionMs),
    skipBack: () => playback?.skipBy(-SKIP_BACK_MS),
    startTrainer: () => playback?.startTrainer(),
    stopTrainer: () => playback?.stopTrainer(),
  }));

  function findReadyProject() {
    const { projectId, status } = stores.project.getState();
    return status === 'ready'
      ? findProject(stores.library.getState(), projectId)
      : undefined;
  }

  function publishStatus(changes: Partial<PlaybackStatus>) {
    const state = { ...store.getState(), ...changes };
    if (!shallow(state, store.getState())) {
      store.setState(state);
    }
    publishNowPlaying(findReadyProject(), store.getState());
  }

  function followOpenProject() {
    const project = findReadyProject();
    if (playback !== null && playback.projectId !== project?.id) {
      // Disposal edits the library store, which calls this function again.
      const closedPlayback = playback;
      playback = null;
      closedPlayback.dispose();
      publishStatus(UNLOADED_STATUS);
    }
    if (playback === null && project !== undefined) {
      playback = createProjectPlayback(services, stores, publishStatus);
      publishStatus({ positionMs: project.playheadMs });
    }
    playback?.applyEdits();
  }

  stores.project.subscribe(followOpenProject);
  stores.library.subscribe(followOpenProject);

  const { play, pause, seekTo } = store.getState();
  services.mediaSession.registerHandlers({
    onPlay: play,
    onPause: pause,
    onSeek: seekTo,
    onSkip: offsetMs => playback?.skipBy(offsetMs),
  });
  return store;
}
