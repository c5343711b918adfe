import type { Device } from '../../src/services/device';

/** The memory of a mid-range phone. */
const TOTAL_MEMORY_BYTES = 6e9;

export function createBrowserDevice(): Device {
  let wakeLock: Promise<WakeLockSentinel | null> | null = null;

  return {
    getTotalMemoryBytes: async () => TOTAL_MEMORY_BYTES,

    setKeepAwake(isEnabled) {
      wakeLock?.then(sentinel => sentinel?.release());
      // Browsers refuse the lock to a hidden tab.
      wakeLock = isEnabled
        ? navigator.wakeLock.request().catch(() => null)
        : null;
    },

    async hideSplashScreen() {
      document.getElementById('splash-screen')?.remove();
    },
  };
}
