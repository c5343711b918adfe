import { expect } from '@playwright/test';
import { createToneFile, test } from '../support/fixtures';
import { getButton, importFile, openPreview } from '../support/preview';

test('on a desktop, a dialog covers only the 390 × 844 phone display', async ({
  page,
}) => {
  await openPreview(page, { viewport: 'desktop' });
  await importFile(page, createToneFile(1000));

  await getButton(page, 'Project menu').click();
  await getButton(page, /^Delete project/).click();

  const modal = page
    .getByRole('dialog')
    .filter({ has: page.getByRole('alertdialog') });
  expect(await modal.boundingBox()).toMatchObject({ width: 390, height: 844 });
});
