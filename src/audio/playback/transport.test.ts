import { createNodeAudioOutput } from '../../../dev/node/audio/audioOutput';
import {
  concatenateSignals,
  createRamp,
  createSignalMix,
  createTestTransport,
  measureMaxStep,
  measurePeak,
} from '../../../dev/testing/audio';
import { createSine, sliceSignal } from '../../../dev/testing/signals';

const DURATION_MS = 10000;
const RAMP = createRamp(DURATION_MS);
const SINE = createSine({ frequency: 110, durationMs: DURATION_MS });
const MAX_SMOOTH_STEP = 1.5 * measureMaxStep(SINE);

let audioOutput;

beforeEach(() => {
  audioOutput = createNodeAudioOutput();
});

const renderOutput = async durationMs =>
  (await audioOutput.advanceTime(durationMs)).left;

async function startPlayback(signal, durationMs, settings) {
  const transport = createTestTransport(audioOutput, signal, settings);
  transport.play();
  await renderOutput(durationMs);
  return transport;
}

test('playback fades in at the position of a seek', async () => {
  const transport = await startPlayback(RAMP, 500);

  transport.seekTo(7000);
  const output = await renderOutput(100);

  expect(output.at(-1) * DURATION_MS).toBeCloseTo(7030, 0);
  expect(measureMaxStep(output)).toBeLessThan(0.005);
});

test('playback resumes where the pause was heard', async () => {
  const transport = await startPlayback(RAMP, 1000);
  const lastHeardMs = (await renderOutput(10)).at(-1) * DURATION_MS;

  transport.pause();
  const pausedOutput = await renderOutput(500);
  transport.play();
  const resumedOutput = await renderOutput(100);

  expect(measurePeak(pausedOutput)).toBe(0);
  expect(resumedOutput.at(-1) * DURATION_MS).toBeCloseTo(lastHeardMs + 30, 0);
});

test.each([
  [-100, 0],
  [99999, DURATION_MS],
])('a seek to %i ms is clamped to %i ms', (targetMs, expectedMs) => {
  const transport = createTestTransport(audioOutput, RAMP);

  transport.seekTo(targetMs);

  expect(transport.getPositionMs()).toBe(expectedMs);
});

test('the song plays up to its 6 ms fade-out, then stops at its start', async () => {
  const transport = await startPlayback(createRamp(300), 0);

  const output = await renderOutput(500);

  expect(measurePeak(output)).toBeCloseTo(294 / 300, 2);
  expect(transport.onChange.mock.lastCall).toMatchObject([
    { isPlaying: false, positionMs: 0 },
  ]);
});

test('playing from the end of the song starts it again', () => {
  const transport = createTestTransport(audioOutput, RAMP);
  transport.seekTo(DURATION_MS);

  transport.play();

  expect(transport.getPositionMs()).toBe(0);
});

test('progress is reported ten times a second', async () => {
  const transport = await startPlayback(RAMP, 2950);

  expect(transport.onProgress).toHaveBeenCalledTimes(30);
});

test.each([1000, 1007, 1014, 1021, 1028])(
  'a mute at %i ms is heard within 200 ms, without a click',
  async timeMs => {
    const transport = await startPlayback(SINE, timeMs);

    transport.changeSettings({ mix: createSignalMix(SINE, 0) });
    const output = await renderOutput(2500);

    expect(measurePeak(sliceSignal(output, 200, 2500))).toBe(0);
    expect(measureMaxStep(output)).toBeLessThan(MAX_SMOOTH_STEP);
  },
);

test('a fader dragged at 60 Hz causes no click and no gap', async () => {
  const transport = await startPlayback(SINE, 500);
  const [{ reader }] = createSignalMix(SINE).tracks;

  const outputs = [];
  for (let step = 0; step < 100; step++) {
    const tracks = [{ reader, gain: 1 - step / 200 }];
    transport.changeSettings({ mix: { tracks, clicks: [] } });
    outputs.push(await renderOutput(16));
  }

  expect(measureMaxStep(concatenateSignals(outputs))).toBeLessThan(
    MAX_SMOOTH_STEP,
  );
  expect(transport.getPositionMs()).toBeCloseTo(500 + 1600 - 70, -1);
});

test('a JS thread blocked for 1.5 s after a mix change causes no click and no gap', async () => {
  const transport = await startPlayback(SINE, 1000);

  transport.changeSettings({ mix: createSignalMix(SINE, 0.5) });
  const output = concatenateSignals([
    audioOutput.advanceTimeWithoutEvents(1500).left,
    await renderOutput(500),
  ]);

  expect(measureMaxStep(output)).toBeLessThan(MAX_SMOOTH_STEP);
  expect(transport.getPositionMs()).toBe(3000 - 70);
});

test('a mix change whose first read is slow is applied later, without a click', async () => {
  const transport = await startPlayback(SINE, 1000);
  const mix = createSignalMix(SINE, 0.5);
  const [{ reader }] = mix.tracks;
  const { readFrames } = reader;
  jest.spyOn(reader, 'readFrames').mockImplementationOnce((...range) => {
    audioOutput.advanceTimeWithoutEvents(300);
    return readFrames(...range);
  });

  transport.changeSettings({ mix });
  const output = sliceSignal(await renderOutput(500), 50, 500);

  expect(measureMaxStep(output)).toBeLessThan(MAX_SMOOTH_STEP);
  expect(measurePeak(sliceSignal(output, 200, 450))).toBeCloseTo(0.25, 2);
  expect(transport.onError).not.toHaveBeenCalled();
});

describe('a failed read', () => {
  const error = new Error('read failed');
  let transport;
  let readFrames;

  beforeEach(async () => {
    const mix = createSignalMix(SINE);
    readFrames = jest.spyOn(mix.tracks[0].reader, 'readFrames');
    transport = await startPlayback(SINE, 1000, { mix });
  });

  test('is not heard if a retry succeeds in time', async () => {
    readFrames.mockRejectedValue(error);
    await renderOutput(500);
    readFrames.mockRestore();

    await renderOutput(3000);

    expect(transport.getPositionMs()).toBe(4500 - 70);
    expect(transport.onError).not.toHaveBeenCalled();
  });

  test('pauses and is reported once if it persists', async () => {
    readFrames.mockRejectedValue(error);

    await renderOutput(3000);

    expect(transport.onError.mock.calls).toEqual([[error]]);
    expect(transport.onChange.mock.lastCall).toMatchObject([
      { isPlaying: false },
    ]);
  });
});
