import type { Page } from '@playwright/test';
import { sum } from 'es-toolkit';

/** Long enough for a list to render its last batch of rows. */
const TRACE_DURATION_MS = 3000;
const DATABASE_MARK = 'database';

/** Times are in microseconds. `tdur` is the thread's CPU time. */
interface TraceEvent {
  name: string;
  pid: number;
  tid: number;
  ts: number;
  dur: number;
  tdur?: number;
}

/** Gives each SQLite call a marked task of its own, since the phone runs it on another thread. */
export function isolateDatabaseTasks(page: Page): Promise<void> {
  return page.evaluate(markName => {
    const database = window.services.database!;
    const waitForNextTask = () => new Promise(resolve => setTimeout(resolve));
    const isolateMethod =
      <Input, Output>(method: (input: Input) => Promise<Output>) =>
      async (input: Input) => {
        await waitForNextTask();
        performance.mark(markName);
        return method(input).finally(waitForNextTask);
      };
    database.execute = isolateMethod(database.execute);
    database.executeTransaction = isolateMethod(database.executeTransaction);
  }, DATABASE_MARK);
}

/** Returns the CPU time of the main-thread tasks that follow `performAction`, SQLite's excluded. */
export async function measureTasks(
  page: Page,
  performAction: () => Promise<unknown>,
) {
  const browser = page.context().browser()!;
  await browser.startTracing(page, {
    categories: ['disabled-by-default-devtools.timeline', 'blink.user_timing'],
  });
  await page.evaluate(() => performance.mark('start'));
  await performAction();
  await page.waitForTimeout(TRACE_DURATION_MS);
  const trace: { traceEvents: TraceEvent[] } = JSON.parse(
    String(await browser.stopTracing()),
  );

  const start = trace.traceEvents.find(({ name }) => name === 'start')!;
  const events = trace.traceEvents.filter(
    ({ pid, tid, ts }) =>
      pid === start.pid && tid === start.tid && ts > start.ts,
  );
  const databaseMarks = events.filter(({ name }) => name === DATABASE_MARK);
  const isDatabaseTask = ({ ts, dur }: TraceEvent) =>
    databaseMarks.some(mark => mark.ts >= ts && mark.ts <= ts + dur);
  const durationsMs = events
    .filter(event => event.name === 'RunTask' && !isDatabaseTask(event))
    .map(({ tdur = 0 }) => tdur / 1000);
  return {
    longestTaskMs: Math.round(Math.max(...durationsMs)),
    totalMs: Math.round(sum(durationsMs)),
  };
}
