import { createAutosaveStore } from './autosaveStore';

let saveEdits;
let autosave;

beforeEach(() => {
  jest.useFakeTimers();
  saveEdits = jest.fn(async () => {});
  autosave = createAutosaveStore({ saveEdits }).getState();
});

afterEach(() => jest.useRealTimers());

test('a continuous drag is stored at least once a second', async () => {
  for (let timeMs = 0; timeMs < 5000; timeMs += 20) {
    autosave.scheduleEdits('song', { project: { playheadMs: timeMs } });
    await jest.advanceTimersByTimeAsync(20);

    const [, storedEdits] = saveEdits.mock.lastCall;
    expect(timeMs - storedEdits.project.playheadMs).toBeLessThan(1000);
  }
});

test('edits from a failed write are stored with the next one', async () => {
  saveEdits.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  autosave.scheduleEdits('song', {
    project: { speed: 0.5 },
    tracks: { bass: { muted: true } },
  });
  await jest.runAllTimersAsync();

  autosave.scheduleEdits('song', { tracks: { bass: { volume: 0.8 } } });
  await jest.runAllTimersAsync();

  expect(saveEdits).toHaveBeenLastCalledWith('song', {
    project: { speed: 0.5 },
    tracks: { bass: { muted: true, volume: 0.8 } },
  });
});

test('an edit made during a write is stored after it', async () => {
  autosave.scheduleEdits('song', { project: { speed: 0.5 } });
  autosave.scheduleEdits('song', { project: { speed: 0.75 } });

  await jest.runAllTimersAsync();

  expect(saveEdits.mock.lastCall[1].project).toEqual({ speed: 0.75 });
});
