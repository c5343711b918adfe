import {
  createJobControl,
  createSineWav,
  createTestContext,
  createVideoFile,
  measureToneLevel,
  readWavChannel,
  writePickedFile,
} from '../../../dev/testing';
import { createMp4File, listStoredFiles } from '../../../dev/testing/jobs';
import { SAMPLE_RATE } from '../../audio/pcm';
import { PEAKS_PER_SECOND, readPeaks } from '../../audio/peaks';
import { CancellationError } from '../../domain/errors';
import { MAX_DURATION_MS } from '../../domain/project';
import { importMedia } from './importMedia';
import {
  getMixtureUri,
  getPeaksUri,
  RECORDINGS_URI,
  resolveUri,
} from '../storage/projectFiles';

let context;
let services;

beforeEach(async () => {
  context = await createTestContext();
  services = context.services;
});

const getPath = uri => resolveUri(services.fileSystem, uri);

async function importBytes(
  name = 'song.wav',
  bytes = createSineWav(),
  control = createJobControl(),
) {
  return importMedia(
    context,
    await writePickedFile(services.fileSystem, name, bytes),
    control,
  );
}

function stubDuration(durationMs) {
  jest
    .spyOn(services.audioDecoder, 'getDurationMs')
    .mockResolvedValue(durationMs);
}

async function expectNothingStored() {
  expect(await context.repository.listProjects()).toEqual([]);
  expect(await listStoredFiles(context)).toEqual([]);
}

async function expectRefusalBeforeDecoding(bytes, message) {
  const decodeFile = jest.spyOn(services.audioDecoder, 'decodeFile');

  await expect(importBytes('song.wav', bytes)).rejects.toThrow(message);

  expect(decodeFile).not.toHaveBeenCalled();
  await expectNothingStored();
}

test('stores an imported project with its waveform', async () => {
  const bytes = createSineWav({ durationMs: 2000 });

  const project = await importBytes('Harbor Lights.wav', bytes);

  expect(project).toMatchObject({
    title: 'Harbor Lights',
    state: 'imported',
    mediaType: 'audio',
    durationMs: 2000,
    sourceSizeBytes: bytes.length,
    previewLevels: Array(12).fill(expect.closeTo(1, 1)),
  });
  expect(await context.repository.listProjects()).toEqual([project]);
  expect(
    await readPeaks(services.fileSystem, getPath(getPeaksUri(project.id))),
  ).toHaveLength(2 * PEAKS_PER_SECOND);
});

test('leaves the picked file in place', async () => {
  const file = await writePickedFile(
    services.fileSystem,
    'song.wav',
    createSineWav(),
  );

  const { sourceUri } = await importMedia(context, file, createJobControl());

  expect(await services.fileSystem.computeSha256(getPath(sourceUri))).toBe(
    await services.fileSystem.computeSha256(file.path),
  );
});

test.each([8000, 48000, 192000])(
  'keeps the pitch and duration of a %d Hz file',
  async sampleRate => {
    const { id } = await importBytes('song.wav', createSineWav({ sampleRate }));

    const mixture = await readWavChannel(
      services.fileSystem,
      getPath(getMixtureUri(id)),
    );
    expect(mixture).toHaveLength(SAMPLE_RATE);
    expect(measureToneLevel(mixture, 440)).toBeCloseTo(0.5);
  },
);

test('a 48 kHz MP4 is resampled by the decoder, not in JS', async () => {
  const decodeFile = jest.spyOn(services.audioDecoder, 'decodeFile');

  await importBytes(
    'take.mp4',
    await createVideoFile(createSineWav({ sampleRate: 48000 })),
  );

  expect(decodeFile).toHaveBeenCalledWith(expect.any(String), SAMPLE_RATE);
});

test.each([
  ['actually a wav.M4A', 'actually a wav'],
  ['100% Café #2 🎸.WAV', '100% Café #2 🎸'],
  ['Cafe\u0301.wav', 'Café'],
  ["'); DROP TABLE projects;--.wav", "'); DROP TABLE projects;--"],
  ['Rehearsal 12.10', 'Rehearsal 12.10'],
  ['.wav', 'Untitled'],
  [`${'a'.repeat(119)}🎸.wav`, 'a'.repeat(119)],
])('imports a file named %s', async (name, title) => {
  const { id } = await importBytes(name);

  expect(await context.repository.getProject(id)).toMatchObject({
    title,
    durationMs: 1000,
  });
});

test('imports a QuickTime video with a thumbnail', async () => {
  const bytes = Buffer.from(await createVideoFile());
  bytes.write('qt  ', 8);

  const { mediaType, thumbnailUri } = await importBytes('IMG_0042.MOV', bytes);

  expect(mediaType).toBe('video');
  expect(await listStoredFiles(context)).toContain(thumbnailUri);
});

test('imports a video whose thumbnail fails', async () => {
  jest
    .spyOn(services.thumbnailGenerator, 'createThumbnail')
    .mockRejectedValue(new Error('no frame'));

  expect(await importBytes('take.mp4', await createVideoFile())).toMatchObject({
    mediaType: 'video',
    thumbnailUri: null,
  });
});

test.each([
  ['mp4a', 'damaged'],
  ['ac-3', 'unsupported format'],
])('reports undecodable %s audio as "%s"', async (codec, cause) => {
  const bytes = createMp4File([{ handler: 'soun', codec }]);

  await expect(importBytes('song.m4a', bytes)).rejects.toMatchObject({
    message: "This file can't be read",
    detail: expect.stringContaining(cause),
  });
  await expectNothingStored();
});

test('an unknown signature never reaches the decoder', async () => {
  stubDuration(1000);

  await expectRefusalBeforeDecoding(
    Buffer.from('plain text'),
    "This file can't be read",
  );

  expect(services.audioDecoder.getDurationMs).not.toHaveBeenCalled();
});

test('refuses 20:01 before decoding', async () => {
  stubDuration(MAX_DURATION_MS + 1000);

  await expectRefusalBeforeDecoding(createSineWav(), 'longer than 20 minutes');
});

test('refuses a long file that does not state its length', async () => {
  stubDuration(0);
  jest.spyOn(services.audioDecoder, 'decodeFile').mockResolvedValue({
    sampleRate: 8000,
    channels: [new Float32Array(21 * 60 * 8000)],
  });

  await expect(importBytes()).rejects.toThrow('longer than 20 minutes');
});

test('accepts 20 minutes with encoder padding', async () => {
  stubDuration(MAX_DURATION_MS + 64);

  expect((await importBytes()).state).toBe('imported');
});

test('accepts a recording that stopped shortly after the limit', async () => {
  const path = getPath(`${RECORDINGS_URI}/take.wav`);
  await services.fileSystem.makeDirectory(getPath(RECORDINGS_URI));
  await services.fileSystem.writeFile(path, createSineWav());
  stubDuration(MAX_DURATION_MS + 3000);

  const project = await importMedia(
    context,
    { path, name: 'take.wav' },
    createJobControl(),
  );

  expect(project.state).toBe('imported');
});

test('refuses a file whose decoded audio would not fit in memory', async () => {
  services.device.totalMemoryBytes = 3e9;
  stubDuration(MAX_DURATION_MS / 2);

  await expectRefusalBeforeDecoding(
    createSineWav({ sampleRate: 192000 }),
    'Not enough memory',
  );
});

test('refuses a file whose decoded audio would not fit in storage', async () => {
  services.device.freeBytes = 100e6;
  stubDuration(MAX_DURATION_MS);

  await expectRefusalBeforeDecoding(createSineWav(), 'Not enough storage');
});

test('progress rises to 1', async () => {
  const values = [];
  const control = createJobControl({
    onProgress: progress => values.push(progress),
  });

  await importBytes('song.wav', createSineWav({ durationMs: 3000 }), control);

  expect(values.length).toBeGreaterThan(2);
  expect(values).toEqual([...new Set(values)].sort((a, b) => a - b));
  expect(values.at(-1)).toBe(1);
});

test('cancelling leaves no row and no file', async () => {
  const controller = new AbortController();
  const control = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };

  await expect(
    importBytes('song.wav', createSineWav(), control),
  ).rejects.toThrow(CancellationError);

  await expectNothingStored();
});
