import {
  createJobControl,
  createTestContext,
  seedImportedProject,
} from '../../../dev/testing';
import { injectFault, listStoredFiles } from '../../../dev/testing/jobs';
import { deleteProject } from './deleteProject';
import { prepareMixture } from '../import/prepareMixture';

let context;
let project;
let storedFiles;

beforeEach(async () => {
  context = await createTestContext();
  project = await seedImportedProject(context.services);
  storedFiles = await listStoredFiles(context);
});

const rejectTransactions = () =>
  jest
    .spyOn(context.services.database, 'executeTransaction')
    .mockRejectedValue(new Error('transaction failed'));

test('a failed transaction removes no file', async () => {
  rejectTransactions();

  await expect(deleteProject(context, project.id)).rejects.toThrow(
    'transaction failed',
  );

  expect(await listStoredFiles(context)).toEqual(storedFiles);
});

test('a project can be deleted on a full disk', async () => {
  injectFault(context.services, 'fullDisk', 0);

  await deleteProject(context, project.id);

  expect(await context.repository.listProjects()).toEqual([]);
  expect(await listStoredFiles(context)).toEqual([]);
});

describe('when the disk stays full after the mixture is removed', () => {
  let error;

  beforeEach(async () => {
    const { device } = context.services;
    const { freeBytes } = device;
    const executeTransaction = rejectTransactions();
    device.freeBytes = 0;
    error = await deleteProject(context, project.id).catch(reason => reason);
    device.freeBytes = freeBytes;
    executeTransaction.mockRestore();
  });

  test('the error is "Not enough storage"', () => {
    expect(error.message).toBe('Not enough storage');
  });

  test('the mixture can be restored from the source', async () => {
    await prepareMixture(context, project.id, createJobControl().signal);

    expect(await listStoredFiles(context)).toEqual(storedFiles);
  });

  test('a later attempt deletes everything', async () => {
    await deleteProject(context, project.id);

    expect(await listStoredFiles(context)).toEqual([]);
  });
});
