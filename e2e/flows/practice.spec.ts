import { expect } from '@playwright/test';
import { measureToneLevel } from '../../dev/testing/signals';
import { createToneFile, test } from '../support/fixtures';
import { dragHorizontally } from '../support/gestures';
import { installOutputProbe } from '../support/outputProbe';
import { getButton, importFile, LONG_TIMEOUT } from '../support/preview';

test('a long press and drag marks a loop, which is saved and repeats', async ({
  page,
}) => {
  await importFile(page, createToneFile(10000));

  await dragHorizontally(page.getByTestId('waveform'), {
    startFraction: 0.21,
    endFraction: 0.59,
    holdDurationMs: 500,
  });
  await getButton(page, 'Save loop').click();
  await getButton(page, 'Play').click();

  const getPositionText = () =>
    page
      .getByRole('slider', { name: 'Position' })
      .getAttribute('aria-valuetext');
  for (const expectedTime of [/^0:0[45]/, /^0:0[23]/]) {
    await expect
      .poll(getPositionText, { intervals: [100] })
      .toMatch(expectedTime);
  }
  await getButton(page, 'Loops').click();
  await expect(getButton(page, /^Loop 1, 0:02.*0:05/)).toBeVisible();
});

test('three semitones up at half speed turns 440 Hz into 523 Hz', async ({
  page,
}) => {
  const readOutput = await installOutputProbe(page);
  await importFile(page, createToneFile(10000));

  await page.getByRole('radio', { name: '0.5×' }).click();
  await getButton(page, 'Increase pitch').click({ clickCount: 3 });
  await getButton(page, 'Play').click();

  await expect
    .poll(async () => measureToneLevel(await readOutput(), 523.25))
    .toBeGreaterThan(0.4);
});

test('the demo song is in C, and its G chord is shown as V', async ({
  page,
}) => {
  await importFile(page);
  await getButton(page, 'Chords').click();

  await getButton(page, 'Find chords').click();
  await expect(getButton(page, /^Key /)).toHaveAccessibleName(
    'Key C',
    LONG_TIMEOUT,
  );
  await expect(getButton(page, /^G, beat \d, 0:03/).first()).toBeVisible();

  await page.getByRole('radio', { name: 'Numbers' }).click();
  await expect(getButton(page, /^V, beat \d, 0:03/).first()).toBeVisible();
});
