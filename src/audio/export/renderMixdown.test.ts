import { range } from 'es-toolkit';
import { createNodeAudioServices } from '../../../dev/node/audio';
import { createNodeFileSystem } from '../../../dev/node/fileSystem';
import {
  createSignalMix,
  findOnsetTimesMs,
  measureFrequency,
  measureMaxStep,
  measurePeak,
} from '../../../dev/testing/audio';
import { createTestDirectory } from '../../../dev/testing/cleanup';
import {
  createSine,
  readWavChannel,
  sliceSignal,
} from '../../../dev/testing/signals';
import { convertFramesToMs, convertMsToFrames } from '../pcm';
import { createWavWriter } from '../wav';
import { renderMixdown } from './renderMixdown';

/** Spans three segments. */
const DURATION_MS = 45000;
const SINE = createSine({ frequency: 223, durationMs: DURATION_MS });

async function renderSignal(signal, stretch) {
  const fileSystem = await createNodeFileSystem(await createTestDirectory());
  const path = `${fileSystem.cacheDirectory}/mix.wav`;
  const { offlineStretcher } = createNodeAudioServices();
  const stretchAudio = jest.spyOn(offlineStretcher, 'stretchAudio');
  const progressValues = [];

  await renderMixdown(
    await createWavWriter(fileSystem, path),
    offlineStretcher,
    {
      mix: createSignalMix(signal),
      range: { startFrame: 0, endFrame: signal.length },
      stretch,
      signal: new AbortController().signal,
      yieldThread: async () => {},
      onProgress: progress => progressValues.push(progress),
    },
  );
  return {
    output: await readWavChannel(fileSystem, path),
    stretchAudio,
    progressValues,
  };
}

test.each([
  [0.65, 0],
  [1, 3],
  [1.5, -2],
])(
  'at speed %f and pitch %i, a tone has the exact length and pitch, and seamless joins',
  async (speed, pitchSemitones) => {
    const { output } = await renderSignal(SINE, { speed, pitchSemitones });

    const body = sliceSignal(output, 100, DURATION_MS / speed - 100);
    const windowPeaks = range(0, body.length - 300, 300).map(frame =>
      measurePeak(body.subarray(frame, frame + 300)),
    );
    expect(output).toHaveLength(Math.round(SINE.length / speed));
    expect(measureFrequency(body)).toBeCloseTo(
      223 * 2 ** (pitchSemitones / 12),
      0,
    );
    expect(Math.min(...windowPeaks)).toBeGreaterThan(0.49);
    expect(measureMaxStep(body)).toBeLessThan(1.3 * measureMaxStep(SINE));
  },
);

test('notes stay on time across the segments', async () => {
  const notes = SINE.map((sample, frame) =>
    convertFramesToMs(frame) % 5000 > 4500 ? sample : 0,
  );

  const { output } = await renderSignal(notes, {
    speed: 0.5,
    pitchSemitones: 0,
  });

  const expectedTimesMs = range(9000, 90000, 10000);
  expect(findOnsetTimesMs(output)).toEqual(
    expectedTimesMs.map(timeMs => expect.closeTo(timeMs, -2)),
  );
});

test('the stretcher renders about a minute at a time at the lowest speed', async () => {
  const { stretchAudio } = await renderSignal(sliceSignal(SINE, 0, 18000), {
    speed: 0.25,
    pitchSemitones: 0,
  });

  const inputFrameCounts = stretchAudio.mock.calls.map(
    ([input]) => input.left.length,
  );
  expect(Math.max(...inputFrameCounts) / 0.25).toBeLessThan(
    convertMsToFrames(65000),
  );
});

test.each([1, 1.5])(
  'progress rises to 1 in small steps at speed %f',
  async speed => {
    const { progressValues } = await renderSignal(SINE, {
      speed,
      pitchSemitones: 0,
    });

    const steps = progressValues.map(
      (value, index) => value - (progressValues[index - 1] ?? 0),
    );
    expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...steps)).toBeLessThan(0.02);
    expect(progressValues.at(-1)).toBe(1);
  },
);
