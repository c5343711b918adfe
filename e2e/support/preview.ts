import type { Locator, Page } from '@playwright/test';
import type { Settings } from '../../src/domain/settings';
import { VIEWPORTS } from './browser';

/** Allows for Metro's first build, or for inference on a busy machine. */
export const LONG_TIMEOUT = { timeout: 300000 };

interface PreviewOptions {
  theme?: Settings['theme'];
  viewport?: keyof typeof VIEWPORTS;
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Starts the app at the Library, with the data that the browser profile holds. */
export async function openPreview(
  page: Page,
  { theme = 'dark', viewport = 'phone' }: PreviewOptions = {},
): Promise<void> {
  await page.setViewportSize(VIEWPORTS[viewport]);
  await page.goto('/preview/replaced');
  await page.evaluate(
    settings => localStorage.setItem('settings', settings),
    JSON.stringify({ state: { theme } }),
  );
  await reloadPreview(page);
}

/** Kills the app and starts it again. */
export async function reloadPreview(page: Page): Promise<void> {
  await page.goto('/preview', LONG_TIMEOUT);
  await page.locator('#splash-screen').waitFor({ state: 'detached' });
}

/** Imports `file`, or by default the demo song, from the Library and waits for the Player. */
export async function importFile(
  page: Page,
  file?: Parameters<Locator['setInputFiles']>[0],
): Promise<void> {
  await getButton(page, 'Add a song').click();
  await getButton(page, 'Files').click();
  if (file === undefined) {
    await getButton(page, 'Demo song').click();
  } else {
    await page.locator('dialog[open] input').setInputFiles(file);
  }
  await getButton(page, 'Play').waitFor(LONG_TIMEOUT);
}

/** Separates the project that is open in the Player, and waits for the mixer. */
export async function separateProject(page: Page): Promise<void> {
  await getButton(page, 'Separate').click();
  await page.getByLabel('Mute Vocals').waitFor(LONG_TIMEOUT);
}
