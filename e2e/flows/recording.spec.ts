import { expect, type Page } from '@playwright/test';
import { test } from '../support/fixtures';
import { getButton, LONG_TIMEOUT } from '../support/preview';

async function startTake(page: Page, sourceLabel: string) {
  await getButton(page, 'Add a song').click();
  await getButton(page, sourceLabel).click();
  await getButton(page, 'Start recording').click();
}

/** Saves the take once it is at least two seconds long. */
async function saveTake(page: Page) {
  await expect(page.getByRole('timer')).not.toHaveText(/^0:0[01]/);
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Play').waitFor(LONG_TIMEOUT);
}

function getVideoTime(page: Page): Promise<number> {
  return page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);
}

test('an audio take shows its level and becomes a project', async ({
  page,
}) => {
  const getLevel = async () =>
    Number(await page.getByLabel('Input level').getAttribute('aria-valuenow'));

  await startTake(page, 'Record Audio');
  await expect.poll(getLevel, { intervals: [30] }).toBeGreaterThan(0);
  await saveTake(page);

  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Recording /)).toBeVisible();
});

test('a video take plays in the video pane', async ({ page }) => {
  await startTake(page, 'Record Video');
  await saveTake(page);

  await page.getByRole('switch', { name: 'Loop' }).click();
  await getButton(page, 'Play').click();

  await expect.poll(() => getVideoTime(page)).toBeGreaterThan(0.5);
});

test('a library video follows a seek on the waveform', async ({ page }) => {
  await getButton(page, 'Add a song').click();
  await getButton(page, 'Photo Library').click();
  await getButton(page, 'Demo video').click();

  await page.getByTestId('waveform').click(LONG_TIMEOUT);

  await expect.poll(() => getVideoTime(page)).toBeCloseTo(12.5, 0);
});
