import { defineConfig } from '@playwright/test';
import flowConfig from '../../playwright.config';

export default defineConfig({
  ...flowConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
});
