import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, relative } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createNodeFileSystem } from '../../dev/node/fileSystem';
import { createTestDirectory } from '../../dev/testing/cleanup';
import { listFiles } from '../../dev/testing/inspection';
import { createMediaPicker } from './mediaPicker';

async function setUp() {
  const fileSystem = await createNodeFileSystem(
    `${await createTestDirectory()}/app data`,
  );
  const { cacheDirectory } = fileSystem;

  async function writeCopy(relativePath) {
    const path = `${cacheDirectory}/${relativePath}`;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, 'content');
    return pathToFileURL(path).href;
  }

  const documentPicker = {
    types: {},
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: error => 'code' in error,
    pick: jest.fn(async () => [
      { uri: 'content://1', name: 'AC/DC 100% #1.mp3' },
    ]),
    keepLocalCopy: jest.fn(async ({ files }) => [
      {
        status: 'success',
        localUri: await writeCopy(`uuid/${files[0].fileName}`),
      },
    ]),
  };
  const imagePicker = {
    launchImageLibrary: jest.fn(async () => {
      const uris = await Promise.all(
        [1, 2, 3].map(index =>
          writeCopy(`rn_image_picker_lib_temp_${index}.mp4`),
        ),
      );
      return { assets: [{ uri: uris[1], fileName: 'Rehearsal.mp4' }] };
    }),
  };
  const picker = createMediaPicker({ documentPicker, imagePicker, fileSystem });
  return { picker, documentPicker, imagePicker, fileSystem, cacheDirectory };
}

test('a picked file keeps its content and its name', async () => {
  const { picker } = await setUp();

  const file = await picker.pickFile();

  expect(file.name).toBe('AC/DC 100% #1.mp3');
  expect(await readFile(file.path, 'utf8')).toBe('content');
});

test('picking a file removes the directory that the library created', async () => {
  const { picker, fileSystem, cacheDirectory } = await setUp();

  await picker.pickFile();

  expect(await fileSystem.exists(`${cacheDirectory}/uuid`)).toBe(false);
});

test('dismissing the file picker resolves to null', async () => {
  const { picker, documentPicker } = await setUp();
  documentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await picker.pickFile()).toBeNull();
});

test('a failed file copy rejects with its cause', async () => {
  const { picker, documentPicker } = await setUp();
  documentPicker.keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'ENOSPC' },
  ]);

  await expect(picker.pickFile()).rejects.toThrow('ENOSPC');
});

test('picking a video leaves only the returned copy', async () => {
  const { picker, cacheDirectory } = await setUp();

  const video = await picker.pickLibraryVideo();

  expect(video.name).toBe('Rehearsal.mp4');
  expect(await listFiles(cacheDirectory)).toEqual([
    relative(cacheDirectory, video.path),
  ]);
});

test('dismissing the photo library resolves to null', async () => {
  const { picker, imagePicker } = await setUp();
  imagePicker.launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await picker.pickLibraryVideo()).toBeNull();
});

test('an error code from the photo library rejects', async () => {
  const { picker, imagePicker } = await setUp();
  imagePicker.launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(picker.pickLibraryVideo()).rejects.toThrow('others');
});
