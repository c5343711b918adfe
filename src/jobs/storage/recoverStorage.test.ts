import { range } from 'es-toolkit';
import {
  createTestContext,
  listFiles,
  seedImportedProject,
  seedSeparatedProject,
} from '../../../dev/testing';
import {
  listReferencedFiles,
  listStoredFiles,
} from '../../../dev/testing/jobs';
import {
  createTrackSetUri,
  getProjectDirectoryUri,
  resolveUri,
} from './projectFiles';
import { recoverStorage } from './recoverStorage';
import { getParentUri } from './storedFiles';

let context;
let fileSystem;

beforeEach(async () => {
  context = await createTestContext();
  fileSystem = context.services.fileSystem;
});

async function createFile(uri, rootDirectory = fileSystem.documentsDirectory) {
  await fileSystem.makeDirectory(`${rootDirectory}/${getParentUri(uri)}`);
  await fileSystem.writeFile(`${rootDirectory}/${uri}`, Uint8Array.of(1));
}

test('an interrupted separation returns to imported with a notice', async () => {
  const { id } = await seedImportedProject(context.services, {
    state: 'separating',
  });

  await recoverStorage(context);

  expect(await context.repository.getProject(id)).toMatchObject({
    state: 'imported',
    errorMessage: 'Separation interrupted',
  });
});

test('an interrupted second separation keeps the first', async () => {
  const { project } = await seedSeparatedProject(context.services);
  await context.repository.updateProject(project.id, { state: 'separating' });

  await recoverStorage(context);

  expect(await context.repository.getProject(project.id)).toEqual(project);
});

test('removes exactly the files that no row refers to', async () => {
  const { project } = await seedSeparatedProject(context.services);
  await createFile('projects/deleted/mixture.wav');
  await createFile(`${createTrackSetUri(project.id)}.partial/bass.wav`);
  await createFile('models/unknown.tflite');

  await recoverStorage(context);

  expect(await listStoredFiles(context)).toEqual(
    await listReferencedFiles(context),
  );
});

test('removes no project file when the rows cannot be read', async () => {
  await seedSeparatedProject(context.services);
  const storedFiles = await listStoredFiles(context);
  jest
    .spyOn(context.services.database, 'execute')
    .mockRejectedValue(new Error('I/O error'));

  await recoverStorage(context);

  expect(await listStoredFiles(context)).toEqual(storedFiles);
});

test('removes exports, partial downloads and picked files', async () => {
  await createFile('exports/1/Song - Bass.wav', fileSystem.cacheDirectory);
  await createFile('downloads/1', fileSystem.cacheDirectory);
  await createFile('picked/song.mp3', fileSystem.cacheDirectory);

  await recoverStorage(context);

  expect(await listFiles(fileSystem.cacheDirectory)).toEqual([]);
});

test('keeps an unsaved take', async () => {
  await createFile('recordings/take.m4a');

  await recoverStorage(context);

  expect(await listStoredFiles(context)).toEqual(['recordings/take.m4a']);
});

test('lists one directory however many projects exist', async () => {
  const project = await seedImportedProject(context.services);
  for (const id of range(20).map(String)) {
    await context.repository.addProject({ ...project, id });
    await fileSystem.makeDirectory(
      resolveUri(fileSystem, getProjectDirectoryUri(id)),
    );
  }
  const listDirectory = jest.spyOn(fileSystem, 'listDirectory');

  await recoverStorage(context);

  expect(listDirectory).toHaveBeenCalledTimes(1);
});
