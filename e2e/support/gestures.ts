import type { Locator } from '@playwright/test';

interface DragOptions {
  /** Fractions of the target's width. */
  startFraction: number;
  endFraction: number;
  holdDurationMs?: number;
}

export async function dragHorizontally(
  target: Locator,
  { startFraction, endFraction, holdDurationMs = 0 }: DragOptions,
): Promise<void> {
  const page = target.page();
  // Waits until the target has stopped moving.
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.move(x + width * startFraction, y + height / 2);
  await page.mouse.down();
  // The page's own timer cannot fire before the timer of its long-press recognizer.
  await page.evaluate(
    delayMs => new Promise(resolve => setTimeout(resolve, delayMs)),
    holdDurationMs,
  );
  await page.mouse.move(x + width * endFraction, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
