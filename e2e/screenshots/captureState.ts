import type { Page } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { VIEWPORTS } from '../support/browser';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_DURATION_MS = 300;
const RENDER_DURATION_MS = 300;

const VARIANTS = [
  { viewport: VIEWPORTS.desktop, colorScheme: 'dark', fontScale: 1 },
  { viewport: VIEWPORTS.desktop, colorScheme: 'light', fontScale: 1 },
  { viewport: VIEWPORTS.desktop, colorScheme: 'light', fontScale: 1.3 },
  { viewport: VIEWPORTS.smallPhone, colorScheme: 'light', fontScale: 1 },
  { viewport: VIEWPORTS.smallPhone, colorScheme: 'dark', fontScale: 1 },
  { viewport: VIEWPORTS.smallPhone, colorScheme: 'dark', fontScale: 1.3 },
] as const;

/** Writes one image that shows the current screen in every variant, side by side. */
export async function captureState(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const images = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    images.push(await page.locator('body').screenshot());
  }
  await applyVariant(page, VARIANTS[0]);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const join = { across: images.length, shim: 12, background: '#2b3133' };
  await sharp(images, { join }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

async function applyVariant(
  page: Page,
  { viewport, colorScheme, fontScale }: (typeof VARIANTS)[number],
): Promise<void> {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(scale => {
    document.body.dataset.fontScale = String(scale);
    window.visualViewport!.dispatchEvent(new Event('resize'));
  }, fontScale);
  await page.waitForTimeout(RENDER_DURATION_MS);
  await scaleText(page, fontScale);
}

/** Imitates the phone's text size setting, but also scales the text that opts out of it. */
function scaleText(page: Page, fontScale: number): Promise<void> {
  return page
    .locator('[dir=auto], [dir=auto] > span')
    .evaluateAll((elements, scale) => {
      const textElements = elements.filter(element =>
        getComputedStyle(element).fontFamily.includes('Barlow'),
      );
      for (const element of textElements) {
        element.style.fontSize = '';
        if (scale !== 1) {
          const fontSize = parseFloat(getComputedStyle(element).fontSize);
          element.style.fontSize = `${fontSize * scale}px`;
        }
      }
    }, fontScale);
}
