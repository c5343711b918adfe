import { difference, range } from 'es-toolkit';
import {
  createSine,
  detectAudibleKinds,
  encodeWav,
  measureToneLevel,
  seedDetailSplit,
  sliceSignal,
  TRACK_FREQUENCIES,
} from '../../dev/testing';
import { findOnsetTimesMs, measureFrequency } from '../../dev/testing/audio';
import { openSeparatedPlayback } from '../../dev/testing/playback';
import { convertFramesToMs } from '../audio/pcm';
import { NO_CHORD } from '../domain/chords';
import { DETAIL_TRACK_KINDS } from '../domain/tracks';
import { resolveUri } from '../jobs/storage/projectFiles';

/** Solos the bass, and replaces it with a 200 ms note of its frequency at each of `timesMs`. */
async function soloBassNotes(
  { services, stores, findTrack, editTrack },
  timesMs,
) {
  const { fileSystem } = services;
  const { id, durationMs } = stores.project.getState().getProject();
  const notes = createSine({
    frequency: TRACK_FREQUENCIES.bass,
    durationMs,
  }).map((sample, frame) => {
    const frameMs = convertFramesToMs(frame);
    return timesMs.some(timeMs => frameMs >= timeMs && frameMs < timeMs + 200)
      ? sample
      : 0;
  });
  await fileSystem.writeFile(
    resolveUri(fileSystem, findTrack('bass').fileUri),
    encodeWav([notes, notes]),
  );
  await stores.project.getState().openProject(id);
  editTrack('bass', { solo: true });
}

function activateLoop({ stores, projectId, editProject }, fields) {
  const loop = {
    id: 'loop',
    projectId,
    name: 'Solo',
    speedOverride: null,
    sortIndex: 0,
    ...fields,
  };
  stores.project.getState().setLoops([loop]);
  editProject({ activeLoopId: loop.id, loopEnabled: true });
}

/** Returns the intervals between onsets, to the nearest 100 ms. */
function measureOnsetIntervalsMs(output) {
  const timesMs = findOnsetTimesMs(output);
  return timesMs
    .slice(1)
    .map((timeMs, index) => Math.round((timeMs - timesMs[index]) / 100) * 100);
}

test('offline, with the bass soloed at 0.5×, only the bass is heard, at half speed', async () => {
  const playback = await openSeparatedPlayback();
  playback.services.modelHost.mode = 'offline';
  await soloBassNotes(playback, range(500, 3000, 500));
  playback.getPlayback().play();
  await playback.renderOutput(200);

  playback.editProject({ speed: 0.5 });
  const output = await playback.renderOutput(4000);

  expect(detectAudibleKinds(output)).toEqual(['bass']);
  expect(measureOnsetIntervalsMs(output)).toEqual([1000, 1000, 1000]);
});

test('with the drums muted, soloing vocals and drums plays both and nothing else', async () => {
  const { getPlayback, editTrack, renderOutput } =
    await openSeparatedPlayback();
  editTrack('drums', { muted: true });
  getPlayback().play();
  await renderOutput(500);

  editTrack('vocals', { solo: true });
  editTrack('drums', { solo: true });
  await renderOutput(200);

  expect(detectAudibleKinds(await renderOutput(500))).toEqual([
    'vocals',
    'drums',
  ]);
});

test('a saved 8 s loop plays repeatedly', async () => {
  const playback = await openSeparatedPlayback({ durationMs: 10000 });
  await soloBassNotes(playback, [500, 2000, 9500]);
  activateLoop(playback, { startMs: 1000, endMs: 9000 });

  playback.getPlayback().play();

  expect(measureOnsetIntervalsMs(await playback.renderOutput(26000))).toEqual([
    8000, 8000, 8000,
  ]);
});

test('a pitch of +3 raises a 120 BPM song by three semitones and keeps its tempo and duration', async () => {
  const playback = await openSeparatedPlayback({ durationMs: 3000 });
  await soloBassNotes(playback, range(0, 3000, 500));
  playback.getPlayback().play();

  playback.editProject({ pitchSemitones: 3 });
  const output = await playback.renderOutput(3000);
  const wasPlayingAtEnd = playback.getPlayback().isPlaying;
  await playback.renderOutput(150);

  expect(measureFrequency(sliceSignal(output, 600, 740))).toBeCloseTo(
    TRACK_FREQUENCIES.bass * 2 ** (3 / 12),
    0,
  );
  expect(measureOnsetIntervalsMs(output)).toEqual([500, 500, 500, 500, 500]);
  expect([wasPlayingAtEnd, playback.getPlayback().isPlaying]).toEqual([
    true,
    false,
  ]);
});

test('a track plays at its volume', async () => {
  const { getPlayback, editTrack, renderOutput } =
    await openSeparatedPlayback();
  editTrack('piano', { volume: 1.5 });
  getPlayback().play();
  await renderOutput(200);

  const output = await renderOutput(500);

  expect(measureToneLevel(output, TRACK_FREQUENCIES.piano)).toBeCloseTo(
    0.15,
    3,
  );
  expect(measureToneLevel(output, TRACK_FREQUENCIES.bass)).toBeCloseTo(0.1, 3);
});

test('detail tracks play in place of their parent while they are shown', async () => {
  const playback = await openSeparatedPlayback();
  const renderGuitarKinds = async () =>
    detectAudibleKinds(
      sliceSignal(await playback.renderOutput(700), 200, 700),
    ).filter(kind => kind.includes('guitar'));
  playback.getPlayback().play();
  await playback.renderOutput(200);

  await seedDetailSplit(playback.services, playback.findTrack('guitar'));
  await playback.stores.project.getState().reloadResults(playback.projectId);
  playback.editTrack('guitar', { showDetail: true });
  const detailKinds = await renderGuitarKinds();
  playback.editTrack('guitar', { showDetail: false });

  expect(detailKinds).toEqual(['lead_guitar', 'acoustic_guitar']);
  expect(await renderGuitarKinds()).toEqual(['guitar']);
});

test('playback crossfades from the base tracks to the tracks of every detail split', async () => {
  const playback = await openSeparatedPlayback();
  const parentKinds = Object.keys(DETAIL_TRACK_KINDS);
  for (const kind of parentKinds) {
    await seedDetailSplit(playback.services, playback.findTrack(kind));
  }
  await playback.stores.project.getState().reloadResults(playback.projectId);
  playback.getPlayback().play();
  await playback.renderOutput(200);

  parentKinds.forEach(kind => playback.editTrack(kind, { showDetail: true }));

  const output = sliceSignal(await playback.renderOutput(700), 200, 700);
  expect(detectAudibleKinds(output)).toEqual(
    difference(Object.keys(TRACK_FREQUENCIES), parentKinds),
  );
});

test.each([null, { startMs: 200, endMs: 200 }])(
  'looping with the selection %j repeats the whole song',
  async selection => {
    const { getPlayback, renderOutput } = await openSeparatedPlayback({
      durationMs: 1000,
      loopEnabled: true,
      selection,
    });

    getPlayback().play();
    await renderOutput(2570);

    expect(getPlayback().isPlaying).toBe(true);
    expect(getPlayback().getPositionMs()).toBe(500);
  },
);

test('the speed override of a loop applies only while looping is on', async () => {
  const playback = await openSeparatedPlayback({ speed: 0.75 });

  activateLoop(playback, { startMs: 0, endMs: 1000, speedOverride: 0.3 });
  const loopingState = playback.getPlayback();
  playback.editProject({ loopEnabled: false });

  expect(loopingState).toMatchObject({ speed: 0.3, rate: 38 / 128 });
  expect(playback.getPlayback()).toMatchObject({ speed: 0.75, rate: 0.75 });
});

test('the click follows the detected beats', async () => {
  const playback = await openSeparatedPlayback();
  const { stores, projectId } = playback;
  const beats = [300, 800, 1400, 2100].map((timeMs, index) => ({
    ...NO_CHORD,
    timeMs,
    beatInBar: index + 1,
  }));
  await stores.context.repository.saveAnalysis(projectId, { key: null, beats });
  await stores.project.getState().reloadResults(projectId);
  playback.editTrack('bass', { solo: true, volume: 0 });

  playback.editProject({ clickEnabled: true });
  playback.getPlayback().play();

  expect(measureOnsetIntervalsMs(await playback.renderOutput(3000))).toEqual([
    500, 600, 700,
  ]);
});

describe('the speed trainer', () => {
  let playback;

  beforeEach(async () => {
    playback = await openSeparatedPlayback({
      selection: { startMs: 1000, endMs: 1600 },
      speedTrainer: {
        startSpeed: 0.5,
        targetSpeed: 1,
        speedStep: 0.25,
        repeatsPerStep: 2,
      },
    });
    await soloBassNotes(playback, [1050]);
    playback.getPlayback().startTrainer();
  });

  test('plays the loop faster after each set of repeats, up to the target', async () => {
    const output = await playback.renderOutput(6200);

    expect(measureOnsetIntervalsMs(output)).toEqual([
      1200, 1200, 800, 800, 600, 600, 600,
    ]);
    expect(playback.getPlayback()).toMatchObject({
      speed: 1,
      trainerRepeatCount: 7,
    });
  });

  test('keeps its count across a pause', async () => {
    await playback.renderOutput(2800);

    playback.getPlayback().pause();
    playback.getPlayback().play();
    await playback.renderOutput(900);

    expect(playback.getPlayback()).toMatchObject({
      speed: 0.75,
      trainerRepeatCount: 3,
    });
  });

  test('returns to the speed of the project when it is stopped', () => {
    playback.getPlayback().stopTrainer();

    expect(playback.getPlayback()).toMatchObject({
      isPlaying: true,
      speed: 1,
      trainerRepeatCount: null,
    });
  });

  test.each([{ speed: 0.9 }, { loopEnabled: false }])(
    'ends on the edit %j',
    changes => {
      playback.editProject(changes);

      expect(playback.getPlayback().trainerRepeatCount).toBeNull();
    },
  );
});
