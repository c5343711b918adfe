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
