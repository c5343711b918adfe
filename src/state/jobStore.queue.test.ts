import { createTestServices, seedImportedProject } from '../../dev/testing';
import {
  listReferencedFiles,
  listStoredFiles,
  pauseWrites,
} from '../../dev/testing/jobs';
import { findProject } from './libraryStore';
import { loadStores } from './stores';

/** Starts two separations, and pauses the first at its first write. */
async function separateTwoProjects() {
  const services = await createTestServices();
  const seedProject = async () =>
    (await seedImportedProject(services, { analyzedAt: 1 })).id;
  const projectIds = [await seedProject(), await seedProject()];
  const stores = await loadStores(services);

  const { waitForPause, resumeWrites } = pauseWrites(services);
  const results = Promise.all(
    projectIds.map(id => stores.jobs.getState().separateProject(id)),
  );
  await waitForPause();
  return { ...stores, services, results, resumeWrites };
}

test('the second separation waits for the first', async () => {
  const { jobs, context, results, resumeWrites } = await separateTwoProjects();
  expect(jobs.getState().jobs).toMatchObject([
    { status: 'running' },
    { status: 'waiting' },
  ]);

  resumeWrites();

  expect(await results).toEqual([true, true]);
  expect(await listStoredFiles(context)).toEqual(
    await listReferencedFiles(context),
  );
});

test('a waiting separation is cancelled at once', async () => {
  const { jobs, library, results, resumeWrites } = await separateTwoProjects();
  const [, { id, projectId }] = jobs.getState().jobs;

  await jobs.getState().cancelJob(id);

  expect(findProject(library.getState(), projectId).state).toBe('imported');
  resumeWrites();
  expect(await results).toEqual([true, false]);
});

test('a kill interrupts the running and the waiting separation', async () => {
  const { services } = await separateTwoProjects();

  const { library } = await loadStores(await services.restartApp());

  expect(library.getState().projects).toMatchObject(
    Array(2).fill({
      state: 'imported',
      errorMessage: 'Separation interrupted',
    }),
  );
});
