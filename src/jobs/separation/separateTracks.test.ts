import { clamp } from 'es-toolkit';
import {
  createJobControl,
  createSine,
  createTestContext,
  createTestServices,
  encodeWav,
  measureRms,
  readWavChannel,
  sumSignals,
  writePickedFile,
} from '../../../dev/testing';
import { measureErrorDb, measureMaxStep } from '../../../dev/testing/audio';
import { convertFramesToMs } from '../../audio/pcm';
import { OVERLAP_FRAME_COUNT } from '../../audio/separation/trackWriter';
import { importMedia } from '../import/importMedia';
import { resolveUri } from '../storage/projectFiles';
import { separateTracks } from './separateTracks';

// These tests run the bundled model.
let context;

beforeEach(async () => {
  context = await createTestContext(
    await createTestServices({ hasRealModels: true }),
  );
});

const createChord = (durationMs, frequencies = [55, 220, 277, 330]) =>
  sumSignals(
    frequencies.map(frequency =>
      createSine({ frequency, durationMs, amplitude: 0.15 }),
    ),
  );

async function readChunkFrameCount() {
  const model = await context.services.modelRuntime.loadBundledModel('base');
  model.dispose();
  return model.input.shape[0];
}

/** Imports and separates `channels`, and returns each track's left and right signals. */
async function separateChannels(channels) {
  const { fileSystem } = context.services;
  const file = await writePickedFile(
    fileSystem,
    'song.wav',
    encodeWav(channels),
  );
  const { id } = await importMedia(context, file, createJobControl());
  const tracks = await separateTracks(context, id, createJobControl());
  const readTracks = channelIndex =>
    Promise.all(
      tracks.map(({ fileUri }) =>
        readWavChannel(
          fileSystem,
          resolveUri(fileSystem, fileUri),
          channelIndex,
        ),
      ),
    );
  return { left: await readTracks(0), right: await readTracks(1) };
}

function expectSum(tracks, source) {
  expect(tracks.map(track => track.length)).toEqual(
    Array(6).fill(source.length),
  );
  expect(measureErrorDb(sumSignals(tracks), source)).toBeLessThan(-40);
}

test('the six tracks of 0.3 s of stereo sum to each channel', async () => {
  const channels = [createChord(300), createChord(300, [110, 440, 2500])];

  const { left, right } = await separateChannels(channels);

  expectSum(left, channels[0]);
  expectSum(right, channels[1]);
});

test('the tracks of a mono file sum to it on both sides', async () => {
  const source = createChord(2000);

  const { left, right } = await separateChannels([source]);

  expectSum(left, source);
  expectSum(right, source);
});

test('the tracks of a loud, clipped master sum to it', async () => {
  const source = createChord(3000).map(sample => clamp(8 * sample, -1, 1));

  expectSum((await separateChannels([source, source])).left, source);
});

test('the tracks of exactly one chunk sum to it', async () => {
  const source = createChord(convertFramesToMs(await readChunkFrameCount()));

  expectSum((await separateChannels([source, source])).left, source);
});

test('silence gives six silent tracks', async () => {
  const { left } = await separateChannels([createSine({ amplitude: 0 })]);

  expect(left.map(measureRms)).toEqual([0, 0, 0, 0, 0, 0]);
});

test('no track has a step at a chunk boundary', async () => {
  const chunkFrameCount = await readChunkFrameCount();
  const source = createChord(convertFramesToMs(chunkFrameCount) + 2000);
  const boundaries = [chunkFrameCount - OVERLAP_FRAME_COUNT, chunkFrameCount];

  const { left } = await separateChannels([source, source]);

  const steps = left.flatMap(track =>
    boundaries.map(frame =>
      measureMaxStep(track.subarray(frame - 2, frame + 2)),
    ),
  );
  expect(Math.max(...steps)).toBeLessThan(measureMaxStep(source));
  expectSum(left, source);
});
