import { truncate } from 'node:fs/promises';
import {
  createJobControl,
  createTestServices,
  detectAudibleKinds,
  seedImportedProject,
  seedSeparatedProject,
  waitUntil,
} from '../../dev/testing';
import { measureMaxDifference, measurePeak } from '../../dev/testing/audio';
import {
  openPlayback,
  openSeparatedPlayback,
} from '../../dev/testing/playback';
import { BASE_TRACK_KINDS } from '../domain/tracks';
import { prepareMixture } from '../jobs/import/prepareMixture';
import { getMixtureUri, resolveUri } from '../jobs/storage/projectFiles';
import { separateTracks } from '../jobs/separation/separateTracks';

const readStoredPlayheadMs = async ({ stores, projectId }) =>
  (await stores.context.repository.getProject(projectId)).playheadMs;

async function startPlayback(fields) {
  const playback = await openSeparatedPlayback(fields);
  playback.getPlayback().play();
  await playback.renderOutput(570);
  return playback;
}

afterEach(() => jest.useRealTimers());

test('a project opens paused at its stored playhead and speed', async () => {
  const { getPlayback } = await openSeparatedPlayback({
    playheadMs: 1500,
    speed: 0.75,
  });

  expect(getPlayback()).toMatchObject({
    isPlaying: false,
    positionMs: 1500,
    speed: 0.75,
  });
});

test('skipping back moves the playhead by 5 s', async () => {
  const { getPlayback } = await openSeparatedPlayback({
    durationMs: 7000,
    playheadMs: 6500,
  });

  getPlayback().skipBack();

  expect(getPlayback().positionMs).toBe(1500);
});

test('the tracks replace the unseparated song without a break in the sound', async () => {
  const services = await createTestServices();
  const { id } = await seedImportedProject(services);
  const { stores, getPlayback, editTrack, renderOutput } = await openPlayback(
    services,
    id,
  );
  getPlayback().play();
  await renderOutput(100);
  // The seeded song repeats every 100 ms.
  const expected = await renderOutput(500);

  await separateTracks(stores.context, id, createJobControl());
  await stores.project.getState().reloadResults(id);
  const output = await renderOutput(500);
  editTrack('bass', { solo: true, volume: 0 });
  await renderOutput(200);

  expect(measureMaxDifference(output, expected)).toBeLessThan(0.001);
  expect(measurePeak(await renderOutput(100))).toBe(0);
});

describe('the playhead', () => {
  test('is stored within 1 s during playback, even while timers are stopped', async () => {
    const playback = await startPlayback({ durationMs: 6000 });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

    const lagsMs = [];
    for (let step = 0; step < 50; step++) {
      await playback.renderOutput(100);
      lagsMs.push(
        playback.getPlayback().getPositionMs() -
          (await readStoredPlayheadMs(playback)),
      );
    }

    expect(Math.max(...lagsMs)).toBeLessThan(1000);
  });

  test('is included when autosave is flushed', async () => {
    const playback = await startPlayback();

    await playback.stores.autosave.getState().flushEdits();

    expect(await readStoredPlayheadMs(playback)).toBe(
      playback.getPlayback().positionMs,
    );
  });

  test('does not notify the library store while it moves', async () => {
    const { stores, renderOutput } = await startPlayback();
    const listener = jest.fn();
    stores.library.subscribe(listener);

    await renderOutput(2000);

    expect(listener).not.toHaveBeenCalled();
  });

  test('is restored when the project is closed and opened again', async () => {
    const { stores, projectId, getPlayback } = await startPlayback();

    stores.project.getState().closeProject();
    await stores.project.getState().openProject(projectId);

    expect(getPlayback()).toMatchObject({ isPlaying: false, positionMs: 500 });
  });

  test('is restored after a seek and a kill', async () => {
    const playback = await openSeparatedPlayback();
    playback.getPlayback().seekTo(2500);
    await waitUntil(async () => (await readStoredPlayheadMs(playback)) > 0);

    const { getPlayback } = await openPlayback(
      await playback.services.restartApp(),
      playback.projectId,
    );

    expect(getPlayback().positionMs).toBe(2500);
  });
});

test.each([
  ['closing', ({ stores }) => stores.project.getState().closeProject()],
  [
    'deleting',
    ({ stores, projectId }) => stores.jobs.getState().deleteProject(projectId),
  ],
])(
  '%s the project stops playback and hides the lock-screen controls',
  async (_, runAction) => {
    const playback = await startPlayback();

    await runAction(playback);

    expect(measurePeak(await playback.renderOutput(500))).toBe(0);
    expect(playback.getPlayback()).toMatchObject({
      isPlaying: false,
      error: null,
    });
    expect(playback.services.mediaSession.nowPlaying).toBeNull();
  },
);

test('an interruption pauses playback', async () => {
  const { services, getPlayback } = await startPlayback();

  services.audioOutput.emitInterruption();

  expect(getPlayback()).toMatchObject({ isPlaying: false, positionMs: 500 });
});

describe('the lock screen', () => {
  test('shows nothing before the first playback', async () => {
    const { services } = await openSeparatedPlayback();

    expect(services.mediaSession.nowPlaying).toBeNull();
  });

  test('controls playback and shows the result', async () => {
    const { mediaSession } = (await startPlayback()).services;

    mediaSession.handlers.onPause();
    mediaSession.handlers.onSeek(2000);
    mediaSession.handlers.onSkip(-500);
    mediaSession.handlers.onPlay();

    expect(mediaSession.nowPlaying).toEqual({
      title: 'Test Song',
      durationMs: 3000,
      positionMs: 1500,
      rate: 1,
      isPlaying: true,
    });
  });

  test('is updated at each loop wrap, and not in between', async () => {
    const { services, renderOutput } = await startPlayback({
      loopEnabled: true,
      selection: { startMs: 0, endMs: 1000 },
    });
    const showNowPlaying = jest.spyOn(services.mediaSession, 'showNowPlaying');

    await renderOutput(3000);

    expect(showNowPlaying).toHaveBeenCalledTimes(3);
  });
});

describe('a damaged project', () => {
  async function openWithoutMixture() {
    const services = await createTestServices();
    const { id } = await seedImportedProject(services);
    await services.fileSystem.removePath(
      resolveUri(services.fileSystem, getMixtureUri(id)),
    );
    const playback = await openPlayback(services, id);
    await waitUntil(() => playback.getPlayback().error);
    return playback;
  }

  test('reports a truncated track on opening, and plays the others', async () => {
    const services = await createTestServices();
    const { project, tracks } = await seedSeparatedProject(services);
    await truncate(resolveUri(services.fileSystem, tracks[0].fileUri), 1000);

    const { getPlayback, renderOutput } = await openPlayback(
      services,
      project.id,
    );
    await waitUntil(() => getPlayback().error);
    getPlayback().play();

    expect(detectAudibleKinds(await renderOutput(1000))).toEqual(
      BASE_TRACK_KINDS.slice(1),
    );
    expect(getPlayback().error.message).toBe('The Vocals track can’t be read');
  });

  test('does not play when its only audio file is missing', async () => {
    const { getPlayback, renderOutput } = await openWithoutMixture();

    getPlayback().play();
    await renderOutput(100);

    expect(getPlayback().isPlaying).toBe(false);
    expect(getPlayback().error.message).toBe('This song can’t be read');
  });

  test('plays once the missing file is restored', async () => {
    const { stores, projectId, getPlayback, renderOutput } =
      await openWithoutMixture();
    await prepareMixture(stores.context, projectId, createJobControl().signal);

    getPlayback().play();

    expect(detectAudibleKinds(await renderOutput(1000))).toEqual(
      BASE_TRACK_KINDS,
    );
    expect(getPlayback().error).toBeNull();
  });

  test('stops with an error when a file disappears during playback', async () => {
    const { services, findTrack, getPlayback, renderOutput } =
      await startPlayback({ durationMs: 8000 });

    await services.fileSystem.removePath(
      resolveUri(services.fileSystem, findTrack('bass').fileUri),
    );
    await renderOutput(6000);

    expect(getPlayback().isPlaying).toBe(false);
    expect(getPlayback().error.message).toBe('Playback stopped');
  });
});
