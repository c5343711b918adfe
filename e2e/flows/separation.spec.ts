import { expect } from '@playwright/test';
import { measureRms } from '../../dev/common/signalMath';
import { createToneFile, test } from '../support/fixtures';
import { installOutputProbe } from '../support/outputProbe';
import {
  getButton,
  importFile,
  LONG_TIMEOUT,
  separateProject,
} from '../support/preview';

test('the demo song separates into six tracks, which play until all are muted', async ({
  page,
}) => {
  const readOutput = await installOutputProbe(page);
  const measureOutputLevel = async () => measureRms(await readOutput());
  await importFile(page);
  await separateProject(page);
  await expect(page.getByRole('switch', { name: /^Mute/ })).toHaveCount(6);

  await page.getByRole('switch', { name: 'Loop' }).click();
  await page.getByLabel('Mute Vocals').click();
  await getButton(page, 'Play').click();
  await expect.poll(measureOutputLevel).toBeGreaterThan(0.02);

  for (const name of ['Drums', 'Bass', 'Guitar', 'Piano', 'Other']) {
    await page.getByLabel(`Mute ${name}`).click();
  }
  await expect.poll(measureOutputLevel).toBe(0);
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a downloaded model splits the guitar into three detail tracks', async ({
  page,
}) => {
  await importFile(page, createToneFile(2000));
  await separateProject(page);

  await getButton(page, 'Detail split of Guitar').click();
  await getButton(page, 'Download').click();
  await getButton(page, 'Split').click();

  for (const name of ['Lead Guitar', 'Acoustic Guitar', 'Remaining Other']) {
    await expect(page.getByLabel(`Mute ${name}`)).toBeVisible(LONG_TIMEOUT);
  }
  await expect(page.getByLabel('Mute Guitar')).toBeHidden();
});
