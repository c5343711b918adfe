import { chromium, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** At `desktop` size, the body is a 390 × 844 phone with safe-area insets. */
export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
  desktop: { width: 1000, height: 900 },
};

export const PERMISSIONS = ['microphone', 'camera'];

export const LAUNCH_OPTIONS = {
  executablePath: execFileSync('which', ['chromium']).toString().trim(),
  args: ['--use-fake-device-for-media-stream'],
};

/** Runs `operation` outside the test runner. The app's data persists in `profileDirectory`. */
export async function withPreviewPage(
  profileDirectory: string,
  operation: (page: Page) => Promise<void>,
): Promise<void> {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...LAUNCH_OPTIONS,
    baseURL: 'http://localhost:8081',
    permissions: PERMISSIONS,
  });
  context.setDefaultTimeout(60000);
  const [page] = context.pages();
  page.on('pageerror', error => console.error(error));
  page.on(
    'console',
    message =>
      ['error', 'warning'].includes(message.type()) &&
      console.error(message.text()),
  );
  try {
    await operation(page);
  } finally {
    await context.close();
  }
}
