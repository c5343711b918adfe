import { expect, type Page } from '@playwright/test';
import { createToneFile, test } from '../support/fixtures';
import { dragHorizontally } from '../support/gestures';
import {
  getButton,
  importFile,
  reloadPreview,
  separateProject,
} from '../support/preview';

/** Twice the time within which the app must save an edit. */
const AUTOSAVE_WAIT_MS = 2000;

async function expectStorageUsed(page: Page, expectedText: RegExp) {
  await getButton(page, 'Settings').click();
  await expect(page.getByTestId('storage-used')).toHaveText(expectedText);
  await getButton(page, 'Back').click();
}

test('a project resumes with its mix, speed and playhead after a reload', async ({
  page,
}) => {
  await importFile(page, createToneFile(9000));
  await separateProject(page);
  await page.getByLabel('Solo Bass').click();
  await page.getByRole('radio', { name: '0.75×' }).click();
  await dragHorizontally(page.getByTestId('waveform'), {
    startFraction: 0.1,
    endFraction: 0.5,
  });
  await page.waitForTimeout(AUTOSAVE_WAIT_MS);

  await reloadPreview(page);
  await getButton(page, /^Tone,/).click();

  await expect(page.getByLabel('Solo Bass')).toBeChecked();
  await expect(page.getByRole('radio', { name: '0.75×' })).toBeChecked();
  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    /^0:04/,
  );
});

test('swiping a project away deletes it and frees its storage', async ({
  page,
}) => {
  await importFile(page, createToneFile(10000));
  await getButton(page, 'Back').click();
  await expectStorageUsed(page, /^3\.5\d? MB$/);

  await dragHorizontally(getButton(page, /^Tone,/), {
    startFraction: 0.8,
    endFraction: 0.3,
  });
  await getButton(page, 'Delete Tone').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText(/^No projects yet/)).toBeVisible();
  await expectStorageUsed(page, /^0 /);
});

test('a file that is not audio is refused', async ({ page }) => {
  await getButton(page, 'Import').click();
  await getButton(page, 'Files').click();

  await page.getByLabel('Choose a file').setInputFiles({
    name: 'notes.mp3',
    mimeType: 'audio/mpeg',
    buffer: Buffer.from('plain text'),
  });

  await expect(page.getByText(/^This file can.t be read/)).toBeVisible();
});
