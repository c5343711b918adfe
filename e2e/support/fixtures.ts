import { test as baseTest, expect } from '@playwright/test';
import { createSineWav } from '../../dev/testing/signals';
import { openPreview } from './preview';

/** Its `page` shows the Library of a fresh install. A logged error fails the test. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(String(error.stack)));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await openPreview(page);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Returns a 440 Hz sine for the file picker. Its project is titled "Tone". */
export function createToneFile(durationMs: number) {
  const buffer = Buffer.from(createSineWav({ durationMs }));
  return { name: 'Tone.wav', mimeType: 'audio/wav', buffer };
}
