import {
  createJobControl,
  createSineWav,
  createTestContext,
  createVideoFile,
  readWholeFile,
  writePickedFile,
} from '../../../dev/testing';
import {
  createId3Tag,
  createStreamedWav,
  encodeSine,
} from '../../../dev/testing/jobs';
import { importMedia } from './importMedia';
import { resolveUri } from '../storage/projectFiles';

const UNTAGGED_MP3 = '-id3v2_version 0 -f mp3';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function importBytes(bytes) {
  const file = await writePickedFile(
    context.services.fileSystem,
    'song',
    bytes,
  );
  return importMedia(context, file, createJobControl());
}

/** The stand-in decoder tolerates more than the phone's, so this compares its input. */
async function expectDecoderInput(importedBytes, expectedBytes) {
  const { fileSystem } = context.services;
  const { sourceUri, durationMs } = await importBytes(importedBytes);
  const source = await readWholeFile(
    fileSystem,
    resolveUri(fileSystem, sourceUri),
  );

  expect(Buffer.compare(source, expectedBytes)).toBe(0);
  expect(durationMs).toBe(1000);
}

test.each([
  ['an MP3 after large artwork', UNTAGGED_MP3, [createId3Tag(2e6)]],
  ['an MP3 after padding', UNTAGGED_MP3, [Buffer.alloc(100_000)]],
  [
    'an MP3 after a tag and padding',
    UNTAGGED_MP3,
    [createId3Tag(99), Buffer.alloc(9000)],
  ],
  [
    'an MP3 after part of a frame',
    UNTAGGED_MP3,
    [Buffer.from([7, 0xff, 0xfb, 0x90, 7])],
  ],
  ['FLAC after two tags', '-f flac', [createId3Tag(99), createId3Tag(99)]],
  [
    'FLAC after a tag with a footer',
    '-f flac',
    [createId3Tag(99, { hasFooter: true })],
  ],
  [
    'a WAV file of several blocks after a tag',
    '-ar 192000 -f wav',
    [createId3Tag(99)],
  ],
  ['AIFF after a tag', '-f aiff', [createId3Tag(99)]],
  ['an M4A after a tag', '-f mov -c:a alac', [createId3Tag(99)]],
])('%s imports like the clean file', async (_name, options, prefixes) => {
  const cleanBytes = await encodeSine(options);

  await expectDecoderInput(
    Buffer.concat([...prefixes, cleanBytes]),
    cleanBytes,
  );
});

test.each([0, 0x7ffff000, 0xffffffff])(
  'a WAV file with the placeholder size %d imports like the clean file',
  dataSize => expectDecoderInput(createStreamedWav(dataSize), createSineWav()),
);

test('AIFF-C of type "twos" imports like uncompressed AIFF-C', async () => {
  const bytes = await encodeSine('-c:a pcm_s16le -f aiff');
  const position = bytes.indexOf('sowt');
  const replaceType = type =>
    Buffer.from(bytes).fill(type, position, position + 4);

  await expectDecoderInput(replaceType('twos'), replaceType('NONE'));
});

test.each([
  ['an MP3 inside a WAV file', '-c:a libmp3lame -f wav'],
  ['Broadcast WAV', '-write_bext 1 -f wav'],
  ['RF64', '-rf64 always -f wav'],
  ['fragmented MP4', '-movflags frag_keyframe+empty_moov -f mp4'],
  ['raw AAC', '-f adts'],
  ['3GP', '-c:a aac -f 3gp'],
])('%s keeps its duration', async (_name, options) => {
  const { durationMs } = await importBytes(await encodeSine(options));

  expect(durationMs / 1000).toBeCloseTo(1, 1);
});

test('raw AAC is not refused for the length that the decoder extrapolates', async () => {
  jest
    .spyOn(context.services.audioDecoder, 'getDurationMs')
    .mockResolvedValue(90 * 60_000);

  const { state } = await importBytes(await encodeSine('-f adts'));

  expect(state).toBe('imported');
});

test('a QuickTime video without ftyp gets no thumbnail', async () => {
  const bytes = Buffer.from(await createVideoFile());
  bytes.write('free', 4);

  expect(await importBytes(bytes)).toMatchObject({
    mediaType: 'video',
    thumbnailUri: null,
  });
});

test('a WAV file past the duration limit is refused before it is copied', async () => {
  const copyFile = jest.spyOn(context.services.fileSystem, 'copyFile');
  const bytes = createSineWav({ sampleRate: 1000, durationMs: 21 * 60_000 });

  await expect(importBytes(bytes)).rejects.toThrow('longer than 20 minutes');

  expect(copyFile).not.toHaveBeenCalled();
});
