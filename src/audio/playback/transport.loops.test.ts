import { range } from 'es-toolkit';
import { createNodeAudioOutput } from '../../../dev/node/audio/audioOutput';
import {
  createRamp,
  createTestTransport,
  findOnsetTimesMs,
  measureMaxDifference,
  measureMaxStep,
} from '../../../dev/testing/audio';
import { createSine, sliceSignal } from '../../../dev/testing/signals';
import { convertMsToFrames, convertRangeToFrames } from '../pcm';
import { quantizeRate } from './rate';

const DURATION_MS = 10000;
const LATENCY_MS = 70;
const RAMP = createRamp(DURATION_MS);
const SINE = createSine({ frequency: 110, durationMs: DURATION_MS });

let audioOutput;

beforeEach(() => {
  audioOutput = createNodeAudioOutput();
});

const createLoop = (startMs, endMs) => convertRangeToFrames({ startMs, endMs });
const renderOutput = async durationMs =>
  (await audioOutput.advanceTime(durationMs)).left;

/** Renders the ramp, and returns the position in the song of the last sample. */
const renderHeardPositionMs = async durationMs =>
  (await renderOutput(durationMs)).at(-1) * DURATION_MS;

function startPlayback(signal, positionMs, settings) {
  const transport = createTestTransport(audioOutput, signal, settings);
  transport.seekTo(positionMs);
  transport.play();
  return transport;
}

test('repeat 500 equals repeat 1 sample for sample', async () => {
  const transport = startPlayback(SINE, 1003, { loop: createLoop(1003, 1263) });
  await renderOutput(LATENCY_MS + 260);

  const firstRepeat = await renderOutput(260);
  await renderOutput(498 * 260);
  const lastRepeat = await renderOutput(260);

  expect(measureMaxDifference(lastRepeat, firstRepeat)).toBe(0);
  expect(
    measureMaxDifference(
      sliceSignal(lastRepeat, 10, 260),
      sliceSignal(SINE, 1013, 1263),
    ),
  ).toBeLessThan(1e-4);
  expect(transport.onRepeat).toHaveBeenCalledTimes(500);
});

test('a wrap between opposite peaks has no click', async () => {
  startPlayback(SINE, 1002, { loop: createLoop(1002, 1252) });

  const output = await renderOutput(2000);

  expect(measureMaxStep(output)).toBeLessThan(1.5 * measureMaxStep(SINE));
});

test('a wrap at the end of a song that ends on a peak has no click', async () => {
  startPlayback(sliceSignal(SINE, 0, 502), 0, { loop: createLoop(0, 502) });

  const output = await renderOutput(2000);

  expect(measureMaxStep(output)).toBeLessThan(1.5 * measureMaxStep(SINE));
});

test('a wrap has no gap or dip', async () => {
  const constant = new Float32Array(SINE.length).fill(0.5);
  startPlayback(constant, 1000, { loop: createLoop(1000, 1250) });
  await renderOutput(100);

  expect(measureMaxDifference(await renderOutput(2000), constant)).toBe(0);
});

test.each([0.25, 0.3, 0.5, 0.85, 1, 1.5])(
  'the playhead follows what is heard across wraps at speed %f',
  async speed => {
    const transport = startPlayback(RAMP, 2000, {
      loop: createLoop(2000, 2600),
      rate: quantizeRate(speed),
    });

    const errorsMs = [];
    while (transport.onRepeat.mock.calls.length < 3) {
      const heardMs = await renderHeardPositionMs(23);
      const playheadMs = transport.getPositionMs();
      // Near the wrap, the stretcher blends both ends of the ramp.
      if (playheadMs > 2030 && playheadMs < 2570) {
        errorsMs.push(Math.abs(playheadMs - heardMs));
      }
    }

    expect(errorsMs.length).toBeGreaterThan(40);
    expect(Math.max(...errorsMs)).toBeLessThan(25);
  },
);

test('setting B at the playhead returns to A without a gap', async () => {
  const transport = startPlayback(RAMP, 5000);
  await renderOutput(1000);

  transport.changeSettings({
    loop: createLoop(5000, transport.getPositionMs()),
  });
  const output = await renderOutput(200);

  expect(output.at(-1) * DURATION_MS).toBeLessThan(5200);
  expect(Math.min(...output) * DURATION_MS).toBeGreaterThanOrEqual(5000);
  expect(transport.onRepeat).not.toHaveBeenCalled();
});

test('a new loop around the playhead does not move it', async () => {
  const transport = startPlayback(RAMP, 5000);
  await renderOutput(LATENCY_MS);

  transport.changeSettings({ loop: createLoop(4000, 7000) });

  expect(await renderHeardPositionMs(1000)).toBeCloseTo(6000, 0);
});

test('a new loop elsewhere moves a paused playhead to its start', () => {
  const transport = createTestTransport(audioOutput, RAMP);

  transport.changeSettings({ loop: createLoop(4000, 7000) });

  expect(transport.getPositionMs()).toBe(4000);
});

test('turning the loop off cancels the wraps that are already queued', async () => {
  const transport = startPlayback(RAMP, 1000, { loop: createLoop(1000, 2000) });
  await renderOutput(LATENCY_MS + 700);

  transport.changeSettings({ loop: null });

  expect(await renderHeardPositionMs(1000)).toBeCloseTo(2700, 0);
});

test('a seek before the loop plays into it', async () => {
  startPlayback(RAMP, 3000, { loop: createLoop(4000, 5000) });

  expect(await renderHeardPositionMs(LATENCY_MS + 500)).toBeCloseTo(3500, 0);
  expect(await renderHeardPositionMs(1700)).toBeCloseTo(4200, 0);
});

test('a seek after the loop plays to the end of the song, then returns to it', async () => {
  startPlayback(RAMP, 9000, { loop: createLoop(4000, 5000) });

  expect(await renderHeardPositionMs(LATENCY_MS + 500)).toBeCloseTo(9500, 0);
  expect(await renderHeardPositionMs(700)).toBeCloseTo(4200, 0);
});

test('a backward skip stops at the start of the loop', () => {
  const transport = startPlayback(RAMP, 7000, { loop: createLoop(6000, 8000) });

  transport.skipBy(-5000);

  expect(transport.getPositionMs()).toBe(6000);
});

describe('the count-in', () => {
  const beats = range(0, DURATION_MS, 500).map(timeMs => ({
    frame: convertMsToFrames(timeMs),
    isAccented: timeMs % 2000 === 0,
  }));
  const loop = createLoop(4000, 5000);
  // The song is silent but for a short pulse at the start of the loop.
  const song = new Float32Array(RAMP.length).fill(
    0.9,
    loop.startFrame,
    loop.startFrame + 1000,
  );

  /** Rounds to 4 ms, since a sound after a crossfade crosses the threshold slightly later. */
  async function renderOnsetTimesMs(durationMs) {
    await renderOutput(LATENCY_MS);
    return findOnsetTimesMs(await renderOutput(durationMs)).map(
      timeMs => Math.round(timeMs / 4) * 4,
    );
  }

  test('plays one bar before the song, and not before a repeat', async () => {
    startPlayback(song, 4000, { beats, loop, countInMode: 'start' });

    expect(await renderOnsetTimesMs(4500)).toEqual([
      0, 500, 1000, 1500, 2000, 3000, 4000,
    ]);
  });

  test('can play before every repeat', async () => {
    startPlayback(song, 4000, { beats, loop, countInMode: 'everyRepeat' });

    expect(await renderOnsetTimesMs(5500)).toEqual([
      0, 500, 1000, 1500, 2000, 3000, 3500, 4000, 4500, 5000,
    ]);
  });

  test('holds the playhead at the entry', async () => {
    const transport = startPlayback(song, 4000, {
      beats,
      countInMode: 'start',
    });

    await renderOutput(1500);

    expect(transport.onProgress).toHaveBeenLastCalledWith({
      isPlaying: true,
      isCountingIn: true,
      positionMs: 4000,
    });
  });

  test('does not play after a seek during the song', async () => {
    const transport = startPlayback(song, 0, { beats, countInMode: 'start' });
    await renderOutput(2500);

    transport.seekTo(3900);

    expect(await renderOnsetTimesMs(2000)).toEqual([100]);
  });
});
