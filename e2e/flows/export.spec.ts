import { expect, type Download, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { measureToneLevel, sliceSignal } from '../../dev/testing/signals';
import { SAMPLE_RATE } from '../../src/audio/pcm';
import { createToneFile, test } from '../support/fixtures';
import { getButton, importFile } from '../support/preview';

/** Returns the left channel, decoded by Chromium and not by the FFmpeg build that encoded it. */
async function decodeDownload(page: Page, download: Download) {
  return page.evaluate(
    async ({ bytes, sampleRate }) => {
      const context = new OfflineAudioContext({ length: 1, sampleRate });
      return (await context.decodeAudioData(bytes.buffer)).getChannelData(0);
    },
    {
      bytes: new Uint8Array(await readFile(await download.path())),
      sampleRate: SAMPLE_RATE,
    },
  );
}

for (const format of ['m4a', 'wav']) {
  test(`a half-speed mix exports as ${format} at twice the length and the same pitch`, async ({
    page,
  }) => {
    await importFile(page, createToneFile(2000));
    await page.getByRole('radio', { name: '0.5×' }).click();
    await getButton(page, 'Export').click();
    await page.getByRole('radio', { name: format }).click();

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Export mix').click(),
    ]);

    const signal = await decodeDownload(page, download);
    expect(download.suggestedFilename()).toMatch(
      new RegExp(`^Tone - .+\\.${format}$`),
    );
    expect(signal.length / SAMPLE_RATE).toBeCloseTo(4, 1);
    expect(measureToneLevel(sliceSignal(signal, 2000, 2200), 440)).toBeCloseTo(
      0.5,
      1,
    );
  });
}
