import type { Page } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { VIEWPORTS } from '../support/browser';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_DURATION_MS = 450;

const VARIANTS = [
  { viewport: VIEWPORTS.desktop, colorScheme: 'dark', textScale: 1 },
  { viewport: VIEWPORTS.desktop, colorScheme: 'light', textScale: 1 },
  { viewport: VIEWPORTS.desktop, colorScheme: 'dark', textScale: 1.3 },
  { viewport: VIEWPORTS.smallPhone, colorScheme: 'dark', textScale: 1 },
  { viewport: VIEWPORTS.smallPhone, colorScheme: 'light', textScale: 1 },
] as const;

/** Writes one image that shows the current screen in every variant, side by side. */
export async function captureState(page: Page, name: string): Promise<void> {
  const images = [];
  for (const { viewport, colorScheme, textScale } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await scaleText(page, textScale);
    images.push(await page.locator('body').screenshot());
    await scaleText(page, 1);
  }
  await page.setViewportSize(VIEWPORTS.desktop);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const join = { across: images.length, shim: 12, background: '#2b3133' };
  await sharp(images, { join }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

/**
 * Imitates the phone's text size setting, which browsers lack. It is stricter than a phone:
 * it also scales text that opts out, and the layouts for large text do not apply.
 */
function scaleText(page: Page, factor: number): Promise<void> {
  return page.locator('[dir=auto]').evaluateAll((elements, scale) => {
    for (const element of elements) {
      if (getComputedStyle(element).fontFamily.includes('Barlow')) {
        element.style.fontSize = '';
        if (scale !== 1) {
          element.style.fontSize = `${
            parseFloat(getComputedStyle(element).fontSize) * scale
          }px`;
        }
      }
    }
  }, factor);
}
