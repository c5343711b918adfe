import { openSeparatedPlayback } from '../../dev/testing/playback';
import { createLoop } from '../domain/loops';

/** Mutes the bass and adds a loop while autosave cannot write. */
async function editOnFullDisk() {
  const playback = await openSeparatedPlayback({ durationMs: 1000 });
  const { stores, projectId, editTrack } = playback;
  jest
    .spyOn(stores.context.repository, 'saveEdits')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  editTrack('bass', { muted: true });
  stores.project
    .getState()
    .setLoops([createLoop(projectId, { startMs: 0, endMs: 500 }, [])]);
  await stores.autosave.getState().flushEdits();
  return playback;
}

test('a project opens again with the edits that could not be stored', async () => {
  const { stores, projectId, findTrack } = await editOnFullDisk();
  stores.project.getState().closeProject();

  await stores.project.getState().openProject(projectId);

  expect(findTrack('bass').muted).toBe(true);
  expect(stores.project.getState().loops).toMatchObject([{ endMs: 500 }]);
});

test('deleting a project clears the failure to store its edits', async () => {
  const { stores, projectId } = await editOnFullDisk();

  await stores.jobs.getState().deleteProject(projectId);

  expect(stores.autosave.getState().hasFailed).toBe(false);
});
