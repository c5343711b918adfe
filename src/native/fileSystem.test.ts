import { Buffer } from 'node:buffer';
import { createFileSystem } from './fileSystem';

const PATH = '/var/track.wav';

/** Keeps the libraries' argument orders, their UTF-8 default and their short reads. */
function setUp({ freeBytes = 0 } = {}) {
  const files = new Map([[PATH, Buffer.of(0, 1, 2, 3, 255)]]);
  const fs = {
    exists: async path => files.has(path),
    readDir: async () => [
      {
        name: 'track.wav',
        path: `/private${PATH}`,
        size: 5,
        isDirectory: () => false,
      },
    ],
    read: async (path, length, position, encoding) =>
      files.get(path).toString(encoding, position, position + length),
    write: async (path, content, position, encoding) =>
      files.get(path).write(content, position, encoding),
    writeFile: async (path, content, encoding) =>
      files.set(path, Buffer.from(content, encoding)),
    appendFile: async (path, content, encoding) =>
      files.set(
        path,
        Buffer.concat([files.get(path), Buffer.from(content, encoding)]),
      ),
    async unlink(path) {
      if (!files.delete(path)) {
        throw new Error('ENOENT');
      }
    },
  };
  const base64 = {
    fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
    toByteArray: text => Uint8Array.from(Buffer.from(text, 'base64')),
  };
  return createFileSystem({
    fs,
    base64,
    deviceInfo: { getFreeDiskStorage: async () => freeBytes },
  });
}

test('readBytes returns the requested range', async () => {
  expect(await setUp().readBytes(PATH, 2, 3)).toEqual(Uint8Array.of(2, 3, 255));
});

test('readBytes rejects a range that a truncated file does not hold', async () => {
  await expect(setUp().readBytes(PATH, 3, 4)).rejects.toThrow(RangeError);
});

test('written, appended and overwritten bytes read back unchanged', async () => {
  const fileSystem = setUp();

  await fileSystem.writeFile(PATH, Uint8Array.of(200, 201));
  await fileSystem.appendBytes(PATH, Uint8Array.of(202));
  await fileSystem.writeBytes(PATH, 1, Uint8Array.of(255));

  expect(await fileSystem.readBytes(PATH, 0, 3)).toEqual(
    Uint8Array.of(200, 255, 202),
  );
});

test('removePath accepts a path that is already removed', async () => {
  const fileSystem = setUp();

  await fileSystem.removePath(PATH);
  await fileSystem.removePath(PATH);

  expect(await fileSystem.exists(PATH)).toBe(false);
});

test('listed paths keep the prefix of the listed directory', async () => {
  expect(await setUp().listDirectory('/var')).toEqual([
    { name: 'track.wav', path: PATH, isDirectory: false, sizeBytes: 5 },
  ]);
});

test('a failed free-space query is not reported as a full disk', async () => {
  await expect(setUp({ freeBytes: -1 }).getFreeBytes()).rejects.toThrow(
    'getFreeDiskStorage',
  );
});
