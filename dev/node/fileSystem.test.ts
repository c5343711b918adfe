import { createTestDirectory } from '../testing/cleanup';
import { createNodeFileSystem } from './fileSystem';

async function createFileSystemWithFile() {
  const fileSystem = await createNodeFileSystem(await createTestDirectory());
  const path = `${fileSystem.documentsDirectory}/file`;
  await fileSystem.writeFile(path, Uint8Array.of(1, 2, 3));
  return { fileSystem, path };
}

test('a ranged read sees appended and overwritten bytes', async () => {
  const { fileSystem, path } = await createFileSystemWithFile();

  await fileSystem.appendBytes(path, Uint8Array.of(4, 5));
  await fileSystem.writeBytes(path, 2, Uint8Array.of(9));

  expect([...(await fileSystem.readBytes(path, 1, 3))]).toEqual([2, 9, 4]);
});

test.each([
  [0, 0],
  [-1, 1],
  [0.5, 1],
  [2, 2],
])(
  'a read at position %d with length %d is rejected',
  async (position, length) => {
    const { fileSystem, path } = await createFileSystemWithFile();

    await expect(fileSystem.readBytes(path, position, length)).rejects.toThrow(
      RangeError,
    );
  },
);

test.each(['copyFile', 'movePath'])(
  '%s rejects an existing target',
  async methodName => {
    const { fileSystem, path } = await createFileSystemWithFile();
    await fileSystem.writeFile(`${path}-target`, Uint8Array.of(7));

    await expect(
      fileSystem[methodName](path, `${path}-target`),
    ).rejects.toThrow('already exists');
  },
);
