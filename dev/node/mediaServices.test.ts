import { encodeWav } from '../common/wavEncoder';
import { createTestDirectory } from '../testing/cleanup';
import { createVideoFile } from '../testing/fakeMedia';
import {
  createSine,
  createSineWav,
  measureToneLevel,
} from '../testing/signals';
import { createNodeFileSystem } from './fileSystem';
import { createNodeMediaServices } from './mediaServices';

async function createServicesWithFile(fileName, bytes) {
  const fileSystem = await createNodeFileSystem(await createTestDirectory());
  const path = `${fileSystem.cacheDirectory}/${fileName}`;
  await fileSystem.writeFile(path, bytes);
  return { ...createNodeMediaServices(fileSystem), fileSystem, path };
}

test('the decoder keeps the order of six channels', async () => {
  const frequencies = [200, 300, 400, 500, 600, 700];
  const { audioDecoder, path } = await createServicesWithFile(
    'surround.wav',
    encodeWav(frequencies.map(frequency => createSine({ frequency }))),
  );

  const { channels } = await audioDecoder.decodeFile(path);

  expect(
    channels.map((channel, index) =>
      measureToneLevel(channel, frequencies[index]),
    ),
  ).toEqual(frequencies.map(() => expect.closeTo(0.5)));
});

test('the decoder resamples to the requested rate', async () => {
  const { audioDecoder, path } = await createServicesWithFile(
    'sine.wav',
    createSineWav({ sampleRate: 8000 }),
  );

  const { channels } = await audioDecoder.decodeFile(path, 44100);

  expect(measureToneLevel(channels[0], 440, 44100)).toBeCloseTo(0.5);
});

test.each([
  ['video.mov', createVideoFile],
  ['sine.m4a', createSineWav],
])(
  'the decoder rejects %s for its extension, as the phone does',
  async (fileName, createContent) => {
    const { audioDecoder, path } = await createServicesWithFile(
      fileName,
      await createContent(),
    );

    await expect(audioDecoder.decodeFile(path)).rejects.toThrow(
      'unsupported under the extension',
    );
  },
);

test('an encoded M4A file decodes to the same tone', async () => {
  const { audioDecoder, m4aEncoder, path } = await createServicesWithFile(
    'sine.wav',
    createSineWav(),
  );

  await m4aEncoder.encodeM4a(path, `${path}.m4a`);

  const { channels } = await audioDecoder.decodeFile(`${path}.m4a`);
  expect(measureToneLevel(channels[0], 440)).toBeCloseTo(0.5, 1);
});

test('a thumbnail is a JPEG file', async () => {
  const { thumbnailGenerator, fileSystem, path } = await createServicesWithFile(
    'video.mp4',
    await createVideoFile(),
  );

  await thumbnailGenerator.createThumbnail(path, `${path}.jpg`);

  expect([...(await fileSystem.readBytes(`${path}.jpg`, 0, 2))]).toEqual([
    0xff, 0xd8,
  ]);
});
