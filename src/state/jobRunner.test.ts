import { createJobRunner } from './jobRunner';

test('progress updates the job list once per percent', async () => {
  let jobs = [];
  const setJobs = jest.fn(nextJobs => (jobs = nextJobs));
  const runner = createJobRunner(() => jobs, setJobs);
  let updateCount;

  await runner.runJob(
    { kind: 'export', projectId: 'song', trackId: null },
    async ({ onProgress }) => {
      setJobs.mockClear();
      for (let blockCount = 1; blockCount <= 5000; blockCount++) {
        onProgress(blockCount / 5000);
      }
      updateCount = setJobs.mock.calls.length;
    },
  );

  expect(updateCount).toBe(100);
});
