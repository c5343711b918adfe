import {
  createRamp,
  createSignalMix,
  createTestTransport,
  measureMaxStep,
  measurePeak,
} from '../../../dev/testing/audio';
import { createFakeAudioApi } from '../../../dev/testing/audioApi';
import { createSine, sliceSignal } from '../../../dev/testing/signals';
import { convertFramesToMs, getStereoView, SAMPLE_RATE } from '../../audio/pcm';
import { quantizeRate } from '../../audio/playback/rate';
import { createAudioOutput } from './audioOutput';
import { createQueueStream } from './queueStream';

const DURATION_MS = 20000;
const RAMP = createRamp(DURATION_MS);
const SINE = createSine({ frequency: 100, amplitude: 0.9, durationMs: 5000 });

/** One render quantum at the highest speed, and rounding. */
const MAX_PLAYHEAD_ERROR_MS = 6;

function startPlayback(signal, settings) {
  const audioApi = createFakeAudioApi();
  const transport = createTestTransport(
    createAudioOutput(audioApi),
    signal,
    settings,
  );
  transport.play();
  const [context] = audioApi.contexts;

  const renderOutput = async (durationMs, options) =>
    (await context.renderOutput(durationMs, options)).left;

  /** Renders the ramp, and compares the playhead with the last sample. */
  async function measurePlayheadErrorMs(durationMs, options) {
    const heardMs =
      (await renderOutput(durationMs, options)).at(-1) * DURATION_MS;
    return Math.abs(transport.getPositionMs() - heardMs);
  }

  return { audioApi, context, transport, renderOutput, measurePlayheadErrorMs };
}

test('the source starts with an explicit offset, at the first sample', async () => {
  const { transport, renderOutput } = startPlayback(RAMP);

  const output = await renderOutput(200);

  expect(output.find(sample => sample > 0) * DURATION_MS).toBeLessThan(1);
  expect(transport.onError).not.toHaveBeenCalled();
});

test('the context runs at the rate of the blocks, which the source does not resample', () => {
  expect(startPlayback(RAMP).context.sampleRate).toBe(SAMPLE_RATE);
});

test('a block plays in stereo, and only the range of its typed-array views', async () => {
  const context = new (createFakeAudioApi().AudioContext)({
    sampleRate: SAMPLE_RATE,
  });
  await context.resume();
  const stream = createQueueStream(context, { rate: 1, pitchSemitones: 0 });
  const samples = {
    left: new Float32Array(20000).fill(0.25, 10000),
    right: new Float32Array(20000).fill(-0.5, 10000),
  };

  stream.enqueueBlock(getStereoView(samples, 10000, 10000));
  const { left, right } = await context.renderOutput(100);

  expect([left.at(-1), right.at(-1)]).toEqual([0.25, -0.5]);
});

test('all tracks share one stretcher', async () => {
  const [track] = createSignalMix(SINE, 0.05).tracks;
  const mix = { tracks: Array(13).fill(track), clicks: [] };
  const { context, renderOutput } = startPlayback(SINE, { mix });

  expect(measurePeak(await renderOutput(200))).toBeCloseTo(13 * 0.05 * 0.9, 2);
  expect(context.sources).toHaveLength(1);
});

test.each([
  [1, 0],
  [0.25, 0],
  [1, 3],
  [0.25, 12],
  [1.5, -12],
])(
  'the playhead allows for the latency at rate %f and pitch %i',
  async (rate, pitchSemitones) => {
    const playback = startPlayback(RAMP, { rate, pitchSemitones });

    expect(await playback.measurePlayheadErrorMs(1500)).toBeLessThan(
      MAX_PLAYHEAD_ERROR_MS,
    );
    expect(playback.context.sources[0].detune.value).toBe(100 * pitchSemitones);
  },
);

test.each([0.3, 0.4])(
  'rounding the frames per quantum causes no drift at speed %f',
  async speed => {
    const { measurePlayheadErrorMs } = startPlayback(RAMP, {
      rate: quantizeRate(speed),
    });

    expect(await measurePlayheadErrorMs(10000)).toBeLessThan(
      MAX_PLAYHEAD_ERROR_MS,
    );
  },
);

test.each([
  [0, 0],
  [-2, 8],
])(
  'at pitch %i, the assumed latency grows by %i ms per minute',
  (pitchSemitones, expectedMs) => {
    const context = new (createFakeAudioApi().AudioContext)({
      sampleRate: SAMPLE_RATE,
    });
    const stream = createQueueStream(context, { rate: 1, pitchSemitones });
    stream.enqueueBlock({ left: SINE, right: SINE });
    function getLatencyMsAt(timeSeconds) {
      context.currentTime = timeSeconds;
      const { consumedFrameCount, heardFrameCount } = stream.getPosition();
      return convertFramesToMs(consumedFrameCount - heardFrameCount);
    }

    expect((getLatencyMsAt(5) - getLatencyMsAt(1)) * 15).toBeCloseTo(
      expectedMs,
      0,
    );
  },
);

test('the playhead stays exact through rate changes', async () => {
  const { transport, measurePlayheadErrorMs } = startPlayback(RAMP);

  for (const rate of [1.5, 0.25, 1.25, 0.5]) {
    transport.changeSettings({ rate });

    expect(await measurePlayheadErrorMs(700)).toBeLessThan(
      MAX_PLAYHEAD_ERROR_MS,
    );
  }
});

test('the playhead stays exact while events are late', async () => {
  const { renderOutput, measurePlayheadErrorMs } = startPlayback(RAMP);
  await renderOutput(1000);

  const errorMs = await measurePlayheadErrorMs(1000, { isThreadBlocked: true });

  expect(errorMs).toBeLessThan(MAX_PLAYHEAD_ERROR_MS);
});

test.each([2000, 2015, 2030, 2045, 3000])(
  'the playhead omits the underrun padding after a stall of %i ms',
  async stallMs => {
    const { transport, renderOutput, measurePlayheadErrorMs } =
      startPlayback(RAMP);
    await renderOutput(1010);

    await renderOutput(stallMs, { isThreadBlocked: true });

    expect(await measurePlayheadErrorMs(500)).toBeLessThan(
      MAX_PLAYHEAD_ERROR_MS,
    );
    expect(transport.getPositionMs()).toBeGreaterThan(3300);
  },
);

test('a remix after late events never dequeues the buffer being read', async () => {
  const { transport, renderOutput } = startPlayback(SINE);
  await renderOutput(1000);

  transport.changeSettings({ mix: createSignalMix(SINE, 0.5) });
  await renderOutput(315, { isThreadBlocked: true });
  const output = await renderOutput(400);

  expect(measureMaxStep(output)).toBeLessThan(1.2 * measureMaxStep(SINE));
  expect(measurePeak(sliceSignal(output, 200, 400))).toBeCloseTo(0.45, 2);
});

test.each([0, 12])(
  'the end of the song leaves the stretcher at pitch %i',
  async pitchSemitones => {
    const { transport, renderOutput } = startPlayback(createRamp(300), {
      pitchSemitones,
    });

    expect(measurePeak(await renderOutput(700))).toBeCloseTo(294 / 300, 2);
    expect(transport.onChange.mock.lastCall).toMatchObject([
      { isPlaying: false },
    ]);
  },
);

test('an overloaded mix is limited before the destination can add steps to it', async () => {
  const { renderOutput } = startPlayback(SINE, {
    mix: createSignalMix(SINE, 1.5),
  });

  const output = await renderOutput(500);

  expect(measurePeak(output)).toBeCloseTo(1, 2);
  expect(measureMaxStep(output)).toBeLessThan(0.02);
});

test('playback continues while JS timers are stopped', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const { renderOutput } = startPlayback(RAMP);

  const output = await renderOutput(5000).finally(jest.useRealTimers);

  expect(output.at(-1) * DURATION_MS).toBeCloseTo(4930, -1);
});

test('an exception in an audio event is reported, since the library would discard it', async () => {
  const { transport, renderOutput } = startPlayback(RAMP);
  await renderOutput(100);
  const error = new Error('subscriber failed');
  transport.onProgress.mockImplementation(() => {
    throw error;
  });

  await renderOutput(200);

  expect(transport.onError).toHaveBeenCalledWith(error);
});

test.each([
  ['a seek', transport => transport.seekTo(9000)],
  [
    'a pitch change',
    transport => transport.changeSettings({ pitchSemitones: 5 }),
  ],
  [
    'resuming',
    transport => {
      transport.pause();
      transport.play();
    },
  ],
])(
  '%s replaces the source, whose state cannot be reset, in the same context',
  async (_, runAction) => {
    const playback = startPlayback(RAMP);
    await playback.renderOutput(500);

    runAction(playback.transport);

    expect(await playback.measurePlayheadErrorMs(500)).toBeLessThan(
      MAX_PLAYHEAD_ERROR_MS,
    );
    expect(playback.context.sources.map(({ state }) => state)).toEqual([
      'finished',
      'playing',
    ]);
    expect(playback.audioApi.contexts).toHaveLength(1);
  },
);
