import { readFile } from 'node:fs/promises';
import {
  createJobControl,
  createTestContext,
  listFiles,
  seedImportedProject,
} from '../../../dev/testing';
import { deleteProject } from '../storage/deleteProject';
import { exportVideo } from './exportVideo';
import { resolveUri } from '../storage/projectFiles';

let context;
let services;
let project;
let sourcePath;

beforeEach(async () => {
  context = await createTestContext();
  ({ services } = context);
  project = await seedImportedProject(services, { durationMs: 100 });
  sourcePath = resolveUri(services.fileSystem, project.sourceUri);
});

const runExport = () => exportVideo(services, project, createJobControl());

test('the shared file equals the source', async () => {
  await runExport();

  const [sharedPath] = services.shareSheet.sharedFiles[0].paths;
  expect(await readFile(sharedPath)).toEqual(await readFile(sourcePath));
});

test.each([
  ['qt  ', 'Test Song - Video.mov', 'video/quicktime'],
  ['isom', 'Test Song - Video.mp4', 'video/mp4'],
])('the brand "%s" is shared as %s', async (brand, fileName, mimeType) => {
  await services.fileSystem.writeFile(
    sourcePath,
    Buffer.from(`\0\0\0\x0cftyp${brand}`),
  );

  await runExport();

  expect(services.shareSheet.sharedFiles).toEqual([
    { paths: [expect.stringContaining(fileName)], mimeType },
  ]);
});

test('a copy that does not fit is refused', async () => {
  services.device.freeBytes = project.sourceSizeBytes - 1;

  await expect(runExport()).rejects.toThrow('Not enough storage');
});

test('deleting the project deletes the copy', async () => {
  await runExport();

  await deleteProject(context, project.id);

  expect(await listFiles(services.fileSystem.cacheDirectory)).toEqual([]);
});
