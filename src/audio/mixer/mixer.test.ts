import { range, sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  concatenateSignals,
  createSignalMix,
  createSignalReader,
  findOnsetTimesMs,
  measureFrequency,
  measureMaxDifference,
  measureMaxStep,
  measurePeak,
} from '../../../dev/testing/audio';
import {
  createSine,
  measureToneLevel,
  sliceSignal,
} from '../../../dev/testing/signals';
import { MAX_VOLUME } from '../../domain/mix';
import { convertMsToFrames, INT16_FULL_SCALE, quantizeSamples } from '../pcm';
import { CROSSFADE_FRAME_COUNT, renderBlock } from './mixer';

const BLOCK_FRAME_COUNT = 1000;

/** Returns the left channel of consecutive blocks. */
async function renderRequests(requests) {
  const channels = [];
  let previous;
  for (const request of requests) {
    const block = await renderBlock(
      { frameCount: BLOCK_FRAME_COUNT, ...request },
      previous,
    );
    channels.push(block.samples.left);
    previous = block.state;
  }
  return concatenateSignals(channels);
}

function renderMix(mix, durationMs) {
  const startFrames = range(
    0,
    convertMsToFrames(durationMs),
    BLOCK_FRAME_COUNT,
  );
  return renderRequests(startFrames.map(startFrame => ({ mix, startFrame })));
}

const createConstant = value => new Float32Array(5000).fill(value);

test.each([1, 2, 3, 6, 7, 13])(
  '%i tracks sum with their gains in each channel',
  async trackCount => {
    const gains = range(trackCount).map(index => (index + 1) / 10);
    const reader = createSignalReader(
      createConstant(1 / 16),
      createConstant(-1 / 32),
    );
    const mix = { tracks: gains.map(gain => ({ reader, gain })), clicks: [] };

    const { samples } = await renderBlock({
      mix,
      startFrame: 0,
      frameCount: 10,
    });

    expect(samples.left[5]).toBeCloseTo(sum(gains) / 16, 6);
    expect(samples.right[5]).toBeCloseTo(-sum(gains) / 32, 6);
  },
);

test('up to 13 different tracks sum exactly at any whole percentages', () => {
  // The samples are small enough to leave the limiter inactive.
  const trackArbitrary = fc.record({
    sample: fc.integer({ min: -1600, max: 1600 }),
    percent: fc.nat(150),
  });

  return fc.assert(
    fc.asyncProperty(
      fc.array(trackArbitrary, { maxLength: 13, size: 'max' }),
      async inputs => {
        const tracks = inputs.map(({ sample, percent }) => ({
          reader: createSignalReader(createConstant(sample / INT16_FULL_SCALE)),
          gain: percent / 100,
        }));
        const weightedSum = sumBy(
          inputs,
          ({ sample, percent }) => sample * percent,
        );

        const [output] = await renderMix({ tracks, clicks: [] }, 1);

        expect(output).toBe(Math.fround(weightedSum / 100 / INT16_FULL_SCALE));
      },
    ),
  );
});

test('13 full-scale tracks at the highest volume do not overflow', async () => {
  const track = {
    reader: createSignalReader(createConstant(-1)),
    gain: MAX_VOLUME,
  };

  const [output] = await renderMix(
    { tracks: Array(13).fill(track), clicks: [] },
    1,
  );

  expect(output).toBe(-1);
});

test('more than 13 audible tracks are refused', async () => {
  const track = { reader: createSignalReader(createConstant(0)), gain: 1 };

  await expect(
    renderMix({ tracks: Array(14).fill(track), clicks: [] }, 1),
  ).rejects.toThrow('tracks has 14 audible entries, expected at most 13');
});

test('a track with gain 0 is not read', async () => {
  const reader = { readFrames: jest.fn() };

  await renderMix({ tracks: [{ reader, gain: 0 }], clicks: [] }, 100);

  expect(reader.readFrames).not.toHaveBeenCalled();
});

test('a gain change is a ramp that reaches the new gain', async () => {
  const signal = createConstant(0.5);

  const output = await renderRequests([
    { mix: createSignalMix(signal, 1), startFrame: 0 },
    { mix: createSignalMix(signal, 0), startFrame: BLOCK_FRAME_COUNT },
  ]);

  expect(measureMaxStep(output)).toBeCloseTo(0.5 / CROSSFADE_FRAME_COUNT, 5);
  expect(output[BLOCK_FRAME_COUNT + CROSSFADE_FRAME_COUNT]).toBe(0);
});

test('a jump between opposite peaks is a crossfade', async () => {
  const mix = createSignalMix(createConstant(0.5).fill(-0.5, 2000));

  const output = await renderRequests([
    { mix, startFrame: 3000 },
    { mix, startFrame: 0 },
  ]);

  expect(measureMaxStep(output)).toBeCloseTo(1 / CROSSFADE_FRAME_COUNT, 5);
});

describe('the limiter', () => {
  test('leaves a full-scale signal at unity gain unchanged', async () => {
    const mix = createSignalMix(createSine({ amplitude: 1.2 }));

    const { samples } = await renderBlock({
      mix,
      startFrame: 0,
      frameCount: 2000,
    });

    expect(quantizeSamples(samples)).toEqual(
      await mix.tracks[0].reader.readFrames(0, 2000),
    );
  });

  test('attenuates an overloaded bass note with under 1% distortion', async () => {
    const sine = createSine({ frequency: 100, amplitude: 0.9 });

    const output = await renderMix(createSignalMix(sine, 1.5), 900);

    expect(measureToneLevel(output, 100)).toBeCloseTo(1, 1);
    expect(measureToneLevel(output, 300)).toBeLessThan(0.01);
  });

  test('lowers the gain smoothly before a peak at the start of the next block', async () => {
    const signal = createConstant(0.2).fill(0.9, BLOCK_FRAME_COUNT);

    const output = await renderMix(createSignalMix(signal, 3), 50);

    const firstBlock = output.subarray(0, BLOCK_FRAME_COUNT);
    expect(firstBlock.at(-1)).toBeCloseTo(0.2 / 0.9, 1);
    expect(measureMaxStep(firstBlock)).toBeLessThan(0.01);
  });

  test('returns to unity gain after a peak', async () => {
    const signal = new Float32Array(50000).fill(0.25).fill(0.9, 0, 100);

    const output = await renderMix(createSignalMix(signal, 2), 1000);

    expect(output.at(-1)).toBeCloseTo(0.5, 3);
  });

  test('keeps any sequence of gains, jumps and block lengths within full scale', () => {
    const bursts = createSine({ amplitude: 1, durationMs: 200 }).map(
      (sample, frame) => (frame % 1500 < 300 ? sample : sample / 10),
    );
    const requestArbitrary = fc.record({
      mix: fc.nat(60).map(tenths => createSignalMix(bursts, tenths / 10)),
      startFrame: fc.integer({ min: -500, max: bursts.length }),
      frameCount: fc.integer({ min: 1, max: 2000 }),
    });

    return fc.assert(
      fc.asyncProperty(fc.array(requestArbitrary), async requests => {
        expect(measurePeak(await renderRequests(requests))).toBeLessThanOrEqual(
          1,
        );
      }),
    );
  });
});

describe('clicks', () => {
  const mix = {
    tracks: [],
    clicks: [
      { frame: convertMsToFrames(110), isAccented: true },
      { frame: convertMsToFrames(600), isAccented: false },
    ],
  };

  test('sound at their frames', async () => {
    const output = await renderMix(mix, 1000);

    expect(findOnsetTimesMs(output).map(Math.round)).toEqual([110, 600]);
  });

  test('have a higher pitch when accented', async () => {
    const output = await renderMix(mix, 1000);

    expect(measureFrequency(sliceSignal(output, 110, 150))).toBeGreaterThan(
      1.2 * measureFrequency(sliceSignal(output, 600, 640)),
    );
  });

  test('do not depend on the block boundaries', async () => {
    const singleBlock = await renderRequests([
      { mix, startFrame: 0, frameCount: 44100 },
    ]);

    expect(measureMaxDifference(singleBlock, await renderMix(mix, 1000))).toBe(
      0,
    );
  });
});
