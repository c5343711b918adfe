import fc from 'fast-check';
import { createNodeFileSystem } from '../../../dev/node/fileSystem';
import {
  createSineWav,
  createTestDirectory,
  encodeWav,
} from '../../../dev/testing';
import {
  createId3Tag,
  createMp4File,
  encodeSine,
} from '../../../dev/testing/jobs';
import { probeMedia } from './probeMedia';
import { UnreadableFileError } from './unreadableFileError';

const AAC_TRACK = { handler: 'soun', codec: 'mp4a' };
const VIDEO_TRACK = { handler: 'vide', codec: 'avc1' };

const createHeader = text => Buffer.from(text.padEnd(4000, '\0'), 'latin1');

async function probeBytes(bytes) {
  const fileSystem = await createNodeFileSystem(await createTestDirectory());
  const path = `${fileSystem.cacheDirectory}/input.bin`;
  await fileSystem.writeFile(path, bytes);
  return probeMedia(fileSystem, path);
}

function expectRefusal(bytes, cause) {
  return expect(probeBytes(bytes)).rejects.toMatchObject({
    message: "This file can't be read",
    detail: expect.stringContaining(cause),
  });
}

test.each([
  ['-ac 6 -ar 192000 -f wav', 'wav', 6, 192000],
  ['-ac 6 -ar 192000 -rf64 always -f wav', 'wav', 6, 192000],
  ['-ac 6 -ar 192000 -f aiff', 'aiff', 6, 192000],
  ['-c:a pcm_s16le -f aiff', 'aiff', 2, 44100],
  ['-ac 8 -ar 96000 -f flac', 'flac', 8, 96000],
  ['-ac 6 -ar 32000 -c:a libvorbis -f ogg', 'ogg', 6, 32000],
  ['-ac 6 -ar 96000 -c:a flac -f ogg', 'ogg', 6, 96000],
  ['-ac 1 -ar 48000 -c:a opus -strict -2 -f ogg', 'ogg', 1, 48000],
  ['-ar 48000 -f mp3', 'mp3', 2, 48000],
  ['-ar 22050 -f mp3', 'mp3', 2, 22050],
  ['-ac 1 -ar 8000 -id3v2_version 0 -f mp3', 'mp3', 1, 8000],
  ['-f mp2', 'mp3', 2, 44100],
  ['-ac 6 -ar 48000 -f mp4', 'mp4', 6, 44100],
  ['-ac 8 -f mov', 'mp4', 8, 44100],
  ['-ac 6 -ar 96000 -c:a alac -f mov', 'mp4', 6, 44100],
  ['-write_id3v2 1 -f adts', 'aac', 2, 44100],
])(
  'the output of %s is %s that decodes to %d channels at %d Hz',
  async (options, container, channelCount, sampleRate) => {
    expect(await probeBytes(await encodeSine(options))).toMatchObject({
      container,
      channelCount,
      sampleRate,
      headerPatches: [],
    });
  },
);

test('finds the format of a WAV file behind a large chunk of odd size', async () => {
  const wav = createSineWav({ sampleRate: 192000 });
  const junkChunk = Buffer.alloc(8 + 9002, 'JUNK');
  junkChunk.writeUInt32LE(9001, 4);

  const media = await probeBytes(
    Buffer.concat([wav.subarray(0, 12), junkChunk, wav.subarray(12)]),
  );

  expect(media).toMatchObject({ sampleRate: 192000, headerDurationMs: 1000 });
});

test.each([0, 3600])(
  'reads the duration of a Vorbis stream that starts at %d s',
  async startSeconds => {
    const bytes = await encodeSine(
      `-c:a libvorbis -page_duration 50000 -output_ts_offset ${startSeconds} -f ogg`,
    );

    const { headerDurationMs } = await probeBytes(bytes);

    expect(headerDurationMs).toBeGreaterThan(900);
    expect(headerDurationMs).toBeLessThanOrEqual(1000);
  },
);

test('counts the frames of a raw AAC file that spans several reads', async () => {
  const second = await encodeSine('-f adts');

  const media = await probeBytes(Buffer.concat(Array(100).fill(second)));

  // The encoder rounds a second up to 44 frames, and adds one.
  expect(media.headerDurationMs).toBeCloseTo((100 * 45 * 1024) / 44.1);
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
    '33 channels',
    'unsupported format',
    encodeWav(Array(33).fill(new Float32Array(10))),
  ],
  [
    'a sample rate of 0',
    'unsupported format',
    encodeWav([new Float32Array(10)], 0),
  ],
  ['a silent video', 'no audio track', createMp4File([VIDEO_TRACK])],
  [
    'FairPlay audio',
    'protected',
    createMp4File([{ handler: 'soun', codec: 'drms' }]),
  ],
  ['a tag with no audio', 'damaged', createId3Tag(130)],
  [
    'a tag before zeros',
    'damaged',
    Buffer.concat([createId3Tag(130), Buffer.alloc(5000)]),
  ],
  [
    'an MP3 signature with no second frame',
    'damaged',
    createHeader('\xff\xfb\x90'),
  ],
  ['a WAV signature before zeros', 'damaged', createHeader('RIFF\0\0\0\0WAVE')],
  ['a FLAC signature before zeros', 'damaged', createHeader('fLaC')],
  ['a WAV file with no samples', 'damaged', encodeWav([new Float32Array(0)])],
  ['an empty file', 'damaged', Buffer.alloc(0)],
])('refuses %s as "%s"', (_name, cause, bytes) => expectRefusal(bytes, cause));

test('refuses an AIFF-C codec that the decoder lacks', async () => {
  await expectRefusal(
    await encodeSine('-c:a adpcm_ima_qt -f aiff'),
    'unsupported format',
  );
});

test('refuses an Ogg file that ends inside its first audio page', async () => {
  const bytes = await encodeSine('-t 0.5 -c:a libvorbis -f ogg');

  await expectRefusal(bytes.subarray(0, -10), 'damaged');
});

describe.each(['wav', 'aiff', 'flac', 'ogg', 'mp3', 'mp4'])('%s', format => {
  test('a file that ends inside its headers is damaged', async () => {
    const bytes = await encodeSine(`-f ${format}`);

    await expectRefusal(bytes.subarray(0, 50), 'damaged');
  });

  test('a corrupt header byte causes no error but UnreadableFileError', async () => {
    const original = await encodeSine(`-movflags faststart -f ${format}`);

    const result = await fc.check(
      fc.asyncProperty(fc.nat(600), fc.nat(255), (index, value) =>
        probeBytes(Buffer.from(original).fill(value, index, index + 1)).then(
          () => true,
          error => error instanceof UnreadableFileError,
        ),
      ),
      { seed: 1 },
    );

    expect(result.counterexample).toBeNull();
  });
});
