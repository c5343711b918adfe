import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PERMISSIONS } from './e2e/support/browser';

const isCi = Boolean(process.env.CI);
const port = isCi ? 8092 : 8081;
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e/flows',
  // Inference and real-time audio need the processor to themselves.
  workers: 1,
  timeout: 420000,
  expect: { timeout: 30000 },
  forbidOnly: isCi,
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: LAUNCH_OPTIONS,
    permissions: PERMISSIONS,
    actionTimeout: 60000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npm run dev -- --port ${port} --no-interactive`,
    // Waiting for the bundle keeps Metro's first build out of the first flow.
    url: `${baseURL}/dev/index.bundle?platform=web&dev=true`,
    timeout: 600000,
    reuseExistingServer: !isCi,
  },
});
