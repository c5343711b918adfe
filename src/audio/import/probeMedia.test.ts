import fc from 'fast-check';
import { createNodeFileSystem } from '../../../dev/node/fileSystem';
import { createTestDirectory, encodeWav } from '../../../dev/testing';
import { createMp4File } from '../../../dev/testing/jobs';
import { probeMedia } from './probeMedia';
import { UnreadableFileError } from './unreadableFileError';

const AAC_TRACK = { handler: 'soun', codec: 'mp4a' };
const VIDEO_TRACK = { handler: 'vide', codec: 'avc1' };
const ID3_TAG = `ID3\x04\0\0\0\0\x01\x02${'\0'.repeat(130)}`;

const createHeader = text => Buffer.from(text.padEnd(400, '\0'), 'latin1');

async function probeBytes(bytes) {
  const fileSystem = await createNodeFileSystem(await createTestDirectory());
  const path = `${fileSystem.cacheDirectory}/input.bin`;
  await fileSystem.writeFile(path, bytes);
  return probeMedia(fileSystem, path);
}

test.each([
  ['an MP3', '\xff\xfb\x90', 'mp3'],
  ['an MP3 with checksums', '\xff\xfa\x90', 'mp3'],
  ['an 8 kHz MP3', '\xff\xe3\x18', 'mp3'],
  ['an MP3 with padding after its tag', `${ID3_TAG}\0\0\xff\xfb`, 'mp3'],
  ['raw AAC after an ID3 tag', `${ID3_TAG}\xff\xf1`, 'aac'],
  ['AIFF-C', 'FORM\0\0\0\0AIFC', 'aiff'],
  ['RF64', 'RF64\xff\xff\xff\xffWAVE', 'wav'],
  ['Ogg Opus', `${'OggS'.padEnd(28, '\0')}OpusHead`, 'ogg'],
])('identifies %s', async (_name, header, container) => {
  expect(await probeBytes(createHeader(header))).toMatchObject({ container });
});

test.each([
  ['WAV', encodeWav(Array(6).fill(new Float32Array(10)), 192000)],
  ['FLAC', createHeader(`${'fLaC'.padEnd(18, '\0')}\x2e\xe0\x0b\x70`)],
  [
    'AIFF',
    createHeader(
      'FORM\0\0\0\0AIFFCOMM\0\0\0\x12\0\x06\0\0\0\0\0\x10\x40\x10\xbb\x80',
    ),
  ],
])('reads the sample rate and channel count of %s', async (_name, bytes) => {
  expect(await probeBytes(bytes)).toMatchObject({
    sampleRate: 192000,
    channelCount: 6,
  });
});

test('reads the duration of Vorbis from its last page', async () => {
  const firstPage = createHeader(
    `${'OggS'.padEnd(28, '\0')}\x01vorbis\0\0\0\0\x02`,
  );
  firstPage.writeUInt32LE(32000, 40);
  const lastPage = createHeader('OggS');
  lastPage.writeUInt32LE(90 * 32000, 6);

  const media = await probeBytes(Buffer.concat([firstPage, lastPage]));

  expect(media.headerDurationMs).toBe(90000);
});

test('a QuickTime movie is video in the mp4 container', async () => {
  const bytes = createMp4File([VIDEO_TRACK, AAC_TRACK], { brand: 'qt  ' });

  expect(await probeBytes(bytes)).toMatchObject({
    container: 'mp4',
    mediaType: 'video',
  });
});

test('an M4A with chapter artwork is audio', async () => {
  const bytes = createMp4File([AAC_TRACK, { handler: 'vide', codec: 'jpeg' }]);

  expect((await probeBytes(bytes)).mediaType).toBe('audio');
});

test('skips a media box with a 64-bit size', async () => {
  const mediaBox = createHeader('\0\0\0\x01mdat');
  mediaBox.writeUInt32BE(mediaBox.length, 12);
  const bytes = createMp4File([VIDEO_TRACK, AAC_TRACK], { mediaBox });

  expect((await probeBytes(bytes)).mediaType).toBe('video');
});

test.each([
  ['CAF', 'unsupported format', createHeader('caff\0\x01')],
  ['WebM', 'unsupported format', createHeader('\x1a\x45\xdf\xa3')],
  [
    'MP3 inside WAV',
    'unsupported format',
    createHeader('RIFF\0\0\0\0WAVEfmt \x1e\0\0\0\x55'),
  ],
  ['a silent video', 'no audio track', createMp4File([VIDEO_TRACK])],
  [
    'FairPlay audio',
    'protected',
    createMp4File([{ handler: 'soun', codec: 'drms' }]),
  ],
  ['a truncated M4A', 'damaged', createMp4File([AAC_TRACK]).subarray(0, 80)],
  ['a tag with no audio', 'damaged', Buffer.from(ID3_TAG, 'latin1')],
  ['an empty file', 'damaged', Buffer.alloc(0)],
])('refuses %s as "%s"', async (_name, cause, bytes) => {
  await expect(probeBytes(bytes)).rejects.toMatchObject({
    message: "This file can't be read",
    detail: expect.stringContaining(cause),
  });
});

test('a corrupt byte in an MP4 causes no error but UnreadableFileError', async () => {
  const original = createMp4File([VIDEO_TRACK, AAC_TRACK]);

  const result = await fc.check(
    fc.asyncProperty(fc.nat(original.length - 1), fc.nat(255), (index, value) =>
      probeBytes(Buffer.from(original).fill(value, index, index + 1)).then(
        () => true,
        error => error instanceof UnreadableFileError,
      ),
    ),
    { seed: 1 },
  );

  expect(result.counterexample).toBeNull();
});
