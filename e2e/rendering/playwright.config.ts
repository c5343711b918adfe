import { defineConfig } from '@playwright/test';
import flowConfig from '../../playwright.config';
import { LAUNCH_OPTIONS } from '../support/browser';

/** Leaves only V8's interpreter, as on Hermes. `--jitless` would also disable WebAssembly. */
const INTERPRETER_FLAGS = '--js-flags=--no-opt --no-maglev --no-sparkplug';

export default defineConfig({
  ...flowConfig,
  testDir: '.',
  testMatch: '*.benchmark.ts',
  use: {
    ...flowConfig.use,
    launchOptions: { ...LAUNCH_OPTIONS, args: [INTERPRETER_FLAGS] },
  },
});
