import { createNodeFileSystem } from '../../../dev/node/fileSystem';
import {
  createJobControl,
  createSine,
  createTestDirectory,
  encodeWav,
  readWavChannel,
  sumSignals,
} from '../../../dev/testing';
import { measureErrorDb, measureMaxStep } from '../../../dev/testing/audio';
import { SAMPLE_RATE } from '../pcm';
import { releaseIdleInterpreters } from './interpreterPool';
import { getTrackPath, separateAudio } from './separateAudio';
import { TRACK_LEVEL_COUNT } from './trackLevels';
import { OVERLAP_FRAME_COUNT } from './trackWriter';

const KINDS = ['lead_vocal', 'back_vocal'];
const CHUNK_FRAME_COUNT = 2 * SAMPLE_RATE;
const HOP_FRAME_COUNT = CHUNK_FRAME_COUNT - OVERLAP_FRAME_COUNT;
const FOUR_CHUNK_SIGNAL = new Float32Array(
  CHUNK_FRAME_COUNT + 3 * HOP_FRAME_COUNT,
).fill(0.5);

/** The worst case for a join: consecutive runs send the whole input to different outputs. */
async function loadAlternatingModel() {
  const shape = [CHUNK_FRAME_COUNT, 2];
  const names = [...KINDS];
  return {
    input: { name: 'mixture', shape },
    outputs: KINDS.map(name => ({ name, shape })),
    async run(input) {
      const [activeName, silentName] = names;
      names.reverse();
      return {
        [activeName]: input,
        [silentName]: new ArrayBuffer(input.byteLength),
      };
    },
    dispose: jest.fn(),
  };
}

async function createSeparator(totalMemoryBytes = 2e9) {
  const fileSystem = await createNodeFileSystem(await createTestDirectory());
  const loadModel = jest.fn(loadAlternatingModel);
  const services = {
    fileSystem,
    device: { getTotalMemoryBytes: async () => totalMemoryBytes },
    modelRuntime: { loadBundledModel: loadModel, loadModelFile: loadModel },
  };
  const inputPath = `${fileSystem.cacheDirectory}/input.wav`;
  const outputDirectory = `${fileSystem.cacheDirectory}/output`;
  const onProgress = jest.fn();

  async function separateSignal(signal, requestFields = {}) {
    await fileSystem.writeFile(inputPath, encodeWav([signal, signal]));
    await separateAudio(
      services,
      {
        inputPath,
        outputDirectory,
        kinds: KINDS,
        modelPath: null,
        ...requestFields,
      },
      createJobControl({ onProgress }),
    );
    return Promise.all(
      KINDS.map(kind =>
        readWavChannel(fileSystem, getTrackPath(outputDirectory, kind)),
      ),
    );
  }
  return { services, separateSignal, loadModel, onProgress };
}

test.each([
  10,
  OVERLAP_FRAME_COUNT,
  HOP_FRAME_COUNT + 1,
  CHUNK_FRAME_COUNT,
  CHUNK_FRAME_COUNT + 1,
  CHUNK_FRAME_COUNT + HOP_FRAME_COUNT,
  CHUNK_FRAME_COUNT + 2 * HOP_FRAME_COUNT + 1,
])(
  'the tracks of %d frames have that length and sum to the input',
  async frameCount => {
    const { separateSignal } = await createSeparator(4e9);
    const signal = createSine({ frequency: 437.3, durationMs: 6000 }).subarray(
      0,
      frameCount,
    );

    const tracks = await separateSignal(signal);

    expect(tracks.map(track => track.length)).toEqual([frameCount, frameCount]);
    expect(measureErrorDb(sumSignals(tracks), signal)).toBeLessThan(-75);
  },
);

test('chunks that disagree are joined without a step', async () => {
  const { separateSignal } = await createSeparator();

  const [track] = await separateSignal(FOUR_CHUNK_SIGNAL);

  expect([track[HOP_FRAME_COUNT], track[CHUNK_FRAME_COUNT]]).toEqual([0.5, 0]);
  expect(measureMaxStep(track)).toBeLessThan(0.0001);
});

test('progress counts the written chunks', async () => {
  const { separateSignal, onProgress } = await createSeparator();

  await separateSignal(FOUR_CHUNK_SIGNAL);

  expect(onProgress.mock.calls.map(([progress]) => progress)).toEqual([
    0.25, 0.5, 0.75, 1,
  ]);
});

test('the levels describe the audio that is separated so far', async () => {
  const { separateSignal, onProgress } = await createSeparator();
  const levelCount = Math.floor(
    (TRACK_LEVEL_COUNT * HOP_FRAME_COUNT) / FOUR_CHUNK_SIGNAL.length,
  );

  await separateSignal(FOUR_CHUNK_SIGNAL);

  expect(onProgress.mock.calls[0][1]).toEqual({
    lead_vocal: Array(levelCount).fill(1),
    back_vocal: Array(levelCount).fill(0),
  });
  expect(onProgress.mock.lastCall[1].lead_vocal).toHaveLength(
    TRACK_LEVEL_COUNT,
  );
});

test.each([
  [2e9, 1],
  [3e9, 2],
])(
  'with %d bytes of memory, two jobs share %d interpreters',
  async (totalMemoryBytes, expectedCount) => {
    const { separateSignal, loadModel } = await createSeparator(
      totalMemoryBytes,
    );

    await separateSignal(FOUR_CHUNK_SIGNAL);
    await separateSignal(FOUR_CHUNK_SIGNAL);

    expect(loadModel).toHaveBeenCalledTimes(expectedCount);
  },
);

test('another model replaces the cached interpreter', async () => {
  const { separateSignal, loadModel } = await createSeparator();
  await separateSignal(createSine());

  await separateSignal(createSine(), { modelPath: '/vocals.tflite' });

  expect((await loadModel.mock.results[0].value).dispose).toHaveBeenCalled();
  expect(loadModel).toHaveBeenLastCalledWith('/vocals.tflite');
});

test('an interpreter is released only while it is idle', async () => {
  const { services, separateSignal, loadModel, onProgress } =
    await createSeparator();
  onProgress.mockImplementation(() =>
    releaseIdleInterpreters(services.modelRuntime),
  );

  await separateSignal(FOUR_CHUNK_SIGNAL);
  const { dispose } = await loadModel.mock.results[0].value;
  expect(dispose).not.toHaveBeenCalled();

  releaseIdleInterpreters(services.modelRuntime);
  expect(dispose).toHaveBeenCalledTimes(1);
});

test('refuses a model that lacks a requested output', async () => {
  const { separateSignal } = await createSeparator();

  await expect(
    separateSignal(createSine(), { kinds: ['sax'] }),
  ).rejects.toThrow('no output named sax');
});
