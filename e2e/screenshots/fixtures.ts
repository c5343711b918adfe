import { test as baseTest, type Locator, type Page } from '@playwright/test';
import { once } from 'es-toolkit';
import { renderDemoSong } from '../../dev/demoSong/renderDemoSong';
import { getButton, importFile, LONG_TIMEOUT } from '../support/preview';
import { captureState } from './captureState';

export const LONG_TITLE =
  'Everything I Never Told You (Live at the Old Harbour Hall, second night)';

interface DragOptions {
  /** From the control's left edge. The default is its centre. */
  startX?: number;
  deltaX?: number;
  deltaY?: number;
  holdMs?: number;
  isReleased?: boolean;
}

const getDemoSong = once(() => Buffer.from(renderDemoSong()));

function createAppDriver(page: Page) {
  const findText = (text: string | RegExp) =>
    page.getByText(text).filter({ visible: true }).first().waitFor();

  return {
    findText,

    importSong: (title: string) =>
      importFile(page, {
        name: `${title}.wav`,
        mimeType: 'audio/wav',
        buffer: getDemoSong(),
      }),

    async importDemoVideo() {
      await this.pressButtons('Add a song', 'Photo Library', 'Demo video');
      await getButton(page, 'Separate').waitFor(LONG_TIMEOUT);
    },

    async pressButtons(...names: (string | RegExp)[]) {
      for (const name of names) {
        await getButton(page, name).last().click();
      }
    },

    pressControl: (label: string) =>
      page.getByLabel(label, { exact: true }).last().click(),

    async dragControl(
      control: Locator,
      {
        startX,
        deltaX = 0,
        deltaY = 0,
        holdMs = 0,
        isReleased = true,
      }: DragOptions,
    ) {
      await control.hover();
      const box = (await control.boundingBox())!;
      const x = box.x + (startX ?? box.width / 2);
      const y = box.y + box.height / 2;
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.waitForTimeout(holdMs);
      await page.mouse.move(x + deltaX, y + deltaY, { steps: 8 });
      if (isReleased) {
        await page.mouse.up();
      }
    },

    /** Captures the screen once it shows `expectedText`. */
    async captureState(name: string, expectedText?: string | RegExp) {
      if (expectedText) {
        await findText(expectedText);
      }
      await captureState(page, name);
    },
  };
}

export const test = baseTest.extend<{
  app: ReturnType<typeof createAppDriver>;
}>({
  app: ({ page }, provideFixture) => provideFixture(createAppDriver(page)),
});
