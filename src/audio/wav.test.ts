import fc from 'fast-check';
import { createNodeFileSystem } from '../../dev/node/fileSystem';
import { createTestDirectory } from '../../dev/testing/cleanup';
import {
  createWavWriter,
  getWavFileSize,
  openWavReader,
  WavFileError,
} from './wav';

const sampleArbitrary = fc.integer({ min: -32768, max: 32767 });
const framesArbitrary = fc.array(fc.tuple(sampleArbitrary, sampleArbitrary), {
  minLength: 1,
});

let fileSystem;
let path;

beforeEach(async () => {
  fileSystem = await createNodeFileSystem(await createTestDirectory());
  path = `${fileSystem.cacheDirectory}/test.wav`;
});

async function writeBlocks(...blocks) {
  const writer = await createWavWriter(fileSystem, path);
  for (const frames of blocks) {
    await writer.appendFrames(Int16Array.from(frames.flat()));
  }
  await writer.finalizeFile();
}

test('the reader returns the appended blocks in order', () =>
  fc.assert(
    fc.asyncProperty(fc.array(framesArbitrary), async blocks => {
      await writeBlocks(...blocks);

      const { frameCount, readFrames } = await openWavReader(fileSystem, path);

      expect([...(await readFrames(0, frameCount))]).toEqual(blocks.flat(2));
    }),
  ));

test('any range reads as its frames, with silence outside the file', () =>
  fc.assert(
    fc.asyncProperty(
      framesArbitrary,
      fc.integer({ min: -20, max: 20 }),
      fc.nat(40),
      async (frames, startFrame, length) => {
        await writeBlocks(frames);
        const { readFrames } = await openWavReader(fileSystem, path);

        const expected = Array.from(
          { length },
          (_, index) => frames[startFrame + index] ?? [0, 0],
        );
        expect([...(await readFrames(startFrame, length))]).toEqual(
          expected.flat(),
        );
      },
    ),
  ));

test('a file truncated at any byte is rejected', () =>
  fc.assert(
    fc.asyncProperty(framesArbitrary, fc.nat(), async (frames, seed) => {
      await writeBlocks(frames);
      const fileSize = getWavFileSize(frames.length);
      const bytes = await fileSystem.readBytes(path, 0, fileSize);
      await fileSystem.writeFile(path, bytes.subarray(0, seed % fileSize));

      await expect(openWavReader(fileSystem, path)).rejects.toThrow(
        WavFileError,
      );
    }),
  ));

test('a file with any header byte changed is rejected', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(getWavFileSize(0) - 1),
      fc.integer({ min: 1, max: 255 }),
      async (position, increment) => {
        await writeBlocks([[1, 2]]);
        const [byte] = await fileSystem.readBytes(path, position, 1);
        await fileSystem.writeBytes(
          path,
          position,
          Uint8Array.of(byte + increment),
        );

        await expect(openWavReader(fileSystem, path)).rejects.toThrow(
          WavFileError,
        );
      },
    ),
  ));

test('a file that was never finalized is rejected', async () => {
  const writer = await createWavWriter(fileSystem, path);
  await writer.appendFrames(Int16Array.of(1, 2));

  await expect(openWavReader(fileSystem, path)).rejects.toThrow(WavFileError);
});

test('a missing file is rejected', async () => {
  await expect(openWavReader(fileSystem, path)).rejects.toThrow(WavFileError);
});

test('the writer appends only the samples of a typed-array view', async () => {
  const writer = await createWavWriter(fileSystem, path);
  await writer.appendFrames(Int16Array.of(1, 2, 3, 4, 5, 6).subarray(2, 4));
  await writer.finalizeFile();

  const { frameCount, readFrames } = await openWavReader(fileSystem, path);

  expect([...(await readFrames(0, frameCount))]).toEqual([3, 4]);
});
